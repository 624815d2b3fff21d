import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { pressButton, renderWithProviders } from '../../dev/testing';
import { ApiError } from '../api';
import { Button, ConfirmDialog, Sheet, useToast } from '.';

function ChatActions({ onClosed = () => {}, error = null, isLoading = false }) {
  const [overlay, setOverlay] = useState('sheet');
  const { showToast } = useToast();
  const dismiss = () => setOverlay('none');
  return (
    <>
      <Sheet
        title="Actions"
        isVisible={overlay === 'sheet'}
        onDismiss={dismiss}
        onClosed={onClosed}
      >
        <Button label="Copy" onPress={() => showToast('Copied')} />
        <Button label="Delete" onPress={() => setOverlay('dialog')} />
      </Sheet>
      <ConfirmDialog
        title="Delete chat?"
        message="This can't be undone."
        confirmLabel="Confirm"
        isVisible={overlay === 'dialog'}
        error={error}
        isLoading={isLoading}
        onDismiss={dismiss}
        onConfirm={dismiss}
      />
    </>
  );
}

test("Android's back button closes a sheet", async () => {
  await renderWithProviders(<ChatActions />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Actions' })).toBeNull();
});

test('dragging the heading down closes a sheet', async () => {
  await renderWithProviders(<ChatActions />);
  const heading = screen.getByRole('heading', { name: 'Actions' });

  fireEvent(heading, 'responderGrant', { nativeEvent: { pageY: 500 } });
  fireEvent(heading, 'responderRelease', { nativeEvent: { pageY: 600 } });

  expect(screen.queryByRole('heading', { name: 'Actions' })).toBeNull();
});

test('onClosed is called once, after the sheet has gone', async () => {
  const onClosed = jest.fn(() => screen.queryByRole('heading', { name: 'Actions' }));
  await renderWithProviders(<ChatActions onClosed={onClosed} />);

  await pressButton('Dismiss');

  expect(onClosed).toHaveBeenCalledTimes(1);
  expect(onClosed).toHaveReturnedWith(null);
});

test('a dialog takes the place of the sheet that opens it', async () => {
  await renderWithProviders(<ChatActions />);

  await pressButton('Delete');

  expect(screen.getByRole('heading')).toHaveTextContent('Delete chat?');
});

test("a confirmation dialog shows its action's failure", async () => {
  await renderWithProviders(<ChatActions error={new ApiError('network')} />);

  await pressButton('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});

test.each(['Cancel', 'Dismiss'])(
  '%s does not close a dialog whose action is running',
  async name => {
    await renderWithProviders(<ChatActions isLoading />);
    await pressButton('Delete');

    await pressButton(name);

    expect(screen.getByRole('heading')).toHaveTextContent('Delete chat?');
  }
);

test('a toast shows once while a sheet is open', async () => {
  await renderWithProviders(<ChatActions />);

  await pressButton('Copy');

  expect(screen.getAllByText('Copied')).toHaveLength(1);
});

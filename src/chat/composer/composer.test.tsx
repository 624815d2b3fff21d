import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { createInMemoryApi, pressButton } from '../../../dev/testing';
import {
  addTurn,
  getComposerField,
  renderChat,
  selectMode,
  SEND_ROUTE,
  sendText,
} from '../../../dev/testing/chat';

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

test('sends the chosen mode and creates the chat with the first question', async () => {
  const { api } = await renderChat();
  selectMode('Summarize');
  expect(getComposerField()).toHaveProp('placeholder', 'Text to summarize');

  await sendText('  A long report\n');

  expect(api.getRequests('post', SEND_ROUTE)[0]?.body).toMatchObject({
    mode: 'summarize',
    text: 'A long report',
    startsChat: true,
  });
  expect(getComposerField()).toHaveDisplayValue('');
});

test('disables Send for blank text', async () => {
  await renderChat();

  fireEvent.changeText(getComposerField(), ' \n ');

  expect(getSendButton()).toBeDisabled();
});

test('sends once when Send is pressed twice', async () => {
  const { api } = await renderChat();
  fireEvent.changeText(getComposerField(), 'Hello');
  const button = getSendButton();

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(api.getRequests('post', SEND_ROUTE)).toHaveLength(1);
});

test('counts an emoji as one character', async () => {
  await renderChat();

  fireEvent.changeText(getComposerField(), '👩‍👩‍👧'.repeat(4000));

  expect(screen.getByText('4,000 / 4,000')).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

test('keeps a paste that is too long, and says by how much', async () => {
  await renderChat();

  fireEvent.changeText(getComposerField(), 'a'.repeat(4120));

  expect(getComposerField()).toHaveDisplayValue('a'.repeat(4120));
  expect(screen.getByRole('alert')).toHaveTextContent('4,120 / 4,000 · 120 over');
  expect(getSendButton()).toBeDisabled();
});

test('neither sends nor rewrites the text when an IME candidate is confirmed', async () => {
  const { api } = await renderChat();

  fireEvent.changeText(getComposerField(), 'sankaku');
  fireEvent.changeText(getComposerField(), '三角');
  fireEvent(getComposerField(), 'keyPress', { nativeEvent: { key: 'Enter' } });
  await act(async () => fireEvent(getComposerField(), 'submitEditing'));

  expect(getComposerField()).toHaveDisplayValue('三角');
  expect(getComposerField().props.selection).toBeUndefined();
  expect(api.getRequests('post', SEND_ROUTE)).toEqual([]);
});

test('keeps the chips, a bounded field and Send inside the keyboard-avoiding view', async () => {
  await renderChat();

  fireEvent.changeText(getComposerField(), 'line\n'.repeat(6));

  const container = within(screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!);
  expect(container.getByRole('radio', { name: 'Ask' })).toBeOnTheScreen();
  expect(container.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  expect(StyleSheet.flatten(getComposerField().props.style).maxHeight).toBeLessThan(300);
});

test('inserts a math symbol at the caret', async () => {
  await renderChat();
  selectMode('Math');
  fireEvent.changeText(getComposerField(), 'x2');
  const selection = { start: 1, end: 1 };
  fireEvent(getComposerField(), 'selectionChange', { nativeEvent: { selection } });

  await pressButton('Power');

  expect(getComposerField()).toHaveDisplayValue('x^2');
  expect(getComposerField()).toHaveProp('selection', { start: 2, end: 2 });
});

test('translates into the chosen language, and offers it again in the next chat', async () => {
  const { api, restart, openNewChat } = await renderChat();
  selectMode('Translate');
  await pressButton('Translate to English');
  fireEvent.changeText(screen.getByLabelText('Search languages'), 'German');
  fireEvent.press(await screen.findByRole('radio', { name: /^German/ }));
  await sendText('Good morning');
  expect(api.getRequests('post', SEND_ROUTE)[0]?.body).toMatchObject({ targetLanguage: 'de' });

  await restart();
  await openNewChat();
  selectMode('Translate');

  expect(await screen.findByRole('button', { name: 'Translate to German' })).toBeOnTheScreen();
});

test('a starter fills the composer and sends nothing', async () => {
  const { api } = await renderChat();

  await pressButton(/Solve step by step/);

  expect(getComposerField()).toHaveDisplayValue('3x − 4 = 11');
  expect(screen.getByRole('radio', { name: 'Math' })).toBeChecked();
  expect(api.getRequests('post', SEND_ROUTE)).toEqual([]);
});

test("a starter keeps the user's own text", async () => {
  await renderChat();
  fireEvent.changeText(getComposerField(), 'A red kite');

  await pressButton(/Create an image/);

  expect(getComposerField()).toHaveDisplayValue('A red kite');
});

test('disables Send offline and keeps the messages readable', async () => {
  const api = createInMemoryApi();
  const { chatId } = addTurn(api, 'Hello', { text: 'Hi there' });
  const { setOnline } = await renderChat({ api, chatId });
  fireEvent.changeText(getComposerField(), 'Next question');

  await setOnline(false);

  await waitFor(() => expect(getSendButton()).toBeDisabled());
  expect(screen.getByText('Hi there')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMessage, renderWithProviders } from '../../../dev/testing';
import { SelectTextSheet } from './SelectTextSheet';

const answer = createMessage({ text: 'Dear Sam,\n\nSee you **Friday**.' });
const sheet = <SelectTextSheet answer={answer} onDismiss={jest.fn()} />;

afterEach(() => jest.restoreAllMocks());

it('holds the whole plain text in a read-only input on iOS', async () => {
  await renderWithProviders(sheet);
  expect(screen.getByDisplayValue('Dear Sam,\n\nSee you Friday.')).toHaveProp('readOnly', true);
});

it('holds the whole plain text in one selectable text on Android', async () => {
  await renderWithProviders(<></>);
  jest.replaceProperty(Platform, 'OS', 'android');
  screen.rerender(sheet);
  expect(await screen.findByText('Dear Sam, See you Friday.')).toHaveProp('selectable', true);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryApi, pressButton, renderWithProviders } from '../../../dev/testing';
import { useLiveUpdates } from '../../api/useLiveUpdates';
import { PracticeSheet } from './PracticeSheet';

const PROBLEM_PATH = '/messages/{message_id}/practice';

const renderSheet = (api = createInMemoryApi()) =>
  renderWithProviders(<PracticeSheet messageId="message-1" onDismiss={jest.fn()} />, { api });
const findField = () => screen.findByLabelText('Your answer');

async function submitAnswer(answer: string) {
  fireEvent.changeText(await findField(), answer);
  await pressButton('Check answer');
}

it('shows a skeleton until the problem arrives', async () => {
  const api = createInMemoryApi();
  const releaseRequest = api.delayNext('post', PROBLEM_PATH);
  await renderSheet(api);
  expect(await screen.findByLabelText('Preparing a problem')).toBeOnTheScreen();
  await act(async () => releaseRequest());
  expect(await screen.findByRole('img', { name: 'x + 1 = 10' })).toBeOnTheScreen();
});

it('retries after the problem fails to load', async () => {
  const api = createInMemoryApi();
  api.failNext('post', PROBLEM_PATH, 'network');
  await renderSheet(api);
  await pressButton('Retry');
  expect(await screen.findByRole('img', { name: 'x + 1 = 10' })).toBeOnTheScreen();
});

it('confirms a right answer', async () => {
  await renderSheet();
  await submitAnswer('x = 9');
  expect(await screen.findByText('Correct! You answered x = 9.')).toBeOnTheScreen();
});

it('keeps the solution hidden after a wrong answer', async () => {
  await renderSheet();
  await submitAnswer('8');
  expect(await screen.findByText(/^Not quite/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/x = 9/)).toBeNull();
});

it('shows the worked solution on request', async () => {
  await renderSheet();
  await submitAnswer('8');
  await pressButton('Show solution');
  expect(screen.getByText('Subtract 1 from both sides.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Answer: x = 9' })).toBeOnTheScreen();
});

it('says how to write an answer that cannot be read', async () => {
  await renderSheet();
  await submitAnswer('no idea');
  expect(await screen.findByText(/^Lemma couldn't read that/)).toBeOnTheScreen();
});

it('keeps the answer when the check fails', async () => {
  const { api } = await renderSheet();
  api.failNext('post', '/practice/check', 'network');
  await submitAnswer('9');
  expect(await screen.findByText(/^Can't reach Lemma/)).toBeOnTheScreen();
  expect(await findField()).toHaveDisplayValue('9');
});

it('starts another problem with an empty field', async () => {
  await renderSheet();
  await submitAnswer('9');
  await pressButton('Try another problem');
  expect(await screen.findByRole('img', { name: 'x + 2 = 10' })).toBeOnTheScreen();
  expect(await findField()).toHaveDisplayValue('');
});

it('keeps the problem when the connection returns', async () => {
  const { api, setOnline } = await renderSheet();
  await findField();
  await setOnline(false);
  await setOnline(true);
  expect(api.getRequests('post', PROBLEM_PATH)).toHaveLength(1);
});

it('keeps the problem when the live connection opens again', async () => {
  const api = createInMemoryApi();
  function LivePracticeSheet() {
    useLiveUpdates(api, 'token');
    return <PracticeSheet messageId="message-1" onDismiss={jest.fn()} />;
  }
  await renderWithProviders(<LivePracticeSheet />, { api });
  await findField();
  await act(async () => api.changeListeners.forEach(listener => listener.onConnect()));
  expect(api.getRequests('post', PROBLEM_PATH)).toHaveLength(1);
});

it('inserts a symbol at the caret', async () => {
  await renderSheet();
  const field = await findField();
  fireEvent.changeText(field, '23');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await pressButton('Square root');
  expect(field).toHaveDisplayValue('2√3');
});

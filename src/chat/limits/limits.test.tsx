import { act, fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryApi, createUser, pressButton } from '../../../dev/testing';
import { getComposerField, renderChat, sendText } from '../../../dev/testing/chat';

const TITLE = "You've used today's 15 questions";

function createApi(usage: { questionsUsed: number; imagesUsed?: number }) {
  const api = createInMemoryApi();
  Object.assign(api.usage, usage);
  return api;
}

afterEach(() => jest.useRealTimers());

test('replaces the composer with a card that leads to the Paywall', async () => {
  const { getCurrentRoute } = await renderChat({ api: createApi({ questionsUsed: 15 }) });
  await screen.findByText(TITLE);
  expect(screen.queryByLabelText('Message')).toBeNull();

  await pressButton('Get more');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});

test('offers an image while images are left', async () => {
  await renderChat({ api: createApi({ questionsUsed: 15 }) });
  await screen.findByText(TITLE);

  fireEvent.press(screen.getByLabelText('Create an image'));

  expect(getComposerField()).toHaveProp('placeholder', 'Describe an image');
});

test('offers no image when both limits are reached', async () => {
  await renderChat({ api: createApi({ questionsUsed: 15, imagesUsed: 3 }) });

  await screen.findByText(TITLE);

  expect(screen.queryByLabelText('Create an image')).toBeNull();
});

test('does not offer a subscriber the Paywall', async () => {
  await renderChat({
    api: createApi({ questionsUsed: 300 }),
    user: createUser({ plan: 'premium' }),
  });

  await screen.findByText("You've used today's 300 questions");

  expect(screen.queryByRole('button', { name: 'Get more' })).toBeNull();
});

test('keeps Stop available for the answer that reaches the limit', async () => {
  const { api } = await renderChat({ api: createApi({ questionsUsed: 14 }) });
  const answer = api.answers.holdNext();
  await sendText('Last one');
  await screen.findByRole('button', { name: 'Stop' });

  await act(async () => answer.finish({ text: 'Done' }));

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('returns the refused text as soon as the plan is upgraded', async () => {
  const user = createUser();
  const { api } = await renderChat({ user });
  api.usage.questionsUsed = 15;
  await sendText('One more');
  await screen.findByText('Draft saved: One more');

  api.users.set(user.id, { ...user, plan: 'premium' });
  await act(async () => api.notifyChange({ resource: 'usage' }));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('One more');
  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

test('counts down and lifts at the reset time, also offline', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T23:58:00Z') });
  const { setOnline } = await renderChat({ api: createApi({ questionsUsed: 15 }) });
  await screen.findByText(/^They reset at .+, in 2 min$/);
  await setOnline(false);

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText(/in 1 min$/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(getComposerField()).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, createUser, renderApp, renderWithProviders } from '../../dev/testing';
import { HelpLink } from './HelpLink';

function createApiWithArticles() {
  const api = createInMemoryApi();
  api.help.saveArticle({
    id: 'limits',
    title: 'Daily limits',
    body: 'You get **15** questions. They reset at midnight.',
  });
  api.help.saveArticle({
    id: 'permissions',
    category: 'troubleshooting',
    title: "The camera won't open",
    body: 'Allow it in Settings.',
  });
  return api;
}

async function searchHelp(text: string) {
  await renderApp({ api: createApiWithArticles(), route: { name: 'Help' } });
  await userEvent.paste(await screen.findByLabelText('Search help'), text);
}

test('groups the articles by category', async () => {
  await renderApp({ api: createApiWithArticles(), route: { name: 'Help' } });

  expect(await screen.findByRole('heading', { name: 'Using the app' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Troubleshooting' })).toBeVisible();
});

test('opens an article as formatted text', async () => {
  await renderApp({ api: createApiWithArticles(), route: { name: 'Help' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Daily limits' }));

  expect(await screen.findByText(/You get 15 questions/)).toBeVisible();
});

test('finds a word of the body and shows its sentence', async () => {
  await searchHelp('MIDNIGHT');

  expect(screen.getByText('They reset at midnight.')).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Troubleshooting' })).toBeNull();
});

test.each(['open camera?', 'won’t', 'wont'])('finds a title by "%s"', async text => {
  await searchHelp(text);

  expect(screen.getByText("The camera won't open")).toBeVisible();
  expect(screen.queryByText('Daily limits')).toBeNull();
});

test('says when no article matches', async () => {
  await searchHelp('(.*');

  expect(screen.getByText('No articles found')).toBeVisible();
});

test.each([
  ['signed in', createUser()],
  ['signed out', null],
])('works offline after a restart, %s, without an earlier visit', async (_name, user) => {
  const app = await renderApp({ api: createApiWithArticles(), user });
  await waitFor(async () =>
    expect((await app.services.keyValueStore.getAllKeys()).join()).toContain('help')
  );
  await app.setOnline(false);
  await app.restart();

  await app.navigate({ name: 'Help' });

  expect(screen.getByText('Daily limits')).toBeVisible();
});

test('shows an edit made since the articles were stored', async () => {
  const { api, navigate } = await renderApp({ api: createApiWithArticles() });
  api.help.saveArticle({ id: 'limits', title: 'New limits' });

  await navigate({ name: 'Help' });

  expect(await screen.findByText('New limits')).toBeVisible();
});

test('Retry loads the articles when none are stored', async () => {
  const api = createApiWithArticles();
  api.failNext('get', '/help');
  api.failNext('get', '/help');
  await renderApp({ api, route: { name: 'Help' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Daily limits')).toBeVisible();
});

test('a link to a deleted article leads to the other articles', async () => {
  const route = { name: 'HelpArticle', params: { articleId: 'privacy' } } as const;
  await renderApp({ api: createApiWithArticles(), route });
  await screen.findByText('This article is no longer available');

  await userEvent.press(screen.getByRole('button', { name: 'See all articles' }));

  expect(await screen.findByText('Daily limits')).toBeVisible();
});

test('a help link closes its sheet and opens its article', async () => {
  const onOpen = jest.fn();
  const app = await renderWithProviders(
    <HelpLink articleId="privacy" label="Privacy" onOpen={onOpen} />
  );

  await userEvent.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(onOpen).toHaveBeenCalled();
  expect(app.getCurrentRoute()?.params).toEqual({ articleId: 'privacy' });
});

import { API_URL } from '../support/addresses';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

test('help list, search and articles', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Help', exact: true }).click();
  await page.getByText('Daily limits').waitFor();
  await captureStateAtAllWidths(page, 'help-list');

  await page.getByLabel('Search help').fill('microphone');
  await captureState(page, 'help-search');
  await page.getByLabel('Search help').fill('zebra');
  await captureState(page, 'help-search-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Daily limits' }).click();
  await page.getByText('When limits reset').waitFor();
  await captureStateAtAllWidths(page, 'help-article');

  await page.getByRole('button', { name: 'See all articles' }).click();
  await page.getByRole('button', { name: 'Solve math step by step' }).click();
  await page.getByText('Typing a problem').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await captureState(page, 'help-article-offline');
});

test('help loading, error, empty and a deleted article', async ({ page }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/help`, route => failure.then(() => route.abort()));
  await page.goto('/');
  await page.getByRole('button', { name: 'Help', exact: true }).click();
  await page.getByLabel('Loading help').waitFor();
  await captureState(page, 'help-loading');

  failRequests();
  await page.getByText("Couldn't load Help").waitFor();
  await captureState(page, 'help-error');

  await page.route(`${API_URL}/help`, route => route.fulfill({ json: { items: [] } }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No articles yet').waitFor();
  await captureState(page, 'help-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await page.getByText('This article is no longer available').waitFor();
  await captureState(page, 'help-article-deleted');
});

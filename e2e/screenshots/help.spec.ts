import { API_URL } from '../support/addresses';
import { pressButton } from '../support/controls';
import { captureState, captureStateAtAllWidths } from '../support/screenshots';
import { test } from '../support/test';

test('help list, search and articles', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Help');
  await page.getByText('Daily limits').waitFor();
  await captureStateAtAllWidths(page, 'help-list');

  await page.getByLabel('Search help').fill('microphone');
  await captureState(page, 'help-search');
  await page.getByLabel('Search help').fill('zebra');
  await captureState(page, 'help-search-empty');

  await pressButton(page, 'Clear search');
  await pressButton(page, 'Daily limits');
  await page.getByText('When limits reset').waitFor();
  await captureStateAtAllWidths(page, 'help-article');

  await pressButton(page, 'See all articles');
  await pressButton(page, 'Solve math step by step');
  await page.getByText('Typing a problem').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await captureState(page, 'help-article-offline');
});

test('help loading, error, empty and a deleted article', async ({ page }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(`${API_URL}/help`, route => failure.then(() => route.abort()));
  await page.goto('/');
  await pressButton(page, 'Help');
  await page.getByLabel('Loading help').waitFor();
  await captureState(page, 'help-loading');

  failRequests();
  await page.getByText("Couldn't load Help").waitFor();
  await captureState(page, 'help-error');

  await page.route(`${API_URL}/help`, route => route.fulfill({ json: { items: [] } }));
  await pressButton(page, 'Retry');
  await page.getByText('No articles yet').waitFor();
  await captureState(page, 'help-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy');
  await page.getByText('This article is no longer available').waitFor();
  await captureState(page, 'help-article-deleted');
});

import { palettes } from '../../src/design/tokens';
import { LINKED_ARTICLE_IDS } from '../../src/help/linkedArticles';
import { API_URL } from '../support/addresses';
import { getChatRow } from '../support/chatList';
import { openConsole, publishArticle, signInToConsole } from '../support/console';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const SCRIPT = '<script>document.title = "executed"</script>';

for (const [mode, question] of [
  ['ask', 'Report this text answer'],
  ['image', 'Report this picture of a fox'],
] as const) {
  test(`an offensive ${mode} answer goes from the app to "reviewed"`, async ({
    page,
    browser,
    account,
  }) => {
    await account.askQuestion(question, mode);
    await account.openApp(page);
    await getChatRow(page, question).click();
    await pressButton(page, 'Thumbs down');
    const reported = page.waitForResponse(response =>
      Boolean(response.request().postData()?.includes('offensive'))
    );
    await page.getByText('Offensive or harmful').click();
    await reported;

    const consolePage = await openConsole(browser);
    await consolePage.getByRole('link', { name: /^Offensive or harmful [\d,]+$/ }).click();
    await consolePage.getByRole('link', { name: question }).click();
    await expect(consolePage.getByAltText('The created image')).toHaveCount(
      mode === 'image' ? 1 : 0
    );
    await consolePage.getByRole('button', { name: 'Mark as reviewed' }).click();

    await expect(consolePage.getByRole('status')).toHaveText('Marked as reviewed.');
    await expect(consolePage.getByRole('link', { name: question })).toBeHidden();
    await consolePage.getByRole('link', { name: /^Reviewed/ }).click();
    await expect(consolePage.getByRole('link', { name: question })).toBeVisible();
  });
}

test('an edited article reaches the app and stays readable offline', async ({
  page,
  browser,
  account,
}) => {
  const consolePage = await openConsole(browser);
  await publishArticle(consolePage, 'Exam tips', 'Sleep well.');
  await account.openApp(page);
  await pressButton(page, 'Settings');

  await consolePage.getByRole('link', { name: 'Exam tips' }).click();
  await consolePage.getByLabel('Body').fill(`Bring a **protractor**.\n\n${SCRIPT}`);
  await expect(consolePage.locator('#preview-body strong')).toHaveText('protractor');
  await consolePage.getByRole('button', { name: 'Save' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Saved');
  await pressButton(page, 'Help');
  await page.getByLabel('Search help').fill('protractor');
  await expect(page.getByRole('button', { name: 'Exam tips' })).toBeVisible();

  // The preview cannot load without a network, so only the API is cut off for the restart.
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await pressButton(page, 'Settings');
  await page.context().setOffline(true);
  await pressButton(page, 'Help');
  await pressButton(page, 'Exam tips');

  await expect(page.getByText('Bring a protractor.')).toBeVisible();
  await expect(page.getByText(SCRIPT)).toBeVisible();
});

test('leaving an article with unsaved text asks first', async ({ page }) => {
  await signInToConsole(page);
  await page.goto(`${API_URL}/console/help/new`);
  await page.getByLabel('Title').pressSequentially('Draft');
  page.on('dialog', dialog => dialog.dismiss());

  const dialog = page.waitForEvent('dialog');
  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('every article that the app links to is built in', async ({ request }) => {
  const { items }: { items: { id: string }[] } = await (
    await request.get(`${API_URL}/help`)
  ).json();

  expect(items.map(article => article.id)).toEqual(expect.arrayContaining([...LINKED_ARTICLE_IDS]));
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the console has the app's ${colorScheme} colours`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${API_URL}/console/login`);

    const consoleColors = await page.evaluate(() =>
      Array.from(document.documentElement.computedStyleMap())
        .map(([name, value]) => [name, String(value).toUpperCase()] as const)
        .filter(([name, value]) => name.startsWith('--') && value.startsWith('#'))
        .map(([name, value]) => [
          name.slice(2).replace(/-./g, text => text[1]!.toUpperCase()),
          value,
        ])
    );

    expect(consoleColors.length).toBeGreaterThan(0);
    expect(palettes[colorScheme]).toMatchObject(Object.fromEntries(consoleColors));
  });
}

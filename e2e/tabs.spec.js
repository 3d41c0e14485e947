import { expect, expectAccessible, openTab, test } from './support/fixtures.js';

test('each tab leads to its screen', async ({ page, serve, openApp }) => {
  await openApp(await serve());
  for (const name of ['Dashboard', 'Inbox', 'Profile']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expectAccessible(page);
  }
});

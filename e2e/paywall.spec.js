import { DAY_MS } from '../core/dates.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';

async function askForRoofPitch(page) {
  await openTab(page, 'Dashboard');
  await button(page, /Roof Pitch/).click();
}

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

test('a trial, tapped twice, goes on to what was blocked, and its end returns to free', async ({
  page,
  serve,
  openApp,
}) => {
  await page.clock.install();
  await openApp(await serve());
  await askForRoofPitch(page);
  await expect(page.getByText('Nothing is charged')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start 7-day free trial').dblclick();
  await expect(heading(page, 'Roof Pitch')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await expect(button(page, /Pro trial/)).toBeVisible();
  await page.clock.fastForward(7 * DAY_MS + 60_000);
  await button(page, /Free plan/).click();

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await button(page, 'Subscribe for $9.99 a month').click();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByText('Pro, monthly')).toBeVisible();
});

test('a failed purchase says so, and Close returns to the free plan', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve(), { records: { 'billing-mode': 'fail' } });
  await askForRoofPitch(page);
  await button(page, /free trial/).click();
  await expect(page.getByText("The store didn't answer")).toBeVisible();
  await button(page, 'Close').click();
  await openTab(page, 'Profile');
  await expect(button(page, /Free plan/)).toBeVisible();
});

test('a slow trial that is started twice is one purchase, and closing opens nothing', async ({
  page,
  serve,
  openApp,
}) => {
  await page.clock.install();
  await openApp(await serve(), { records: { 'billing-mode': 'slow' } });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await openTab(page, 'Dashboard');
  for (let times = 0; times < 2; times += 1) {
    await button(page, /Roof Pitch/).click();
    await page.clock.runFor(300);
    await button(page, /free trial/).click();
    await page.clock.runFor(300);
    await expect(button(page, /free trial/)).toBeDisabled();
    await button(page, 'Close').click();
  }
  await page.clock.runFor(5000);
  await page.clock.resume();
  await openTab(page, 'Profile');
  await expect(button(page, /Pro trial/)).toBeVisible();
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('Restore says when there is nothing to restore, and that covers no control', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  await openTab(page, 'Profile');
  await button(page, /Free plan/).click();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('No active subscription was found.')).toBeVisible();
  const [toast, close] = await Promise.all([
    button(page, 'Dismiss message').boundingBox(),
    button(page, 'Close').boundingBox(),
  ]);
  expect(close.x).toBeGreaterThanOrEqual(toast.x + toast.width);
});

import { DISCLAIMER } from '../core/notices.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';

for (const choice of ['Use my location', 'Continue without it']) {
  test(`onboarding shows the disclaimer once, and "${choice}" leads on without permission`, async ({
    page,
    serve,
    openApp,
  }) => {
    await openApp(await serve(), { settings: { isOnboarded: false } });
    await expect(page.getByText(DISCLAIMER)).toBeVisible();
    await expectAccessible(page);
    await button(page, choice).click();
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  });
}

test('theme and units can be changed, and survive a restart', async ({ page, serve, openApp }) => {
  await openApp(await serve());
  await openTab(page, 'Profile');
  await button(page, /Units/).click();
  await page.getByRole('radio', { name: /Millimeters/ }).click();
  await button(page, /Theme/).click();
  await expect(page.getByRole('radio', { name: 'Follow the system' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await openTab(page, 'Profile');
  await expect(button(page, /Units Millimeters/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
  await expectAccessible(page);
});

test('About holds the disclaimer and credits, and Tips the gestures', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serve());
  await openTab(page, 'Profile');
  await button(page, 'About and disclaimer').click();
  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  await expect(page.getByText(/GeoNames.*CC BY 4.0/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Tips').click();
  await expect(page.getByText(/Press and hold a report/)).toBeVisible();
  await expectAccessible(page);
});

test('a damaged store says so and keeps what was good', async ({ page, serve, openApp }) => {
  await openApp(await serve(), { settings: { theme: 42, units: 'metric' } });
  await expect(page.getByText(/Your settings on this device had damage/)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(button(page, /Units Millimeters/)).toBeVisible();
});

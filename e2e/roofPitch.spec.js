import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { tiltPhone } from './support/sensors.js';

test.beforeEach(async ({ page, serve, openApp }) => {
  await openApp(await serve(), { pro: true });
  await openTab(page, 'Dashboard');
  await button(page, /Roof Pitch/).click();
});

test('acceptance 9: 26.6 degrees reads 6/12 and holds', async ({ page }) => {
  await tiltPhone(page, 26.6);
  await expect(page.getByText('6/12')).toBeVisible();
  await expect(page.getByText('Held at 6 in 12')).toBeVisible();

  await tiltPhone(page, 70);
  await expectAccessible(page);
  await expect(page.getByText('6/12')).toBeVisible();

  await button(page, 'Reset').click();
  await expect(page.getByText('Too steep')).toBeVisible();
});

test('with no motion sensor the screen says so', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'No motion sensor' })).toBeVisible();
  await expectAccessible(page);
});

import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { PINS, expectPins, filterOf, openFilter, pin, serveStorms, sheet } from './support/map.js';

const MONTH = [PINS.woodward, PINS.wind, PINS.tulsa, PINS.norman];
const inOklahoma = { records: { filter: filterOf() } };
const OFFLINE = 'Offline – showing saved data';

const radio = (page, name) => page.getByRole('radio', { name });
const checkbox = (page, name) => page.getByRole('checkbox', { name });

test('acceptance 4: a second state or an older date opens the Paywall, and changes nothing', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await openFilter(page);
  await expectAccessible(page);
  for (const locked of [
    button(page, 'Add a state'),
    radio(page, 'Custom'),
    radio(page, 'Season'),
  ]) {
    await expect(locked).toContainText('Pro');
    await locked.click();
    await expect(page.getByRole('heading', { name: 'Go Pro' })).toBeVisible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(radio(page, 'Last 30 days')).toBeChecked();
  }
  await button(page, 'Close Filter').click();
  await expect(button(page, 'Filter: Oklahoma, Last 30 days')).toBeVisible();
  await expectPins(page, MONTH);
});

test('pins follow the filter while it is open, and it survives a restart', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await openFilter(page);
  await radio(page, '1.50 in').click();
  await expectPins(page, [PINS.woodward, PINS.wind, 'Hail 2.50 inches, May 18, 2024']);
  await checkbox(page, 'Wind').click();
  await radio(page, 'Last 7 days').click();
  await expectPins(page, ['Hail 2.50 inches, May 18, 2024']);
  await button(page, 'change state').click();
  await radio(page, 'Texas').click();
  await expect.poll(() => sheet(page).evaluate(({ scrollTop }) => scrollTop)).toBe(0);
  await expectPins(page, [PINS.dallas]);

  await page.reload();
  await expect(button(page, 'Filter: Texas, Last 7 days · Hail 1.50 in+, Tornado')).toBeVisible();
  await expectPins(page, [PINS.dallas]);
});

test('Pro has several states, seasons and typed dates', async ({ page, serve, openApp }) => {
  await openApp(await serveStorms({ page, serve }), { ...inOklahoma, pro: true });
  await openFilter(page);
  await button(page, 'Add a state').click();
  await checkbox(page, 'Texas').click();
  await button(page, 'Done').click();
  await expect(button(page, '6 reports in view')).toBeVisible();
  await radio(page, 'Season').click();
  await expect(button(page, '7 reports in view')).toBeVisible();

  await radio(page, 'Custom').click();
  await page.getByLabel('First day').fill('april 1 2024');
  await page.getByLabel('Last day').fill('3/31/24');
  await button(page, 'Show these days').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('The last day is before the first.');
  await expectAccessible(page);
  await page.getByLabel('Last day').fill('4/30/24');
  await page.setViewportSize({ width: 1000, height: 700 });
  await expect(page.getByRole('heading', { name: 'Search' })).toBeVisible();
  await page.getByLabel('Last day').press('Enter');
  await expectPins(page, [PINS.april]);
});

test('a stored Pro filter is held to the free limits without Pro', async ({
  page,
  serve,
  openApp,
}) => {
  const filter = filterOf({ states: ['OK', 'TX'], period: { preset: 'season', year: 2024 } });
  await openApp(await serveStorms({ page, serve }), { records: { filter } });
  await expect(button(page, 'Filter: Oklahoma, Last 30 days')).toBeVisible();
  await expectPins(page, MONTH);
});

test('offline, the saved reports that fit the filter show', async ({ page, serve, openApp }) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await expectPins(page, MONTH);
  await page.waitForFunction(() => localStorage.getItem('hail:map-comments'));
  await page.route('**/reports?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expectPins(page, MONTH);
  await expectAccessible(page);
  await pin(page, PINS.woodward).tap();
  await expect(sheet(page)).toContainText('Dented cars');
  await button(page, 'Close Hail report').click();

  await openFilter(page);
  await radio(page, 'Last 7 days').click();
  await expect(page.getByRole('alert')).toHaveText(/^Offline – .*[AP]M\.$/);
  await expectPins(page, [PINS.tulsa]);
  await button(page, 'change state').click();
  await radio(page, 'Texas').click();
  await button(page, 'Close Filter').click();
  await expect(page.getByRole('alert')).toHaveText(/^Reports didn't load.* only Oklahoma, Apr 20/);
  await expectPins(page, []);

  await page.unroute('**/reports?*');
  await button(page, 'Retry').click();
  await expectPins(page, [PINS.dallas]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('with the device in Dallas', () => {
  test.use({ geolocation: { latitude: 32.8, longitude: -96.8 }, permissions: ['geolocation'] });

  test('a lost signal, a refusal and a hang are each said at once, over the saved reports', async ({
    page,
    context,
    serve,
    openApp,
  }) => {
    const filter = filterOf({ states: ['OK', 'KS'] });
    await openApp(await serveStorms({ page, serve }), { pro: true, records: { filter } });
    const alert = page.getByRole('alert');
    const saved = button(page, '5 reports in view');
    await expectPins(page, MONTH);
    await page.waitForFunction(() => localStorage.getItem('hail:map-comments'));

    await context.setOffline(true);
    await expect(alert).toContainText(OFFLINE);
    await context.setOffline(false);
    await expect(alert).toHaveCount(0);

    const refuse = (route) => route.fulfill({ status: 503, json: { message: 'Not now.' } });
    await page.route('**/reports?*', refuse);
    await page.reload();
    await expect(alert).toContainText('Not now. Showing saved data');
    await expect(saved).toBeVisible();

    await page.route('**/reports?*', () => {});
    await button(page, 'Locate').click();
    await expect(page.getByText('Loading reports')).toBeVisible();
    await page.clock.fastForward(7000);
    await expect(alert).toHaveText(/^Offline.*partial.* only KS, OK/);
    await page.reload();
    await expect(page.getByText('Loading reports')).toBeVisible();
    await page.clock.fastForward(7000);
    await expect(saved).toBeVisible();
  });
});

test('days with no data are not called quiet', async ({ page, serve, openApp }) => {
  await openApp(await serveStorms({ page, serve }, { time: '2024-07-10T18:00Z' }), inOklahoma);
  await expect(page.getByRole('alert')).toHaveText(/^No data for Jun 30, 2024 to Jul 10, 2024/);
  await expect(page.getByText('No storm reports in')).toHaveCount(0);
});

test("an empty archive shows the server's reason", async ({ page, serve, openApp }) => {
  const server = await serve();
  const { message } = await (await page.request.get(`${server.url}/reports`)).json();
  await openApp(server);
  await expect(page.getByRole('alert')).toContainText(message);
  await expect(page.getByText('No storm reports in')).toHaveCount(0);
});

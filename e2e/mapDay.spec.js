import { writeMeshFolder } from '../testing/meshFiles.js';
import { NORMAN, milesNorthOf } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { historyRows } from './support/history.js';
import {
  PINS,
  expectPins,
  filterOf,
  mapOf,
  openFilter,
  pin,
  serveStorms,
  sheet,
} from './support/map.js';
import { searchFor } from './support/search.js';

const MAY_10 = '2024-05-10T22:30Z';
const AT_THE_HOUSE = [
  { ...NORMAN, time: MAY_10, sizeIn: 2 },
  { ...NORMAN, time: MAY_10, sizeIn: 1.5 },
  { ...milesNorthOf(NORMAN, -3), time: MAY_10, type: 'wind', windMph: 70, windBasis: 'measured' },
  {
    lat: 35.21,
    lon: -97.7,
    endLat: 35.21,
    endLon: -97.3,
    time: MAY_10,
    type: 'tornado',
    rating: 'EF3',
  },
  { ...NORMAN, time: '2024-03-10T22:00Z', sizeIn: 1 },
];
const DAY_PINS = {
  '2.00': 'Hail 2.00 inches, May 10, 2024',
  '1.50': 'Hail 1.50 inches, May 10, 2024',
  0.75: PINS.norman,
  '70 mph': 'Wind 70 mph, May 10, 2024',
  EF3: 'Tornado EF3, May 10, 2024',
};

const swathTile = (page, day) => page.locator(`img.leaflet-tile-loaded[src*="day=${day}"]`).first();
const dayCard = (page) => page.getByRole('region', { name: 'Storm day' });
const withSwath = (day) => ['--import', writeMeshFolder({ [day]: [{ ...NORMAN, inches: 1.9 }] })];

test("a history's day shows each report's size, steps to others, and has radar's swath", async ({
  page,
  context,
  serve,
  openApp,
}) => {
  const storms = { more: AT_THE_HOUSE, args: withSwath('2024-05-15') };
  await openApp(await serveStorms({ page, serve }, storms), { records: { filter: filterOf() } });
  await searchFor(page, `${NORMAN.lat}, ${NORMAN.lon}`);
  await button(page, /^Pin at/).tap();
  await historyRows(page, 'May 10, 2024').click();

  await expectPins(page, Object.values(DAY_PINS));
  for (const [tag, label] of Object.entries(DAY_PINS)) {
    await expect(pin(page, label)).toHaveText(tag);
    await pin(page, label).click({ trial: true });
  }
  await expect(page.getByText('Not available for this day')).toBeVisible();
  await expectAccessible(page);
  for (const [label, words] of [
    [DAY_PINS.EF3, 'EF3Track 0.9 mi S from the pin'],
    [DAY_PINS['70 mph'], 'Measured gust, 3.0 mi S from the pin'],
  ]) {
    await pin(page, label).tap();
    await expect(sheet(page)).toContainText(words);
    await button(sheet(page), /^Close/).click();
  }
  await openFilter(page);
  await button(page, 'Close Filter').click();
  await expectPins(page, Object.values(DAY_PINS));

  await button(page, 'Earlier storm day, March 10, 2024').click();
  await expect(page.getByRole('heading', { name: 'Go Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await button(page, 'Later storm day, May 15, 2024').click();
  await expect(dayCard(page)).toContainText(
    "No hail report within 5 milesRadar's estimate: about 1.9 in",
  );
  await expect(swathTile(page, '2024-05-15')).toBeVisible();
  await expect(page.getByText('2+ in')).toBeVisible();
  await expect(button(page, 'Later storm day')).toBeDisabled();
  await expectPins(page, []);

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText("Radar's swath didn't load.");
  await expect(mapOf(page).locator('img.leaflet-tile')).toHaveCount(0);
  await page.route(/\/radar\/hail\?/, () => {});
  await context.setOffline(false);
  await expect(page.getByText("Loading radar's swath…")).toBeVisible();
  await page.clock.fastForward(16_000);
  await expect(page.getByRole('alert')).toHaveText("Radar's swath didn't load.");
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(swathTile(page, '2024-05-15')).toBeVisible();

  await page.setViewportSize({ width: 1000, height: 700 });
  await button(page, 'Earlier storm day, May 10, 2024').click();
  await expectPins(page, Object.values(DAY_PINS));
});

test('a latest storm has its swath until that is turned off, and gives the filter back', async ({
  page,
  serve,
  openApp,
}) => {
  const period = { preset: 'season', year: 2024 };
  const filter = filterOf({ states: ['OK', 'KS'], period, minSizeIn: 1.5 });
  const server = await serveStorms({ page, serve }, { args: withSwath('2024-05-10') });
  await openApp(server, { pro: true, records: { filter } });
  await openTab(page, 'Dashboard');
  await button(page, /May 10/).click();
  await expectPins(page, [PINS.norman]);

  await expect(swathTile(page, '2024-05-10')).toBeVisible();
  await expect(page.getByText('Radar estimate')).toBeVisible();
  await button(page, 'Show all days').click();
  await expect(swathTile(page, '2024-05-10')).toHaveCount(0);

  await openTab(page, 'Dashboard');
  await button(page, /May 10/).click();
  const swathSwitch = page.getByRole('switch', { name: 'Hail swath' });
  await button(page, 'Layers').click();
  await swathSwitch.click();
  await expect(swathTile(page, '2024-05-10')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Filter: OK, KS, 2024 season · Hail 1.50 in+')).toBeVisible();
  await button(page, 'Layers').click();
  await expect(page.getByRole('switch', { name: 'Live radar' })).toBeVisible();
  await expect(swathSwitch).toHaveCount(0);
});

test("a latest storm is framed, says which state it shows, and leaves the filter's saved copy", async ({
  page,
  serve,
  openApp,
}) => {
  const inTexas = { state: 'TX', time: '2024-05-15T23:00Z' };
  const more = [
    { ...inTexas, lat: 33.2, lon: -97.1, sizeIn: 1 },
    { ...inTexas, state: 'KS', lat: 38, lon: -98 },
  ];
  await openApp(await serveStorms({ page, serve }, { more }), { records: { filter: filterOf() } });
  await page.waitForFunction(() => localStorage.getItem('hail:map-comments'));
  await openTab(page, 'Dashboard');
  await button(page, /May 15, 2024, 3 reports/).click();
  await expect(
    page.getByText('Showing Texas only. This day also has reports in Kansas.'),
  ).toBeVisible();
  // With all of Texas in view these two are one cluster.
  await expectPins(page, [PINS.dallas, 'Hail 1.00 inches, May 15, 2024']);

  await page.route('**/reports?*', (route) => route.abort());
  await page.reload();
  await expect(button(page, '5 reports in view')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/^Offline – .*[AP]M\.$/);
});

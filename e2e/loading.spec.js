import { NORMAN } from '../testing/stormFiles.js';
import { FIRST_VISIT, countKilobytes } from './support/firstVisit.js';
import { button, expect, openTab, test } from './support/fixtures.js';
import { chooseRecent, historyButton, historyRows, searched } from './support/history.js';
import { PINS, filterOf, mapOf, pin, serveStorms, sheet } from './support/map.js';
import { placeCard } from './support/search.js';

const PLACE = { label: 'Norman, OK', lat: NORMAN.lat, lon: NORMAN.lon, precision: 'point' };
const [MAP_PART, GESTURES_PART] = ['**/mapPart-*.js', '**/gestureParts-*.js'];
/** Reanimated or the map, imported by mistake into the first script, would pass this. */
const FIRST_SCRIPT_MOST_KB = 480;

test('a first visit stays within its bytes, and then all opens with no signal', async ({
  page,
  context,
  serve,
  openApp,
}) => {
  const server = await serveStorms({ page, serve });
  const kilobytes = await countKilobytes(page);
  const underWay = new Set();
  page.on('request', (request) => underWay.add(request));
  for (const end of ['requestfinished', 'requestfailed']) {
    page.on(end, (request) => underWay.delete(request));
  }
  const firstScript = page.waitForResponse('**/index-*.js');
  await openApp(server, { records: { filter: filterOf() } });
  await expect(pin(page, PINS.woodward)).toBeVisible();
  await page.clock.runFor(FIRST_VISIT.seconds * 1000);
  await expect.poll(() => underWay.size).toBe(0);

  expect(kilobytes().Font).toBeGreaterThan(0);
  expect(kilobytes().all).toBeLessThanOrEqual(FIRST_VISIT.mostKb);
  const { responseBodySize } = await (await firstScript).request().sizes();
  expect(responseBodySize / 1000).toBeLessThanOrEqual(FIRST_SCRIPT_MOST_KB);

  await context.setOffline(true);
  await button(page, /^Layers/).click();
  await button(page, 'Close Layers').click();
  for (const name of ['Dashboard', 'Inbox', 'Profile']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('search works without the later parts, which say so and come by Retry or with a history', async ({
  page,
  context,
  serve,
  openApp,
}) => {
  const server = await serveStorms({ page, serve });
  for (const part of [MAP_PART, GESTURES_PART]) await page.route(part, (route) => route.abort());
  await openApp(server, { pro: true, records: searched(PLACE) });
  await expect(page.getByText('The map did not load.')).toBeVisible();
  await chooseRecent(page, PLACE);
  await expect(placeCard(page)).toContainText('Norman');

  await button(page, /^Layers/).click();
  await expect(sheet(page, 'Layers')).toContainText('This did not load.');
  await button(sheet(page, 'Layers'), 'Retry').click();
  await expect(sheet(page, 'Layers')).toContainText('This did not load.');
  await button(page, 'Cancel').click();

  await page.unroute(MAP_PART);
  await button(page, 'Retry').click();
  await expect(pin(page, PINS.norman)).toBeVisible();

  await page.unroute(GESTURES_PART);
  await historyButton(page).click();
  await expect(historyRows(page)).toHaveCount(1);
  await context.setOffline(true);
  await button(page, 'Share PDF').click();
  await expect(button(page, 'Create PDF')).toBeVisible();
  await button(page, 'Close Share PDF').click();
  await historyRows(page).click();
  await expect(button(mapOf(page), /0\.75/)).toBeVisible();
});

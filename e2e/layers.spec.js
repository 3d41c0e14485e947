import { NORMAN, writeNceiFolder } from '../testing/stormFiles.js';
import { radarPath } from '../testing/weatherFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { IN_NORMAN, central, serveFeeds, stormyFeeds } from './support/weather.js';

const RADAR_ON = { records: { layers: { mapStyle: 'standard', outlook: null, radar: true } } };
const TILES = /\/radar\?/;

const scrubber = (page) => page.getByRole('slider', { name: 'Radar time' });
const expectFrame = (page, text) => expect(scrubber(page)).toHaveAttribute('aria-valuetext', text);
const tilesOf = (page, clock) =>
  page.locator(`img.leaflet-tile-loaded[src*="t=${new Date(central(clock)).toISOString()}"]`);

/** How much of the map's drawing has the color of the second risk level's outline, #DDAA00. */
const outlinePixels = (page) =>
  page.locator('.leaflet-areas-pane canvas').evaluateAll((canvases) =>
    canvases
      .map((canvas) => canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data)
      .map(
        (data) => data.filter((red, at) => at % 4 === 0 && red > 200 && data[at + 2] < 30).length,
      )
      .reduce((sum, count) => sum + count, 0),
  );

test.use(IN_NORMAN);

test('outlooks draw with a legend, a quiet day says so, and layers survive a restart', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  await openApp(await serveFeeds({ page, serve, fakeAgency }, stormyFeeds()));
  await button(page, 'Layers').click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await expect(page.getByRole('radio', { name: 'Satellite' })).toBeChecked();
  await expect(page.getByText('Satellite and hybrid need the phone app.')).toBeVisible();
  await page.getByRole('radio', { name: 'Hail' }).click();
  await expect(page.getByRole('radio', { name: 'Day 3' })).toBeHidden();
  await page.getByRole('switch', { name: 'Live radar' }).click();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('Hail probability, May 21')).toBeVisible();
  await expect(page.getByText('30%', { exact: true })).toBeVisible();
  await expect.poll(() => outlinePixels(page)).toBeGreaterThan(50);
  await expectFrame(page, '3:00 PM, Radar');
  const levelOf = (pane) =>
    page.locator(`.leaflet-${pane}-pane`).evaluate((each) => Number(getComputedStyle(each).zIndex));
  expect(await levelOf('tile')).toBeGreaterThan(await levelOf('areas'));
  await expectAccessible(page);

  await button(page, 'Layers').click();
  await expect(page.getByText('Satellite and hybrid need the phone app.')).toBeVisible();
  await page.getByRole('radio', { name: 'Day 2' }).click();
  await button(page, 'Close Layers').click();
  await expect(page.getByText('Under 5% everywhere')).toBeVisible();
  await expect.poll(() => outlinePixels(page)).toBe(0);
});

test('live radar scrubs over two hours, marks a missing frame, plays and pauses', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  await openApp(await serveFeeds({ page, serve, fakeAgency }, stormyFeeds()), RADAR_ON);
  await expect(tilesOf(page, '15:00').first()).toBeVisible();
  await scrubber(page).press('ArrowLeft');
  await scrubber(page).press('ArrowLeft');
  await expectFrame(page, '2:50 PM, No radar frame');
  await expect(page.locator('img.leaflet-tile')).toHaveCount(0);

  const { x, y, width } = await scrubber(page).boundingBox();
  await page.mouse.move(x + width / 2, y + 20);
  await page.mouse.down();
  await expectFrame(page, '2:00 PM, Radar');
  await page.mouse.move(x - 20, y + 20);
  await page.mouse.up();
  await expectFrame(page, '1:00 PM, Radar');

  await button(page, 'Play radar').click();
  await expect
    .poll(async () => Number(await scrubber(page).getAttribute('aria-valuenow')))
    .toBeGreaterThan(1);
  await button(page, 'Pause radar').click();
  const pausedAt = await scrubber(page).getAttribute('aria-valuenow');
  await page.clock.runFor(3000);
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', pausedAt);
});

test('offline, or with tiles that hang or fail, the layers say so and offer Retry', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  await openApp(await serveFeeds({ page, serve, fakeAgency }, stormyFeeds()), RADAR_ON);
  await expectFrame(page, '3:00 PM, Radar');
  await page.route(/\/(radar|outlook)/, (route) => route.abort());
  await scrubber(page).press('ArrowLeft');
  await button(page, 'Layers').click();
  await page.getByRole('radio', { name: 'Severe storms' }).click();
  await button(page, 'Close Layers').click();
  const radarFault = page.getByText("Couldn't load the radar.");
  const outlookFault = page.getByText('Severe outlook for day 1 is unavailable.');
  await expect(radarFault).toBeVisible();
  await expect(outlookFault).toBeVisible();

  await page.unrouteAll();
  for (const fault of [radarFault, outlookFault])
    await button(fault.locator('..'), 'Retry').click();
  await expect(tilesOf(page, '14:55').first()).toBeVisible();
  await expect(page.getByText('Severe outlook, May 21')).toBeVisible();

  await page.route(TILES, () => {});
  await scrubber(page).press('ArrowRight');
  await expect(page.locator('img.leaflet-tile').first()).toHaveAttribute('src', /T20:00/);
  await expectFrame(page, '3:00 PM, Loading…');
  await page.clock.fastForward(16_000);
  await expect(radarFault).toBeVisible();
  await page.unrouteAll();
  await button(radarFault.locator('..'), 'Retry').click();
  await expectFrame(page, '3:00 PM, Radar');
});

test("a replay opens at the report's time, in its zone, an hour from each end", async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const storms = writeNceiFolder([{ ...NORMAN, time: central('12:13'), sizeIn: 2 }]);
  const feeds = { ...stormyFeeds(), [radarPath(central('12:15'))]: '<html>Error</html>' };
  await openApp(await serveFeeds({ page, serve, fakeAgency }, feeds, ['--import', storms]), {
    pro: true,
  });
  await button(page, 'Hail 2.00 inches, May 21, 2024').click();
  await button(page, 'Replay radar').click();
  await expectFrame(page, '12:10 PM CDT, Radar');
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '12');
  await expect(scrubber(page)).toHaveAttribute('aria-valuemax', '24');
  await expect(tilesOf(page, '12:10').first()).toBeVisible();
  await expectAccessible(page);
  expect((await page.getByText('12:10 PM CDT').boundingBox()).height).toBeLessThan(25);
  await scrubber(page).press('ArrowRight');
  await expectFrame(page, '12:15 PM CDT, No radar frame');
  await page.route(TILES, (route) => route.fulfill({ status: 500 }));
  await scrubber(page).press('ArrowRight');
  await expect(page.getByText("Couldn't load the radar.")).toBeVisible();
});

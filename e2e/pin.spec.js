import { writeNceiFolder } from '../testing/stormFiles.js';
import { addrfeatPath, addrfeatZip, writeAddrfeatZip } from '../testing/streetFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { answer, historyButton } from './support/history.js';
import { placeCard, searchField, searchFor } from './support/search.js';

const ADDRESS = '412 Maple St, Norman, OK 73069';

const pin = (page) => button(page, /^Pin at/);
const recents = (page) =>
  page.evaluate(() =>
    JSON.parse(localStorage.getItem('hail:recents')).value.map(({ place }) => place),
  );

async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** How far the crosshair is from where the map itself draws the pin's point, in pixels. */
async function crosshairOffset(page) {
  const crosshair = await centerOf(page.getByTestId('crosshair'));
  const drawn = await centerOf(page.getByLabel('Where the pin is now'));
  return { right: crosshair.x - drawn.x, down: crosshair.y - drawn.y };
}

const pixelsOff = (page) =>
  expect.poll(async () => Math.hypot(...Object.values(await crosshairOffset(page))));

async function startMoving(page) {
  await button(page, 'Move pin').tap();
  await pixelsOff(page).toBeLessThan(2);
  return centerOf(page.getByTestId('crosshair'));
}

/** A server that is still downloading Norman's streets, until `release` is called. */
async function serveDownloading(serve, fakeAgency) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const census = await fakeAgency({
    [addrfeatPath('40027')]: (request, response) =>
      released.then(() => response.end(addrfeatZip())),
  });
  return {
    ...(await serve(['--upstream', census.url, '--import', writeNceiFolder([{}])])),
    release,
  };
}

async function chooseStandIn(page) {
  await searchField(page).fill(`Pat Example 405-555-0142 ${ADDRESS}`);
  await button(page, /Still looking for the house/).tap();
  await expect(placeCard(page)).toContainText('Center of the ZIP code');
  await expect(placeCard(page)).toContainText('Its streets are on their way');
}

test('a stand-in and its recent become the address once its streets arrive, for one lookup', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const server = await serveDownloading(serve, fakeAgency);
  await openApp(server);
  await chooseStandIn(page);
  await expectAccessible(page);
  await historyButton(page).tap();
  await expect(page.getByText(`In place of ${ADDRESS}. Streets on their way.`)).toBeVisible();
  await expect(page.getByText('2 lookups left today', { exact: true })).toBeVisible();
  server.release();
  await button(page, /^Back$/).tap();
  await expect(placeCard(page)).toContainText('Street address');
  await expect(historyButton(page)).toContainText('Free to reopen · 2 lookups left today');
  expect(await recents(page)).toMatchObject([{ label: ADDRESS, precision: 'address' }]);
});

test('a moved stand-in takes the address alone, and a search finds it again', async ({
  page,
  serve,
  fakeAgency,
  openApp,
}) => {
  const server = await serveDownloading(serve, fakeAgency);
  await openApp(server);
  await chooseStandIn(page);
  const { x, y } = await startMoving(page);
  await page.touchscreen.tap(x + 60, y + 40);
  await pixelsOff(page).toBeGreaterThan(70);
  await button(page, 'Set pin').tap();
  await expect(placeCard(page)).toContainText('House not found, pin placed by hand');

  server.release();
  await expect
    .poll(
      async () => (await (await fetch(`${server.url}/geocode?q=${ADDRESS}`)).json())[0].precision,
    )
    .toBe('address');
  await searchFor(page, ADDRESS);
  await expect(placeCard(page)).toContainText('House not found, pin placed by hand');
  expect(JSON.stringify(await page.evaluate(() => ({ ...localStorage })))).not.toMatch(
    /Example|555-/,
  );
  expect(await recents(page)).toMatchObject([{ label: ADDRESS, precision: 'point' }]);
});

test("Undo gives back a moved pin with its history, and a town's nudged pin is one recent", async ({
  page,
  context,
  serve,
  openApp,
}) => {
  async function nudge() {
    const { x, y } = await startMoving(page);
    await page.touchscreen.tap(x + 60, y + 40);
    await pixelsOff(page).toBeGreaterThan(70);
    await button(page, 'Set pin').tap();
    await expect(placeCard(page)).toContainText('Placed by hand');
  }
  await openApp(await serve(['--import', writeAddrfeatZip(), '--import', writeNceiFolder([{}])]));
  await searchFor(page, 'Moore OK');
  for (let times = 0; times < 3; times += 1) await nudge();
  expect((await recents(page)).map(({ label }) => label)).toEqual([
    'Pin near Moore, OK',
    'Moore, OK',
  ]);

  await searchFor(page, ADDRESS);
  await historyButton(page).tap();
  await expect(answer(page)).toContainText('1.00 in');
  await button(page, /^Back$/).tap();
  await nudge();
  await expect(historyButton(page)).toContainText('Uses 1 of 2 lookups');
  await button(page, 'Undo').tap();
  await expect(placeCard(page)).toContainText('Street address');
  await context.setOffline(true);
  await historyButton(page).tap();
  await expect(answer(page)).toContainText('1.00 in');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
]) {
  test(`Move pin sets the pin under the crosshair at ${viewport.width} wide`, async ({
    page,
    serve,
    openApp,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(await serve(['--import', writeAddrfeatZip()]));
    await searchFor(page, ADDRESS);
    await pin(page).tap({ trial: true });
    const [found] = await recents(page);

    // Neither a stray tap nor setting the pin where it is changes anything.
    const { x, y } = await centerOf(pin(page));
    await page.touchscreen.tap(x - 80, y + 20);
    await startMoving(page);
    await expectAccessible(page);
    await button(page, 'Set pin').tap();
    await expect(placeCard(page)).toContainText('Street address');
    expect(await recents(page)).toEqual([found]);

    // A drag, so that the center comes from the map and not from a point that we handed it.
    const start = await startMoving(page);
    await page.mouse.move(start.x + 60, start.y + 10);
    await page.mouse.down();
    await page.mouse.move(start.x - 30, start.y + 70, { steps: 6 });
    await page.mouse.up();
    await pixelsOff(page).toBeGreaterThan(80);
    const { right, down } = await crosshairOffset(page);
    await button(page, 'Set pin').tap();
    await expect(placeCard(page)).toContainText('Placed by hand');

    const [moved, ...others] = await recents(page);
    expect([moved.label, others]).toEqual([ADDRESS, []]);
    const degreesAPixel = 360 / 256 / 2 ** 18;
    const east = right * degreesAPixel;
    const south = down * degreesAPixel * Math.cos((found.lat * Math.PI) / 180);
    // A pin is kept to four decimals.
    expect(Math.abs(moved.lon - (found.lon + east))).toBeLessThan(0.00006);
    expect(Math.abs(moved.lat - (found.lat - south))).toBeLessThan(0.00006);
  });
}

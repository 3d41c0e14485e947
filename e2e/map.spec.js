import { NORMAN } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import {
  PINS,
  expectPins,
  filterOf,
  longPress,
  mapOf,
  openFilter,
  pin,
  serveStorms,
  sheet,
} from './support/map.js';
import { placeCard, searchFor } from './support/search.js';

const MONTH = [PINS.woodward, PINS.wind, PINS.tulsa, PINS.norman];
const inOklahoma = { records: { filter: filterOf() } };

test('acceptance 5: a long press shows only that day, and the X brings all back', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await expectPins(page, MONTH);
  await expectAccessible(page);

  await longPress(page, pin(page, PINS.woodward), () =>
    expectPins(page, [PINS.woodward, PINS.wind]),
  );
  await expect(page.getByText('May 3, 2024', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await expect(sheet(page)).toHaveCount(0);

  await button(page, 'Show all days').click();
  await expectPins(page, MONTH);

  // On empty map it drops a pin. Its card comes up under the finger, which presses nothing there.
  const hasCard = () => expect(placeCard(page)).toContainText(/^Pin near .*Texas.*Placed by hand/);
  await longPress(page, mapOf(page), hasCard, { x: 195, y: 610 });
  await hasCard();
  await expect(button(page, /^Pin at Pin near/)).toBeInViewport();
  await expect(button(page, 'Filter: Texas')).toBeVisible();
});

test('acceptance 10: reports at one spot fan out, and each card opens', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await pin(page, PINS.tulsa).tap();
  for (const [size, comment] of [
    ['1.00', 'From the east side.'],
    ['2.50', 'From the west side.'],
  ]) {
    await pin(page, `Hail ${size} inches, May 18, 2024`).tap();
    await expect(sheet(page, 'Hail report')).toContainText(comment);
    await button(page, 'Close Hail report').click();
  }

  // A tap on the ground folds the fan, and moves nothing.
  const before = await pin(page, PINS.wind).boundingBox();
  await page.touchscreen.tap(60, 250);
  await expect(pin(page, PINS.tulsa)).toBeVisible();
  expect(await pin(page, PINS.wind).boundingBox()).toEqual(before);
});

test('a tall stack opens as a list, which a card comes back to', async ({
  page,
  serve,
  openApp,
}) => {
  const more = Array.from({ length: 40 }, (_, minute) => ({
    lat: 36.7,
    lon: -101.5,
    time: Date.UTC(2024, 4, 12, 22, minute),
  }));
  await openApp(await serveStorms({ page, serve }, { more }), inOklahoma);
  await pin(page, '40 reports').tap();
  await button(page, 'Show more (10 left)').click();
  const rows = sheet(page, 'Reports at this spot').getByRole('button', { name: /^Hail/ });
  await expect(rows).toHaveCount(40);

  for (const close of [
    () => button(page, 'Close Hail report').click(),
    async () => {
      await button(page, 'Replay radar').click();
      await page.getByRole('button', { name: 'Close', exact: true }).click();
      await expect(sheet(page)).toHaveAccessibleName('Hail report');
      await page.keyboard.press('Escape');
    },
  ]) {
    await rows.last().click();
    await expect(sheet(page)).toHaveAccessibleName('Hail report');
    await button(page, 'Close Hail report').click({ trial: true });
    await close();
    await expect(rows.last()).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Close Reports at this spot').click();
  await openFilter(page);
});

test('the list leads to a card, by keyboard too, and Pro unlocks its links', async ({
  page,
  serve,
  openApp,
}) => {
  await openApp(await serveStorms({ page, serve }), inOklahoma);
  await button(page, '5 reports in view').press('Enter');
  await expect(sheet(page, 'Reports in view')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close Reports in view')).toBeFocused();
  await expectAccessible(page);

  await sheet(page).getByRole('button', { name: 'Hail 1.75 in' }).click();
  const card = sheet(page, 'Hail report');
  for (const words of ['1.75 in', 'May 3, 2024', '8:30 PM CDT', 'Woodward', '<b>on Main</b>']) {
    await expect(card).toContainText(words);
  }
  await expectAccessible(page);

  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await button(page, 'Directions').click();
  await button(page, /^Start/).click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toContain('destination=36.43000%2C-99.39000');

  await button(page, 'Only this day').click();
  await expectPins(page, [PINS.woodward, PINS.wind]);
});

test('the two tips come one at a time, each once', async ({ page, serve, openApp }) => {
  await openApp(await serveStorms({ page, serve }), { ...inOklahoma, settings: { seenTips: [] } });
  const tips = page.getByText(/^(Tap a numbered|Press and hold)/);
  await expect(tips).toHaveText([/^Tap a numbered/]);
  await pin(page, PINS.wind).tap();
  await button(page, 'Close Wind report').click();
  await expect(tips).toHaveText([/^Press and hold/]);
  await page.reload();
  await expectPins(page, MONTH);
  await expect(tips).toHaveCount(0);
});

test("a history's day ignores the filter, works offline, and gives the filter back", async ({
  page,
  serve,
  openApp,
}) => {
  const server = await serveStorms({ page, serve });
  await openApp(server, { records: { filter: filterOf({ types: ['wind'] }) } });
  await searchFor(page, `${NORMAN.lat}, ${NORMAN.lon}`);
  await button(page, /^Pin at/).tap();
  const row = button(page, /May 10/).last();
  await row.waitFor();
  await server.stop();

  await row.click();
  await expectPins(page, [PINS.norman]);
  await expect(mapOf(page).getByRole('img', { name: /-mile ring$/ })).toHaveCount(3);
  await expectAccessible(page);
  await pin(page, PINS.norman).tap();
  await expect(sheet(page)).toContainText('2.0 mi N from the pin');
  await page.keyboard.press('Escape');

  await button(page, 'Back to hail history').click();
  await row.click();
  await button(page, 'Show all days').click();
  await expect(button(page, 'Filter: Oklahoma, Last 30 days · Wind')).toBeVisible();
  await expectPins(page, []);
});

test.describe('with the device in Dallas', () => {
  test.use({ geolocation: { latitude: 32.8, longitude: -96.8 }, permissions: ['geolocation'] });

  test('the map opens on Texas, follows a search, and Locate returns', async ({
    page,
    serve,
    openApp,
  }) => {
    await openApp(await serveStorms({ page, serve }));
    await expectPins(page, [PINS.dallas]);
    await expect(mapOf(page).getByText('Houston')).toBeVisible();

    await searchFor(page, 'norman ok');
    await expect(button(page, 'Filter: Oklahoma')).toBeVisible();
    await expectPins(page, [PINS.norman]);

    await button(page, 'Locate').click();
    await expectPins(page, [PINS.dallas]);
  });
});

test('Locate says why it cannot, when location is denied', async ({ page, serve, openApp }) => {
  await openApp(await serveStorms({ page, serve }));
  await expect(page.getByText('No storm reports in Kansas for the last 30 days.')).toBeVisible();
  await button(page, 'Locate').click();
  await expect(page.getByRole('alert')).toContainText('Location is blocked');
});

for (const [plan, states] of [
  ['free', 'Texas'],
  ['Pro', 'OK, TX'],
]) {
  test(`a state that is dragged into view is said to be left out, and on ${plan} Show gives ${states}`, async ({
    page,
    serve,
    openApp,
  }) => {
    await openApp(await serveStorms({ page, serve }), { ...inOklahoma, pro: plan === 'Pro' });
    await expectPins(page, MONTH);
    await page.mouse.move(300, 620);
    await page.mouse.down();
    await page.mouse.move(200, 490, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByText('Reports in Texas are not shown.')).toBeVisible();
    await page.getByRole('button', { name: 'Show', exact: true }).click();
    await expect(button(page, `Filter: ${states},`)).toBeVisible();
    await expect(pin(page, PINS.dallas)).toBeVisible();
    await expect(pin(page, PINS.norman)).toHaveCount(plan === 'Pro' ? 1 : 0);
  });
}

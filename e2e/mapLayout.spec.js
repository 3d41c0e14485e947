import { writeNceiFolder } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, test } from './support/fixtures.js';
import { filterOf, mapOf, serveStorms, sheet } from './support/map.js';
import { placeCard, searchField, searchFor } from './support/search.js';
import { serveFeeds, stormyFeeds } from './support/weather.js';

const LOGO = { width: 80, height: 30 };

const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.5;

/** Each pair of parts that overlap, and each part that is cut off by the window. */
async function clashes(page, parts) {
  const boxes = [];
  for (const [name, locator] of Object.entries(parts)) {
    boxes.push({ name, ...(await locator.boundingBox()) });
  }
  // Google's logo is drawn in the bottom left corner of the part of the map that is left clear.
  const { x, y, height } = await page.getByTestId('map-clearing').boundingBox();
  boxes.push({ name: 'logo', ...LOGO, x, y: y + height - LOGO.height });
  const window = page.viewportSize();
  const isCut = (box) =>
    box.x < 0 ||
    box.y < 0 ||
    box.x + box.width > window.width ||
    box.y + box.height > window.height;
  return boxes.flatMap((box, at) => [
    ...(isCut(box) ? [`${box.name} is cut off`] : []),
    ...boxes
      .slice(at + 1)
      .flatMap((other) => (overlap(box, other) ? `${box.name} / ${other.name}` : [])),
  ]);
}

for (const colorScheme of ['light', 'dark']) {
  const viewport =
    colorScheme === 'light' ? { width: 320, height: 568 } : { width: 390, height: 844 };

  test.describe(`${viewport.width} by ${viewport.height}, ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test('nothing over the map covers anything else', async ({
      page,
      serve,
      fakeAgency,
      openApp,
    }) => {
      const storms = writeNceiFolder([{ time: '2024-05-10T22:00Z' }], { firstYear: 2024 });
      const server = await serveFeeds({ page, serve, fakeAgency }, stormyFeeds(), [
        '--import',
        storms,
      ]);
      const layers = { mapStyle: 'standard', outlook: { kind: 'hail', day: 1 }, radar: true };
      await openApp(server, { records: { layers, filter: filterOf({ singleDay: '2024-05-10' }) } });
      const parts = {
        chip: button(page, 'Show all days').locator('..'),
        filter: button(page, 'Filter'),
        layers: button(page, 'Layers'),
        locate: button(page, 'Locate'),
        legend: page.getByTestId('map-remarks'),
        scrubber: page.getByRole('slider', { name: 'Radar time' }),
        search: searchField(page),
        tabs: page.getByRole('tablist'),
      };
      await expect(button(page, '1 report in view')).toBeVisible();
      await expect.poll(() => clashes(page, parts)).toEqual([]);
      await expectAccessible(page);

      await searchFor(page, 'norman ok');
      const withPlace = { ...parts, card: placeCard(page), pin: button(page, /^Pin at/) };
      await expect.poll(() => clashes(page, withPlace)).toEqual([]);
    });
  });
}

test.describe('320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** The height of the map between the remarks, where they lie across its middle, and its foot. */
  async function openHeight(page) {
    const clearing = await page.getByTestId('map-clearing').boundingBox();
    const pills = await page.getByTestId('map-remarks').getByRole('button').all();
    const boxes = await Promise.all(pills.map((pill) => pill.boundingBox()));
    const tops = boxes.filter(({ x, width }) => x + width > 160).map(({ y, height }) => y + height);
    return clearing.y + clearing.height - Math.max(clearing.y, ...tops);
  }

  test('the map keeps half the screen under two layers, and under three notices', async ({
    page,
    serve,
    fakeAgency,
    openApp,
  }) => {
    const storms = writeNceiFolder([{ time: '2024-05-10T22:00Z' }], { firstYear: 2024 });
    const server = await serveFeeds({ page, serve, fakeAgency }, stormyFeeds(), [
      '--import',
      storms,
    ]);
    const layers = { mapStyle: 'standard', outlook: { kind: 'hail', day: 1 }, radar: true };
    await openApp(server, { records: { layers, filter: filterOf({ singleDay: '2024-05-10' }) } });
    await expect(page.getByText('Hail probability, May 21')).toBeVisible();
    await expect(page.getByText('Heavy')).toBeVisible();
    await expect(button(page, '1 report in view')).toBeVisible();
    await expect.poll(() => openHeight(page)).toBeGreaterThanOrEqual(568 / 2);

    await button(page, 'Layers').click();
    await page.getByRole('radio', { name: 'Off' }).click();
    await page.getByRole('switch', { name: 'Live radar' }).click();
    await button(page, 'Close Layers').click();
    await button(page, 'Show all days').click();
    await page.context().setOffline(true);
    await page.mouse.move(250, 400);
    await page.mouse.down();
    await page.mouse.move(150, 270, { steps: 5 });
    await page.clock.runFor(500);
    await page.mouse.up();
    const folded = button(page, 'Offline – showing saved data (+2)');
    await expect(folded).toBeVisible();
    expect(await openHeight(page)).toBeGreaterThanOrEqual(568 / 2);
    await folded.click();
    await expect(sheet(page).getByRole('alert')).toHaveText([/^Offline/, /^No data for May 21/]);
    await expect(sheet(page)).toContainText('Reports in Texas are not shown.');
    await expectAccessible(page);
  });
});

/** Once `heldFrames` is set, animation frames wait in it. */
function holdFrames() {
  const { requestAnimationFrame: request, cancelAnimationFrame: cancel } = window;
  window.requestAnimationFrame = (draw) =>
    window.heldFrames ? -window.heldFrames.push(draw) : request(draw);
  window.cancelAnimationFrame = (id) => (id < 0 ? (window.heldFrames[-id - 1] = null) : cancel(id));
}

test('a map that goes away with a redraw waiting throws nothing', async ({
  page,
  serve,
  openApp,
}) => {
  const server = await serveStorms({ page, serve });
  await page.addInitScript(holdFrames);
  await openApp(server, { records: { filter: filterOf() } });
  await expect(button(page, '5 reports in view')).toBeVisible();
  const narrowMap = await mapOf(page).elementHandle();
  await page.evaluate(() => (window.heldFrames = []));
  // A new theme asks for a redraw, and a new size then draws at once.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(mapOf(page)).toHaveCSS('background-color', 'rgb(5, 8, 13)');
  const canvas = mapOf(page).locator('canvas').first();
  const width = await canvas.getAttribute('width');
  await page.setViewportSize({ width: 500, height: 700 });
  await expect(canvas).not.toHaveAttribute('width', width);
  await page.setViewportSize({ width: 1000, height: 700 });
  await expect.poll(() => narrowMap.evaluate(({ isConnected }) => isConnected)).toBe(false);
  await page.evaluate(() => window.heldFrames.forEach((draw) => draw?.(0)));
});

import { SAMPLE_ADDRESS } from '../core/notices.js';
import { NORMAN, milesNorthOf, writeNceiFolder } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, openTab, test } from './support/fixtures.js';
import { historyButton, searched } from './support/history.js';
import { PINS, filterOf, mapOf, pin, serveStorms, sheet } from './support/map.js';
import { placeCard, searchField, searchFor } from './support/search.js';
import { serveFeeds, stormyFeeds } from './support/weather.js';

const LOGO = { width: 80, height: 30 };
const ALL_LAYERS = { mapStyle: 'standard', outlook: { kind: 'hail', day: 1 }, radar: true };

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

const isAnyTextCut = (element) =>
  [...element.querySelectorAll('[dir]')].some(
    (text) => text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 1,
  );

/** The part of each control that is not scrolled away. Reports can lie anywhere, and are left out. */
function controlsInSight(within) {
  const controls = within.querySelectorAll(
    'button, input, [role=tab], [role=radio], [role=switch], [aria-label^="Pin at"]',
  );
  return new Promise((resolve) => {
    const observer = new IntersectionObserver((entries) => {
      observer.disconnect();
      resolve(
        entries.map(({ target, intersectionRect }) => ({
          name: target.ariaLabel ?? target.textContent,
          ...intersectionRect.toJSON(),
        })),
      );
    });
    for (const control of controls) {
      if (!control.closest('[aria-hidden=true], [data-testid=toast]')) observer.observe(control);
    }
  });
}

/** Stops the timer that ends a toast, so that one can be followed from screen to screen. */
function keepToasts() {
  const { setTimeout: start } = window;
  window.setTimeout = (run, ms, ...given) => (ms === 7000 ? 0 : start(run, ms, ...given));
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
      const layers = ALL_LAYERS;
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

  test('a card with a unit, a claim and a date shows its whole button', async ({
    page,
    serve,
    openApp,
  }) => {
    await openApp(await serve(['--sample']));
    await searchFor(
      page,
      `Claim HO-17, DOL 8/11/2023, ${SAMPLE_ADDRESS.replace(',', ' Apt 1204,')}`,
    );
    await expect(placeCard(page)).toContainText(/1204.*HO-17.*Aug 11/s);
    await expect(historyButton(page)).toBeInViewport({ ratio: 1 });
  });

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
    const layers = { ...ALL_LAYERS, swath: false };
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

  test('with large text the period is whole, and no card pushes the search bar away', async ({
    page,
    serve,
    openApp,
  }) => {
    const layers = ALL_LAYERS;
    const filter = filterOf({ period: { preset: 'custom', from: '2024-05-10', to: '2024-05-10' } });
    await openApp(await serveStorms({ page, serve }), { pro: true, records: { layers, filter } });
    const sizeText = (size) =>
      page.evaluate((wanted) => (document.documentElement.style.fontSize = wanted), size);
    await searchFor(page, 'norman ok');
    for (const size of ['100%', '200%']) {
      await sizeText(size);
      await button(page, /^Pin at/).click({ trial: true });
    }
    await page.context().setOffline(true);
    await expect(page.getByText("Radar's swath didn't load.")).toBeVisible();
    for (const size of ['100%', '200%']) {
      await sizeText(size);
      await expect(searchField(page)).toBeInViewport({ ratio: 1 });
      const [field, tabs] = [searchField(page), page.getByRole('tablist')];
      expect(overlap(await field.boundingBox(), await tabs.boundingBox())).toBe(false);
      await historyButton(page).click({ trial: true });
      expect(await button(page, /^Filter/).evaluate(isAnyTextCut)).toBe(false);
    }
  });

  test('a toast moves no control and covers none, whatever is on screen', async ({
    page,
    serve,
    openApp,
  }) => {
    const places = Array.from({ length: 20 }, (_, at) => ({
      ...milesNorthOf(NORMAN, at),
      label: `Town ${at}, OK`,
      precision: 'city',
    }));
    await openApp(await serveStorms({ page, serve }), {
      records: { ...searched(...places), filter: filterOf() },
    });
    const toast = page.getByTestId('toast');
    async function expectNoneCovered(within = page.locator('body')) {
      const covered = async () => {
        const box = await toast.boundingBox();
        return (await within.evaluate(controlsInSight)).filter((each) => overlap(each, box));
      };
      await expect.poll(covered).toEqual([]);
    }
    await searchFor(page, 'norman ok');
    await expect(button(page, /^Pin at/)).toBeVisible();
    await page.evaluate(keepToasts);
    const fixed = [button(page, 'Locate'), placeCard(page), searchField(page)];
    const boxes = () => Promise.all(fixed.map((each) => each.boundingBox()));
    const before = await boxes();
    await button(page, 'Locate').click();
    await expectNoneCovered();
    expect(await boxes()).toEqual(before);

    await button(page, 'Layers').click();
    await button(page, 'Close Layers').click({ trial: true });
    await expectNoneCovered(sheet(page));
    await button(page, 'Close Layers').click();
    await searchField(page).click();
    await expect(button(page, /^Town 19/)).toBeVisible();
    await expectNoneCovered();
    await button(page, 'Remove Town 19').click();
    await expect(toast).toContainText('Undo');
    await expectNoneCovered();
    await button(page, 'Close search').click();
    await openTab(page, 'Profile');
    await button(page, /^About/).scrollIntoViewIfNeeded();
    await expectNoneCovered();
    await openTab(page, 'Map');
    await historyButton(page).click();
    await page.getByRole('radio', { name: 'Center only' }).click();
    await expect(button(page, 'Share PDF')).toBeVisible();
    await expectNoneCovered();
    await page.setViewportSize({ width: 1000, height: 700 });
    await expect(button(page, 'Locate')).toBeVisible();
    await expectNoneCovered();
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
  await openApp(server, { pro: true, records: { filter: filterOf() } });
  await pin(page, PINS.wind).tap();
  await button(page, 'Replay radar').click();
  await expect(page.getByRole('img', { name: 'Where the report was made' })).toBeVisible();
  const replayMap = await mapOf(page).elementHandle();
  await page.evaluate(() => (window.heldFrames = []));
  // A new theme asks for a redraw, and a new size then draws at once.
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(mapOf(page)).toHaveCSS('background-color', 'rgb(5, 8, 13)');
  const canvas = mapOf(page).locator('canvas').first();
  const width = await canvas.getAttribute('width');
  await page.setViewportSize({ width: 500, height: 700 });
  await expect(canvas).not.toHaveAttribute('width', width);
  await button(page, 'Back').dispatchEvent('click');
  await expect.poll(() => replayMap.evaluate(({ isConnected }) => isConnected)).toBe(false);
  await page.evaluate(() => window.heldFrames.forEach((draw) => draw?.(0)));
});

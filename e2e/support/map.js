import { NORMAN, milesNorthOf, writeNceiFolder } from '../../testing/stormFiles.js';
import { button, expect } from './fixtures.js';

export const TODAY = '2024-05-20T18:00Z';

const WOODWARD = { lat: 36.43, lon: -99.39, county: 'Woodward' };
const TULSA = { lat: 36.15, lon: -95.99, county: 'Tulsa' };

const REPORTS = [
  { ...WOODWARD, time: '2024-05-04T01:30Z', sizeIn: 1.75, comment: 'Dented cars <b>on Main</b>.' },
  { lat: 34.0, lon: -95.5, time: '2024-05-03T22:00Z', type: 'wind', windMph: 60 },
  { ...TULSA, time: '2024-05-18T22:00Z', sizeIn: 1, comment: 'From the east side.' },
  { ...TULSA, time: '2024-05-18T22:05Z', sizeIn: 2.5, comment: 'From the west side.' },
  { ...milesNorthOf(NORMAN, 2), time: '2024-05-10T22:00Z', sizeIn: 0.75 },
  { lat: 34.64, lon: -99.33, time: '2024-04-10T22:00Z', sizeIn: 3 },
  { lat: 32.78, lon: -96.8, state: 'TX', county: 'Dallas', time: '2024-05-15T22:00Z', sizeIn: 2 },
];

export const PINS = {
  woodward: 'Hail 1.75 inches, May 3, 2024',
  wind: 'Wind 60 mph, May 3, 2024',
  tulsa: '2 reports',
  norman: 'Hail 0.75 inches, May 10, 2024',
  april: 'Hail 3.00 inches, April 10, 2024',
  dallas: 'Hail 2.00 inches, May 15, 2024',
};

export const filterOf = (changes) => ({
  states: ['OK'],
  period: { preset: 'recent', days: 30 },
  types: ['hail', 'wind', 'tornado'],
  minSizeIn: 0,
  singleDay: null,
  ...changes,
});

/** Serves a small spring of storms, with the page's clock at `time`. */
export async function serveStorms({ page, serve }, { time = TODAY, more = [], args = [] } = {}) {
  await page.clock.install({ time: new Date(time) });
  const folder = writeNceiFolder([...REPORTS, ...more], { firstYear: 2024, through: '2024-06' });
  return serve(['--import', folder, ...args]);
}

export const mapOf = (page) => page.getByRole('group', { name: 'Map', exact: true });

export const pin = (page, name) => mapOf(page).getByRole('button', { name, exact: true });

export const sheet = (page, name) => page.getByRole('dialog', { name });

/** Waits until these are all the reports and clusters on the map. */
export const expectPins = (page, labels) =>
  expect
    .poll(() =>
      mapOf(page)
        .getByRole('button', { name: /^(?!Pin at)/ })
        .evaluateAll((pins) => pins.map((each) => each.ariaLabel).sort()),
    )
    .toEqual([...labels].sort());

export async function openFilter(page) {
  await button(page, /^Filter/).click();
  await expect(sheet(page, 'Filter')).toBeInViewport({ ratio: 0.9 });
}

/** A real touch, held until `then` has passed, at `position` in `locator` or else in its middle. */
export async function longPress(page, locator, then, position) {
  await locator.click({ trial: true, position });
  const box = await locator.boundingBox();
  const { x, y } = position ?? { x: box.width / 2, y: box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: box.x + x, y: box.y + y }]);
  await then();
  await touch('touchEnd', []);
}

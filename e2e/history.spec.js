import { DAY_MS } from '../core/dates.js';
import { DISCLAIMER } from '../core/notices.js';
import { startHailServer } from '../testing/hailServer.js';
import { HOUSE, historyOf, manyRows } from '../testing/histories.js';
import { sharedData, withoutSharedData } from '../testing/sharedData.js';
import { milesNorthOf, writeNceiFolder } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, test as base } from './support/fixtures.js';
import {
  catchPrinting,
  chooseRecent,
  dateField,
  historyButton,
  historyRows,
  openHistoryOf,
  printedPages,
  recentRow,
  searched,
} from './support/history.js';
import { searchField, searchFor } from './support/search.js';

const NOW = '2024-05-31T18:00Z';
const OTHERS = ['Elm', 'Oak', 'Ash'].map((street, index) => ({
  ...HOUSE,
  label: `7 ${street} St, Ada, OK`,
  lat: 34 + index / 10,
}));
const SPRINGS = {
  label: '1 Tutt Blvd, Colorado Springs, CO',
  lat: 38.81,
  lon: -104.75,
  precision: 'address',
};
const REPORTS = [
  { time: '2024-05-03T22:00Z', sizeIn: 2, recordNumber: 501, ...milesNorthOf(HOUSE, 0.8) },
  { time: '2024-05-03T22:10Z', sizeIn: 2.5, recordNumber: 502, ...milesNorthOf(HOUSE, 4) },
  { time: '2021-04-29T01:30Z', sizeIn: null, recordNumber: 301, ...milesNorthOf(HOUSE, 0.5) },
  { time: '2021-04-29T06:30Z', sizeIn: 1.25, recordNumber: 302, ...milesNorthOf(HOUSE, 2) },
  { time: '2018-06-13T06:55Z', sizeIn: 3, state: 'CO', ...milesNorthOf(SPRINGS, 0.5) },
  { time: '2019-07-01T22:00Z', sizeIn: 1, state: 'CO', ...milesNorthOf(SPRINGS, 2) },
];

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startHailServer(['--import', writeNceiFolder(REPORTS), '--now', NOW]);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async start({ page, server, openApp }, use) {
    await page.clock.install({ time: NOW });
    await use((stored) =>
      openApp(server, { records: searched(HOUSE, SPRINGS, ...OTHERS), ...stored }),
    );
  },
});

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const goBack = (page) => button(page, /^Back$/).click();
const paywall = (page) => page.getByRole('heading', { name: 'Go Pro' });
const startTrial = (page) => button(page, /^Start .*trial/).click();

test('acceptance 1: the fourth address opens the Paywall, and a purchase goes on', async ({
  page,
  start,
}) => {
  await start();
  for (const [index, left] of ['2 lookups', '1 lookup', '0 lookups'].entries()) {
    await openHistoryOf(page, OTHERS[index]);
    await expect(shown(page, 'No reports on record')).toBeVisible();
    await expect(shown(page, `${left} left today`)).toBeVisible();
    if (index === 0) await expectAccessible(page);
    await goBack(page);
  }
  await chooseRecent(page, HOUSE);
  await expect(historyButton(page)).toContainText('0 lookups left today');
  await historyButton(page).click();
  await expect(paywall(page)).toBeVisible();
  await startTrial(page);
  await expect(historyRows(page)).toHaveCount(2);
});

test('acceptance 2: reopening is free, after a restart too, until the next day', async ({
  page,
  start,
}) => {
  await start();
  await chooseRecent(page, HOUSE);
  await expect(historyButton(page)).toContainText('Uses 1 of 3 lookups left today');
  await historyButton(page).dblclick();
  await expect(shown(page, '2 lookups left today')).toBeVisible();

  await page.reload();
  await openHistoryOf(page, HOUSE);
  await expect(historyRows(page)).toHaveCount(2);
  await expect(shown(page, '2 lookups left today')).toBeVisible();
  await goBack(page);
  await expect(historyButton(page)).toContainText('Free to reopen');

  await page.clock.fastForward(DAY_MS);
  await expect(historyButton(page)).toContainText('Uses 1 of 3 lookups left today');
});

test('acceptance 3: 2.00 at 0.8 mile and 2.50 at 4 read 2.00, 2.00, 2.50', async ({
  page,
  start,
}) => {
  await start();
  await searchFor(page, `${HOUSE.lat}, ${HOUSE.lon}`);
  await historyButton(page).click();
  await expect(historyRows(page, 'May 3, 2024')).toContainText(/2\.00\s*2\.00\s*2\.50/);
  await expect(historyRows(page, 'May 3, 2024')).toContainText(
    '2 reports, nearest 0.8 mi N, 5:00 PM CDT',
  );
  await expect(page.getByText(/^Latest .* · May 3, 2024/).locator('../..')).toContainText(
    /2\.50 in\s*within 5 miles.*4\.0 mi N\s*Closer: 2\.00 in within 1 mile/s,
  );
  await expect(historyRows(page, 'April 28, 2021')).toContainText(/—\s*no size\s*1\.25\s*1\.25/);
  await expect(historyRows(page, 'April 28, 2021')).toContainText('Local dates Apr 28 and Apr 29');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('acceptance 8: the PDF has the date, source, method, disclaimer and all rows', async ({
  page,
  context,
  start,
}) => {
  const printed = await catchPrinting(page);
  await start({ pro: true });
  await openHistoryOf(page, HOUSE);
  await dateField(page).fill('4/29/21');
  await button(page, 'Share PDF').click();
  const text = (await printedPages(context, await printed())).join(' ');
  for (const part of [
    HOUSE.label,
    '35.2226, -97.4395',
    'Street address. Estimated from the house numbers',
    /Generated 2024-05-31 18:0\d UTC/,
    /Data fetched 2024-05-31 18:0\d UTC/,
    'NOAA NCEI Storm Events Database',
    'Date asked about: April 29, 2021',
    'Final reports through May 30, 2024',
    'within 1, 3 and 5 miles',
    '12:00 UTC to 11:59 UTC',
    DISCLAIMER,
    /May 3, 2024 2 reports NCEI, final 2\.00 2\.00 2\.50 .*?501 502/,
    /Apr 28, 2021 2 reports NCEI, final — no size 1\.25 1\.25 .*?Apr 29, 1:30 AM CDT 301 302/,
  ]) {
    expect(text).toMatch(part);
  }
  expect(text).not.toMatch(/certified|verified|proof/i);
});

async function findJune13(page) {
  await dateField(page).fill('June 13, 2018');
  await expect(historyRows(page)).toHaveCount(1);
  await expect(historyRows(page, 'June 12, 2018')).toContainText(
    /3\.00\s*3\.00\s*3\.00.*Local date Jun 13/s,
  );
  await expect(historyRows(page)).toBeInViewport();
}

for (const timezoneId of ['America/Denver', 'Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test('June 13, 2018 leads to the row filed under June 12', async ({ page, start }) => {
      await start();
      await openHistoryOf(page, SPRINGS);
      await findJune13(page);
    });
  });
}

test("June 13, 2018 leads to that row in NCEI's own file", async ({ page, serve, openApp }) => {
  test.skip(Boolean(withoutSharedData), withoutSharedData);
  const file = sharedData('storms/StormEvents_details-ftp_v1.0_d2018_c20260323.csv.gz');
  await openApp(await serve(['--import', file]), { records: searched(SPRINGS) });
  await openHistoryOf(page, SPRINGS);
  await findJune13(page);
  await expectAccessible(page);
  await dateField(page).fill('6/13/2016');
  await expect(page.getByText('June 13, 2016 falls in a gap in the data.')).toBeVisible();
  await expect(page.getByRole('img', { name: /2016: no data/ })).toBeVisible();
  await dateField(page).fill('Wed. June 13');
  await expect(page.getByText(/^The year is missing/)).toBeVisible();
});

test('an old day needs Pro, and the way back keeps the date and the place in the list', async ({
  page,
  context,
  start,
}) => {
  await start();
  await openHistoryOf(page, HOUSE);
  await expect(historyRows(page, 'May 3, 2024')).not.toContainText('Pro');
  await dateField(page).fill('4/28/21');
  await expect(historyRows(page)).toContainText('Pro');
  await historyRows(page).click();
  await expect(paywall(page)).toBeVisible();
  await context.setOffline(true);
  await startTrial(page);
  await expect(dateField(page)).toBeHidden();
  await button(page, 'Back to hail history').click();
  await expect(dateField(page)).toHaveValue('4/28/21');
  await expect(historyRows(page, 'April 28, 2021')).toBeInViewport();
});

test('the last of 200 rows can be reached, and is in view again after its day', async ({
  page,
  start,
}) => {
  await page.route('**/history?*', (route) => route.fulfill({ json: historyOf(manyRows(200)) }));
  await start({ pro: true });
  await openHistoryOf(page, HOUSE);
  const last = historyRows(page, 'April 13, 2015');
  await expect(async () => {
    await page.getByRole('heading', { name: 'Coverage' }).scrollIntoViewIfNeeded();
    expect(await last.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await last.click();
  await button(page, 'Back to hail history').click();
  await expect(last).toBeInViewport();
});

test('a failure or going back uses no lookup', async ({ page, start }) => {
  await start();
  await page.route('**/history?*', () => {});
  await openHistoryOf(page, HOUSE);
  await expect(page.getByRole('progressbar', { name: 'Loading the hail history' })).toBeVisible();
  await goBack(page);
  await page.route('**/history?*', (route) => route.abort());
  await historyButton(page).click();
  await expect(shown(page, "Couldn't get this history")).toBeVisible();
  await expect(shown(page, '3 lookups left today')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(shown(page, '2 lookups left today')).toBeVisible();
});

test('past midnight, a refresh and the way back from a day use no lookup', async ({
  page,
  start,
}) => {
  await start();
  await openHistoryOf(page, HOUSE);
  await expect(shown(page, '2 lookups left today')).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await Promise.all([page.waitForResponse('**/history?*'), button(page, 'Refresh').click()]);
  await historyRows(page, 'May 3, 2024').click();
  await page.clock.fastForward(DAY_MS);
  await button(page, 'Back to hail history').click();
  await expect(historyRows(page)).toHaveCount(2);
  await goBack(page);
  await button(page, 'Back to hail history').click();
  await expect(historyRows(page)).toHaveCount(2);
  await expect(shown(page, '3 lookups left today')).toBeVisible();
});

test('a saved history opened with none left waits for Retry, which names its cost', async ({
  page,
  context,
  start,
}) => {
  await start();
  await openHistoryOf(page, HOUSE);
  await expect(shown(page, '2 lookups left today')).toBeVisible();
  await goBack(page);
  await page.clock.fastForward(DAY_MS);
  for (const [index, left] of ['2 lookups', '1 lookup', '0 lookups'].entries()) {
    await openHistoryOf(page, OTHERS[index]);
    await expect(shown(page, `${left} left today`)).toBeVisible();
    await goBack(page);
  }
  await context.setOffline(true);
  await openHistoryOf(page, HOUSE);
  await expect(historyRows(page)).toHaveCount(2);

  await context.setOffline(false);
  await page.clock.fastForward(DAY_MS);
  await expect(button(page, 'Retry Uses 1 lookup')).toBeEnabled();
  await expect(shown(page, '3 lookups left today')).toBeVisible();
  await button(page, 'Retry Uses 1 lookup').click();
  await expect(shown(page, '2 lookups left today')).toBeVisible();
});

test('a saved history follows its recent, and opens offline with its PDF', async ({
  page,
  context,
  start,
}) => {
  const printed = await catchPrinting(page);
  const savedKeys = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('history:')));
  const remove = () => button(page, /^Remove 412 Maple/).click();
  await start({ pro: true });
  await openHistoryOf(page, HOUSE);
  await expect.poll(savedKeys).toHaveLength(1);
  await page.clock.fastForward(3 * DAY_MS);
  await page.reload();
  await searchField(page).click();
  await context.setOffline(true);
  await expect(recentRow(page, HOUSE)).toContainText(/2\.50 in\s*within 5 mi, May 3, 2024/);
  await remove();
  await expect.poll(savedKeys).toHaveLength(0);
  await button(page, 'Undo').click();
  await expect.poll(savedKeys).toHaveLength(1);

  await openHistoryOf(page, HOUSE);
  await expect(page.getByText(/^Offline – showing saved data from May 31, 2024/)).toBeVisible();
  await expect(historyRows(page)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Share PDF').click();
  expect(await printed()).toMatch(
    /Data fetched<\/dt><dd[^>]*>2024-05-31.*No data for May 31, 2024 to Jun 3, 2024/s,
  );
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  test('the history stays beside the map while a day is shown', async ({ page, start }) => {
    await start();
    await openHistoryOf(page, HOUSE);
    await historyRows(page, 'May 3, 2024').click();
    await expect(button(page, `Pin at ${HOUSE.label}`)).toBeVisible();
    await expect(historyRows(page)).toHaveCount(2);
    await expectAccessible(page);
    await goBack(page);
    await expect(searchField(page)).toBeVisible();
  });
});

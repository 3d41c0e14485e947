import { DAY_MS } from '../core/dates.js';
import {
  HOUSE,
  TORNADO,
  historyRow,
  manyRows,
  radarRow,
  replyWith,
  windRow,
} from '../testing/histories.js';
import { sharedData, withoutSharedData } from '../testing/sharedData.js';
import { milesNorthOf, writeNceiFolder } from '../testing/stormFiles.js';
import { button, expect, expectAccessible, test as base } from './support/fixtures.js';
import {
  answer,
  ask,
  catchPrinting,
  chooseRecent,
  historyButton,
  historyRows,
  openHistoryOf,
  questionField,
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
  server: async ({ serve }, use) =>
    use(await serve(['--import', writeNceiFolder(REPORTS), '--now', NOW])),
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
    await expect(answer(page)).toContainText(/Since 2015.*None known.*Nearest hail/);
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

test('a Paywall left open past midnight offers the lookup, and a clock set back waits a day', async ({
  page,
  start,
}) => {
  const quota = { localDate: '2025-05-31', used: 3, placeKeys: [] };
  await start({ records: { ...searched(HOUSE), quota } });
  await openHistoryOf(page, HOUSE);
  await expect(page.getByText(/^0 lookups left today\. The free 3 come back/)).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await button(page, 'Open the history Uses 1 of 3 lookups left today').click();
  await expect(shown(page, '2 lookups left today')).toBeVisible();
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
  await expect(answer(page)).toContainText(
    /May 3, 2024.*28 days ago.*2\.00 in0\.8 mi N.*2\.50 in, 4\.0 mi N/,
  );
  await expect(historyRows(page, 'April 28, 2021')).toContainText(/\?\s*no size\s*1\.25\s*1\.25/);
  await expect(historyRows(page, 'April 28, 2021')).toContainText('Some early on Apr 29');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('the first screen holds the answer and the closest storms, and one heading sticks', async ({
  page,
  start,
}) => {
  const [latest, ...older] = manyRows(60);
  const json = replyWith({
    hail: [historyRow(latest.stormDay, [{ sizeIn: 1.75, distanceMi: 1.2 }]), ...older],
    radar: [radarRow(latest.stormDay)],
    wind: [windRow('2021-12-10', [TORNADO])],
  });
  await page.route('**/history?*', (route) => route.fulfill({ json }));
  await page.clock.setSystemTime(json.coverage.updatedAt);
  await start();
  await openHistoryOf(page, HOUSE);
  await expect(answer(page)).toContainText(/1\.75 in.*about 1\.4 inat the house/);
  const closest = page.getByRole('group', { name: 'Closest storms' });
  const inView = (locator) => expect(locator).toBeInViewport({ ratio: 1 });
  for (const part of [answer(page), closest, page.getByRole('radio', { name: 'Hail days' })])
    await inView(part);

  await button(page, /^2023: /).click();
  await expect(questionField(page)).toHaveValue('2023');
  await expect(historyRows(page)).toHaveCount(20);
  await expect(button(closest, /, 2023/)).toHaveCount(3);
  await historyRows(page).last().scrollIntoViewIfNeeded();
  await inView(shown(page, 'Inches'));

  await page.setViewportSize({ width: 320, height: 568 });
  await questionField(page).click();
  await page.getByRole('radio', { name: 'Last 12 months' }).click();
  await expect(answer(page)).toContainText('of 14 known hail days');
  await inView(answer(page));
});

async function findJune13(page) {
  await ask(page, '6/11/2018');
  await expect(answer(page)).toContainText(/June 11, 2018.*No report/);
  await expect(answer(page)).not.toContainText('3.00');
  await button(page, /^Later, Jun 13, 2018/).click();
  await expect(answer(page)).toContainText(/June 13, 2018.*3\.00 in/);
  await expect(historyRows(page, 'June 12, 2018')).toContainText(
    /3\.00\s*3\.00\s*3\.00.*Jun 13 only/s,
  );
}

// The two zones furthest from the pin's.
for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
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
  await expect(button(page, '2016: incomplete data')).toBeVisible();
  await findJune13(page);
  await expectAccessible(page);
  await ask(page, '7/10/2018');
  await expect(button(page, /^Earlier, Jun 30, 2018/)).toBeVisible();
  await expect(button(page, /^Later, Aug 6, 2018/)).toBeVisible();
  await ask(page, '6/13/2016');
  await expect(answer(page)).toContainText(/June 13, 2016HailUnknown/);
  await ask(page, 'Wed. June 13');
  await expect(page.getByText(/^The year is missing/)).toBeVisible();
});

test('the next address offers the question in one tap, and each recent answers its own', async ({
  page,
  start,
}) => {
  await start();
  await openHistoryOf(page, HOUSE);
  await ask(page, 'april 29 2021');
  await expect(answer(page)).toContainText('1.25 in');
  await goBack(page);
  await openHistoryOf(page, SPRINGS);
  await expect(answer(page)).toContainText('July 1, 2019');
  await button(page, 'Ask about Apr 29, 2021').click();
  await expect(answer(page)).toContainText(/April 29, 2021.*No report/);
  await goBack(page);

  await searchField(page).click();
  await expect(recentRow(page, HOUSE)).toContainText(/1\.25 in\s*2\.0 mi N/);
  await expect(recentRow(page, SPRINGS)).toContainText('No report');
  await expectAccessible(page);
});

test('an old day needs Pro, the way back keeps the date, and Back then leaves', async ({
  page,
  context,
  start,
}) => {
  await start();
  await openHistoryOf(page, HOUSE);
  await expect(historyRows(page, 'May 3, 2024')).not.toHaveAccessibleName(/Pro/);
  await ask(page, '4/28/21');
  await historyRows(page, 'April 28, 2021, Pro').click();
  await expect(paywall(page)).toBeVisible();
  await context.setOffline(true);
  await startTrial(page);
  await expect(questionField(page)).toBeHidden();
  await button(page, 'Back to hail history').click();
  await expect(questionField(page)).toHaveValue('Apr 28, 2021');
  await expect(historyRows(page, 'April 28, 2021')).toBeInViewport();
  await goBack(page);
  await expect(historyButton(page)).toBeVisible();
});

test('the last of 200 rows can be reached, and is in view again after its day', async ({
  page,
  start,
}) => {
  await page.route('**/history?*', (route) =>
    route.fulfill({ json: replyWith({ hail: manyRows(200) }) }),
  );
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

test('only the card uses a lookup: not a double tap on a recent, nor the pin behind the list', async ({
  page,
  start,
}) => {
  await start({ records: searched(HOUSE, SPRINGS) });
  await chooseRecent(page, HOUSE);
  const { x, y, width, height } = await historyButton(page).boundingBox();
  await searchField(page).click();
  await button(page, /^Pin at/).click();
  await expect(historyButton(page)).toContainText('Uses 1 of 3');

  await searchField(page).click();
  await recentRow(page, HOUSE).click({ trial: true });
  await page.clock.pauseAt(Date.parse(NOW) + DAY_MS / 24);
  await page.mouse.dblclick(x + width / 2, y + height / 2);
  await page.clock.resume();
  await historyButton(page).click({ trial: true });
  await expect(historyButton(page)).toContainText('Uses 1 of 3');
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
  await start({ pro: true });
  await openHistoryOf(page, HOUSE);
  await expect.poll(savedKeys).toHaveLength(1);
  await page.clock.fastForward(3 * DAY_MS);
  await page.reload();
  await searchField(page).click();
  await context.setOffline(true);
  await expect(recentRow(page, HOUSE)).toContainText(/2\.00 in\s*0\.8 mi N · May 3, 2024/);
  await button(page, /^Remove 412 Maple/).dblclick();
  await expect(button(page, /^Remove /)).toHaveCount(4);
  await expect.poll(savedKeys).toHaveLength(0);
  await button(page, 'Undo').click();
  await expect.poll(savedKeys).toHaveLength(1);

  await openHistoryOf(page, HOUSE);
  await expect(page.getByText(/^Offline – showing saved data from May 31, 2024/)).toBeVisible();
  await expect(historyRows(page)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Share PDF').click();
  await button(page, 'Create PDF').click();
  const words = (await printed()).replace(/<[^>]+>/g, ' ');
  expect(words).toMatch(/Data fetched\s+2024-05-31/);
  expect(words).toContain('No data for May 31, 2024 to Jun 3, 2024');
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

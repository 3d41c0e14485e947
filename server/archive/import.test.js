import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { archiveTest, fileOf, nationwideReports } from '../../testing/archiveTest.js';
import { testServices } from '../../testing/services.js';
import {
  NCEI_PATH,
  lsrCsv,
  lsrReplies,
  nceiCsv,
  nceiFileName,
  nceiIndex,
  searchPageCsv,
} from '../../testing/stormFiles.js';
import { importFiles } from '../cli/importFiles.js';
import { editionOf } from './sources/nceiFiles.js';

const hail = (time, sizeIn = 1) => ({ time, sizeIn });
const FORCE = { force: true };
const FILE_2023 = nceiFileName(2023, '20240401');

test('loading a file twice changes nothing', async (t) => {
  const { load, history } = await archiveTest(t);
  const csv = nceiCsv([hail('2023-05-03T22:00Z'), { type: 'Flood', time: '2023-06-01T22:00Z' }]);
  const summary = await load(FILE_2023, csv);
  assert.equal(summary, '1 hail, 0 wind and 0 tornado reports (skipped: 1 of other event types)');
  const first = await history();
  assert.equal(first.coverage.finalThrough, '2023-06-29');
  await load(FILE_2023, csv);
  assert.deepEqual(await history(), first);
});

test("NCEI's own file is not read again once it is in, unless forced", async (t) => {
  const { load } = await archiveTest(t);
  const file = [FILE_2023, gzipSync(nceiCsv(nationwideReports(2023, 300, 6)))];
  const summary = await load(...file);
  assert.match(await load(...file), /loaded already/);
  assert.equal(await load(...file, FORCE), summary);
});

test('files that are read side by side land in the order given', async (t) => {
  const { load, brief } = await archiveTest(t);
  const slow = nceiCsv([{ recordNumber: 1, sizeIn: 1 }, ...nationwideReports(2023, 5000)]);
  const files = [slow, 'no storms', nceiCsv([{ recordNumber: 1, sizeIn: 2 }])];
  await Promise.allSettled(files.map((content) => load('extract.csv', content)));
  assert.deepEqual(await brief(), ['2024-05-03 NCEI 2']);
});

test('storm days after the clock are not listed', async (t) => {
  const { load, services } = await archiveTest(t);
  await load(FILE_2023, nceiCsv([hail('2023-05-03T22:00Z'), hail('2023-05-04T22:00Z')]));
  const now = Date.parse('2023-05-04T11:00Z');
  const { days } = testServices(t, { data: services.dataDir, now }).archive.stormDays(10);
  assert.deepEqual(
    days.map(({ date }) => date),
    ['2023-05-03'],
  );
});

test('a storm day that straddles two files is a gap until both are in', async (t) => {
  const { load, brief, archive } = await archiveTest(t);
  await load(FILE_2023, nceiCsv([hail('2024-01-01T03:00Z', 1)]));
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2023-12-31', to: '2024-09-10' });
  await load(nceiFileName(2024), nceiCsv([hail('2024-01-01T08:00Z', 2)]));
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2024-01-31', to: '2024-09-10' });
  await load(nceiFileName(2023, '20240501'), nceiCsv([hail('2024-01-01T03:00Z', 1.5)]));
  assert.deepEqual(await brief(), ['2023-12-31 NCEI 1.5,2']);
});

test('hail on the morning of January 1, 2015 is kept, under the storm day before', async (t) => {
  const { load, history } = await archiveTest(t);
  await load(nceiFileName(2015), nceiCsv([hail('2015-01-01T09:00Z')]));
  const { rows, coverage } = await history();
  assert.deepEqual([rows[0].stormDay, rows[0].reports[0].localDate], ['2014-12-31', '2015-01-01']);
  assert.equal(coverage.gaps[0].from, '2015-01-31');
});

test('an older edition does not replace a newer one unless forced', async (t) => {
  const { load, brief } = await archiveTest(t);
  const older = [nceiFileName(2023, '20240101'), nceiCsv([hail('2023-05-03T22:00Z', 1)])];
  await load(FILE_2023, nceiCsv([hail('2023-05-03T22:00Z', 2)]));
  assert.match(await load(...older), /newer edition c20240401/);
  assert.deepEqual(await brief(), ['2023-05-03 NCEI 2']);
  await load(...older, FORCE);
  assert.deepEqual(await brief(), ['2023-05-03 NCEI 1']);
});

test('a file with under half of the reports is refused unless forced', async (t) => {
  const { load, brief } = await archiveTest(t);
  const csvOf = (sizes) => nceiCsv(sizes.map((size) => hail('2023-05-03T22:00Z', size)));
  await load(FILE_2023, csvOf([1, 2, 3, 4, 5]));
  await assert.rejects(load(FILE_2023, csvOf([1, 2])), /5 reports of 2023 with 2.*--force/);
  assert.deepEqual(await brief(), ['2023-05-03 NCEI 1,2,3,4,5']);
  await load(FILE_2023, csvOf([1, 2]), FORCE);
  assert.deepEqual(await brief(), ['2023-05-03 NCEI 1,2']);
});

test('years joined into one file are served, and close no gap', async (t) => {
  const { load, get } = await archiveTest(t);
  await load('all.csv', [2022, 2023].map((year) => nceiCsv(nationwideReports(year, 300))).join(''));
  const { reports, coverage } = await get('/reports');
  assert.deepEqual([reports.length, coverage.finalThrough], [600, null]);
});

const NATION = nationwideReports(2023, 6000, 6);
const EXTRACTS = {
  "one state's rows": [FILE_2023, NATION.filter(({ state }) => state === 'KS')],
  'the wind alone': [FILE_2023, NATION.filter(({ type }) => type === 'wind')],
  "a few rows, saved under NCEI's name": [FILE_2023.replace('.gz', ''), NATION.slice(0, 5)],
  'every row, under another name': ['2023.csv.gz', NATION],
};
for (const [what, [name, reports]] of Object.entries(EXTRACTS)) {
  test(`a file with ${what} is served, and closes no gap`, async (t) => {
    const { load, get } = await archiveTest(t);
    assert.match(await load(name, nceiCsv(reports)), /an extract, which closes no gap/);
    const reply = await get('/reports');
    assert.equal(reply.reports.length, reports.length);
    assert.deepEqual(reply.coverage.gaps, [{ from: '2015-01-01', to: '2024-09-10' }]);
  });
}

const YEAR = nationwideReports(2023, 1000, 6).map((each, recordNumber) => ({
  ...each,
  recordNumber,
}));
const yearWithout = (isLeftOut) => gzipSync(nceiCsv(YEAR.filter((report) => !isLeftOut(report))));
const WHOLE = yearWithout(() => false);
const FILTERED = yearWithout(({ state }) => state === 'AL');
const countIn = async ({ get }) => (await get('/reports')).reports.length;

test("only NCEI's exact name, or a browser's copy of it, is a whole year", () => {
  const named = (ending) => editionOf(FILE_2023.replace('.csv.gz', ending), 2023);
  for (const ending of ['.csv.gz', ' (1).csv.gz', '(2).csv.gz', '.csv (1).gz', '.CSV.GZ']) {
    assert.equal(named(ending), '20240401', ending);
  }
  for (const ending of ['-filtered.csv.gz', ' (TX).csv.gz', '1.csv.gz', '.csv', '.csv.gz.gz']) {
    assert.equal(named(ending), undefined, ending);
  }
  assert.equal(editionOf(`Texas ${FILE_2023}`, 2023), undefined);
});

test('the same edition removes no report under any name, unless forced', async (t) => {
  const made = await archiveTest(t);
  await made.load(FILE_2023, WHOLE);
  const before = await made.get('/reports');
  for (const ending of ['-filtered.csv.gz', ' (1).csv.gz', '.csv.gz']) {
    await made.load(FILE_2023.replace('.csv.gz', ending), FILTERED);
  }
  const lessJune = yearWithout(({ time }) => time > Date.parse('2023-06-01'));
  assert.match(await made.load(FILE_2023, lessJune), /more of this edition is loaded.*--force/);
  assert.deepEqual(await made.get('/reports'), before);
  await made.load(FILE_2023, FILTERED, FORCE);
  assert.equal(await countIn(made), 979);
});

for (const way of ['import', 'sync']) {
  test(`a fuller file of the same edition adds what was missing, by ${way}`, async (t) => {
    const ncei = { [NCEI_PATH]: nceiIndex([FILE_2023]), [NCEI_PATH + FILE_2023]: WHOLE };
    const replies = { ...ncei, ...lsrReplies([]) };
    const made = await archiveTest(t, { now: '2023-07-02T18:00Z', replies });
    await made.load(FILE_2023, FILTERED);
    await (way === 'sync' ? made.archive.sync() : made.load(FILE_2023, WHOLE));
    assert.equal(await countIn(made), 1000);
  });
}

test("a newer edition that loses all of a state's or a month's 20 reports is refused unless forced", async (t) => {
  const made = await archiveTest(t);
  const edition = (month) => nceiFileName(2023, `20240${month}01`);
  await made.load(FILE_2023, WHOLE);
  await assert.rejects(made.load(edition(5), FILTERED), /all 21 reports from AL .*--force/);
  const lessMarch = yearWithout(({ time }) => new Date(time).getUTCMonth() === 2);
  await assert.rejects(made.load(edition(5), lessMarch), /all 166 reports of 2023-03/);
  assert.equal(await countIn(made), 1000);
  await made.load(
    edition(5),
    yearWithout(({ recordNumber }) => [0, 49].includes(recordNumber)),
  );
  await made.load(edition(6), FILTERED);
  assert.equal(await countIn(made), 979);
  await made.load(edition(7), lessMarch, FORCE);
  assert.equal(await countIn(made), 834);
});

test("nor does a first edition take away all of a state's preliminary reports", async (t) => {
  const made = await archiveTest(t);
  await made.load('lsr.csv', lsrCsv(YEAR.filter(({ state }) => state === 'AL')));
  await assert.rejects(made.load(FILE_2023, FILTERED), /all 21 reports from AL .*--force/);
  assert.equal(await countIn(made), 21);
  await made.load(FILE_2023, WHOLE);
  assert.equal(await countIn(made), 1000);
});

test('an extract with fewer columns takes no detail from a report', async (t) => {
  const { load, history, get } = await archiveTest(t);
  const tornado = { type: 'tornado', recordNumber: 1 };
  const details = { rating: 'EF2', endLat: 35.3, endLon: -97.3, reporter: 'NWS Storm Survey' };
  await load('a.csv', nceiCsv([{ ...tornado, ...details, summary: 'An outbreak.' }]));
  const fewer = nceiCsv([{ ...tornado, comment: 'Revised.' }]).replace('END_LAT', 'NOTES');
  await load('b.csv', fewer);
  const { windDays, coverage } = await history();
  const [report] = windDays[0].reports;
  assert.deepEqual(report, { ...report, ...details, comment: 'Revised.' });
  const { summaries } = await get('/history/day?lat=35.22&lon=-97.44&day=2024-05-03');
  assert.deepEqual([summaries, coverage.lacksTracks], [['An outbreak.'], false]);
});

test('a file of other event types is no calm year', async (t) => {
  const { load, archive } = await archiveTest(t);
  await load(FILE_2023, nceiCsv(NATION.map((report) => ({ ...report, type: 'Flood' }))));
  assert.equal(archive.coverage().finalThrough, null);
});

test('an extract adds and updates by EVENT_ID, and removes nothing even when forced', async (t) => {
  const { load, brief } = await archiveTest(t);
  const extract = (...pairs) =>
    searchPageCsv(pairs.map(([recordNumber, sizeIn]) => ({ recordNumber, sizeIn })));
  await load('a.csv', extract([1, 1], [2, 2], [3, 3]));
  await load('b.csv', extract([2, 2.5]), FORCE);
  await load('c.csv', extract([4, 4]));
  assert.deepEqual(await brief(), ['2024-05-03 NCEI 1,2.5,3,4']);
});

test('an extract changes nothing on the dates of a whole file, and outlasts it after them', async (t) => {
  const { load, brief, get } = await archiveTest(t);
  const may = { ...hail('2023-05-03T22:00Z', 2), recordNumber: 1 };
  await load(FILE_2023, nceiCsv([may]));
  const before = await get('/reports');
  const changed = [
    { ...may, sizeIn: 3 },
    { ...may, recordNumber: 2 },
  ];
  assert.match(await load('a.csv', nceiCsv(changed), FORCE), /nothing changed: it is an extract/);
  assert.deepEqual(await get('/reports'), before);
  await load('b.csv', searchPageCsv([hail('2023-08-03T22:00Z')]));
  await load(nceiFileName(2023, '20240501'), nceiCsv([may]));
  assert.deepEqual(await brief(), ['2023-08-03 NCEI 1', '2023-05-03 NCEI 2']);
});

test('a stray row or a month that stops early does not extend the coverage', async (t) => {
  const { load, archive } = await archiveTest(t);
  const april = Array(20).fill(hail('2023-04-06T20:00Z'));
  for (const extra of [april, [hail('2023-05-29T20:00Z')]]) {
    await load(FILE_2023, nceiCsv([...nationwideReports(2023, 300, 3), ...extra]));
    assert.equal(archive.coverage().finalThrough, '2023-03-30');
  }
});

test('files of preliminary reports add up, close no gap and never join final ones', async (t) => {
  const { load, brief, archive } = await archiveTest(t);
  await load(nceiFileName(2024), nceiCsv([hail('2024-05-03T22:00Z'), hail('2024-05-31T22:00Z')]));
  const days = ['05-03', '05-31', '06-10'].map((day) => hail(`2024-${day}T22:00Z`, 2));
  assert.match(await load('a.csv', lsrCsv(days)), /1 on days that have final reports/);
  await load('b.csv', lsrCsv([hail('2024-06-10T23:00Z', 3)]));
  assert.deepEqual(await brief(), ['2024-06-10 LSR 2,3', '2024-05-31 NCEI 1', '2024-05-03 NCEI 1']);
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2024-05-31', to: '2024-09-10' });
});

test('a corrected report stays out when the older file is loaded again', async (t) => {
  const { load, brief } = await archiveTest(t);
  const wrong = { sizeIn: 4 };
  await load('old.csv', lsrCsv([wrong]));
  await load('new.csv', lsrCsv([wrong, { comment: 'Corrects previous hail report from Norman.' }]));
  await load('old.csv', lsrCsv([wrong]));
  assert.deepEqual(await brief(), ['2024-05-03 LSR 1']);
});

test('a correction finds its row in another file, and the report keeps its first id', async (t) => {
  const { load, brief, archive } = await archiveTest(t);
  const comment = 'Corrects time of previous hail report from Norman.';
  const all = () => archive.reportsBetween({ from: 0, to: Date.parse('2024-09-01') });
  await load('a.csv', lsrCsv([hail('2024-05-02T22:00Z')]));
  const [{ id }] = all();
  await load('b.csv', lsrCsv([{ comment }]));
  assert.deepEqual(await brief(), ['2024-05-03 LSR 1']);
  const again = `Corrects previous hail report from Norman. ${comment}`;
  await load('c.csv', lsrCsv([{ comment: again, sizeIn: 2 }]));
  assert.deepEqual(
    all().map(({ sizeIn, firstId }) => [sizeIn, firstId]),
    [[2, id]],
  );
});

test("the Mesonet's zipped shapefile is named, with the form to ask for", async (t) => {
  const zip = zipSync({ 'lsr_202405010000_202406010000.prj': new Uint8Array(9) });
  const services = testServices(t);
  await assert.rejects(importFiles(services, [fileOf('reports.zip', zip)], {}));
  assert.match(services.lines[0], /shapefile of Local Storm Reports.*fmt=csv/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { archiveTest, nationwideReports } from '../../testing/archiveTest.js';
import { testServices } from '../../testing/services.js';
import { lsrCsv, nceiCsv, nceiFileName } from '../../testing/stormFiles.js';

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

test('years joined into one file land together or not at all', async (t) => {
  const { load, archive } = await archiveTest(t);
  const csvOf = (year, count, lastMonth) => nceiCsv(nationwideReports(year, count, lastMonth));
  await load('all.csv', csvOf(2022, 300, 6) + csvOf(2023, 300, 6));
  const { gaps } = archive.coverage();
  assert.deepEqual(gaps.slice(1), [
    { from: '2022-06-30', to: '2022-12-31' },
    { from: '2023-06-30', to: '2024-09-10' },
  ]);
  await assert.rejects(load('all.csv', csvOf(2021, 300, 6) + csvOf(2023, 300, 4)), /less of 2023/);
  assert.deepEqual(archive.coverage().gaps, gaps);
});

const NATION = nationwideReports(2023, 6000, 6);
const EXTRACTS = {
  "one state's rows": [FILE_2023, NATION.filter(({ state }) => state === 'KS')],
  'the wind alone': [FILE_2023, NATION.filter(({ type }) => type === 'wind')],
  "a twentieth of a year's rows": [FILE_2023, nationwideReports(2023, 1500)],
  'a few rows under another name': ['claim.csv', NATION.slice(0, 5)],
};
for (const [what, [name, reports]] of Object.entries(EXTRACTS)) {
  test(`a file with ${what} is served, and closes no gap`, async (t) => {
    const { load, get } = await archiveTest(t);
    assert.match(await load(name, nceiCsv(reports)), /stays a stated gap/);
    const reply = await get('/reports');
    assert.equal(reply.reports.length, reports.length);
    assert.deepEqual(reply.coverage.gaps, [{ from: '2015-01-01', to: '2024-09-10' }]);
  });
}

test('a file of other event types is no calm year', async (t) => {
  const { load, archive } = await archiveTest(t);
  await load(FILE_2023, nceiCsv(NATION.map((report) => ({ ...report, type: 'Flood' }))));
  assert.equal(archive.coverage().finalThrough, null);
});

test("extracts add up, and do not replace the nation's file", async (t) => {
  const { load, get } = await archiveTest(t);
  const extract = (state, recordNumber) => nceiCsv([{ state, recordNumber, time: NATION[0].time }]);
  await load('ks.csv', extract('KS', 1));
  await load('ok.csv', extract('OK', 2));
  assert.equal((await get('/reports')).reports.length, 2);
  await load(FILE_2023, nceiCsv(nationwideReports(2023, 300, 6)));
  const wind = nationwideReports(2023, 300, 6).filter(({ type }) => type === 'wind');
  await assert.rejects(load('wind.csv', nceiCsv(wind)), /only part of NCEI's list/);
  assert.equal((await get('/reports')).reports.length, 300);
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

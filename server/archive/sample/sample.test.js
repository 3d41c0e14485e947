import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../../core/dates.js';
import { distanceMi } from '../../../core/geo.js';
import { archiveTest } from '../../../testing/archiveTest.js';
import { NORMAN, nceiCsv, nceiFileName } from '../../../testing/stormFiles.js';
import { eachDay } from '../store/preliminaryDays.js';
import { sampleReports } from './storms.js';

const REAL = [nceiFileName(2024), nceiCsv([{}])];

test('sample storms run from 2015 to now, and grow without changing', async (t) => {
  const first = await archiveTest(t, { sample: true, now: '2024-09-10T23:00Z' });
  await first.archive.loadSample();
  const { reports, coverage } = await first.get('/reports');
  assert.deepEqual([coverage.sample, coverage.gaps], [true, []]);
  assert.ok(reports[0].occurredAtUtc <= '2024-09-10T23:01' && reports.at(-1).stormDay < '2015-03');
  const kinds = (of) => [...new Set(reports.map(of))].sort();
  assert.deepEqual(
    kinds(({ type }) => type),
    ['hail', 'tornado', 'wind'],
  );
  assert.deepEqual(
    kinds(({ source }) => source),
    ['sample'],
  );
  assert.deepEqual(
    kinds(({ preliminary }) => preliminary),
    [false, true],
  );
  assert.deepEqual(
    kinds(({ localDate, stormDay }) => localDate === stormDay),
    [false, true],
  );

  const later = await archiveTest(t, { data: first.services.dataDir, now: '2024-11-01T18:00Z' });
  await later.archive.loadSample();
  const grown = await later.get('/reports');
  assert.deepEqual([grown.coverage.sample, grown.coverage.gaps], [true, []]);
  assert.deepEqual(grown.reports.slice(-reports.length), reports);
  assert.ok((await later.history()).rows[0].stormDay >= '2024-10-25');
  await assert.rejects(later.load(...REAL), /takes no real reports/);
  await assert.rejects(later.archive.sync(), /takes no real reports/);
});

test('whatever the season, Oklahoma and Norman have had hail in the last days', () => {
  for (const since of ['2025-01-15', '2025-05-02', '2026-10-20']) {
    for (const today of eachDay({ from: since, to: addDays(since, 40) })) {
      const hailIn = (days) =>
        [...eachDay({ from: addDays(today, -days), to: addDays(today, -1) })]
          .flatMap((day) => sampleReports(day, since))
          .filter(({ type }) => type === 'hail');
      assert.ok(
        hailIn(2).some(({ state }) => state === 'OK'),
        today,
      );
      assert.ok(
        hailIn(6).some((report) => distanceMi(NORMAN, report) <= 5),
        today,
      );
    }
  }
});

test('a real folder takes no sample data, and a new sample folder no real data', async (t) => {
  const real = await archiveTest(t);
  await real.load(...REAL);
  await assert.rejects(real.archive.loadSample(), /takes no sample data/);
  assert.deepEqual(await real.brief(), ['2024-05-03 NCEI 1']);
  const fresh = await archiveTest(t, { sample: true });
  await assert.rejects(fresh.load(...REAL), /takes no real reports/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, historyOf, historyRow } from '../../testing/histories.js';
import { DAY_MS } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { formatDistance, ringsOf } from './rows.js';
import { isFuller, largestByRing, latestHail, yearsOf } from './summary.js';
import { largestWords, nearestWords, nightWords } from './words.js';

const SPREAD = historyRow('2024-05-03', [
  { sizeIn: 2, distanceMi: 0.8 },
  { sizeIn: 2.5, distanceMi: 4, bearingDeg: 180 },
]);
const UNSIZED = historyRow('2023-04-01', [{ sizeIn: null, distanceMi: 0.5 }, { sizeIn: 1.25 }]);

test('a rounded distance lies in the same rings as the true one', () => {
  assert.deepEqual([0.96, 1, 1.04, 2.04].map(formatDistance), [
    '1.0 mi',
    '1.0 mi',
    '1.1 mi',
    '2.0 mi',
  ]);
  for (let miles = 0.05; miles <= 5; miles += 0.0007) {
    const shown = Number.parseFloat(formatDistance(miles));
    for (const ring of RINGS_MI) assert.equal(shown <= ring, miles <= ring, `${miles}`);
  }
});

test("the latest size carries its own ring and distance, not the nearest report's", () => {
  assert.deepEqual(latestHail([SPREAD]), {
    stormDay: '2024-05-03',
    inches: 2.5,
    ringMi: 5,
    preliminary: false,
  });
  assert.equal(largestWords(SPREAD), 'Tennis ball size, 4.0 mi S');
  assert.equal(nearestWords(SPREAD), '2 reports, nearest 0.8 mi NE, 5:00 PM CDT');
});

test('a report with no size counts as a report and sets no maximum', () => {
  assert.deepEqual(ringsOf(UNSIZED)[0], { ringMi: 1, inches: null, hasReport: true });
  assert.deepEqual(largestByRing([UNSIZED])[0], {
    ringMi: 1,
    inches: null,
    row: null,
    dayCount: 1,
  });
  assert.equal(
    largestWords(historyRow('2023-04-01', [{ sizeIn: null }])),
    'No size given, 2.0 mi NE',
  );
});

test('the largest size of each ring comes from the newest day that reached it', () => {
  const older = historyRow('2020-06-01', [{ sizeIn: 2.5 }]);
  assert.deepEqual(
    largestByRing([SPREAD, older]).map(({ inches, row }) => [inches, row.stormDay]),
    [
      [2, '2024-05-03'],
      [2.5, '2020-06-01'],
      [2.5, '2024-05-03'],
    ],
  );
});

test('a night storm gives its local dates', () => {
  const late = { localDate: '2024-05-04', localTimeLabel: '1:30 AM CDT' };
  assert.equal(nightWords(SPREAD), null);
  assert.equal(nightWords(historyRow('2024-05-03', [late])), 'Local date May 4');
  assert.equal(nightWords(historyRow('2024-05-03', [late, {}])), 'Local dates May 3 and May 4');
  assert.equal(nearestWords(historyRow('2024-05-03', [late])), '1 report, May 4, 1:30 AM CDT');
});

test('years tell a calm one from one with missing data', () => {
  const history = historyOf([SPREAD], { gaps: [{ from: '2015-12-31', to: '2016-12-31' }] });
  const years = yearsOf(history, '2025-06-01');
  assert.deepEqual(years.slice(0, 3), [
    { year: 2015, rows: [], hasGap: true, isMissing: false },
    { year: 2016, rows: [], hasGap: true, isMissing: true },
    { year: 2017, rows: [], hasGap: false, isMissing: false },
  ]);
  assert.deepEqual(
    years.slice(-2).map(({ rows }) => rows.length),
    [1, 0],
  );
});

test('a saved history is fuller only where a fresh one would lose something', () => {
  const saved = historyOf([SPREAD]);
  const later = (rows, gaps) =>
    historyOf(rows, { gaps, preliminaryThrough: '2025-06-11' }, FETCHED_AT + 10 * DAY_MS);
  assert.equal(isFuller(saved, later([], [{ from: '2024-05-03', to: '2024-05-03' }])), true);
  assert.equal(isFuller(saved, later([SPREAD], [{ from: '2015-01-01', to: '2019-12-31' }])), true);
  assert.equal(isFuller(saved, later([SPREAD], [{ from: '2025-06-05', to: '2025-06-06' }])), false);
  assert.equal(isFuller(saved, later([], [])), false, 'a withdrawn report is no gap');
});

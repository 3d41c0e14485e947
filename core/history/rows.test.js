import assert from 'node:assert/strict';
import { test } from 'node:test';
import { historyRow } from '../../testing/histories.js';
import { RINGS_MI } from '../geo.js';
import { formatDistance, ringsOf } from './rows.js';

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

test('a report with no size counts as a report and sets no maximum', () => {
  const row = historyRow('2023-04-01', [{ sizeIn: null, distanceMi: 0.5 }, { sizeIn: 1.25 }]);
  assert.deepEqual(ringsOf(row)[0], { ringMi: 1, inches: null, hasReport: true });
  assert.deepEqual(ringsOf(undefined)[0], { ringMi: 1, inches: null, hasReport: false });
});

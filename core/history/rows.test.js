import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RINGS_MI } from '../geo.js';
import { formatDistance } from './rows.js';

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

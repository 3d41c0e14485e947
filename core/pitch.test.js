import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RADIANS } from './geo.js';
import { createPitchMeter, riseOf, tiltOf } from './pitch.js';
import { seededRandom } from './random.js';

function readingAfter(ms, tiltAt, { everyMs = 100, measure = createPitchMeter() } = {}) {
  let reading;
  for (let now = 0; now <= ms; now += everyMs) reading = measure(tiltAt(now), now);
  return reading;
}

const gravityAt = (degrees, g) => ({
  x: 0,
  y: g * Math.sin(degrees * RADIANS),
  z: g * Math.cos(degrees * RADIANS),
});

test('tilt is the same in either unit and sign', () => {
  for (const g of [1, -1, -9.81]) assert.equal(tiltOf(gravityAt(26.6, g)).toFixed(1), '26.6');
});

test('rise is rounded to the nearest half', () => {
  assert.deepEqual([0, 18.4, 26.6, 28.4, 45].map(riseOf), [0, 4, 6, 6.5, 12]);
});

test('a steady angle holds after 1.5 s, however often it is sampled', () => {
  for (const everyMs of [20, 100, 250]) {
    assert.equal(readingAfter(1499, () => 26.6, { everyMs }).heldAt, null);
    const { rise, heldAt } = readingAfter(3000, () => 26.6, { everyMs });
    assert.deepEqual({ rise, heldAt }, { rise: 6, heldAt: 1500 });
  }
});

test('a held reading stays when the phone is picked up', () => {
  assert.equal(readingAfter(5000, (now) => (now <= 2000 ? 26.6 : 50)).rise, 6);
});

test('a drift of over 0.3 degrees in 1.5 s never holds, and sensor jitter does', () => {
  assert.equal(readingAfter(10_000, (now) => 20 + (now / 1500) * 0.4).heldAt, null);
  const random = seededRandom(1);
  assert.notEqual(
    readingAfter(4000, () => 26.6 + (random() - 0.5) * 0.6, { everyMs: 50 }).heldAt,
    null,
  );
});

test('two samples with a silence between them do not hold', () => {
  assert.equal(readingAfter(2000, () => 26.6, { everyMs: 2000 }).heldAt, null);
});

test('60 degrees reads 21/12, and anything steeper is never held', () => {
  assert.equal(readingAfter(2000, () => tiltOf(gravityAt(60, 9.81))).rise, 21);
  const { rise, heldAt } = readingAfter(5000, () => 60.1);
  assert.deepEqual({ rise, heldAt }, { rise: null, heldAt: null });
});

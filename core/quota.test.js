import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNUSED_QUOTA, afterLookup, lookupsLeft, mayLookUp } from './quota.js';

const TODAY = '2026-05-10';
const [A, B, C, D] = [35, 36, 37, 38].map((lat) => ({ lat, lon: -97 }));
const after = (...places) =>
  places.reduce((quota, place) => afterLookup(quota, place, TODAY), UNUSED_QUOTA);

test('three places a day are allowed, and a fourth is not', () => {
  assert.equal(lookupsLeft(UNUSED_QUOTA, TODAY), 3);
  assert.equal(mayLookUp(after(A, B), C, TODAY), true);
  assert.equal(lookupsLeft(after(A, B, C), TODAY), 0);
  assert.equal(mayLookUp(after(A, B, C), D, TODAY), false);
});

test('a place is counted once a day, by its point to four decimals', () => {
  assert.equal(lookupsLeft(after(A, A, { lat: 35.00004, lon: -97 }), TODAY), 2);
  assert.equal(lookupsLeft(after(A, { lat: 35.0001, lon: -97 }), TODAY), 1);
  assert.equal(mayLookUp(after(A, B, C), A, TODAY), true);
});

test('on a later day the count starts again, and an old place is a new lookup', () => {
  assert.equal(lookupsLeft(after(A, B, C), '2026-05-11'), 3);
  assert.deepEqual(afterLookup(after(A, B, C), A, '2026-05-11'), {
    localDate: '2026-05-11',
    used: 1,
    placeKeys: ['35.0000,-97.0000'],
  });
});

test('an earlier date resets nothing, nor does the return from it', () => {
  const quota = afterLookup(after(A, B), C, '2026-05-09');
  assert.equal(mayLookUp(quota, D, '2026-05-09'), false);
  assert.equal(mayLookUp(quota, D, TODAY), false);
});

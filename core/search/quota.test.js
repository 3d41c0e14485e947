import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movedPin } from './pins.js';
import {
  UNUSED_QUOTA,
  afterLookup,
  costOfOpening,
  lookupsLeft,
  withDateTurnedBack,
  withLookupMoved,
} from './quota.js';

const TODAY = '2026-05-10';
const TOMORROW = '2026-05-11';
const [A, B, C, D] = [35, 36, 37, 38].map((lat) => ({
  label: `${lat} Elm St, Ada, OK 74820`,
  lat,
  lon: -97,
  precision: 'address',
}));
const ZIP = { label: 'Ada, OK 74820', lat: 35.1, lon: -97, precision: 'zip', standIn: true };
const FOR_A = { ...ZIP, address: A.label };
const FOR_A_IN_SHORT = { ...ZIP, address: '35 Elm, Ada, OK' };
const FOR_B = { ...ZIP, address: B.label };
const MOVED_A = movedPin(A, { lat: 35.001, lon: -97 }, null);

const after = (...places) =>
  places.reduce((quota, place) => afterLookup(quota, place, TODAY), UNUSED_QUOTA);
const SPENT = after(A, B, C);

const CASES = [
  ['a first address', { place: A, quota: after() }, 'lookup'],
  ['its answer, even an empty one', { place: A, quota: after(), server: 'answered' }, 'lookup'],
  ['a failure', { place: A, quota: after(), server: 'failed' }, 'free'],
  [
    'a part, from a server that is loading',
    { place: A, quota: after(), server: 'partial' },
    'free',
  ],
  ['Pro', { place: D, quota: SPENT, isPro: true }, 'free'],
  ['the same address again', { place: A, quota: SPENT }, 'free'],
  ['the same point to four decimals', { place: { lat: 35.00004, lon: -97 }, quota: SPENT }, 'free'],
  ['the next point', { place: { lat: 35.0001, lon: -97 }, quota: after(A) }, 'lookup'],
  ['the same address on the next day', { place: A, quota: SPENT, today: TOMORROW }, 'lookup'],
  ['a fourth address', { place: D, quota: SPENT }, 'locked'],
  ['a fourth, saved and online', { place: D, quota: SPENT, hasSavedCopy: true }, 'locked'],
  ['a fourth, offline', { place: D, quota: SPENT, server: 'failed' }, 'locked'],
  [
    'a fourth, saved and offline',
    { place: D, quota: SPENT, hasSavedCopy: true, server: 'failed' },
    'savedCopy',
  ],
  ['a fourth, once midnight has passed', { place: D, quota: SPENT, today: TOMORROW }, 'lookup'],
  [
    'a fourth, with the clock turned back',
    { place: D, quota: SPENT, today: '2026-05-09' },
    'locked',
  ],
  ['the house, after its stand-in', { place: A, quota: after(FOR_A) }, 'free'],
  [
    'the house, found under a fuller name',
    { place: A, quota: withLookupMoved(after(FOR_A_IN_SHORT), FOR_A_IN_SHORT, A) },
    'free',
  ],
  [
    "a house, after another's stand-in",
    { place: B, quota: withLookupMoved(after(FOR_A), FOR_B, B) },
    'lookup',
  ],
  ['a pin that the user moved', { place: MOVED_A, quota: after(A) }, 'lookup'],
];

for (const [name, opening, cost] of CASES) {
  test(`${name}: ${cost}`, () => assert.equal(costOfOpening({ today: TODAY, ...opening }), cost));
}

test('an address is counted once a day, and its text is not kept', () => {
  assert.equal(lookupsLeft(after(FOR_A, A, A), TODAY), 2);
  assert.equal(lookupsLeft(afterLookup(SPENT, A, TOMORROW), TOMORROW), 2);
  assert.doesNotMatch(JSON.stringify(SPENT), /elm/i);
});

test('after a clock that was a year ahead, the count stays until the next real midnight', () => {
  const ahead = [A, B, C].reduce(
    (quota, place) => afterLookup(quota, place, '2027-05-10'),
    after(),
  );
  const back = withDateTurnedBack(ahead, TODAY);
  assert.deepEqual([lookupsLeft(back, TODAY), lookupsLeft(back, TOMORROW)], [0, 3]);
  assert.equal(withDateTurnedBack(SPENT, TOMORROW), SPENT);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRECISION_WORDS, exactnessOf, standInWords } from '../place.js';
import { devicePin, hasMoved, isFinerThan, isSameRecentAt, movedPin, rechecked } from './pins.js';

const north = (miles) => ({ lat: 35 + miles / 69.09, lon: -97 });
const HOUSE = { ...north(0), label: '412 Maple St, Norman, OK', precision: 'address' };
const ZIP = { ...north(0), label: 'Norman, OK 73069', precision: 'zip', state: 'OK' };
const STAND_IN = { ...ZIP, standIn: true, pending: true, address: '9 New Ln, Norman, OK 73069' };
const TOWN = { label: 'Moore, OK', state: 'OK' };

test('a pin moved a little keeps its address, and says it was placed by hand', () => {
  const pin = movedPin({ ...HOUSE, sample: true }, north(0.1), TOWN);
  assert.deepEqual([pin.label, pin.precision, pin.sample], [HOUSE.label, 'point', true]);
  assert.equal(exactnessOf(pin, 'us').title, 'Placed by hand');
});

test('a pin moved far gives up its address, also in small steps', () => {
  assert.equal(movedPin(HOUSE, north(0.6), TOWN).label, 'Pin near Moore, OK');
  const halfway = movedPin(HOUSE, north(0.4), null);
  assert.equal(halfway.label, HOUSE.label);
  assert.equal(movedPin(halfway, north(0.8), null).label, '35.0116, -97.0000');
});

test('a moved stand-in takes its address, stops waiting for it, and says it was not found', () => {
  const pin = movedPin(STAND_IN, north(3), TOWN);
  assert.equal(pin.label, STAND_IN.address);
  assert.match(exactnessOf(movedPin(pin, north(3.1), TOWN)).title, /^House not found/);
  assert.ok(!pin.standIn && !pin.pending && !pin.address);
  assert.equal(movedPin(STAND_IN, north(16), TOWN).label, 'Pin near Moore, OK');
});

test("a pixel's drift is no move, so a center never takes a house number", () => {
  assert.ok(!hasMoved(STAND_IN, north(0.01)));
  assert.ok(hasMoved(HOUSE, north(0.01)));
  assert.ok(!hasMoved(HOUSE, north(0.001)));
});

test('a moved ZIP is no longer called its center', () => {
  assert.equal(movedPin(ZIP, north(0.1), TOWN).label, 'Pin near Moore, OK');
});

test("a device's pin states its accuracy, rounded up", () => {
  const detail = (accuracyM, units) =>
    exactnessOf(devicePin({ ...north(0), accuracyM }, null), units).detail;
  assert.match(detail(12.1, 'us'), /about 40 ft/);
  assert.match(detail(12.1, 'metric'), /about 13 m/);
  assert.match(detail(3000, 'us'), /about 1.9 mi/);
  assert.match(detail(3001, 'metric'), /about 3.1 km/);
  assert.match(detail(null, 'us'), /did not say/);
  assert.equal(exactnessOf(ZIP, 'us'), PRECISION_WORDS.zip);
});

test('only a more exact place can replace a stand-in, and a far one only for a whole address', () => {
  const street = { ...north(1), precision: 'street', standIn: true };
  const elsewhere = { ...HOUSE, ...north(20) };
  const finer = (standIn) =>
    [HOUSE, street, ZIP, elsewhere].filter((place) => isFinerThan(standIn, place));
  assert.deepEqual(finer(STAND_IN), [HOUSE, street, elsewhere]);
  assert.deepEqual(finer({ ...STAND_IN, address: '9 New Ln' }), [HOUSE, street]);
  assert.deepEqual(finer(street), [HOUSE]);
  assert.deepEqual(finer(ZIP), []);
});

test('a nudge stays within its recent, but for a town, or an address left behind', () => {
  const [near, far] = [north(0.1), north(0.6)];
  const placed = [movedPin(ZIP, near, TOWN), devicePin(near, TOWN)];
  assert.deepEqual(
    [HOUSE, ...placed, { ...ZIP, standIn: true }, ZIP].map((place) => isSameRecentAt(place, near)),
    [true, true, true, true, false],
  );
  assert.equal(isSameRecentAt(HOUSE, far), false);
});

test('a stand-in takes the latest word on its streets, and stops looking when search fails', () => {
  const stateOf = (standIn, results) => standInWords(rechecked(standIn, results)).title;
  const notFound = { ...STAND_IN, pending: undefined };
  assert.equal(rechecked(STAND_IN, [STAND_IN]), STAND_IN);
  assert.equal(stateOf(STAND_IN, [notFound]), 'House not found');
  assert.equal(stateOf(notFound, [STAND_IN]), 'Streets on their way');
  assert.equal(stateOf(STAND_IN, null), "Couldn't check the streets");
  assert.equal(stateOf(notFound, null), 'House not found');
});

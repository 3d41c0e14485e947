import assert from 'node:assert/strict';
import { test } from 'node:test';
import { devicePin, finerThan, hasMoved, movedPin } from './pins.js';
import { PRECISION_WORDS, exactnessOf } from './place.js';

const north = (miles) => ({ lat: 35 + miles / 69.09, lon: -97 });
const HOUSE = { ...north(0), label: '412 Maple St, Norman, OK', precision: 'address' };
const ZIP = { ...north(0), label: 'Norman, OK 73069', precision: 'zip' };
const STAND_IN = { ...ZIP, standIn: true, pending: true, typed: '9 New Ln 73069' };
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

test('a moved stand-in takes the typed address and stops waiting for it', () => {
  const pin = movedPin(STAND_IN, north(3), TOWN);
  assert.equal(pin.label, STAND_IN.typed);
  assert.ok(!pin.standIn && !pin.pending && !pin.typed);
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

test('only a more exact place in the same area can replace a stand-in', () => {
  const street = { ...north(1), precision: 'street' };
  const elsewhere = { ...HOUSE, ...north(200) };
  assert.deepEqual(finerThan(STAND_IN, [HOUSE, street, ZIP, elsewhere]), [HOUSE, street]);
  assert.deepEqual(finerThan(street, [HOUSE, street]), [HOUSE]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressOf, placeKey } from '../place.js';
import { movedPin } from './pins.js';
import { historyKeysOf, pinFor, searchRows, withRecent, withUndone } from './recents.js';

const house = (number, lat = 35 + number / 1000) => ({
  label: `${number} Maple St, Norman, OK 73069`,
  lat,
  lon: -97,
  precision: 'address',
});
const ZIP = { label: 'Norman, OK 73069', lat: 35.02, lon: -97, precision: 'zip' };
const standIn = (address) => ({ ...ZIP, standIn: true, address });
const nudged = (place) => movedPin(place, { ...place, lat: place.lat + 0.0005 }, null);
const searched = (...places) => places.reduce((list, place) => withRecent(list, place, 0), []);
const numbersOf = (places) => places.map((place) => parseInt(addressOf(place)));
const upTo = (count) => Array.from({ length: count }, (_, index) => house(index + 1));

test('recents are newest first, one for each address, and 20 at most', () => {
  const again = { ...house(1, 35.2), label: '1 MAPLE ST., Norman OK 73069' };
  assert.deepEqual(numbersOf(searched(house(1), house(2), again)), [1, 2]);
  assert.deepEqual(numbersOf(searched(...upTo(25))), numbersOf(upTo(25).slice(5).reverse()));
});

test('houses on one point, and stand-ins on one ZIP, are a recent each', () => {
  assert.equal(searched(house(1212, 35), house(1220, 35), house(1228, 35)).length, 3);
  assert.equal(
    searched(standIn('9 Elm St, Norman, OK'), standIn('8 Elm St, Norman, OK'), ZIP).length,
    3,
  );
});

test('a house takes the place of its own stand-in, and of no other', () => {
  const others = [standIn('120 Maple St, Norman, OK'), standIn('12 Elm St, Norman, OK')];
  const recents = searched(...others, standIn('12 Maple, Norman, OK'), house(12));
  assert.deepEqual(recents.map(addressOf), [house(12).label, others[1].address, others[0].address]);
  assert.deepEqual(historyKeysOf(recents[0]), [placeKey(house(12)), placeKey(ZIP)]);
});

test('the same words in another order are another house', () => {
  const moved = nudged(standIn('100 E 200 S, Provo, UT'));
  const other = { ...house(1), label: '200 E 100 S, Provo, UT 84606' };
  assert.equal(pinFor(searched(moved), other), other);
  assert.equal(searched(moved, other).length, 2);
});

test('a house that is not found is one recent, with or without its ZIP', () => {
  const inZip = standIn('9 Elm St, Norman, OK 73069');
  const inTown = { ...standIn('9 Elm St, Norman, OK'), precision: 'city', lat: 35.05 };
  assert.equal(searched(inTown, inZip).length, 1);
  assert.equal(pinFor(searched(inZip), inTown).precision, 'zip');
  assert.equal(pinFor(searched(nudged(inZip)), inTown).placedBy, 'hand');
  assert.equal(searched(inZip, standIn('9 N Elm St, Norman, OK 73069')).length, 2);
});

test("a demo's made-up house gives way to the real one", () => {
  const madeUp = { ...house(12, 35.03), sample: true };
  for (const recents of [searched(madeUp), searched(nudged(madeUp))]) {
    for (const real of [house(12), standIn(madeUp.label)]) {
      const places = searchRows(recents, '12 maple', [real]).map(({ place }) => place);
      assert.deepEqual(places, [real]);
    }
  }
});

test('a stand-in with no address is the recent of no house', () => {
  const unsure = standIn(undefined);
  assert.equal(searched(unsure, house(1)).length, 2);
});

test('a search finds the moved pin, or the house that was found before', () => {
  for (const moved of [nudged(house(12)), nudged(standIn('12 Maple St, Norman, OK'))]) {
    const recents = searched(moved);
    assert.equal(pinFor(recents, house(12)), recents[0]);
    assert.deepEqual(
      searchRows(recents, 'pasted 12 maple', [house(12)]).map(({ place }) => place),
      recents,
    );
  }
  assert.equal(pinFor(searched(house(12)), standIn(house(12).label)).precision, 'address');
  assert.equal(pinFor(searched(house(12)), house(12, 35.5)).lat, 35.5);
});

test('undo puts an entry back where it was, and never twice', () => {
  const before = searched(...upTo(3));
  const after = before.filter((_, index) => index !== 1);
  assert.deepEqual(withUndone(after, before, after), before);
  assert.deepEqual(numbersOf(withUndone(withRecent(after, house(2), 0), before, after)), [2, 3, 1]);
});

test('undo of a move gives the pin back, and keeps the histories of both points', () => {
  const before = searched(house(1), house(2));
  const moved = nudged(house(1));
  const after = withRecent(before, moved, 0, house(1));
  const [first, second] = withUndone(after, before, after);
  assert.deepEqual([first, second.precision], [before[0], 'address']);
  assert.ok([house(1), moved].every((pin) => historyKeysOf(second).includes(placeKey(pin))));
});

test('matching recents come first, and no place is listed twice', () => {
  const rows = searchRows(searched(house(12), house(30)), '1', [house(1), house(12)]);
  assert.deepEqual(numbersOf(rows.map(({ place }) => place)), [12, 1]);
  assert.deepEqual(
    rows.map(({ isRecent }) => isRecent),
    [true, false],
  );
});

test('recents leave room for results, and fill the list when there are none', () => {
  const recents = searched(...upTo(8));
  assert.equal(searchRows(recents, 'maple', [house(50)]).length, 4);
  assert.equal(searchRows(recents, 'maple', []).length, 8);
  assert.equal(searchRows(recents, '', []).length, 8);
});

test("a stand-in is found by its address, gives way to newer word, and hides no other's", () => {
  const recents = searched(standIn('90 Maple St, Norman, OK'));
  const placesFor = (typed, results) =>
    searchRows(recents, typed, results).map(({ place }) => place);
  assert.deepEqual(placesFor('maple', []), recents);
  assert.deepEqual(placesFor('90 maple', [house(90)]), [house(90)]);
  assert.equal(placesFor('9 maple', [standIn('9 Maple St, Norman, OK')]).length, 2);
});

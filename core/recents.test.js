import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchRows, withRecent, withRestored, withoutRecent } from './recents.js';

const house = (number) => ({
  label: `${number} Maple St, Norman, OK`,
  lat: 35 + number / 1000,
  lon: -97,
  precision: 'address',
});
const searched = (...places) => places.reduce((list, place) => withRecent(list, place, 0), []);
const numbersOf = (places) => places.map(({ label }) => parseInt(label));
const upTo = (count) => Array.from({ length: count }, (_, index) => house(index + 1));

test('recents are newest first, merged by placeKey, and 20 at most', () => {
  const again = { ...house(1), lat: 35.00104 };
  assert.deepEqual(numbersOf(searched(house(1), house(2), again)), [1, 2]);
  assert.deepEqual(numbersOf(searched(...upTo(25))), numbersOf(upTo(25).slice(5).reverse()));
});

test('undo puts an entry back where it was, and never twice', () => {
  const recents = searched(...upTo(3));
  const removed = withoutRecent(recents, recents[1].id);
  assert.deepEqual(withRestored(removed, recents[1], 1), recents);
  const searchedAgain = withRecent(removed, house(2), 0);
  assert.deepEqual(numbersOf(withRestored(searchedAgain, recents[1], 1)), [2, 3, 1]);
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

test("a stand-in is found by what was typed, and never hides another house's", () => {
  const zip = { label: 'Norman, OK 73069', lat: 35.22, lon: -97.44, precision: 'zip' };
  const recents = searched({ ...zip, typed: '90 Elm St 73069' });
  assert.equal(searchRows(recents, 'elm', []).length, 1);
  assert.equal(searchRows(recents, '9 Elm', [{ ...zip, typed: '9 Elm' }]).length, 2);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressOf, placeKey } from '../place.js';
import { addressFrom, historyKeysOf, nameOf, overwritten, pinNameOf } from './address.js';
import {
  addressFor,
  keptOf,
  recentsOf,
  withAllKept,
  withPin,
  withRecentsCut,
  withSearched,
  withUndone,
} from './addresses.js';
import { movedPin } from './pins.js';
import { isSameAddress } from './sameAddress.js';
import { searchRows } from './searchRows.js';

const house = (number, fields) => ({
  label: `${number} Maple St, Norman, OK 73069`,
  lat: 35 + number / 1000,
  lon: -97,
  precision: 'address',
  ...fields,
});
const ZIP = { label: 'Norman, OK 73069', lat: 35.02, lon: -97, precision: 'zip' };
const standIn = (address, fields) => ({ ...ZIP, standIn: true, address, ...fields });
const nudged = (place) => movedPin(place, { ...place, lat: place.lat + 0.0005 }, null);
const CLAIM = { lossDate: '2023-08-11', claimNumber: 'C-17' };

let ids = 0;
const unsaved = (result) => addressFrom(result, `${(ids += 1)}`);
const search = (list, result) =>
  withSearched(list, addressFor(list, result, unsaved(result).id), 0);
const searched = (...results) => results.reduce(search, []);
const kept = (list, ...results) => withAllKept(list, results.map(unsaved));
const numbersOf = (addresses) => addresses.map(({ place }) => parseInt(addressOf(place)));
const upTo = (count) => Array.from({ length: count }, (_, index) => house(index + 1));
const listed = (addresses, typed, places = [], status = 'answered') =>
  searchRows(addresses, { typed, places, status }).map(({ address }) => address);

const ONE = {
  'another spelling': [house(1), house(1, { label: '1 MAPLE STREET, Norman OK 73069' })],
  'another town and ZIP': [house(1), house(1, { label: '1 Maple St, Hall Park, OK 73071' })],
  'a direction before or after': [
    house(1, { label: '1 W Maple St, Norman, OK 73069' }),
    house(1, { label: '1 Maple St W, Norman, OK 73069', lat: 35.002 }),
  ],
  'the same unit': [house(1, { unit: '2' }), house(1, { unit: '2' })],
  'a moved pin': [house(1), nudged(house(1))],
  'its stand-in, under another town': [house(1), standIn('1 Maple St, Hall Park, OK 73069')],
  'a stand-in with no ZIP': [
    standIn('9 Elm St, Norman, OK 73069'),
    standIn('9 Elm Street, Norman, OK'),
  ],
  'a street that runs into its town': [standIn('1 Maple St Norman, OK'), house(1)],
  "the demo's made-up house": [house(1), house(1, { lat: 35.05, sample: true })],
  'a ZIP': [ZIP, ZIP],
};
const TWO = {
  'houses on one point': [house(1), house(3, { lat: house(1).lat })],
  'two units': [house(1, { unit: '1' }), house(1, { unit: '2' })],
  'a unit and its building': [house(1, { unit: '1' }), house(1)],
  'opposite directions': [
    house(1, { label: '1 W Maple St, Norman, OK 73069' }),
    house(1, { label: '1 Maple St E, Norman, OK 73069' }),
  ],
  'a lettered house': [house(1), house(1, { label: '1B Maple St, Norman, OK 73069' })],
  'one number on two blocks': [house(1), house(1, { lat: 35.02 })],
  'the next town': [standIn('1 Main St, Moore, OK'), standIn('1 Main St, Norman, OK')],
  'two ZIPs of one city': [standIn('1 Maple St, Norman, OK 73071'), house(1)],
  'a longer name': [
    standIn('1 Maple St, Norman, OK'),
    house(1, { label: '1 N Maple St, Norman, OK 73069' }),
  ],
  'words in another order': [standIn('100 E 100 S, Provo, UT'), standIn('100 S 100 E, Provo, UT')],
  'two unread houses': [standIn(undefined), standIn(undefined)],
  'an unread house and its ZIP': [standIn(undefined), ZIP],
};
for (const [cases, isOne] of [
  [ONE, true],
  [TWO, false],
]) {
  for (const [name, results] of Object.entries(cases)) {
    test(`${name}: ${isOne ? 'one address' : 'two addresses'}`, () => {
      const [a, b] = results.map(unsaved);
      assert.deepEqual([isSameAddress(a, b), isSameAddress(b, a)], [isOne, isOne]);
    });
  }
}

test('recents are the last 20, and a kept address outlasts them and their clearing', () => {
  const addresses = upTo(25).reduce(search, kept([], house(1), house(24)));
  assert.deepEqual(
    recentsOf(addresses).map(({ place }) => place),
    upTo(25).slice(5).reverse(),
  );
  assert.deepEqual(numbersOf(keptOf(addresses)), [24, 1]);
  assert.deepEqual(numbersOf(withRecentsCut(addresses, 0)), [24, 1]);
  assert.deepEqual(recentsOf(withRecentsCut(addresses, 0)), []);
});

test('a pasted date and claim stay with their address until others are pasted', () => {
  const [next, first] = searched(house(1, CLAIM), house(2));
  assert.deepEqual([next.question, next.claim.claimNumber], [null, '']);
  assert.deepEqual(search([first], house(1)), [first]);
  const [again] = search([first], house(1, { lossDate: '2022-05-09' }));
  assert.deepEqual(
    [again.id, again.question.from, again.claim],
    [first.id, '2022-05-09', first.claim],
  );
  assert.deepEqual(overwritten(first, again), ['Aug 11, 2023']);
});

test('a unit is in the name, and a house number never on a center', () => {
  const address = unsaved(standIn(house(1).label, { unit: '2' }));
  assert.equal(nameOf(address).label, '1 Maple St Unit 2, Norman, OK 73069');
  assert.equal(pinNameOf(address).title, 'Norman');
});

test('a search finds the moved pin or the house found before, but no made-up one', () => {
  const pinAfter = (saved, result) => searched(saved, result)[0].place;
  for (const moved of [nudged(house(12)), nudged(standIn('12 Maple St, Norman, OK'))]) {
    assert.deepEqual(pinAfter(moved, house(12)), moved);
  }
  assert.deepEqual(pinAfter(house(12), standIn(house(12).label)), house(12));
  assert.deepEqual(pinAfter(nudged(house(12, { sample: true })), house(12)), house(12));
});

test('a stand-in that turns out to be a saved house joins it, unless their claims differ', () => {
  const turned = (fields) => {
    const addresses = kept(searched(house(1, CLAIM)), standIn('1 Maple, Norman, OK', fields));
    return withPin(addresses, addresses[1].id, house(1));
  };
  const claimsOf = (addresses) => addresses.map(({ claim, isKept }) => [claim.claimNumber, isKept]);
  assert.deepEqual(claimsOf(turned()), [['C-17', true]]);
  assert.deepEqual(claimsOf(turned({ claimNumber: 'D-2' })), [
    ['C-17', false],
    ['D-2', true],
  ]);
});

test('a list added twice makes no twins, and its undo leaves what was there or opened since', () => {
  const before = searched(house(1));
  const list = [house(1, CLAIM), house(2), house(3), house(3)];
  const after = kept(before, ...list);
  assert.deepEqual(numbersOf(keptOf(kept(after, ...list))), [1, 2, 3]);
  assert.deepEqual(withUndone(after, before, after), before);
  assert.deepEqual(numbersOf(withUndone(search(after, house(3)), before, after)), [3, 1]);
});

test('undo puts an address back where it was, and never twice', () => {
  const before = searched(house(1), house(2, CLAIM), house(3));
  const after = before.filter((_, index) => index !== 1);
  assert.deepEqual(withUndone(after, before, after), before);
  const again = search(after, house(2));
  const undone = withUndone(again, before, after);
  assert.equal(undone[0].id, again[0].id);
  assert.deepEqual([numbersOf(undone), undone[0].claim], [[2, 3, 1], before[1].claim]);
});

test('undo of a move gives the pin back, and keeps the histories of both points', () => {
  const before = searched(house(1));
  const after = withPin(before, before[0].id, nudged(house(1)));
  const [undone] = withUndone(after, before, after);
  assert.deepEqual(historyKeysOf(undone), [house(1), nudged(house(1))].map(placeKey));
});

test('saved addresses come first and once, with what was pasted, and leave room for results', () => {
  const rows = listed(searched(house(12), house(30)), '1', [house(1), house(12, CLAIM)]);
  assert.deepEqual(numbersOf(rows), [12, 1]);
  assert.deepEqual([rows[0].question.from, rows[1].id], [CLAIM.lossDate, undefined]);

  const addresses = kept(searched(...upTo(8)), house(9));
  const counts = [['maple', [house(50)]], ['maple'], ['']].map(
    (asked) => listed(addresses, ...asked).length,
  );
  assert.deepEqual(counts, [4, 9, 8]);
});

test('with no signal, a saved address is found in its usual spellings, and in a message', () => {
  const grand = standIn('1200 Grand Ave N, Saint Paul, MN', {
    label: 'Saint Paul, MN',
    unit: '2',
    ...CLAIM,
  });
  const finds = (typed) => listed(searched(grand), typed, [], 'failed').length === 1;
  for (const typed of [
    '1200 grand aven',
    'PAUL gránd',
    '1200 Grand Avenue North, St. Paul, Minnesota',
    '1200 Grand Ave N Apt 2, St Paul MN 55105',
    'Pat 651-555-0142, roof at 1200 Grand Av. N, thanks',
    '1200 N. Grand, St Paul 55105',
    'c-17',
  ]) {
    assert.ok(finds(typed), typed);
  }
  for (const typed of ['200 Grand Ave N', '11200 Grand Ave N', '1200 Grant Ave N', '?!'])
    assert.ok(!finds(typed), typed);
});

test('a typed unit lists no other unit of its building, with or without a signal', () => {
  const saved = searched(house(12, { unit: '1' }), house(12, { unit: '2' }));
  const unitsFor = (typed, status) => listed(saved, typed, [], status).map(({ unit }) => unit);
  assert.deepEqual(unitsFor('12 Maple St'), ['2', '1']);
  assert.deepEqual(unitsFor('12 Maple St #1'), ['1']);
  assert.deepEqual(unitsFor('Please see 12 Maple Street Apt 1', 'failed'), ['1']);
});

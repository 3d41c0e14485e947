import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUSE } from '../../testing/histories.js';
import { addressFrom } from '../search/address.js';
import { withAllKept } from '../search/addresses.js';
import { isList } from './pastedText.js';
import { lossLine, reviewOf } from './review.js';

const house = (number, fields) => ({
  ...HOUSE,
  label: `${number} Maple St, Norman, OK 73069`,
  clear: true,
  ...fields,
});
const ZIP = { ...HOUSE, label: 'Norman, OK 73069', precision: 'zip', standIn: true };
const STAND_IN = { ...ZIP, address: '9 Elm St, Norman, OK 73069' };

const listOf = (...places) => ({
  text: '',
  rows: places.map((place, at) => ({ line: at + 1, place })),
});

const afterKeeping = (saved, { results }) =>
  withAllKept(
    saved,
    results.map((result, at) => addressFrom(result, `${saved.length} ${at}`)),
  );

test('rows are a list, and a message with two addresses is not', () => {
  const [first, second] = ['412 Maple St, Norman OK', '9 Elm St, Moore OK'];
  for (const [text, expected] of [
    [`${first}\r\n${second}\r\n`, true],
    [`Name\tAddress\nJo\t${first}\nAl\t${second}`, true],
    [`Hi,\n- ${first}\n- ${second}\n- 7 Oak Ave, Noble OK\nThanks`, true],
    [`Name\tAddress\nJo\t${first}`, false],
    [`The loss is at ${first}.\nMail the check to ${second}.`, false],
    [`Please see\n${first}\nThanks, Jo\n${second}`, false],
  ])
    assert.equal(isList(text), expected, text);
});

test('every line is told, and a guess is kept only once it is chosen', () => {
  const list = listOf(house(1), house(2, { clear: undefined }), STAND_IN, ZIP, null);
  list.rows.push({ line: 6, place: STAND_IN, unsure: true });
  const { lines, results, leftOutCount } = reviewOf(list, []);
  assert.equal(lines.map(({ kind }) => kind).join(), 'found,unsure,standIn,none,none,unsure');
  assert.deepEqual([results, leftOutCount], [[house(1), STAND_IN], 4]);

  const edits = {
    1: { isTaken: false },
    2: { isTaken: true },
    5: { result: house(5), isTaken: true },
  };
  const labels = reviewOf(list, [], { edits }).results.map(({ label }) => label);
  assert.deepEqual(labels, [house(2).label, ZIP.label, house(5).label]);
});

test('the same list twice makes no twins, and two units are two addresses', () => {
  const list = listOf(
    house(1, { lossDate: '2024-05-21' }),
    house(1, { claimNumber: 'A-1' }),
    house(1, { unit: '2' }),
    STAND_IN,
  );
  const kept = afterKeeping([], reviewOf(list, []));
  assert.deepEqual(kept.map(lossLine), ['May 21, 2024 · Claim A-1', '', '']);
  const again = reviewOf(list, kept);
  assert.deepEqual([again.keptCount, again.repeatCount, again.disputes], [3, 1, []]);
  assert.deepEqual(afterKeeping(kept, again), kept);
});

test('of differing dates and claims, what is shown as chosen is what is saved', () => {
  const saved = [addressFrom(house(1, { lossDate: '2023-08-11', claimNumber: 'A-1' }), 'saved')];
  const list = listOf(
    house(1, { lossDate: '2024-05-21' }),
    house(1, { lossDate: '2024-06-01', claimNumber: 'B-2' }),
  );
  const { versions, chosen } = reviewOf(list, saved).disputes[0];
  const shown = ['Aug 11, 2023 · Claim A-1', 'May 21, 2024 · Claim A-1', 'Jun 1, 2024 · Claim B-2'];
  assert.deepEqual(
    [versions.map(({ address }) => lossLine(address)), chosen],
    [shown, versions[0]],
  );
  const outcomes = versions.flatMap(({ line }) =>
    afterKeeping(saved, reviewOf(list, saved, { choices: { 1: line } })),
  );
  assert.deepEqual(outcomes.map(lossLine), shown);
});

test('only new addresses need room', () => {
  const kept = afterKeeping([], { results: Array.from({ length: 499 }, (_, at) => house(at + 1)) });
  assert.equal(reviewOf(listOf(house(1), house(600)), kept).excess, 0);
  assert.equal(reviewOf(listOf(house(600), house(601), house(602)), kept).excess, 2);
});

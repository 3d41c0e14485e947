import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import { FIRST_FILTER, filterOfKey, requestFor } from './filter.js';
import { fitForSaving, shareSaved } from './savedCopy.js';

const pack = ({ id, comment }) => [id, comment];
const bytes = (value) => Buffer.byteLength(JSON.stringify(value));
const reportsOf = (count, comment) =>
  Array.from({ length: count }, (_, at) => ({ id: String(at).padEnd(150, '.'), comment }));

test('a usual month is kept whole', () => {
  const { rows, comments } = fitForSaving(reportsOf(2000, 'Golf balls.'), pack);
  assert.deepEqual([rows.length, comments.length], [2000, 2000]);
});

test('comments go first, and both limits hold in bytes', () => {
  for (const count of [3000, 11_000]) {
    const { rows, comments } = fitForSaving(reportsOf(count, '2″ “hail” '.repeat(90)), pack);
    assert.equal(rows.length, count);
    assert.ok(comments.length > 0 && comments.length < count);
    assert.ok(Math.max(bytes(rows), bytes(comments)) < 2e6);
    assert.ok(bytes(rows) + bytes(comments) < 3e6);
  }
});

test('then the oldest reports go', () => {
  const reports = reportsOf(50_000, 'Golf balls.');
  const { rows, comments } = fitForSaving(reports, pack);
  assert.deepEqual([rows[0], comments], [[reports[0].id, ''], []]);
  assert.ok(rows.length > 10_000 && bytes(rows) < 2e6);
});

const WEEK = { period: { preset: 'recent', days: 7 } };
const SEASON = { period: { preset: 'season', year: 2023 } };
const TWO = { states: ['OK', 'KS'] };

// Saved on May 20, and asked for two days later.
for (const [saved, asked, share] of [
  [{}, {}, 'all'],
  [{}, WEEK, 'all'],
  [{}, { types: ['hail'], minSizeIn: 2 }, 'all'],
  [{}, { singleDay: '2024-05-03' }, 'all'],
  [TWO, {}, 'all'],
  [{ minSizeIn: 1 }, { types: ['wind'] }, 'all'],
  [SEASON, { singleDay: '2023-06-01' }, 'all'],
  [{ singleDay: '2023-06-01' }, { singleDay: '2023-06-01' }, 'all'],
  [{}, TWO, 'some'],
  [WEEK, {}, 'some'],
  [{ minSizeIn: 1 }, {}, 'some'],
  [{ types: ['hail'] }, {}, 'some'],
  [{ singleDay: '2023-06-01' }, SEASON, 'some'],
  [{ period: { preset: 'custom', from: '2024-04-01', to: '2024-05-19' } }, {}, 'some'],
  [{}, { states: ['TX'] }, 'none'],
  [{}, SEASON, 'none'],
  [{}, { singleDay: '2024-05-21' }, 'none'],
  [{ types: ['hail'] }, { types: ['wind'] }, 'none'],
]) {
  test(`a copy of ${JSON.stringify(saved)} holds ${share} of ${JSON.stringify(asked)}`, () => {
    const filterWith = (changes) => ({ ...FIRST_FILTER, states: ['OK'], ...changes });
    const savedFor = filterOfKey(requestFor(filterWith(saved), '2024-05-20').key);
    const copy = { savedFor, fetchedAt: new Date(2024, 4, 20, 13).getTime() };
    assert.equal(shareSaved(copy, filterWith(asked), '2024-05-22'), share);
  });
}

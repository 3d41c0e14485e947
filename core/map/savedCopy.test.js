import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import { fitForSaving } from './savedCopy.js';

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

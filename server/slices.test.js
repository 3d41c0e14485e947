import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { slicesOf } from './slices.js';

test('requests get in after every slice, and a town waits for one list of many', async (t) => {
  let now = 0;
  t.mock.method(performance, 'now', () => (now += 100));
  const [lists, towns] = ['lists', 'towns'].map(slicesOf);
  let order = '';
  const note = (mark) => (order += mark);
  for (const name of 'abc') lists([name], note);
  towns(['T', 'T'], note);
  while (!order.includes('c')) await nextTurn().then(() => note(' '));
  assert.deepEqual(order.trim().split(/ +/), ['a', 'T', 'b', 'T', 'c']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MOST_VALUE, NO_RADAR, createSwaths, eachCell, largestOf } from './blocks.js';
import { columnOf, rowOf } from './grid.js';
import { joined, lacking } from './spans.js';

const value = fc.oneof(
  fc.constantFrom(NO_RADAR, 255, 256, 512),
  fc.integer({ min: 50, max: MOST_VALUE }),
);
const cells = fc.array(fc.tuple(fc.integer({ min: 14, max: 17 }), fc.nat(33), value), {
  size: 'large',
});

function stored(some) {
  const swaths = createSwaths();
  for (const cell of some) swaths.raiseCell(...cell);
  return swaths.close();
}

test('stored blocks give back the largest value of each cell, also when two are merged', () => {
  fc.assert(
    fc.property(cells, cells, (some, others) => {
      const expected = {};
      for (const [row, column, size] of [...some, ...others]) {
        expected[[row, column]] = Math.max(size, expected[[row, column]] ?? 0);
      }
      const found = {};
      for (const [block, runs] of largestOf(stored(some), stored(others), (a, b) => a || b)) {
        eachCell(runs, 0, runs.length, (place, size) => {
          found[[rowOf(block, place), columnOf(block, place)]] = size;
        });
      }
      assert.deepEqual(found, expected);
    }),
    { seed: 1 },
  );
});

test('each moment is either held or lacking', () => {
  const span = fc
    .tuple(fc.nat(40), fc.nat(9))
    .map(([from, length]) => ({ from, to: from + length + 1 }));
  const has = (spans, time) => spans.some(({ from, to }) => from <= time && time < to);
  fc.assert(
    fc.property(fc.array(span), (spans) => {
      const holes = lacking(joined(spans), { from: 5, to: 35 });
      for (let time = 0; time < 50; time += 1) {
        assert.equal(has(holes, time), time >= 5 && time < 35 && !has(spans, time));
      }
    }),
    { seed: 2 },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { oneEditApart } from '../names/words.js';
import { PrefixTree } from './prefixTree.js';

const word = (minLength) =>
  fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength, maxLength: 6 });
const keyList = fc.array(word(1), { maxLength: 80, size: 'max' }).map((keys) => keys.sort());

test('a prefix gives the keys that a full scan gives', () => {
  const agrees = (keys, text) => {
    const tree = new PrefixTree(keys);
    const node = tree.find(text);
    assert.deepEqual(
      keys.slice(tree.start[node], tree.end[node]),
      keys.filter((key) => key.startsWith(text)),
    );
  };
  fc.assert(fc.property(keyList, word(1), agrees), { seed: 1, numRuns: 500 });
});

test('a typo gives the keys that a full scan finds one edit away', () => {
  const agrees = (keys, text) => {
    const tree = new PrefixTree(keys);
    const found = new Set();
    tree.findWithTypo(text, (node) =>
      keys.slice(tree.start[node], tree.wholeEnd[node]).forEach((key) => found.add(key)),
    );
    assert.deepEqual(found, new Set(keys.filter((key) => oneEditApart(text, key))));
  };
  fc.assert(fc.property(keyList, word(3), agrees), { seed: 1, numRuns: 2000 });
});

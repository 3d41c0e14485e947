import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanQuery, formatNear, isTypedOn, matchedRuns, splitLabel } from './searchText.js';

const anyText = fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map(String.fromCharCode) });
const bold = (text, typed) =>
  matchedRuns(text, typed)
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');

test('pasted text is tidied, and keeps its lines and cells', () => {
  const tidy = '412 Maple St\nNorman\tOK 73069';
  assert.equal(cleanQuery('  412  Maple St \r\nNorman\t OK\u00a073069\n'), tidy);
  assert.equal(cleanQuery('\u202a412 Maple St\u2028Nor\u200bman\tOK 73069\u202c'), tidy);
  assert.equal(cleanQuery(' \n '), '');
});

test('any cleaned text can go in a URL', () => {
  const encodes = (text) => !/%0D/.test(encodeURIComponent(cleanQuery(text)));
  fc.assert(fc.property(anyText, encodes), { seed: 1, numRuns: 500 });
});

test('near is rounded to a tenth of a degree', () => {
  assert.equal(formatNear({ lat: 35.2226, lon: -97.4595 }), '35.2,-97.5');
});

test('a label splits at its first comma, and coordinates do not', () => {
  const at = { lat: 35.2226, lon: -97.4395 };
  assert.deepEqual(splitLabel({ ...at, label: '412 Maple St, Norman, OK 73069' }), {
    title: '412 Maple St',
    subtitle: 'Norman, OK 73069',
  });
  assert.equal(splitLabel({ ...at, label: 'Norman, OK' }).subtitle, 'Oklahoma');
  for (const label of ['35.2226, -97.4395', '412 maple st norman']) {
    assert.deepEqual(splitLabel({ ...at, label }), { title: label, subtitle: '' });
  }
});

test('typed words match the starts of words, in any order, case or accent', () => {
  assert.equal(bold('Wichita Falls, TX', 'wichita f'), '[Wichita] [F]alls, TX');
  assert.equal(bold('Cañon City', 'c canon'), '[Cañon] [C]ity');
  assert.equal(bold('A & B <Lot 2>', '(.*'), 'A & B <Lot 2>');
});

test('the runs always spell the label', () => {
  const spells = (text, typed) =>
    matchedRuns(text, text.slice(0, 3) + typed)
      .map((run) => run.text)
      .join('') === text;
  fc.assert(fc.property(fc.oneof(fc.string(), anyText), anyText, spells), { seed: 1 });
});

test('an emoji parts the words on either side of it', () => {
  assert.equal(cleanQuery('📍412 Maple St📞555-0100'), '412 Maple St 555-0100');
});

test('a key added or dropped is typing, and a paste or a new text is not', () => {
  for (const text of ['412 Mapl', '412 Ma', '4120 Map', '42 Map'])
    assert.ok(isTypedOn('412 Map', text), text);
  for (const text of ['412 Map Tulsa', '900 Elm', '9', ''])
    assert.ok(!isTypedOn('412 Map', text), text);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { csvFile } from './csv.js';

const csvOf = (rows) => csvFile({ name: 'Table', rows }).text;

test('numbers stay numbers, and text that Excel would change stays text', () => {
  const row = [
    -93.09,
    null,
    'Boston, MA 02108',
    '02108',
    '55105',
    '1234567890123',
    '3E5',
    '1-2',
    '2023-08-11',
    '2" é',
  ];
  assert.equal(
    csvOf([['A'], row]),
    '\ufeffA\r\n-93.09,,"Boston, MA 02108",#02108,55105,#1234567890123,#3E5,#1-2,2023-08-11,"2"" é"\r\n',
  );
});

test('no text makes a formula or another row, whichever sign parts the cells', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n A1'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, (first, second) => {
      const csv = csvOf([[first, second, 'end']]);
      for (const delimiter of [',', ';']) {
        const { data } = Papa.parse(csv.trimEnd(), { delimiter });
        assert.equal(data.length, 1);
        if (delimiter === ',') assert.equal(data[0].length, 3);
        for (const cell of data[0]) assert.doesNotMatch(cell, /^\s*[=+\-@]/);
      }
    }),
    { seed: 21, numRuns: 2000 },
  );
});

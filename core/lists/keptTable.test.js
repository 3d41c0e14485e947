import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FETCHED_AT,
  HOUSE,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../testing/histories.js';
import { dateQuestion } from '../history/question.js';
import { summaryOf } from '../history/summary.js';
import { addressFrom } from '../search/address.js';
import { keptTable } from './keptTable.js';
import { ORDERS, inOrder } from './order.js';

const DAY = '2024-05-21';

const checked = (parts, result, question = dateQuestion(DAY)) => ({
  ...addressFrom({ ...HOUSE, ...result }),
  question,
  summary: parts && summaryOf(historyWith(parts), question),
});

const rowOf = (address) => keptTable([address], FETCHED_AT).rows[1];

test('a row holds the address, its answer and when it was checked', () => {
  const hail = [
    historyRow(DAY, [
      { sizeIn: 1.75, distanceMi: 0.6 },
      { sizeIn: 2.5, distanceMi: 4 },
    ]),
  ];
  const storm = { hail, wind: [windRow(DAY)], radar: [radarRow(DAY, 0.8, 1.9)] };
  const row = rowOf(checked(storm, { unit: '2', claimNumber: 'A-1' }));
  assert.deepEqual(row.slice(0, 5), [HOUSE.label, '2', 'A-1', 'Street address', 'May 21, 2024']);
  assert.equal(
    row.slice(5, 12).join('|'),
    '2024-05-21|1.75|0.6 mi NE|about 0.8 in at the house, about 1.9 in within a mile|1.75|1.75|2.50',
  );
  assert.match(row.slice(12).join('|'), /60 mph.*2.0 mi NE\|\|2025-06-0[12] \d/);
});

test("a ring's heading says that it can be of another day than the leading one", () => {
  const hail = [
    historyRow(DAY, [{ sizeIn: 1, distanceMi: 2 }]),
    historyRow('2021-04-28', [{ sizeIn: 3, distanceMi: 0.5 }]),
  ];
  const [headings, row] = keptTable([checked({ hail }, {}, null)], FETCHED_AT).rows;
  assert.equal(row[headings.indexOf('Hail found on')], DAY);
  assert.equal(row[headings.indexOf('Largest within 1 mile on any date asked (in)')], '3.00');
});

test('none, unknown and not checked differ, and made-up storms are marked', () => {
  const figuresOf = (parts) => rowOf(checked(parts)).slice(6, 14).join('|');
  const gaps = [{ from: '2024-05-01', to: '2024-05-31' }];
  assert.equal(figuresOf({}), 'No report||under 0.5 in|No report|No report|No report|No report|');
  assert.match(
    figuresOf({ coverage: { gaps }, radarCoverage: { gaps } }),
    /^Unknown\|(\|Unknown){5}\|No report data for .* No radar data for /,
  );
  assert.match(figuresOf(null), /^(Not checked\|?){8}$/);
  assert.match(figuresOf({ coverage: { sample: true } }), /Sample data/);
});

test('the list sorts by rank, by date and by street', () => {
  const hit = (label, day, fields) =>
    checked({ hail: [historyRow(day, [fields])] }, { label }, null);
  const addresses = [
    checked(null, { label: '5 10th St' }),
    hit('100 Oak St', '2023-04-19', { sizeIn: 1, distanceMi: 0.5 }),
    checked({}, { label: '7 9th St', lat: 36 }),
    hit('3 W Ash St', '2024-06-01', { sizeIn: 3, distanceMi: 4 }),
    hit('20 Oak St', '2024-05-21', { sizeIn: 2, distanceMi: 0.5 }),
  ];
  const houses = (order) => inOrder(addresses, order).map(({ place }) => parseInt(place.label));
  assert.deepEqual(houses(ORDERS.hardest), [20, 100, 3, 7, 5]);
  assert.deepEqual(houses(ORDERS.newest), [3, 20, 100, 7, 5]);
  assert.deepEqual(houses(ORDERS.street), [7, 5, 3, 20, 100]);
});

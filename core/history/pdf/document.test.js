import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, HOUSE, historyOf, historyRow, manyRows } from '../../../testing/histories.js';
import { historyDocument } from './document.js';

const documentOf = (content) =>
  historyDocument({
    place: HOUSE,
    history: historyOf(manyRows(71)),
    now: FETCHED_AT + 3_600_000,
    sizeColors: ['#111', '#222', '#333', '#444', '#555'],
    marginPoints: 36,
    ...content,
  });
const pagesOf = (content) => documentOf(content).html.split('<section>').slice(1);

test('outside text stays text', () => {
  const hostile = '</title><b onclick="x">';
  const { html } = documentOf({
    place: { ...HOUSE, label: `A & B <Lot 2> ${hostile}`, typed: hostile },
    history: historyOf([historyRow('2024-05-03', [{ recordNumber: hostile, source: hostile }])]),
  });
  assert.ok(html.includes('A &amp; B &lt;Lot 2&gt;'));
  assert.doesNotMatch(html, /<Lot|<b onclick/);
});

test('the file name is readable and safe', () => {
  const nameFor = (label) => documentOf({ place: { ...HOUSE, label } }).name;
  assert.equal(nameFor(HOUSE.label), 'Hail history - 412 Maple St Norman OK - 2025-06-01');
  assert.equal(nameFor("#3 Cañon/O'Neil 5%?"), 'Hail history - 3 Canon ONeil 5 - 2025-06-01');
  assert.ok(nameFor('W'.repeat(999)).length < 120);
});

test('it gives both times in UTC, the date asked about and every gap, and no verdict', () => {
  const gaps = [1, 2, 3].map((month) => ({ from: `2016-0${month}-01`, to: `2016-0${month}-02` }));
  const { html } = documentOf({ history: historyOf([], { gaps }), askedDate: '2016-02-01' });
  assert.match(
    html,
    /Data fetched<\/dt><dd[^>]*>2025-06-01 18:00 UTC.*Generated<\/dt><dd[^>]*>2025-06-01 19:00 UTC/s,
  );
  assert.match(html, /Date asked about: February 1, 2016.*falls in a gap/s);
  assert.equal(html.match(/No data for \w+ 1, 2016/g).length, 3);
  assert.match(html, /on the days that the data covers/);
  assert.doesNotMatch(html + documentOf().html, /certif|verif|proof|\bprove/i);
});

test('each page of sample data says so', () => {
  const history = historyOf(manyRows(71), { sample: true });
  assert.ok(pagesOf({ history }).every((page) => page.includes('Sample data')));
  assert.match(documentOf({ history }).name, /^Sample data/);
  assert.match(documentOf({ place: { ...HOUSE, sample: true } }).html, /address is made up/);
  assert.doesNotMatch(documentOf().html, /Sample data/);
});

test('each page with rows has the column names, and none ends in a heading', () => {
  for (let count = 0; count <= 80; count += 1) {
    for (const page of pagesOf({ history: historyOf(manyRows(count)) })) {
      assert.equal(page.includes('<td>'), page.includes('Record no.'));
      assert.doesNotMatch(page, /<\/h2><\/section>/);
    }
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hitStreet, streetsReply } from '../../testing/areas.js';
import { csvFile } from '../csv.js';
import { streetPlace } from './area.js';
import { streetsTable, streetsText } from './sharedStreets.js';
import { streetDayOf } from './streetDay.js';
import { streetDayWords } from './streetWords.js';

const DAY = '2024-05-03';
const NOW = Date.parse('2025-06-01T18:00Z');
const STREETS = [
  hitStreet('Oak St', 4.3),
  hitStreet('Elm St', 0.76, { from: '72-05', to: '72-99' }),
];
const NO_GRID = { radar: { ...streetsReply(DAY).radar, gaps: [{ from: DAY, to: DAY }] } };

const dayWith = (fields, saved) => streetDayOf(streetsReply(DAY, fields), NOW, saved);
const wordsWith = (fields) => streetDayWords(dayWith(fields), 'us');

test('a day lists no street as a fact only where radar and the streets are whole', () => {
  assert.match(wordsWith({}).note, /under 0.75 in on every street/);
  for (const lack of [NO_GRID, { pending: true }, { unchecked: true, rangeCount: 0 }]) {
    const { title, note, cautions } = wordsWith(lack);
    assert.deepEqual([title, note, cautions.length], ['Streets unknown', null, 1]);
    assert.equal(wordsWith({ ...lack, streets: STREETS }).title, 'At least 2 streets');
  }
  assert.equal(wordsWith({}).reports, 'No hail report in this area');
  assert.match(wordsWith({ unchecked: true }).reports, /^No data/);
  assert.equal(wordsWith({ unchecked: true, sizes: [1] }).reports, '1 known report: 1.00 in');
});

test("a day before radar's record has its reports", () => {
  const day = streetDayOf(streetsReply('2018-04-01', { sizes: [1, null, 2] }), NOW);
  assert.deepEqual(streetDayWords(day, 'us'), {
    title: 'Streets unknown',
    reports: 'Largest of 3 reports: 2.00 in',
    note: 'Streets come from radar, which begins Oct 14, 2020.',
    cautions: [],
  });
});

test('a day that was still running says so', () => {
  const day = streetDayOf(streetsReply(DAY), Date.parse('2024-05-04T11:00Z'));
  assert.match(streetDayWords(day, 'us').cautions[0], /had not ended/);
});

test('a saved day stays where the server has lost its data, and gives way to a correction', () => {
  const saved = dayWith({ streets: STREETS });
  for (const lack of [NO_GRID, { unchecked: true }]) {
    const { title, cautions } = streetDayWords(dayWith(lack, saved), 'us');
    assert.equal(title, '2 streets');
    assert.match(cautions.join(), /^Saved Jun \d, 2025\.$/);
  }
  assert.equal(dayWith({}, saved).streetCount, 0);
  assert.equal(dayWith(NO_GRID, { ...saved, stormDay: '2024-05-04' }).streetCount, 0);
});

test("a street's pin names no house and no town", () => {
  for (const label of ['Norman, OK 73071', 'Midway, Adair County, OK']) {
    const place = streetPlace(dayWith({ label }), STREETS[0]);
    assert.deepEqual([place.label, place.precision], ['Oak St, OK 73071', 'street']);
  }
});

test('the text calls its sizes estimates, carries its cautions and counts what it leaves out', () => {
  const text = streetsText(dayWith({ streets: STREETS, unchecked: true }), 'us');
  assert.match(text, /Some streets here couldn't be checked/);
  assert.match(text, /radar's largest estimate/);
  assert.match(
    text,
    /\nOak St, 100 to 499 \(73071\): over 4 in\nElm St, 72-05 to 72-99 \(73071\): about 0.8 in\n/,
  );
  const city = dayWith({
    streets: Array(2000).fill(STREETS[0]),
    streetCount: 5400,
    truncated: true,
  });
  assert.match(streetsText(city, 'us'), /\nAnd 5,000 more\.\n/);
});

test('the spreadsheet has a row for each street, and says on each that the list is cut', () => {
  const day = dayWith({ streets: STREETS, streetCount: 9, truncated: true });
  const { fileName, text } = csvFile(streetsTable(day, 'us'));
  const rows = text.trim().split('\r\n').slice(1);
  assert.equal(fileName, 'Hail streets Norman OK 2024-05-03.csv');
  assert.deepEqual(
    rows.map((row) => row.split(',Only the 2 hardest hit')[0]),
    [
      'Oak St,100,499,OK,73071,2024-05-03,over 4,35.23,-97.4',
      'Elm St,#72-05,#72-99,OK,73071,2024-05-03,0.8,35.23,-97.4',
    ],
  );
});

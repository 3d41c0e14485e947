import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, historyOf, historyRow } from '../../testing/histories.js';
import { findDate } from './findDate.js';

const NIGHT = historyRow('2018-06-12', [{ localDate: '2018-06-13', sizeIn: 3 }]);
const HISTORY = historyOf([historyRow('2020-05-03'), historyRow('2019-01-01'), NIGHT], {
  gaps: [{ from: '2019-01-02', to: '2019-12-31' }],
});

const daysFound = (date) => findDate(HISTORY, date, FETCHED_AT).rows.map((row) => row.stormDay);
const said = (date, now = FETCHED_AT) => findDate(HISTORY, date, now).sentences.join(' ');

test('finds rows by storm day or local date, a day either way', () => {
  for (const day of [11, 12, 13, 14]) assert.deepEqual(daysFound(`2018-06-${day}`), ['2018-06-12']);
  for (const date of ['2018-06-10', '2018-06-15', '2020-05-05'])
    assert.deepEqual(daysFound(date), []);
  assert.match(said('2018-06-13'), /early on June 13 is filed under June 12/);
});

test('a covered date with no rows has no report on record', () => {
  assert.equal(
    said('2021-07-04'),
    'No hail report is on record within 5 miles on or next to July 4, 2021.',
  );
});

test('a date that the data cannot speak for is never called free of reports', () => {
  const monthLater = Date.parse('2025-07-01T18:00Z');
  const reasons = {
    '2014-12-31': /before this record begins/,
    '2019-06-01': /gap in the data/,
    '2025-06-20': /the data ends with June 1, 2025/,
    '2025-07-02': /in the future/,
  };
  for (const [date, reason] of Object.entries(reasons)) {
    assert.match(said(date, monthLater), reason);
    assert.doesNotMatch(said(date, monthLater), /No hail report/);
    assert.equal(findDate(HISTORY, date, monthLater).isCovered, false);
  }
});

test('a date in a gap still leads to the row next to it', () => {
  assert.deepEqual(daysFound('2019-01-02'), ['2019-01-01']);
  assert.match(said('2019-01-02'), /gap in the data\. 1 storm day/);
});

test('says what could be missing beside a covered date', () => {
  assert.match(said('2020-01-01'), /No data for Dec 30, 2019 to Dec 31, 2019/);
  assert.match(said('2015-01-01'), /record begins on January 1, 2015/);
  assert.match(said('2025-04-10'), /preliminary/);
  assert.match(said('2025-06-01'), /had not ended/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, formatDate, isDate, weekdayOf } from '../dates.js';
import { dateQuestion, readQuestion } from './question.js';
import { readTypedDate } from './typedDate.js';

const SPELLINGS = `6/13/18 | 06/13/2018 | 06-13-2018 | 6.13.2018 | 6 13 2018 | 6–13–18 | 6 / 13 / 18
  June 13th 2018 | jun 13, 18 | JUNE 13,2018 | Jun. 13 '18 | june13 2018 | June the 13th, 2018
  13 June 2018 | 13-Jun-18 | 13JUN2018 | the 13th of June 2018 | 2018 June 13
  2018-06-13 | 2018/6/13 | 20180613 | 06132018 | 6132018 | 061318
  Wed. June 13, 2018 | Wednesday, 6/13/2018 | Weds 13 Jun 2018 | DOL: 6/13/18 | Date of loss 6/13/18
  6/13/2018 1:30 AM MDT | June 13, 2018 at 2 p.m. | 2018-06-13T23:30:00-06:00 | 2018-06-13T01:00Z`;

test('reads each usual spelling', () => {
  for (const text of SPELLINGS.split(/[|\n]/)) {
    assert.deepEqual(readTypedDate(text), { date: '2018-06-13' }, text);
    assert.deepEqual(readQuestion(text, '2025-01-01').question, dateQuestion('2018-06-13'), text);
  }
  assert.equal(readTypedDate('Sept 1st 2020').date, '2020-09-01');
  assert.equal(readTypedDate('August 1st 2pm, 2020').date, '2020-08-01');
  assert.equal(readTypedDate('2/29/24').date, '2024-02-29');
  assert.equal(readTypedDate('5/3/99').date, '1999-05-03');
});

test('names the cause when it cannot', () => {
  const faults = {
    'Wed. June 13': /year is missing/,
    '6/13': /year is missing/,
    'June 2018': /day is missing/,
    '6/2018': /day is missing/,
    '2/29/2023': /February 2023 has no day 29/,
    '6/0/2018': /June 2018 has no day 0/,
    '13/6/2018': /no month 13/,
    '6/13/201': /201 is not a year/,
    'Jnue 13 2018': /"jnue" is not a month/,
    'Tue June 13 2018': /is a Wednesday, not a Tuesday/,
    '6/13/18 - 6/15/18': /month, day and year/,
    'May June 3 2018': /month, day and year/,
    2018: /month, day and year/,
  };
  for (const [text, cause] of Object.entries(faults)) {
    assert.match(readTypedDate(text).fault ?? 'no fault', cause, text);
  }
  assert.deepEqual(readTypedDate('  '), {});
});

test('every day of twelve years reads back from its spellings', () => {
  for (let date = '2015-01-01'; date < '2027'; date = addDays(date, 1)) {
    const [year, month, day] = date.split('-');
    const texts = [
      `${weekdayOf(date)}, ${formatDate(date)}`,
      formatDate(date, { short: true }),
      `${Number(month)}/${Number(day)}/${year.slice(2)}`,
      year + month + day,
      month + day + year,
    ];
    for (const text of texts) assert.equal(readTypedDate(text).date, date, text);
  }
});

test('any text gives a real date or a cause', () => {
  const piece = fc.oneof(fc.string({ maxLength: 3 }), fc.nat(3000), fc.constantFrom('/', 'may'));
  const property = fc.property(fc.array(piece), (pieces) => {
    const { date, fault } = readTypedDate(`${pieces.join('')}.`);
    return fault ? !date : isDate(date);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

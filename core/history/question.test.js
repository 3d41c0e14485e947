import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, isDate } from '../dates.js';
import {
  questionOn,
  rangeQuestion,
  readQuestion,
  usualQuestions,
  yearQuestion,
} from './question.js';

const TODAY = '2025-03-31';
const each = (texts) => texts.split(/[|\n]/).map((text) => text.trim());

const SPELLINGS = {
  '2018-06-13 2018-06-13 Jun 13, 2018': `6/13/18 | 06-13-2018 | 6–13–18 | 13-Jun-18 | 061318
    Jun. 13 '18 | 6 13 2018 | Date of loss 6/13/18 | 2018-06-13T23:30:00-06:00 | on June 13th, 2018`,
  '2018-06-01 2018-06-30 June 2018': `June 2018 | jun '18 | 6/2018 | 2018-06 | in JUNE of 2018
    6/1/18 - 6/30/18 | Jun-2018`,
  '2024-02-01 2024-02-29 February 2024': 'feb 2024',
  '2024-01-01 2024-12-31 2024': `2024 | in 2024 | all of 2024 | last year | '24`,
  '2018-01-01 2020-12-31 2018 to 2020': '2018-2020 | 2018 – 20 | between 2018 and 2020',
  '2018-06-13 2018-06-15 Jun 13, 2018 to Jun 15, 2018': `6/13/18 - 6/15/18 | 6/13/18-6/15/18
    June 13-15, 2018 | 13–15 June 2018 | 6/13 to 6/15/2018 | from June 13 through June 15 2018
    2018-06-13/2018-06-15 | 2018-06-13..2018-06-15 | 6-13-18-6-15-18 | 06/13/2018 06/15/2018
    Policy period: 06/13/2018 12:01 AM to 06/15/2018 12:01 AM | 6-13-2018 - 6-15-2018`,
  '2023-11-01 2024-02-29 November 2023 to February 2024': 'Nov-Feb 2024 | 11/2023 thru 2/2024',
  '2024-03-31 2025-03-31 Last 12 months': `last 12 months | Past twelve months | 12 mo | last12months
    in the last 12 months | within the last year | within last year | over the past year`,
  '2023-03-31 2025-03-31 Last 2 years': 'last 2 yrs | past two years',
  '2025-02-28 2025-03-31 Last 1 month': 'past month | in the last month',
  '2025-03-01 2025-03-31 Last 30 days': 'last 30 days | 30d',
  '2020-01-01 2025-03-31 Since Jan 1, 2020': `since 2020 | Since 1/1/20 | after 2019 | from Jan 2020
    2020+ | 1/1/20 + | 2020- | 2020 onward | 2020 or later | >2019 | >= 2020 | on or after 1/1/20`,
  '2020-05-03 2025-03-31 May 3, 2020 to Mar 31, 2025': '5/3/20 to today | May 3 2020 - present',
  '2015-01-01 2019-12-31 2015 to 2019': 'before 2020 | through 2019 | <2020 | pre-2020 | -2019',
  '2025-03-30 2025-03-30 Mar 30, 2025': 'yesterday | last night | last Sunday | 1 day ago',
  '2025-03-10 2025-03-10 Mar 10, 2025': '3 weeks ago | about three wks back',
  '2024-05-01 2024-05-31 May 2024': 'last May | this past May | May of last year',
  '2024-03-01 2024-03-31 March 2024': 'last March',
  '2025-02-01 2025-02-28 February 2025': 'last Feb | this February | last month',
  '2023-06-01 2023-08-31 June 2023 to August 2023': "summer 2023 | the Summer of '23",
  '2024-12-01 2025-02-28 December 2024 to February 2025': 'last winter | winter 2024-25',
  '2024-04-01 2024-06-30 April 2024 to June 2024':
    'Q2 2024 | 2024-Q2 | 2Q24 | second quarter of 2024',
  '2024-10-01 2024-12-31 October 2024 to December 2024': 'last quarter',
  '2024-05-21 2024-05-21 May 21, 2024': `on or about 5/21/24 | o/a 5/21/24 | ~5/21/24 | last May 21
    DOL on or around May 21st, 2024 | 5_21_2024`,
  '2024-05-21 2024-05-22 May 21, 2024 to May 22, 2024': 'May 21 & 22, 2024 | May 21st-22nd 2024',
};

test('reads each usual spelling', () => {
  for (const [expected, texts] of Object.entries(SPELLINGS)) {
    for (const text of each(texts)) {
      const { question, fault } = readQuestion(text, TODAY);
      assert.equal(fault ?? Object.values(question).join(' '), expected, text);
    }
  }
  assert.deepEqual(readQuestion(' ', TODAY), { question: null });
});

test('a time in another zone falls on the date of the clock at the pin', () => {
  const dates = {
    '2024-05-21': `2024-05-22T01:30:00Z | 2024-05-22 01:30:00+00 | 2024-05-22T06:30+05:30
      Wed, 22 May 2024 01:30:00 +0000 | 5/22/24 0130Z | 5/22/24 12:30 AM EDT | 5/22/24 12:30am ET
      5/21/24 11:30 PM | 5/21/24 01:00-02:00 | 5/21/24 3-5pm`,
    '2024-05-22': '2024-05-21T23:30-07:00 | 2024-05-22T05:00Z | 5/21/24 11:30 p.m. CST',
  };
  for (const [date, texts] of Object.entries(dates)) {
    for (const text of each(texts)) {
      const { question } = readQuestion(text, TODAY, 'America/Chicago');
      assert.deepEqual(question, rangeQuestion(date, date), text);
    }
  }
  const { question } = readQuestion(
    '2024-05-22T01:30Z - 2024-05-24T06:30Z',
    TODAY,
    'America/Phoenix',
  );
  assert.deepEqual(question, rangeQuestion('2024-05-21', '2024-05-23'));
});

test('a word that is not understood is named, wherever it stands', () => {
  for (const text of Object.values(SPELLINGS).flatMap(each)) {
    const words = text.split(' ');
    for (let at = 0; at <= words.length; at += 1) {
      const typed = words.toSpliced(at, 0, 'zebra').join(' ');
      assert.match(readQuestion(typed, TODAY).fault ?? 'read', /^"\S+" is not/, typed);
    }
  }
});

test('names the cause when it cannot', () => {
  const faults = {
    'June 13 | June | 6/13 | June 13-15 | 13-15 June | 6/13 - 6/15 | since May': /year is missing/,
    'May 21st-22nd | May 21 & 22 | May 21/22 | May 21st, 22nd | 21 & 22 May': /year is missing/,
    '5/21 & 22 | May 21 10-11pm | Q2 | summer': /year is missing/,
    'May 21 & 25, 2024 | 2018 and 2020': /joins two dates/,
    'winter 2023': /two years/,
    'last weekend': /"weekend"/,
    '5/21/24 ± | ±2020': /"±"/,
    '2/29/2023 | 1/1/23 to 2/29/23 | 1/1/23-2/29/23': /February 2023 has no day 29/,
    '13/6/2018 | 13-6-2018': /no month 13/,
    'Jnue 2018 | May 2018 to Jnue 2018': /"jnue" is not a month/,
    '6/15/18 - 6/13/18 | 2020 to 2018': /ends before it starts/,
    'since 2030': /in the future/,
    'before 2015': /record begins/,
    'last 0 days': /needs a length/,
    'Tue June 13 2018 | Mon 6-Jun-2018 | Mon 6-6-2018': /is a Wednesday/,
    ['2018 '.repeat(17) + '1']: /too long/,
  };
  for (const [texts, cause] of Object.entries(faults)) {
    for (const text of each(texts)) {
      const { question, fault } = readQuestion(text, TODAY);
      assert.match(fault ?? question.label, cause, text);
    }
  }
});

test("a question's label reads back as the same question", () => {
  const readsBack = (question) =>
    assert.deepEqual(readQuestion(question.label, TODAY), { question });
  [yearQuestion(2019), ...usualQuestions(TODAY)].forEach(readsBack);
  const property = fc.property(fc.nat(4000), fc.nat(800), (start, days) => {
    const from = addDays('2015-01-01', start);
    readsBack(rangeQuestion(from, addDays(from, days)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text gives real dates in order, or a cause', () => {
  const words = fc.constantFrom('/', '-', ' ', ' to ', 'may', 'since ', 'last ', 'years', "'");
  const piece = fc.oneof(fc.string({ maxLength: 2 }), fc.nat(31), fc.nat(3000), words, words);
  const property = fc.property(fc.array(piece), (pieces) => {
    const { question, fault } = readQuestion(pieces.join(''), TODAY);
    if (!question) return question === null || fault.length > 0;
    return isDate(question.from) && isDate(question.to) && question.from <= question.to;
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('a period that ran through today runs on with the date, and any other stays', () => {
  const daysLater = (text) => questionOn(readQuestion(text, TODAY).question, '2025-04-03');
  const texts = ['last 30 days', 'since 2020', 'today', '3/1/25 - 3/31/25'];
  assert.deepEqual(
    texts.map(daysLater).map(({ from, to }) => `${from} ${to}`),
    [
      '2025-03-04 2025-04-03',
      '2020-01-01 2025-04-03',
      '2025-03-31 2025-03-31',
      '2025-03-01 2025-03-31',
    ],
  );
  assert.equal(daysLater(''), null);
});

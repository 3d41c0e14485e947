import { MONTH_NAMES, addDays, addMonths, formatDate, shortDate } from '../dates.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { countOf } from '../units.js';
import {
  LONGEST_TYPED_DATE,
  NO_YEAR,
  plainDateText,
  rangeOfParts,
  readDateParts,
} from './typedDate.js';

/**
 * Dates by the clock at the pin, both included. Null asks about any date.
 * @typedef {{ from: string, to: string, label: string } | null} Question
 */

const startsMonth = (date) => date.endsWith('-01');
const startsYear = (date) => date.endsWith('-01-01');
const monthOf = (date) => `${MONTH_NAMES[date.slice(5, 7) - 1]} ${date.slice(0, 4)}`;

function labelOf({ from, to }) {
  const both = (fits) => fits(from) && fits(addDays(to, 1));
  const name = both(startsYear)
    ? (date) => date.slice(0, 4)
    : both(startsMonth)
      ? monthOf
      : shortDate;
  return name(from) === name(to) ? name(from) : `${name(from)} to ${name(to)}`;
}

export const rangeQuestion = (from, to) => ({ from, to, label: labelOf({ from, to }) });

export const dateQuestion = (date) => rangeQuestion(date, date);

export const yearQuestion = (year) => rangeQuestion(`${year}-01-01`, `${year}-12-31`);

const COUNT_BACK = {
  day: (today, count) => addDays(today, -count),
  week: (today, count) => addDays(today, -7 * count),
  month: (today, count) => addMonths(today, -count),
  year: (today, count) => addMonths(today, -12 * count),
};

/** "Last 12 months", up to and with `today`. */
const recentQuestion = (count, unit, today) => ({
  from: COUNT_BACK[unit](today, count),
  to: today,
  label: `Last ${countOf(count, unit)}`,
});

/** The periods to offer for a tap. */
export const usualQuestions = (today) => [
  recentQuestion(30, 'day', today),
  recentQuestion(12, 'month', today),
  recentQuestion(24, 'month', today),
];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const RECENT = new RegExp(
  `^(?:(?:last|past|previous|prior) ?)?(\\d{1,3}|${NUMBER_WORDS.join('|')})?[ -]?` +
    '(d|days?|w|wks?|weeks?|m|mos?|mths?|months?|y|yrs?|years?)\\.?$',
);

function readRecent(plain, today) {
  const [, amount, word] = RECENT.exec(plain) ?? [];
  if (!word || (!amount && word === plain)) return null;
  const count = amount ? NUMBER_WORDS.indexOf(amount) + 1 || Number(amount) : 1;
  if (count === 0) return { fault: 'A period needs a length, like last 12 months.' };
  const unit = Object.keys(COUNT_BACK).find((name) => name[0] === word[0]);
  return recentQuestion(count, unit, today);
}

/** What `plain` gives of a date, where a word such as "yesterday" may stand for one. */
function partsOn(plain, today) {
  const named = {
    today,
    now: today,
    present: today,
    date: today,
    yesterday: addDays(today, -1),
    'this month': today.slice(0, 7),
    'last month': addMonths(today, -1).slice(0, 7),
    'this year': today.slice(0, 4),
    'year to date': today.slice(0, 4),
    ytd: today.slice(0, 4),
    'last year': addMonths(today, -12).slice(0, 4),
  };
  return readDateParts(Object.hasOwn(named, plain) ? named[plain] : plain);
}

const isLoneNumber = ({ year, day, isNamed }) => !year && day === undefined && !isNamed;

/** Each end takes what it lacks from the other: "June 13-15, 2018", "13-15 June 2018", "2018-19". */
function completed(first, last) {
  if (first.year && !first.month && isLoneNumber(last)) return [first, { year: 2000 + last.month }];
  if (first.year) return [first, last];
  const { year } = last;
  if (isLoneNumber(first) && last.day) return [{ ...last, day: first.month, weekday: null }, last];
  if (first.day && !last.day && !last.isNamed && last.month) {
    return completed(first, { ...last, month: first.month, day: last.month });
  }
  return [{ ...first, year: year && first.month > last.month ? year - 1 : year }, last];
}

function rangeBetween(first, last) {
  const fault = first.fault ?? last.fault;
  if (fault) return { fault };
  const [start, end] = completed(first, last).map(rangeOfParts);
  if (start.fault || end.fault) return { fault: start.fault ?? end.fault };
  if (start.from <= end.to) return { from: start.from, to: end.to };
  return { fault: `The range ends before it starts, on ${formatDate(end.to)}.` };
}

const RANGE_WORD = /\b(?:to|through|thru|until|till?|and)\b|\.{2,}|[-–—~]|[/ ,]/g;
// "June 13-15" is three days of some year, and not a date in 2015.
const DAYS_WITH_NO_YEAR = /^([a-z]+\.? |\d\d?\/)\d\d? ?[-–] ?\d\d?$|^\d\d? ?[-–] ?\d\d? [a-z]+$/;

/** Dashes and slashes also stand inside dates, so each is tried as the middle of a range. */
function readRange(plain, today) {
  const tries = [...plain.matchAll(RANGE_WORD)].flatMap(({ 0: mark, index }) => {
    const sides = [plain.slice(0, index), plain.slice(index + mark.length)];
    const [first, last] = sides.map((side) => partsOn(side.trim(), today));
    const areDates = [first, last].every(({ year, day }) => year && day);
    const isPlainlyRange = /^\w|^\./.test(mark) || / $/.test(sides[0]);
    if (!areDates && '/ ,'.includes(mark)) return [];
    const range = rangeBetween(first, last);
    return !range.fault || areDates || isPlainlyRange ? [range] : [];
  });
  return tries.find(({ fault }) => !fault) ?? tries[0];
}

function readSpan(plain, today) {
  if (DAYS_WITH_NO_YEAR.test(plain)) return { fault: NO_YEAR };
  const whole = rangeOfParts(partsOn(plain, today));
  return whole.fault ? (readRange(plain, today) ?? whole) : whole;
}

const OPEN_ENDED = /^(since|after|before|until|through)\b:? ?(.*)$/;

function readOpenEnded(word, span, today) {
  if (span.fault) return span;
  const { from, to } = {
    since: { from: span.from, to: today },
    after: { from: addDays(span.to, 1), to: today },
    before: { from: FIRST_STORM_DAY, to: addDays(span.from, -1) },
  }[word] ?? { from: FIRST_STORM_DAY, to: span.to };
  if (from > to) {
    const begins = `The record begins on ${formatDate(FIRST_STORM_DAY)}.`;
    return { fault: to === today ? `${formatDate(from)} is in the future.` : begins };
  }
  return to === today && from < to ? { from, to, label: `Since ${shortDate(from)}` } : { from, to };
}

const LEAD_IN = /^(?:(?:in|during|within|over|for|all|of|the|policy|period|term|between)\b:? ?)+/;

function read(text, today) {
  const plain = plainDateText(text).replace(/\s+/g, ' ').replace(LEAD_IN, '');
  if (plain.startsWith('from ')) {
    const rest = plain.slice('from '.length);
    const one = rangeOfParts(partsOn(rest, today));
    return one.fault ? readSpan(rest, today) : readOpenEnded('since', one, today);
  }
  const [, word, rest] = OPEN_ENDED.exec(plain) ?? [];
  if (word) return readOpenEnded(word, readSpan(rest, today), today);
  const span = readSpan(plain, today);
  return span.fault ? (readRecent(plain, today) ?? span) : span;
}

/** A Question as it stands on `today`: one such as "Last 12 months" runs on with the date. */
export function questionOn(question, today) {
  const current = question && readQuestion(question.label, today).question;
  return current && current.to !== question.to ? current : question;
}

/**
 * Reads a date, a month, a year, a range, "last 12 months" or "since 2020".
 * @returns {{ question?: Question, fault?: string }} `fault` names the cause; blank text is any date
 */
export function readQuestion(text, today) {
  if (/^\s*(any( date)?)?\s*$/i.test(text)) return { question: null };
  if (text.length > LONGEST_TYPED_DATE)
    return { fault: 'That is too long for a date or a period.' };
  const { from, to, label, fault } = read(text, today);
  return fault ? { fault } : { question: { from, to, label: label ?? labelOf({ from, to }) } };
}

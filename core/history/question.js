import { MONTH_NAMES, addDays, shortDate } from '../dates.js';
import { LONGEST_TYPED_DATE } from './typedDate.js';
import { readPeriod } from './typedPeriod.js';
import { recentQuestion } from './typedRelative.js';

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

/** The periods to offer for a tap. */
export const usualQuestions = (today) => [
  recentQuestion(30, 'day', today),
  recentQuestion(12, 'month', today),
  recentQuestion(24, 'month', today),
];

/** A Question as it stands on `today`: one such as "Last 12 months" runs on with the date. */
export function questionOn(question, today) {
  const current = question && readQuestion(question.label, today).question;
  return current && current.to !== question.to ? current : question;
}

/**
 * Reads a date, a month, a year, a range, "last 12 months" or "since 2020". `today` and
 * `zone` are the pin's.
 * @returns {{ question?: Question, fault?: string }} `fault` names the cause; blank text is any date
 */
export function readQuestion(text, today, zone) {
  if (/^\s*(any( date)?)?\s*$/i.test(text)) return { question: null };
  if (text.length > LONGEST_TYPED_DATE)
    return { fault: 'That is too long for a date or a period.' };
  const { from, to, label, fault } = readPeriod(text, { today, zone });
  return fault ? { fault } : { question: { from, to, label: label ?? labelOf({ from, to }) } };
}

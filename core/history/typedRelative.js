// Dates that are typed by their distance from today.
import { addDays, addMonths, weekdayOf } from '../dates.js';
import { countOf } from '../units.js';
import { rangeOfParts, readDateParts, weekdayNamed } from './typedDate.js';

const COUNT_BACK = {
  day: (today, count) => addDays(today, -count),
  week: (today, count) => addDays(today, -7 * count),
  month: (today, count) => addMonths(today, -count),
  year: (today, count) => addMonths(today, -12 * count),
};

/** The Question "Last 12 months", up to and with `today`. */
export const recentQuestion = (count, unit, today) => ({
  from: COUNT_BACK[unit](today, count),
  to: today,
  label: `Last ${countOf(count, unit)}`,
});

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const LENGTH = `(\\d{1,3}|a |${NUMBER_WORDS.join('|')})?[ -]?(d|days?|w|wks?|weeks?|m|mos?|mths?|months?|y|yrs?|years?)\\.?`;
const RECENT = new RegExp(`^(?:the |this )?(last|past|previous|prior)? ?${LENGTH}$`);
const AGO = new RegExp(`^${LENGTH} (?:ago|back)\\.?$`);

const countIn = (amount) =>
  /\d/.test(amount) ? Number(amount) : NUMBER_WORDS.indexOf(amount) + 1 || 1;
const unitOf = (word) => Object.keys(COUNT_BACK).find((name) => name[0] === word[0]);

/** "Past 2 years", "30d", "the last year". Null for "last year" alone, which is the calendar's. */
export function readRecent(plain, today) {
  const [, lead, amount, word] = RECENT.exec(plain) ?? [];
  if (!(lead || amount) || /^last (month|year)\.?$/.test(plain)) return null;
  const [count, unit] = [countIn(amount), unitOf(word)];
  if (count === 0) return { fault: 'A period needs a length, like last 12 months.' };
  const isOneYear = count === 1 && unit === 'year';
  return isOneYear ? recentQuestion(12, 'month', today) : recentQuestion(count, unit, today);
}

const quarterOf = (date) => `q${Math.ceil(date.slice(5, 7) / 3)} ${date.slice(0, 4)}`;

const SPELLED_OUT = [
  [
    /^(today|tonight|this (morning|afternoon|evening)|now|(the )?present|date$)\b/,
    (today) => today,
  ],
  [/^(the )?day before yesterday\b/, (today) => addDays(today, -2)],
  [/^(yesterday( morning| afternoon| evening)?|last night)\b/, (today) => addDays(today, -1)],
  [/^this month\b/, (today) => today.slice(0, 7)],
  [/^last month\b/, (today) => addMonths(today, -1).slice(0, 7)],
  [/^this quarter\b/, quarterOf],
  [/^last quarter\b/, (today) => quarterOf(addMonths(today, -3))],
  [/\bthis year\b|^year to date$|^ytd$/, (today) => today.slice(0, 4)],
  [/\blast year\b/, (today) => today.slice(0, 4) - 1],
];

/** "Last May" is the latest May that has ended, and "this May" the one that ends this year. */
function partsNear(which, rest, today) {
  const isPast = which !== 'this';
  const weekday = isPast && weekdayNamed(rest);
  const pastWeek = [1, 2, 3, 4, 5, 6, 7].map((back) => addDays(today, -back));
  if (weekday) return readDateParts(pastWeek.find((date) => weekdayOf(date) === weekday));

  const parts = readDateParts(rest);
  if (parts.fault || parts.year || !parts.name) return parts;
  const inYears = [0, 1, 2].map((back) => ({ ...parts, year: today.slice(0, 4) - back }));
  const fits = ({ from, to }) => (isPast ? to < today : from <= today && today <= to);
  return inYears.find((each) => fits(rangeOfParts({ ...each, weekday: null }))) ?? inYears[0];
}

const WINTER = /^(?:the )?winter (?:of )?'?(?:20)?(\d\d) ?[-/] ?'?(?:20)?(\d\d)$/;

/** The DateParts of `plain`, which may be "yesterday", "last May" or "3 weeks ago". */
export function partsOn(plain, today) {
  const [, amount, word] = AGO.exec(plain) ?? [];
  if (amount) return readDateParts(COUNT_BACK[unitOf(word)](today, countIn(amount)));
  const [, starts, ends] = WINTER.exec(plain) ?? [];
  if (ends - starts === 1) return readDateParts(`winter ${starts}`);

  const spelled = SPELLED_OUT.reduce(
    (text, [words, spell]) => text.replace(words, () => spell(today)),
    plain,
  );
  const [, which, rest] = /^(last|(?:this )?past|this) (.+)$/.exec(spelled) ?? [];
  if (which) return partsNear(which, rest, today);
  const parts = readDateParts(spelled);
  return parts.name === 'winter'
    ? { fault: 'A winter has two years, like winter 2023-24.' }
    : parts;
}

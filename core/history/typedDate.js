import {
  MONTH_NAMES,
  WEEKDAYS,
  addDays,
  addMonths,
  dateFromParts,
  formatDate,
  isDate,
  weekdayOf,
} from '../dates.js';
import { CLOCK_TIME, dateInZone } from './typedTime.js';

export const LONGEST_TYPED_DATE = 80;

const FILLER = /\b(of|the|on|at|in|date|loss|dol|storm)\b/g;
const ROUGHLY = /\b(on ?(or|\/) ?)?(about|around|approx(imately)?|circa|roughly|o\/a)\b\.?|^ ?~/g;
const TOKEN = /([ ,./:-]*)(?:(')?(\d+)( ?(?:st|nd|rd|th)\b)?|(q\d|[a-zà-ÿ]+|[^ ,./:\da-z-]+))/g;

const FIRST_MONTHS = new Map(
  Object.entries({
    spring: 3,
    summer: 6,
    fall: 9,
    autumn: 9,
    winter: 12,
    q1: 1,
    q2: 4,
    q3: 7,
    q4: 10,
  }),
);
const NTH = ['first', 'second', 'third', 'fourth'];
const NTH_QUARTER = /\b(?:([1-4])(?:st|nd|rd|th)?|(first|second|third|fourth)) ?q(?:uarter|tr)?/g;

const EXAMPLE = 'Type a month, day and year, like 6/13/2018.';
const NO_YEAR = 'The year is missing. Add it, like June 13, 2018.';
const NO_DAY = 'The day is missing. Add it, like June 13, 2018.';

/** In lower case, with one spelling of each mark and quarter. "On or about" a date is that date. */
export const plainDateText = (text) =>
  text
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/["“”()[\]\\_;!?*]/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(NTH_QUARTER, (all, digit, word) => `q${digit ?? NTH.indexOf(word) + 1} `)
    .replace(ROUGHLY, '')
    .replace(/ +/g, ' ')
    .trim();

// Three letters tell any month or weekday from the others; "Weds" is the one that is no prefix.
const nameIn = (names, word = '') =>
  names.find(
    (name) => word.length > 2 && name.toLowerCase().startsWith(word.replace('weds', 'wed')),
  );

const monthOf = (word) =>
  FIRST_MONTHS.get(word) ?? MONTH_NAMES.indexOf(nameIn(MONTH_NAMES, word)) + 1;

export const weekdayNamed = (word) => nameIn(WEEKDAYS, word);

/** 20180613, 06132018, 6132018 and 061318. */
function splitDigits(token) {
  const parts =
    /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(token.digits) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(token.digits) ??
    /^([2-9])(\d\d)(\d{4})$/.exec(token.digits);
  return parts ? parts.slice(1).map((digits) => ({ digits, mark: '' })) : [token];
}

const isPlainlyYear = ({ digits, isCut }) => isCut || digits?.length === 4;

/** Whether the last number can be a year. In "May 21-22", "5/21-22" and "May 21, 22nd" it is a day. */
function endsInYear(tokens) {
  const [before, last] = tokens.slice(-2);
  const joinOf = ({ mark }) => mark.replace(/[^/-]/g, '');
  if (!last.digits || last.isNth) return false;
  return !before.digits || ['', joinOf(before)].includes(joinOf(last));
}

const fullYear = (digits) =>
  Number(digits.length === 4 ? digits : `${digits < '69' ? 20 : 19}${digits}`);

function partsOf(tokens) {
  const [name, ...otherNames] = tokens.flatMap(({ word }) => word ?? []);
  const months = FIRST_MONTHS.has(name) ? 3 : 1;
  const most = months > 1 ? 2 : 3;
  if (otherNames.length > 0 || tokens.length > most || tokens.length === 0)
    return { fault: EXAMPLE };
  const rest = tokens.filter(({ digits }) => digits);
  const isYearFirst = rest.length > 0 && isPlainlyYear(rest[0]);
  const isYearLast =
    isPlainlyYear(rest.at(-1) ?? {}) || (tokens.length === most && endsInYear(tokens));
  const year = (isYearFirst ? rest.shift() : isYearLast ? rest.pop() : null)?.digits;
  if (rest.some(({ digits }) => digits.length > 2)) return { fault: EXAMPLE };
  if (!year && tokens.length === most) return { fault: NO_YEAR };
  if (year && !/^(\d\d|[12]\d{3})$/.test(year))
    return { fault: `${year} is not a year. ${EXAMPLE}` };
  const numbers = rest.map(({ digits }) => Number(digits));
  const isDayAlone = rest.length === 1 && rest[0].isNth;
  const [month, day] = name || isDayAlone ? [name && monthOf(name), ...numbers] : numbers;
  return { year: year && fullYear(year), month, day, months, name };
}

/**
 * Whatever `plain` gives of a date, unchecked. A lone small number is given as the month.
 * @typedef {object} DateParts
 * @property {number} [year]
 * @property {number} [month] the first of `months`: a season or a quarter has 3
 * @property {number} [day]
 * @property {string} [name] the word for the month, season or quarter
 * @property {string} [weekday]
 * @property {string} [fault]
 */
export function readDateParts(plain) {
  const all = [...plain.replace(CLOCK_TIME, ' ').replace(FILLER, ' ').matchAll(TOKEN)].map(
    ([, mark, isCut, digits, isNth, word]) => ({ mark, isCut, digits, isNth, word }),
  );
  const dayName = all.find(({ word }) => weekdayNamed(word));
  const tokens = all.filter((token) => token !== dayName);
  const stray = tokens.find(({ word }) => word && !monthOf(word));
  if (stray) {
    return { fault: `"${stray.word}" is not a month or a date. ${EXAMPLE}`, hasStrayWord: true };
  }
  const parts = partsOf(tokens.length === 1 ? splitDigits(tokens[0]) : tokens);
  return { ...parts, plain, weekday: weekdayNamed(dayName?.word) };
}

/**
 * The dates of some DateParts. A time in another zone is taken to the clock of `zone`, if given.
 * @returns {{ from?: string, to?: string, fault?: string }}
 */
export function rangeOfParts({ year, month, day, months, weekday, plain, fault }, zone) {
  if (fault) return { fault };
  if (year === undefined) return { fault: NO_YEAR };
  if (weekday && day === undefined) return { fault: NO_DAY };
  if (month === undefined) {
    return day === undefined ? { from: `${year}-01-01`, to: `${year}-12-31` } : { fault: EXAMPLE };
  }
  if (month < 1 || month > 12) return { fault: `There is no month ${month}. ${EXAMPLE}` };
  const date = dateFromParts(year, month, day ?? 1);
  if (day === undefined) return { from: date, to: addDays(addMonths(date, months), -1) };
  if (!isDate(date)) return { fault: `${MONTH_NAMES[month - 1]} ${year} has no day ${day}.` };
  if (weekday && weekday !== weekdayOf(date)) {
    return { fault: `${formatDate(date)} is a ${weekdayOf(date)}, not a ${weekday}.` };
  }
  const atPin = dateInZone(date, plain, zone);
  return { from: atPin, to: atPin };
}

/**
 * Reads one date in any usual US spelling, by the clock of `zone` if one is given.
 * @returns {{ date?: string, fault?: string }} `fault` names the cause; blank text gives neither
 */
export function readTypedDate(text, zone) {
  if (text.trim() === '') return {};
  if (text.length > LONGEST_TYPED_DATE) return { fault: EXAMPLE };
  const parts = readDateParts(plainDateText(text));
  const { from, to, fault } = rangeOfParts(parts, zone);
  if (fault) return { fault };
  return from === to ? { date: from } : { fault: parts.month ? NO_DAY : EXAMPLE };
}

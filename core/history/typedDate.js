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

export const LONGEST_TYPED_DATE = 80;

const FILLER = new Set(['st', 'nd', 'rd', 'th', 'of', 'the', 'on', 'at', 'date', 'loss', 'dol']);
const CLOCK_TIME =
  /t?\d{1,2}(:\d\d(:\d\d(\.\d+)?)?(\s*[ap]\.?m\.?)?|\s*[ap]\.?m\b\.?)(z|[+-]\d\d:?\d\d$|\s*([ecmp][sd]?t|utc|gmt)\b)?/g;

const EXAMPLE = 'Type a month, day and year, like 6/13/2018.';
export const NO_YEAR = 'The year is missing. Add it, like June 13, 2018.';
const NO_DAY = 'The day is missing. Add it, like June 13, 2018.';

// Three letters tell any month or weekday from the others; "Weds" is the one that is no prefix.
const indexIn = (names, word) =>
  word.length < 3
    ? -1
    : names.findIndex((name) => name.toLowerCase().startsWith(word.replace('weds', 'wed')));

/** 20180613, 06132018, 6132018 and 061318. */
function splitDigits(digits) {
  const parts =
    /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(digits) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits) ??
    /^([2-9])(\d\d)(\d{4})$/.exec(digits);
  return parts ? parts.slice(1) : [digits];
}

const isYear = (digits) => digits.length === 4;

function partsOf(numbers, namedMonth, hasShortYear) {
  const needed = namedMonth ? 2 : 3;
  if (numbers.length > needed || (numbers.length === 0 && !namedMonth)) return { fault: EXAMPLE };
  const rest = [...numbers];
  const endsInYear = numbers.length === needed || hasShortYear || isYear(rest.at(-1) ?? '');
  const year = isYear(rest[0] ?? '') ? rest.shift() : endsInYear ? rest.pop() : undefined;
  if (rest.some((digits) => digits.length > 2)) return { fault: EXAMPLE };
  const [month, day] = namedMonth ? [namedMonth, ...rest.map(Number)] : rest.map(Number);
  if (year === undefined) return { month, day };
  if (!/^(\d\d|[12]\d{3})$/.test(year)) return { fault: `${year} is not a year. ${EXAMPLE}` };
  return { year: Number(isYear(year) ? year : `${year < '69' ? 20 : 19}${year}`), month, day };
}

/** Lower case, and without any time of day. */
export const plainDateText = (text) => text.trim().toLowerCase().replace(CLOCK_TIME, ' ').trim();

/**
 * Whatever `plain` gives of a date, unchecked. A lone small number is given as the month.
 * @returns {{ year?: number, month?: number, day?: number, isNamed?: boolean, weekday?: string,
 *   fault?: string }} `isNamed` when the month was a word
 */
export function readDateParts(plain) {
  const words = (plain.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.has(word));
  const found = (names) => words.map((word) => indexIn(names, word)).filter((at) => at >= 0);
  const [months, weekdays] = [found(MONTH_NAMES), found(WEEKDAYS)];
  const stray = words.find((word) => indexIn([...MONTH_NAMES, ...WEEKDAYS], word) < 0);
  if (stray) return { fault: `"${stray}" is not a month. ${EXAMPLE}` };
  if (months.length > 1) return { fault: EXAMPLE };

  const isNamed = months.length === 1;
  const typed = plain.match(/\d+/g) ?? [];
  const numbers = typed.length === 1 && !isNamed ? splitDigits(typed[0]) : typed;
  const parts = partsOf(numbers, months[0] + 1, /['’]\d\d$/.test(plain));
  return { ...parts, isNamed, weekday: WEEKDAYS[weekdays[0]] };
}

/**
 * The dates of the day, month or year that `readDateParts` read.
 * @returns {{ from?: string, to?: string, fault?: string }}
 */
export function rangeOfParts({ year, month, day, weekday, fault }) {
  if (fault) return { fault };
  if (year === undefined) return { fault: NO_YEAR };
  if (weekday && day === undefined) return { fault: NO_DAY };
  if (month === undefined) return { from: `${year}-01-01`, to: `${year}-12-31` };
  if (month < 1 || month > 12) return { fault: `There is no month ${month}. ${EXAMPLE}` };
  const date = dateFromParts(year, month, day ?? 1);
  if (day === undefined) return { from: date, to: addDays(addMonths(date, 1), -1) };
  if (!isDate(date)) return { fault: `${MONTH_NAMES[month - 1]} ${year} has no day ${day}.` };
  if (weekday && weekday !== weekdayOf(date)) {
    return { fault: `${formatDate(date)} is a ${weekdayOf(date)}, not a ${weekday}.` };
  }
  return { from: date, to: date };
}

/**
 * Reads one date in any usual US spelling. A time of day beside it is ignored.
 * @returns {{ date?: string, fault?: string }} `fault` names the cause; blank text gives neither
 */
export function readTypedDate(text) {
  if (text.trim() === '') return {};
  if (text.length > LONGEST_TYPED_DATE) return { fault: EXAMPLE };
  const parts = readDateParts(plainDateText(text));
  const { from, to, fault } = rangeOfParts(parts);
  if (fault) return { fault };
  return from === to ? { date: from } : { fault: parts.month ? NO_DAY : EXAMPLE };
}

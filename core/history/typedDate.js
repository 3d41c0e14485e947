import { MONTH_NAMES, WEEKDAYS, dateFromParts, formatDate, isDate, weekdayOf } from '../dates.js';

export const LONGEST_TYPED_DATE = 80;

const FILLER = new Set(['st', 'nd', 'rd', 'th', 'of', 'the', 'on', 'at', 'date', 'loss', 'dol']);
const CLOCK_TIME =
  /t?\d{1,2}(:\d\d(:\d\d(\.\d+)?)?(\s*[ap]\.?m\.?)?|\s*[ap]\.?m\b\.?)(z|[+-]\d\d:?\d\d$|\s*([ecmp][sd]?t|utc|gmt)\b)?/;

const EXAMPLE = 'Type a month, day and year, like 6/13/2018.';
const NO_YEAR = 'The year is missing. Add it, like June 13, 2018.';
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

function partsOf(numbers, namedMonth) {
  const isYearFirst = numbers[0]?.length === 4;
  const needed = namedMonth ? 2 : 3;
  if (numbers.length === needed - 1) {
    return { fault: numbers.some((digits) => digits.length === 4) ? NO_DAY : NO_YEAR };
  }
  if (numbers.length !== needed) return { fault: EXAMPLE };
  const year = isYearFirst ? numbers[0] : numbers.at(-1);
  const rest = (isYearFirst ? numbers.slice(1) : numbers.slice(0, -1)).map(Number);
  return { year, month: namedMonth || rest[0], day: rest.at(-1) };
}

function dateOf({ year: digits, month, day }) {
  if (!/^(\d\d|[12]\d{3})$/.test(digits)) return { fault: `${digits} is not a year. ${EXAMPLE}` };
  const year = digits.length === 4 ? digits : `${digits < '69' ? 20 : 19}${digits}`;
  if (month < 1 || month > 12) return { fault: `There is no month ${month}. ${EXAMPLE}` };
  const date = dateFromParts(year, month, day);
  return isDate(date)
    ? { date }
    : { fault: `${MONTH_NAMES[month - 1]} ${year} has no day ${day}.` };
}

function weekdayFault(date, weekday) {
  if (!weekday || weekday === weekdayOf(date)) return null;
  return { fault: `${formatDate(date)} is a ${weekdayOf(date)}, not a ${weekday}.` };
}

/**
 * Reads a date in any usual US spelling. A time of day beside it is ignored.
 * @returns {{ date?: string, fault?: string }} `fault` names the cause; blank text gives neither
 */
export function readTypedDate(text) {
  if (text.trim() === '') return {};
  if (text.length > LONGEST_TYPED_DATE) return { fault: EXAMPLE };
  const plain = text.trim().toLowerCase().replace(CLOCK_TIME, ' ');
  const words = (plain.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.has(word));
  const found = (names) => words.map((word) => indexIn(names, word)).filter((at) => at >= 0);
  const [months, weekdays] = [found(MONTH_NAMES), found(WEEKDAYS)];
  const stray = words.find((word) => indexIn([...MONTH_NAMES, ...WEEKDAYS], word) < 0);
  if (stray) return { fault: `"${stray}" is not a month. ${EXAMPLE}` };
  if (months.length > 1) return { fault: EXAMPLE };

  const numbers = plain.match(/\d+/g) ?? [];
  const isRunTogether = numbers.length === 1 && months.length === 0;
  const parts = partsOf(isRunTogether ? splitDigits(numbers[0]) : numbers, months[0] + 1);
  const read = parts.fault ? parts : dateOf(parts);
  return (read.date && weekdayFault(read.date, WEEKDAYS[weekdays[0]])) || read;
}

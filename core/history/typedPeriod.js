// Periods that are typed by their two ends, or by one.
import { addDays, formatDate, shortDate } from '../dates.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { plainDateText, rangeOfParts } from './typedDate.js';
import { partsOn, readRecent } from './typedRelative.js';
import { CLOCK_TIME } from './typedTime.js';

/** The number of an end that has only one beside its year, as in "13", "15th" and "15, 2018". */
const loneNumber = ({ name, month, day }) => (name || (month && day) ? undefined : (month ?? day));

/** Each end takes what it lacks from the other: "June 13-15, 2018", "13-15 June 2018", "2018-19". */
function completed(first, last) {
  const { year } = last;
  if (first.year && !first.month && !year && !last.name && !last.day) {
    return [first, { year: 2000 + last.month }];
  }
  if (first.year) return [first, last];
  if (loneNumber(first) && last.day)
    return [{ ...first, year, month: last.month, day: loneNumber(first) }, last];
  if (first.day && loneNumber(last)) {
    return [
      { ...first, year },
      { ...last, month: first.month, day: loneNumber(last) },
    ];
  }
  return [{ ...first, year: year && first.month > last.month ? year - 1 : year }, last];
}

function rangeBetween(first, last, mark, zone) {
  const fault = last.hasStrayWord ? last.fault : (first.fault ?? last.fault);
  if (fault) return { fault };
  const [start, end] = completed(first, last).map((parts) => rangeOfParts(parts, zone));
  if (start.fault || end.fault) return { fault: start.fault ?? end.fault };
  if (/^(and|or|&|\+)$/.test(mark) && addDays(start.to, 1) !== end.from) {
    return { fault: `"${mark}" joins two dates. Ask about one, or join them with "to".` };
  }
  if (start.from <= end.to) return { from: start.from, to: end.to };
  return { fault: `The range ends before it starts, on ${formatDate(end.to)}.` };
}

const RANGE_WORD = /\b(?:to|through|thru|until|till?|and|or)\b|\.{2,}|[-~&+/ ,]/g;

/** Dashes and slashes also stand inside dates, so each is tried as the middle of a range. */
function readRange(plain, { today, zone }) {
  const timesHidden = plain.replace(CLOCK_TIME, (time) => '_'.repeat(time.length));
  const tries = [...timesHidden.matchAll(RANGE_WORD)].flatMap(({ 0: mark, index }) => {
    const sides = [plain.slice(0, index), plain.slice(index + mark.length)];
    const [first, last] = sides.map((side) => partsOn(side.trim(), today));
    const areDates = [first, last].every(({ year, day }) => year && day);
    const isPlainlyRange = mark !== '-' || / $/.test(sides[0]) || (first.name && last.name);
    if (!areDates && '/ ,'.includes(mark)) return [];
    const range = rangeBetween(first, last, mark, zone);
    return !range.fault || areDates || isPlainlyRange ? [range] : [];
  });
  return tries.find(({ fault }) => !fault) ?? tries[0];
}

function readSpan(plain, pin) {
  const whole = rangeOfParts(partsOn(plain, pin.today), pin.zone);
  return whole.fault ? (readRange(plain, pin) ?? whole) : whole;
}

const OPEN_ENDS = [
  [
    /^(?:since|starting|on or after)\b|^>=|(?:\+|-|\b(?:and|or) (?:later|after|newer|up)|\bon(?:wards?)?|\bforward)$/,
    ({ from }) => ({ from }),
  ],
  [
    /^(?:until|through|thru|up to|on or before)\b|^<=|^-|\b(?:and|or) (?:earlier|before|older)$/,
    ({ to }) => ({ to }),
  ],
  [/^(?:after|post)\b|^>/, ({ to }) => ({ from: addDays(to, 1) })],
  [/^(?:before|prior to|pre)\b|^</, ({ from }) => ({ to: addDays(from, -1) })],
];

function closed({ from = FIRST_STORM_DAY, to }, today) {
  if (to) return from <= to ? { from, to } : { fault: `The record begins on ${formatDate(from)}.` };
  if (from > today) return { fault: `${formatDate(from)} is in the future.` };
  return { from, to: today, label: from < today ? `Since ${shortDate(from)}` : undefined };
}

const LEAD_IN = /^(?:(?:in|during|within|over|for|all|of|the(?! last)|policy|period|term)\b:? ?)+/;

/** @returns {{ from?: string, to?: string, label?: string, fault?: string }} */
export function readPeriod(text, pin) {
  const plain = plainDateText(text)
    .replace(/^within last/, 'the last')
    .replace(LEAD_IN, '')
    .replace(/^between:? (.*)/, (all, ends) => ends.replace(/\band\b|&/, ' to '))
    .replace(/^from (.*)/, (all, rest) =>
      rangeOfParts(partsOn(rest, pin.today)).fault ? rest : `since ${rest}`,
    );
  const [words, endOf] = OPEN_ENDS.find(([pattern]) => pattern.test(plain)) ?? [];
  if (!words) return readRecent(plain, pin.today) ?? readSpan(plain, pin);
  const span = readSpan(plain.replace(words, '').replace(/^:/, '').trim(), pin);
  return span.fault ? span : closed(endOf(span), pin.today);
}

import { formatRange } from '../coverage.js';
import { addDays, formatDate } from '../dates.js';
import { readTypedDate } from '../history/typedDate.js';
import { FREE_DAYS, FREE_STATES, isDayFree } from '../plan.js';
import { REPORT_TYPES, TYPE_NAMES } from '../reportTypes.js';
import { STATES, STATE_BY_CODE } from '../states.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { formatSize } from '../units.js';

/**
 * What the map shows. A preset is kept as a preset, so that "last 30 days" rolls on.
 * @typedef {object} Filter
 * @property {string[]} states
 * @property {{ preset: 'recent', days: number } | { preset: 'season', year: number }
 *   | { preset: 'custom', from: string, to: string }} period
 * @property {string[]} types
 * @property {number} minSizeIn applies to hail only
 * @property {string | null} singleDay a storm day, shown in place of the period
 * @property {StormView} [stormView] what it was made from, if it is not the user's own
 */

export const RECENT_DAYS = [7, FREE_DAYS];
export const MIN_SIZES_IN = [0, 1, 1.5, 2, 2.75];

/** It has no state until the user's own is known. */
export const FIRST_FILTER = {
  states: [],
  period: { preset: 'recent', days: FREE_DAYS },
  types: REPORT_TYPES,
  minSizeIn: 0,
  singleDay: null,
};

const seasonStart = (year) => `${year}-03-01`;

/** The years whose season has begun, newest first. */
export function seasonYears(today) {
  const first = Number(FIRST_STORM_DAY.slice(0, 4));
  const thisYear = Number(today.slice(0, 4));
  const last = today < seasonStart(thisYear) ? thisYear - 1 : thisYear;
  return Array.from({ length: last - first + 1 }, (_, back) => last - back);
}

/** The storm days of a period, both ends included. */
function rangeOf(period, today) {
  if (period.preset === 'recent') return { from: addDays(today, -period.days), to: today };
  if (period.preset === 'custom') return { from: period.from, to: period.to };
  const end = `${period.year}-09-30`;
  return { from: seasonStart(period.year), to: end < today ? end : today };
}

export const shownRange = ({ period, singleDay }, today) =>
  singleDay ? { from: singleDay, to: singleDay } : rangeOf(period, today);

/** The storm day of a filter that shows just one, or else null. */
export function onlyDayOf(filter, today) {
  const { from, to } = shownRange(filter, today);
  return from === to ? from : null;
}

function faultIn({ date, fault }, today) {
  if (!date) return fault ?? 'Type a date, like 5/3/2024.';
  if (date < FIRST_STORM_DAY) return `Reports begin on ${formatDate(FIRST_STORM_DAY)}.`;
  return date > today ? 'That date is in the future.' : undefined;
}

/** The `range` between two typed dates, or else `faults` for its `from` and `to`. */
export function readTypedRange(texts, today) {
  const [from, to] = [texts.from, texts.to].map(readTypedDate);
  const faults = { from: faultIn(from, today), to: faultIn(to, today) };
  if (faults.from || faults.to) return { faults };
  if (from.date > to.date) return { faults: { to: 'The last day is before the first.' } };
  return { range: { from: from.date, to: to.date } };
}

/** The filter as a free user may have it. What was stored comes back with Pro. */
export const withinFreePlan = (filter, today) => ({
  ...filter,
  states: filter.states.slice(0, FREE_STATES),
  period: filter.period.preset === 'recent' ? filter.period : FIRST_FILTER.period,
  singleDay: filter.singleDay && isDayFree(filter.singleDay, today) ? filter.singleDay : null,
});

/**
 * The states to show once the user has gone to `state`. Several that were chosen are kept, and a
 * single one only if it `adds`.
 */
export function statesIncluding(states, state, { adds = false } = {}) {
  if (states.includes(state)) return states;
  return adds || states.length > 1 ? [...states, state] : [state];
}

/** The states in which to show a storm day. `hit` come most reports first, and the user's own lead. */
export function statesForStorm(own, hit, isPro) {
  const ownFirst = [...new Set([...own.filter((state) => hit.includes(state)), ...hit])];
  return isPro ? ownFirst : ownFirst.slice(0, FREE_STATES);
}

/**
 * A look at one storm day, which leaves the user's filter as it is.
 * @typedef {object} StormView
 * @property {string} stormDay
 * @property {string[]} states those that are shown
 * @property {string[]} [hitStates] those whose reports were counted on the card that opened it
 */

/** All of a StormView's day, in its states. */
export const filterForStorm = (stormView) => ({
  ...FIRST_FILTER,
  states: stormView.states,
  singleDay: stormView.stormDay,
  stormView,
});

/** The list with `item` put in or taken out. The last one stays, since none would show nothing. */
export function toggled(list, item) {
  if (!list.includes(item)) return [...list, item];
  return list.length > 1 ? list.filter((each) => each !== item) : list;
}

/**
 * The `params` for `/reports`, and a `key` that stays the same as a preset rolls on. A single day
 * inside the user's own period needs no request of its own.
 */
export function requestFor({ states, period, types, minSizeIn, singleDay, stormView }, today) {
  const range = rangeOf(period, today);
  const isApart = singleDay && (stormView || singleDay < range.from || singleDay > range.to);
  const what = {
    states: [...states].sort().join(),
    types: [...types].sort().join(),
    minSize: minSizeIn,
  };
  return {
    params: { ...what, ...(isApart ? { day: singleDay } : range) },
    key: JSON.stringify([what, isApart ? singleDay : period]),
  };
}

/** The Filter that asks for what a request's `key` did. Keys are stored, so their form is fixed. */
export function filterOfKey(key) {
  const [{ states, types, minSize }, when] = JSON.parse(key);
  return {
    ...FIRST_FILTER,
    states: states.split(','),
    types: types.split(','),
    minSizeIn: minSize,
    ...(when.preset ? { period: when } : { singleDay: when }),
  };
}

export function reportsMatching(reports, filter, today) {
  const { from, to } = shownRange(filter, today);
  const states = new Set(filter.states);
  return reports.filter(
    ({ stormDay, state, type, sizeIn }) =>
      stormDay >= from &&
      stormDay <= to &&
      states.has(state) &&
      filter.types.includes(type) &&
      (type !== 'hail' || (sizeIn ?? 0) >= filter.minSizeIn),
  );
}

export function statesLabel(states) {
  if (states.length === 1) return STATE_BY_CODE.get(states[0]).name;
  if (states.length === STATES.length) return 'All states';
  return states.length <= 3 ? states.join(', ') : `${states.length} states`;
}

export function periodLabel(period) {
  if (period.preset === 'recent') return `Last ${period.days} days`;
  return period.preset === 'season' ? `${period.year} season` : formatRange(period);
}

/** Whether it leaves out some types or sizes. */
export const isNarrowed = ({ types, minSizeIn }) =>
  types.length < REPORT_TYPES.length || minSizeIn > 0;

/** "Hail 1.00 in+, Wind", or null for a filter that is not narrowed. */
export function narrowingLabel(filter, units) {
  if (!isNarrowed(filter)) return null;
  const size = filter.minSizeIn > 0 ? ` ${formatSize(filter.minSizeIn, units)}+` : '';
  return REPORT_TYPES.filter((type) => filter.types.includes(type))
    .map((type) => TYPE_NAMES[type] + (type === 'hail' ? size : ''))
    .join(', ');
}

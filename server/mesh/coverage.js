import { DAY_MS, MINUTE_MS } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { stormDayOf, stormDayStart } from '../../core/stormDay.js';
import { lacking } from './spans.js';
import { dayNumberOf, stormDayNumbered } from './store.js';

/** How far the day in progress may fall behind before it counts as a gap. */
const MOST_BEHIND_MS = 30 * MINUTE_MS;

/** The times of a storm day, up to `until`, that its held `spans` leave out. */
export function timesLacking(stormDay, spans, until) {
  const from = stormDayStart(stormDay);
  return lacking(spans, { from, to: Math.min(from + DAY_MS, until) });
}

/** The times for which a preliminary day is overdue, as the routes write them. */
export const timesOverdue = (stormDay, spans, now) =>
  timesLacking(stormDay, spans, now - MOST_BEHIND_MS).map(({ from, to }) => ({
    from: new Date(from).toISOString(),
    to: new Date(to).toISOString(),
  }));

/** Day numbers, in order, as ranges of storm days. */
export function rangesOf(days) {
  const ranges = [];
  days.forEach((day, index) => {
    if (days[index - 1] === day - 1) ranges.at(-1).to = stormDayNumbered(day);
    else ranges.push({ from: stormDayNumbered(day), to: stormDayNumbered(day) });
  });
  return ranges;
}

/**
 * A day is a gap unless all of it is held, though what is held of it is still shown.
 * @param {Map<number, import('./spans.js').Span[] | null>} held each day's spans, or null if final
 * @returns {{ from: string, through: string | null, gaps: import('../../core/ranges.js').Range[],
 *   partial: { stormDay: string, lacking: { from: string, to: string }[] }[] }} `partial` are the
 *   gaps of which some hours are held
 */
export function coverageOf(held, now) {
  const days = Array.from({ length: dayNumberOf(stormDayOf(now)) + 1 }, (_, day) => day);
  const partial = days
    .filter((day) => held.get(day))
    .map((day) => {
      const stormDay = stormDayNumbered(day);
      return { stormDay, lacking: timesOverdue(stormDay, held.get(day), now) };
    })
    .filter((day) => day.lacking.length > 0);
  const partialDays = new Set(partial.map(({ stormDay }) => dayNumberOf(stormDay)));
  const last = days.findLast((day) => held.has(day));
  return {
    from: FIRST_RADAR_DAY,
    through: last === undefined ? null : stormDayNumbered(last),
    gaps: rangesOf(days.filter((day) => !held.has(day) || partialDays.has(day))),
    partial,
  };
}

import { gapsWithin, isInGap, coverageOn } from '../coverage.js';
import { addDays } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { daysIn } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import { largestReportOf, ringOf } from './rows.js';

/** @typedef {{ rows: HistoryRow[], coverage: object, fetchedAt: number }} History rows newest first */

const yearOf = (date) => Number(date.slice(0, 4));

/** The newest storm day with its largest size and that report's ring, or null. */
export function latestHail([row]) {
  if (!row) return null;
  const { stormDay, max5: inches, preliminary } = row;
  return { stormDay, inches, preliminary, ringMi: ringOf(largestReportOf(row)) };
}

/** For each ring, the largest size on record and the newest row that reached it. */
export const largestByRing = (rows) =>
  RINGS_MI.map((ringMi) => {
    const sizeOf = (row) => row?.[`max${ringMi}`] ?? 0;
    const row = rows.reduce((best, each) => (sizeOf(each) > sizeOf(best) ? each : best), null);
    const dayCount = rows.filter((each) => each.reports[0].distanceMi <= ringMi).length;
    return { ringMi, inches: sizeOf(row) || null, row, dayCount };
  });

/** Every year from the first to that of `stormDay`, with its rows and whether it lacks data. */
export function yearsOf({ rows, coverage }, stormDay) {
  const first = yearOf(FIRST_STORM_DAY);
  const last = Math.max(yearOf(stormDay), yearOf(rows[0]?.stormDay ?? stormDay));
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = first + index;
    const span = { from: `${year}-01-01`, to: `${year}-12-31` };
    const missingDays = daysIn(gapsWithin(coverage, span));
    const daysSoFar = daysIn([{ ...span, to: span.to < stormDay ? span.to : stormDay }]);
    return {
      year,
      rows: rows.filter((row) => yearOf(row.stormDay) === year),
      hasGap: missingDays > 0,
      isMissing: missingDays > 0 && missingDays >= daysSoFar,
    };
  });
}

/** Whether replacing `saved` with `fresh` would lose reports to a gap, or more days than it gains. */
export function isFuller(saved, fresh) {
  const countOn = (day) => fresh.rows.find((row) => row.stormDay === day)?.reports.length ?? 0;
  const isLost = ({ stormDay, reports }) =>
    isInGap(fresh.coverage, stormDay) && reports.length > countOn(stormDay);
  const endedDays = { from: FIRST_STORM_DAY, to: addDays(stormDayOf(fresh.fetchedAt), -1) };
  const missing = ({ coverage }) =>
    daysIn(gapsWithin(coverageOn(coverage, endedDays.to), endedDays));
  return saved.rows.some(isLost) || missing(saved) < missing(fresh);
}

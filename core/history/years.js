import { FIRST_RADAR_DAY } from '../radarHail.js';
import { later, overlapOf } from '../ranges.js';
import { FIRST_STORM_DAY } from '../stormDay.js';

const yearOf = (date) => Number(date.slice(0, 4));

/**
 * The hail days of each year, from the Evidence of all dates. Radar makes hail days too, so a gap
 * in its record leaves a year as incomplete as one in the reports does.
 * @returns {{ year: number, count: number, isPartial: boolean }[]}
 */
export function yearsOf({ hailDays, cover, today }) {
  const first = yearOf(FIRST_STORM_DAY);
  const last = yearOf(later(today, hailDays[0]?.date ?? today));
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = first + index;
    const hasGap = ({ gaps }, recordStart) =>
      overlapOf(gaps, [{ from: later(`${year}-01-01`, recordStart), to: `${year}-12-31` }]).length >
      0;
    return {
      year,
      count: hailDays.filter(({ date }) => yearOf(date) === year).length,
      isPartial: hasGap(cover.hail, FIRST_STORM_DAY) || hasGap(cover.radar, FIRST_RADAR_DAY),
    };
  });
}

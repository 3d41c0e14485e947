import { RADAR_DAY_IN } from '../../core/radarHail.js';
import { isWithin } from '../../core/ranges.js';
import { addTo } from '../places/gazetteer/grid.js';

const timeAndSize = ({ occurredAtUtc, localDate, localTimeLabel, sizeIn }) => ({
  occurredAtUtc,
  localDate,
  localTimeLabel,
  sizeIn,
});

/**
 * An area's storm days, newest first: those with a report, or with enough on radar.
 * @param {object[]} reports its StormReports of hail
 * @param {object} radar as mesh's `historyOver` gives it
 */
export function stormDaysOf(reports, { days, from, gaps }) {
  const reportsByDay = new Map();
  for (const report of reports) addTo(reportsByDay, report.stormDay, report);
  const estimates = new Map(days.map((day) => [day.stormDay, day]));
  const radarDays = days.filter(({ max }) => max >= RADAR_DAY_IN).map(({ stormDay }) => stormDay);
  const sawAll = (stormDay) => stormDay >= from && !isWithin(gaps, stormDay);

  return [...new Set([...reportsByDay.keys(), ...radarDays])]
    .sort()
    .reverse()
    .map((stormDay) => {
      const own = reportsByDay.get(stormDay) ?? [];
      const estimate = estimates.get(stormDay);
      return {
        stormDay,
        radarMax: estimate?.max ?? null,
        // None of it is only known where all of it was seen.
        radarShare: estimate?.share || (sawAll(stormDay) ? 0 : null),
        reportMax: Math.max(0, ...own.map(({ sizeIn }) => sizeIn)) || null,
        preliminary: [estimate, ...own].some((each) => each?.preliminary),
        reports: own.map(timeAndSize),
      };
    });
}

/** The estimates that made no storm day. Without them, such a date would read as having none. */
export function lesserDaysOf(stormDays, radar) {
  const listed = new Set(stormDays.map(({ stormDay }) => stormDay));
  return radar.days
    .filter(({ stormDay }) => !listed.has(stormDay))
    .map(({ stormDay, max }) => ({ stormDay, radarMax: max }))
    .reverse();
}

import { coveredDays, historyOf } from '../history/days.js';
import { findingsOf } from '../history/findings.js';
import { isWithin } from '../ranges.js';
import { stormDayOf } from '../stormDay.js';
import { lacksStreets } from './area.js';

/** @typedef {object} StreetDay a reply of /area/streets, with `fetchedAt`, and `isSaved` on a saved copy */

/** @returns {{ hail: boolean, radar: boolean }} whether each source has all of a StreetDay so far */
export function sourcesOf(day) {
  const { hail, radar } = coveredDays(historyOf(day, day.fetchedAt));
  return { hail: isWithin(hail, day.stormDay), radar: isWithin(radar, day.stormDay) };
}

export const isUnfinished = ({ stormDay, fetchedAt }) => stormDay >= stormDayOf(fetchedAt);

/** @returns {Finding} for the largest of a StreetDay's reports */
export function largestReportOf(day) {
  const reports = day.reports.map((report) => ({ ...report, distanceMi: 0 }));
  const extent = sourcesOf(day).hail && !lacksStreets(day) ? 'full' : 'none';
  return findingsOf({ reports, estimates: [] }, () => extent).hail;
}

/** @returns {StreetDay} the `saved` one if the reply has lost some of it, for want of data */
export function streetDayOf(reply, fetchedAt, saved) {
  const fresh = { ...reply, fetchedAt };
  if (saved?.stormDay !== fresh.stormDay) return fresh;
  const { hail, radar } = lacksStreets(fresh) ? {} : sourcesOf(fresh);
  const hasLost =
    (!radar && fresh.streetCount < saved.streetCount) ||
    (!hail && fresh.reports.length < saved.reports.length);
  if (!hasLost) return fresh;
  return { ...saved, isSaved: true, pending: fresh.pending, unchecked: lacksStreets(saved) };
}

import { everydayName } from '../hailSizes.js';
import { countOf } from '../units.js';
import { capitalized, monthAndDay } from './dayWords.js';
import { OUTER_RING_MI, formatOffset, largestReportOf, localDatesOf, ringsOf } from './rows.js';

export const NO_REPORT_LINE =
  'No report does not mean no hail. A report nearby does not show that hail fell on the property.';

/** What a dash means in a table of each Day's `hail`. */
export function dashWords(hails) {
  const isUnsized = ({ inches, hasReport }) => hasReport && inches === null;
  const exception = hails.flatMap(ringsOf).some(isUnsized)
    ? ', unless marked "no size": then hail was reported without one'
    : '';
  return `A dash means no report within that distance${exception}.`;
}

export const withinWords = (ringMi) => `within ${countOf(ringMi, 'mile')}`;

export const NEARBY = withinWords(OUTER_RING_MI);

/** "Golf ball size". */
export const sizeWords = (inches) =>
  inches === null ? 'No size given' : `${capitalized(everydayName(inches))} size`;

/** "8:30 PM CDT", with the local date when that is not the storm day. */
export const reportTimeWords = ({ stormDay, localDate, localTimeLabel }) =>
  localDate === stormDay ? localTimeLabel : `${monthAndDay(localDate)}, ${localTimeLabel}`;

/** "Golf ball size, 4.1 mi NE": the day's largest report, never without its distance. */
export const largestWords = (row) =>
  `${sizeWords(row.max5)}, ${formatOffset(largestReportOf(row))}`;

/** "3 reports, nearest 0.8 mi NE, 8:30 PM CDT". A lone report's place is in `largestWords`. */
export function nearestWords({ reports }) {
  const [nearest] = reports;
  const where = reports.length > 1 ? `, nearest ${formatOffset(nearest)}` : '';
  return `${countOf(reports.length, 'report')}${where}, ${reportTimeWords(nearest)}`;
}

/** Gives the local date of hail that fell after midnight; null if none did. */
export function nightWords(row) {
  const dates = localDatesOf(row);
  if (dates.every((date) => date === row.stormDay)) return null;
  return `Local ${dates.length === 1 ? 'date' : 'dates'} ${dates.map(monthAndDay).join(' and ')}`;
}

/** Hail after the newest row could lie in a gap, and then that row is not known to be the latest. */
export const latestWords = ({ rows, coverage }) =>
  coverage.gaps.some((gap) => gap.to > rows[0].stormDay)
    ? 'Latest in incomplete data'
    : 'Latest hail reported';

/** What a history with no rows does and does not say. */
export function emptyWords({ gaps }) {
  const when = gaps.length > 0 ? 'on the days that the data covers' : 'since 2015';
  return `No hail report is on record ${withinWords(OUTER_RING_MI)} ${when}.`;
}

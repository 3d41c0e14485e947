import { formatDate } from '../dates.js';
import { everydayName } from '../hailSizes.js';
import { countOf } from '../units.js';
import { OUTER_RING_MI, formatOffset, largestReportOf, localDatesOf } from './rows.js';

export const NO_REPORT_LINE =
  'No report does not mean no hail, and a report nearby does not show that hail fell here.';

export const DASH_LINE =
  'A dash means no report within that distance, or, if marked "no size", a report without a size.';

export const withinWords = (ringMi) => `within ${countOf(ringMi, 'mile')}`;

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

/** "Golf ball size". */
export const sizeWords = (inches) =>
  inches === null ? 'No size given' : `${capitalized(everydayName(inches))} size`;

const monthAndDay = (date) => formatDate(date, { short: true, year: false });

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

/** What a history with no rows does and does not say. */
export function emptyWords({ gaps }) {
  const when = gaps.length > 0 ? 'on the days that the data covers' : 'since 2015';
  return `No hail report is on record ${withinWords(OUTER_RING_MI)} ${when}.`;
}

import { addDays, dateFromParts } from '../../../core/dates.js';
import { FIRST_STORM_DAY } from '../../../core/stormDay.js';

export const FIRST_YEAR = Number(FIRST_STORM_DAY.slice(0, 4));

const FILE_NAME = /StormEvents_details-ftp_v[\d.]+_d(\d{4})_c(\d{8})(\.csv\.gz)?/gi;

/** The NCEI file names in `text`. `edition` is the date of issue, as YYYYMMDD. */
export const nceiFilesIn = (text) =>
  [...text.matchAll(FILE_NAME)].map(([name, year, edition]) => ({
    name,
    year: Number(year),
    edition,
  }));

/** The newest edition of each year since 2015 in the folder's HTML index, newest year first. */
export function newestEditions(indexHtml) {
  const oldestFirst = nceiFilesIn(indexHtml)
    .filter(({ name, year }) => year >= FIRST_YEAR && name.endsWith('.gz'))
    .sort((a, b) => a.edition - b.edition);
  const byYear = new Map(oldestFirst.map((file) => [file.year, file]));
  return [...byYear.values()].sort((a, b) => b.year - a.year);
}

// Since 2015 every June has had reports from 47 states or more, every January from 10 or more,
// and the quietest month has had 52 reports.
const STATES_BY_SUMMER = 45;
const STATES_IN_WINTER = 8;
const ROWS_IN_A_MONTH = 10;
const ENOUGH_TO_JUDGE = 500;

const lastMonthOf = (rowsByMonth) => rowsByMonth.findLastIndex(Boolean) + 1;

/**
 * Whether one year of a file is NCEI's whole list, and not an extract or the start of a cut-off
 * file. Only then does a day without reports mean that none were made.
 */
export function isNationwide({ reports, states, rowsByMonth }, hasNceiName) {
  if (reports.length < ENOUGH_TO_JUDGE) return hasNceiName;
  const endsEarly = hasNceiName && lastMonthOf(rowsByMonth) < 6;
  const has = (type) => reports.some((report) => report.type === type);
  return (
    states.size >= (endsEarly ? STATES_IN_WINTER : STATES_BY_SUMMER) && has('hail') && has('wind')
  );
}

/** The calendar dates that one year of a nationwide file holds, as a range for each month. */
export function datesHeld({ year, reports, states, rowsByMonth }, today) {
  const judged = reports.length >= ENOUGH_TO_JUDGE && states.size >= STATES_IN_WINTER;
  return rowsByMonth
    .slice(0, lastMonthOf(rowsByMonth))
    .flatMap((rows, index) => (judged && rows < ROWS_IN_A_MONTH ? [] : [index + 1]))
    .map((month) => {
      const next = month === 12 ? dateFromParts(year + 1, 1, 1) : dateFromParts(year, month + 1, 1);
      return { from: dateFromParts(year, month, 1), to: next > today ? today : addDays(next, -1) };
    });
}

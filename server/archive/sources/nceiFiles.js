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

// In the years since 2015, January has had reports from 10 states or more and June from 47 or
// more, there have been over 19,000 by the end of August, the quietest month has had 52, and no
// month's last report came before the 18th.
const STATES_IN_WINTER = 8;
const STATES_BY_JUNE = 45;
const REPORTS_BY_AUGUST = 15_000;
const ROWS_IN_A_MONTH = 10;
const LATE_IN_A_MONTH = 15;
const ENOUGH_TO_JUDGE = 100;
const ROWS_IN_A_SMALL_FILE = 500;

const monthOf = (date) => Number(date.slice(5, 7));

/** Whether one year of a file has the spread and size of NCEI's whole list up to its last month. */
export function looksNationwide({ reports, states, lastDate }, hasNceiName) {
  const has = (type) => reports.some((report) => report.type === type);
  const endsEarly = hasNceiName && monthOf(lastDate) < 6;
  return (
    reports.length >= (monthOf(lastDate) < 8 ? ENOUGH_TO_JUDGE : REPORTS_BY_AUGUST) &&
    states.size >= (endsEarly ? STATES_IN_WINTER : STATES_BY_JUNE) &&
    has('hail') &&
    has('wind')
  );
}

/**
 * Whether one year of a file is NCEI's whole list, and not an extract or the start of a cut-off
 * file. Only then does a day without reports mean that none were made. A quiet January is too
 * small to judge, so a file of that size is taken at its name.
 */
export function isNationwide(file, hasNceiName) {
  const rowsAfterJanuary = file.rowsByMonth.slice(1).reduce((sum, rows) => sum + rows);
  const isSmall = file.reports.length < ENOUGH_TO_JUDGE && rowsAfterJanuary < ROWS_IN_A_SMALL_FILE;
  return looksNationwide(file, hasNceiName) || (hasNceiName && isSmall);
}

function lastDateOfMonth(year, month) {
  return month === 12 ? `${year}-12-31` : addDays(dateFromParts(year, month + 1, 1), -1);
}

/**
 * The calendar dates that one year of a nationwide file holds: each month up to its last. Where
 * there is enough to judge by, a month with a few stray rows or one that stops early is left out.
 */
export function datesHeld(file, today) {
  const { year, rowsByMonth, lastDate } = file;
  const stopsEarly = Number(lastDate.slice(8)) < LATE_IN_A_MONTH;
  const isFull = (month) =>
    rowsByMonth[month - 1] >= ROWS_IN_A_MONTH && !(month === monthOf(lastDate) && stopsEarly);
  const judged = file.reports.length >= ENOUGH_TO_JUDGE && file.states.size >= STATES_IN_WINTER;
  return Array.from({ length: monthOf(lastDate) }, (_, index) => index + 1)
    .filter((month) => !judged || isFull(month))
    .map((month) => ({ from: dateFromParts(year, month, 1), to: lastDateOfMonth(year, month) }))
    .map(({ from, to }) => ({ from, to: to > today ? today : to }));
}

import { addDays, dateFromParts } from '../../../core/dates.js';
import { earlier } from '../../../core/ranges.js';
import { FIRST_STORM_DAY } from '../../../core/stormDay.js';

export const NCEI_FOLDER = 'https://www.ncei.noaa.gov/pub/data/swdi/stormevents/csvfiles/';
export const FIRST_YEAR = Number(FIRST_STORM_DAY.slice(0, 4));

const FILE_NAME = /StormEvents_details-ftp_v[\d.]+_d(\d{4})_c(\d{8})\.csv\.gz/gi;

/** The NCEI file names in `text`. `edition` is the date of issue, as YYYYMMDD. */
const nceiFilesIn = (text) =>
  [...text.matchAll(FILE_NAME)].map(([name, year, edition]) => ({
    name,
    year: Number(year),
    edition,
  }));

/** The newest edition of each year since 2015 in the folder's HTML index, newest year first. */
function newestEditions(indexHtml) {
  const oldestFirst = nceiFilesIn(indexHtml)
    .filter(({ year }) => year >= FIRST_YEAR)
    .sort((a, b) => a.edition - b.edition);
  const byYear = new Map(oldestFirst.map((file) => [file.year, file]));
  return [...byYear.values()].sort((a, b) => b.year - a.year);
}

export async function listEditions(upstream) {
  const listed = newestEditions(await upstream.text(NCEI_FOLDER));
  if (!listed.length) throw new Error('the page lists no storm files since 2015');
  return listed;
}

/** The edition of a year that an imported file is, if it is named as NCEI's download of that year. */
export function editionOf(fileName, year) {
  // A browser numbers a second download, before either ending.
  const unnumbered = fileName.replace(/ ?\(\d+\)(?=(\.csv)?\.gz$)/i, '');
  const [named] = nceiFilesIn(unnumbered);
  const isExact = named?.name === unnumbered && named.year === year;
  return isExact ? named.edition : undefined;
}

// Since 2015, January has had reports from 10 states or more, and June from 47 or more.
const STATES_A_MONTH = 3;

const monthsIn = ({ dates }) => Number([...dates].sort().at(-1).slice(5, 7));

const isTooSmallToJudge = ({ reports, rowCount }) => reports.length < 100 && rowCount < 500;

/** Whether rows were plainly taken out of one year of a file, whatever its name says. */
export function isFiltered(file) {
  const has = (type) => file.reports.some((report) => report.type === type);
  const isNationwide = file.states.size >= STATES_A_MONTH * monthsIn(file);
  return !isTooSmallToJudge(file) && !(isNationwide && has('hail') && has('wind'));
}

function lastDateOfMonth(year, month) {
  return month === 12 ? `${year}-12-31` : addDays(dateFromParts(year, month + 1, 1), -1);
}

/**
 * The calendar dates that a year's whole file holds: each month up to its last. A month with no
 * rows in one of its halves is left out, so that a stray row does not pass for a calm month.
 */
export function datesHeld(file, today) {
  const { year } = file;
  const dates = [...file.dates];
  const hasRows = (from, to) => dates.some((date) => from <= date && date <= to);
  const isJudged = !isTooSmallToJudge(file) && !isFiltered(file);
  return Array.from({ length: monthsIn(file) }, (_, index) => index + 1)
    .map((month) => ({ from: dateFromParts(year, month, 1), to: lastDateOfMonth(year, month) }))
    .filter(
      ({ from, to }) =>
        !isJudged || (hasRows(from, addDays(from, 14)) && hasRows(addDays(from, 15), to)),
    )
    .map(({ from, to }) => ({ from, to: earlier(to, today) }));
}

// NCEI's yearly files and the CSV that its search page saves hold the same events, and differ in the
// columns that say when and where.
import { numberIn } from './cells.js';

const SHARED_COLUMNS = [
  ...['EVENT_ID', 'EVENT_TYPE', 'MAGNITUDE', 'EVENT_NARRATIVE'],
  ...['BEGIN_TIME', 'CZ_TIMEZONE', 'BEGIN_LAT', 'BEGIN_LON'],
];

const YEARLY_FILE = {
  dateColumns: ['BEGIN_YEARMONTH', 'BEGIN_DAY'],
  stateColumn: 'STATE',
  countyColumn: 'CZ_NAME',
  example: '202405 3 1930 CST-6',
  dateIn(cell) {
    const number = numberIn(cell('BEGIN_YEARMONTH'));
    const yearMonth = Number.isInteger(number) ? number : NaN;
    return [Math.floor(yearMonth / 100), yearMonth % 100, numberIn(cell('BEGIN_DAY'))];
  },
};

const MIDNIGHT = /[ T]0?0:00(:00)?$/;
const YEAR_FIRST = /^(\d{4})[-/](\d\d?)[-/](\d\d?)$/;
const MONTH_FIRST = /^(\d\d?)\/(\d\d?)\/(\d{4}|\d\d)$/;

const SEARCH_PAGE = {
  dateColumns: ['BEGIN_DATE'],
  stateColumn: 'STATE_ABBR',
  countyColumn: 'CZ_NAME_STR',
  example: '05/03/2024 1930 CST-6',
  /** The page writes the month first. A spreadsheet may drop zeros or the century, or write ISO. */
  dateIn(cell, line) {
    const written = cell('BEGIN_DATE').normalize('NFKC').replace(MIDNIGHT, '');
    if (YEAR_FIRST.test(written)) return YEAR_FIRST.exec(written).slice(1).map(Number);
    const [month, day, year] = MONTH_FIRST.exec(written)?.slice(1).map(Number) ?? [];
    // Its other dates would then be misread without a sign.
    if (month > 12 && day <= 12) {
      throw new Error(
        `line ${line} has the day first in "${written}": write dates as the page does, like 05/13/2024`,
      );
    }
    // NCEI's records begin in 1950.
    return [year < 100 ? year + (year < 50 ? 2000 : 1900) : year, month, day];
  },
};

export function layoutOf({ names }) {
  const fromSearchPage = !names.includes('BEGIN_YEARMONTH') && names.includes('BEGIN_DATE');
  const layout = fromSearchPage ? SEARCH_PAGE : YEARLY_FILE;
  const { dateColumns, stateColumn, countyColumn } = layout;
  const columns = [...SHARED_COLUMNS, ...dateColumns, stateColumn, countyColumn];
  return { ...layout, fromSearchPage, columns };
}

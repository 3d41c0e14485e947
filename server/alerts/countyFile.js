import Papa from 'papaparse';
import { OFFICE_BY_CODE } from '../../core/alerts/offices.js';
import { dateFromParts } from '../../core/dates.js';
import { STATE_BY_CODE } from '../../core/states.js';
import { unknownFormat } from '../errors.js';

export const MAX_COUNTY_FILE_BYTES = 8 * 1024 * 1024;
export const EDITIONS_URL = 'https://www.weather.gov/gis/ZoneCounty';

const FOLDER_URL = 'https://www.weather.gov/source/gis/Shapefiles/County';
const MONTH_LETTERS = ['ja', 'fe', 'mr', 'ap', 'my', 'jn', 'jl', 'au', 'se', 'oc', 'nv', 'de'];
const COLUMNS = 'STATE|ZONE|CWA|NAME|STATE_ZONE|COUNTY|FIPS|TIME_ZONE|FE_AREA|LAT|LON';
const COLUMN_COUNT = COLUMNS.split('|').length;

/** A file is named for the day on which it takes effect, and is listed before that day. */
export function editionInEffect(page, today) {
  const editions = [...page.matchAll(/bp(\d\d)([a-z]{2})(\d\d)\.dbx/g)]
    .filter(([, , month]) => MONTH_LETTERS.includes(month))
    .map(([name, day, month, year]) => ({
      name,
      url: `${FOLDER_URL}/${name}`,
      from: dateFromParts(`20${year}`, MONTH_LETTERS.indexOf(month) + 1, day),
    }))
    .filter(({ from }) => from <= today)
    .sort((a, b) => b.from.localeCompare(a.from));
  if (editions.length === 0) throw new Error(`${EDITIONS_URL} lists no county-to-office file`);
  return editions[0];
}

// The agency writes bars; a spreadsheet saves the same table with one of the others.
const DELIMITED_ROW = /^[\s"]*[a-z]{2}[ "]*([|\t;,])[ "]*\d{1,3}[ "]*\1[ "]*[a-z]{3}[ "]*\1/im;

function readRow(record, line) {
  const [state, , office, , , , fips = ''] = record.map((cell) => cell.trim().toUpperCase());
  const whole =
    record.length >= COLUMN_COUNT && /^[A-Z]{3}$/.test(office) && /^\d{4,5}$/.test(fips);
  // A spreadsheet drops the leading zero.
  return { line, whole, state, office, fips: fips.padStart(5, '0') };
}

/**
 * The National Weather Service's county-zone correlation file, a row for each zone of a county.
 * @returns {{ fips: string, office: string }[]} the rows of the lower 48 and DC
 */
export function readCountyFile(text) {
  const [, delimiter] = DELIMITED_ROW.exec(text) ?? [];
  if (!delimiter) throw unknownFormat(`not a county-to-office file: no UTF-8 row of ${COLUMNS}`);
  // Line by line, so that a stray quote cannot swallow the rows below it.
  const rows = text
    .split(/\r\n?|\n/)
    .map((line, at) => readRow(Papa.parse(line, { delimiter }).data[0] ?? [], at + 1));

  // The other rows are titles, headers, footers, and places that we do not cover.
  const counties = rows.filter(
    ({ state, office }) => STATE_BY_CODE.has(state) || OFFICE_BY_CODE.has(office),
  );
  for (const { line, whole, office } of counties) {
    if (!whole) throw new Error(`line ${line} is not a whole row of ${COLUMNS}`);
    if (!OFFICE_BY_CODE.has(office)) {
      throw new Error(`line ${line}: this release knows no forecast office ${office}`);
    }
  }
  if (counties.length === 0) throw new Error('it holds no county of the lower 48 states or DC');
  return counties.map(({ fips, office }) => ({ fips, office }));
}

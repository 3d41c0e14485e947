import { HOUR_MS, dateFromParts } from '../../../core/dates.js';
import { isInCoverageBox } from '../../../core/geo.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { WIND_BASES, columnName, numberIn, remembering, stateIn, utcTime } from './cells.js';
import { countyName } from './countyNames.js';
import { eachCsvRow } from './csvRows.js';
import { FIRST_YEAR } from './nceiFiles.js';
import { layoutOf } from './nceiLayouts.js';
import { flawOf, skippedRows } from './skippedRows.js';
import { columnsOf } from './stormFile.js';

const MPH_PER_KNOT = 1.150779;
const MAX_REPORTS = 500_000;
const TYPES = new Map([
  ['HAIL', 'hail'],
  ['THUNDERSTORM_WIND', 'wind'],
  ['TORNADO', 'tornado'],
]);

const typeIn = remembering((cell) => TYPES.get(columnName(cell)));
const offsetIn = remembering((cell) => Number(/^[A-Z]+(-?\d+)$/i.exec(cell)?.[1]));
const clockIn = remembering((cell) => numberIn(cell.replace(/^(\d\d?):(\d\d)(:00)?$/, '$1$2')));

/** A spreadsheet can respell a number, and the same event would then come in twice. */
function eventIdIn(cell) {
  const written = cell('EVENT_ID').normalize('NFKC');
  return /\dE\+/i.test(written) ? '' : written.replace(/[.,]0{1,2}$|[.,\s]/g, '');
}

/** Rows are in local standard time all year, with the offset in the zone's name: "CST-6". */
function timeOf([year, month, day], cell) {
  const clock = clockIn(cell('BEGIN_TIME'));
  const wall = utcTime(year, month, day, Math.floor(clock / 100), clock % 100);
  const offset = offsetIn(cell('CZ_TIMEZONE'));
  return Number.isInteger(clock) ? wall - offset * HOUR_MS : NaN;
}

function rowOf(layout, cell, line) {
  const type = typeIn(cell('EVENT_TYPE'));
  const magnitude = numberIn(cell('MAGNITUDE'));
  const dateParts = layout.dateIn(cell, line);
  return {
    recordNumber: eventIdIn(cell),
    year: dateParts[0],
    date: dateFromParts(...dateParts),
    time: timeOf(dateParts, cell),
    type,
    sizeIn: type === 'hail' && magnitude > 0 ? magnitude : null,
    windMph: type === 'wind' && magnitude > 0 ? Math.round(magnitude * MPH_PER_KNOT) : null,
    lat: numberIn(cell('BEGIN_LAT')),
    lon: numberIn(cell('BEGIN_LON')),
    state: stateIn(cell(layout.stateColumn)),
  };
}

/** MAGNITUDE_TYPE is MG or EG for a gust, MS or ES for a steady wind. EFU is a tornado not rated. */
function windDetailsOf({ type, windMph }, cell) {
  if (type === 'wind') {
    return { windBasis: windMph && WIND_BASES[cell('MAGNITUDE_TYPE')?.[0]?.toUpperCase()] };
  }
  if (type !== 'tornado') return undefined;
  const [lat, lon] = ['END_LAT', 'END_LON'].map((name) => numberIn(cell(name) ?? ''));
  return {
    rating: /^EF[0-5]$/.exec(cell('TOR_F_SCALE')?.toUpperCase())?.[0],
    ...(isInCoverageBox({ lat, lon }) && { endLat: lat, endLon: lon }),
    lacksTrack: cell('END_LAT') === undefined,
  };
}

/** A cell is a slice of the file's text, and would keep all of that in memory. */
const copyOf = (cell) => Buffer.from(cell).toString();

/** Gives one copy of a cell to all the rows that repeat it, and null for an empty one. */
function sharedCopies() {
  const copies = new Map();
  return (cell) => {
    if (!cell) return null;
    const copy = copies.get(cell) ?? copyOf(cell);
    copies.set(copy, copy);
    return copy;
  };
}

// Object.assign, because a spread is several times slower here.
const reportOf = (layout, row, cell, shared) =>
  Object.assign(row, windDetailsOf(row, cell), {
    id: `ncei-${row.year}-${row.recordNumber}`,
    stormDay: stormDayOf(row.time),
    county: countyName(cell(layout.countyColumn), row.state),
    comment: copyOf(cell('EVENT_NARRATIVE')),
    reporter: shared(cell('SOURCE')),
    summary: shared(cell('EPISODE_NARRATIVE')),
    source: 'NCEI',
    preliminary: false,
  });

/** Calls `onRow(cell, line)` for each data row. A row of the wrong length fails the whole file. */
function eachRow(file, required, onRow) {
  const column = columnsOf(file, required);
  const width = file.names.findLastIndex(Boolean) + 1;
  return eachCsvRow(file, (cells, line) => {
    if (!cells.some((cell) => cell.trim())) return;
    if (cells.length < width || cells.slice(width).some((cell) => cell.trim())) {
      throw new Error(
        `line ${line} has ${cells.length} of ${width} columns: the file is cut off or damaged`,
      );
    }
    // Files that were joined end to end repeat the header.
    if (/event.id/i.test(cells[column.EVENT_ID])) return;
    onRow((name) => cells[column[name]]?.trim(), line);
  });
}

function problemOf({ dateColumns, example }, row, cell) {
  if (!row.recordNumber) return `EVENT_ID "${cell('EVENT_ID')}" is not like 1090443`;
  if (!Number.isNaN(row.time)) return undefined;
  const parts = [...dateColumns, 'BEGIN_TIME', 'CZ_TIMEZONE'].map(cell);
  return `"${parts.join(' ')}" is not a time like "${example}"`;
}

function tally(years, { year, date, state }) {
  if (!years.has(year)) {
    years.set(year, { year, reports: [], states: new Set(), dates: new Set(), rowCount: 0 });
  }
  const totals = years.get(year);
  totals.rowCount += 1;
  totals.dates.add(date);
  if (state) totals.states.add(state);
  return totals;
}

/**
 * Reads a file of NCEI's Storm Events, or several joined. Rows of every event type count toward a
 * year's `states`, `dates` and `rowCount`, which show how much of the year the file holds.
 * @returns {Promise<{ years: { year: number, reports: object[], states: Set<string>,
 *   dates: Set<string>, rowCount: number }[], skipped: ReturnType<typeof skippedRows>,
 *   fromSearchPage: boolean, rowCount: number }>}
 */
export async function readNcei(file, now) {
  const layout = layoutOf(file);
  let rowCount = 0;
  const years = new Map();
  const seen = new Map();
  const shared = sharedCopies();
  const skipped = skippedRows();

  function keep(report, { reports }, line) {
    const twin = seen.get(report.id);
    if (twin && JSON.stringify(twin) === JSON.stringify(report)) return skipped.add('repeated');
    if (twin) {
      throw new Error(
        `line ${line} gives event ${report.recordNumber} again with other values: load one edition of a year at a time`,
      );
    }
    if (seen.size === MAX_REPORTS)
      throw new Error('it holds over 500,000 reports: split it by year');
    seen.set(report.id, report);
    reports.push(report);
  }

  await eachRow(file, layout.columns, (cell, line) => {
    rowCount += 1;
    const row = rowOf(layout, cell, line);
    // Before the rest is judged, since older rows name their zones in another way.
    if (row.year < FIRST_YEAR) return skipped.add('before 2015');
    const year = row.time <= now ? tally(years, row) : undefined;
    if (!row.type) return skipped.add('of other event types');
    const problem = row.state && problemOf(layout, row, cell);
    if (problem) return skipped.addUnreadable(line, problem);
    skipped.checkNumbers(line, row, ['BEGIN_LAT', 'BEGIN_LON', 'MAGNITUDE'].map(cell));
    const flaw = flawOf(row, now);
    return flaw ? skipped.add(flaw) : keep(reportOf(layout, row, cell, shared), year, line);
  });
  skipped.refuseIfMisread(seen.size);
  return { years: [...years.values()], skipped, fromSearchPage: layout.fromSearchPage, rowCount };
}

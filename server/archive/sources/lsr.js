import { hash } from 'node:crypto';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { columnName, numberIn, stateIn, utcTime } from './cells.js';
import { countyName } from './countyNames.js';
import { correctedRows, timesCorrected } from './lsrCorrections.js';
import { flawOf, skippedRows } from './skippedRows.js';
import { columnsOf } from './stormFile.js';

const MAX_REPORTS = 500_000;
const TYPES = new Map([
  ['HAIL', 'hail'],
  ['TSTM WND GST', 'wind'],
  ['TSTM WND DMG', 'wind'],
  ['TORNADO', 'tornado'],
]);
const WIND_BASES = { M: 'measured', E: 'estimated' };
const COLUMNS = [
  ...['VALID', 'TYPETEXT', 'MAG', 'REMARK', 'SOURCE'],
  ...['LAT', 'LON', 'CITY', 'COUNTY', 'STATE'],
];

/**
 * The service quotes nothing, so a `"` is an inch mark and no CSV parser fits. A spreadsheet that
 * saves the file again does quote, and its cells are told by what it had to quote them for.
 */
function cellSplitter({ delimiter, quoted }) {
  const cell = new RegExp(
    `(?:^|[${delimiter}])(?:"((?:[^"]|"")*)"(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  const unquote = (inner) =>
    quoted || !inner || inner.includes('"') || inner.includes(delimiter)
      ? inner.replaceAll('""', '"')
      : `"${inner}"`;
  return (text) =>
    text.includes('"')
      ? [...text.matchAll(cell)].map(([, inner, plain]) => plain ?? unquote(inner))
      : text.split(delimiter);
}

/** The service leaves commas in a place's name as they are, which pushes the later cells along. */
function realigned(cells, column, width) {
  const surplus = cells.length - width;
  const candidates = cells.slice(column.STATE, column.STATE + surplus + 1);
  const inCity = Math.max(
    0,
    candidates.findIndex((cell) => /^[A-Z]{2}$/.test(cell)),
  );
  const join = (at, extra) => cells.splice(at, extra + 1, cells.slice(at, at + extra + 1).join());
  join(column.CITY, inCity);
  join(column.REMARK, surplus - inCity);
  return cells;
}

function timeOf(valid, spelled) {
  const digits = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(?:\.0+)?$/.exec(valid);
  if (digits) return utcTime(...digits.slice(1).map(Number));
  // A spreadsheet rounds VALID to 2.02605E+11 and respells VALID2, which that month then settles.
  const parts = /^(\d+)[-/.](\d+)[-/.](\d+)[ T](\d+):(\d\d)(?::00)?$/.exec(spelled);
  if (!parts) return NaN;
  const [a, b, c, hour, minute] = parts.slice(1).map(Number);
  const yearMonth = Math.floor(numberIn(valid) / 1e6);
  const fitting = [
    [a, b, c],
    [c, a, b],
    [c, b, a],
  ].find(([y, m]) => y * 100 + m === yearMonth);
  return fitting ? utcTime(...fitting, hour, minute) : NaN;
}

/** The service writes each comma as "_". Those in links and account names were always there. */
const withCommas = (remark) =>
  remark.replace(/\S+/g, (word) =>
    /@|:\/\//.test(word) ? word.replace(/_$/, ',') : word.replaceAll('_', ','),
  );

function rowOf(cell) {
  const typeText = cell('TYPETEXT').toUpperCase();
  const type = TYPES.get(typeText);
  const magnitude = numberIn(cell('MAG'));
  const facts = {
    type,
    time: timeOf(cell('VALID'), cell('VALID2')),
    lat: numberIn(cell('LAT')),
    lon: numberIn(cell('LON')),
    sizeIn: type === 'hail' && magnitude > 0 ? magnitude : null,
    windMph: type === 'wind' && magnitude > 0 ? Math.round(magnitude) : null,
  };
  return {
    ...facts,
    // The rows have no id, so one is made of what was seen, when and where.
    id: `lsr-${hash('sha1', Object.values(facts).join()).slice(0, 16)}`,
    state: stateIn(cell('STATE')),
    county: cell('COUNTY'),
    comment: withCommas(cell('REMARK')),
    windBasis: facts.windMph && WIND_BASES[cell('QUALIFIER').toUpperCase()],
    typeText,
    place: cell('CITY').toUpperCase(),
    reporter: cell('SOURCE').toUpperCase(),
  };
}

const reportOf = (row) => ({
  ...row,
  county: countyName(row.county, row.state),
  source: 'LSR',
  preliminary: true,
  recordNumber: null,
});

/** Of rows with the same facts, the one with the fullest remark. */
function withoutRepeats(rows) {
  const fullestLast = rows.toSorted((a, b) => a.comment.length - b.comment.length);
  return new Map(fullestLast.map((row) => [row.id, row]));
}

async function eachRow(file, skipped, onRow) {
  const column = columnsOf(file, COLUMNS);
  const width = file.names.length;
  const split = cellSplitter(file);
  const input = Readable.from(file.bytes());
  let line = 0;
  let lastShortLine;
  for await (const text of createInterface({ input, crlfDelay: Infinity })) {
    line += 1;
    const written = split(text);
    if (line <= file.headerLine || !written.some((cell) => cell.trim())) continue;
    lastShortLine = written.length < width ? line : undefined;
    if (lastShortLine) {
      skipped.addUnreadable(line, `${written.length} of ${width} columns`);
    } else if (columnName(written[column.VALID]) !== 'VALID') {
      const cells = written.length > width ? realigned(written, column, width) : written;
      onRow((name) => cells[column[name]]?.trim() ?? '', line);
    }
  }
  if (lastShortLine) throw new Error(`line ${lastShortLine} ends early: the file is cut off`);
}

/**
 * Reads Local Storm Reports as the Iowa Environmental Mesonet writes them.
 * @returns {Promise<{ reports: object[], withdrawnIds: string[],
 *   skipped: ReturnType<typeof skippedRows> }>} `withdrawnIds` are those of corrected rows
 */
export async function readLsr(file, now) {
  const rows = [];
  const skipped = skippedRows();
  await eachRow(file, skipped, (cell, line) => {
    const row = rowOf(cell);
    if (!row.type && !timesCorrected(row)) return skipped.add('of other event types');
    if (Number.isNaN(row.time)) {
      return skipped.addUnreadable(line, `VALID "${cell('VALID')}" is not like 202405032130`);
    }
    skipped.checkNumbers(line, row, ['LAT', 'LON', 'MAG'].map(cell));
    if (rows.push(row) > MAX_REPORTS) throw new Error('it holds over 500,000 reports: split it');
  });
  skipped.refuseIfMisread(rows.length);

  // Corrections come first: one may mean an impossible row, or turn hail into rain.
  const corrected = correctedRows(rows);
  const sound = [];
  for (const row of rows) {
    const flaw = row.type ? flawOf(row, now) : 'of other event types';
    const reason = corrected.has(row) ? 'replaced by a correction' : flaw;
    if (reason) skipped.add(reason);
    else sound.push(row);
  }
  const byId = withoutRepeats(sound);
  skipped.add('repeated', sound.length - byId.size);
  const withdrawnIds = [...corrected].map(({ id }) => id).filter((id) => !byId.has(id));
  return { reports: [...byId.values()].map(reportOf), withdrawnIds, skipped };
}

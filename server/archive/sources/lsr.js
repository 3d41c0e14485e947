import { createHash } from 'node:crypto';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { countyName } from './countyNames.js';
import { withoutCorrected } from './lsrCorrections.js';
import { flawOf, skippedRows } from './skippedRows.js';
import { columnName, columnsOf, numberIn, utcTime } from './stormFile.js';

const MAX_REPORTS = 500_000;
const TYPES = new Map([
  ['HAIL', 'hail'],
  ['TSTM_WND_GST', 'wind'],
  ['TSTM_WND_DMG', 'wind'],
  ['TORNADO', 'tornado'],
]);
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

function rowOf(cell) {
  const type = TYPES.get(columnName(cell('TYPETEXT')));
  const magnitude = numberIn(cell('MAG'));
  return {
    type,
    time: timeOf(cell('VALID'), cell('VALID2')),
    sizeIn: type === 'hail' && magnitude > 0 ? magnitude : null,
    windMph: type === 'wind' && magnitude > 0 ? Math.round(magnitude) : null,
    lat: numberIn(cell('LAT')),
    lon: numberIn(cell('LON')),
    state: cell('STATE').toUpperCase(),
  };
}

/** The service writes each comma as "_". Those in links and account names were always there. */
const withCommas = (remark) =>
  remark.replace(/\S+/g, (word) =>
    /@|:\/\//.test(word) ? word.replace(/_$/, ',') : word.replaceAll('_', ','),
  );

function reportOf(row, cell) {
  // The rows have no id, so one is made of what was seen, when and where.
  const facts = [row.type, row.time, row.lat, row.lon, row.sizeIn, row.windMph].join();
  return {
    ...row,
    id: `lsr-${createHash('sha1').update(facts).digest('hex').slice(0, 16)}`,
    county: countyName(cell('COUNTY'), row.state),
    comment: withCommas(cell('REMARK')),
    source: 'LSR',
    preliminary: true,
    recordNumber: null,
    place: cell('CITY').toUpperCase(),
    reporter: cell('SOURCE').toUpperCase(),
  };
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
    if (!row.type) return skipped.add('of other event types');
    if (Number.isNaN(row.time)) {
      return skipped.addUnreadable(line, `VALID "${cell('VALID')}" is not like 202405032130`);
    }
    if (rows.length === MAX_REPORTS) throw new Error('it holds over 500,000 reports: split it');
    const flaw = flawOf(row, now);
    return flaw ? skipped.add(flaw) : rows.push(reportOf(row, cell));
  });
  skipped.refuseIfMisread(rows.length);
  const { reports, withdrawnIds } = withoutCorrected(rows);
  skipped.add('replaced by a correction', withdrawnIds.length);
  skipped.add('repeated', rows.length - reports.length - withdrawnIds.length);
  return { reports, withdrawnIds, skipped };
}

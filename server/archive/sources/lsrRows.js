import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { columnName, stateIn } from './cells.js';
import { isCounty } from './countyNames.js';
import { columnsOf } from './stormFile.js';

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

/**
 * The service leaves the commas in CITY, COUNTY and SOURCE as they are, which pushes the later cells
 * along. It trims each value, so a piece that starts with a space continues the one before.
 */
function realigned(cells, column, width) {
  const stateAt = cells.findIndex((cell, at) => at >= column.STATE && /^([A-Z]{2})?$/.test(cell));
  const endAt = cells.length - (width - column.REMARK - 1);
  if (stateAt < 0 || stateAt + 2 >= endAt) return undefined;
  const state = stateIn(cells[stateAt]);
  const startsValue = (piece) => !piece.startsWith(' ');
  const startsCounty = (piece) => state && startsValue(piece) && isCounty(piece, state);
  function asTwo([first, ...rest], ...signs) {
    const at = signs.map((sign) => rest.findLastIndex(sign)).find((found) => found >= 0) ?? -1;
    return [[first, ...rest.slice(0, at)].join(), rest.slice(at).join()];
  }
  return [
    ...cells.slice(0, column.CITY),
    ...asTwo(cells.slice(column.CITY, stateAt), startsCounty, startsValue),
    cells[stateAt],
    ...asTwo(cells.slice(stateAt + 1, endAt), startsValue),
    ...cells.slice(endAt),
  ];
}

/** Calls `onRow(cell, line)` for each data row of a file of Local Storm Reports. */
export async function eachLsrRow(file, skipped, onRow) {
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
      if (cells) onRow((name) => cells[column[name]]?.trim() ?? '', line);
      else skipped.addUnreadable(line, `${written.length} of ${width} columns`);
    }
  }
  if (lastShortLine) throw new Error(`line ${lastShortLine} ends early: the file is cut off`);
}

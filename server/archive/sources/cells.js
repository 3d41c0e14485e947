import { STATES } from '../../../core/states.js';

export const columnName = (cell) =>
  cell.normalize('NFKC').replace(/[".]/g, '').trim().toUpperCase().replaceAll(' ', '_');

/** For a reading of a cell that has few values, and would else be worked out for every row. */
export function remembering(read) {
  const known = new Map();
  return (cell) => {
    if (!known.has(cell)) {
      if (known.size > 10_000) known.clear();
      known.set(cell, read(cell));
    }
    return known.get(cell);
  };
}

const STATE_CODES = new Map(
  STATES.flatMap(({ code, name }) => [
    [code, code],
    [columnName(name), code],
  ]),
);

/** From a name or a code; undefined outside the lower 48 and DC. */
export const stateIn = remembering((cell) => STATE_CODES.get(columnName(cell)));

/** Both sources mark how a wind speed is known with one of these letters. */
export const WIND_BASES = { M: 'measured', E: 'estimated' };

const PLAIN_NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

/** NaN for anything but a plain number. No measurement reaches 1,000, so a comma is a decimal one. */
export function numberIn(cell) {
  if (!cell) return NaN;
  if (PLAIN_NUMBER.test(cell)) return Number(cell);
  const text = cell.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return PLAIN_NUMBER.test(text) ? Number(text) : NaN;
}

/** NaN for a time that does not exist, which Date.UTC would roll over into another day. */
export function utcTime(year, month, day, hour, minute) {
  const time = Date.UTC(year, month - 1, day, hour, minute);
  const date = new Date(time);
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && minute < 60 ? time : NaN;
}

// The National Blend of Models' text bulletins: one block of fixed-width rows for each station.
import { HOUR_MS, addDays, utcDateOf } from '../../../core/dates.js';

/**
 * @typedef {object} ModelPeriod
 * @property {string} date the local date; a night belongs to the date on which it starts
 * @property {boolean} isDaytime
 * @property {number | null} temperatureF the high by day, the low by night
 * @property {number | null} precipChance percent
 * @property {number | null} cloudCover percent
 */

const HEADER = /(\w+) +NBM +(?:V[\d.]+ +)?NB[EX] GUIDANCE +(\d+)\/(\d+)\/(\d{4}) +(\d\d)00 UTC/;
const ROW = /^ ?(FHR|TXN|P12|SKY) /;
const MISSING = -99;

// Cells can be blank or touch, and climate figures trail them, so they are read by position.
function cell(row = '', end) {
  const text = row.slice(end - 3, end).trim();
  return /^-?\d+$/.test(text) && Number(text) !== MISSING ? Number(text) : null;
}

function finish({ station, cycle, rows }) {
  const periods = [...(rows.FHR ?? '').matchAll(/\d+/g)].map(({ 0: hours, index }) => {
    const end = index + hours.length;
    const validAt = new Date(cycle + Number(hours) * HOUR_MS);
    // 00Z closes the day before it in every US zone, and 12Z closes that day's night.
    return {
      date: addDays(utcDateOf(validAt), -1),
      isDaytime: validAt.getUTCHours() === 0,
      temperatureF: cell(rows.TXN, end),
      precipChance: cell(rows.P12, end),
      cloudCover: cell(rows.SKY, end),
    };
  });
  return { station, cycle, periods: periods.filter((period) => period.temperatureF !== null) };
}

/**
 * @param {AsyncIterable<string> | Iterable<string>} lines
 * @returns {AsyncGenerator<{ station: string, cycle: number, periods: ModelPeriod[] }>}
 */
export async function* readBulletin(lines) {
  let block;
  for await (const line of lines) {
    const header = line.includes('GUIDANCE') && HEADER.exec(line);
    if (header) {
      if (block) yield finish(block);
      const [month, day, year, hour] = header.slice(2).map(Number);
      block = { station: header[1], cycle: Date.UTC(year, month - 1, day, hour), rows: {} };
    } else if (block) {
      const name = ROW.exec(line)?.[1];
      // The digits in a row's name are not a cell.
      if (name) block.rows[name] ??= line.replace(name, '   ');
    }
  }
  if (block) yield finish(block);
}

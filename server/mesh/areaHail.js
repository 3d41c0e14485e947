import { NO_RADAR, PLACES, blocksOf } from './blocks.js';
import { blockOf, columnAt, placeInBlock, rowAt } from './grid.js';

const AN_INCH = 100;

/**
 * What the store has for some cells, by day number.
 * @param {{ row: number, column: number, weight: number }[]} cells
 * @param {[number, number]} asked the first day and the last
 * @returns {Map<number, { largest: number, withInch: number, unseen: number }>} the largest value,
 *   and the weight of the cells with an inch or more and of those that no radar saw
 */
export function areaHail(reader, cells, asked) {
  const days = new Map();
  for (const [block, { rows, weights }] of blocksOf(cells)) {
    let [tallied, tally] = [];
    reader.eachCellOfBlock(block, rows, asked, (day, place, value) => {
      const weight = weights[place];
      if (weight === 0) return;
      if (day !== tallied) {
        if (!days.has(day)) days.set(day, { largest: 0, withInch: 0, unseen: 0 });
        [tallied, tally] = [day, days.get(day)];
      }
      if (value === NO_RADAR) tally.unseen += weight;
      else if (value > tally.largest) tally.largest = value;
      if (value >= AN_INCH) tally.withInch += weight;
    });
  }
  return days;
}

/** @returns {(lat: number, lon: number) => number} inches on a held day, reading each block once */
export function estimatesOn(reader, day) {
  const blocks = new Map();

  function readBlockAt(row, column) {
    const values = new Uint16Array(PLACES);
    const box = { top: row, bottom: row, left: column, right: column };
    reader.eachCellOfDay(day, box, (itsRow, itsColumn, value) => {
      if (value !== NO_RADAR) values[placeInBlock(itsRow, itsColumn)] = value;
    });
    blocks.set(blockOf(row, column), values);
    return values;
  }

  return (lat, lon) => {
    const row = rowAt(lat);
    const column = columnAt(lon);
    const values = blocks.get(blockOf(row, column)) ?? readBlockAt(row, column);
    return values[placeInBlock(row, column)] / 100;
  };
}

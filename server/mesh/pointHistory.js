import { NO_RADAR, blocksOf } from './blocks.js';
import { blockOf, cellsWithin, columnAt, placeInBlock, rowAt } from './grid.js';

const NEAR_MI = 1;

/**
 * What the store has at a point, by day number, in hundredths of an inch.
 * @param {[number, number]} days the first and the last
 * @returns {{ hail: Map<number, { atPin: number, max1: number }>, unseen: number[] }} `unseen` are
 *   the days, in order, on which no radar saw the point's own cell
 */
export function pointHistory(reader, point, days) {
  const [row, column] = [rowAt(point.lat), columnAt(point.lon)];
  const hail = new Map();
  const unseen = [];
  for (const [block, { rows, weights }] of blocksOf(cellsWithin(point, NEAR_MI))) {
    const pin = block === blockOf(row, column) ? placeInBlock(row, column) : -1;
    reader.eachCellOfBlock(block, rows, days, (day, place, value) => {
      if (!weights[place]) return;
      if (value === NO_RADAR) {
        if (place === pin) unseen.push(day);
        return;
      }
      let found = hail.get(day);
      if (!found) hail.set(day, (found = { atPin: 0, max1: 0 }));
      if (place === pin) found.atPin = value;
      if (value > found.max1) found.max1 = value;
    });
  }
  return { hail, unseen };
}

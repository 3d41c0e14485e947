import { NO_RADAR, PLACES } from './blocks.js';
import { SIDE, blockOf, cellsWithin, columnAt, placeInBlock, rowAt } from './grid.js';

const NEAR_MI = 1;

/** The cells within a mile, by block: a bit for each of their rows, and a 1 for each place. */
function blocksNear(point) {
  const blocks = new Map();
  for (const { row, column } of cellsWithin(point, NEAR_MI)) {
    const block = blockOf(row, column);
    if (!blocks.has(block)) blocks.set(block, { rows: 0, places: new Uint8Array(PLACES) });
    blocks.get(block).rows |= 1 << (row % SIDE);
    blocks.get(block).places[placeInBlock(row, column)] = 1;
  }
  return blocks;
}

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
  for (const [block, { rows, places }] of blocksNear(point)) {
    const pin = block === blockOf(row, column) ? placeInBlock(row, column) : -1;
    reader.eachCellOfBlock(block, rows, days, (day, place, value) => {
      if (!places[place]) return;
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

// A day's swaths are the blocks of 16 x 16 cells in which anything is to be said. A cell's value is
// hundredths of an inch, or NO_RADAR, or 0 for less than half an inch.
//
// A block is stored as runs along its rows: the first cell's place; a byte with the values' high
// bits and the run's length less one; then each value's low byte. That is little over a byte a cell.
import { SWATH_SCALE } from '../../core/radarHail.js';
import { SIDE, blockOf, placeInBlock } from './grid.js';

export const NO_RADAR = 2;
export const LEAST_VALUE = SWATH_SCALE[0].fromIn * 100;
export const MOST_VALUE = 0xfff;
export const PLACES = SIDE * SIDE;

const scratch = new Uint8Array(3 * PLACES);

function encode(values) {
  let length = 0;
  for (let place = 0; place < PLACES;) {
    if (values[place] === 0) {
      place += 1;
      continue;
    }
    const [first, high, head] = [place, values[place] >> 8, length];
    length += 2;
    do scratch[length++] = values[place++];
    while (place % SIDE !== 0 && values[place] !== 0 && values[place] >> 8 === high);
    scratch[head] = first;
    scratch[head + 1] = (high << 4) | (place - first - 1);
  }
  return scratch.slice(0, length);
}

/**
 * Calls `visit(place, value)` for the cells of the block stored from `start` to `end` of `bytes`.
 * `rows` has a bit for each row that is wanted.
 */
export function eachCell(bytes, start, end, visit, rows = 0xffff) {
  for (let at = start; at < end;) {
    const first = bytes[at];
    const high = (bytes[at + 1] >> 4) << 8;
    const length = (bytes[at + 1] & 15) + 1;
    at += 2;
    if (rows & (1 << (first >> 4))) {
      for (let step = 0; step < length; step += 1) visit(first + step, high | bytes[at + step]);
    }
    at += length;
  }
}

/** Gathers cells into stored blocks, keeping the largest value that each is given. */
export function createSwaths() {
  const open = new Map();
  const blocks = new Map();

  return {
    raiseCell(row, column, value) {
      const [block, place] = [blockOf(row, column), placeInBlock(row, column)];
      let values = open.get(block);
      if (!values) open.set(block, (values = new Uint16Array(PLACES)));
      if (value > values[place]) values[place] = value;
    },
    /**
     * Stores the blocks that are open, which must get no more cells.
     * @returns {Map<number, Uint8Array>} all the stored blocks so far
     */
    close() {
      for (const [block, values] of open) blocks.set(block, encode(values));
      open.clear();
      return blocks;
    },
  };
}

function decode(runs = []) {
  const values = new Uint16Array(PLACES);
  eachCell(runs, 0, runs.length, (place, value) => (values[place] = value));
  return values;
}

/**
 * Two maps of stored blocks as one, in which each cell has its larger hail.
 * @param {(held: boolean, fresh: boolean) => boolean} isUnseen decides for a cell with no hail, from
 *   whether each of the two says that no radar saw it
 */
export function largestOf(held, fresh, isUnseen) {
  const blocks = new Map();
  for (const block of new Set([...held.keys(), ...fresh.keys()])) {
    const freshValues = decode(fresh.get(block));
    const values = decode(held.get(block)).map((value, place) => {
      const larger = Math.max(value, freshValues[place]);
      if (larger !== NO_RADAR) return larger;
      return isUnseen(value === NO_RADAR, freshValues[place] === NO_RADAR) ? NO_RADAR : 0;
    });
    if (values.some(Boolean)) blocks.set(block, encode(values));
  }
  return blocks;
}

/** By block: a bit for each row that has any of the cells, and each place's weight. */
export function blocksOf(cells) {
  const blocks = new Map();
  for (const { row, column, weight = 1 } of cells) {
    const block = blockOf(row, column);
    if (!blocks.has(block)) blocks.set(block, { rows: 0, weights: new Uint32Array(PLACES) });
    blocks.get(block).rows |= 1 << (row % SIDE);
    blocks.get(block).weights[placeInBlock(row, column)] += weight;
  }
  return blocks;
}

// A day's blocks lie all over the store, which is in order of place. Its overview lists them in
// one value, each with a rough picture that is enough for a map of several states.
//
// An entry is the block's number in 4 bytes, then half a byte for each square of 4 x 4 cells: its
// largest hail in whole quarters of an inch.
import { eachCell } from './blocks.js';
import { columnOf, rowOf } from './grid.js';

/** A square is 2 to this power cells a side. */
export const OVERVIEW_LEVEL = 2;

const SQUARES = 16;
const NUMBER_BYTES = 4;
const ENTRY_BYTES = NUMBER_BYTES + SQUARES / 2;
const QUARTER = 25;
const MOST_QUARTERS = 15;

const squareOf = (place) => ((place >> 6) << 2) | ((place >> 2) & 3);
const firstPlaceOf = (square) => ((square >> 2) << 6) | ((square & 3) << 2);

/** @param {Map<number, Uint8Array>} blocks */
export function overviewOf(blocks) {
  const overview = Buffer.alloc(blocks.size * ENTRY_BYTES);
  const largest = new Uint16Array(SQUARES);
  const raise = (place, value) => {
    if (value > largest[squareOf(place)]) largest[squareOf(place)] = value;
  };
  const quarters = (square) => Math.min(MOST_QUARTERS, largest[square] / QUARTER);
  let at = 0;
  blocks.forEach((runs, block) => {
    largest.fill(0);
    eachCell(runs, 0, runs.length, raise);
    at = overview.writeUInt32BE(block, at);
    for (let square = 0; square < SQUARES; square += 2) {
      overview[at++] = (quarters(square) << 4) | quarters(square + 1);
    }
  });
  return overview;
}

export const blocksListed = (overview) =>
  Array.from({ length: overview.length / ENTRY_BYTES }, (_, index) =>
    overview.readUInt32BE(index * ENTRY_BYTES),
  );

/** `visit(row, column, value)` for the first cell of each square with hail, in the `wanted` blocks. */
export function eachSquare(overview, isWanted, visit) {
  for (let at = 0; at < overview.length; at += ENTRY_BYTES) {
    const block = overview.readUInt32BE(at);
    if (!isWanted(block)) continue;
    for (let square = 0; square < SQUARES; square += 1) {
      const quarters = (overview[at + NUMBER_BYTES + (square >> 1)] >> (square & 1 ? 0 : 4)) & 15;
      const place = firstPlaceOf(square);
      if (quarters) visit(rowOf(block, place), columnOf(block, place), quarters * QUARTER);
    }
  }
}

import { LEAST_VALUE, MOST_VALUE, NO_RADAR, createSwaths } from './blocks.js';
import { GRID, SIDE, blockOf } from './grid.js';

const MM_A_HUNDREDTH = 0.254;
const NO_COVERAGE_MM = -3;
const NO_ECHO_MM = -1;

// Kinds of cell that are not stored.
const CLEAR = 0;
const FAINT = 1;
const IMPOSSIBLE = 0xffff;

/** NOAA's grids have a stray absurd cell now and then. More than this, and one is being misread. */
const MOST_IMPOSSIBLE = 100;

// Hail falls inside a wider echo of smaller sizes. Interference and clutter stand in clear air.
const REACH = 2;
const WINDOW = 2 * REACH + 1;
const MOST_CLEAR_AROUND = 7;

function kindOf(mm) {
  if (mm === NO_COVERAGE_MM) return NO_RADAR;
  if (mm >= NO_ECHO_MM && mm <= 0) return CLEAR;
  const hundredths = mm / MM_A_HUNDREDTH;
  if (!(hundredths > 0 && hundredths <= MOST_VALUE)) return IMPOSSIBLE;
  return hundredths > LEAST_VALUE - 1e-6 ? Math.round(hundredths) : FAINT;
}

function clearAround(rows, kinds, column) {
  let clear = 0;
  const last = Math.min(GRID.width - 1, column + REACH);
  for (const codes of rows) {
    for (let at = Math.max(0, column - REACH); at <= last; at += 1) {
      if (kinds[codes[at]] === CLEAR) clear += 1;
    }
  }
  return clear;
}

/** The first column, from the even one `column` on, of a pair of cells that are not both `code`. */
function pastPairsOf(code, pairs, column) {
  const both = (code << 16) | code;
  let pair = column >> 1;
  while (pair < pairs.length && pairs[pair] === both) pair += 1;
  return pair << 1;
}

/**
 * The blocks to store for a field: hail of half an inch or more, less false echoes, and the cells
 * that no radar saw. A third of the grid is sea that none ever sees, so those are kept only where
 * `asked` has a 1 for their block.
 * @param {ReturnType<typeof import('./grib.js').readField>} field
 */
export async function swathsOf({ bits, mmOf, eachRow }, asked) {
  const kinds = new Uint16Array(2 ** bits).map((_, code) => kindOf(mmOf(code)));
  const swaths = createSwaths();
  const rows = Array.from({ length: WINDOW }, () => new Uint16Array(GRID.width));
  let dropped = 0;
  let impossible = 0;

  /** The cells of a row from `from` up to `to`, which all have one code. */
  function siftRun(row, from, to, code) {
    const kind = kinds[code];
    if (kind === CLEAR || kind === FAINT) return;
    if (kind === IMPOSSIBLE) {
      impossible += to - from;
      if (impossible <= MOST_IMPOSSIBLE) return;
      throw new Error(
        `it has over ${MOST_IMPOSSIBLE} impossible cells, such as a size of ${mmOf(code)} mm`,
      );
    }
    for (let column = from; column < to; column += 1) {
      if (kind === NO_RADAR && !asked[blockOf(row, column)]) column |= SIDE - 1;
      else if (kind !== NO_RADAR && clearAround(rows, kinds, column) > MOST_CLEAR_AROUND)
        dropped += 1;
      else swaths.raiseCell(row, column, kind);
    }
  }

  function sift(row) {
    const codes = rows[row % WINDOW];
    const pairs = new Int32Array(codes.buffer);
    for (let from = 0, to; from < GRID.width; from = to) {
      to = from % 2 ? pastPairsOf(codes[from], pairs, from + 1) : from + 1;
      siftRun(row, from, to, codes[from]);
    }
    if (row % SIDE === SIDE - 1) swaths.close();
  }

  // The grid's two outermost rows, far into Canada and Mexico, have no window and are left out.
  await eachRow((codes, row) => {
    rows[row % WINDOW].set(codes);
    if (row >= WINDOW - 1) sift(row - REACH);
  });
  return { blocks: swaths.close(), dropped: dropped + impossible };
}

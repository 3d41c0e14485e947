import { LEAST_VALUE, MOST_VALUE, NO_RADAR, createSwaths } from './blocks.js';
import { GRID, SIDE, blockOf } from './grid.js';

const MM_A_HUNDREDTH = 0.254;
const NO_COVERAGE_MM = -3;
const NO_ECHO_MM = -1;

// Kinds of cell, below the values that are stored.
const CLEAR = 0;
const FAINT = 2;
const IMPOSSIBLE = 0xffff;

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
  for (const packed of rows) {
    for (let at = Math.max(0, column - REACH); at <= last; at += 1) {
      if (kinds[packed[at]] === CLEAR) clear += 1;
    }
  }
  return clear;
}

/**
 * The blocks to store for a field: hail of half an inch or more, less false echoes, and the cells
 * that no radar saw. A third of the grid is sea that none ever sees, so those are kept only where
 * `asked` has a 1 for their block.
 * @param {ReturnType<typeof import('./grib.js').readField>} field
 */
export async function swathsOf({ bits, mmOf, eachRow }, asked) {
  const kinds = new Uint16Array(2 ** bits).map((_, packed) => kindOf(mmOf(packed)));
  const swaths = createSwaths();
  const rows = Array.from({ length: WINDOW }, () => new Uint16Array(GRID.width));
  let dropped = 0;

  function sift(row) {
    const packed = rows[row % WINDOW];
    for (let column = 0; column < GRID.width; column += 1) {
      const kind = kinds[packed[column]];
      if (kind === CLEAR || kind === FAINT) continue;
      if (kind === IMPOSSIBLE) throw new Error(`it has a size of ${mmOf(packed[column])} mm`);
      if (kind === NO_RADAR) {
        if (asked[blockOf(row, column)]) swaths.raiseCell(row, column, kind);
      } else if (clearAround(rows, kinds, column) > MOST_CLEAR_AROUND) dropped += 1;
      else swaths.raiseCell(row, column, kind);
    }
    if (row % SIDE === SIDE - 1) swaths.close();
  }

  // The grid's two outermost rows, far into Canada and Mexico, have no window and are left out.
  await eachRow((packed, row) => {
    rows[row % WINDOW].set(packed);
    if (row >= WINDOW - 1) sift(row - REACH);
  });
  return { blocks: swaths.close(), dropped };
}

import { pointAt } from '../../core/mercator.js';
import { writePng } from './png.js';

const TILE = 256;

/** A grid is read as square blocks of this many cells a side. */
export const BLOCK = 256;

/** Google's map on iOS ignores a layer's opacity, so it is part of the picture. */
const OPACITY = 190;

/**
 * Along one side of a tile, the grid cell nearest to each pixel's centre, grouped by block.
 * @returns {Map<number, { first: number, cells: number[] }>} the cells of the pixels from `first` on
 */
function cellsByBlock(cellAt) {
  const byBlock = new Map();
  for (let pixel = 0; pixel < TILE; pixel += 1) {
    const cell = Math.round(cellAt((pixel + 0.5) / TILE));
    if (cell < 0) continue;
    const block = Math.floor(cell / BLOCK);
    if (!byBlock.has(block)) byBlock.set(block, { first: pixel, cells: [] });
    byBlock.get(block).cells.push(cell % BLOCK);
  }
  return byBlock;
}

function draw(scanlines, indices, rows, columns) {
  const { cells } = columns;
  rows.cells.forEach((row, down) => {
    const to = (rows.first + down) * (TILE + 1) + 1 + columns.first;
    for (let at = 0; at < cells.length; at += 1)
      scanlines[to + at] = indices[row * BLOCK + cells[at]];
  });
}

/**
 * The web-mercator tile z/x/y of a latitude-longitude grid, as a translucent PNG.
 * @param {object} picture
 * @param {{ north: number, west: number, step: number }} picture.grid its first cell's centre, and
 *   the degrees from cell to cell
 * @param {(across: number, down: number) => Uint8Array | undefined} picture.cellsOf the palette
 *   indices of a block, or none where it is clear
 * @param {Uint8Array} picture.palette red, green and blue for each index
 * @param {number} picture.firstDrawn lower indices are clear
 */
export function gridTile({ grid, cellsOf, palette, firstDrawn }, { z, x, y }) {
  const { step } = grid;
  const inTile = (part) => pointAt((x + part) / 2 ** z, (y + part) / 2 ** z);
  const columns = cellsByBlock((part) => (inTile(part).lon - grid.west) / step);
  const rows = cellsByBlock((part) => (grid.north - inTile(part).lat) / step);

  const scanlines = new Uint8Array((TILE + 1) * TILE);
  for (const [down, blockRows] of rows) {
    for (const [across, blockColumns] of columns) {
      const cells = cellsOf(across, down);
      if (cells) draw(scanlines, cells, blockRows, blockColumns);
    }
  }
  const opacities = new Uint8Array(palette.length / 3).fill(OPACITY, firstDrawn);
  return writePng({ width: TILE, height: TILE, palette, opacities, scanlines });
}

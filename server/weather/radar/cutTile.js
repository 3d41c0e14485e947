import { RADIANS } from '../../../core/geo.js';
import { BLOCK, MOSAIC, TOP_LEVEL, WEAKEST_INDEX, blockKey } from './mosaic.js';
import { writePalettePng } from './palettePng.js';

const TILE = 256;
// Google's map on iOS ignores a layer's opacity, so it is part of the picture.
const OPACITIES = new Uint8Array(256).fill(190, WEAKEST_INDEX);

const lonAt = (share) => share * 360 - 180;
const latAt = (share) => Math.atan(Math.sinh(Math.PI * (1 - 2 * share))) / RADIANS;

/**
 * Along one side of a tile, the grid cell nearest to each pixel's centre, grouped by block.
 * @returns {Map<number, { pixel: number, cell: number }[]>}
 */
function cellsByBlock(cellAt) {
  const byBlock = new Map();
  for (let pixel = 0; pixel < TILE; pixel += 1) {
    const cell = Math.round(cellAt((pixel + 0.5) / TILE));
    if (cell < 0) continue;
    const block = Math.floor(cell / BLOCK);
    if (!byBlock.has(block)) byBlock.set(block, []);
    byBlock.get(block).push({ pixel, cell: cell % BLOCK });
  }
  return byBlock;
}

/** The web-mercator tile z/x/y of an open frame file, as a PNG. */
export function cutTile({ palette, cellsOf }, { z, x, y }) {
  // At this level a cell is still under half a pixel wide.
  const level = Math.max(0, TOP_LEVEL - z);
  const step = MOSAIC.step * 2 ** level;
  const columns = cellsByBlock((part) => (lonAt((x + part) / 2 ** z) - MOSAIC.west) / step);
  const rows = cellsByBlock((part) => (MOSAIC.north - latAt((y + part) / 2 ** z)) / step);

  const scanlines = new Uint8Array((TILE + 1) * TILE);
  for (const [down, blockRows] of rows) {
    for (const [across, blockColumns] of columns) {
      const cells = cellsOf(blockKey(level, across, down));
      if (!cells) continue;
      for (const row of blockRows) {
        const from = row.cell * BLOCK;
        const to = row.pixel * (TILE + 1) + 1;
        for (const { pixel, cell } of blockColumns) scanlines[to + pixel] = cells[from + cell];
      }
    }
  }
  const opacities = OPACITIES.subarray(0, palette.length / 3);
  return writePalettePng({ width: TILE, height: TILE, palette, opacities, scanlines });
}

import { gridTile } from '../../tiles/gridTile.js';
import { MOSAIC, TOP_LEVEL, WEAKEST_INDEX, blockKey } from './mosaic.js';

/** The web-mercator tile z/x/y of an open frame file, as a PNG. */
export function cutTile(frame, tile) {
  // At this level a cell is still under half a pixel wide.
  const level = Math.max(0, TOP_LEVEL - tile.z);
  const cellsOf = (across, down) => frame.cellsOf(blockKey(level, across, down));
  const grid = { ...MOSAIC, step: MOSAIC.step * 2 ** level };
  return gridTile({ grid, cellsOf, palette: frame.palette, firstDrawn: WEAKEST_INDEX }, tile);
}

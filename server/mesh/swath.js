// One day's swath, as map tiles and as cells.
import { SWATH_SCALE } from '../../core/radarHail.js';
import { BLOCK, gridTile } from '../tiles/gridTile.js';
import { LEAST_VALUE, MOST_VALUE } from './blocks.js';
import { GRID, cellsWithin, latOfRow, lonOfColumn } from './grid.js';

const CELLS_REACH_MI = 8;

/** The first zoom at which a cell is wider than a pixel. */
const FULL_ZOOM = 8;

const PALETTE = Buffer.from(
  `000000${SWATH_SCALE.map(({ color }) => color.slice(1)).join('')}`,
  'hex',
);
const INDEX_BY_VALUE = new Uint8Array(MOST_VALUE + 1);
SWATH_SCALE.forEach(({ fromIn }, step) => INDEX_BY_VALUE.fill(step + 1, fromIn * 100));

export function swathTile(reader, day, tile) {
  // From further out, cells are merged until they are wider than a pixel, and each shows the
  // largest of its hail, so that no swath falls between two pixels.
  const level = Math.max(0, FULL_ZOOM - tile.z);
  const side = BLOCK << level;
  const half = (1 << level) >> 1;

  function cellsOf(across, down) {
    const [top, left] = [down * side - half, across * side - half];
    if (top >= GRID.height || left >= GRID.width) return undefined;
    let cells;
    const box = { top, left, bottom: top + side - 1, right: left + side - 1 };
    reader.eachCellOfDay(day, box, (row, column, value) => {
      if (row < top || row > box.bottom || column < left || column > box.right) return;
      const at = ((row - top) >> level) * BLOCK + ((column - left) >> level);
      cells ??= new Uint8Array(BLOCK * BLOCK);
      if (INDEX_BY_VALUE[value] > cells[at]) cells[at] = INDEX_BY_VALUE[value];
    });
    return cells;
  }

  return gridTile({ grid: GRID, level, cellsOf, palette: PALETTE, firstDrawn: 1 }, tile);
}

/** The cells with hail around a point, north to south and west to east. */
export function swathCells(reader, day, point) {
  const near = cellsWithin(point, CELLS_REACH_MI);
  const columns = near.map(({ column }) => column);
  const box = {
    top: near[0].row,
    bottom: near.at(-1).row,
    left: Math.min(...columns),
    right: Math.max(...columns),
  };
  const values = new Map();
  reader.eachCellOfDay(day, box, (row, column, value) =>
    values.set(row * GRID.width + column, value),
  );
  return near.flatMap(({ row, column }) => {
    const value = values.get(row * GRID.width + column);
    if (!(value >= LEAST_VALUE)) return [];
    return [{ lat: latOfRow(row), lon: lonOfColumn(column), inches: value / 100 }];
  });
}

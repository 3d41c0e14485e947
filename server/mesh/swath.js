// One day's swath, as map tiles and as cells.
import { boundsWithinMiles, pointAt } from '../../core/mercator.js';
import { SWATH_SCALE } from '../../core/radarHail.js';
import { BLOCK, gridTile } from '../tiles/gridTile.js';
import { LEAST_VALUE, MOST_VALUE } from './blocks.js';
import { GRID, boxOf, cellsWithin, latOfRow, lonOfColumn } from './grid.js';
import { OVERVIEW_LEVEL } from './overview.js';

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
  const step = GRID.step * 2 ** level;
  const inward = (step - GRID.step) / 2;
  const grid = { step, north: GRID.north - inward, west: GRID.west + inward };

  const corner = (part) => pointAt((tile.x + part) / 2 ** tile.z, (tile.y + part) / 2 ** tile.z);
  const [first, last] = [corner(0), corner(1)];
  const box = boxOf({
    north: first.lat + step,
    south: last.lat - step,
    west: first.lon - step,
    east: last.lon + step,
  });

  const pictures = [];
  const eachValue = level < OVERVIEW_LEVEL ? reader.eachCellOfDay : reader.eachSquareOfDay;
  eachValue(day, box, (row, column, value) => {
    const down = row >> level;
    const across = column >> level;
    const band = (pictures[Math.floor(down / BLOCK)] ??= []);
    const cells = (band[Math.floor(across / BLOCK)] ??= new Uint8Array(BLOCK * BLOCK));
    const at = (down % BLOCK) * BLOCK + (across % BLOCK);
    if (INDEX_BY_VALUE[value] > cells[at]) cells[at] = INDEX_BY_VALUE[value];
  });
  const cellsOf = (across, down) => pictures[down]?.[across];
  return gridTile({ grid, cellsOf, palette: PALETTE, firstDrawn: 1 }, tile);
}

/** The cells with hail around a point, north to south and west to east. */
export function swathCells(reader, day, point) {
  const box = boxOf(boundsWithinMiles(point, CELLS_REACH_MI));
  const values = new Map();
  reader.eachCellOfDay(day, box, (row, column, value) =>
    values.set(row * GRID.width + column, value),
  );
  return cellsWithin(point, CELLS_REACH_MI).flatMap(({ row, column }) => {
    const value = values.get(row * GRID.width + column);
    if (!(value >= LEAST_VALUE)) return [];
    return [{ lat: latOfRow(row), lon: lonOfColumn(column), inches: value / 100 }];
  });
}

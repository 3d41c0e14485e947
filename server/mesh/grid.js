// NOAA's MRMS grid, and the blocks in which we keep it.
import { haversineMi } from '../../core/geo.js';
import { boundsWithinMiles } from '../../core/mercator.js';

/** `north` and `west` are the centre of the first cell. Rows run south, and columns east. */
export const GRID = { width: 7000, height: 3500, north: 54.995, west: -129.995, step: 0.01 };

// In whole ten-thousandths of a degree, so that a point on a cell's edge always falls the same way.
const PARTS = 10_000;
const parts = (degrees) => Math.round(degrees * PARTS);
const STEP = parts(GRID.step);

export const rowAt = (lat) => Math.floor((parts(GRID.north) - parts(lat)) / STEP + 0.5);
export const columnAt = (lon) => Math.floor((parts(lon) - parts(GRID.west)) / STEP + 0.5);
export const latOfRow = (row) => (parts(GRID.north) - row * STEP) / PARTS;
export const lonOfColumn = (column) => (parts(GRID.west) + column * STEP) / PARTS;

/** The rows and columns that bounds in degrees reach. */
export const boxOf = ({ north, south, west, east }) => ({
  top: rowAt(north),
  bottom: rowAt(south),
  left: columnAt(west),
  right: columnAt(east),
});

/** The cells whose centre lies within `miles` of a point. */
export function cellsWithin(point, miles) {
  const { top, bottom, left, right } = boxOf(boundsWithinMiles(point, miles));
  const cells = [];
  for (let row = top; row <= bottom; row += 1) {
    for (let column = left; column <= right; column += 1) {
      const away = haversineMi(point.lat, point.lon, latOfRow(row), lonOfColumn(column));
      if (away <= miles) cells.push({ row, column });
    }
  }
  return cells;
}

export const SIDE = 16;
export const BLOCKS_ACROSS = Math.ceil(GRID.width / SIDE);
export const BLOCK_COUNT = BLOCKS_ACROSS * Math.ceil(GRID.height / SIDE);

export const blockOf = (row, column) => (row >> 4) * BLOCKS_ACROSS + (column >> 4);
export const placeInBlock = (row, column) => (row & 15) * SIDE + (column & 15);
export const rowOf = (block, place) => Math.floor(block / BLOCKS_ACROSS) * SIDE + (place >> 4);
export const columnOf = (block, place) => (block % BLOCKS_ACROSS) * SIDE + (place & 15);

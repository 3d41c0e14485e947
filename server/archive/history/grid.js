import { COVERAGE_BOX, MILES_PER_DEGREE, RADIANS, haversineMi } from '../../../core/geo.js';

const CELLS_A_DEGREE = 10;
const { south, north, west, east } = COVERAGE_BOX;
const ROWS = Math.ceil((north - south) * CELLS_A_DEGREE) + 1;
const COLUMNS = Math.ceil((east - west) * CELLS_A_DEGREE) + 1;
const CELLS = ROWS * COLUMNS;
const NUMBERS_A_POINT = 4;

const clamp = (value, count) => Math.max(0, Math.min(count - 1, Math.floor(value)));
const rowOf = (lat) => clamp((lat - south) * CELLS_A_DEGREE, ROWS);
const columnOf = (lon) => clamp((lon - west) * CELLS_A_DEGREE, COLUMNS);
const cellOf = (points, at) => rowOf(points[at + 1]) * COLUMNS + columnOf(points[at + 2]);

/**
 * A grid over the country. Points are stored by cell, so a row of cells is one run of memory, and
 * a `slot` is a point's position in each of the arrays.
 * @param {{ day: number, points: ArrayLike<number> }[]} stormDays `day` counts from 1970, and
 *   `points` has each one's row id, latitude, longitude and hail size (or 0) in turn
 */
export function buildGrid(stormDays) {
  const cellStarts = new Uint32Array(CELLS + 1);
  for (const { points } of stormDays) {
    for (let at = 0; at < points.length; at += NUMBERS_A_POINT) {
      cellStarts[cellOf(points, at) + 1] += 1;
    }
  }
  for (let cell = 0; cell < CELLS; cell += 1) cellStarts[cell + 1] += cellStarts[cell];
  const [rowIds, days] = [0, 1].map(() => new Uint32Array(cellStarts[CELLS]));
  const [lats, lons, sizes] = [0, 1, 2].map(() => new Float64Array(cellStarts[CELLS]));
  const nextFree = cellStarts.slice();
  for (const { day, points } of stormDays) {
    for (let at = 0; at < points.length; at += NUMBERS_A_POINT) {
      const slot = nextFree[cellOf(points, at)]++;
      rowIds[slot] = points[at];
      lats[slot] = points[at + 1];
      lons[slot] = points[at + 2];
      sizes[slot] = points[at + 3];
      days[slot] = day;
    }
  }
  return { cellStarts, rowIds, lats, lons, sizes, days };
}

/** Calls `visit(first, end)` for runs of slots that between them hold every point within `miles`. */
export function eachRunAround({ cellStarts }, lat, lon, miles, visit) {
  const tall = (miles / MILES_PER_DEGREE) * 1.001;
  const wide = tall / Math.cos(Math.min(lat + tall, 89) * RADIANS);
  const [firstColumn, lastColumn] = [columnOf(lon - wide), columnOf(lon + wide)];
  for (let row = rowOf(lat - tall), last = rowOf(lat + tall); row <= last; row += 1) {
    visit(cellStarts[row * COLUMNS + firstColumn], cellStarts[row * COLUMNS + lastColumn + 1]);
  }
}

/** @returns {{ grid: object, slot: number, miles: number }[]} */
export function pointsWithin(grid, { lat, lon }, reachMi) {
  const found = [];
  eachRunAround(grid, lat, lon, reachMi, (first, end) => {
    for (let slot = first; slot < end; slot += 1) {
      const miles = haversineMi(lat, lon, grid.lats[slot], grid.lons[slot]);
      if (miles <= reachMi) found.push({ grid, slot, miles });
    }
  });
  return found;
}

/** Of points equally near, the newest and then the largest. Undefined if the grids are empty. */
export function nearestPoint(grids, point) {
  let found = [];
  for (let miles = 10; !found.length && grids.some(({ days }) => days.length); miles *= 2) {
    found = grids.flatMap((grid) => pointsWithin(grid, point, miles));
  }
  const higher = (name, a, b) => b.grid[name][b.slot] - a.grid[name][a.slot];
  return found.sort(
    (a, b) => a.miles - b.miles || higher('days', a, b) || higher('sizes', a, b),
  )[0];
}

import { COVERAGE_BOX, MILES_PER_DEGREE, RADIANS, RINGS_MI, haversineMi } from '../../core/geo.js';
import { createRingTally } from './ringTally.js';

// A grid over the country. Points are stored by cell, so a row of cells is one run of memory.
const CELLS_A_DEGREE = 10;
const { south, north, west, east } = COVERAGE_BOX;
const ROWS = Math.ceil((north - south) * CELLS_A_DEGREE) + 1;
const COLUMNS = Math.ceil((east - west) * CELLS_A_DEGREE) + 1;
const CELLS = ROWS * COLUMNS;

const REACH_DEG = (RINGS_MI.at(-1) / MILES_PER_DEGREE) * 1.001;
const [NEAR_MI, MIDDLE_MI, FAR_MI] = RINGS_MI;
/** Over 5 miles a flat map errs by far less than this. */
const DOUBT_MI = 0.001;

const clamp = (value, count) => Math.max(0, Math.min(count - 1, Math.floor(value)));
const rowOf = (lat) => clamp((lat - south) * CELLS_A_DEGREE, ROWS);
const columnOf = (lon) => clamp((lon - west) * CELLS_A_DEGREE, COLUMNS);

const INDEX_ARRAYS = {
  cellStarts: Uint32Array,
  lats: Float64Array,
  lons: Float64Array,
  sizes: Float64Array,
  days: Int32Array,
  rowIds: Uint32Array,
};

const withTally = (arrays) => ({ ...arrays, tally: createRingTally(arrays) });

/**
 * @param {[rowId: number, lat: number, lon: number, sizeIn: number | null, day: number][]} points
 *   `day` counts storm days from 1970
 */
export function buildHailIndex(points) {
  const index = Object.fromEntries(
    Object.entries(INDEX_ARRAYS).map(([name, Type]) => [
      name,
      new Type(name === 'cellStarts' ? CELLS + 1 : points.length),
    ]),
  );
  const cells = points.map(([, lat, lon]) => rowOf(lat) * COLUMNS + columnOf(lon));
  for (const cell of cells) index.cellStarts[cell + 1] += 1;
  for (let cell = 0; cell < CELLS; cell += 1) index.cellStarts[cell + 1] += index.cellStarts[cell];
  const nextFree = index.cellStarts.slice();
  points.forEach(([rowId, lat, lon, sizeIn, day], at) => {
    const slot = nextFree[cells[at]]++;
    index.rowIds[slot] = rowId;
    index.lats[slot] = lat;
    index.lons[slot] = lon;
    index.sizes[slot] = sizeIn ?? 0;
    index.days[slot] = day;
  });
  return withTally(index);
}

/** @returns {[name: string, bytes: Buffer][]} */
export const packHailIndex = (index) =>
  Object.keys(INDEX_ARRAYS).map((name) => [name, Buffer.from(index[name].buffer)]);

export function unpackHailIndex(packed) {
  const arrayOf = (name, bytes) => new INDEX_ARRAYS[name](new Uint8Array(bytes).buffer);
  return withTally(Object.fromEntries(packed.map(([name, bytes]) => [name, arrayOf(name, bytes)])));
}

const isOnARing = (miles) =>
  Math.abs(miles - NEAR_MI) < DOUBT_MI ||
  Math.abs(miles - MIDDLE_MI) < DOUBT_MI ||
  Math.abs(miles - FAR_MI) < DOUBT_MI;

/**
 * The storm days with hail within 5 miles, newest first. Distances are taken on a flat map, which
 * is quick, and by the haversine formula wherever the difference could change a ring.
 * @returns {{ day: number, max1: number, max3: number, max5: number, slots: number[] }[]}
 *   a maximum is 0 where no report gives a size; `slots` are positions in the index's arrays
 */
export function hailDaysAround({ cellStarts, lats, lons, tally }, lat, lon) {
  const cos = Math.cos(lat * RADIANS);
  const shrink = (Math.sin(lat * RADIANS) * RADIANS) / 2;
  const firstColumn = columnOf(lon - REACH_DEG / cos);
  const lastColumn = columnOf(lon + REACH_DEG / cos);
  for (let row = rowOf(lat - REACH_DEG), last = rowOf(lat + REACH_DEG); row <= last; row += 1) {
    const end = cellStarts[row * COLUMNS + lastColumn + 1];
    for (let slot = cellStarts[row * COLUMNS + firstColumn]; slot < end; slot += 1) {
      const northward = lats[slot] - lat;
      const eastward = (lons[slot] - lon) * (cos - shrink * northward);
      const squared = northward * northward + eastward * eastward;
      if (squared > REACH_DEG * REACH_DEG) continue;
      const flat = Math.sqrt(squared) * MILES_PER_DEGREE;
      const miles = isOnARing(flat) ? haversineMi(lat, lon, lats[slot], lons[slot]) : flat;
      tally.add(slot, miles);
    }
  }
  return tally.takeDays();
}

import { distanceMi, haversineMi } from '../../core/geo.js';
import { boundsOf, boundsWithinMiles, centerOf, overlaps } from '../../core/mercator.js';
import { GRID, boxOf, columnAt, rowAt } from '../mesh/grid.js';

/** A report counts for an area within this of any range's middle. */
const REPORT_REACH_MI = 1;

const keyOf = (row, column) => row * GRID.width + column;

/**
 * Where a ZIP's address ranges lie: their middles, filed under radar's cells.
 * @typedef {object} Footprint
 * @property {number} count
 * @property {object} bounds
 * @property {Map<number, { row, column, weight, middles: number[] }>} cells each weighs as many as
 *   it has ranges, whose latitudes and longitudes come in turn
 *
 * @param {(visit: (lat: number, lon: number) => void) => void} eachRange
 * @returns {Footprint}
 */
export function footprintOf(eachRange) {
  const cells = new Map();
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  let count = 0;
  eachRange((lat, lon) => {
    const row = rowAt(lat);
    const column = columnAt(lon);
    let cell = cells.get(keyOf(row, column));
    if (!cell) cells.set(keyOf(row, column), (cell = { row, column, weight: 0, middles: [] }));
    cell.middles.push(lat, lon);
    cell.weight += 1;
    count += 1;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  });
  return { count, bounds, cells };
}

function comesNear(footprints, { lat, lon }) {
  const reach = boundsWithinMiles({ lat, lon }, REPORT_REACH_MI);
  const { top, bottom, left, right } = boxOf(reach);
  return footprints.some(({ bounds, cells }) => {
    if (!overlaps(bounds, reach)) return false;
    for (let row = top; row <= bottom; row += 1) {
      for (let column = left; column <= right; column += 1) {
        const middles = cells.get(keyOf(row, column))?.middles;
        for (let at = 0; at < middles?.length; at += 2) {
          if (haversineMi(lat, lon, middles[at], middles[at + 1]) <= REPORT_REACH_MI) return true;
        }
      }
    }
    return false;
  });
}

const NOWHERE = { center: { lat: 0, lon: 0 }, reachMi: 0, holds: () => false };

/** Footprints as one area, with its `cells` as radar takes them and its `region` as the archive does. */
export function together(footprints) {
  const held = footprints.filter(({ count }) => count > 0);
  if (held.length === 0) return { count: 0, bounds: null, cells: [], region: NOWHERE };
  const bounds = boundsOf(
    held.flatMap(({ bounds: { south, north, west, east } }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]),
  );
  const center = centerOf(bounds);
  const reachMi = distanceMi(center, { lat: bounds.south, lon: bounds.west }) + 2 * REPORT_REACH_MI;
  return {
    count: held.reduce((sum, { count }) => sum + count, 0),
    bounds,
    cells: held.flatMap(({ cells }) => [...cells.values()]),
    region: { center, reachMi, holds: (spot) => comesNear(held, spot) },
  };
}

import { distanceMi, haversineMi } from '../../core/geo.js';
import { boundsWithinMiles, centerOf } from '../../core/mercator.js';
import { GRID, boxOf, columnAt, rowAt } from '../mesh/grid.js';

/** A report counts for an area within this of any range's middle. */
const REPORT_REACH_MI = 1;

const keyOf = (row, column) => row * GRID.width + column;

/** Where an area's address ranges lie: their middles, filed under radar's cells. */
export class Footprint {
  count = 0;
  bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  /** Each cell's latitudes and longitudes, in turn. */
  #middles = new Map();

  add = (lat, lon) => {
    const key = keyOf(rowAt(lat), columnAt(lon));
    const inCell = this.#middles.get(key);
    if (inCell) inCell.push(lat, lon);
    else this.#middles.set(key, [lat, lon]);
    this.count += 1;
    const { bounds } = this;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
  };

  /** Each weighs as many as it has ranges. */
  cells() {
    return Array.from(this.#middles, ([key, { length }]) => ({
      row: Math.floor(key / GRID.width),
      column: key % GRID.width,
      weight: length / 2,
    }));
  }

  /** Where its reports lie, as the archive takes a region. */
  region() {
    if (this.count === 0) return { center: { lat: 0, lon: 0 }, reachMi: 0, holds: () => false };
    const { south, west } = this.bounds;
    const center = centerOf(this.bounds);
    const reachMi = distanceMi(center, { lat: south, lon: west }) + 2 * REPORT_REACH_MI;
    return { center, reachMi, holds: (spot) => this.#comesNear(spot) };
  }

  #comesNear({ lat, lon }) {
    const isNearIn = (row, column) => {
      const middles = this.#middles.get(keyOf(row, column)) ?? [];
      for (let at = 0; at < middles.length; at += 2) {
        if (haversineMi(lat, lon, middles[at], middles[at + 1]) <= REPORT_REACH_MI) return true;
      }
      return false;
    };
    // Most reports in a town are settled by the first range of their own cell.
    if (isNearIn(rowAt(lat), columnAt(lon))) return true;
    const { top, bottom, left, right } = boxOf(boundsWithinMiles({ lat, lon }, REPORT_REACH_MI));
    for (let row = top; row <= bottom; row += 1) {
      for (let column = left; column <= right; column += 1) if (isNearIn(row, column)) return true;
    }
    return false;
  }
}

import { pointsWithin } from './grid.js';
import { spotAt, stormDayAt } from './sightings.js';

/**
 * The hail reports in a region, of one storm day or of all, as StormReports in order of time.
 * @param {{ center: object, reachMi: number, holds(spot: object): boolean }} region which lies
 *   within `reachMi` of its `center`
 */
export function hailIn({ layers, recordsOf }, { center, reachMi, holds }, stormDay) {
  const rowIds = layers
    .flatMap(({ hail }) => pointsWithin(hail, center, reachMi))
    .filter(({ grid, slot }) => !stormDay || stormDayAt(grid.days[slot]) === stormDay)
    .filter(({ grid, slot }) => holds(spotAt(grid, slot)))
    .map(({ grid, slot }) => grid.rowIds[slot]);
  return recordsOf(rowIds)
    .map((record) => JSON.parse(record))
    .sort((a, b) => (a.occurredAtUtc + a.id < b.occurredAtUtc + b.id ? -1 : 1));
}

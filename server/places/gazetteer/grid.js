import { MILES_PER_DEGREE, RADIANS, distanceMi } from '../../../core/geo.js';

const CELL_DEGREES = 0.25;
const step = (degrees) => Math.floor(degrees / CELL_DEGREES);
const cellAt = (row, column) => row * 10_000 + column;

/** Adds `item` to the list that `map` keeps under `key`. */
export function addTo(map, key, item) {
  const list = map.get(key);
  if (list) list.push(item);
  else map.set(key, [item]);
}

/** Node 20 has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** @returns {(point: object, miles: number) => object[]} the places within reach, nearest first */
export function indexByLocation(places) {
  const cells = groupBy(places, ({ lat, lon }) => cellAt(step(lat), step(lon)));

  return (point, miles) => {
    const height = miles / MILES_PER_DEGREE;
    const width = height / Math.cos(point.lat * RADIANS);
    const found = [];
    for (let row = step(point.lat - height); row <= step(point.lat + height); row += 1) {
      for (let column = step(point.lon - width); column <= step(point.lon + width); column += 1) {
        for (const place of cells.get(cellAt(row, column)) ?? []) {
          const away = distanceMi(point, place);
          if (away <= miles) found.push({ place, away });
        }
      }
    }
    return found.sort((a, b) => a.away - b.away).map(({ place }) => place);
  };
}

/** The item with the lowest measure; undefined for none. */
export function leastBy(items, measure) {
  let best;
  let least = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < least) [best, least] = [item, value];
  }
  return best;
}

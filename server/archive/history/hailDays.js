import { jsonObject } from '../../jsonText.js';
import { nearestPoint } from './grid.js';
import { nearestFirst, sightingJson, sightingOf, spotAt, stormDayAt } from './sightings.js';

function sightingsAt(grid, slots, recordsOf, point) {
  const records = recordsOf(slots.map((slot) => grid.rowIds[slot]));
  return slots.map((slot, at) => sightingOf(records[at], point, spotAt(grid, slot)));
}

function rowsOf({ hail, preliminary }, days, recordsOf, point) {
  const sightings = sightingsAt(
    hail,
    days.flatMap(({ slots }) => slots),
    recordsOf,
    point,
  );
  return days.map(({ day, max1, max3, max5, slots }) => ({
    stormDay: stormDayAt(day),
    max1: max1 || null,
    max3: max3 || null,
    max5: max5 || null,
    preliminary,
    reports: nearestFirst(sightings.splice(0, slots.length)),
  }));
}

/** The wanted storm days with hail within 5 miles, newest first, and whether any day at all has. */
export function hailDays({ layers, recordsOf }, point, isWanted) {
  const found = layers.map(({ hailRingsAround }) => hailRingsAround(point.lat, point.lon));
  const rows = found
    .map((days) => days.filter(({ day }) => isWanted(day)))
    .flatMap((days, at) => rowsOf(layers[at], days, recordsOf, point))
    .sort((a, b) => (a.stormDay < b.stormDay ? 1 : -1))
    .map(jsonObject);
  return { rows, hasHail: found.some((days) => days.length > 0) };
}

/** Null only if the archive holds no hail at all. */
export function nearestHail({ layers, recordsOf }, point) {
  const { grid, slot } =
    nearestPoint(
      layers.map(({ hail }) => hail),
      point,
    ) ?? {};
  return grid ? sightingJson(sightingsAt(grid, [slot], recordsOf, point)[0]) : null;
}

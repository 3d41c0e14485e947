import { jsonObject } from '../../jsonText.js';
import { nearestSlot } from './grid.js';
import { nearestFirst, sightingJson, sightingOf, spotAt, stormDayAt } from './sightings.js';

function hailSightings({ grids: { hail }, recordsOf }, point, slots) {
  const records = recordsOf(slots.map((slot) => hail.rowIds[slot]));
  return slots.map((slot, at) => sightingOf(records[at], point, spotAt(hail, slot)));
}

/** The storm days with hail within 5 miles, newest first. */
export function hailDays(index, point) {
  const days = index.hailRingsAround(point.lat, point.lon);
  const sightings = hailSightings(
    index,
    point,
    days.flatMap(({ slots }) => slots),
  );
  return days.map(({ day, max1, max3, max5, slots }) =>
    jsonObject({
      stormDay: stormDayAt(day),
      max1: max1 || null,
      max3: max3 || null,
      max5: max5 || null,
      preliminary: index.preliminaryDays.has(day),
      reports: nearestFirst(sightings.splice(0, slots.length)),
    }),
  );
}

/** Null only if the archive holds no hail at all. */
export function nearestHail(index, point) {
  const slot = nearestSlot(index.grids.hail, point);
  return slot === undefined ? null : sightingJson(hailSightings(index, point, [slot])[0]);
}

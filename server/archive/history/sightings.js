import { DAY_MS, utcDateOf } from '../../../core/dates.js';
import { bearingDeg, distanceMi } from '../../../core/geo.js';
import { jsonList, jsonWith } from '../../jsonText.js';

/** The date of a grid's `day`. */
export const stormDayAt = (day) => utcDateOf(day * DAY_MS);

/** Whether a grid's `day` is among the storm days of a period, which may be open at either end. */
export function dayFilter({ from, to } = {}) {
  const first = from ? Date.parse(from) / DAY_MS : 0;
  const last = to ? Date.parse(to) / DAY_MS : Infinity;
  return (day) => first <= day && day <= last;
}

export const spotAt = ({ lats, lons }, slot) => ({ lat: lats[slot], lon: lons[slot] });

/** A stored report as seen from `point`. The `fields` are those that a history adds to it. */
export const sightingOf = (record, point, spot) => ({
  record,
  fields: { distanceMi: distanceMi(point, spot), bearingDeg: bearingDeg(point, spot) },
});

export const sightingJson = ({ record, fields }) => jsonWith(record, fields);

export const nearestFirst = (sightings) =>
  jsonList(
    sightings
      .sort((a, b) => a.fields.distanceMi - b.fields.distanceMi || (a.record < b.record ? -1 : 1))
      .map(sightingJson),
  );

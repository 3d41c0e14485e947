import { DAY_MS, utcDateOf } from '../../core/dates.js';
import { bearingDeg, distanceMi } from '../../core/geo.js';
import { hailDaysAround } from './hailIndex.js';

function reportsJson(index, point, slots, records) {
  return slots
    .map((slot, at) => {
      const spot = { lat: index.lats[slot], lon: index.lons[slot] };
      return { record: records[at], miles: distanceMi(point, spot), spot };
    })
    .sort((a, b) => a.miles - b.miles || (a.record < b.record ? -1 : 1))
    .map(
      ({ record, miles, spot }) =>
        `${record.slice(0, -1)},"distanceMi":${miles},"bearingDeg":${bearingDeg(point, spot)}}`,
    )
    .join();
}

/**
 * A point's history rows, each as JSON. Reports are stored as the JSON that is served, and to
 * parse them only to write them out again would take longer than all the rest of the request.
 * @param {(rowIds: number[]) => string[]} recordsOf
 */
export function historyRowsJson(index, point, recordsOf) {
  const days = hailDaysAround(index, point.lat, point.lon);
  const records = recordsOf(days.flatMap(({ slots }) => slots.map((slot) => index.rowIds[slot])));
  return days.map(({ day, max1, max3, max5, slots }) => {
    const own = records.splice(0, slots.length);
    const summary = JSON.stringify({
      stormDay: utcDateOf(day * DAY_MS),
      max1: max1 || null,
      max3: max3 || null,
      max5: max5 || null,
      // Inside a comment the quotes would be escaped, so this can only match the field.
      preliminary: own[0].includes('"preliminary":true'),
    });
    return `${summary.slice(0, -1)},"reports":[${reportsJson(index, point, slots, own)}]}`;
  });
}

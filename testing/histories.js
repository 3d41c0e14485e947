// Histories as /history gives them, for tests of the rules, the screen and the PDF.
import { addDays } from '../core/dates.js';
import { RINGS_MI } from '../core/geo.js';

export const HOUSE = {
  label: '412 Maple St, Norman, OK',
  lat: 35.2226,
  lon: -97.4395,
  precision: 'address',
};

export const WHOLE_COVERAGE = {
  finalThrough: '2025-02-27',
  preliminaryThrough: '2025-06-01',
  updatedAt: '2025-06-01T18:00:00.000Z',
  gaps: [],
  sample: false,
};

export const FETCHED_AT = Date.parse(WHOLE_COVERAGE.updatedAt);

/** Each of `given` overrides fields of a 1-inch report 2 miles north-east; give the nearest first. */
export function historyRow(stormDay, given = [{}]) {
  const reports = given.map((fields, index) => ({
    id: `${stormDay}-${index}`,
    type: 'hail',
    occurredAtUtc: `${stormDay}T22:00:00.000Z`,
    stormDay,
    localDate: stormDay,
    localTimeLabel: '5:00 PM CDT',
    sizeIn: 1,
    windMph: null,
    lat: HOUSE.lat + 0.02,
    lon: HOUSE.lon + 0.025,
    county: 'Cleveland',
    state: 'OK',
    comment: '',
    source: 'NCEI',
    preliminary: false,
    recordNumber: `${stormDay.replaceAll('-', '').slice(2)}${String(index).padStart(3, '0')}`,
    distanceMi: 2,
    bearingDeg: 45,
    ...fields,
  }));
  const [max1, max3, max5] = RINGS_MI.map((ring) => {
    const inside = reports.filter(({ distanceMi }) => distanceMi <= ring);
    return Math.max(0, ...inside.map(({ sizeIn }) => sizeIn)) || null;
  });
  return { stormDay, max1, max3, max5, preliminary: reports[0].preliminary, reports };
}

/** `count` rows, newest first, with one to four reports each. */
export const manyRows = (count) =>
  Array.from({ length: count }, (_, index) =>
    historyRow(
      addDays('2025-02-01', -18 * index),
      Array.from({ length: 1 + (index % 4) }, (_, at) => ({
        sizeIn: 0.75 + ((index + at) % 9) / 4,
        distanceMi: 0.4 + (index % 7) * 0.4 + at * 0.7,
        bearingDeg: (index * 47 + at * 90) % 360,
      })),
    ),
  );

export const historyOf = (rows, coverage, fetchedAt = FETCHED_AT) => ({
  rows,
  coverage: { ...WHOLE_COVERAGE, ...coverage },
  fetchedAt,
});

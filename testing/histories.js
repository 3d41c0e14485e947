// Replies of /history, and Histories made of them, for tests of the rules, the screen and the PDF.
import { addDays } from '../core/dates.js';
import { RINGS_MI } from '../core/geo.js';
import { historyOf } from '../core/history/days.js';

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

const WHOLE_RADAR = { from: '2020-10-14', through: '2025-06-01', gaps: [] };

/** A tornado's fields, for `windRow`. */
export const TORNADO = {
  type: 'tornado',
  windMph: null,
  windBasis: null,
  rating: 'EF2',
  endLat: HOUSE.lat + 0.05,
  endLon: HOUSE.lon + 0.1,
};

/** One of `windDays`. Each of `given` overrides fields of a measured 60 mph gust 2 miles north-east. */
export function windRow(stormDay, given = [{}]) {
  const gust = { type: 'wind', sizeIn: null, windMph: 60, windBasis: 'measured', rating: null };
  const reports = historyRow(stormDay, given).reports.map((report, index) => ({
    ...report,
    ...gust,
    id: `wind-${report.id}`,
    recordNumber: `9${report.recordNumber}`,
    endLat: null,
    endLon: null,
    ...given[index],
  }));
  return {
    stormDay,
    maxWindMph: Math.max(0, ...reports.map(({ windMph }) => windMph)) || null,
    nearestTornadoMi: reports.find(({ type }) => type === 'tornado')?.distanceMi ?? null,
    reports,
  };
}

/** One of `radar.days`. */
export const radarRow = (stormDay, atPin = 1.4, max1 = atPin) => ({
  stormDay,
  atPin,
  max1,
  preliminary: false,
});

/**
 * A whole reply of /history for HOUSE, from `historyRow`s, `windRow`s and `radarRow`s.
 * `coverage` and `radarCoverage` override single fields, and the rest the reply's own.
 */
export const replyWith = ({
  hail = [],
  wind = [],
  radar = [],
  coverage,
  radarCoverage,
  ...rest
} = {}) => ({
  rows: hail,
  coverage: { ...WHOLE_COVERAGE, lacksTracks: false, loading: null, ...coverage },
  windDays: wind,
  radar: { days: radar, ...WHOLE_RADAR, ...radarCoverage },
  zone: 'America/Chicago',
  locality: { town: 'Norman', county: 'Cleveland', state: 'OK' },
  nearestHail: null,
  ...rest,
});

/** The History of `replyWith(parts)`. */
export const historyWith = ({ fetchedAt = FETCHED_AT, ...parts } = {}) =>
  historyOf(replyWith(parts), fetchedAt);

/** A History as release 0.1.0 saved it: hail reports and their coverage alone. */
export const hailOnlyHistory = (rows, coverage, fetchedAt = FETCHED_AT) =>
  historyOf({ rows, coverage: { ...WHOLE_COVERAGE, ...coverage } }, fetchedAt);

import * as v from 'valibot';
import { COVERAGE, DAY, FIGURE, RANGES } from '../packedReports';

export const RADAR_COVERAGE = v.object({ from: DAY, through: v.nullable(DAY), gaps: RANGES });
const POINT = { lat: v.number(), lon: v.number() };
const ABOUT = { label: v.string(), zips: v.array(v.string()), rangeCount: v.number() };
const FETCH = { fetchedAt: v.number(), coverage: COVERAGE };
const REPORT = { occurredAtUtc: v.string(), stormDay: DAY, localDate: DAY, sizeIn: FIGURE };

const STORM_DAY = v.object({
  stormDay: DAY,
  hail: v.optional(v.object({ reports: v.array(v.object(REPORT)) })),
  radar: v.optional(v.object({ atPin: v.number(), max1: v.number(), share: v.number() })),
});

/** What the saved history of a town or ZIP keeps of its area: its AreaStorms, and the last StreetDay. */
export const SAVED_AREA = v.object({
  storms: v.optional(
    v.object({
      ...ABOUT,
      history: v.object({ ...FETCH, radarCoverage: RADAR_COVERAGE, days: v.array(STORM_DAY) }),
    }),
  ),
  day: v.optional(
    v.object({
      ...ABOUT,
      ...FETCH,
      stormDay: DAY,
      radar: RADAR_COVERAGE,
      reports: v.array(v.object({ ...REPORT, ...POINT })),
      streets: v.array(v.object({ name: v.string(), inches: v.number(), ...POINT })),
    }),
  ),
});

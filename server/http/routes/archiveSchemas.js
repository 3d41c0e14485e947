import { REPORT_TYPES } from '../../../core/reportTypes.js';
import { boolean, integer, listOf, nullable, number, object, text } from '../schemas.js';

const date = { type: 'string', format: 'date' };
const gaps = listOf(object({ from: date, to: date }));

const coverage = object({
  finalThrough: nullable(text),
  preliminaryThrough: nullable(text),
  updatedAt: nullable(text),
  gaps,
  sample: boolean,
  lacksTracks: boolean,
  loading: nullable(object({ yearsLoaded: integer, yearsTotal: integer })),
});

const reportFields = {
  id: text,
  type: { type: 'string', enum: REPORT_TYPES },
  occurredAtUtc: { type: 'string', format: 'date-time' },
  stormDay: date,
  localDate: date,
  localTimeLabel: text,
  sizeIn: nullable(number),
  windMph: nullable(number),
  lat: number,
  lon: number,
  county: text,
  state: text,
  comment: text,
  source: { type: 'string', enum: ['NCEI', 'LSR', 'sample'] },
  preliminary: boolean,
  recordNumber: nullable(text),
};

const nearbyFields = {
  ...reportFields,
  reporter: nullable({ ...text, description: 'Who reported it, as the source writes it' }),
  distanceMi: number,
  bearingDeg: number,
};

const historyRow = object({
  stormDay: date,
  max1: nullable(number),
  max3: nullable(number),
  max5: nullable(number),
  preliminary: boolean,
  reports: listOf(object(nearbyFields)),
});

const windReport = object({
  ...nearbyFields,
  windBasis: nullable({ ...text, description: 'measured or estimated' }),
  rating: nullable({ ...text, description: 'EF0 to EF5' }),
  endLat: nullable(number),
  endLon: nullable(number),
});

const windDay = object({
  stormDay: date,
  maxWindMph: nullable(number),
  nearestTornadoMi: nullable(number),
  reports: listOf(windReport),
});

const stormDay = object({
  date,
  reportCount: integer,
  maxHailIn: nullable(number),
  states: listOf(text),
});

const radarCoverage = {
  from: date,
  through: nullable(text),
  gaps,
  partial: {
    ...listOf(object({ stormDay: date, lacking: listOf(object({ from: text, to: text })) })),
    description: 'The gaps of which some hours are held, with the times that they lack',
  },
};
const radarDay = object({
  stormDay: date,
  atPin: nullable(number),
  max1: number,
  preliminary: boolean,
});

export const healthReply = object({
  ok: boolean,
  coverage,
  radar: object({
    ...radarCoverage,
    loading: nullable(object({ daysLoaded: integer, daysTotal: integer })),
  }),
});
export const historyReply = object({
  rows: listOf(historyRow),
  coverage,
  windDays: listOf(windDay),
  radar: object({ days: listOf(radarDay), ...radarCoverage }),
  nearestHail: nullable(object(nearbyFields)),
  zone: { ...text, description: 'The IANA time zone at the point' },
  locality: object({ town: text, county: text, state: text }),
});
export const historyDayReply = object({
  summaries: listOf(text),
  nearestHail: nullable(object(nearbyFields)),
  coverage,
});
export const reportsReply = object({ reports: listOf(object(reportFields)), coverage });
export const tooManyReply = object({ message: text, count: integer });
export const stormDaysReply = object({ days: listOf(stormDay), coverage });

const described = (description) => ({ type: 'string', maxLength: 400, description });

// All text, because a filter that is left blank is no filter.
export const reportsQuery = {
  type: 'object',
  properties: {
    states: described('Two-letter codes, comma-separated'),
    from: described('The first storm day, as YYYY-MM-DD'),
    to: described('The last storm day, as YYYY-MM-DD'),
    day: described('One storm day, in place of from and to'),
    types: described(`Any of ${REPORT_TYPES.join(', ')}, comma-separated`),
    minSize: described('The smallest hail, in inches. Wind and tornado reports are unaffected'),
  },
};

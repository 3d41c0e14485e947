import { OUTLOOK_DAYS } from '../../../core/outlook.js';
import { badRequest, notFound } from '../../errors.js';
import { SKIES } from '../../weather/forecast/forecastDays.js';
import { integer, listOf, nullable, number, object, pointQuery, text } from '../schemas.js';
import { radarRoutes } from './radar.js';

/** Each new point costs up to three requests to the National Weather Service. */
const FORECASTS_A_MINUTE = 60;
const POINT_CACHE = 'private, max-age=60';

const isoOf = (time) => (time === null ? null : new Date(time).toISOString());
const withIsoTimes = (record) => ({
  ...record,
  issuedAt: isoOf(record.issuedAt),
  expiresAt: isoOf(record.expiresAt),
});

const outlookTimes = { stormDay: text, issuedAt: text, expiresAt: text };

const outlookSchema = {
  summary: "A day's severe weather or hail outlook, as areas from the lowest risk to the highest",
  querystring: object(
    {
      day: { ...integer, minimum: 1, maximum: OUTLOOK_DAYS.severe },
      kind: { ...text, enum: Object.keys(OUTLOOK_DAYS), default: 'severe' },
    },
    ['kind'],
  ),
  response: {
    200: object({
      kind: text,
      ...outlookTimes,
      areas: listOf(
        object(
          {
            label: text,
            probability: integer,
            fill: text,
            stroke: text,
            polygons: listOf(listOf(listOf(listOf(number)))),
          },
          ['probability'],
        ),
      ),
    }),
  },
};

const hailRiskSchema = {
  summary: "The highest of today's hail contours within 25 miles, in percent; 0 means under 5",
  querystring: object(pointQuery),
  response: { 200: object({ probability: integer, ...outlookTimes }) },
};

const forecastSchema = {
  summary: 'Ten days of forecast; a day with no data has no source',
  querystring: object(pointQuery),
  response: {
    200: object({
      days: listOf(
        object({
          date: text,
          source: nullable({ ...text, enum: ['nws', 'model', null] }),
          highF: nullable(number),
          lowF: nullable(number),
          precipChance: nullable(number),
          summary: nullable(text),
          sky: nullable({ ...text, enum: [...SKIES, null] }),
        }),
      ),
      issuedAt: nullable(text),
      modelStation: nullable(text),
    }),
  },
};

export async function weatherRoutes(app, { services, rateLimit }) {
  const { weather, places } = services;

  app.get(
    '/outlook',
    { schema: outlookSchema, config: { cache: 'public, max-age=60' } },
    async ({ query: { day, kind } }) => {
      if (day > OUTLOOK_DAYS[kind]) {
        throw badRequest(`day must be <= ${OUTLOOK_DAYS[kind]} for the ${kind} outlook`);
      }
      return withIsoTimes(await weather.outlook(kind, day));
    },
  );

  app.get(
    '/hail-risk',
    { schema: hailRiskSchema, config: { cache: POINT_CACHE } },
    async ({ query }) => {
      // The contours stop at the border, so beyond it no contour does not mean a low risk.
      if (!(await places.localityAt(query))) {
        throw notFound('The hail outlook covers only the lower 48 states and DC.');
      }
      return withIsoTimes(await weather.hailRisk(query));
    },
  );

  app.get(
    '/forecast',
    {
      schema: forecastSchema,
      config: { cache: POINT_CACHE, rateLimit: { max: Math.min(rateLimit, FORECASTS_A_MINUTE) } },
    },
    async ({ query }) => {
      const forecast = await weather.forecast(query);
      return { ...forecast, issuedAt: isoOf(forecast.issuedAt) };
    },
  );

  await app.register(radarRoutes, { services, rateLimit });
}

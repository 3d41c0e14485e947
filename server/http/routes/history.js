import { addDays, isDate } from '../../../core/dates.js';
import { placeKeyPoint } from '../../../core/place.js';
import { FIRST_STORM_DAY, stormDayOf } from '../../../core/stormDay.js';
import { badRequest, notFound } from '../../errors.js';
import { jsonObject } from '../../jsonText.js';
import { zoneAt } from '../../places/zones.js';
import { object, pointQuery, text } from '../schemas.js';
import { historyDayReply, historyReply } from './archiveSchemas.js';

// The query is someone's home, so no shared cache may keep it.
const CACHE = 'private, max-age=60';
/** The small hours of the record's first date belong to the storm day before. */
const EARLIEST_DAY = addDays(FIRST_STORM_DAY, -1);

function coveredPlace(places, asked) {
  const point = placeKeyPoint(asked);
  const locality = places.localityAt(point);
  if (!locality) throw notFound('That point is outside the lower 48 states and DC.');
  return { point, locality };
}

/** A point's history, for `jsonObject` to write. With `from` or `to`, only those storm days. */
export function historyAt({ archive, mesh, places }, { lat, lon, from, to }) {
  const { point, locality } = coveredPlace(places, { lat, lon });
  const { town, county, state } = locality;
  return {
    ...archive.history(point, { from, to }),
    radar: mesh.historyAt(point, { from, to }),
    zone: zoneAt(point, locality),
    locality: { town, county, state },
  };
}

function send(reply, fields) {
  // A phone asks again every few seconds while the years load.
  if (fields.coverage.loading) reply.header('cache-control', 'no-store');
  return reply.type('application/json; charset=utf-8').send(jsonObject(fields).text);
}

export async function historyRoutes(app, { services }) {
  const { archive, places, clock } = services;

  app.get(
    '/history',
    {
      config: { cache: CACHE },
      schema: {
        summary: 'Hail within 1, 3 and 5 miles of a point, and wind and tornadoes, by storm day',
        querystring: object(pointQuery),
        response: { 200: historyReply },
      },
    },
    ({ query: { lat, lon } }, reply) => send(reply, historyAt(services, { lat, lon })),
  );

  app.get(
    '/history/day',
    {
      config: { cache: CACHE },
      schema: {
        summary:
          "A storm day's summaries within 5 miles of a point, and its nearest hail within 25",
        querystring: object({
          ...pointQuery,
          day: { ...text, description: 'The storm day, as YYYY-MM-DD' },
        }),
        response: { 200: historyDayReply },
      },
    },
    ({ query: { day, ...asked } }, reply) => {
      const today = stormDayOf(clock());
      if (!isDate(day) || day < EARLIEST_DAY || day > today) {
        throw badRequest(`day must be a real date from ${EARLIEST_DAY} to ${today}`);
      }
      return send(reply, archive.dayAround(coveredPlace(places, asked).point, day));
    },
  );
}

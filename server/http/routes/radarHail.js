import { isDate } from '../../../core/dates.js';
import { placeKeyPoint } from '../../../core/place.js';
import { badRequest } from '../../errors.js';
import { boolean, listOf, number, object, pointQuery, text } from '../schemas.js';
import { tileOf, tileQuery, tileRateLimit, tileReply } from '../tiles.js';

const TILE_CACHE = { preliminary: 'public, max-age=60', final: 'public, max-age=86400' };

const day = { ...text, maxLength: 40, description: 'A storm day, as YYYY-MM-DD' };

const dayFields = {
  stormDay: text,
  preliminary: boolean,
  lacking: {
    ...listOf(object({ from: text, to: text })),
    description: 'The times that a preliminary day should have by now, and does not',
  },
};

const daySchema = {
  summary: "Answers if radar's estimate of hail is held for a storm day",
  querystring: object({ day }),
  response: { 200: object(dayFields) },
};

const tileSchema = {
  summary: "A 256-pixel web-mercator tile of a storm day's hail swaths",
  querystring: object({ day, ...tileQuery }),
  response: { 200: tileReply },
};

const cellsSchema = {
  summary: 'The cells within 8 miles of a point where radar estimated half an inch or more',
  querystring: object({ day, ...pointQuery }),
  response: {
    200: object({
      ...dayFields,
      cellDeg: number,
      cells: listOf(object({ lat: number, lon: number, inches: number })),
    }),
  },
};

function dayOf(query) {
  if (!isDate(query.day)) throw badRequest('day must be a real date, like 2024-05-03');
  return query.day;
}

export async function radarHailRoutes(app, { services: { mesh }, rateLimit }) {
  app.get('/radar/hail/day', { schema: daySchema }, ({ query }) => mesh.day(dayOf(query)));

  app.get(
    '/radar/hail',
    { schema: tileSchema, config: { rateLimit: tileRateLimit(rateLimit) } },
    ({ query }, reply) => {
      const tile = tileOf(query);
      const { png, preliminary } = mesh.tile(dayOf(query), tile);
      reply.header('cache-control', preliminary ? TILE_CACHE.preliminary : TILE_CACHE.final);
      return reply.type('image/png').send(png);
    },
  );

  app.get('/radar/hail/cells', { schema: cellsSchema }, ({ query }) =>
    mesh.cells(dayOf(query), placeKeyPoint(query)),
  );
}

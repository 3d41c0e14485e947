import { isDate } from '../../../core/dates.js';
import { REPORT_TYPES } from '../../../core/reportTypes.js';
import { STATE_BY_CODE } from '../../../core/states.js';
import { badRequest } from '../../errors.js';
import { object } from '../schemas.js';
import {
  healthReply,
  reportsQuery,
  reportsReply,
  stormDaysReply,
  tooManyReply,
} from './archiveSchemas.js';

const JSON_TYPE = 'application/json; charset=utf-8';
const CACHE = 'public, max-age=60';

function listIn(query, name, allowed, expected) {
  const written = (query[name] ?? '').split(',').map((item) => item.trim());
  const items = written.filter(Boolean).map((item) => {
    const found = allowed.find((each) => each.toLowerCase() === item.toLowerCase());
    if (!found) throw badRequest(`${name} must list ${expected}, and "${item}" is not one`);
    return found;
  });
  return items.length ? items : undefined;
}

function dateIn(query, name) {
  const date = query[name]?.trim() || undefined;
  if (date && !isDate(date)) throw badRequest(`${name} must be a real date, like 2024-05-03`);
  return date;
}

function filterOf(query) {
  const [from, to, day] = ['from', 'to', 'day'].map((name) => dateIn(query, name));
  if (from > to) throw badRequest('from must not be after to');
  const minSize = Number(query.minSize ?? 0);
  if (!(minSize >= 0 && minSize <= 10)) throw badRequest('minSize must be from 0 to 10 inches');
  return {
    from: day ?? from,
    to: day ?? to,
    states: listIn(query, 'states', [...STATE_BY_CODE.keys()], 'codes of the lower 48 and DC'),
    types: listIn(query, 'types', REPORT_TYPES, 'hail, wind or tornado'),
    minSize,
  };
}

export async function archiveRoutes(app, { services: { archive, mesh } }) {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server is up, and what it covers',
        response: { 200: healthReply },
      },
    },
    () => ({ ok: true, coverage: archive.coverage(), radar: mesh.coverage() }),
  );

  app.get(
    '/reports',
    {
      config: { cache: CACHE, large: true },
      schema: {
        summary: 'Storm reports by state, storm day, type and size, newest first',
        querystring: reportsQuery,
        response: { 200: reportsReply, 422: tooManyReply },
      },
    },
    async (request, reply) => {
      const json = await archive.searchReports(filterOf(request.query));
      return reply.type(JSON_TYPE).send(json);
    },
  );

  app.get(
    '/storm-days',
    {
      config: { cache: CACHE },
      schema: {
        summary: 'The newest storm days that have reports',
        querystring: object({ limit: { type: 'integer', minimum: 1, maximum: 100, default: 10 } }, [
          'limit',
        ]),
        response: { 200: stormDaysReply },
      },
    },
    (request) => archive.stormDays(request.query.limit),
  );
}

import { placeKeyPoint } from '../../../core/place.js';
import { notFound } from '../../errors.js';
import { jsonObject } from '../../jsonText.js';
import { zoneAt } from '../../places/zones.js';
import { object, pointQuery } from '../schemas.js';
import { historyReply } from './archiveSchemas.js';

export async function historyRoutes(app, { services: { archive, mesh, places } }) {
  app.get(
    '/history',
    {
      // The query is someone's home, so no shared cache may keep it.
      config: { cache: 'private, max-age=60' },
      schema: {
        summary: 'Hail within 1, 3 and 5 miles of a point, and wind and tornadoes, by storm day',
        querystring: object(pointQuery),
        response: { 200: historyReply },
      },
    },
    ({ query }, reply) => {
      const point = placeKeyPoint(query);
      const locality = places.localityAt(point);
      if (!locality) throw notFound('That point is outside the lower 48 states and DC.');
      const { town, county, state } = locality;
      const reports = archive.history(point);
      // A phone asks again every few seconds while the years load.
      if (reports.coverage.loading) reply.header('cache-control', 'no-store');
      const history = jsonObject({
        ...reports,
        radar: mesh.historyAt(point),
        zone: zoneAt(point, locality),
        locality: { town, county, state },
      });
      return reply.type('application/json; charset=utf-8').send(history.text);
    },
  );
}

import { badRequest } from '../../errors.js';
import { MOST_TOWNS } from '../../places/largestTowns.js';
import { integer, latitude, listOf, longitude, number, object, text } from '../schemas.js';

export async function townsRoutes(app, { services: { places } }) {
  app.get(
    '/towns',
    {
      schema: {
        summary: `The ${MOST_TOWNS} largest towns in a box, largest first`,
        querystring: object({ south: latitude, north: latitude, west: longitude, east: longitude }),
        response: {
          200: listOf(object({ name: text, lat: number, lon: number, population: integer })),
        },
      },
      config: { cache: 'private, max-age=86400' },
    },
    ({ query }) => {
      if (query.south > query.north) throw badRequest('south must not be above north');
      if (query.west > query.east) throw badRequest('west must not be above east');
      return places.townsWithin(query);
    },
  );
}

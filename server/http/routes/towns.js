import { MOST_STREET_DEGREES } from '../../../core/map/streetBox.js';
import { badRequest } from '../../errors.js';
import { MOST_TOWNS } from '../../places/largestTowns.js';
import { clientOf } from '../clients.js';
import { boolean, integer, latitude, listOf, longitude, number, object, text } from '../schemas.js';

const box = object({ south: latitude, north: latitude, west: longitude, east: longitude });

const street = object({
  name: text,
  lines: { ...listOf(listOf(listOf(number))), description: 'Each a list of [lat, lon]' },
});

function readBox({ south, north, west, east }, mostDegrees = Infinity) {
  if (south > north) throw badRequest('south must not be above north');
  if (west > east) throw badRequest('west must not be above east');
  // Less a hair, since 35.3 - 35.2 is not quite 0.1.
  const isTooFar = (low, high) => high - low - 1e-9 > mostDegrees;
  if (isTooFar(south, north)) throw badRequest(`north must be within ${mostDegrees}° of south`);
  if (isTooFar(west, east)) throw badRequest(`east must be within ${mostDegrees}° of west`);
  return { south, north, west, east };
}

/** What the browser's map is drawn from. */
export async function townsRoutes(app, { services: { places } }) {
  app.get(
    '/towns',
    {
      schema: {
        summary: `The ${MOST_TOWNS} largest towns in a box, largest first`,
        querystring: box,
        response: {
          200: listOf(object({ name: text, lat: number, lon: number, population: integer })),
        },
      },
      config: { cache: 'private, max-age=86400' },
    },
    ({ query }) => places.townsWithin(readBox(query)),
  );

  app.get(
    '/streets',
    {
      schema: {
        summary: `The held streets that cross a box of up to ${MOST_STREET_DEGREES}° each way`,
        querystring: box,
        response: {
          200: object(
            {
              streets: listOf(street),
              pending: { ...boolean, description: 'The county at the center is downloading' },
              unchecked: { ...boolean, description: 'That county is neither held nor on its way' },
            },
            ['pending', 'unchecked'],
          ),
        },
      },
    },
    ({ query, ip }) =>
      places.streetsWithin(readBox(query, MOST_STREET_DEGREES), { client: clientOf(ip) }),
  );
}

import { MAX_QUERY_LENGTH } from '../../../core/search/searchText.js';
import { badRequest, notFound } from '../../errors.js';
import { clientOf } from '../clients.js';
import { boolean, latitude, listOf, longitude, number, object, text } from '../schemas.js';

const NEAR = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;

export const placeSchema = object(
  {
    label: text,
    lat: number,
    lon: number,
    precision: { ...text, enum: ['address', 'street', 'zip', 'city', 'point'] },
    state: text,
    clear: { ...boolean, description: 'The one thing that the query can mean' },
    standIn: { ...boolean, description: 'Given in place of a house that was not found' },
    address: { ...text, description: 'On a stand-in: the address, as it was read' },
    pending: { ...boolean, description: 'The streets around it are downloading: ask again' },
    unchecked: { ...boolean, description: 'Its streets are not held, and not on their way' },
    sample: { ...boolean, description: "From the demo's made-up streets" },
    unit: { ...text, description: 'The unit, the same however it was spelled: 2 for Apt 2 or #2' },
    lossDate: { ...text, description: 'The date of loss that the text gives, as YYYY-MM-DD' },
    claimNumber: { ...text, description: 'The claim number that the text gives' },
  },
  [
    'clear',
    'standIn',
    'address',
    'pending',
    'unchecked',
    'sample',
    'unit',
    'lossDate',
    'claimNumber',
  ],
);

export function readNear(near) {
  if (!near) return undefined;
  const [lat, lon] = NEAR.exec(near)?.slice(1).map(Number) ?? [];
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw badRequest('near must be a latitude and a longitude, like 35.2,-97.4');
}

export async function placesRoutes(app, { services: { places } }) {
  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Up to 6 places for an address, street, town, ZIP or "lat, lon", best first',
        querystring: object(
          {
            q: { ...text, maxLength: MAX_QUERY_LENGTH },
            near: { ...text, maxLength: 60, description: "LAT,LON of the map's center" },
            retry: { ...boolean, description: 'Try again for streets that are `unchecked`' },
          },
          ['near', 'retry'],
        ),
        response: { 200: listOf(placeSchema) },
      },
      // A reply changes as soon as its streets arrive, and the query is someone's home.
      config: { cache: 'no-store' },
    },
    ({ query: { q, near, retry }, ip }) =>
      places.search(q, readNear(near), { client: clientOf(ip), retry }),
  );

  app.get(
    '/locality',
    {
      schema: {
        summary: 'The nearest town, and the state and county, at a point',
        querystring: object({ lat: latitude, lon: longitude }),
        response: { 200: object({ label: text, state: text, countyFips: text }) },
      },
      config: { cache: 'private, max-age=86400' },
    },
    ({ query }) => {
      const locality = places.localityAt(query);
      if (!locality) throw notFound('That point is outside the lower 48 states and DC.');
      return locality;
    },
  );
}

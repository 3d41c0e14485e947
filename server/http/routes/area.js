import { isDate } from '../../../core/dates.js';
import { badRequest } from '../../errors.js';
import { clientOf } from '../clients.js';
import { boolean, integer, listOf, nullable, number, object, text } from '../schemas.js';
import { historyReply, reportsReply } from './archiveSchemas.js';

const { coverage, zone, radar: radarAtPoint } = historyReply.properties;
const { from, through, gaps } = radarAtPoint.properties;

const areaQuery = {
  zip: { ...text, maxLength: 20, description: 'A ZIP code. Give this or `town`' },
  town: { ...text, maxLength: 200, description: 'A town and its state, like "Norman, OK"' },
  retry: { ...boolean, description: 'Try again for streets that are `unchecked`' },
};

const areaReply = (fields) =>
  object(
    {
      label: text,
      zips: listOf(text),
      rangeCount: { ...integer, description: 'Address ranges held. With none, nothing is known' },
      bounds: nullable(object({ south: number, north: number, west: number, east: number })),
      ...fields,
      coverage,
      radar: object({ from, through, gaps }),
      pending: { ...boolean, description: 'Some of its streets are downloading: ask again' },
      unchecked: { ...boolean, description: 'Some may be missing, and are not on their way' },
    },
    ['pending', 'unchecked'],
  );

const stormDay = object({
  stormDay: text,
  radarMax: nullable(number),
  radarShare: nullable({ ...number, description: 'The part of the ranges with an inch or more' }),
  reportMax: nullable(number),
  preliminary: boolean,
  reports: listOf(
    object({
      occurredAtUtc: text,
      localDate: text,
      localTimeLabel: text,
      sizeIn: nullable(number),
    }),
  ),
});

const lesserDays = {
  ...listOf(object({ stormDay: text, radarMax: number })),
  description: 'Days with no report, and an estimate under 0.75 inch',
};

const houseNumber = { type: ['integer', 'string'], description: 'Text if like 72-05 or N12W3456' };

const street = object({
  name: text,
  zip: text,
  from: houseNumber,
  to: houseNumber,
  inches: number,
  lat: number,
  lon: number,
});

const stormsSchema = {
  summary: 'The storm days of a whole ZIP or town, and how much of it each one hit',
  querystring: object(areaQuery, Object.keys(areaQuery)),
  response: { 200: areaReply({ days: listOf(stormDay), lesserDays, zone }) },
};

const streetsSchema = {
  summary: "A ZIP's or town's streets with radar's estimate of 0.75 inch or more, on a storm day",
  querystring: object(
    { ...areaQuery, day: { ...text, maxLength: 40, description: 'A storm day, as YYYY-MM-DD' } },
    Object.keys(areaQuery),
  ),
  response: {
    200: areaReply({
      stormDay: text,
      streets: listOf(street),
      streetCount: integer,
      truncated: { ...boolean, description: "Only the hardest hit are listed. A ZIP's is whole" },
      reports: reportsReply.properties.reports,
    }),
  },
};

function nameIn(query) {
  const [zip, town] = [query.zip?.trim(), query.town?.trim()];
  if (!zip === !town)
    throw badRequest('Give either zip or town, like zip=55106 or town=Norman, OK');
  if (town) return { town };
  if (!/^\d{5}(-\d{4})?$/.test(zip)) throw badRequest('zip must be five digits, like 55106');
  return { zip: zip.slice(0, 5) };
}

const askerOf = ({ query, ip }) => ({ client: clientOf(ip), retry: query.retry });

export async function areaRoutes(app, { services: { area } }) {
  app.get('/area', { schema: stormsSchema }, (request) =>
    area.storms(nameIn(request.query), askerOf(request)),
  );

  app.get('/area/streets', { schema: streetsSchema }, (request) => {
    const { query } = request;
    if (!isDate(query.day)) throw badRequest('day must be a real date, like 2024-05-03');
    return area.streets(nameIn(query), query.day, askerOf(request));
  });
}

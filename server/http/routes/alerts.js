import { OFFICES, OFFICE_BY_CODE } from '../../../core/alerts/offices.js';
import { badRequest } from '../../errors.js';
import { integer, listOf, nullable, number, object, pointQuery, text } from '../schemas.js';
import { installRoutes } from './installs.js';

const officeList = {
  type: 'string',
  maxLength: 5 * OFFICES.length,
  description: 'Forecast office codes, comma-separated',
};

const placeNames = {
  zip: { ...text, pattern: '^\\d{5}$', description: 'The ZIP code that the point stands for' },
  town: { ...text, maxLength: 100, description: 'Or the town, as /geocode names it' },
  state: { ...text, maxLength: 2, description: "That town's state" },
};

const warning = object({
  id: text,
  areaId: text,
  title: text,
  body: text,
  maxHailIn: nullable(number),
  sentAt: text,
  endsAt: nullable(text),
});

function readOffices(list) {
  const codes = list.split(',').map((code) => code.trim().toUpperCase());
  const unknown = codes.find((code) => !OFFICE_BY_CODE.has(code));
  if (unknown === undefined) return codes;
  throw badRequest(`areas must be forecast office codes such as OUN, and "${unknown}" is not one`);
}

export async function alertsRoutes(app, { services, rateLimit }) {
  app.get(
    '/alerts/check',
    {
      schema: {
        summary: 'The warnings in force; 503 if the last good poll is over 5 minutes old',
        querystring: object({ areas: officeList }),
        response: {
          200: object({ activeCount: integer, checkedAt: text, warnings: listOf(warning) }),
        },
      },
    },
    ({ query }) => services.alerts.checkWarnings(readOffices(query.areas)),
  );

  app.get(
    '/offices',
    {
      schema: {
        summary: "A point's forecast office, or all that share its county if that is not known",
        querystring: object({ ...pointQuery, ...placeNames }, Object.keys(placeNames)),
        response: { 200: object({ officeCodes: listOf(text) }) },
      },
    },
    async ({ query }) => ({ officeCodes: await services.alerts.officesAt(query) }),
  );

  await app.register(installRoutes, { services, rateLimit });
}

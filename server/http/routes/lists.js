// Many places in one request. The bodies are people's homes, and are neither logged nor kept.
import { MAX_HISTORIES, MAX_LIST_LENGTH } from '../../../core/lists/limits.js';
import { badRequest } from '../../errors.js';
import { jsonList, jsonObject } from '../../jsonText.js';
import { placeList } from '../../lists/placeList.js';
import { mapInSlices } from '../../lists/slices.js';
import { clientOf } from '../clients.js';
import {
  boolean,
  integer,
  latitude,
  listOf,
  longitude,
  nullable,
  object,
  text,
} from '../schemas.js';
import { historyReply } from './archiveSchemas.js';
import { historyAt } from './history.js';
import { placeSchema, readNear } from './places.js';

/** As `\u00e9` has. */
const MOST_BYTES_A_CHARACTER = 6;

/** Each route has an allowance of its own, so that a list never uses up its sender's searches. */
const costing = (requests, rateLimit) => ({
  large: true,
  rateLimit: { max: Math.ceil(rateLimit / requests) },
});

const stormDay = nullable({ ...text, format: 'date' });
const askedPlace = object({ lat: latitude, lon: longitude, from: stormDay, to: stormDay }, [
  'from',
  'to',
]);

const listRow = object(
  {
    line: integer,
    lastLine: integer,
    place: nullable(placeSchema),
    unsure: boolean,
    unreadDate: text,
    lossDate: text,
    claimNumber: text,
  },
  ['lastLine', 'unsure', 'unreadDate', 'lossDate', 'claimNumber'],
);

function historyOrMessage(services, place) {
  try {
    return jsonObject(historyAt(services, place));
  } catch (error) {
    if (error.statusCode !== 404) throw error;
    return { message: error.message };
  }
}

/** Aborts once the asker has gone, so that lists which nobody waits for cannot pile up. */
function whileWanted(reply) {
  const asking = new AbortController();
  reply.raw.once('close', () => asking.abort(badRequest('the request was withdrawn')));
  return asking.signal;
}

export async function listsRoutes(app, { services, rateLimit }) {
  app.post(
    '/histories',
    {
      config: costing(10, rateLimit),
      schema: {
        summary: 'The histories of many points, each with only the storm days from `from` to `to`',
        body: object({ places: { ...listOf(askedPlace), maxItems: MAX_HISTORIES } }),
        response: {
          200: object({ histories: listOf({ anyOf: [historyReply, object({ message: text })] }) }),
        },
      },
    },
    async ({ body: { places } }, reply) => {
      const backward = places.findIndex(({ from, to }) => from > to);
      if (backward >= 0) throw badRequest(`places.${backward}.from must not be after to`);
      const histories = await mapInSlices(
        places,
        (place) => historyOrMessage(services, place),
        whileWanted(reply),
      );
      reply.type('application/json; charset=utf-8');
      return jsonObject({ histories: jsonList(histories) }).text;
    },
  );

  app.post(
    '/geocode/list',
    {
      config: costing(40, rateLimit),
      bodyLimit: MAX_LIST_LENGTH * MOST_BYTES_A_CHARACTER,
      schema: {
        summary: 'The place of each row of a pasted list or table',
        body: object(
          { text: { ...text, maxLength: MAX_LIST_LENGTH }, near: { ...text, maxLength: 60 } },
          ['near'],
        ),
        response: {
          200: object({ rows: listOf(listRow) }),
        },
      },
    },
    async ({ body, ip }, reply) => ({
      rows: await placeList(services.places, body.text, {
        near: readNear(body.near),
        client: clientOf(ip),
        signal: whileWanted(reply),
      }),
    }),
  );
}

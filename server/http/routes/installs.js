import { AREA_TOGGLES, MESSAGE_KINDS } from '../../../core/alerts/areas.js';
import { OFFICES } from '../../../core/alerts/offices.js';
import { Refusal } from '../../errors.js';
import { boolean, integer, listOf, nullable, number, object, text } from '../schemas.js';

const NEW_INSTALLS_AN_HOUR = 120;
const SMALL_BODY = { bodyLimit: 1024 };

// The pattern keeps out the leap seconds and short offsets that the format allows and Date does not.
const time = {
  type: 'string',
  format: 'date-time',
  pattern: 'T\\d\\d:\\d\\d:[0-5]\\d(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$',
};
const officeCode = { type: 'string', enum: OFFICES.map(({ code }) => code) };
const areaSettings = {
  ...Object.fromEntries(AREA_TOGGLES.map(({ field }) => [field, boolean])),
  createdAt: time,
};
const message = object({
  id: text,
  kind: { type: 'string', enum: MESSAGE_KINDS },
  areaId: nullable(text),
  title: text,
  body: text,
  reportCount: nullable(integer),
  maxHailIn: nullable(number),
  threat: { type: 'object', additionalProperties: number },
  reports: listOf(object({ id: text, sizeIn: nullable(number) })),
  sentAt: text,
  stale: boolean,
});

const bearer = (description) =>
  object({ authorization: { ...text, description } }, ['authorization']);
const byInstallId = bearer('"Bearer " and the install id, a random UUID that the phone made');
const noContent = { 204: { type: 'null' } };

function secretOf(request) {
  const [, secret] = /^Bearer ([\w-]{32,64})$/i.exec(request.headers.authorization) ?? [];
  if (secret) return secret;
  throw new Refusal(401, 'authorization must be "Bearer " and a secret of 32 to 64 characters');
}

/** A phone's own records. Its secret comes in a header, which no log or proxy keeps as it does URLs. */
export async function installRoutes(app, { services, rateLimit }) {
  const countNewInstall =
    rateLimit > 0 && app.createRateLimit({ max: NEW_INSTALLS_AN_HOUR, timeWindow: '1 hour' });

  app.put(
    '/install',
    {
      ...SMALL_BODY,
      schema: {
        summary: 'Register a phone or update it, and get its push token and areas',
        headers: byInstallId,
        body: object({ newsOptIn: boolean, proUntil: nullable(time) }),
        response: {
          200: object({
            pushToken: text,
            areas: listOf(object({ officeCode: text, ...areaSettings })),
          }),
        },
      },
    },
    async (request) => {
      const { installs } = services.alerts;
      const installId = secretOf(request);
      const counted = countNewInstall && !installs.isRegistered(installId);
      if (counted && (await countNewInstall(request)).isExceeded) {
        throw new Refusal(429, 'Too many new phones from this network. Try again in an hour.');
      }
      return installs.register(installId, request.body);
    },
  );

  app.put(
    '/install/areas/:officeCode',
    {
      ...SMALL_BODY,
      schema: {
        summary: 'Subscribe to an area, or change what it sends',
        headers: byInstallId,
        params: object({ officeCode }),
        body: object(areaSettings),
        response: noContent,
      },
    },
    (request, reply) => {
      services.alerts.installs.subscribe(secretOf(request), { ...request.body, ...request.params });
      reply.code(204).send();
    },
  );

  app.delete(
    '/install/areas/:officeCode',
    {
      ...SMALL_BODY,
      schema: {
        summary: 'Unsubscribe from an area',
        headers: byInstallId,
        params: object({ officeCode }),
        response: noContent,
      },
    },
    (request, reply) => {
      services.alerts.installs.unsubscribe(secretOf(request), request.params.officeCode);
      reply.code(204).send();
    },
  );

  app.get(
    '/messages',
    {
      schema: {
        summary: "A phone's messages of the last 14 days, oldest first, 100 at a time",
        headers: bearer('"Bearer " and the push token from PUT /install'),
        querystring: object(
          { after: { ...integer, minimum: 0, maximum: Number.MAX_SAFE_INTEGER, default: 0 } },
          ['after'],
        ),
        response: { 200: object({ messages: listOf(message), cursor: integer, more: boolean }) },
      },
    },
    (request) => services.alerts.messagesFor(secretOf(request), request.query.after),
  );
}

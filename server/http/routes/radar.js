import { isDate } from '../../../core/dates.js';
import { FIRST_STORM_DAY } from '../../../core/stormDay.js';
import { Refusal, badRequest } from '../../errors.js';
import { boolean, listOf, object, text } from '../schemas.js';
import { tileOf, tileQuery, tileRateLimit, tileReply } from '../tiles.js';

/** Twelve replays. */
const ARCHIVE_FRAMES = { max: 300, timeWindow: '1 hour' };

const TIME = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const timeParameter = { ...text, maxLength: 40, description: 'Like 2024-05-21T19:30Z' };

const framesSchema = {
  summary: 'The radar frames of the last two hours, or of an hour either side of a time',
  querystring: object({ around: timeParameter }, ['around']),
  response: { 200: object({ frames: listOf(object({ time: text, available: boolean })) }) },
};

const frameSchema = {
  summary: "Answers once a frame's tiles are ready, or says why they can't be",
  querystring: object({ t: timeParameter }),
  response: { 200: object({ ready: boolean }) },
};

const tileSchema = {
  summary: 'A 256-pixel web-mercator tile of the radar frame at or just before a time',
  querystring: object({ t: timeParameter, ...tileQuery }),
  response: { 200: tileReply },
};

function pastTime(query, name, now) {
  // A plus sign typed into an address arrives as a space.
  const typed = query[name].replace(/ (?=\d\d:\d\d$)/, '+');
  const time = isDate(TIME.exec(typed)?.[1]) ? Date.parse(typed) : NaN;
  if (Number.isNaN(time)) throw badRequest(`${name} must be a time like 2024-05-21T19:30Z`);
  if (time < Date.parse(FIRST_STORM_DAY)) {
    throw badRequest(`${name} must not be before ${FIRST_STORM_DAY}`);
  }
  if (time > now) throw badRequest(`${name} must not be in the future`);
  return time;
}

export async function radarRoutes(app, { services: { weather, clock }, rateLimit }) {
  const { radar } = weather;
  const countArchiveFrame = rateLimit > 0 && app.createRateLimit(ARCHIVE_FRAMES);

  const archiveShareOf = (request) => async () => {
    const count = countArchiveFrame && (await countArchiveFrame(request));
    if (!count.isExceeded) return;
    const minutes = Math.ceil(count.ttlInSeconds / 60);
    throw new Refusal(429, `Too many radar replays. Try again in ${minutes} min.`);
  };

  app.get('/radar/frames', { schema: framesSchema }, async ({ query }) => {
    const frames = await (query.around === undefined
      ? radar.liveFrames()
      : radar.framesAround(pastTime(query, 'around', clock())));
    return { frames: frames.map((each) => ({ ...each, time: new Date(each.time).toISOString() })) };
  });

  // A phone's map draws nothing for a failed tile and tells no one, so the app asks here first.
  app.get('/radar/frame', { schema: frameSchema }, async (request) => {
    await radar.prepare(pastTime(request.query, 't', clock()), archiveShareOf(request));
    return { ready: true };
  });

  app.get(
    '/radar',
    {
      schema: tileSchema,
      config: { cache: 'public, max-age=86400', rateLimit: tileRateLimit(rateLimit) },
    },
    async (request, reply) => {
      const time = pastTime(request.query, 't', clock());
      const png = await radar.tile(time, tileOf(request.query), archiveShareOf(request));
      return reply.type('image/png').send(png);
    },
  );
}

import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { DAY_MS, MINUTE_MS, utcMinute } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { stormDayOf, stormDayStart } from '../../core/stormDay.js';
import { readProduct } from './grib.js';

const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 16 * MEGABYTE;
export const TOO_LARGE = `it is over ${MAX_FILE_BYTES / MEGABYTE} MB`;
const CLOCK_SLACK_MS = 10 * MINUTE_MS;
export const FILES_EVERY_MS = 2 * MINUTE_MS;
/** NOAA's stamps can be off the even time. Hail is at its rarest around 12Z, so little is at stake. */
export const STAMP_SLACK_MS = 10 * MINUTE_MS;

async function unzipped(bytes) {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: MAX_FILE_BYTES });
  } catch (error) {
    const reasons = { ERR_BUFFER_TOO_LARGE: TOO_LARGE, Z_BUF_ERROR: 'it is cut short' };
    throw new Error(reasons[error.code] ?? 'it is damaged');
  }
}

/**
 * Reads from the message itself which storm day it belongs to, or says why it belongs to none.
 * It is `final` when it is that whole day, and else holds the `span`.
 */
export async function openGridFile(bytes, now) {
  const message = await unzipped(bytes);
  const { minutes, endsAt } = readProduct(message);
  const final = minutes * MINUTE_MS === DAY_MS;
  const to = Math.round(endsAt / FILES_EVERY_MS) * FILES_EVERY_MS;
  const from = to - minutes * MINUTE_MS;
  const stormDay = stormDayOf((from + to) / 2);
  const start = stormDayStart(stormDay);
  const span = { from: Math.max(from, start), to: Math.min(to, start + DAY_MS) };
  if (Math.max(span.from - from, to - span.to) > STAMP_SLACK_MS) {
    const length = final ? '24 hours' : '60 minutes';
    const rule = final ? 'not at 12:00Z' : 'less than an hour after 12:00Z';
    throw new Error(
      `its ${length} end at ${utcMinute(endsAt)}, ${rule}, so it mixes two storm days`,
    );
  }
  if (span.from < stormDayStart(FIRST_RADAR_DAY)) {
    throw new Error(`it is from before ${FIRST_RADAR_DAY}, radar's first storm day`);
  }
  if (endsAt > now + CLOCK_SLACK_MS) {
    throw new Error(`it ends at ${utcMinute(endsAt)}, which is in the future`);
  }
  return { message, minutes, endsAt, stormDay, span, final };
}

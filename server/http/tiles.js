// What the routes that serve map tiles have in common.
import { badRequest } from '../errors.js';
import { integer, text } from './schemas.js';

const MAX_ZOOM = 22;
/** A playing loop asks for a screenful of tiles twice a second. */
const TILES_PER_REQUEST = 10;

const tileNumber = { ...integer, minimum: 0 };

export const tileQuery = { z: { ...tileNumber, maximum: MAX_ZOOM }, x: tileNumber, y: tileNumber };

export const tileReply = { content: { 'image/png': { schema: { ...text, format: 'binary' } } } };

export const tileRateLimit = (rateLimit) => ({ max: rateLimit * TILES_PER_REQUEST });

export function tileOf(query) {
  const outside = ['x', 'y'].find((name) => query[name] >= 2 ** query.z);
  if (outside) throw badRequest(`${outside} must be < ${2 ** query.z} at zoom ${query.z}`);
  return query;
}

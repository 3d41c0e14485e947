import { isSpot } from '../../core/place.js';
import { rowsOf } from './rows.js';
import { mapInSlices } from './slices.js';

/** A name or a note can spell a town, so only a house, its stand-in or a point is an address. */
const isAddress = (place) => isSpot(place) || place.standIn;

/**
 * @returns {Promise<{ line: number, lastLine?: number, place: object | null }[]>} `lastLine` is on a
 *   row that takes several lines
 */
export async function placeList(places, text, near, client) {
  // Its counties wait behind those of everyone's single searches.
  const asker = { client, isRow: true, ahead: true };
  const rows = await mapInSlices(rowsOf(text), ({ line, lastLine, query, isAboveHeader }) => {
    const place = places.search(query, near, asker).find(isAddress) ?? null;
    const isTitle = isAboveHeader && !place;
    return isTitle ? [] : { line, ...(lastLine > line && { lastLine }), place };
  });
  return rows.flat();
}

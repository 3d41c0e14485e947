import { formatPoint } from '../../core/place.js';
import { localTown } from './gazetteer/townNames.js';

export const MAX_RESULTS = 6;

const place = (label, { lat, lon }, precision, state) => ({ label, lat, lon, precision, state });

export const townResult = (town) => place(town.label, town, 'city', town.state);

export const zipResult = (zip, town = localTown(zip)) =>
  place(`${town.name}, ${zip.state} ${zip.code}`, zip, 'zip', zip.state);

export const pointResult = (point, { state }) => place(formatPoint(point), point, 'point', state);

/** Marks the first result as the one that the Search key may choose. */
export function clearIf(isClear, results) {
  if (isClear && results.length > 0) results[0].clear = true;
  return results;
}

// Places as /geocode gives them. A label's title ends at its first comma.
import { formatPoint } from '../../core/place.js';
import { isWithinTown, localTown } from './gazetteer/townNames.js';
import { middleOf } from './streets/ranges.js';

export const MAX_RESULTS = 6;

const place = (label, { lat, lon }, precision, state) => ({ label, lat, lon, precision, state });

/** The typed town is kept where its limits reach the ZIP; a post office's name alone is not. */
function townAndZip(zip, point, typed) {
  const keep =
    typed?.state === zip.state && zip.towns.includes(typed) && isWithinTown(typed, zip, point);
  return `${(keep ? typed : localTown(zip, point)).name}, ${zip.state} ${zip.code}`;
}

export function townResult(town) {
  const { name, countyName, state } = town;
  return place(
    countyName ? `${name}, ${countyName}, ${state}` : `${name}, ${state}`,
    town,
    'city',
    state,
  );
}

export const zipResult = (zip, typedTown) =>
  place(townAndZip(zip, zip, typedTown), zip, 'zip', zip.state);

export function streetResult({ street, zip, town }) {
  const point = middleOf(street.ranges);
  return place(`${street.name}, ${townAndZip(zip, point, town)}`, point, 'street', zip.state);
}

export function addressResult(house, placing) {
  const { street, zip, town } = placing;
  const label = `${house.text} ${street.name}, ${townAndZip(zip, placing, town)}`;
  return place(label, placing, 'address', zip.state);
}

export const pointResult = (point, { state }) => place(formatPoint(point), point, 'point', state);

/** Marks the first result as the one that the Search key may choose. */
export function clearIf(isClear, results) {
  if (isClear && results.length > 0) results[0].clear = true;
  return results;
}

// Places as /geocode gives them. A label's title ends at its first comma.
import { bearingDeg, compassPoint, distanceMi } from '../../core/geo.js';
import { formatPoint } from '../../core/place.js';
import { townToShow } from './gazetteer/townNames.js';
import { middleOf } from './streets/ranges.js';

export const MAX_RESULTS = 6;

const place = (label, { lat, lon }, precision, state) => ({ label, lat, lon, precision, state });

const townAndZip = (zip, point, typed) =>
  `${townToShow(zip, point, typed).name}, ${zip.state} ${zip.code}`;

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

export const unconfirmed = (results) => results.map(({ clear, ...result }) => result);

const nameOf = ({ address, label }) => `${address} ${label}`;

export const distinct = (results) =>
  results
    .filter((result, at) => results.findIndex((other) => nameOf(other) === nameOf(result)) === at)
    .slice(0, MAX_RESULTS);

/** The tables put a few numbers on two blocks. The label of the second says where it lies. */
export function tellTwinsApart(results) {
  return results.map((result) => {
    const first = results.find(({ label }) => label === result.label);
    if (first === result) return result;
    const away = `${distanceMi(first, result).toFixed(1)} mi ${compassPoint(bearingDeg(first, result))}`;
    return { ...result, label: `${result.label} (another block, ${away})` };
  });
}

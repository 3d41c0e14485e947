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

/** The tables put a few numbers on two blocks. The label of the second says where it lies. */
export function addressResult(house, placing) {
  const { street, zip, town, twin } = placing;
  const label = `${house.text} ${street.name}, ${townAndZip(zip, placing, town)}`;
  const away =
    twin && `${distanceMi(twin, placing).toFixed(1)} mi ${compassPoint(bearingDeg(twin, placing))}`;
  return place(twin ? `${label} (another block, ${away})` : label, placing, 'address', zip.state);
}

export const pointResult = (point, { state }) => place(formatPoint(point), point, 'point', state);

const nameOf = ({ address, label }) => `${address} ${label}`;

export const distinct = (results) =>
  results
    .filter((result, at) => results.findIndex((other) => nameOf(other) === nameOf(result)) === at)
    .slice(0, MAX_RESULTS);

import { distanceMi } from './geo.js';
import { formatPoint, placeKey, placeKeyPoint } from './place.js';

/** How far a house can be from the point that search gave for it. Coarser kinds reach further. */
const REACH_MI = { address: 0.5, street: 3, zip: 15, city: 25 };

/** The house that a place names, if any: a town or a bare point names none. */
function houseOf({ house, precision, label, typed, lat, lon }) {
  if (house) return house;
  const address = precision === 'address' ? label : typed;
  return address && { label: address, lat, lon, reachMi: REACH_MI[precision] };
}

/**
 * The address that `place` keeps when moved to `point`, or null. It is measured from where search
 * put the house, so that many small moves cannot carry an address across town.
 */
export function addressKeptAt(place, point) {
  const house = houseOf(place);
  return house && distanceMi(house, point) <= house.reachMi ? house.label : null;
}

/** A map's center is exact only to a pixel, and a ZIP or a town is seen from further up. */
export function hasMoved(place, point) {
  const slackMi = ['zip', 'city'].includes(place.precision) ? 0.02 : 0.002;
  return placeKey(point) !== placeKey(place) && distanceMi(place, point) > slackMi;
}

const pointLabel = (point, town) => (town ? `Pin near ${town.label}` : formatPoint(point));

/** @param {{ label: string, state: string } | null} town the nearest, if the server has said */
export function movedPin(place, to, town) {
  const point = placeKeyPoint(to);
  const address = addressKeptAt(place, point);
  const pin = { ...point, precision: 'point', placedBy: 'hand', state: town?.state };
  if (!address) return { ...pin, label: pointLabel(point, town) };
  return { ...pin, label: address, house: houseOf(place), sample: place.sample };
}

export function devicePin({ accuracyM, ...fix }, town) {
  const point = placeKeyPoint(fix);
  const label = pointLabel(point, town);
  return { ...point, label, precision: 'point', placedBy: 'device', accuracyM, state: town?.state };
}

/** Those of a later reply's `places` that are more exact than `standIn`, and in its area. */
export const finerThan = (standIn, places) =>
  places.filter(
    (place) =>
      (place.precision === 'address' ||
        (place.precision === 'street' && standIn.precision !== 'street')) &&
      distanceMi(standIn, place) <= REACH_MI[standIn.precision],
  );

import { distanceMi } from '../geo.js';
import { addressOf, formatPoint, placeKey, placeKeyPoint } from '../place.js';
import { formatNear } from './searchText.js';

/** How far a house can be from the point that search gave for it. */
const FARTHEST_MI = { address: 0.5, street: 3, zip: 15, city: 25 };

/**
 * Whether `place` keeps its address when moved to `point`. It is measured from where search put
 * the house, so that many small moves cannot carry an address across town.
 */
function keepsAddressAt(place, point) {
  const origin = place.origin ?? place;
  return Boolean(addressOf(place)) && distanceMi(origin, point) <= FARTHEST_MI[origin.precision];
}

/** A map's center is exact only to a pixel, and a ZIP or a town is seen from further up. */
export function hasMoved(place, point) {
  const slackMi = ['zip', 'city'].includes(place.precision) ? 0.02 : 0.002;
  return placeKey(point) !== placeKey(place) && distanceMi(place, point) > slackMi;
}

const pointLabel = (point, town) => (town ? `Pin near ${town.label}` : formatPoint(point));

/** @param {{ label: string, state: string } | null} town the nearest, if the server has said */
export function handPin(at, town) {
  const point = placeKeyPoint(at);
  const label = pointLabel(point, town);
  return { ...point, label, precision: 'point', placedBy: 'hand', state: town?.state };
}

export function movedPin(place, to, town) {
  const pin = handPin(to, town);
  if (!keepsAddressAt(place, pin)) return pin;
  return { ...pin, label: addressOf(place), origin: place.origin ?? place, sample: place.sample };
}

/** Whether a move stays within one saved address. A town's pin, or one far from its house, starts another. */
export const isSameRecentAt = (place, point) =>
  addressOf(place)
    ? keepsAddressAt(place, point)
    : place.precision === 'point' || Boolean(place.standIn);

export const devicePin = (fix, town) => ({
  ...handPin(fix, town),
  placedBy: 'device',
  accuracyM: fix.accuracyM,
});

/**
 * Whether `place` is more exact than `standIn`. A rural house can be far from its ZIP's center,
 * so only an address that does not say where it is must be found close by.
 */
export const isFinerThan = (standIn, place) =>
  Boolean(standIn.standIn) &&
  FARTHEST_MI[place.precision] < FARTHEST_MI[standIn.precision] &&
  (!searchFor(standIn).near || distanceMi(standIn, place) <= FARTHEST_MI[standIn.precision]);

/** How to ask again for a stand-in's house. Only an address that 0.1.0 saved may not say where it is. */
export function searchFor({ address, state, ...point }) {
  const isWhole = new RegExp(`, ${state}( \\d{5})?$`).test(address);
  return { q: address, near: isWhole ? undefined : formatNear(point) };
}

/** `standIn` with what a later search for its address says of its streets; `results` is null if that failed. */
export function rechecked(standIn, results) {
  const failed = standIn.pending ? { unchecked: true } : standIn;
  const { pending, unchecked } = results
    ? (results.find((result) => result.standIn) ?? {})
    : failed;
  const isSame = !pending === !standIn.pending && !unchecked === !standIn.unchecked;
  return isSame ? standIn : { ...standIn, pending, unchecked };
}

/** Where a later search puts the pin of `standIn`: on a finer place that it is sure of, or as it was. */
export const pinAfter = (standIn, results) =>
  results?.find((place) => place.clear && isFinerThan(standIn, place)) ??
  rechecked(standIn, results);

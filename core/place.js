import { formatShortDistance } from './units.js';

/**
 * A search result, or a pin that the user placed.
 * @typedef {object} Place
 * @property {string} label
 * @property {number} lat
 * @property {number} lon
 * @property {'address' | 'street' | 'zip' | 'city' | 'point'} precision
 * @property {string} [state] its two-letter code; search results have it
 * @property {boolean} [clear] the one thing that the query can mean, which the Search key may choose
 * @property {boolean} [standIn] a house was asked for, and this street, ZIP or town stands in for it
 * @property {string} [address] that house, as search read it; absent if its street was unsure
 * @property {boolean} [pending] streets that may hold a better match are on their way
 * @property {boolean} [unchecked] those streets are not held, and not on their way
 * @property {boolean} [sample] from the generated street table
 * @property {'hand' | 'device'} [placedBy] how a point that no search gave was placed
 * @property {number | null} [accuracyM] the radius of the device's fix
 * @property {Place} [origin] where search put an address whose pin the user has moved
 */

/** The house that a place names, if any: a town or a bare point names none. */
export function addressOf(place) {
  if (place.origin) return addressOf(place.origin);
  return place.precision === 'address' ? place.label : (place.address ?? null);
}

export const addressIdOf = (place) =>
  addressOf(place)
    ?.toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim() ?? null;

export const placeKey = ({ lat, lon }) => `${lat.toFixed(4)},${lon.toFixed(4)}`;

export const roundedTo = (decimals, { lat, lon }) => ({
  lat: Number(lat.toFixed(decimals)),
  lon: Number(lon.toFixed(decimals)),
});

/** The point that a history is measured from, so that one placeKey has one history. */
export const placeKeyPoint = (point) => roundedTo(4, point);

export const formatPoint = ({ lat, lon }) => `${lat.toFixed(4)}, ${lon.toFixed(4)}`;

/** Whether the pin marks one spot, and not the middle of an area or a guess at a house in one. */
export const isSpot = ({ precision, origin }) =>
  precision === 'address' || (precision === 'point' && !origin?.standIn);

/** How exact a pin is, in the words of the card, the history and the PDF. */
export const PRECISION_WORDS = {
  address: {
    title: 'Street address',
    detail: 'Estimated from the house numbers on this block, so it may be a few doors off.',
  },
  street: {
    title: 'Street only',
    detail: 'A point on the street, not a house. Distances can be off by the length of the street.',
  },
  zip: {
    title: 'Center of the ZIP code',
    detail: 'Not a house. Most homes are more than a mile from the center of their ZIP code.',
  },
  city: {
    title: 'Center of town',
    detail: 'Not a house. A home in this town can be miles from this point.',
  },
  point: {
    title: 'Chosen point',
    detail: 'Distances are measured from these coordinates.',
  },
};

/** Why a stand-in is not on its house: a `title` for a row, and a `detail`. */
export function standInWords({ pending, unchecked }) {
  if (pending) {
    return { title: 'Streets on their way', detail: 'The streets there had not arrived yet.' };
  }
  if (unchecked) {
    return {
      title: "Couldn't check the streets",
      detail: "The streets there couldn't be checked.",
    };
  }
  return { title: 'House not found', detail: 'The house is not in the street table.' };
}

/** PRECISION_WORDS for one place. A point also says how it was placed, and a stand-in why it is one. */
export function exactnessOf(place, units) {
  const { precision, placedBy, accuracyM } = place;
  if (place.standIn) {
    const { title, detail } = PRECISION_WORDS[precision];
    return { title, detail: `${standInWords(place).detail} ${detail}` };
  }
  if (place.origin?.standIn) {
    return {
      title: 'House not found, pin placed by hand',
      detail:
        'Nothing confirms that the pin is on this house. Distances are measured from the pin.',
    };
  }
  if (placedBy === 'hand') {
    return {
      title: 'Placed by hand',
      detail: 'Set on the map, not found by search. Distances are measured from the pin.',
    };
  }
  if (placedBy !== 'device') return PRECISION_WORDS[precision];
  return {
    title: 'Device location',
    detail: accuracyM
      ? `The device put its fix within about ${formatShortDistance(accuracyM, units)}.`
      : 'The device did not say how accurate its fix was.',
  };
}

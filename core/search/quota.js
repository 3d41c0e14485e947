import { addressIdOf, placeKey } from '../place.js';
import { FREE_LOOKUPS_A_DAY } from '../plan.js';
import { countOf } from '../units.js';

/**
 * @typedef {object} LookupQuota
 * @property {string} localDate
 * @property {number} used
 * @property {string[]} placeKeys
 * @property {number[]} addressHashes hashed, as they outlast Clear recent searches
 */

export const UNUSED_QUOTA = { localDate: '1970-01-01', used: 0, placeKeys: [], addressHashes: [] };

const quotaOn = (quota, today) =>
  today > quota.localDate ? { ...UNUSED_QUOTA, localDate: today } : quota;

/** When the date goes back the count stays, and takes that date so that the next day resets it. */
export const withDateTurnedBack = (quota, today) =>
  today < quota.localDate ? { ...quota, localDate: today } : quota;

export const lookupsLeft = (quota, today) =>
  Math.max(0, FREE_LOOKUPS_A_DAY - quotaOn(quota, today).used);

export const lookupsLeftWords = (left) => `${countOf(left, 'lookup')} left today`;

export const lookupCostWords = (left) =>
  left === 1 ? 'Uses your last lookup today' : `Uses 1 of ${lookupsLeftWords(left)}`;

const hashOf = (text) =>
  [...text].reduce((hash, letter) => Math.imul(hash ^ letter.codePointAt(0), 16777619), 2166136261);

// A pin that the user moved is a new lookup, whatever its address.
function hashesOf(place) {
  const id = place.placedBy ? null : addressIdOf(place);
  return id ? [hashOf(id)] : [];
}

const hasAddress = ({ addressHashes }, place) =>
  hashesOf(place).some((hash) => addressHashes.includes(hash));

const includes = (quota, place) =>
  quota.placeKeys.includes(placeKey(place)) || hasAddress(quota, place);

const including = (quota, place) => ({
  ...quota,
  placeKeys: [...quota.placeKeys, placeKey(place)],
  addressHashes: [...quota.addressHashes, ...hashesOf(place)],
});

/**
 * What it costs to open the history of `place`.
 * @param {'unasked' | 'answered' | 'partial' | 'failed'} server `partial` is an answer from a server
 *   that is still loading its years
 * @returns {'free' | 'lookup' | 'savedCopy' | 'locked'} `savedCopy` opens that alone, for nothing
 */
export function costOfOpening({ place, quota, today, isPro, hasSavedCopy, server = 'unasked' }) {
  if (isPro || includes(quotaOn(quota, today), place)) return 'free';
  if (lookupsLeft(quota, today) > 0) {
    return server === 'unasked' || server === 'answered' ? 'lookup' : 'free';
  }
  return hasSavedCopy && server === 'failed' ? 'savedCopy' : 'locked';
}

export function afterLookup(quota, place, today) {
  const current = quotaOn(quota, today);
  if (includes(current, place)) return quota;
  return { ...including(current, place), used: current.used + 1 };
}

/** A lookup that was used on `standIn` also covers the `house` that the app then found for it. */
export const withLookupMoved = (quota, standIn, house) =>
  standIn.standIn && hasAddress(quota, standIn) && !hasAddress(quota, house)
    ? including(quota, house)
    : quota;

import { placeKey } from './place.js';
import { FREE_LOOKUPS_A_DAY } from './plan.js';
import { countOf } from './units.js';

/** @typedef {{ localDate: string, used: number, placeKeys: string[] }} LookupQuota */

export const UNUSED_QUOTA = { localDate: '1970-01-01', used: 0, placeKeys: [] };

// Only a later date resets it, so turning the clock back or flying west gives nothing.
const quotaOn = (quota, today) =>
  today > quota.localDate ? { ...UNUSED_QUOTA, localDate: today } : quota;

export const lookupsLeft = (quota, today) =>
  Math.max(0, FREE_LOOKUPS_A_DAY - quotaOn(quota, today).used);

export const lookupsLeftWords = (left) => `${countOf(left, 'lookup')} left today`;

export const wasLookedUp = (quota, place, today) =>
  quotaOn(quota, today).placeKeys.includes(placeKey(place));

export const mayLookUp = (quota, place, today) =>
  wasLookedUp(quota, place, today) || lookupsLeft(quota, today) > 0;

/** The quota once the history of `place` has been shown. Showing it again changes nothing. */
export function afterLookup(quota, place, today) {
  if (wasLookedUp(quota, place, today)) return quota;
  const { localDate, used, placeKeys } = quotaOn(quota, today);
  return { localDate, used: used + 1, placeKeys: [...placeKeys, placeKey(place)] };
}

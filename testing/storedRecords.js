import { addressFrom } from '../core/search/address.js';
import { TIPS } from '../core/tips.js';

/** A search result as a recent, for `records.addresses`. */
export const savedAddress = (result, fields) => ({
  ...addressFrom(result, `${result.address ?? result.label} ${result.unit}`),
  searchedAt: '2024-05-01T12:00:00.000Z',
  ...fields,
});

/** The `records` of a device on which `places` were searched, in that order. */
export const searched = (...places) => ({
  addresses: places.map((place) => savedAddress(place)).reverse(),
});

/**
 * The `[key, text]` pairs on a device that is past onboarding and has seen every tip.
 * @param {{ pro?: boolean, settings?: object, records?: Record<string, unknown> }} options
 *   `records` maps a record's name to its value
 */
export function storedRecords({ pro = false, settings, records } = {}) {
  const values = {
    settings: {
      isOnboarded: true,
      theme: 'system',
      units: 'us',
      seenTips: Object.keys(TIPS),
      serverIsSample: false,
      ...settings,
    },
    ...(pro && {
      purchase: { plan: 'yearly', trialEndsAt: null, expiresAt: '2099-01-01T00:00:00.000Z' },
    }),
    ...records,
  };
  return Object.entries(values).map(([name, value]) =>
    name === 'addresses'
      ? ['hail:recents', JSON.stringify({ version: 3, value })]
      : [`hail:${name}`, JSON.stringify({ version: 1, value })],
  );
}

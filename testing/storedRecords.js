import { TIPS } from '../core/tips.js';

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
  return Object.entries(values).map(([name, value]) => [
    `hail:${name}`,
    JSON.stringify({ version: 1, value }),
  ]);
}

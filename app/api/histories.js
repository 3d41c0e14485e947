import { historyOf } from '../../core/history/days.js';
import { request } from './client';

/** A hundred whole histories are a few megabytes. */
const TIMEOUT_MS = 30_000;

/**
 * @param {{ lat, lon, from?, to? }[]} places up to 100
 * @returns {Promise<(History | null)[]>} null for a point outside the coverage
 */
export async function fetchHistories(places, signal) {
  const { histories } = await request('/histories', {
    method: 'POST',
    data: { places },
    timeout: TIMEOUT_MS,
    signal,
  });
  const now = Date.now();
  return places.map(({ from, to }, at) =>
    histories[at].message ? null : historyOf(histories[at], now, { from, to }),
  );
}

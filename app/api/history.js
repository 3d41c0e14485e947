import { HOUR_MS } from '../../core/dates.js';
import { placeKey, placeKeyPoint } from '../../core/place.js';
import { request } from './client';

/** `day` is the local date of the lookup, so that one day's answer never stands in for the next's. */
export const historyQuery = (place, day) => ({
  queryKey: ['history', placeKey(place), day],
  async queryFn({ signal }) {
    const { rows, coverage } = await request('/history', {
      params: placeKeyPoint(place),
      // A cache's answer would make the fetch time false, and use a lookup while offline.
      headers: { 'Cache-Control': 'no-cache' },
      signal,
    });
    return { rows, coverage, fetchedAt: Date.now() };
  },
  // Held for a user who has left it to see a day on the map.
  gcTime: HOUR_MS,
  // Rows must not change under a reader who has only switched apps.
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
});

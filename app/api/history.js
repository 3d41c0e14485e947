import { placeKey, placeKeyPoint } from '../../core/place.js';
import { request } from './client';

/** `day` is the local date of the lookup, so that one day's answer never stands in for the next's. */
export const historyQuery = (place, day) => ({
  queryKey: ['history', placeKey(place), day],
  async queryFn({ signal }) {
    const { rows, coverage } = await request('/history', { params: placeKeyPoint(place), signal });
    return { rows, coverage, fetchedAt: Date.now() };
  },
  // Rows must not change under a reader who has only switched apps.
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
});

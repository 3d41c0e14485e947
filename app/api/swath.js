import { MINUTE_MS } from '../../core/dates.js';
import { placeKey, placeKeyPoint } from '../../core/place.js';
import { request } from './client';

// The PDF waits for this, and can do without it.
export const EXTRA_TIMEOUT_MS = 5000;

/** A Swath: radar's cells around a place, or why they are missing. With no `day` it asks nothing. */
export const swathQuery = (place, day) => ({
  queryKey: ['swathCells', placeKey(place), day],
  queryFn: ({ client, queryKey }) =>
    request('/radar/hail/cells', {
      params: { day, ...placeKeyPoint(place) },
      timeout: EXTRA_TIMEOUT_MS,
    }).catch(({ status }) =>
      status === 404
        ? { missing: 'grid' }
        : (client.getQueryData(queryKey) ?? { missing: 'signal' }),
    ),
  enabled: day !== null,
  staleTime: ({ state }) => (state.data?.missing === 'signal' ? 0 : MINUTE_MS),
});

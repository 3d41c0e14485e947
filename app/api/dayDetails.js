import { mergeDetails } from '../../core/history/dayDetails.js';
import { placeKey, placeKeyPoint } from '../../core/place.js';
import { request } from './client';
import { EXTRA_TIMEOUT_MS } from './swath';

/** The Details of some storm days at a place. A day that cannot be had is left out. */
export const detailsQuery = (place, days) => ({
  queryKey: ['historyDay', placeKey(place), ...days],
  async queryFn({ client, queryKey }) {
    const entriesOf = (day) =>
      request('/history/day', {
        params: { day, ...placeKeyPoint(place) },
        timeout: EXTRA_TIMEOUT_MS,
      }).then(
        ({ summaries, nearestHail }) => [[day, { summaries, nearestHail }]],
        () => [],
      );
    const fetched = await Promise.all(days.map(entriesOf));
    return mergeDetails(client.getQueryData(queryKey), Object.fromEntries(fetched.flat()));
  },
  enabled: days.length > 0,
  staleTime: 0,
});

import { historyOf, mergeHistories } from '../../core/history/days.js';
import { placeKey, placeKeyPoint } from '../../core/place.js';
import { loadHistory } from '../services/search/savedHistories';
import { request } from './client';
import { completeParts } from './parts';

const WHILE_LOADING_MS = 3000;

/** A new server refuses until it has its first year. That is an answer which covers no day yet. */
function asEmptyReply(error) {
  const loading = error.data?.loading;
  if (!loading) throw error;
  const coverage = {
    finalThrough: null,
    preliminaryThrough: null,
    gaps: [],
    sample: false,
    loading,
  };
  return { rows: [], coverage };
}

/** One visit's History, with its gaps filled from the saved copy. A visit asks once. */
export const historyQuery = (place, openedAt) => ({
  queryKey: ['history', place && placeKey(place), openedAt],
  async queryFn({ signal }) {
    const parts = completeParts();
    const reply = await request('/history', {
      params: placeKeyPoint(place),
      // A cache's answer would make the fetch time false, and use a lookup while offline.
      headers: { 'Cache-Control': 'no-cache' },
      signal,
    }).catch(asEmptyReply);
    // Its day's map and its PDF must open once it is saved, when the signal may have gone.
    await parts;
    const saved = await loadHistory(placeKey(place), reply.coverage.sample);
    return mergeHistories(saved, historyOf(reply, Date.now()));
  },
  // Rows must not change under a reader who has only switched apps, or seen a day on the map.
  staleTime: Infinity,
  retryOnMount: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
  refetchInterval: ({ state }) => Boolean(state.data?.coverage.loading) && WHILE_LOADING_MS,
});

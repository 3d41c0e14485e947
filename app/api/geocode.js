import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

const TYPING_PAUSE_MS = 100;
const TOWN_TIMEOUT_MS = 2500;
/** Streets take seconds as a rule, and many minutes after a big storm. */
export const askAgainMs = (asks) => (asks < 30 ? 2000 : 10_000);

const awaitsStreets = (places) => places?.some((place) => place.pending) ?? false;

/** Places for a cleaned query. It is asked again for as long as its streets are on their way. */
export const geocodeQuery = (q, near) => ({
  queryKey: ['geocode', q, near],
  async queryFn({ signal }) {
    // The next keystroke aborts `signal`, so a word typed quickly costs one request.
    await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
    return request('/geocode', { params: { q, near }, signal });
  },
  staleTime: ({ state }) => (awaitsStreets(state.data) ? 0 : MINUTE_MS),
  refetchInterval: ({ state }) =>
    !state.error && awaitsStreets(state.data) && askAgainMs(state.dataUpdateCount),
});

/** Has the server try a failed download again, and then `query` ask how that stands. */
export const retryStreets = (query, q, near) =>
  request('/geocode', { params: { q, near, retry: true } })
    .catch(() => {})
    .then(() => query.refetch());

/** The town nearest a point. It only names a pin, which is not worth a long wait. */
export const fetchTown = ({ lat, lon }) =>
  request('/locality', { params: { lat, lon }, timeout: TOWN_TIMEOUT_MS });

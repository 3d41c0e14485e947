import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

const TYPING_PAUSE_MS = 100;
const MOST_ASKS = 60;
const TOWN_TIMEOUT_MS = 2500;

export const ASK_AGAIN_MS = 2000;

export const awaitsStreets = (places) => places?.some((place) => place.pending) ?? false;

/** Places for a cleaned query. It is asked again for as long as its streets are downloading. */
export const geocodeQuery = (q, near) => ({
  queryKey: ['geocode', q, near],
  async queryFn({ signal }) {
    // The next keystroke aborts `signal`, so a word typed quickly costs one request.
    await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
    const places = await request('/geocode', { params: { q, near }, signal });
    return places.map((place) => (place.standIn ? { ...place, typed: q } : place));
  },
  staleTime: ({ state }) => (awaitsStreets(state.data) ? 0 : MINUTE_MS),
  refetchInterval: ({ state }) =>
    awaitsStreets(state.data) && state.dataUpdateCount + state.errorUpdateCount < MOST_ASKS
      ? ASK_AGAIN_MS
      : false,
});

/** The town nearest a point. It only names a pin, which is not worth a long wait. */
export const fetchTown = ({ lat, lon }) =>
  request('/locality', { params: { lat, lon }, timeout: TOWN_TIMEOUT_MS });

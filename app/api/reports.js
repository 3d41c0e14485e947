import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

// The largest reply holds 50,000 reports, which a weak signal cannot bring in the usual time.
const TIMEOUT_MS = 30_000;

export const reportsQuery = (params) => ({
  queryKey: ['reports', params],
  queryFn: ({ signal }) =>
    request('/reports', {
      params,
      // A cache's answer would hide a lost signal, and make the saved copy's time false.
      headers: { 'Cache-Control': 'no-cache' },
      signal,
      timeout: TIMEOUT_MS,
    }),
  // A new server answers 503 until its first reports are in.
  refetchInterval: ({ state }) => (state.error?.status === 503 ? 15_000 : 5 * MINUTE_MS),
});

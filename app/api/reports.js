import { MINUTE_MS } from '../../core/dates.js';
import { UNCACHED, request } from './client';

// The largest reply holds 50,000 reports, which a weak signal cannot bring in the usual time.
const TIMEOUT_MS = 30_000;

function refetchMs(error) {
  // A new server answers 503 until its first reports are in.
  if (error?.status === 503) return 15_000;
  return error?.isUnreachable ? MINUTE_MS : 5 * MINUTE_MS;
}

export const reportsQuery = (params) => ({
  queryKey: ['reports', params],
  queryFn: ({ signal }) =>
    request('/reports', { params, headers: UNCACHED, signal, timeout: TIMEOUT_MS }),
  meta: { followsSignal: true },
  refetchInterval: ({ state }) => refetchMs(state.error),
});

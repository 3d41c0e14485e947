import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

// The largest reply holds 50,000 reports, which a weak signal cannot bring in the usual time.
const TIMEOUT_MS = 30_000;

export const reportsQuery = (params) => ({
  queryKey: ['reports', params],
  queryFn: ({ signal }) => request('/reports', { params, signal, timeout: TIMEOUT_MS }),
  refetchInterval: 5 * MINUTE_MS,
});

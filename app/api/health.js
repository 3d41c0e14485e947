import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

export const healthQuery = {
  queryKey: ['health'],
  queryFn: ({ signal }) => request('/health', { signal }),
  refetchInterval: 5 * MINUTE_MS,
};

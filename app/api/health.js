import { MINUTE_MS } from '../../core/dates.js';
import { request } from './client';

export const healthQuery = {
  queryKey: ['health'],
  queryFn: ({ signal }) => request('/health', { signal }),
  refetchInterval: 5 * MINUTE_MS,
};

/** Whether the server answers at all, kept current. A silent one is not waited for. */
export const signalQuery = {
  queryKey: ['signal'],
  queryFn: ({ signal }) => request('/health', { signal, timeout: 2500 }),
  staleTime: 0,
  gcTime: 0,
  retry: false,
  refetchInterval: 5000,
};

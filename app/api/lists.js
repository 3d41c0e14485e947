import { request } from './client';

/** A long list shares the server with everyone's searches. */
const TIMEOUT_MS = 30_000;

/** @returns {Promise<{ line: number, lastLine?: number, place: Place | null }[]>} */
export async function fetchListRows(text, near, signal) {
  const options = { method: 'POST', data: { text, near }, timeout: TIMEOUT_MS, signal };
  return (await request('/geocode/list', options)).rows;
}

const ASK_AGAIN_MS = 10_000;

/** It is asked again for as long as any row's streets are on their way, and forgotten once left. */
export const listQuery = (text, near) => ({
  queryKey: ['list', text, near],
  queryFn: ({ signal }) => fetchListRows(text, near, signal),
  staleTime: Infinity,
  gcTime: 0,
  refetchInterval: ({ state }) => state.data?.some(({ place }) => place?.pending) && ASK_AGAIN_MS,
});

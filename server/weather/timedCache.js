import { LRUCache } from 'lru-cache';

/**
 * A capped cache on the server's clock. Callers of `fetch(key)` share one `load(key)`, and a
 * failure is not kept.
 */
export const timedCache = (clock, { load, ...options }) =>
  new LRUCache({
    perf: { now: clock },
    ttlResolution: 0,
    ignoreFetchAbort: true,
    fetchMethod: load,
    ...options,
  });

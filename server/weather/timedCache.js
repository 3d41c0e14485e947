import { LRUCache } from 'lru-cache';

/** A step back counts as time gone by, or what was cached before it would stay fresh that long. */
function neverBack(clock) {
  let last = 0;
  let total = 0;
  return () => {
    const now = clock();
    total += Math.abs(now - last);
    last = now;
    return total;
  };
}

/**
 * A capped cache on the server's clock. Callers of `fetch(key)` share one
 * `load(key, staleValue)`, and a failure is not kept.
 */
export const timedCache = (clock, { load, ...options }) =>
  new LRUCache({
    perf: { now: neverBack(clock) },
    ttlResolution: 0,
    ignoreFetchAbort: true,
    fetchMethod: load,
    ...options,
  });

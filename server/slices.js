import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { boundedQueue } from './queue.js';

const SLICE_MS = 6;

// One queue for all, so that a request waits for one slice however much long work is under way.
const inTurn = boundedQueue({ name: 'slices', atOnce: 1 });

/** A kind of long work on the request thread. Kinds take turns, so a rush of one slows no other. */
export function slicesOf(name) {
  const inLine = boundedQueue({ name, atOnce: 1 });

  /** `items.map(work)`, a few milliseconds at a time, until `signal` aborts. */
  return async function mapInSlices(items, work, signal) {
    const results = [];
    async function doSlice() {
      await letRequestsIn();
      signal?.throwIfAborted();
      const endsAt = performance.now() + SLICE_MS;
      do results.push(work(items[results.length]));
      while (results.length < items.length && performance.now() < endsAt);
    }
    while (results.length < items.length) await inLine(() => inTurn(doSlice));
    return results;
  };
}

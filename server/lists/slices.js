import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { boundedQueue } from '../queue.js';

const SLICE_MS = 3;

// One queue for all, so that a request waits for one slice however many lists are under way.
const inTurn = boundedQueue({ name: 'lists', atOnce: 1 });

/** `items.map(work)` on the request thread, a few milliseconds at a time, until `signal` aborts. */
export async function mapInSlices(items, work, signal) {
  const results = [];
  async function doSlice() {
    await letRequestsIn();
    signal?.throwIfAborted();
    const endsAt = performance.now() + SLICE_MS;
    do results.push(work(items[results.length]));
    while (results.length < items.length && performance.now() < endsAt);
  }
  while (results.length < items.length) await inTurn(doSlice);
  return results;
}

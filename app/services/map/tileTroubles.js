// How the maps' tiles are doing, by their address. The words for them are drawn outside the map.
import { createSignal } from '../signal';

const changes = createSignal();
const waits = new Set();
const failedAfter = new Map();

export const tileTroubles = {
  subscribe: changes.subscribe,

  /** Returns the function that ends the wait. Two maps can wait for one picture. */
  wait(urlTemplate) {
    const wait = { urlTemplate };
    waits.add(wait);
    changes.emit();
    return () => {
      waits.delete(wait);
      changes.emit();
    };
  },

  /** `checkedAt` is when the server last said that it has them. A failure stands until it says so again. */
  fail(urlTemplate, checkedAt) {
    failedAfter.set(urlTemplate, checkedAt);
    changes.emit();
  },

  /** @returns {'failed' | 'loading' | null} */
  of(urlTemplate, checkedAt) {
    if (failedAfter.get(urlTemplate) === checkedAt) return 'failed';
    return [...waits].some((wait) => wait.urlTemplate === urlTemplate) ? 'loading' : null;
  },
};

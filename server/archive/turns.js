// Reading a file takes twice as long as storing it, so an import reads ahead on other threads.
// Each file still lands in the order given.
import { availableParallelism } from 'node:os';
import { boundedQueue } from '../queue.js';

const FILES_AT_ONCE = Math.min(3, availableParallelism());

/** @returns {(task: (turn: Int32Array) => Promise<T>) => Promise<T>} @template T */
export function createTurns() {
  const inQueue = boundedQueue({ name: 'storm files', atOnce: FILES_AT_ONCE });
  let earlier = Promise.resolve();
  return (task) => {
    const turn = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const begun = earlier.then(() => {
      Atomics.store(turn, 0, 1);
      Atomics.notify(turn, 0);
    });
    const result = inQueue(() => task(turn));
    earlier = Promise.allSettled([begun, result]);
    return result;
  };
}

/** Holds up a worker thread until every earlier task has ended. */
export const waitFor = (turn) => void Atomics.wait(turn, 0, 0);

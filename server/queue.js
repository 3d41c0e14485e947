import fastq from 'fastq';
import { unavailable } from './errors.js';

const watched = new Map();

/** Has the metrics show `length()`, the number of things that wait in a queue. */
export const watchQueue = (name, length) => void watched.set(name, length);

export const queueLengths = () => [...watched].map(([name, length]) => [name, length()]);

/**
 * @returns {(task: () => Promise<T>, rank?: number) => Promise<T>} runs a task in its turn, or
 *   refuses at once when too many wait. The highest rank goes first, and equals in order of arrival.
 * @template T
 */
export function boundedQueue({ name, atOnce, maxWaiting = Infinity, busyMessage }) {
  const waiting = [];
  const turns = fastq.promise(() => waiting.shift().run(), atOnce);
  watchQueue(name, () => waiting.length);

  return (task, rank = 0) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) throw unavailable(busyMessage);
      const run = () => Promise.resolve().then(task).then(resolve, reject);
      waiting.splice(waiting.findLastIndex((each) => each.rank >= rank) + 1, 0, { run, rank });
      turns.push();
    });
}

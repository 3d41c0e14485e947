import fastq from 'fastq';
import { unavailable } from '../errors.js';

/** @returns a function that runs a task in its turn, or refuses at once when too many wait */
export function boundedQueue({ atOnce, maxWaiting, busyMessage }) {
  const queue = fastq.promise((task) => task(), atOnce);
  return async (task) => {
    if (queue.length() >= maxWaiting) throw unavailable(busyMessage);
    return queue.push(task);
  };
}

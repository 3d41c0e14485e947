import { explain } from '../errors.js';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {number} everyMs the pause after a run, so that runs never overlap
 * @property {number} [retryMs] the pause after a failed run, if shorter
 * @property {() => unknown} run
 */

/**
 * Runs each job now, and again after each pause.
 * @param {Job[]} jobs
 * @returns {() => void} stops them
 */
export function startJobs(jobs, log) {
  const timers = new Map();
  let stopped = false;

  async function runAndRepeat(job, lastFailure) {
    let failure;
    try {
      await job.run();
    } catch (error) {
      failure = explain(error);
    }
    if (stopped) return;
    // An outage is said once, not at every try.
    if (failure && failure !== lastFailure) log.warn(`${job.name}: ${failure}`);
    if (!failure && lastFailure) log.info(`${job.name}: working again`);
    const pause = failure ? (job.retryMs ?? job.everyMs) : job.everyMs;
    timers.set(job, setTimeout(runAndRepeat, pause, job, failure));
  }

  for (const job of jobs) runAndRepeat(job);
  return () => {
    stopped = true;
    timers.forEach(clearTimeout);
  };
}

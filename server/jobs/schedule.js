import { explain } from '../errors.js';
import { silenceBehind } from '../upstream.js';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {number} everyMs the pause after a run, so that runs never overlap
 * @property {number} [retryMs] the pause after a failed run, if shorter
 * @property {string} [after] the name of a job whose first run must end before this one's starts
 * @property {() => unknown} run
 */

/** After a source gave no answer at all. It doubles at each try, up to the job's own pause. */
const FIRST_RETRY_MS = 2000;

/**
 * Once started, runs each job, and again after each pause.
 * @param {Job[]} jobs
 */
export function createSchedule(jobs, { log, clock, upstream }) {
  const states = jobs.map((job) => ({ job, succeededAt: null, failures: 0 }));
  let stopped = false;
  let answersAtLastSilence;

  // An outage is said once, not at every try; and a lost network once, not by every job.
  function sayFailure(state, error) {
    const silence = silenceBehind(error);
    const line = silence
      ? `${silence.message}. Is the network up? Downloads are tried again until it answers.`
      : `${state.job.name}: ${explain(error)}`;
    if (line === state.said || (silence && answersAtLastSilence === upstream.answers())) return;
    if (silence) answersAtLastSilence = upstream.answers();
    state.said = line;
    log.warn(line);
  }

  function afterFailure(state, error) {
    sayFailure(state, error);
    const longest = state.job.retryMs ?? state.job.everyMs;
    const backOff = FIRST_RETRY_MS * 2 ** state.failures;
    state.failures += 1;
    return silenceBehind(error) ? Math.min(backOff, longest) : longest;
  }

  function afterSuccess(state) {
    if (state.said) log.info(`${state.job.name}: working again`);
    Object.assign(state, { succeededAt: clock(), failures: 0, said: undefined });
    return state.job.everyMs;
  }

  async function runAndRepeat(state) {
    let failure;
    try {
      await state.job.run();
    } catch (error) {
      failure = error;
    }
    if (stopped) return;
    const pause = failure ? afterFailure(state, failure) : afterSuccess(state);
    state.timer = setTimeout(runAndRepeat, pause, state);
  }

  async function start(after) {
    const due = stopped ? [] : states.filter(({ job }) => job.after === after);
    await Promise.all(due.map((state) => runAndRepeat(state).then(() => start(state.job.name))));
  }

  return {
    start: () => void start(),
    stop() {
      stopped = true;
      states.forEach(({ timer }) => clearTimeout(timer));
    },
    /** `failures` counts those since the last success. */
    statuses: () =>
      states.map(({ job, succeededAt, failures }) => ({ name: job.name, succeededAt, failures })),
  };
}

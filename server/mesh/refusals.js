import { MINUTE_MS } from '../../core/dates.js';
import { isRecent } from '../clock.js';

const FIRST_DOUBT_AT = 4;
const VERDICT_MS = MINUTE_MS;

/**
 * Tells a few files that are refused from a source that refuses everything. After a run of refusals
 * it asks for other files: the last that was answered, and then each of `witnesses()`.
 * @param {(file: object) => Promise<boolean>} isAnswered
 */
export function createRefusalWatch({ clock, isAnswered, witnesses }) {
  const newRun = () => ({ length: 0, doubtAt: FIRST_DOUBT_AT, judgedAt: -Infinity });
  let run = newRun();
  let lastAnswered;

  async function isSourceUp(judged) {
    for (const file of [lastAnswered, ...witnesses()].filter(Boolean)) {
      if (!(await isAnswered(file))) continue;
      Object.assign(judged, { doubtAt: judged.length * 2, judgedAt: -Infinity });
      lastAnswered = file;
      return true;
    }
    return false;
  }

  return {
    noteAnswer(file) {
      lastAnswered = file;
      run = newRun();
    },

    /** Counts a refusal, and resolves to whether it is part of an outage. */
    async isOutage() {
      run.length += 1;
      if (run.length < run.doubtAt) return false;
      if (!isRecent(run.judgedAt, clock(), VERDICT_MS)) {
        Object.assign(run, { judgedAt: clock(), isUp: isSourceUp(run) });
      }
      return !(await run.isUp);
    },
  };
}

import { HOUR_MS } from '../../core/dates.js';
import { isRecent } from '../clock.js';
import { explain, isDamage } from '../errors.js';
import { inspectDatabase } from './inspectDatabase.js';

/** Knows whether a database is damaged, from the reads that failed and from an hourly inspection. */
export function createDamageWatch(file, { clock, log }) {
  const closing = new AbortController();
  let damage;
  let firstInspection;
  let inspectedAt;

  function noteFailure(error) {
    if (isDamage(error)) damage ??= Object.assign(error, { file });
  }

  const inspect = () =>
    inspectDatabase(file, closing.signal).then(
      ({ fault }) => fault && noteFailure(fault),
      (error) => closing.signal.aborted || log.warn(`${file} was not inspected: ${explain(error)}`),
    );

  return {
    noteFailure,

    /** Rejects from the first damage on. Only the first inspection is waited for. */
    async refuseIfDamaged() {
      if (!damage && !isRecent(inspectedAt, clock(), HOUR_MS)) {
        inspectedAt = clock();
        const inspection = inspect();
        firstInspection ??= inspection;
      }
      await firstInspection;
      if (damage) throw damage;
    },

    close: () => closing.abort(),
  };
}

import { DAY_MS, MINUTE_MS } from '../../core/dates.js';

const LEAST_HAIL_IN = 1;
// Reports come in hours late, and people search for days after.
const WINDOW_MS = 2 * DAY_MS;

/** @returns {import('./schedule.js').Job[]} */
export function streetsJobs({ archive, places, upstream, clock }) {
  if (upstream.offline) return [];

  function fetchUnderHail() {
    const reports = archive.reportsBetween({ from: clock() - WINDOW_MS, to: clock() });
    return places.fetchStreetsAt(
      reports.filter(({ type, sizeIn }) => type === 'hail' && sizeIn >= LEAST_HAIL_IN),
    );
  }

  return [{ name: 'Streets under new hail', everyMs: MINUTE_MS, run: fetchUnderHail }];
}

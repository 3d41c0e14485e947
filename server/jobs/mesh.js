import { HOUR_MS, MINUTE_MS } from '../../core/dates.js';

/** @returns {import('./schedule.js').Job[]} */
export function meshJobs({ mesh, archive, upstream }) {
  if (archive.isSample()) {
    return [{ name: 'Sample swaths', everyMs: 5 * MINUTE_MS, run: mesh.loadSample }];
  }
  if (upstream.offline || !mesh.isFetching) return [];
  return [
    { name: 'Radar hail today', everyMs: 4 * MINUTE_MS, run: mesh.updateRunningDay },
    {
      name: 'Radar hail archive',
      after: 'Storm archive',
      everyMs: 6 * HOUR_MS,
      retryMs: 10 * MINUTE_MS,
      run: mesh.backfill,
    },
  ];
}

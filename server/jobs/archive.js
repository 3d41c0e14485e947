import { HOUR_MS, MINUTE_MS } from '../../core/dates.js';

/** @returns {import('./schedule.js').Job[]} */
export function archiveJobs({ archive, upstream, log }) {
  if (archive.isSample()) {
    return [{ name: 'Sample storms', everyMs: 5 * MINUTE_MS, run: archive.loadSample }];
  }
  if (upstream.offline) {
    const notice = archive.offlineNotice();
    if (notice) log.warn(notice);
    return [];
  }
  return [
    { name: 'Storm archive', everyMs: HOUR_MS, retryMs: 10 * MINUTE_MS, run: archive.syncDue },
    { name: 'Recent storm reports', everyMs: 5 * MINUTE_MS, run: archive.syncRecent },
  ];
}

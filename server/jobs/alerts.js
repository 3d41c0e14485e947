import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/dates.js';

/** @returns {import('./schedule.js').Job[]} */
export function alertsJobs({ alerts, upstream, sample }) {
  const pruning = { name: 'old messages', everyMs: HOUR_MS, run: alerts.prune };
  // Weather messages come from live feeds only, so an offline server sends none.
  if (upstream.offline && !sample) return [pruning];
  return [
    pruning,
    { name: 'warnings', everyMs: MINUTE_MS, retryMs: MINUTE_MS / 2, run: alerts.pollWarnings },
    { name: 'county table', everyMs: DAY_MS, retryMs: 5 * MINUTE_MS, run: alerts.downloadCounties },
    { name: 'report digests', everyMs: MINUTE_MS / 4, run: alerts.sendDigests },
    { name: 'morning outlooks', everyMs: MINUTE_MS, run: alerts.sendOutlooks },
    { name: 'evening summaries', everyMs: MINUTE_MS, run: alerts.sendSummaries },
    { name: 'corrected and late reports', everyMs: MINUTE_MS / 4, run: alerts.reviseMessages },
  ];
}

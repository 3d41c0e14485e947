import { MINUTE_MS } from '../../core/dates.js';

export function weatherJobs({ weather, upstream, sample }) {
  if (upstream.offline && !sample) return [];
  return [
    { name: 'Outlooks', everyMs: 10 * MINUTE_MS, retryMs: MINUTE_MS, run: weather.refreshOutlooks },
    { name: 'Radar', everyMs: 4 * MINUTE_MS, run: weather.radar.fetchNewest },
    { name: 'Model guidance', everyMs: 30 * MINUTE_MS, run: weather.refreshGuidance },
  ];
}

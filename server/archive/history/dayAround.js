import { RINGS_MI, distanceMi } from '../../../core/geo.js';
import { sightingJson, sightingOf } from './sightings.js';
import { nearestOnTrack } from './tracks.js';

const REACH_MI = RINGS_MI.at(-1);
export const NEAREST_HAIL_MI = 25;

function milesTo({ endLat, endLon, ...start }, point) {
  const end = { lat: endLat, lon: endLon };
  return distanceMi(point, endLat === null ? start : nearestOnTrack(point, start, end));
}

/**
 * What one storm day adds to a history: the summaries of its reports within 5 miles, those of hail
 * first, and its nearest hail if that fell outside the rings.
 */
export function dayAround({ reportsNear, summariesOf, recordsOf }, point, stormDay) {
  const reports = reportsNear(point, stormDay)
    .map((report) => ({ ...report, miles: milesTo(report, point) }))
    .sort((a, b) => b.isHail - a.isHail || a.miles - b.miles || b.sizeIn - a.sizeIn);
  const summaryIds = reports.filter(({ miles }) => miles <= REACH_MI).map((each) => each.summaryId);
  const hail = reports.find(({ isHail }) => isHail);
  const isOutsideRings = hail?.miles > REACH_MI && hail.miles <= NEAREST_HAIL_MI;
  return {
    summaries: summariesOf([...new Set(summaryIds)]),
    nearestHail: isOutsideRings
      ? sightingJson(sightingOf(recordsOf([hail.rowId])[0], point, hail))
      : null,
  };
}

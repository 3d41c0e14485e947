import { RADIANS } from '../geo.js';
import { boundsWithinMiles } from '../mercator.js';

// Not north, where the pin stands.
const BEARINGS = [180, 135, 225, 90, 270, 60, 300];
const CROWDING_DEG = 40;

/** Where a ring's name goes: in the direction with the fewest of a history's `reports`. */
export function ringLabelPoint(center, miles, reports) {
  const crowd = (bearing) =>
    reports.filter(({ bearingDeg }) => Math.abs(bearingDeg - bearing) < CROWDING_DEG).length;
  const angle =
    BEARINGS.reduce((best, next) => (crowd(next) < crowd(best) ? next : best)) * RADIANS;
  const { north, east } = boundsWithinMiles(center, miles);
  return {
    lat: center.lat + (north - center.lat) * Math.cos(angle),
    lon: center.lon + (east - center.lon) * Math.sin(angle),
  };
}

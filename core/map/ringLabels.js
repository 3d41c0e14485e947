import { pointToward } from '../mercator.js';

const BEARINGS = [180, 135, 225, 90, 270, 60, 300, 0];
const CROWDING_DEG = 40;

/** Where a ring's name goes: in the direction with the fewest of a history's `reports`. */
export function ringLabelPoint(center, miles, reports) {
  const crowd = (bearing) =>
    reports.filter(({ bearingDeg }) => Math.abs(bearingDeg - bearing) < CROWDING_DEG).length;
  const emptiest = BEARINGS.reduce((best, next) => (crowd(next) < crowd(best) ? next : best));
  return pointToward(center, miles, emptiest);
}

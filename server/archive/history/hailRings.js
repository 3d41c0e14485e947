import { MILES_PER_DEGREE, RADIANS, RINGS_MI, haversineMi } from '../../../core/geo.js';
import { eachRunAround } from './grid.js';
import { createRingTally } from './ringTally.js';

const [NEAR_MI, MIDDLE_MI, FAR_MI] = RINGS_MI;
const REACH_DEG = (FAR_MI / MILES_PER_DEGREE) * 1.001;
/** Over 5 miles a flat map errs by far less than this. */
const DOUBT_MI = 0.001;

const isOnARing = (miles) =>
  Math.abs(miles - NEAR_MI) < DOUBT_MI ||
  Math.abs(miles - MIDDLE_MI) < DOUBT_MI ||
  Math.abs(miles - FAR_MI) < DOUBT_MI;

/**
 * A search for the storm days with hail within 5 miles, newest first. Distances are taken on a flat
 * map, which is quick, and by the haversine formula wherever the difference could change a ring.
 * @returns {(lat: number, lon: number) => { day: number, max1: number, max3: number, max5: number,
 *   slots: number[] }[]} a maximum is 0 where no report gives a size
 */
export function createRingSearch(grid) {
  const { lats, lons } = grid;
  const tally = createRingTally(grid);
  return (lat, lon) => {
    const cos = Math.cos(lat * RADIANS);
    const shrink = (Math.sin(lat * RADIANS) * RADIANS) / 2;
    eachRunAround(grid, lat, lon, FAR_MI, (first, end) => {
      for (let slot = first; slot < end; slot += 1) {
        const northward = lats[slot] - lat;
        const eastward = (lons[slot] - lon) * (cos - shrink * northward);
        const squared = northward * northward + eastward * eastward;
        if (squared > REACH_DEG * REACH_DEG) continue;
        const flat = Math.sqrt(squared) * MILES_PER_DEGREE;
        tally.add(slot, isOnARing(flat) ? haversineMi(lat, lon, lats[slot], lons[slot]) : flat);
      }
    });
    return tally.takeDays();
  };
}

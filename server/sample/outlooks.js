import { HOUR_MS, addDays } from '../../core/dates.js';
import { stormDayOf } from '../../core/stormDay.js';
import { outlookFile } from './weatherFiles.js';

/** Day 1 is over central Oklahoma. Each day after, the risk moves east and loses its top level. */
const CENTRE = { lat: 35.4, lon: -97.4 };
const DEGREES_EAST_A_DAY = 3;
const LEVELS = { cat: ['MRGL', 'SLGT', 'ENH'], hail: ['0.05', '0.15', '0.30'] };
const REACHES = [5.5, 3.4, 1.6];
const CORNERS = 48;
/** The agency's day 1 file moves on six hours before the storm day does. */
const LEAD_MS = 6 * HOUR_MS;

function leaningOval({ lat, lon }, reach) {
  const ring = Array.from({ length: CORNERS }, (_, at) => {
    const angle = (2 * Math.PI * at) / CORNERS;
    const north = reach * Math.sin(angle);
    const east = 0.7 * reach * Math.cos(angle) + 0.45 * north;
    return [lon + east, lat + north].map((degrees) => Number(degrees.toFixed(2)));
  });
  return [[...ring, ring[0]]];
}

export function sampleOutlook(day, kind, now) {
  const ahead = day - 1;
  const centre = { ...CENTRE, lon: CENTRE.lon + ahead * DEGREES_EAST_A_DAY };
  const areas = LEVELS[kind]
    .slice(0, REACHES.length - ahead)
    .map((label, at) => [label, leaningOval(centre, REACHES[at])]);
  const stormDay = addDays(stormDayOf(now + LEAD_MS), ahead);
  return outlookFile(stormDay, Object.fromEntries(areas), now - (now % HOUR_MS));
}

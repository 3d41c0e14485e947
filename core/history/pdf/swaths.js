import { shortDate } from '../../dates.js';
import { FIRST_RADAR_DAY } from '../../radarHail.js';
import { leadOf } from '../answer.js';
import { isRadarDay } from '../atPin.js';
import { radarHoursWords } from '../radarWords.js';

/**
 * What became of a request for one storm day's cells.
 * @typedef {{ cells: object[], cellDeg: number, preliminary: boolean, lacking: object[] } | { missing: 'grid' | 'signal' }} Swath
 */

/** The storm day that leads an Answer, and another that its radar line names. Either may be null. */
export function drawnDaysOf(answer) {
  const { kind, radarSince, largestRadar } = answer;
  const leading = leadOf(answer)?.stormDay ?? largestRadar?.stormDay ?? null;
  const named = kind === 'latest' ? radarSince : largestRadar;
  const isOther = named && isRadarDay(named) && named.stormDay !== leading;
  return { leading, otherDay: isOther ? named : null };
}

/** The storm days whose Swath a PDF of this Answer draws. */
export function swathDaysOf(answer) {
  const { leading, otherDay } = drawnDaysOf(answer);
  return [leading, otherDay?.stormDay].filter((day) => day >= FIRST_RADAR_DAY);
}

/** A swath that is not drawn must not read as a day without one. */
export function swathCaption(stormDay, swath, zone) {
  if (stormDay < FIRST_RADAR_DAY) return `No radar swath before ${shortDate(FIRST_RADAR_DAY)}.`;
  if (swath?.missing === 'grid') return "Radar's swath is missing: there is no grid for this day.";
  if (!swath?.cells) return "Radar's swath is missing: the server could not be reached.";
  const status =
    swath.lacking?.length > 0 ? ' (preliminary, with hours missing)' : ' (preliminary)';
  const hours = radarHoursWords(stormDay, zone) + (swath.preliminary ? status : '');
  return swath.cells.length > 0
    ? `Shading is radar's estimate in inches, ${hours}.`
    : `Radar's estimate is under 0.5 in here, or not available, ${hours}.`;
}

// What the card on a history's day says, and where it can step to.
import { isHailDay, largestOf } from '../history/atPin.js';
import { coveredDays } from '../history/days.js';
import { hailReportWords, windLines } from '../history/dayWords.js';
import { estimateWords, pinWords, radarWords } from '../history/radarWords.js';
import { NEARBY } from '../history/words.js';
import { FIRST_RADAR_DAY } from '../radarHail.js';
import { isWithin } from '../ranges.js';
import { countOf } from '../units.js';

function hailLine({ hail }, isCovered, units) {
  if (!hail)
    return isCovered ? `No hail report ${NEARBY}` : 'Hail reports are missing for this day';
  const { reports, preliminary } = hail;
  const count = countOf(reports.length, `${preliminary ? 'preliminary ' : ''}hail report`);
  const largest = hailReportWords(largestOf(reports), units);
  return `${count}${reports.length > 1 ? ', largest' : ':'} ${largest}`;
}

function radarLine({ stormDay, radar }, isCovered, { place, units }) {
  // The swath's key says so.
  if (stormDay < FIRST_RADAR_DAY) return null;
  if (radar) return `Radar: ${radarWords(radar, { place, units })}`;
  return `Radar: ${isCovered ? `${estimateWords(null, units)} ${pinWords(place)}` : 'not available'}`;
}

/** A line each for a Day's hail, radar, tornado and gust. */
export function dayLines({ place, history, day }, units) {
  const covered = coveredDays(history);
  const covers = (kind) => isWithin(covered[kind], day.stormDay);
  return [
    hailLine(day, covers('hail'), units),
    radarLine(day, covers('radar'), { place, units }),
    ...(day.wind ? windLines(day.wind, units) : [!covers('wind') && 'Wind: not available']),
  ].filter(Boolean);
}

/** The storm days on either side of one, in a history's `list` of "hail" or "wind". */
export function daysBeside({ days }, stormDay, list) {
  const listed = days.filter((day) => (list === 'wind' ? day.wind : isHailDay(day)));
  const stormDays = listed.map((day) => day.stormDay);
  return {
    earlier: stormDays.find((each) => each < stormDay),
    later: stormDays.filter((each) => each > stormDay).at(-1),
  };
}

// What the card on a history's day says, and where it can step to.
import { shortDate } from '../dates.js';
import { factWords, othersFact } from '../history/answer.js';
import { joined } from '../history/dayWords.js';
import { hailPhrase, radarPhrase, windPhrase } from '../history/phrases.js';

/** The lines for a DayEvidence. */
export function dayLines({ only, hail, radar, wind }, options) {
  const others = othersFact(hail, options.units);
  const { lines, long } = windPhrase(wind, options);
  return [
    only && `${shortDate(only)} only`,
    joined(hailPhrase(hail, options).long, hail.report?.preliminary && 'preliminary'),
    others && factWords(others),
    radarPhrase(radar, options).long,
    ...(wind.state === 'unknown' ? [long] : lines),
  ].filter(Boolean);
}

/** The storm days on either side of one, in an Evidence's `list` of "hail" or "wind". */
export function daysBeside({ hailDays, windDays }, stormDay, list) {
  const stormDays = (list === 'wind' ? windDays : hailDays).map((day) => day.stormDay);
  return {
    earlier: stormDays.find((each) => each < stormDay),
    later: stormDays.filter((each) => each > stormDay).at(-1),
  };
}

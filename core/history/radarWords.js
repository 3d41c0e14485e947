// Radar's figure is an estimate, and never reads like a reported size.
import { DAY_MS, monthAndDay } from '../dates.js';
import { clockInZone } from '../localTime.js';
import { isSpot } from '../place.js';
import { stormDayStart } from '../stormDay.js';

const LOWEST_IN = 0.5;
const HIGHEST_IN = 4;
// A larger estimate nearby is worth a mention from this much more.
const NOTABLY_MORE_IN = 0.25;

/** "about", "1.4" and "in" apart. No estimate, where radar can speak, is "under" its lowest. */
export function estimateParts(inches, units) {
  const isMetric = units === 'metric';
  const unit = isMetric ? 'mm' : 'in';
  if (inches > HIGHEST_IN) return { word: 'over', value: isMetric ? '100' : '4', unit };
  const tenths = Math.round((inches ?? LOWEST_IN) * 10);
  const value = isMetric ? (tenths * 2.54).toFixed(0) : (tenths / 10).toFixed(1);
  return { word: inches ? 'about' : 'under', value, unit };
}

/** "about 1.4 in". */
export const estimateWords = (inches, units) =>
  Object.values(estimateParts(inches, units)).join(' ');

const SIGNS = { about: '~', over: '>', under: '<' };

/** "~1.4", for a column. */
export function estimateFigure(inches, units) {
  const { word, value } = estimateParts(inches, units);
  return SIGNS[word] + value;
}

/** The center of a ZIP code or a town is nobody's house. */
export function pinWords(place) {
  if (!isSpot(place)) return 'at this pin';
  return place.precision === 'address' ? 'at the house' : 'at this spot';
}

/** "about 1.9 in within a mile" when that is well above the pin's own estimate, or else null. */
export function nearbyEstimateWords({ atPin, max1 }, units) {
  const isMore = atPin && atPin <= HIGHEST_IN && max1 - atPin >= NOTABLY_MORE_IN;
  return isMore ? `${estimateWords(max1, units)} within a mile` : null;
}

/** "between 7 AM May 17 and 7 AM May 18": all that radar's figure says about the time. */
export function radarHoursWords(stormDay, zone) {
  const start = stormDayStart(stormDay);
  const moment = (time) => {
    const { date, hour } = clockInZone(time, zone ?? 'UTC');
    return `${zone ? `${hour} AM` : '12:00 UTC'} ${monthAndDay(date)}`;
  };
  return `between ${moment(start)} and ${moment(start + DAY_MS)}`;
}

export const RADAR_MEANING =
  'Radar estimates the largest hail in a storm overhead, so it finds hail that nobody reported. ' +
  'It can read high or low by an inch or more, so it does not show what reached the ground, and a ' +
  'low estimate does not refute a report.';

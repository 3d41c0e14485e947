// A StreetDay in the words that its card, its message and its spreadsheet have in common.
import { shortDate } from '../dates.js';
import { savedWords } from '../history/dayWords.js';
import { ringPhrase } from '../history/phrases.js';
import { FIRST_RADAR_DAY, RADAR_DAY_IN } from '../radarHail.js';
import { countOf, formatSize, withCommas } from '../units.js';
import { IN_AREA, lacksStreets, missingStreetsWords } from './area.js';
import { isUnfinished, largestReportOf, sourcesOf } from './streetDay.js';

export const numbersWords = ({ from, to }) => (from === to ? `${from}` : `${from} to ${to}`);

function reportsLine(day, units) {
  const largest = largestReportOf(day);
  const { state, inches, report, isPartial } = largest;
  if (state !== 'found') return ringPhrase(largest, { units, where: IN_AREA }).long;
  const kind = `${isPartial ? 'known ' : ''}${report.preliminary ? 'preliminary ' : ''}report`;
  const { length } = day.reports;
  return `${length > 1 ? 'Largest of ' : ''}${countOf(length, kind)}: ${formatSize(inches, units)}`;
}

function radarCaution(day) {
  if (day.stormDay < FIRST_RADAR_DAY || sourcesOf(day).radar) return null;
  return day.streetCount > 0
    ? 'Radar lacks part of this day, so sizes can be larger and streets missing.'
    : 'Radar data is missing for this day.';
}

/** Why a day lists no street, unless a caution says it. */
function noStreetsWords(day, isWhole, units) {
  if (day.stormDay < FIRST_RADAR_DAY) {
    return `Streets come from radar, which begins ${shortDate(FIRST_RADAR_DAY)}.`;
  }
  return isWhole
    ? `Radar's estimate is under ${formatSize(RADAR_DAY_IN, units)} on every street. A low estimate does not refute a report.`
    : null;
}

/**
 * @returns {{ title: string, reports: string, note: string | null, cautions: string[] }} `note`
 *   says why the list is empty, or cut
 */
export function streetDayWords(day, units) {
  const { streets, streetCount, truncated } = day;
  const isWhole = sourcesOf(day).radar && !lacksStreets(day);
  const cutWords = truncated
    ? `Only the ${withCommas(streets.length)} hardest hit are listed. A search for a ZIP code lists all of its streets.`
    : null;
  const counted = `${isWhole ? '' : 'At least '}${countOf(streetCount, 'street')}`;
  return {
    title: streetCount > 0 ? counted : isWhole ? 'No streets to list' : 'Streets unknown',
    reports: reportsLine(day, units),
    note: streetCount > 0 ? cutWords : noStreetsWords(day, isWhole, units),
    cautions: [
      day.isSaved && `${savedWords(day.fetchedAt)}.`,
      missingStreetsWords(day),
      radarCaution(day),
      isUnfinished(day) && 'This storm day had not ended when the data was fetched.',
    ].filter(Boolean),
  };
}

// What could be missing from an Answer, in words.
import { formatGaps, gapWarning } from '../coverage.js';
import { formatDate, shortDate } from '../dates.js';
import { FIRST_RADAR_DAY } from '../radarHail.js';
import { later, without } from '../ranges.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { savedWords } from './dayWords.js';

const since = (gaps, first) =>
  gaps.filter(({ to }) => to >= first).map(({ from, to }) => ({ from: later(from, first), to }));

/** "the early hours of Jun 1", when the storm day before a Question is all that it lacks. */
function smallHoursWords(question, gaps) {
  const isAll = question && gaps.length === 1 && gaps[0].to < question.from;
  return isAll ? `the early hours of ${shortDate(question.from)}` : null;
}

function gapCautions({ question, cover }) {
  const { gaps } = cover.hail;
  const inRecord = since(gaps, FIRST_STORM_DAY);
  const smallHours = smallHoursWords(question, inRecord);
  return [
    gaps[0]?.from < FIRST_STORM_DAY &&
      `The record begins on the morning of ${formatDate(FIRST_STORM_DAY)}.`,
    smallHours ? `No data for ${smallHours}.` : gapWarning(inRecord),
  ];
}

/** Cautions that change the answer, and so stay in view beside it. */
export function cautionsOf(answer) {
  const { kind, cover, hailDays, windDays, latest } = answer;
  const shown = kind === 'latest' ? [latest?.day] : [...hailDays, ...windDays];
  const savedAt = Math.min(
    ...[answer.filledAt, ...shown.map((day) => day?.savedAt)].filter(Boolean),
  );
  const isOpen = kind === 'date' && cover.hail.extent !== 'none';
  return [
    ...gapCautions(answer),
    isOpen && answer.isUnfinished && 'This date had not ended when the data was fetched.',
    isOpen && answer.isPreliminary && 'Reports for this date are preliminary. More can arrive.',
    savedAt < Infinity && `${savedWords(savedAt)}: the newest data lacks part of this.`,
  ].filter(Boolean);
}

/** Where radar cannot speak for what was asked, or null. */
export function radarGapWords({ question, cover: { radar } }) {
  if (radar.gaps.length === 0) return null;
  const gaps = since(radar.gaps, FIRST_RADAR_DAY);
  const early = radar.gaps[0].from < FIRST_RADAR_DAY && `before ${shortDate(FIRST_RADAR_DAY)}`;
  if (radar.extent === 'none' && gaps.length > 0) return 'Radar is not available.';
  const when = [
    early,
    gaps.length > 0 && `for ${smallHoursWords(question, gaps) ?? formatGaps(gaps)}`,
  ]
    .filter(Boolean)
    .join(', or ');
  return `Radar is not available ${when}.`;
}

/** What the wind and tornado reports lack that the hail reports do not, or null. */
export function windGapWords({ cover: { hail, wind }, lacksTracks }) {
  const gaps = without(wind.gaps, hail.gaps);
  if (gaps.length > 0 && wind.extent === 'none')
    return 'Wind and tornado reports are not available.';
  const lacks = [
    gaps.length > 0 && `Wind and tornado reports are not available for ${formatGaps(gaps)}.`,
    lacksTracks && 'Tornado tracks are not loaded yet, so one that began farther off is missing.',
  ];
  return lacks.filter(Boolean).join(' ') || null;
}

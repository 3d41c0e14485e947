// What could be missing from an Evidence, in words.
import { formatGaps } from '../coverage.js';
import { formatDate, shortDate } from '../dates.js';
import { FIRST_RADAR_DAY } from '../radarHail.js';
import { later, without } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import { savedWords } from './dayWords.js';
import { dateAtPin } from './evidence.js';

const since = (gaps, first) =>
  gaps.filter(({ to }) => to >= first).map(({ from, to }) => ({ from: later(from, first), to }));

function gapCaution({ question, cover, fetchedAt, zone }) {
  const gaps = since(cover.hail.gaps, FIRST_STORM_DAY);
  if (gaps.length === 0) return null;
  const isEveOnly = gaps.at(-1).to < question?.from;
  const when = isEveOnly ? `the early hours of ${shortDate(question.from)}` : formatGaps(gaps);
  const fetchDay = stormDayOf(fetchedAt);
  const isOld = gaps.at(-1).to > fetchDay || gaps.at(-1).from === fetchDay;
  const short = [
    gaps[0].from < fetchDay && 'data missing',
    isOld && `as of ${shortDate(dateAtPin(fetchedAt, zone))}`,
  ];
  return {
    long: `No report data for ${when}.`,
    short: short.filter(Boolean).join(', '),
    canRefresh: true,
    isDated: isOld,
  };
}

/**
 * Cautions that change the answer, and so stay in view beside it.
 * @returns {{ long: string, short: string, canRefresh?: boolean }[]} `canRefresh` if newer data may lift it
 */
export function cautionsOf(evidence) {
  const { kind, cover, isFuture, isUnfinished, isPreliminary, savedAt } = evidence;
  const isOpen = kind === 'date' && cover.hail.extent !== 'none';
  return [
    isFuture && { long: `This ${kind} is in the future.`, short: 'in the future' },
    cover.hail.gaps[0]?.from < FIRST_STORM_DAY && {
      long: `The record begins on the morning of ${formatDate(FIRST_STORM_DAY)}.`,
      short: `record begins ${shortDate(FIRST_STORM_DAY)}`,
    },
    gapCaution(evidence),
    isOpen &&
      isUnfinished && {
        long: 'This date had not ended when the data was fetched.',
        short: 'so far',
      },
    isOpen &&
      isPreliminary && { long: 'Reports are preliminary. More can arrive.', short: 'preliminary' },
    savedAt && {
      long: `${savedWords(savedAt)}: the newest data lacks part of this.`,
      short: 'partly from a saved copy',
    },
  ].filter(Boolean);
}

/** Hail that missed a date only by midnight, for one of an Evidence's `nights`. */
export const nightPhrase = (stormDay, { question }) =>
  stormDay < question.from
    ? { long: 'Radar estimated hail the day or night before', short: 'radar the night before' }
    : { long: 'Hail fell that night, after midnight', short: 'hail after midnight' };

/** Where radar cannot speak for what was asked, or null. */
export function radarGapWords({ cover: { radar } }) {
  const gaps = since(radar.gaps, FIRST_RADAR_DAY);
  const when = [
    radar.gaps[0]?.from < FIRST_RADAR_DAY && `before ${shortDate(FIRST_RADAR_DAY)}`,
    gaps.length > 0 && `for ${formatGaps(gaps)}`,
  ].filter(Boolean);
  return when.length > 0 ? `No radar data ${when.join(', or ')}.` : null;
}

/** What the wind and tornado reports lack that the hail reports do not, or null. */
export function windGapWords({ cover: { hail, wind }, source }) {
  const gaps = without(wind.gaps, hail.gaps);
  const lacks = [
    gaps.length > 0 && `No wind or tornado data for ${formatGaps(gaps)}.`,
    source.lacksTracks &&
      'Tornado tracks are not loaded yet, so one that began farther off is missing.',
  ];
  return lacks.filter(Boolean).join(' ') || null;
}

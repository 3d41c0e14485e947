import { addDays, shortDate } from './dates.js';
import { daysIn, later, overlapOf, unionOf } from './ranges.js';
import { FIRST_STORM_DAY } from './stormDay.js';
import { withCommas } from './units.js';

/** The last storm day that any source has answered for, or null. */
export const lastCoveredDay = ({ finalThrough, preliminaryThrough }) =>
  later(finalThrough ?? '', preliminaryThrough ?? '') || null;

/**
 * The coverage as it stands on `stormDay`. An answer knows nothing of the days since it was given,
 * so they become a gap too.
 */
export function coverageOn(coverage, stormDay) {
  const last = lastCoveredDay(coverage);
  const from = last ? addDays(last, 1) : FIRST_STORM_DAY;
  return { ...coverage, gaps: unionOf([...coverage.gaps, { from, to: stormDay }]) };
}

/** The parts of the gaps that lie within a Range. */
export const gapsWithin = ({ gaps }, range) => overlapOf(gaps, [range]);

/** "May 3, 2024", or "May 3, 2024 to Jun 1, 2024". */
export const formatRange = ({ from, to }) =>
  from === to ? shortDate(from) : `${shortDate(from)} to ${shortDate(to)}`;

const GAP_MEANING = 'Any reports from then are missing here.';

export const MOST_GAPS_NAMED = 2;

/** Names a few gaps, and counts many. */
export const formatGaps = (gaps) =>
  gaps.length > MOST_GAPS_NAMED
    ? `${withCommas(daysIn(gaps))} days in ${gaps.length} gaps`
    : gaps.map(formatRange).join(' or ');

/** One short warning about `gaps`, or null when there are none. */
export const gapWarning = (gaps) =>
  gaps.length > 0 ? `No data for ${formatGaps(gaps)}. ${GAP_MEANING}` : null;

/** How far each source of reports reaches, a sentence for each. */
export function sourceLines({ finalThrough, preliminaryThrough }) {
  const hasPreliminary = preliminaryThrough && preliminaryThrough > (finalThrough ?? '');
  return [
    finalThrough
      ? `Final reports through ${shortDate(finalThrough)}.`
      : 'No final reports are loaded.',
    hasPreliminary &&
      `Preliminary reports through ${shortDate(preliminaryThrough)}. They can arrive late or change.`,
  ].filter(Boolean);
}

/** What the data covers, a sentence for each source and for each gap. */
export function coverageLines(coverage) {
  const { gaps, sample } = coverage;
  return [
    sample && 'Sample data: these storms are made up.',
    ...sourceLines(coverage),
    ...gaps.map((gap) => `No data for ${formatRange(gap)}.`),
    gaps.length === 0 && `No gaps since ${shortDate(FIRST_STORM_DAY)}.`,
  ].filter(Boolean);
}

import { addDays, daysBetween, formatDate } from './dates.js';
import { FIRST_STORM_DAY } from './stormDay.js';
import { withCommas } from './units.js';

/** @typedef {{ from: string, to: string }} Range storm days, both ends included */

const earlier = (a, b) => (a < b ? a : b);
const later = (a, b) => (a > b ? a : b);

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
  if (from > stormDay) return coverage;
  const to = later(stormDay, coverage.gaps.at(-1)?.to ?? stormDay);
  return { ...coverage, gaps: [...coverage.gaps.filter((gap) => gap.to < from), { from, to }] };
}

/** The parts of the gaps that lie within a Range. */
export const gapsWithin = ({ gaps }, { from, to }) =>
  gaps
    .filter((gap) => gap.from <= to && gap.to >= from)
    .map((gap) => ({ from: later(gap.from, from), to: earlier(gap.to, to) }));

export const isInGap = (coverage, day) => gapsWithin(coverage, { from: day, to: day }).length > 0;

export const daysIn = (ranges) =>
  ranges.reduce((days, { from, to }) => days + daysBetween(from, to) + 1, 0);

const shortDate = (date) => formatDate(date, { short: true });

/** "May 3, 2024", or "May 3, 2024 to Jun 1, 2024". */
export const formatRange = ({ from, to }) =>
  from === to ? shortDate(from) : `${shortDate(from)} to ${shortDate(to)}`;

export const GAP_MEANING = 'Any reports from then are missing here.';

const MOST_GAPS_NAMED = 2;

/** One short warning about `gaps`, or null when there are none. */
export function gapWarning(gaps) {
  if (gaps.length === 0) return null;
  const total = daysIn(gaps);
  const when =
    gaps.length > MOST_GAPS_NAMED
      ? `${withCommas(total)} days in ${gaps.length} gaps`
      : gaps.map(formatRange).join(' or ');
  return `No data for ${when}. ${GAP_MEANING}`;
}

/** What the data covers, a sentence for each source and for each gap. */
export function coverageLines({ finalThrough, preliminaryThrough, gaps, sample }) {
  const hasPreliminary = preliminaryThrough && preliminaryThrough > (finalThrough ?? '');
  return [
    sample && 'Sample data: these storms are made up.',
    finalThrough
      ? `Final reports through ${shortDate(finalThrough)}.`
      : 'No final reports are loaded.',
    hasPreliminary &&
      `Preliminary reports through ${shortDate(preliminaryThrough)}. They can arrive late or change.`,
    ...gaps.map((gap) => `No data for ${formatRange(gap)}.`),
    gaps.length === 0 && `No gaps since ${shortDate(FIRST_STORM_DAY)}.`,
  ].filter(Boolean);
}

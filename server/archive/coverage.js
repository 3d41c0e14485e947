import { DAY_MS, MINUTE_MS, addDays } from '../../core/dates.js';
import { unionOf, without } from '../../core/ranges.js';
import { FIRST_STORM_DAY, stormDayOf, stormDayStart } from '../../core/stormDay.js';

/** How long the feed may be silent before the storm day in progress counts as a gap. */
export const FEED_SILENCE_MS = 30 * MINUTE_MS;

export const stormDayEnd = (stormDay) => stormDayStart(stormDay) + DAY_MS;

/**
 * NCEI files hold calendar dates, and a storm day runs on into the next morning. So it is whole
 * only when the next date is held too, which for December 31 takes the next year's file.
 */
export const wholeStormDays = (dateRanges) =>
  unionOf(dateRanges)
    .map(({ from, to }) => ({ from, to: addDays(to, -1) }))
    .filter(({ from, to }) => from <= to);

/** A day that the feed left partway is not answered for, unless the feed was heard just now. */
function answeredDays(feedDays, now) {
  const today = stormDayOf(now);
  return feedDays.flatMap(({ stormDay, askedAt }) => {
    if (stormDay > today) return [];
    if (askedAt >= stormDayEnd(stormDay)) return [{ from: stormDay, to: stormDay }];
    return now - askedAt <= FEED_SILENCE_MS ? [{ from: stormDay, to: today }] : [];
  });
}

/**
 * @typedef {object} Coverage
 * @property {string | null} finalThrough the last storm day that final reports cover whole
 * @property {string | null} preliminaryThrough the last later one that the feed has answered for
 * @property {string | null} updatedAt
 * @property {{ from: string, to: string }[]} gaps storm days that no source has answered for
 * @property {boolean} sample
 * @property {boolean} lacksTracks some tornadoes were stored without their tracks
 * @returns {Coverage}
 */
export function coverageOf({ finalDays, feedDays, updatedAt, sample, lacksTracks }, now) {
  const finalThrough = finalDays.at(-1)?.to ?? null;
  const preliminary = unionOf(answeredDays(feedDays, now));
  const lastPreliminary = preliminary.at(-1)?.to;
  return {
    finalThrough,
    preliminaryThrough: lastPreliminary > (finalThrough ?? '') ? lastPreliminary : null,
    updatedAt: updatedAt === null ? null : new Date(updatedAt).toISOString(),
    gaps: without([{ from: FIRST_STORM_DAY, to: stormDayOf(now) }], [...finalDays, ...preliminary]),
    sample,
    lacksTracks,
  };
}

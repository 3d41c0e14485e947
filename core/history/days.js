import { lastCoveredDay } from '../coverage.js';
import { addDays } from '../dates.js';
import { earlier, isWithin, later, overlapOf, unionOf, without } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';

/**
 * One storm day at a place. Reports have `distanceMi` and `bearingDeg`, and come nearest first.
 * @typedef {object} Day
 * @property {string} stormDay
 * @property {{ max1, max3, max5, preliminary, reports }} [hail]
 * @property {{ atPin, max1, preliminary }} [radar]
 * @property {{ maxWindMph, nearestTornadoMi, reports }} [wind]
 * @property {number} [savedAt] when it was fetched, if a newer answer has a gap there
 *
 * @typedef {object} History
 * @property {Day[]} days newest first
 * @property {object} coverage of the reports
 * @property {{ from, through, gaps } | null} radarCoverage
 * @property {boolean} hasWind
 * @property {Range[]} windGaps days that have hail's reports but not wind's, which a merge can leave
 * @property {{ ranges: Range[], savedAt: number } | null} [filled] the days for which only a saved
 *   copy speaks, with or without a storm, and the oldest fetch among them
 * @property {string | null} zone the time zone at the pin
 * @property {{ town, county, state } | null} locality
 * @property {object | null} nearestHail the nearest hail report, when no day has one
 * @property {number} fetchedAt
 * @property {Details} [details] of the dates that have been asked about
 */

const KINDS = ['hail', 'radar', 'wind'];

export const byKind = (valueOf) => Object.fromEntries(KINDS.map((kind) => [kind, valueOf(kind)]));

/** Joins pieces of days, each a `stormDay` with some of a Day's fields. */
function daysOf(pieces) {
  const days = new Map();
  for (const piece of pieces) days.set(piece.stormDay, { ...days.get(piece.stormDay), ...piece });
  return [...days.values()].sort((a, b) => (a.stormDay < b.stormDay ? 1 : -1));
}

const piecesOf = (kind, rows = []) =>
  rows.map(({ stormDay, ...part }) => ({ stormDay, [kind]: part }));

/**
 * What a reply of /history lacks reads as not available, never as none.
 * @param {{ from?: string, to?: string }} [span] the storm days that were asked for, if not all
 * @returns {History}
 */
export function historyOf(reply, fetchedAt, span) {
  const { rows, coverage, windDays, radar, zone, locality, nearestHail } = reply;
  return {
    days: daysOf([
      ...piecesOf('hail', rows),
      ...piecesOf('radar', radar?.days),
      ...piecesOf('wind', windDays),
    ]),
    coverage,
    radarCoverage: radar ? { from: radar.from, through: radar.through, gaps: radar.gaps } : null,
    hasWind: Boolean(windDays),
    windGaps: [],
    filled: null,
    zone: zone ?? null,
    locality: locality ?? null,
    nearestHail: nearestHail ?? null,
    fetchedAt,
    ...(span && { span }),
  };
}

/** The storm days that a history speaks for, as Ranges, for each kind of day. */
export function coveredDays({ coverage, radarCoverage: radar, hasWind, windGaps, span }) {
  const coveredBy = (from, to, gaps) =>
    to
      ? without([{ from: later(from, span?.from ?? from), to: earlier(to, span?.to ?? to) }], gaps)
      : [];
  const hail = coveredBy(FIRST_STORM_DAY, lastCoveredDay(coverage), coverage.gaps);
  return {
    hail,
    radar: radar ? coveredBy(radar.from, radar.through, radar.gaps) : [],
    wind: hasWind ? without(hail, windGaps) : [],
  };
}

/** When the saved copy that speaks for some of these storm days was fetched, or null if none does. */
export const filledAt = ({ filled }, ranges) =>
  filled && overlapOf(filled.ranges, ranges).length > 0 ? filled.savedAt : null;

const amountOf = (part) => part?.reports?.length ?? part?.max1 ?? 0;
const hasTornado = (part) => part?.reports?.some(({ type }) => type === 'tornado');

/** The parts of saved days that `fresh` cannot speak for. In a gap it may still hold part of a day. */
function keptPieces(saved, fresh) {
  const covered = coveredDays(fresh);
  const freshDays = new Map(fresh.days.map((day) => [day.stormDay, day]));
  return saved.days.flatMap(({ stormDay, savedAt = saved.fetchedAt, ...parts }) => {
    const isUnknown = (kind) =>
      !isWithin(covered[kind], stormDay) || (fresh.coverage.lacksTracks && hasTornado(parts[kind]));
    const hasMore = (kind) => amountOf(parts[kind]) > amountOf(freshDays.get(stormDay)?.[kind]);
    return KINDS.filter((kind) => hasMore(kind) && isUnknown(kind)).map((kind) => ({
      stormDay,
      [kind]: parts[kind],
      savedAt,
    }));
  });
}

/** What the two cover together. The day that was running when `saved` was fetched does not count. */
function coveredTogether(saved, fresh) {
  const lastEnded = addDays(stormDayOf(Math.min(saved.fetchedAt, fresh.fetchedAt)), -1);
  const ended = [{ from: FIRST_STORM_DAY, to: lastEnded }];
  const [before, now] = [coveredDays(saved), coveredDays(fresh)];
  return byKind((kind) => unionOf([...now[kind], ...overlapOf(before[kind], ended)]));
}

/** Gaps up to the last day that is covered or that `statedGaps` name. */
function gapsBeside(covered, from, statedGaps) {
  const to = later(covered.at(-1)?.to ?? '', statedGaps.at(-1)?.to ?? '');
  return without([{ from, to }], covered);
}

function reportCoverage(saved, fresh, covered) {
  const last = covered.at(-1)?.to ?? '';
  const lastFinal = earlier(later(saved.finalThrough ?? '', fresh.finalThrough ?? ''), last);
  return {
    ...fresh,
    finalThrough: lastFinal || null,
    preliminaryThrough: last > lastFinal ? last : null,
    gaps: gapsBeside(covered, FIRST_STORM_DAY, fresh.gaps),
  };
}

function radarCoverage(saved, fresh, covered) {
  const stated = fresh ?? saved;
  if (!stated) return null;
  const from = earlier(stated.from, covered[0]?.from ?? stated.from);
  return {
    from,
    through: covered.at(-1)?.to ?? null,
    gaps: gapsBeside(covered, from, stated.gaps),
  };
}

function filledOf(saved, fresh, covered) {
  const own = coveredDays(fresh);
  const ranges = unionOf(KINDS.flatMap((kind) => without(covered[kind], own[kind])));
  if (ranges.length === 0) return fresh.filled;
  return { ranges, savedAt: filledAt(saved, ranges) ?? saved.fetchedAt };
}

function nearestOf(saved, fresh) {
  const kept = saved.nearestHail;
  if (!kept || isWithin(coveredDays(fresh).hail, kept.stormDay)) return fresh.nearestHail;
  return fresh.nearestHail?.distanceMi <= kept.distanceMi ? fresh.nearestHail : kept;
}

/**
 * `fresh`, with its gaps filled from `saved`. Sample storms and real ones are never mixed.
 * @param {History | null} saved
 * @returns {History}
 */
export function mergeHistories(saved, fresh) {
  if (!saved || saved.coverage.sample !== fresh.coverage.sample) return fresh;
  const days = daysOf([...fresh.days, ...keptPieces(saved, fresh)]);
  const covered = coveredTogether(saved, fresh);
  const coverage = reportCoverage(saved.coverage, fresh.coverage, covered.hail);
  const hasWind = saved.hasWind || fresh.hasWind;
  const usesSavedWind = without(covered.wind, coveredDays(fresh).wind).length > 0;
  if (usesSavedWind && saved.coverage.lacksTracks) coverage.lacksTracks = true;
  return {
    days,
    coverage,
    radarCoverage: radarCoverage(saved.radarCoverage, fresh.radarCoverage, covered.radar),
    hasWind,
    windGaps: hasWind ? without(covered.hail, covered.wind) : [],
    filled: filledOf(saved, fresh, covered),
    zone: fresh.zone ?? saved.zone,
    locality: fresh.locality ?? saved.locality,
    nearestHail: days.some((day) => day.hail) ? null : nearestOf(saved, fresh),
    fetchedAt: fresh.fetchedAt,
    ...(saved.details && { details: saved.details }),
  };
}

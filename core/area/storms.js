// An area is weighed as a house is: its reports all lie in the first ring, and radar's largest
// estimate is at its pin. So dates, gaps, saved copies and the order of days follow the same rules.
import { historyOf, mergeHistories } from '../history/days.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import { lacksStreets } from './area.js';

function asHistory(reply, fetchedAt) {
  const { days, lesserDays, coverage, radar, zone } = reply;
  const isOfPart = lacksStreets(reply);
  // With streets missing, no day is known whole: a figure is "at least", and no figure is "unknown".
  const unsure = isOfPart && { gaps: [{ from: FIRST_STORM_DAY, to: stormDayOf(fetchedAt) }] };
  const rows = days
    .filter(({ reports }) => reports.length > 0)
    .map(({ stormDay, preliminary, reports }) => ({
      stormDay,
      reports: reports.map((own) => ({
        ...own,
        type: 'hail',
        stormDay,
        preliminary,
        distanceMi: 0,
      })),
    }));
  const estimates = [...days, ...lesserDays]
    .filter(({ radarMax }) => radarMax)
    .map(({ stormDay, radarMax, radarShare, preliminary }) => ({
      stormDay,
      atPin: radarMax,
      max1: radarMax,
      share: radarShare ?? 0,
      isOfPart,
      preliminary,
    }));
  return historyOf(
    {
      rows,
      zone,
      coverage: { ...coverage, ...unsure },
      radar: { ...radar, ...unsure, days: estimates },
    },
    fetchedAt,
  );
}

/**
 * @typedef {object} AreaStorms
 * @property {string} label
 * @property {string[]} zips
 * @property {number} rangeCount with `bounds`, `coverage`, `pending` and `unchecked`, as /area gives them
 * @property {History} history each estimate has the `share` of blocks with an inch or more, and
 *   `isOfPart` if that counts only some of the area's blocks
 *
 * @param {object} reply of /area
 * @param {AreaStorms} [saved] fills what the reply lacks
 * @returns {AreaStorms}
 */
export function areaStormsOf(reply, fetchedAt, saved) {
  const { label, zips, coverage, pending, unchecked } = reply;
  const fresh = asHistory(reply, fetchedAt);
  const hasShrunk = lacksStreets(reply) && reply.rangeCount < saved?.rangeCount;
  const betterKnown = new Set(hasShrunk ? saved.history.days.map(({ stormDay }) => stormDay) : []);
  const days = fresh.days.filter(({ stormDay }) => !betterKnown.has(stormDay));
  const { rangeCount, bounds } = hasShrunk ? saved : reply;
  const history = mergeHistories(saved?.history, { ...fresh, days });
  return { label, zips, rangeCount, bounds, coverage, pending, unchecked, history };
}

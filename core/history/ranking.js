// The one order of storm days, and of addresses by their storm days.
import { RADAR_DAY_IN } from '../radarHail.js';

/** The hail that a roofer knocks on a door for. */
const DAMAGING_IN = 1;
const LAST_TIER = 3;

export const isStormEstimate = (estimate) => estimate?.max1 >= RADAR_DAY_IN;

/**
 * @typedef {object} Rank
 * @property {1 | 2 | 3} tier its class. 1: an inch reported within 1 mile or estimated at the pin.
 *   2: an inch reported within 3 miles or estimated within 1. 3: the rest.
 * @property {number} inches the figure that earned it, reported or estimated: for ordering only
 * @property {string} stormDay
 *
 * @param {Findings} findings
 * @returns {Rank | null} null where there is no hail to make a row
 */
export function rankOf({ hail, rings, radar }) {
  const { estimate } = radar;
  if (!hail.report && !isStormEstimate(estimate)) return null;
  const { stormDay } = hail.report ?? estimate;
  const earned = [estimate?.atPin, estimate?.max1].map((inches, ring) =>
    Math.max(inches ?? 0, rings[ring].inches ?? 0),
  );
  const index = earned.findIndex((inches) => inches >= DAMAGING_IN);
  return index < 0
    ? { tier: LAST_TIER, inches: hail.inches ?? radar.inches ?? 0, stormDay }
    : { tier: index + 1, inches: earned[index], stormDay };
}

/** Whether something with a `rank` is in one of the first two classes. */
export const isClose = ({ rank }) => rank?.tier < LAST_TIER;

const unrankedLast = (compare) => (a, b) =>
  a?.rank && b?.rank ? compare(a.rank, b.rank) : Boolean(b?.rank) - Boolean(a?.rank);
const newer = (a, b) => (a.stormDay < b.stormDay) - (a.stormDay > b.stormDay);

/** These sort anything that has a `rank`: days, evidence and summaries. */
export const byNewest = unrankedLast(newer);
export const byRank = unrankedLast((a, b) => a.tier - b.tier || b.inches - a.inches || newer(a, b));

/** The order in which days lead. With no question, a recent close storm says more than an old one. */
export const byLead = (question) => (a, b) =>
  !question && isClose(a) && isClose(b) ? byNewest(a, b) : byRank(a, b);

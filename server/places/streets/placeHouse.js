import { distanceMi } from '../../../core/geo.js';
import { isInAnotherTown, isWithinTown, remoteness } from '../gazetteer/townNames.js';
import { ROUTE_MARK } from '../names/routes.js';
import { UNCONFIRMED, nameCost } from './nameMatch.js';
import { REACH, locateNumber } from './ranges.js';

/**
 * A Candidate with the point at which it has the house, and the `gap` and `across` of that point.
 * Its `twin` is a better placing that has the same address.
 * @typedef {import('./candidates.js').Candidate & { lat: number, lon: number }} Placing
 */

const COST = { pastTheEnd: 2.5, across: 1, outOfTown: 2, edgeOfTown: 0.1, stray: 3.7, wide: 2.2 };
/** Placings closer than this are one house, known by two names or two ranges. */
const SAME_HOUSE_MI = 0.15;
const SAME_ROAD_MI = 2;
const BLOCK_MI = 0.3;
const NEXT_DOOR = 10;
/** A range of more numbers than this is most often a slip in the table. */
const WIDEST_BLOCK = 2000;

function fitCost({ gap, across }) {
  const outside = gap > 0 || across;
  return outside ? COST.pastTheEnd + gap / REACH + (across ? COST.across : 0) : 0;
}

/**
 * The tables hold some ranges that are filed on the wrong block. One gives itself away when it
 * stands alone while the numbers next door agree on a place well apart from it.
 */
function isStray(spot, spots) {
  const isBacked = (one) =>
    spots.some((other) => other !== one && distanceMi(one, other) < BLOCK_MI);
  return !isBacked(spot) && spots.some((other) => other.gap <= NEXT_DOOR && isBacked(other));
}

function placingsOf(candidate, { numbers }) {
  const { street, town, zip, reading } = candidate;
  const house = numbers.find(({ series }) => series === street.series);
  if (!house || candidate.conflicts) return [];
  const spots = locateNumber(street.ranges, house.number);
  const byTown = town && !reading.locality.zip;
  const inTown = spots.filter((spot) => !byTown || !isInAnotherTown(town, zip, spot));
  return inTown.map((spot) => {
    const stray = fitCost(spot) === 0 && isStray(spot, spots);
    const outOfTown = byTown && !isWithinTown(town, zip, spot);
    const townCost = byTown ? Math.min(1, COST.edgeOfTown * remoteness(town, spots[0])) : 0;
    return {
      ...candidate,
      ...spot,
      fitsBadly: stray || fitCost(spot) > 0 || spot.width > WIDEST_BLOCK,
      sure: candidate.sure && !spot.across && !outOfTown && !stray,
      cost:
        candidate.cost +
        (stray ? COST.stray : fitCost(spot)) +
        (spot.width > WIDEST_BLOCK ? COST.wide : 0) +
        townCost +
        (outOfTown ? COST.outOfTown : 0),
    };
  });
}

const roadOf = ({ before, core, suffix, after }) =>
  `${before}${after} ${core} ${core.startsWith(ROUTE_MARK) ? '' : suffix}`;

/** The end of a range says little once the same road has a better place for the number. */
function addsNothing(placing, better) {
  if (distanceMi(placing, better) < SAME_HOUSE_MI) return true;
  const sameArea = placing.zip === better.zip || placing.town === better.town;
  const sameRoad = sameArea && roadOf(placing.street) === roadOf(better.street);
  return (
    sameRoad &&
    fitCost(placing) > 0 &&
    (fitCost(better) === 0 || distanceMi(placing, better) < SAME_ROAD_MI)
  );
}

/** Whether the placing's own address, typed out, would lead to the better one. */
const isTwin = ({ zip, street, fitsBadly }, better) =>
  zip === better.zip &&
  (street.name === better.street.name ||
    (fitsBadly &&
      !better.fitsBadly &&
      street.core === better.street.core &&
      nameCost(street, better.street) < UNCONFIRMED));

/** @returns {Placing[]} each distinct place that the house may be, the likeliest first */
export function placeHouse(candidates, house, most) {
  const placings = candidates.flatMap((candidate) => placingsOf(candidate, house));
  const distinct = [];
  for (const placing of placings.sort((a, b) => a.cost - b.cost)) {
    if (!distinct.some((better) => addsNothing(placing, better)))
      distinct.push({ ...placing, twin: distinct.find((better) => isTwin(placing, better)) });
    if (distinct.length === most) break;
  }
  return distinct;
}

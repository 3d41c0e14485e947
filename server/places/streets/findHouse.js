// Where the tables put a house: on the street as typed, or failing that, allowing for one slip.
import { EXACT } from '../gazetteer/nameIndex.js';
import { isInAnotherTown, townFits } from '../gazetteer/townNames.js';
import { oneEditApart } from '../names/words.js';
import { placeOnBorder } from './borders.js';
import { findCandidates } from './candidates.js';
import { placeHouse } from './placeHouse.js';
import { comesNear, middleOf } from './ranges.js';

const CARRIES_ON_MI = 0.5;

/** Whether a Candidate is only like the street that was typed. */
export const differs = ({ conflicts, corrected, town, zip, street, reading }) =>
  conflicts ||
  corrected ||
  (town && !reading.locality.zip && isInAnotherTown(town, zip, middleOf(street.ranges)));

/**
 * A ZIP may be mistyped, when it lacks the street and the typed town has the very house. One of
 * the town's own ZIPs is doubted only once its streets are held.
 */
function placeDespiteZip(tables, readings, house, most) {
  const inTown = readings
    .filter(
      ({ locality, isSurePlace }) =>
        isSurePlace && locality.zip && locality.towns[0]?.quality === EXACT,
    )
    .map(({ locality: { zip, zipDisagrees, ...locality }, ...reading }) => ({
      ...reading,
      locality,
      typedZip: zip,
      isGuess: true,
    }));
  const candidates = findCandidates(tables, inTown, { numbers: house.numbers, asTyped: true });
  return placeHouse(candidates, house, most).filter(
    ({ gap, zip, town, reading: { typedZip } }) =>
      gap === 0 &&
      (!townFits(town, typedZip) ||
        oneEditApart(zip.code, typedZip.code) ||
        tables.store.county(typedZip.county)),
  );
}

/**
 * "Rd" for "Dr" may be a slip, when no other street of that name in the town has the house. If the
 * typed street exists too, the other must carry on from it.
 */
function placeDespiteSlip(candidates, house, most) {
  const namesakes = candidates
    .filter(({ conflicts, reading, town }) => conflicts && (town || reading.locality.zip))
    .map((each) => ({ ...each, conflicts: false, corrected: true, sure: false }));
  const held = placeHouse(namesakes, house, most).filter(({ gap }) => gap === 0);
  if (held.length !== 1 || held[0].isUnrelated) return [];
  const isNear = ({ street }) => comesNear(street.ranges, held[0], CARRIES_ON_MI);
  return candidates.every((each) => differs(each) || isNear(each)) ? held : [];
}

/** @returns {import('./placeHouse.js').Placing[]} the likeliest first */
export function findHouse(tables, readings, candidates, most) {
  const [{ house }] = readings;
  const inside = placeHouse(candidates, house, most);
  if (inside.length > 0) return inside;
  const onBorder = placeOnBorder(tables, candidates, house);
  if (onBorder.length > 0) return onBorder;
  const inTown = candidates.every(differs) ? placeDespiteZip(tables, readings, house, most) : [];
  return inTown.length > 0 ? inTown : placeDespiteSlip(candidates, house, most);
}

import { leastBy } from '../gazetteer/grid.js';
import { EXACT, TYPO } from '../gazetteer/nameIndex.js';
import { townFits } from '../gazetteer/townNames.js';
import { isPlainSuffix } from '../names/streetName.js';
import { DIRECTIONS } from '../names/words.js';
import { isLikelyTown } from '../townSearch.js';

const COST = { incomplete: 1, unlikelyTown: 1.2 };
const FEWEST_TOWN_LETTERS = 3;

const isBound = ({ zip, states }) => Boolean(zip) || states?.length === 1;

/** Without a state or a ZIP, the last word of a street is too easily taken for a town. */
function namesItsTown(reading) {
  const { towns, zip, street, complete, townLetters } = reading;
  if (townLetters < FEWEST_TOWN_LETTERS) return false;
  // Nearly any word is one slip from some small town: "thanks" from Shanks.
  if (towns[0].quality >= TYPO && !isBound(reading) && !isLikelyTown(towns[0])) return false;
  // The ZIP says that "Wesdon Ct" is not Weston, Connecticut.
  if (towns[0].quality !== EXACT && reading.zipDisagrees) return false;
  if (zip || complete || street.length === 0) return true;
  const hasName = !street.every((word) => DIRECTIONS.has(word));
  return hasName && (isBound(reading) || (towns[0].quality === EXACT && isLikelyTown(towns[0])));
}

function costOf(reading, hasStreet) {
  const { cost, complete, overlaps, street, towns } = reading;
  // The Spring of "Camino Real Spring Lake Park" is the town's.
  const hasEnding = complete && (!overlaps || street.slice(1).some(isPlainSuffix));
  const isUnlikely = towns.length > 0 && !isBound(reading) && !isLikelyTown(towns[0]);
  return (
    cost + (hasEnding || !hasStreet ? 0 : COST.incomplete) + (isUnlikely ? COST.unlikelyTown : 0)
  );
}

/**
 * What a query names, read with no street table.
 * @typedef {object} Whereabouts
 * @property {string[]} street
 * @property {object} [zip]
 * @property {object} [county] typed in place of a town; `towns` then has its largest
 * @property {object[]} towns with a ZIP, the typed town, whether or not the two agree
 * @property {boolean} whole false while the town may be half typed
 */

/** @returns {Whereabouts} */
export function whereabouts(readings, typedZip, { hasStreet }) {
  const likeliest = (some) => leastBy(some, (reading) => costOf(reading, hasStreet));
  const best = likeliest(
    readings.filter(
      (reading) => namesItsTown(reading) && (typedZip || !hasStreet || reading.street.length > 0),
    ),
  );
  const { street = [], county } =
    best ??
    likeliest(readings.filter((each) => isBound(each) && !each.zipDisagrees)) ??
    likeliest(readings) ??
    {};
  if (county) return { street, county, towns: [county.town], whole: true };
  const towns = best?.towns.map(({ place }) => place) ?? [];
  const exact = best?.towns[0].quality === EXACT;
  if (typedZip) {
    // Far from the ZIP and with no state, a hamlet's name is more likely a person's.
    const isTyped =
      best &&
      (townFits(towns[0], typedZip) || (exact && (best.states || isLikelyTown(best.towns[0]))));
    return { street, zip: typedZip, towns: isTyped ? towns.slice(0, 1) : [], whole: true };
  }
  const whole = best && (isBound(best) || (exact && best.complete && isLikelyTown(best.towns[0])));
  return { street, towns, whole: Boolean(whole) };
}

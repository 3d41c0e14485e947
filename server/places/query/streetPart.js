import { routeKind } from '../names/routes.js';
import { looksComplete } from '../names/streetName.js';
import { DIRECTIONS, isStreetWord } from '../names/words.js';
import { withoutTail } from './streetEnds.js';
import { isUnit, isUnitWord } from './unit.js';

const MOST_WORDS = 12;
const COST = { unit: 0.2, bareUnit: 1, leftOut: 3 };

/** What it costs to end the street before `rest`; undefined if it cannot end there. */
function costOfEnding(street, rest, atComma, mayLeaveOut) {
  const numbersTheRoad = /^(#|no)$/.test(rest[0]) && routeKind(street);
  if (isUnitWord(rest[0]) && isUnit(rest) && !numbersTheRoad) return COST.unit;
  if (!atComma && (!looksComplete(street) || routeKind(street.slice(-2)))) return undefined;
  if (isUnit(rest)) return COST.bareUnit;
  // A neighborhood can start like a suffix: "412 Maple St, Summit Hill, Saint Paul".
  const standsApart =
    atComma && looksComplete(street) && !DIRECTIONS.has(rest[0]) && rest.length > 1;
  const isWhole = withoutTail([...street, ...rest]).length === street.length;
  const isOther = standsApart || !isStreetWord(rest[0]);
  return isOther && mayLeaveOut(atComma || isWhole) ? COST.leftOut : undefined;
}

/**
 * The street among the words before `to`: all of them, or those before a unit or other text.
 * @param {(isEvident: boolean) => boolean} mayLeaveOut whether text that is no unit may be ignored;
 *   told whether a comma or the street's own ending sets that text apart
 * @returns {{ street: string[], cost: number, leftOut: boolean }[]}
 */
export function streetsIn({ words, breaks }, to, mayLeaveOut) {
  const found = [];
  const comma = breaks.find((at) => at > 0 && at < to);
  const strayComma =
    (comma === 1 && words.slice(0, 2).some(isStreetWord)) ||
    (comma === to - 1 && DIRECTIONS.has(words[comma]));
  if (to <= MOST_WORDS && (!comma || strayComma)) {
    found.push({ street: words.slice(0, to), cost: 0, leftOut: false });
  }
  for (let end = 1; end < to && end <= Math.min(comma ?? to, MOST_WORDS); end += 1) {
    const street = words.slice(0, end);
    const cost = costOfEnding(street, words.slice(end, to), end === comma, mayLeaveOut);
    if (cost) found.push({ street, cost, leftOut: cost === COST.leftOut });
  }
  return found;
}

import { isGluedRoute, isModifier, routeKind } from './routes.js';
import { isPlainSuffix, looksComplete } from './streetName.js';
import { isUnit, isUnitWord } from './unit.js';
import { DIRECTIONS, SUFFIXES } from './words.js';

const MOST_WORDS = 12;
const LONGEST_NAME = 8;
const ROAD = /^(highway|hwy|route|rte?|road|rd|loop|spur)$/;
// Common in a message, and in no street's name.
const PROSE = new Set(
  `is was are were has have had it its this that they them we you your my his her at on for from
  with about after before but not if when please thanks am pm inch inches years yrs days
  hours minutes squares`.split(/\s+/),
);
const COST = { unit: 0.2, bareUnit: 1, leftOut: 3 };

export const isStreetWord = (word) => SUFFIXES.has(word) || DIRECTIONS.has(word);

export const isProse = (word) => PROSE.has(word);

const isLetterOfRoad = (words, at) => ROAD.test(words[at - 1]) && /^([a-z])\1?$/.test(words[at]);

const namesRoute = (words, number) => {
  const named = words.filter((word) => word !== '#' && word !== 'old' && word !== 'no');
  const kind = DIRECTIONS.has(named[0]) ? named.slice(1) : named;
  if (number.length > 4) return /^(county|private|township)$/.test(routeKind(kind));
  return kind.length === 0 || routeKind(kind) || ROAD.test(kind.at(-1));
};

/** The places at which words that start at `from` end as a street does, judged with no table. */
export function streetEnds({ words, breaks }, from) {
  const ends = [];
  for (let at = from; at < Math.min(words.length, from + LONGEST_NAME); at += 1) {
    const word = words[at];
    if ((at > from && breaks.includes(at)) || isProse(word)) break;
    if (word === 'the' && at > from && words[at - 1] !== 'of') break;
    if (ends.length > 0 && isUnitWord(word) && !ROAD.test(words[at - 1])) break;
    if (at > from && /^\d+[a-z]?$/.test(word)) {
      if (!namesRoute(words.slice(from, at), word)) break;
      if (routeKind(words.slice(from, at)) && ends.at(-1) === at) ends.pop();
      ends.push(at + 1);
    } else if (at > from ? isPlainSuffix(word) : isGluedRoute(word)) ends.push(at + 1);
  }
  return ends;
}

/** How many words from `from` on are a street, and not the unit or remark that may follow it. */
export function streetLength(query, from) {
  const { words, breaks } = query;
  const limit = Math.min(
    words.length,
    from + LONGEST_NAME,
    breaks.find((at) => at > from) ?? Infinity,
  );
  const ends = streetEnds(query, from);
  // The St of "N St Clair" ends nothing.
  const isEnd =
    ends.at(-1) !== from + 2 || !DIRECTIONS.has(words[from]) || words[from + 1] !== 'st';
  const end = isEnd && ends.length > 0 ? ends.at(-1) : undefined;
  const goesOn = (at) =>
    end === undefined
      ? !isProse(words[at]) && !(isUnitWord(words[at]) && isUnit(words.slice(at, at + 2)))
      : isStreetWord(words[at]) || isModifier(words[at]) || isLetterOfRoad(words, at);
  let at = end ?? from + 1;
  while (at < limit && goesOn(at)) at += 1;
  return at - from;
}

export const withoutTail = (words) => words.slice(0, streetLength({ words, breaks: [] }, 0));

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
  const strayComma = comma === 1 || (comma === to - 1 && DIRECTIONS.has(words[comma]));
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

import { routeKind } from './routes.js';
import { isPlainSuffix, looksComplete } from './streetName.js';
import { isUnit, isUnitWord } from './unit.js';
import { DIRECTIONS, SUFFIXES } from './words.js';

const MOST_WORDS = 12;
const COST = { unit: 0.2, bareUnit: 1, leftOut: 3 };

export const isStreetWord = (word) => SUFFIXES.has(word) || DIRECTIONS.has(word);

/** A street without the unit or remark that may follow it, judged with no table. */
export function withoutTail(words) {
  const numbersTheRoad = (at) => routeKind(words.slice(Math.max(0, at - 1), at));
  const unit = words.findIndex(
    (word, at) => at > 0 && isUnitWord(word) && isUnit(words.slice(at)) && !numbersTheRoad(at),
  );
  const name = unit < 0 ? words : words.slice(0, unit);
  let end = name.findLastIndex(isPlainSuffix) + 1;
  if (end < 2 || name.slice(0, end - 1).every((word) => DIRECTIONS.has(word))) return name;
  if (numbersTheRoad(end) && /\d|^(#|[a-z]{1,2})$/.test(name[end] ?? '')) return name;
  while (isStreetWord(name[end])) end += 1;
  return name.slice(0, end);
}

/** What it costs to end the street before `rest`; undefined if it cannot end there. */
function costOfEnding(street, rest, atComma, mayLeaveOut) {
  const numbersTheRoad = /^(#|no)$/.test(rest[0]) && routeKind(street);
  if (isUnitWord(rest[0]) && isUnit(rest) && !numbersTheRoad) return COST.unit;
  if (!atComma && (!looksComplete(street) || routeKind(street.slice(-2)))) return undefined;
  if (isUnit(rest)) return COST.bareUnit;
  // A neighborhood can start like a suffix: "412 Maple St, Summit Hill, Saint Paul".
  const standsApart =
    atComma && looksComplete(street) && !DIRECTIONS.has(rest[0]) && rest.length > 1;
  return (standsApart || !isStreetWord(rest[0])) && mayLeaveOut(atComma) ? COST.leftOut : undefined;
}

/**
 * The street among the words `from` to `to`: all of them, or those before a unit or other text.
 * @param {(atComma: boolean) => boolean} mayLeaveOut whether text that is no unit may be ignored
 * @returns {{ street: string[], cost: number, leftOut: boolean }[]}
 */
export function streetsIn({ words, breaks }, from, to, mayLeaveOut) {
  const found = [];
  const comma = breaks.find((at) => at > from && at < to);
  const strayComma = comma === from + 1 || (comma === to - 1 && DIRECTIONS.has(words[comma]));
  if (to - from <= MOST_WORDS && (!comma || strayComma)) {
    found.push({ street: words.slice(from, to), cost: 0, leftOut: false });
  }
  for (let end = from + 1; end < to && end <= Math.min(comma ?? to, from + MOST_WORDS); end += 1) {
    const street = words.slice(from, end);
    const cost = costOfEnding(street, words.slice(end, to), end === comma, mayLeaveOut);
    if (cost) found.push({ street, cost, leftOut: cost === COST.leftOut });
  }
  return found;
}

import { keyOf, withPossessive } from '../names/words.js';
import { EXACT, STARTED, Shortlist } from './nameIndex.js';
import { DOMINANCE } from './townNames.js';

const MOST_MATCHES = 6;
const MIN_TYPO_LETTERS = 4;
const LIKELY_WEIGHT = 10_000;

/** The keys that some words may stand for: "st" at the end may be Saint, or start Stillwater. */
function keysOf(words, open) {
  const key = keyOf(words);
  const asTyped = open ? keyOf(words.slice(0, -1)) + words.at(-1) : key;
  const possessive = withPossessive(words);
  const keys = asTyped === key ? [key] : [key, asTyped];
  return possessive ? [...keys, keyOf(possessive)] : keys;
}

/**
 * The towns that any of the readings names, best first. Typos are tried only when no name fits.
 * @param {object[]} readings each with its `words` and any `states`; `open` if the last word may be
 *   half typed, and `started` if longer names count too
 */
export function matchTowns({ townIndex }, readings, near, most = MOST_MATCHES) {
  const shortlist = new Shortlist(most);
  const lookups = [];
  for (const { words, states, started, open, endsInState } of readings)
    for (const key of keysOf(words, open))
      lookups.push({ key, states, started, near, endsInState });
  for (const lookup of lookups) townIndex.collect(lookup.key, lookup, shortlist);
  if (shortlist.matches.length > 0) return shortlist.matches;
  for (const lookup of lookups) {
    const letters = lookup.key.length + (lookup.states ? 1 : 0);
    // A state's code is not a typo: "Bethel AK" is not Bethel Acres.
    if (letters >= MIN_TYPO_LETTERS && !lookup.endsInState)
      townIndex.collectTypos(lookup.key, lookup, shortlist);
  }
  return shortlist.matches;
}

/** Whether a town is large enough, or near enough to the map, to be meant without its state. */
export const isLikelyTown = ({ weight }) => weight >= LIKELY_WEIGHT;

/** Whether the first match is the town that anyone would mean. */
export function isClearTown([first, ...others], hasState) {
  const outranks = ({ place, quality }) =>
    quality === EXACT
      ? first.place.population >= DOMINANCE * place.population
      : hasState || quality !== STARTED || first.place.population >= place.population;
  return first?.quality === EXACT && (hasState || isLikelyTown(first)) && others.every(outranks);
}

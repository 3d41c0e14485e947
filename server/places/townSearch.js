import { EXACT, STARTED, Shortlist } from './gazetteer/nameIndex.js';
import { DOMINANCE } from './gazetteer/townNames.js';
import { keyOf, withPossessive } from './names/words.js';
import { MAX_RESULTS, clearIf, townResult, zipResult } from './results.js';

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
 * @param {object[]} readings each an Ending with the `words` before it, and `started` if longer
 *   names count too
 */
export function matchTowns({ townIndex }, readings, near) {
  const shortlist = new Shortlist(MAX_RESULTS);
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

/** Results for a query that is a town, with or without its state. */
export function searchTowns(gazetteer, words, endings, near) {
  const start = words[1] === 'of' && /^(city|town|village)$/.test(words[0]) ? 2 : 0;
  const readings = endings
    .filter(({ end }) => end > start)
    .map(({ end, states, wholeState, endsInState, open }) => ({
      words: words.slice(start, end),
      states,
      wholeState,
      endsInState,
      open,
      started: true,
    }));
  // "Victor, IA" is settled before it can be read as Victoria.
  const inState = readings.filter(({ wholeState }) => wholeState);
  const bound = inState.length > 0 ? matchTowns(gazetteer, inState, near) : [];
  const settled = bound[0]?.quality === EXACT;
  const matches = settled ? bound : matchTowns(gazetteer, readings, near);
  return clearIf(
    isClearTown(matches, settled),
    matches.map(({ place }) => townResult(place)),
  );
}

/** The ZIPs that start with some digits. */
export function searchZips({ zipIndex }, digits, near) {
  const shortlist = new Shortlist(MAX_RESULTS);
  zipIndex.collect(digits, { near, started: true }, shortlist);
  return clearIf(
    digits.length === 5,
    shortlist.matches.map(({ place }) => zipResult(place)),
  );
}

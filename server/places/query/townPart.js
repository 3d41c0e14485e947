import { distanceMi } from '../../../core/geo.js';
import { EXACT } from '../gazetteer/nameIndex.js';
import { isPlainSuffix, looksComplete } from '../names/streetName.js';
import { matchTowns } from '../townSearch.js';
import { stateCodeOf } from './ending.js';

const MOST_WORDS = 6;
const FAMOUS = 200_000;
const IN_VIEW_MI = 30;
const SHORTEST_SHORTENED = 7;

function townsNamed(gazetteer, words, { states, open, endsInState }, near) {
  // Even before a state, a long beginning will do: "Hillsboro NH" for Hillsborough.
  const started = open || words.join('').length >= SHORTEST_SHORTENED;
  const matches = matchTowns(gazetteer, [{ words, states, open, started, endsInState }], near);
  const [best] = matches;
  // "Saint Paul" does not go on to Saint Paul Park, though "Gulf" may to Gulf Breeze.
  return matches.filter(
    ({ quality, weight }) => quality === best.quality || (open && weight > best.weight),
  );
}

/** "410 Oak Dr, Indiana" is in the state, unless the map is on the town of that name. */
const outweighsState = ({ place, quality }, state, near) =>
  quality === EXACT &&
  (place.state === state ||
    place.population >= FAMOUS ||
    (near && distanceMi(place, near) < IN_VIEW_MI));

/**
 * The towns that the words before an Ending may name, the longest name first. One that fills the
 * space after a comma is the only reading.
 * @returns {{ start: number, towns: object[], spellsState: boolean }[]}
 */
export function townsBefore(gazetteer, { words, breaks }, ending, near) {
  const found = [];
  const { end, states } = ending;
  for (let start = end - 1; start >= Math.max(0, end - MOST_WORDS); start -= 1) {
    const afterComma = breaks.includes(start);
    // The St of "123 Main St" is not the start of Saint Louis.
    const lastIsSuffix = start === end - 1 && !states && !afterComma && isPlainSuffix(words[start]);
    if (lastIsSuffix && !looksComplete(words.slice(0, start))) continue;
    // The Carolina of "North Carolina" is no town.
    if (
      !states &&
      start > 0 &&
      stateCodeOf(words.slice(start - 1, end).join('')) &&
      words[start].length > 2
    )
      continue;
    const name = words.slice(start, end);
    const state = !states && name.join('').length > 2 && stateCodeOf(name.join(''));
    const towns = townsNamed(gazetteer, name, ending, near).filter(
      (match) => !state || outweighsState(match, state, near),
    );
    if (towns.length > 0) found.unshift({ start, towns, spellsState: Boolean(state) });
    if (afterComma) return towns.length > 0 ? [found[0]] : found;
  }
  return found;
}

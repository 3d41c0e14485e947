import { matchTowns } from '../townSearch.js';
import { isPlainSuffix, looksComplete } from './streetName.js';

const MOST_WORDS = 6;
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

/**
 * The towns that the words before an Ending may name, the longest name first. One that fills the
 * space after a comma is the only reading.
 * @returns {{ start: number, towns: object[] }[]}
 */
export function townsBefore(gazetteer, { words, breaks }, from, ending, near) {
  const found = [];
  const { end, states } = ending;
  for (let start = end - 1; start >= Math.max(from, end - MOST_WORDS); start -= 1) {
    const afterComma = breaks.includes(start);
    // The St of "123 Main St" is not the start of Saint Louis.
    const lastIsSuffix = start === end - 1 && !states && !afterComma && isPlainSuffix(words[start]);
    if (lastIsSuffix && !looksComplete(words.slice(from, start))) continue;
    const towns = townsNamed(gazetteer, words.slice(start, end), ending, near);
    if (towns.length > 0) found.unshift({ start, towns });
    if (afterComma) return towns.length > 0 ? [found[0]] : found;
  }
  return found;
}

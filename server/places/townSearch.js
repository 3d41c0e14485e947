// Most keystrokes are of a town or a ZIP alone, and need no more reading than this.
import { EXACT, Shortlist } from './gazetteer/nameIndex.js';
import { isClearTown, matchTowns } from './gazetteer/townMatch.js';
import { statesBefore } from './names/states.js';
import { MAX_RESULTS, townResult, zipResult } from './results.js';

/** @returns {import('./answer.js').Finding} for words that are a town, with or without its state */
export function findTowns(gazetteer, typed, near) {
  const words =
    typed[1] === 'of' && /^(city|town|village)$/.test(typed[0]) ? typed.slice(2) : typed;
  const inState = statesBefore(words, words.length, true)
    .filter(({ start }) => start > 0)
    .map(({ start, states, isWhole }) => ({
      words: words.slice(0, start),
      states,
      isWhole,
      started: true,
    }));
  // "Victor, IA" is settled before it can be read as Victoria.
  const whole = inState.filter(({ isWhole }) => isWhole);
  const bound = matchTowns(gazetteer, whole, near);
  const settled = bound[0]?.quality === EXACT;
  const alone = { words, open: true, started: true, endsInState: whole.length > 0 };
  const matches = settled ? bound : matchTowns(gazetteer, [...inState, alone], near);
  return {
    results: matches.map(({ place }) => townResult(place)),
    isSure: isClearTown(matches, settled),
  };
}

/** @returns {import('./answer.js').Finding} the ZIPs that start with some digits */
export function findZips({ zipIndex }, digits, near) {
  const shortlist = new Shortlist(MAX_RESULTS);
  zipIndex.collect(digits, { near, started: true }, shortlist);
  return {
    results: shortlist.matches.map(({ place }) => zipResult(place)),
    isSure: digits.length === 5,
  };
}

// How a text is read, before any street is looked up. For "Job 77, 412 Maple St #3 NormanOK thx":
//
//   cells         words, less phones and the like         job 77 | 412 maple st # 3 norman ok thx
//   labels        fields, units and house numbers         77, 412, unit 3
//   place spans   towns, counties, states and ZIPs        norman, ok
//   localities    the spans that agree                    norman ok
//   street lines  where a number's street may end         412 maple, 412 maple st
//   readings      a line in a locality, priced by costs   412 maple st + norman ok
import { stateCodeOf } from '../names/states.js';
import { isStreetWord } from '../names/words.js';
import { splitCells } from './cells.js';
import { priceOf } from './costs.js';
import { labelWords } from './labels.js';
import { localitiesIn } from './localities.js';
import { placeSpansIn } from './placeSpans.js';

/**
 * @typedef {import('./cells.js').Cells & import('./labels.js').Labels & {
 *   gazetteer: object, near?: object, localities: import('./localities.js').Locality[] }} Text
 */

const LAST_WORDS = 4;

function labelled(gazetteer, typed, near) {
  const cells = splitCells(typed);
  const text = { gazetteer, near, ...cells, ...labelWords(cells) };
  text.localities = localitiesIn(text, placeSpansIn(text));
  return text;
}

const isFirmTown = ({ isFirm, towns, faults }) =>
  isFirm && towns.length > 0 && !priceOf(faults).isGuess;

/** Where a space may be missing: after a suffix or a direction, or before a state's code. */
function partings(word) {
  const cuts = Array.from(word.slice(3), (_, at) => [word.slice(0, at + 2), word.slice(at + 2)]);
  return cuts.filter(([left, right]) =>
    right.length === 2 ? left.length > 2 && stateCodeOf(right) : isStreetWord(left),
  );
}

/** @returns {Text} with a space put back, if only that brings out a town and its state: "stnorman ok" */
export function readText(gazetteer, typed, near) {
  const text = labelled(gazetteer, typed, near);
  if (text.localities.some(isFirmTown)) return text;
  const mayBeTwo = (word, at, words) =>
    at >= words.length - LAST_WORDS &&
    !gazetteer.townIndex.first(word) &&
    !/^\d+$/.test(words[at - 1]);
  for (const [left, right] of text.words.filter(mayBeTwo).flatMap(partings)) {
    const spaced = typed.replace(new RegExp(`\\b${left}(?=${right}\\b)`, 'i'), '$& ');
    const parted = labelled(gazetteer, spaced, near);
    if (parted.localities.some(isFirmTown)) return parted;
  }
  return text;
}

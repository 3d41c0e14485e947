import { isStreetWord } from '../../names/words.js';
import { stateCodeOf } from '../ending.js';
import { localityAt, withLocalities } from './locality.js';

const LOOK_BACK = 3;
const MOST_TRIED = 12;

const isFirmTown = (locality) => locality?.isFirm && locality.hasTown;

const withWordParted = ({ words, breaks }, at, parts) => ({
  words: words.toSpliced(at, 1, ...parts),
  breaks: breaks.map((each) => (each > at ? each + 1 : each)),
});

/** Where a space may be missing: after a suffix or a direction, or before a state's code. */
function partings(word) {
  const found = [];
  for (let cut = 2; cut <= word.length - 2; cut += 1) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    const beforeState = cut === word.length - 2 && cut > 2 && stateCodeOf(parts[1]);
    if (beforeState || (cut < word.length - 2 && isStreetWord(parts[0]))) found.push(parts);
  }
  return found;
}

/**
 * The Text with a space put back, where that brings out a town and its state or ZIP: "StSaint Paul
 * MN", "NormanOK".
 */
export function withSpacePut(text) {
  const { query, localities } = text;
  if (localities.some(isFirmTown)) return text;
  const { words } = query;
  const isTown = (at) =>
    localities
      .slice(Math.max(0, at - LOOK_BACK), at + 1)
      .some((each) => each?.hasTown && each.end > at);
  const tried = words
    .flatMap((word, at) =>
      isStreetWord(word) || isTown(at) ? [] : partings(word).map((parts) => ({ at, parts })),
    )
    .slice(-MOST_TRIED);
  for (const { at, parts } of tried) {
    const parted = { ...text, query: withWordParted(query, at, parts) };
    for (let start = Math.max(0, at - LOOK_BACK); start <= at + 1; start += 1) {
      const locality = localityAt(parted, start);
      if (isFirmTown(locality) && locality.end > at + 1) return withLocalities(parted);
    }
  }
  return text;
}

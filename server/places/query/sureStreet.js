// With no table to bear it out, "Pat Smith" after a number could pass for a street, and be stored.
import { DIRECTIONS, SUFFIXES, isStreetWord } from '../names/words.js';
import { isParticle, isProse, streetEnds, withoutTail } from './streetEnds.js';
import { isUnit } from './unit.js';

/**
 * How far a number's place in the text says that it is a house: one that opens the text was typed
 * as one, and one after "claim" is most often the claim's.
 * @typedef {'opening' | 'among' | 'doubted'} Setting
 */

/** The most words of its own that a name may have, by how it ends. */
const MOST_WORDS = {
  opening: { plain: 8, surname: 8, other: 2, none: 2 },
  among: { plain: 4, surname: 2, other: 2, none: 1 },
  doubted: { plain: 2 },
};
const SUFFIX_FIRST = /^(calle|cll|camino|paseo|rue)$/;
const SURNAME = /^(lane|court|place|pike)$/;

const mayEnd = (word, at) => word === 'broadway' || (at > 0 && SUFFIXES.has(word));

function endingOf(street) {
  const end = streetEnds({ words: street, breaks: [] }, 0).at(-1);
  if (end && !SURNAME.test(street[end - 1])) return 'plain';
  if (SUFFIX_FIRST.test(street[0])) return 'none';
  // What follows the Ridge of "Oak Ridge Pat" is no part of it.
  const first = street.findIndex(mayEnd);
  if (first >= 0 && !street.slice(first + 1).every(isStreetWord)) return undefined;
  if (street[first] === 'broadway') return 'plain';
  if (end) return 'surname';
  const last = street.findLast((word) => !DIRECTIONS.has(word));
  if (street.length === 1 || !SUFFIXES.has(last)) return 'none';
  return SUFFIXES.get(last) === last ? 'other' : 'plain';
}

/**
 * The street that some words start with, if its shape leaves little doubt of where it ends.
 * @param {Setting} setting
 * @returns {string[] | undefined}
 */
export function sureStreet(words, setting) {
  const street = withoutTail(words);
  const rest = words.slice(street.length);
  const ending = endingOf(street);
  if (
    street.length === 0 ||
    isProse(street[0]) ||
    (ending === 'none' && rest.length > 0 && !isUnit(rest))
  )
    return undefined;
  const isKind = (word, at) =>
    ending === 'none' && at > 0
      ? DIRECTIONS.has(word)
      : isStreetWord(word) || SUFFIX_FIRST.test(word);
  const ownWords = street.filter((word, at) => !isKind(word, at) && !isParticle(word));
  return ownWords.length <= MOST_WORDS[setting][ending] ? street : undefined;
}

// Signs of a place among the words that no reading took.
import { isLikelyTown } from '../gazetteer/townMatch.js';
import { isPlainSuffix } from '../names/streetName.js';
import { overlap, wordsBefore } from './cells.js';
import { isBoundary, isReference } from './labels.js';
import { LEADS_TO_TOWN, isProse } from './vocabulary.js';

const LEADS_TO_STREET = /^(on|at|off|\d+)$/;
const MOST_WORDS_BEFORE = 4;

/** The Ave of "on Nokomis Ave". */
const endsStreet = (text, at) =>
  isPlainSuffix(text.words[at]) &&
  !text.isLabel[at] &&
  !text.breaks.has(at) &&
  !isProse(text.words[at - 1]) &&
  wordsBefore(text, at, MOST_WORDS_BEFORE).some((word) => LEADS_TO_STREET.test(word));

/**
 * Whether a town, a street or a house stands outside the readings, if only half read.
 * @param {string} label of the place that the first reading led to
 */
export function namesAnotherPlace(text, readings, label) {
  const { words, units } = text;
  const used = [...readings, ...readings.map(({ locality }) => locality), ...units];
  const isOutside = (span) => !used.some((other) => overlap(span, other));
  const [{ house, street, locality }] = readings;
  const isSame = ({ place }) => label.includes(place.name) || place === locality.towns[0]?.place;
  const isOtherTown = ({ isFirm, start, towns, faults }) =>
    towns.length > 0 &&
    !towns.some(isSame) &&
    !(faults.townTypo || faults.townStarted || faults.splitsTown) &&
    (isFirm || (LEADS_TO_TOWN.has(words[start - 1]) && isLikelyTown(towns[0])));
  const isOtherHouse = ({ text: number, start, end }) =>
    /^\d{3,5}$/.test(number) &&
    number !== house?.text &&
    !isBoundary(text, end) &&
    !isReference(text, start);
  const isOtherStreet = (word, at) =>
    endsStreet(text, at) &&
    isOutside({ start: at, end: at + 1 }) &&
    !street.includes(words[at - 1]);
  return (
    text.localities.filter(isOutside).some(isOtherTown) ||
    text.houses.filter(isOutside).some(isOtherHouse) ||
    words.some(isOtherStreet)
  );
}

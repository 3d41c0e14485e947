// Signs of a place among the words that no reading took.
import { isLikelyTown } from '../gazetteer/townMatch.js';
import { isPlainSuffix } from '../names/streetName.js';
import { DIRECTIONS } from '../names/words.js';
import { overlap } from './cells.js';
import { isBoundary, isReference } from './labels.js';
import { LEADS_TO_TOWN, isProse } from './vocabulary.js';

const LEADS_TO_STREET = /^(on|at|off|\d+)$/;
const MOST_NAME_WORDS = 3;

/** The Ave of "on Nokomis Ave", but not the St of "at Old St Mary's". */
function endsStreet(text, at) {
  const { words, breaks, isLabel } = text;
  if (!isPlainSuffix(words[at]) || isLabel[at] || breaks.has(at) || isProse(words[at - 1]))
    return false;
  const isTitle =
    /^(st|dr)$/.test(words[at]) && !isBoundary(text, at + 1) && !DIRECTIONS.has(words[at + 1]);
  let start = at - 1;
  while (!breaks.has(start) && start >= at - MOST_NAME_WORDS) start -= 1;
  return !isTitle && words.slice(start, at).some((word) => LEADS_TO_STREET.test(word));
}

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

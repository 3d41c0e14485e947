import { readRoute, routeKind } from '../../names/routes.js';
import { isPlainSuffix, looksComplete } from '../../names/streetName.js';
import { DIRECTIONS, SUFFIXES } from '../../names/words.js';
import { houseAt, isReference } from '../house.js';
import { isProse, streetEnds, streetLength } from '../streetEnds.js';
import { isUnitWord } from '../unit.js';

/**
 * A number and the words beside it, which may be a house and its street.
 * @typedef {object} HouseLine
 * @property {import('../house.js').House} house
 * @property {number} start
 * @property {number} from where the street starts
 * @property {number} [streetEnd] where it first ends as streets do, which few other words imitate
 * @property {boolean} [standsOut] it reads as the start of an address, so an earlier one stops here
 * @property {number} [numberAt] the number's place, if it follows the street
 * @property {boolean} isTentative too unlike an address to count, unless the tables have it
 * @property {boolean} isGuess
 * @property {number} cost lower is likelier
 */

const COST = { noEnding: 2, afterUnitWord: 1, apart: 0.5, twoNumbers: 1, box: 3, numberLast: 2.5 };
const HIGHWAY = /^(highway|hwy|route)$/;
const MOST_WORDS_BEFORE = 5;

/** Whether a number is near enough to an earlier line's street to be its road's or its unit's. */
const belongsTo = (earlier, at) =>
  at > earlier?.from && at <= (earlier.streetEnd ?? earlier.from + 3) + 1;

/** @returns {import('../sureStreet.js').Setting} */
function settingOf({ words, breaks }, at, { text, next }) {
  if (at === 0) return 'opening';
  // Small numbers count things, and long ones are phones.
  const isOdd = /^\d\d?$|\d{7}/.test(text) || breaks.includes(next);
  return isOdd || isReference(words, at) ? 'doubted' : 'among';
}

function numberFirst({ query, localities }, at, house, earlier) {
  const { words, breaks } = query;
  const from = house.next;
  const isBox = house.numbers.length === 0;
  // Near a street it is a part of that address, and further on it starts the sender's.
  const isAlone = !belongsTo(earlier, at - 2) && !belongsTo(earlier, at);
  if (isBox) return { house, start: at, from, streetEnd: from, standsOut: isAlone, cost: COST.box };
  if (from === words.length) return undefined;

  const before = breaks.includes(at) ? undefined : words[at - 1];
  const [end] = streetEnds(query, from);
  // In "Apt 3 Port St Lucie FL" and "Oak Ave 12 Saint Paul", what follows the number is the town.
  const town = localities[from];
  const isTown = town?.end > (end ?? from) && (town.isFirm || isPlainSuffix(before));
  // Nor does a street run on past its town, to the Lane of "412 Main Norman OK Pat Lane".
  const passesTown = localities
    .slice(from + 1, end ?? 0)
    .some((each) => each?.isFirm && each.hasTown && !each.mayBeProse && each.end < end - 1);
  const streetEnd = isTown || passesTown ? undefined : end;
  const afterUnitWord = isUnitWord(before);
  const mayNumberStreet = Boolean(before && (DIRECTIONS.has(before) || routeKind([before])));
  const isDoubtful = !streetEnd && (afterUnitWord || mayNumberStreet);
  if (at > 0 && (isTown || (isDoubtful && belongsTo(earlier, at)))) return undefined;

  const numbersStreet =
    HIGHWAY.test(before) ||
    (mayNumberStreet && Boolean(earlier) && streetEnds(query, earlier.from).includes(at + 1));
  const isApart = breaks.includes(from);
  const street = words.slice(from + 1, from + Math.min(4, streetLength(query, from)));
  const hasSuffix = !isTown && street.some((word) => SUFFIXES.has(word));
  // The second number of "412 8 Mile Rd" is the street's; that of "Job 7 412 Oak St" is not.
  const isStreetsOwn = words[from + 1] === 'mile' || (at === 0 && words[from].length < 3);
  const twoNumbers = /^\d+$/.test(words[from]) && !isStreetsOwn;
  return {
    house: { ...house, setting: settingOf(query, at, house) },
    start: at,
    from,
    streetEnd,
    standsOut: Boolean(streetEnd || hasSuffix) && !isApart && !afterUnitWord && !numbersStreet,
    isTentative:
      numbersStreet || isDoubtful || (at > 0 && !streetEnd && (isApart || isProse(words[from]))),
    isGuess: house.isGuess || (afterUnitWord && before !== '#' && before !== 'no'),
    cost:
      (streetEnd ? 0 : COST.noEnding - Number(hasSuffix)) +
      (afterUnitWord ? COST.afterUnitWord : 0) +
      (isApart ? COST.apart : 0) +
      (twoNumbers ? COST.twoNumbers : 0),
  };
}

/** "Van Dyke St 1294, Saint Paul". Nothing says where the street starts, so each word is tried. */
function numberLast({ query, localities }, at, house) {
  const { words, breaks } = query;
  const isLocated = Boolean(localities[house.next]?.isFirm);
  if (house.numbers.length === 0 || isUnitWord(words[at - 1]) || localities[at]?.binds) return [];
  if (!isLocated && !looksComplete(words.slice(Math.max(0, at - 3), at))) return [];
  const first = Math.max(0, at - MOST_WORDS_BEFORE, breaks.findLast((each) => each < at) ?? 0);
  const lines = [];
  for (let from = first; from < at; from += 1) {
    const street = words.slice(from, at);
    const isRoute = !/^\d/.test(street[0]) && readRoute(street);
    if (!isRoute && !/^\d/.test(street[0]) && readRoute([...street, words[at]])) break;
    const isStreet = looksComplete(street) && (street.some(isPlainSuffix) || isRoute);
    if (!isStreet && !isLocated) continue;
    lines.push({
      house: { ...house, setting: 'doubted' },
      start: from,
      from,
      streetEnd: at,
      numberAt: at,
      isTentative: !isStreet || street.some(isProse) || !localities[house.next],
      cost: COST.numberLast + lines.length / 10,
    });
  }
  return lines;
}

/** Whether these five digits are the ZIP of the town or state beside them. */
const isZip = (localities, words, at) =>
  [at - 2, at - 1, at].some((start) => {
    const locality = localities[start];
    return locality?.isFirm && locality.end > at && words[at].startsWith(locality.words.at(-1));
  });

/** In a run of numbers, only the first can follow a street, and only the last two can lead one. */
const isInFigures = (words, at) => [-1, 1, 2].every((step) => /^\d+$/.test(words[at + step]));

/** @returns {HouseLine[]} in the order of the text */
export function houseLinesIn(text) {
  const { query, localities } = text;
  const lines = [];
  let earlier;
  for (let at = 0; at < query.words.length; at += 1) {
    const house = houseAt(query, at);
    if (!house || isInFigures(query.words, at) || isZip(localities, query.words, at)) continue;
    const usual = numberFirst(text, at, house, earlier);
    if (!belongsTo(earlier, at) && !usual?.streetEnd) lines.push(...numberLast(text, at, house));
    if (usual) lines.push((earlier = usual));
    at = house.next - 1;
  }
  return lines;
}

// Where a house's street may start and end, judged by its shape and with no table.
import { isGluedRoute, isModifier, routeKind, takesLongNumbers } from '../names/routes.js';
import { isPlainSuffix } from '../names/streetName.js';
import { DIRECTIONS, SUFFIXES, isStreetWord } from '../names/words.js';
import { isBoundary, isReference } from './labels.js';
import { GRAMMAR, LEADS_IN, NUMBER_SIGNS, isProse } from './vocabulary.js';

/**
 * A house and one way to cut its street from the text.
 * @typedef {object} StreetLine
 * @property {import('../names/house.js').House} [house]
 * @property {string[]} street
 * @property {number} start
 * @property {number} end
 * @property {number} ending one of those below
 * @property {boolean} isCutShort the name seems to go on, so only a town can end it here
 * @property {object} faults as in costs.js
 */

/** How surely a name's last word ends it: "Wabasha", "Fox Hollow", "Oak Lane", "Oak St" or "Hwy 9". */
export const [BARE, RARE, PLAIN, CLOSED] = [0, 1, 2, 3];

const LONGEST_NAME = 8;
/** By ending. A longer name may have taken in someone's. */
const MOST_OWN_WORDS = [1, 2, 3, LONGEST_NAME];
const CLOSING =
  /^(st|street|ave?|avenue|rd|road|dr|drive|blvd|boulevard|ln|ct|cir|pl|pkwy|ter|trl)$/;
const AFTER_CLOSING = /^(rd|road|ext|exd|exn|extension|extended|bypass|byp|pr|pvt)$/;
const ROAD = /^(highway|hwy|route|rte?|road|rd|loop|spur)$/;
// These only lead up to a name, so the St of "Port St Lucie" ends nothing.
const PARTICLE =
  /^(l[aeo]s?|el|del?|of|the|old|new|san|santa|saint|van|rev|jr|mount|mt|port|upper|lower|rue|via|calle|cll|camino|paseo)$/;

const isOwnWord = (word) => !DIRECTIONS.has(word) && !PARTICLE.test(word);
const trails = (word) => DIRECTIONS.has(word) || (isModifier(word) && word !== 'old');

/** By ending, the words that are taken to be more of the name. */
const CARRIES_ON = [
  () => true,
  isStreetWord,
  (word) => DIRECTIONS.has(word) || isPlainSuffix(word) || AFTER_CLOSING.test(word),
  (word) => DIRECTIONS.has(word),
];

/** CLOSED if the last word surely numbers a road, and RARE if it may: "Co Rd 12", "Oak Rd 12". */
function routeEnding(street) {
  const number = street.at(-1);
  if (!/^(\d+[a-z]?|([a-z])\2?\d?)$/.test(number)) return isGluedRoute(number) ? CLOSED : BARE;
  const named = street.slice(0, -1).filter((word) => !NUMBER_SIGNS.has(word) && !isModifier(word));
  const kind = DIRECTIONS.has(named[0]) ? named.slice(1) : named;
  const isRoad = ROAD.test(kind.at(-1));
  if (/\d{5}/.test(number)) return takesLongNumbers(kind.slice(-2)) ? CLOSED : BARE;
  if (/^\D/.test(number) && !isRoad) return BARE;
  if (kind.length === 0) return street.some(isModifier) ? CLOSED : BARE;
  if (routeKind(kind) || (isRoad && routeKind(kind.slice(-2))) || kind.at(-1) === 'cr')
    return CLOSED;
  return isRoad && /^\d/.test(number) ? RARE : BARE;
}

function endingOf(street) {
  const last = street.at(-1);
  const name = street.slice(0, -1);
  const route = routeEnding(street);
  if (route) return route;
  if (last === 'broadway') return PLAIN;
  if (name.length === 0) return BARE;
  // "N 2870 E" is a whole name in Utah.
  if (trails(last)) return endingOf(name) || (/^\d+$/.test(name.at(-1)) ? RARE : BARE);
  if (CLOSING.test(last) && name.some(isOwnWord)) return CLOSED;
  return isPlainSuffix(last) ? PLAIN : Number(SUFFIXES.has(last));
}

/** The endings of the first word from `from`, of the first two, and so on while a name can go on. */
function endingsFrom({ words, breaks, colons, isLabel, units }, from) {
  const unit = units.find(({ start, isWorded }) => isWorded && start > from);
  const limit = Math.min(words.length, from + LONGEST_NAME, unit?.start ?? Infinity);
  const endings = [];
  for (let at = from; at < limit && !isLabel[at] && !colons.has(at); at += 1) {
    const [word, street] = [words[at], words.slice(from, at + 1)];
    const isRoadsNumber = routeEnding(street) !== BARE && !breaks.has(at);
    const isFirst = !street.slice(0, -1).some((each) => isOwnWord(each) && !isPlainSuffix(each));
    // "Madura 4", or a slip in "Highway 77".
    const endsName = at === from + 1 && word.length < 4 && !breaks.has(at);
    if (/^\d+$/.test(word) && !isRoadsNumber && !isFirst)
      return endsName ? [...endings, BARE] : endings;
    const mayGoOn = isRoadsNumber || trails(word) || AFTER_CLOSING.test(word);
    if (endings.includes(CLOSED) && !mayGoOn && words[at - 1] !== 'st') break;
    endings.push(endingOf(street));
  }
  return endings;
}

export const isLedIn = ({ words, colons, isLabel }, start) =>
  LEADS_IN.has(words[start - 1]) || isLabel[start - 1] || colons.has(start);

/** Whether a line is an address even with no town after it, by its suffix or by what is around it. */
export const isSetOff = (text, { start, end, ending, faults }) =>
  ending === CLOSED ||
  faults.box ||
  (text.breaks.has(start) && text.breaks.has(end)) ||
  (isLedIn(text, start) && (ending >= PLAIN || isBoundary(text, end)));

/** What speaks against some words being a street, or against their being all of it. */
function streetFaults(text, from, street, endings, house) {
  const { breaks } = text;
  const ending = endings[street.length - 1];
  const opens = !(house?.start > 0) || isLedIn(text, house.start);
  // Small numbers count things.
  const counts =
    !opens && /^\d\d?$/.test(house.text) && (ending === BARE || !breaks.has(house.start));
  const own = street
    .slice(0, ending === RARE ? -1 : undefined)
    .filter((word) => isOwnWord(word) && !isPlainSuffix(word));
  const named = street.filter((word, at) => word !== 'the' || (at > 0 && street[at - 1] !== 'of'));
  const firstEnd = endings.findIndex(
    (each, at) => each >= PLAIN && (street[at] !== 'st' || each === CLOSED),
  );
  const rest = firstEnd < 0 || routeEnding(street) === CLOSED ? [] : street.slice(firstEnd + 1);
  const isStrayComma = (at) => DIRECTIONS.has(street[at]) && breaks.has(from + at + 1);
  return {
    rareSuffix: ending === RARE,
    noSuffix: ending === BARE,
    noName:
      ending === BARE &&
      ((Boolean(house) && breaks.has(from)) ||
        street.every((word) => DIRECTIONS.has(word) || /^(st|street|ave|avenue|box)$/.test(word))),
    mayBeWords:
      named.some((word) => GRAMMAR.has(word)) ||
      (own.some(isProse) && (ending === BARE || (ending < CLOSED && (counts || own.length > 2)))),
    mayBePerson: own.length > MOST_OWN_WORDS[ending] + (opens && ending !== RARE) - counts,
    runsOn:
      (ending < CLOSED || endings[firstEnd] === CLOSED) &&
      rest.some((word) => !isStreetWord(word) && !trails(word) && !/^\d/.test(word)),
    spansCells: street.some((word, at) => at > 0 && breaks.has(from + at) && !isStrayComma(at)),
    // The second number of "412 8 Mile Rd" is the street's; that of "Job 7 412 Oak St" is not.
    twoNumbers:
      /^\d+$/.test(street[0]) &&
      street.length > 1 &&
      !/^(mile|1\/2|half|th|nd)$/.test(street[1]) &&
      !(street.length < 4 && isStreetWord(street[1]) && street.slice(2).every(trails)),
  };
}

/** @returns {StreetLine[]} each way to end the street that starts at `from` */
export function linesFrom(text, from, house) {
  const { words, breaks, units } = text;
  const endings = endingsFrom(text, from);
  const lines = endings.map((ending, last) => {
    const end = from + last + 1;
    const street = words.slice(from, end);
    const faults = streetFaults(text, from, street, endings, house);
    faults.unitFollows = units.some(({ start }) => start === end);
    return { house, street, start: house?.start ?? from, end, ending, faults, isCutShort: false };
  });
  const whole = lines.findLast(
    ({ ending, faults, street }) =>
      ending >= PLAIN &&
      !faults.mayBeWords &&
      !faults.runsOn &&
      !faults.spansCells &&
      !trails(street.at(-1)),
  );
  // "At 2200 Lincoln tmrw".
  const isSpokenOf = Boolean(house) && isLedIn(text, house.start);
  const goesOn = ({ end, ending, faults }) =>
    !isBoundary(text, end) &&
    !faults.unitFollows &&
    CARRIES_ON[isSpokenOf ? Math.max(ending, RARE) : ending](words[end]);
  for (const line of lines)
    line.isCutShort = !breaks.has(line.end) && (line.end < whole?.end || goesOn(line));
  return lines.filter(({ ending, faults }) => ending >= PLAIN || !faults.spansCells);
}

/** "Van Dyke St 1294". Only a cell says where such a street starts, so each word is tried. */
function linesBefore(text, house) {
  const { words, breaks } = text;
  const lines = [];
  const last = house.start - (words[house.start - 1] === 'number' ? 2 : 1);
  if (!isStreetWord(words[last]) && !ROAD.test(words[last - 1])) return lines;
  for (let start = last; start >= Math.max(0, last - 4); start -= 1) {
    const line = linesFrom(text, start).find(({ end }) => end === last + 1);
    if (line?.ending >= PLAIN && !line.isCutShort) {
      const { faults, ending } = line;
      faults.numberLast = true;
      faults.spansCells ||= breaks.has(house.start);
      faults.startUnsure = !breaks.has(start) || (ending < CLOSED && !ROAD.test(words[last]));
      lines.push({ ...line, house, end: house.end });
    }
    if (breaks.has(start)) break;
  }
  return lines;
}

/** @returns {StreetLine[]} */
export function linesOf(text, house) {
  const { start, end, numbers } = house;
  if (numbers.length === 0)
    return [{ house, street: [], start, end, ending: PLAIN, faults: { box: true } }];
  const unit = text.units.find((each) => each.start < start && start < each.end);
  const isOtherNumber = Boolean(unit) || isReference(text, start) || /\d{7}/.test(house.text);
  const after = linesFrom(text, end, house);
  for (const { ending, faults } of after) {
    faults.severalHouses = house.isGuess;
    faults.houseApart = text.breaks.has(end);
    faults.afterUnitWord = Boolean(unit) && !NUMBER_SIGNS.has(text.words[unit.start]);
    faults.otherNumber = ending < CLOSED && isOtherNumber;
  }
  const isUsual = after.some(
    ({ ending, faults }) => ending === CLOSED && !faults.houseApart && !faults.spansCells,
  );
  return isUsual ? after : [...after, ...linesBefore(text, house)];
}

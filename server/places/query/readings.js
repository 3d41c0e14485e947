// Pairs each way to read a street with each place that it may lie in.
import { groupBy } from '../gazetteer/grid.js';
import { ANY_HIGHWAY, routeKind } from '../names/routes.js';
import { overlap } from './cells.js';
import { TABLES_SAY, priceOf } from './costs.js';
import { isBoundary } from './labels.js';
import { BARE, CLOSED, PLAIN, isSetOff, linesFrom, linesOf } from './streetLines.js';
import { gapBetween, tieFaults } from './ties.js';

/**
 * A StreetLine in a Locality, with its price from costs.js.
 * @typedef {import('./streetLines.js').StreetLine & ReturnType<typeof priceOf> & Placed} Reading
 *
 * @typedef {object} Placed
 * @property {import('./localities.js').Locality} locality with no parts if none was typed
 * @property {ReturnType<typeof priceOf>} placePrice the locality's share
 * @property {boolean} isBeside nothing lies between the street and its locality
 * @property {boolean} isFollowed and the street comes first
 * @property {boolean} open the street's last word may be half typed
 * @property {boolean} isCut words follow that may name a town
 */

const MOST_NUMBERS = 40;
const MOST_HOUSES = 5;
const MOST_LOCALITIES = 24;
/** In words, for a town with no state or ZIP. */
const LONE_REACH = 30;
const NOWHERE = { parts: [], towns: [], faults: { nowhere: true } };

/** Whether a line looks like an address by its shape alone. */
export const isWellFormed = (line) =>
  line.ending >= PLAIN && !line.faults.box && priceOf(line.faults).isSureStreet;

/** The localities that a line leaves whole, nearest first, less those that a fuller one takes in. */
function localitiesFor(text, line, others) {
  // Beside a plain address, a doubtful one counts only with a place of its own.
  const isDoubtful = others.length > 0 && !priceOf(line.faults).isSureStreet;
  const away = (locality) => gapBetween(text, line, locality).words;
  const isUsable = (each) => {
    if (line.isCutShort) return each.start === line.end;
    if (overlap(each, line)) return false;
    if (each.faults.townStarted || each.faults.townTypo)
      return each.start >= line.end && away(each) === 0;
    return isDoubtful ? away(each) === 0 : each.isFirm || away(each) <= LONE_REACH;
  };
  const usable = text.localities
    .filter(isUsable)
    .sort((a, b) => b.isFirm - a.isFirm || away(a) - away(b))
    .slice(0, MOST_LOCALITIES);
  const takesIn = (fuller, { parts }) =>
    fuller.isFirm &&
    fuller.parts.length > parts.length &&
    parts.every((part) => fuller.start <= part.start && part.end <= fuller.end);
  const fullest = usable.filter((each) => !usable.some((other) => takesIn(other, each)));
  return line.isCutShort || isDoubtful ? fullest : [...fullest, NOWHERE];
}

function readingOf(text, line, locality, others) {
  const ties = locality === NOWHERE ? {} : tieFaults(text, line, locality, others);
  const isLast = text.gap(line.end, text.words.length).words === 0;
  const isBeside = ties.wordsBetween === 0;
  const isFollowed = isBeside && locality.start > line.start;
  const unmoored = !isFollowed && !isSetOff(text, line);
  return {
    locality,
    placePrice: priceOf(locality.faults, ties),
    isBeside,
    isFollowed,
    open: line.end === text.words.length && !line.faults.numberLast,
    isCut: !isLast && (!line.house || Boolean(text.near) || !isBoundary(text, line.end)),
    ...line,
    ...priceOf(line.faults, locality.faults, ties, { unmoored }),
  };
}

/** A house near the map, or in a signature's town, never beats the place that was `named`. */
function passesOver({ breaks }, reading, named) {
  if (!named || named.locality === reading.locality) return false;
  if (reading.isFollowed && !named.isFollowed) return false;
  const { isFirm, faults, start, end } = reading.locality;
  // A lone state may be the Co of Coon Rapids, and a lone ZIP a file's number.
  const isRival =
    faults.townStarted ||
    (isFirm ? reading.isSurePlace : named.locality.zip && breaks.has(start) && breaks.has(end));
  if (isRival && !named.locality.isFirm) return false;
  return reading.placePrice.cost > named.placePrice.cost + TABLES_SAY;
}

/** The likeliest first. */
function readingsOf(text, lines, others) {
  const readings = lines
    .flatMap((line) =>
      localitiesFor(text, line, others).map((locality) => readingOf(text, line, locality, others)),
    )
    .sort((a, b) => a.cost - b.cost);
  const namedFor = ({ start, end }) =>
    readings.find(
      ({ locality, placePrice }) =>
        placePrice.isSurePlace && (locality.end > end || locality.end <= start),
    );
  return readings.filter((reading) => !passesOver(text, reading, namedFor(reading)));
}

/** Whether the number is a part of a plainer address: the 9 of "412 Hwy 9", or a ZIP. */
function isNumberInUse({ words, breaks, localities }, line, closed) {
  const { house } = line;
  const uses = (user) => overlap(user, house) && (user.start < house.start || user.end >= line.end);
  if (closed.some((other) => other.house !== house && uses(other))) return true;
  if (closed.includes(line) || line.faults.box) return false;
  return (
    (routeKind([words[house.start - 1] ?? '']) === ANY_HIGHWAY &&
      !breaks.has(house.start) &&
      !line.faults.numberLast) ||
    (house.text.length === 5 && closed.some(({ end }) => end === house.start)) ||
    localities.some((each) => each.isFirm && !each.faults.oddZip && uses(each))
  );
}

/** The lines of every number, less those that are only a count of something: "2 story". */
function houseLines(text) {
  const lines = text.houses
    .filter(({ end }) => !/^\d+ \d+$/.test(text.words.slice(end, end + 2).join(' ')))
    .slice(0, MOST_NUMBERS)
    .flatMap((house) => linesOf(text, house))
    .filter(({ start, ending, faults }) => start === 0 || ending !== BARE || !faults.mayBeWords);
  const closed = lines.filter((line) => line.ending === CLOSED && isWellFormed(line));
  for (const line of lines) line.faults.numberInUse = isNumberInUse(text, line, closed);
  // The 3 of "412 Maple St 3" is no house, even where the tables lack 412.
  const isNumbered = (line) =>
    closed.some((other) => other.start < line.start && overlap(other, line));
  return lines.filter((line) => !(line.faults.numberLast && isNumbered(line)));
}

/** @returns {Reading[][]} for each of the numbers that are likeliest to be a house */
export function houseReadings(text) {
  const lines = houseLines(text);
  const wellFormed = lines.filter(isWellFormed);
  const costOf = (line) => priceOf(line.faults).cost + (line.isCutShort ? TABLES_SAY : 0);
  const byHouse = groupBy(
    lines.sort((a, b) => costOf(a) - costOf(b)),
    ({ house }) => house,
  );
  const othersThan = (house) => wellFormed.filter((line) => line.house !== house);
  return [...byHouse]
    .slice(0, MOST_HOUSES)
    .map(([house, own]) => readingsOf(text, own, othersThan(house)))
    .filter(({ length }) => length > 0);
}

/** @returns {Reading[]} of the text as a street, or as a place among other words */
export function readingsWithoutHouse(text) {
  const placeAlone = { street: [], start: 0, end: 0, ending: BARE, faults: {} };
  return readingsOf(text, [placeAlone], []).concat(readingsOf(text, linesFrom(text, 0), []));
}

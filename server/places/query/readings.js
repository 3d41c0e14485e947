// Pairs each way to read a street with each place that it may lie in.
import { distanceMi } from '../../../core/geo.js';
import { groupBy } from '../gazetteer/grid.js';
import { isLikelyTown } from '../gazetteer/townMatch.js';
import { isPlainSuffix } from '../names/streetName.js';
import { SUFFIXES } from '../names/words.js';
import { TABLES_SAY, priceOf } from './costs.js';
import { isBoundary } from './labels.js';
import { IN_VIEW_MI } from './localities.js';
import { BARE, CLOSED, PLAIN, isSetOff, linesFrom, linesOf } from './streetLines.js';
import { LEADS_IN, LEADS_TO_TOWN, NAMES, isNameOrWord } from './vocabulary.js';

/**
 * A StreetLine in a Locality, with its price from costs.js.
 * @typedef {import('./streetLines.js').StreetLine & ReturnType<typeof priceOf> & Placed} Reading
 *
 * @typedef {object} Placed
 * @property {import('./localities.js').Locality} locality with no parts if none was typed
 * @property {number} placeCost the locality's share of the cost
 * @property {boolean} isBeside nothing lies between the street and its locality
 * @property {boolean} open the street's last word may be half typed
 * @property {boolean} isCut words follow that may name a town
 */

const MOST_NUMBERS = 40;
const MOST_HOUSES = 5;
const MOST_LOCALITIES = 24;
const MOST_BETWEEN = 20;
const MOST_PROSE = 4;
const NOWHERE = { parts: [], towns: [], faults: { nowhere: true } };

export const overlap = (one, other) => one.start < other.end && other.start < one.end;

/** Whether a line looks like an address by its shape alone. */
export const isWellFormed = (line) =>
  line.ending >= PLAIN && !line.faults.box && priceOf(line.faults).isSureStreet;

const gapBetween = ({ gap }, line, { start, end }) =>
  start < line.start ? gap(end, line.start) : gap(line.end, start);

/** What speaks against a town, state or ZIP that has no second part to bear it out. */
function loneFaults(text, line, { start, end, towns: [town], zip, states, faults }, gap) {
  const { words, breaks, stops, near } = text;
  const follows = gap.words === 0 && start >= line.start;
  const ledByIn = LEADS_TO_TOWN.has(words[start - 1]);
  const smallTown = Boolean(town) && !states && !isLikelyTown(town);
  const isInView = town && near && distanceMi(town.place, near) < IN_VIEW_MI;
  const isAfterComma = town && follows && breaks.has(start) && !stops.has(start) && breaks.has(end);
  const isName = isNameOrWord(words[states ? end - 1 : start]) && !isInView && !isAfterComma;
  const isWeak = !ledByIn && (smallTown || isName || priceOf(faults).isGuess);
  const starts = follows
    ? !(isName && stops.has(start)) && (breaks.has(start) || !isWeak || line.ending !== BARE)
    : ledByIn || (!isWeak && breaks.has(start) && (end >= line.start || isInView));
  const ends = breaks.has(end) || (!isWeak && isBoundary(text, end) && !/^\d/.test(words[end]));
  // "412 Maple St, Nowheresville, MI".
  const followsHamlet = !follows && start > line.start && !town && !zip && !isWeak && !gap.prose;
  return {
    smallTown,
    ledByIn,
    alone: follows,
    apart: followsHamlet,
    adrift: !follows && !followsHamlet,
    mayBeName: isWeak && follows,
    amongWords: faults.stateMayBeWord ? !follows : faults.bareCounty || !(zip || (starts && ends)),
  };
}

/** What speaks against a locality being this line's. */
function tieFaults(text, line, locality, others) {
  const { words, breaks, isLabel } = text;
  const { start, zip, parts } = locality;
  const gap = gapBetween(text, line, locality);
  const placeFirst = start < line.start;
  const follows = gap.words === 0 && !placeFirst;
  // "Marshall, Virginia" before a street is rather who lives there.
  const isPerson =
    placeFirst && !zip && parts.some((part) => part.states && NAMES.has(words[part.start]));
  const isFirm = (locality.isFirm && !isPerson) || (zip && follows);
  const isSuffix = isFirm ? isPlainSuffix(words[start]) : SUFFIXES.has(words[start]);
  return {
    ...(isFirm ? { apart: gap.words > 0 } : loneFaults(text, line, locality, gap)),
    placeFirst,
    takesSuffix: line.isCutShort && line.ending === BARE && isSuffix && parts[0].end === start + 1,
    inSignature:
      isFirm &&
      !placeFirst &&
      gap.words > 1 &&
      LEADS_IN.has(words[line.start - 1]) &&
      !isLabel[line.start - 1] &&
      breaks.has(start) &&
      !isLabel[start - 1],
    wordsBetween: Math.min(gap.words, MOST_BETWEEN),
    proseBetween: Math.min(gap.prose, MOST_PROSE),
    anothers: others.some((other) =>
      other.end <= start
        ? !follows && text.gap(other.end, start).words === 0
        : !locality.isFirm &&
          other.ending === CLOSED &&
          line.ending < CLOSED &&
          overlap(other, locality),
    ),
  };
}

/** The localities that a line leaves whole, nearest first, less those that a fuller one takes in. */
function localitiesFor(text, line) {
  const away = (locality) => gapBetween(text, line, locality).words;
  const usable = text.localities
    .filter((each) => (line.isCutShort ? each.start === line.end : !overlap(each, line)))
    .filter(
      (each) =>
        !(each.faults.townStarted || each.faults.townTypo) ||
        (each.start >= line.end && away(each) === 0),
    )
    .sort((a, b) => b.isFirm - a.isFirm || away(a) - away(b))
    .slice(0, MOST_LOCALITIES);
  const takesIn = (fuller, { parts }) =>
    fuller.isFirm &&
    fuller.parts.length > parts.length &&
    parts.every((part) => fuller.start <= part.start && part.end <= fuller.end);
  const fullest = usable.filter((each) => !usable.some((other) => takesIn(other, each)));
  return line.isCutShort ? fullest : [...fullest, NOWHERE];
}

function readingOf(text, line, locality, others) {
  const isPlaced = locality !== NOWHERE;
  const placeFaults = {
    ...locality.faults,
    ...(isPlaced && tieFaults(text, line, locality, others)),
  };
  const isLast = text.gap(line.end, text.words.length).words === 0;
  const isBeside = isPlaced && gapBetween(text, line, locality).words === 0;
  const unmoored = !(isBeside && locality.start > line.start) && !isSetOff(text, line);
  return {
    ...line,
    ...priceOf({ ...line.faults, ...placeFaults, unmoored }),
    locality,
    placeCost: priceOf(placeFaults).cost,
    isBeside,
    open: line.end === text.words.length && !line.faults.numberLast,
    isCut: !isLast && (Boolean(text.near) || !isBoundary(text, line.end)),
  };
}

/** The likeliest first. A house near the map, or in a signature's town, never beats the place named. */
function readingsOf(text, lines, others) {
  const readings = lines.flatMap((line) =>
    localitiesFor(text, line).map((locality) => readingOf(text, line, locality, others)),
  );
  const named = readings.filter(({ isSurePlace }) => isSurePlace).sort((a, b) => a.cost - b.cost);
  const follows = ({ isBeside, locality, start }) => isBeside && locality.start > start;
  const passesOver = (reading) => {
    const best = named.find(
      ({ locality }) => locality.end > reading.end || locality.end <= reading.start,
    );
    if (!best || best.locality === reading.locality || follows(reading) > follows(best))
      return false;
    return reading.placeCost > best.placeCost + TABLES_SAY;
  };
  return readings.filter((reading) => !passesOver(reading)).sort((a, b) => a.cost - b.cost);
}

/** The lines of every number, less those that are only a count of something: "2 story". */
function houseLines(text) {
  const lines = text.houses
    .filter(({ end }) => !/^\d+ \d+$/.test(text.words.slice(end, end + 2).join(' ')))
    .slice(0, MOST_NUMBERS)
    .flatMap((house) => linesOf(text, house))
    .filter(({ start, ending, faults }) => start === 0 || ending !== BARE || !faults.mayBeWords);
  const users = [
    ...lines.filter((line) => line.ending === CLOSED && isWellFormed(line)),
    ...text.localities.filter(({ isFirm, faults }) => isFirm && !faults.oddZip),
  ];
  for (const line of lines) {
    const { house, faults } = line;
    const uses = (user) =>
      overlap(user, house) && (user.start < house.start || user.end >= line.end);
    const isItsZip = (user) =>
      user.house && user.end === house.start && house.text.length === 5 && line.ending < CLOSED;
    faults.numberInUse = users.some(
      (user) => user.house !== house && (uses(user) || isItsZip(user)),
    );
  }
  // The 3 of "412 Maple St 3" is no house, even where the tables lack 412.
  const isNumbered = (line) => users.some(({ house }) => house?.end === line.start);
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
  return [...byHouse]
    .slice(0, MOST_HOUSES)
    .map(([house, own]) =>
      readingsOf(
        text,
        own,
        wellFormed.filter((line) => line.house !== house),
      ),
    )
    .filter(({ length }) => length > 0);
}

/** @returns {Reading[]} of the text as a street, or as a place among other words */
export function readingsWithoutHouse(text) {
  const placeAlone = { street: [], start: 0, end: 0, ending: BARE, faults: {} };
  return readingsOf(text, [placeAlone], []).concat(readingsOf(text, linesFrom(text, 0), []));
}

/** A reading's unit: one beside its street or town, or for a text's only house an Apt anywhere. */
export function unitOf({ words, breaks, colons, gap, units }, reading, isOnlyHouse) {
  const { locality } = reading;
  const isOwn = (unit) => {
    const word = words[unit.start];
    if ([reading, ...locality.parts].some((span) => overlap(unit, span))) return false;
    if (!unit.isWorded)
      return unit.start === reading.end && (breaks.has(unit.end) || unit.end === locality.start);
    if (isOnlyHouse && (/^ap/.test(word) || (word === 'unit' && colons.has(unit.end - 1))))
      return true;
    if (unit.start < reading.start)
      return !/^(#|no|number)$/.test(word) && gap(unit.end, reading.start).words === 0;
    return [reading, locality].some(
      ({ end }) => end <= unit.start && gap(end, unit.start).words === 0,
    );
  };
  return [...new Set(units.filter(isOwn).map(({ name }) => name))].join('-');
}

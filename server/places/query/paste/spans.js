import { leastBy } from '../../gazetteer/grid.js';
import { isLikelyTown, matchTowns } from '../../townSearch.js';
import { readEndings, stateCodeOf } from '../ending.js';
import { isProse, streetLength } from '../streetEnds.js';
import { looksComplete } from '../streetName.js';
import { isStreetWord, keyOf } from '../words.js';

/**
 * One address, cut from the text around it and put in the usual order: street, town, state, ZIP.
 * @typedef {object} Span
 * @property {string[]} words
 * @property {number[]} breaks
 * @property {boolean} isCut it is not the end of the text, so its last word is whole
 * @property {object} [county] typed in place of a town
 * @property {number} end where it stops in the text
 * @property {boolean} isTentative it counts only if the tables have its street
 * @property {boolean} isGuess what it finds is left for the user to confirm
 */

/** How many words may lie between a house and its town. */
const REACH = 16;
/** The same for a street with no ending, and past a street's end for a town or state alone. */
const SHORT_REACH = 5;
const MOST_TYPED_AHEAD = 2;

function sliceOf({ words, breaks }, from, to) {
  return {
    words: words.slice(from, to),
    breaks: breaks.filter((at) => at > from && at < to).map((at) => at - from),
  };
}

/** The words `from` to `to`, and then a Locality from anywhere in the text. */
export function spanOf(query, from, to, locality) {
  const { words, breaks } = sliceOf(query, from, to);
  const isApart =
    locality && (locality.start !== to || locality.isLed || query.breaks.includes(to));
  const end = Math.max(to, locality?.end ?? 0);
  return {
    words: [...words, ...(locality?.words ?? [])],
    breaks: isApart && words.length > 0 ? [...breaks, words.length] : breaks,
    isCut: Boolean(locality) || end < query.words.length,
    county: locality?.county,
    end,
    isTentative: false,
    isGuess: Boolean(locality?.isGuess),
  };
}

/** Where a line's street stops, and the Localities after it, up to the next address. */
function surroundingsOf({ query, localities }, lines, line) {
  const { house, from, streetEnd, numberAt } = line;
  const isBox = house.numbers.length === 0;
  const least = streetEnd ?? from + 1;
  const ownEnd = numberAt ?? (isBox ? from : from + streetLength(query, from));
  const isOwnZip = (at) => (at <= ownEnd || at === house.next) && localities[at]?.hasZip;
  const mayNumberStreet = (at) => line.start === 0 && at === from + 1 && !query.breaks.includes(at);
  const next = lines.find(
    (other) =>
      other.start >= least &&
      other.numberAt === undefined &&
      other.house.next !== house.next &&
      (other.standsOut || (!streetEnd && !mayNumberStreet(other.start))) &&
      !isOwnZip(other.start),
  );
  const limit = Math.min(next?.start ?? query.words.length, from + REACH);
  const lastOfStreet = Math.min(limit, ownEnd);
  const closeLimit = (streetEnd ? lastOfStreet : from) + SHORT_REACH;
  const following = localities
    .slice(numberAt ? house.next : from + Number(!isBox), limit)
    .filter((each) => each?.end > least);
  // Right after a street, a ZIP needs nothing to back it, and "Hope IN" is a town.
  const firm = following.find(({ start, isFirm, mayBeProse }) =>
    isFirm ? !mayBeProse || start <= lastOfStreet : isOwnZip(start),
  );
  const close = following.filter(({ start }) => start <= closeLimit);
  return { lastOfStreet, closeLimit, isLast: !next, firm, close };
}

const upTo = (query, { from, numberAt }, locality) =>
  spanOf(query, from, numberAt ?? locality.start, locality);

const tentativeIf = (isTentative, span) => ({ ...span, isTentative });

/** How much the words before a line's firm Locality look like a street. */
function streetBefore({ query }, line, { firm, close }) {
  const street = query.words.slice(line.from, firm.start);
  const hasEnding = Boolean(line.streetEnd) || looksComplete(street);
  const isPlausible =
    hasEnding || line.start === 0 || (close.includes(firm) && !street.some(isProse));
  return { hasEnding, isPlausible };
}

/** The street with the nearest firm Locality elsewhere, or with a town or ZIP that opens the text. */
function borrowingSpan({ query, localities }, lines, line, { lastOfStreet }) {
  const away = ({ start, end }) => (end <= line.start ? line.start - end : start - line.from);
  const firm = localities.filter(
    (each) =>
      each?.isFirm && !each.mayBeProse && (each.end <= line.start || each.start > line.from),
  );
  const opening = localities[0]?.end === line.start ? localities[0] : undefined;
  const locality = leastBy(firm, away) ?? opening;
  if (!locality) return undefined;
  const isAnothers = lines.some(
    ({ house, standsOut, from, streetEnd = from }) =>
      house.next !== line.house.next &&
      standsOut &&
      from <= locality.start &&
      locality.start - streetEnd < SHORT_REACH,
  );
  const isBeside = away(locality) === 0 && !isAnothers;
  const isTrusted = (locality.isFirm || locality.hasZip) && !isAnothers;
  return {
    ...spanOf(query, line.from, lastOfStreet, locality),
    end: lastOfStreet,
    isTentative: !isTrusted || !(line.streetEnd || isBeside),
    isGuess: !isBeside,
  };
}

/** A town, state or ZIP that stands alone. Small towns share their names with people and things. */
function loneLocality({ gazetteer, query, near }, { close }) {
  const isInStreet = ({ start, end }) =>
    isStreetWord(query.words[end]) && !query.breaks.includes(start) && !query.breaks.includes(end);
  const towns = close.filter(
    (each) => each.hasTown && !isInStreet(each) && !each.words.every(isStreetWord),
  );
  const isLikely = ({ words }) => matchTowns(gazetteer, [{ words }], near).some(isLikelyTown);
  const bound = close.find(({ binds }) => binds) ?? towns.find(isLikely);
  return { lone: bound ?? towns[0], binds: Boolean(bound) };
}

/** Whether the last words of the text may be more of a town's name, or its state, half typed. */
function mayGoOn({ gazetteer, query: { words } }, { start, end }) {
  const name = keyOf(words.slice(start, -1)) + words.at(-1);
  return gazetteer.townIndex.first(name) || readEndings(words).some((each) => each.end <= end);
}

/** Whether a line and the firm Locality after it read as an address, whatever the streets say. */
export function isLocated(text, lines, line) {
  const around = surroundingsOf(text, lines, line);
  const { firm } = around;
  if (!firm) return false;
  const { hasEnding, isPlausible } = streetBefore(text, line, around);
  return hasEnding || (isPlausible && firm.isFirm && !firm.mayBeProse);
}

/**
 * Where the address that starts at a HouseLine may end, the likeliest first. The town tables decide
 * this and the street tables do not, or a house near the map would beat the town that was named.
 * @param {import('./locality.js').Text} text
 * @returns {Span[]}
 */
export function spansOf(text, lines, line) {
  const around = surroundingsOf(text, lines, line);
  const { query } = text;
  if (around.firm) {
    const { isPlausible } = streetBefore(text, line, around);
    return [tentativeIf(!isPlausible, upTo(query, line, around.firm))];
  }

  const { lone, binds } = loneLocality(text, around);
  const borrowing = !binds && borrowingSpan(text, lines, line, around);
  const isPlausible = Boolean(line.streetEnd) || line.start === 0;
  // The text may end in a town or state that is half typed or misspelled.
  const typedTo = binds ? lone.end : Math.max(around.closeLimit, lone?.end ?? 0);
  const hasTown = binds && lone.hasTown && lone.start >= line.streetEnd && !mayGoOn(text, lone);
  const isBeingTyped =
    around.isLast &&
    !hasTown &&
    line.numberAt === undefined &&
    query.words.length <= typedTo + MOST_TYPED_AHEAD;
  const typed = isBeingTyped && spanOf(query, line.from, query.words.length);
  const streetAlone = spanOf(query, line.from, around.lastOfStreet);
  // What ends like a street may be a town and its state: "Broadway Hartford CT".
  const mayEndInState = stateCodeOf(streetAlone.words.at(-1));
  return [
    typed && !borrowing && tentativeIf(!isPlausible, typed),
    lone && tentativeIf(!binds || !isPlausible, upTo(query, line, lone)),
    borrowing,
    typed && borrowing && tentativeIf(!isPlausible, typed),
    !binds && streetAlone.words.length > 0 && tentativeIf(!mayEndInState, streetAlone),
  ].filter(Boolean);
}

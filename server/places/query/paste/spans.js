import { leastBy } from '../../gazetteer/grid.js';
import { isStreetWord, keyOf } from '../../names/words.js';
import { isLikelyTown, matchTowns } from '../../townSearch.js';
import { readEndings, stateCodeOf } from '../ending.js';
import { SHORT_REACH } from './surroundings.js';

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

const MOST_TYPED_AHEAD = 2;

/** The words `from` to `to`, and then a Locality from anywhere in the text. */
export function spanOf(query, from, to, locality) {
  const words = query.words.slice(from, to);
  const breaks = query.breaks.filter((at) => at > from && at < to).map((at) => at - from);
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

const upTo = (query, { from, numberAt }, locality) =>
  spanOf(query, from, numberAt ?? locality.start, locality);

const tentativeIf = (isTentative, span) => ({ ...span, isTentative });

/** The street with the nearest firm Locality elsewhere, or with a town or ZIP that opens the text. */
function borrowingSpan({ query, localities, lines }, line) {
  const { lastOfStreet } = line;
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

/** Whether the text may end in the line's town or state, half typed or misspelled. */
function isBeingTyped({ gazetteer, query: { words } }, line, lone, binds) {
  const typedTo = binds ? lone.end : Math.max(line.closeLimit, lone?.end ?? 0);
  if (!line.isLast || line.numberAt || words.length > typedTo + MOST_TYPED_AHEAD) return false;
  if (!(binds && lone.hasTown && lone.start >= line.streetEnd)) return true;
  // After a likely town, only more of its name or a state will do: "Rick" is not Rickardsville.
  const name = keyOf(words.slice(lone.start, -1)) + words.at(-1);
  return gazetteer.townIndex.first(name) || readEndings(words).some(({ end }) => end <= lone.end);
}

/**
 * Where the address that starts at a Line may end, the likeliest first. The town tables decide
 * this and the street tables do not, or a house near the map would beat the town that was named.
 * @param {import('../index.js').Text} text
 * @returns {Span[]}
 */
export function spansOf(text, line) {
  const { query } = text;
  const { firm, isPlausible } = line;
  if (firm) return [tentativeIf(!isPlausible, upTo(query, line, firm))];

  const { lone, binds } = loneLocality(text, line);
  const borrowing = !binds && borrowingSpan(text, line);
  const typed =
    isBeingTyped(text, line, lone, binds) &&
    tentativeIf(!isPlausible, spanOf(query, line.from, query.words.length));
  const streetAlone = spanOf(query, line.from, line.lastOfStreet);
  // What ends like a street may be a town and its state: "Broadway Hartford CT".
  const mayEndInState = stateCodeOf(streetAlone.words.at(-1));
  const isTried = typed && !streetAlone.isCut && !mayEndInState;
  return [
    !borrowing && typed,
    lone && tentativeIf(!binds || !isPlausible, upTo(query, line, lone)),
    borrowing,
    borrowing && typed,
    !binds && !isTried && streetAlone.words.length > 0 && tentativeIf(!mayEndInState, streetAlone),
  ].filter(Boolean);
}

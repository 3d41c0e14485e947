import { distanceMi } from '../../../core/geo.js';
import { STATE_BY_CODE } from '../../../core/states.js';
import { EXACT, STARTED } from '../gazetteer/nameIndex.js';
import { radiusMi } from '../gazetteer/townNames.js';
import { matchTowns } from '../townSearch.js';
import { readEndings } from './ending.js';
import { routeKind } from './routes.js';
import { isPlainSuffix, looksComplete } from './streetName.js';
import { isUnit, isUnitWord } from './unit.js';
import { DIRECTIONS, SUFFIXES } from './words.js';

/**
 * One way to divide a query into a street and where it lies.
 * @typedef {object} Reading
 * @property {string[]} street
 * @property {boolean} open the street's last word may be half typed
 * @property {boolean} complete the street ends as streets do, or at a comma
 * @property {{ place: object, quality: number }[]} towns empty if none was typed
 * @property {number} townLetters how much of the town was typed
 * @property {object} [zip]
 * @property {string[]} [states]
 * @property {boolean} doubtful a part of the query was left out, or disagrees with the rest
 * @property {boolean} zipDisagrees the typed ZIP is in another state than the typed one
 * @property {boolean} overlaps its street takes a word from a longer town name
 * @property {number} cost lower is likelier
 */

const MOST_TOWN_WORDS = 6;
const MOST_STREET_WORDS = 12;
const SHORTEST_SHORTENED = 7;
const MAILING_REACH_MI = 10;
const COST = {
  startedTown: 1.5,
  townTypo: 2,
  noState: 0.5,
  unit: 0.2,
  bareUnit: 1,
  leftOut: 3,
  townWord: -0.05,
};

const isStreetWord = (word) => SUFFIXES.has(word) || DIRECTIONS.has(word);

/** Whether someone in this ZIP might write this town on a letter. */
export const townFits = (town, zip) =>
  town.zips.includes(zip) || distanceMi(town, zip) < MAILING_REACH_MI + radiusMi(town);

/** The street within `from` to `to`: all of it, or what comes before a unit or other words. */
function* streetsIn({ words, breaks }, from, to, mayLeaveOut) {
  const comma = breaks.find((at) => at > from && at < to);
  const beforeDirection = comma === to - 1 && DIRECTIONS.has(words[comma]);
  if (to - from <= MOST_STREET_WORDS && (!comma || beforeDirection || comma === from + 1)) {
    yield { street: words.slice(from, to), cost: 0, whole: true };
  }
  for (let end = from + 1; end < to && end <= (comma ?? from + MOST_STREET_WORDS); end += 1) {
    const street = words.slice(from, end);
    const rest = words.slice(end, to);
    const complete = end === comma || (looksComplete(street) && !routeKind(street.slice(-2)));
    if (isUnit(rest) && isUnitWord(rest[0]) && !(/^(#|no)$/.test(rest[0]) && routeKind(street)))
      yield { street, cost: COST.unit };
    else if (complete && isUnit(rest)) yield { street, cost: COST.bareUnit };
    else if (complete && !isStreetWord(rest[0]) && mayLeaveOut(end === comma)) {
      yield { street, cost: COST.leftOut, leftOut: true };
    }
  }
}

/** The towns that the words before an ending may name, the longest name first. */
function townsBefore(
  gazetteer,
  { words, breaks },
  from,
  { end, states, open, endsInState },
  zip,
  near,
) {
  const found = [];
  for (let start = end - 1; start >= Math.max(from, end - MOST_TOWN_WORDS); start -= 1) {
    const typed = words.slice(start, end);
    const letters = typed.join('').length;
    // Before a state, a long beginning will do: "Hillsboro NH" for Hillsborough.
    const started = open || letters >= SHORTEST_SHORTENED;
    const reading = {
      words: typed,
      states: states ?? (zip && [zip.state]),
      open,
      started,
      endsInState,
    };
    const matches = matchTowns(gazetteer, [reading], zip ?? near);
    // "Saint Paul" does not go on to Saint Paul Park, though "Gulf" may to Gulf Breeze.
    const towns = matches.filter(
      ({ quality, weight }) =>
        quality === matches[0].quality || (open && weight > matches[0].weight),
    );
    // The St of "123 Main St" is not the start of Saint Louis.
    const isSuffix =
      typed.length === 1 &&
      isPlainSuffix(typed[0]) &&
      !breaks.includes(start) &&
      !looksComplete(words.slice(from, start));
    if (towns.length > 0 && !(isSuffix && !states)) found.unshift({ start, towns, letters });
    if (breaks.includes(start)) return found[0]?.start === start ? [found[0]] : found;
  }
  return found;
}

function townCost([{ quality }], { end, wholeState }, start, zip) {
  const spelling = quality === EXACT ? 0 : quality === STARTED ? COST.startedTown : COST.townTypo;
  return spelling + (wholeState || zip ? 0 : COST.noState) + COST.townWord * (end - start);
}

function* readingsFor(gazetteer, query, from, ending, { near, typedZip, stateDisagrees }) {
  const { states, end } = ending;

  const zip = states && !states.includes(typedZip?.state) ? undefined : typedZip;
  if (ending.zip && !zip && !ending.wholeState) return;

  function* withStreets(
    to,
    mayLeaveOut,
    { cost, doubtful = false, towns = [], overlaps = false, letters = 0 },
  ) {
    const parts = to === from ? [{ street: [], cost: 0 }] : streetsIn(query, from, to, mayLeaveOut);
    for (const part of parts) {
      const { street, whole = false, leftOut = false } = part;
      const complete = looksComplete(street) || query.breaks.includes(from + street.length);
      const open = whole && to === end && ending.open;
      const zipDisagrees = Boolean(typedZip) && !zip;
      yield {
        street,
        open,
        complete,
        towns,
        zip,
        states,
        overlaps,
        townLetters: letters,
        zipDisagrees,
        doubtful: doubtful || leftOut || (Boolean(ending.zip) && !zip),
        cost: cost + part.cost,
      };
    }
  }

  const named = townsBefore(gazetteer, query, from, ending, zip, near);
  for (const { start, towns, letters } of named) {
    const [longest] = named;
    const overlaps =
      start > longest.start && longest.start > from && longest.towns[0].quality === EXACT;
    const fitting = zip ? towns.filter(({ place }) => townFits(place, zip)) : towns;
    const doubtful = fitting.length === 0;
    const cost = townCost(towns, ending, start, zip) + (doubtful ? COST.leftOut - 1 : 0);
    const mayLeaveOut = (atComma) => atComma && query.breaks.includes(start);
    yield* withStreets(start, mayLeaveOut, {
      cost,
      doubtful,
      overlaps,
      letters,
      towns: doubtful ? towns : fitting,
    });
  }

  // With no town before it, "Ct" or "NE" belongs to the street.
  const couldBeStreet = isStreetWord(query.words[end]) && !query.breaks.includes(end);
  if (states && (!ending.wholeState || (couldBeStreet && !zip))) return;
  yield* withStreets(end, () => Boolean(zip) && !stateDisagrees, { cost: zip ? 0 : 1 });
}

/**
 * Reads a query from the right: ZIP, state, town. What is left, from `from` on, is the street.
 * @returns {{ readings: Reading[], typedZip?: object }} the likeliest reading first
 */
export function readingsOf(gazetteer, query, from, near) {
  const { words } = query;
  // The five digits of "CR 31200" are the road's, unlike those of "Oak Rd 31200" or "TX 75460".
  const isRouteNumber = (at) =>
    at - from <= 3 &&
    at > from &&
    /^(county|private|township)$/.test(routeKind(words.slice(from, at)));
  const endings = readEndings(words, (at) => at >= from && !isRouteNumber(at)).filter(
    ({ end }) => end >= from,
  );
  const code = endings[0]?.zip;
  const zip = code && gazetteer.zipWithCode(code);
  const typedStates = endings.filter(
    ({ end, wholeState }) => wholeState && !isStreetWord(words[end]),
  );
  const stateDisagrees =
    typedStates.length > 0 && !typedStates.some(({ states }) => states[0] === zip?.state);
  const readings = endings
    .flatMap((ending) => [
      ...readingsFor(gazetteer, query, from, ending, { near, typedZip: zip, stateDisagrees }),
    ])
    .sort((a, b) => a.cost - b.cost);
  const outside =
    stateDisagrees && typedStates.every(({ states }) => !STATE_BY_CODE.has(states[0]));
  return { readings, typedZip: outside ? undefined : zip };
}

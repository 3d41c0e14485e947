import { STATE_BY_CODE } from '../../../core/states.js';
import { EXACT, STARTED } from '../gazetteer/nameIndex.js';
import { townFits } from '../gazetteer/townNames.js';
import { takesLongNumbers } from '../names/routes.js';
import { isPlainSuffix, looksComplete } from '../names/streetName.js';
import { DIRECTIONS } from '../names/words.js';
import { readEndings } from './ending.js';
import { streetLength } from './streetEnds.js';
import { streetsIn } from './streetPart.js';
import { townsBefore } from './townPart.js';

/**
 * One way to divide a query into a street and where it lies.
 * @typedef {object} Reading
 * @property {string[]} street
 * @property {boolean} open the street's last word may be half typed
 * @property {boolean} [isCut] other text followed, and was dropped
 * @property {boolean} complete the street ends as streets do, or at a comma
 * @property {{ place: object, quality: number }[]} towns empty if none was typed
 * @property {number} townLetters how much of the town was typed
 * @property {object} [zip]
 * @property {object} [county] typed in place of a town
 * @property {string[]} [states]
 * @property {boolean} doubtful a part of the query was left out, or disagrees with the rest
 * @property {boolean} leftOut words after the street were ignored
 * @property {boolean} zipDisagrees the typed ZIP is in another state than the typed one
 * @property {boolean} overlaps its street takes a word from a longer town name
 * @property {number} cost lower is likelier
 */

const COST = {
  startedTown: 1.5,
  townTypo: 2,
  farFromZip: 2,
  noState: 0.5,
  noTown: 1,
  spellsState: 1,
  townWord: -0.05,
};

function townCost([{ quality }], wordCount, isBound) {
  const spelling = { [EXACT]: 0, [STARTED]: COST.startedTown }[quality] ?? COST.townTypo;
  return spelling + (isBound ? 0 : COST.noState) + COST.townWord * wordCount;
}

/** The ways in which a town, or none, can come before an Ending. The street stops at `start`. */
function townChoices({ gazetteer, query, near, stateDisagrees }, ending, zip) {
  const { end, states, wholeState } = ending;
  const bound = { ...ending, states: states ?? (zip && [zip.state]) };
  const named = query.county ? [] : townsBefore(gazetteer, query, bound, zip ?? near);
  const [longest] = named;
  const isBound = Boolean(wholeState || zip);
  const choices = named.map(({ start, towns, spellsState }) => {
    const fitting = zip ? towns.filter(({ place }) => townFits(place, zip)) : towns;
    const doubtful = fitting.length === 0;
    const isNamed =
      query.breaks.includes(start) ||
      (towns[0].quality === EXACT && isBound && start === longest.start);
    return {
      start,
      towns: doubtful ? towns : fitting,
      doubtful,
      overlaps: start > longest.start && longest.start > 0 && longest.towns[0].quality === EXACT,
      cost:
        townCost(towns, end - start, isBound) +
        (doubtful ? COST.farFromZip : 0) +
        (spellsState ? COST.spellsState : 0),
      // The MI of "Canton Township, MI" is not the start of Minneapolis.
      mayLeaveOut: (isEvident) => isEvident && isNamed && !ending.endsInState,
    };
  });

  // With no town before it, "Ct" or "NE" belongs to the street.
  const couldBeStreet =
    ending.mayBeStreet &&
    !query.breaks.includes(end) &&
    (DIRECTIONS.has(query.words[end]) || !isPlainSuffix(query.words[end - 1]));
  if (states && (!wholeState || (couldBeStreet && !zip && !query.county))) return choices;
  // What is left out before a state may be a town that our tables lack.
  const isTownRead =
    longest && (longest.towns[0].quality === EXACT || longest.start <= streetLength(query, 0));
  const mayLeaveOut = () => (zip ? !stateDisagrees : Boolean(states) && !isTownRead);
  return [
    ...choices,
    {
      start: end,
      towns: [],
      doubtful: false,
      overlaps: false,
      cost: zip ? 0 : COST.noTown,
      mayLeaveOut,
    },
  ];
}

function readingsWith(context, ending) {
  const { query, typedZip } = context;
  const { end, states } = ending;
  const zip = states && !states.includes(typedZip?.state) ? undefined : typedZip;
  const zipIgnored = Boolean(ending.zip) && !zip;
  if (zipIgnored && !ending.wholeState) return [];
  return townChoices(context, ending, zip).flatMap((town) =>
    streetsIn(query, town.start, town.mayLeaveOut).map(({ street, cost, leftOut }) => ({
      street,
      open: ending.open && street.length === end,
      complete: looksComplete(street) || query.breaks.includes(street.length),
      towns: town.towns,
      townLetters: query.words.slice(town.start, end).join('').length,
      zip,
      county: query.county,
      isCut: query.isCut,
      states,
      doubtful: town.doubtful || leftOut || zipIgnored,
      leftOut,
      zipDisagrees: zipIgnored && Boolean(typedZip),
      overlaps: town.overlaps,
      cost: town.cost + cost,
    })),
  );
}

/**
 * Reads a Span from the right: ZIP, state, town. What is left is the street.
 * @returns {{ readings: Reading[], typedZip?: object }} the likeliest reading first
 */
export function readingsOf(gazetteer, query, near) {
  const { words } = query;
  const mayBeZip = (at) => !takesLongNumbers(words.slice(0, at));
  const endings = readEndings(words, mayBeZip).map((ending) => ({
    ...ending,
    open: ending.open && !query.isCut,
  }));
  const typedZip = endings[0]?.zip && gazetteer.zipWithCode(endings[0].zip);
  const typedStates = endings
    .filter(({ wholeState, mayBeStreet }) => wholeState && !mayBeStreet)
    .map(({ states }) => states[0]);
  const stateDisagrees = typedStates.length > 0 && !typedStates.includes(typedZip?.state);
  const context = { gazetteer, query, near, typedZip, stateDisagrees };
  const readings = endings.flatMap((ending) => readingsWith(context, ending));
  const outside = stateDisagrees && !typedStates.some((code) => STATE_BY_CODE.has(code));
  return {
    readings: readings.sort((a, b) => a.cost - b.cost),
    typedZip: outside ? undefined : typedZip,
  };
}

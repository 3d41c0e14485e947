// Three ways to find a typed street in an Area. Each gives { street, cost, addsDirection }[].
import { leastBy } from '../gazetteer/grid.js';
import { ORDINALS, isOrdinal, withDigits } from '../query/numberWords.js';
import { ROUTE_MARK, startedRouteKinds } from '../query/routes.js';
import { splitsOf } from '../query/streetName.js';
import { DIRECTIONS, SUFFIXES, keyOf, oneEditApart, withPossessive } from '../query/words.js';
import { CONFLICT, addsDirection, continuesName, nameCost } from './nameMatch.js';

const STARTED = 2.5;
const CORRECTED = 4;
const RARE_SLIP = 0.3;
const SHORTEST_CORRECTED = 5;
const LETTERED = /^(avenue|street|road|lane)(.|\d.*)$/;
const KNOWN_WORDS = [
  ...new Set([
    ...DIRECTIONS.values(),
    ...SUFFIXES.values(),
    ...ORDINALS.keys(),
    'county',
    'state',
    'interstate',
  ]),
];

/** The street's cost by the split that suits it best. A split may bring a `cost` of its own. */
function costed(street, splits, extra) {
  const costOf = (split) => nameCost(split, street) + (split.cost ?? 0);
  const split = leastBy(splits, costOf);
  return { street, cost: extra + costOf(split), addsDirection: addsDirection(split, street) };
}

function withSplits(store, area, splits, extra) {
  if (splits.length === 0) return [];
  const streets = store.named([...new Set(splits.map(({ core }) => core))], area);
  return streets.map((street) =>
    costed(
      street,
      splits.filter(({ core }) => core === street.core),
      extra,
    ),
  );
}

/** The name as typed. Failing that, "B Maple St" without its B, and "Krista S Way" as Krista's. */
export function findNamed(store, area, words) {
  const found = withSplits(store, area, splitsOf(words), 0);
  if (found.length > 0) return found;
  const lettered = words.length > 2 && /^[a-d]$/.test(words[0]);
  const other = lettered ? words.slice(1) : withPossessive(words);
  return other ? withSplits(store, area, splitsOf(other), 1) : [];
}

/** What the cores may start with, if the last word is a half-typed part of one. */
function startsOf(words) {
  const last = words.at(-1);
  const directed = words.length > 1 && DIRECTIONS.has(words[0]);
  const bare = { before: '', suffix: '', after: '' };
  const starts = splitsOf(words).filter(
    ({ core, suffix, after }) => !after && (!suffix || core[0] === ROUTE_MARK),
  );
  for (const skipped of directed ? [1, 0] : [0]) {
    const name = { ...bare, before: skipped ? DIRECTIONS.get(words[0]) : '' };
    const rest = words.slice(skipped);
    const typed = keyOf(withDigits(rest.slice(0, -1))) + last;
    starts.push({ ...name, core: typed }, { ...name, core: keyOf(withDigits(rest)) });
    for (const suffix of startedRouteKinds(rest))
      starts.push({ ...name, suffix, core: ROUTE_MARK });
  }
  return starts;
}

/** Names that the last word is the beginning of: in the core, the suffix or the direction. */
export function findStarted(store, area, words) {
  const last = words.at(-1);
  if (isOrdinal(last)) return [];
  const starts = startsOf(words);
  const inCore = [...new Set(starts.map(({ core }) => core))].flatMap((start) => {
    const splits = starts.filter(({ core }) => core === start);
    return store.started(start, area).map((street) => costed(street, splits, STARTED));
  });

  const earlier = splitsOf(words.slice(0, -1));
  const inEnding = withSplits(store, area, earlier, STARTED - 1).filter(({ street }) =>
    earlier.some((split) => split.core === street.core && continuesName(split, last, street)),
  );

  // "fif" may become Fifth, and "5t" 5th.
  const numbers = /^\d+[snrt]$/.test(last)
    ? [last.slice(0, -1)]
    : [...ORDINALS.keys()].filter((word) => last.length > 2 && word.startsWith(last));
  const numbered = numbers.flatMap((word) => splitsOf([...words.slice(0, -1), word]));
  return [...inCore, ...inEnding, ...withSplits(store, area, numbered, STARTED)].filter(
    ({ cost }) => cost < CONFLICT,
  );
}

const sorted = (text) => [...text].sort().join('');
const digitsOf = (text) => text.replace(/\D/g, '');
const undoubled = (text) => text.replace(/(.)\1+/g, '$1');

/** A letter dropped, swapped or doubled, which is likelier than a wrong or stray one. */
const isCommonSlip = (typed, core) =>
  typed.length < core.length ||
  sorted(typed) === sorted(core) ||
  undoubled(typed) === undoubled(core);

/** In a short name one letter is the difference between two streets, as Pine and Pike. */
function isTypoOf(typed, core) {
  if (!oneEditApart(typed, core) || digitsOf(typed) !== digitsOf(core)) return false;
  return (
    Math.max(typed.length, core.length) >= SHORTEST_CORRECTED || sorted(typed) === sorted(core)
  );
}

/** One edit leaves either the first half or the last half of a name as it was. */
function correctCore(store, area, typed, open) {
  if (!/[a-z]{3}/.test(typed) || typed.startsWith(ROUTE_MARK) || LETTERED.test(typed)) return [];
  const half = typed.length >> 1;
  const started = open && typed.length >= SHORTEST_CORRECTED;
  const lengths = { shortest: typed.length - 1, longest: started ? 99 : typed.length + 1 };
  const cores = [
    ...store.coresStarting(typed.slice(0, half), area, lengths),
    ...store.coresEnding(typed.slice(half + 1), area, lengths),
  ];
  const cuts = (core) =>
    started ? [-1, 0, 1].map((more) => core.slice(0, typed.length + more)) : [core];
  return [...new Set(cores)].filter((core) => cuts(core).some((cut) => isTypoOf(typed, cut)));
}

/** The words with one of them put right: "Stret", "Hihgway", "Secnod", or "Northshore" parted. */
function respellings(words) {
  return words.flatMap((word, at) => {
    if (word.length < 4 || SUFFIXES.has(word) || DIRECTIONS.has(word) || isOrdinal(word)) return [];
    const known = KNOWN_WORDS.filter((each) => oneEditApart(word, each)).map((each) => [each]);
    const parted = at === 0 && /^(north|south|east|west)(.{3,})$/.exec(word)?.slice(1);
    return [...known, ...(parted ? [parted] : [])].map((put) => words.toSpliced(at, 1, ...put));
  });
}

/** Names one slip away. A number is never changed, nor a direction or a suffix. */
export function findCorrected(store, area, words, open) {
  const splits = splitsOf(words).flatMap((split) => {
    // The tables sometimes cut North St to N St.
    const { core } = split;
    const otherForm =
      core.length === 1 ? DIRECTIONS.get(core) : /^(north|south|east|west)$/.test(core) && core[0];
    const cores = otherForm
      ? [otherForm]
      : correctCore(store, area, core, open && !split.suffix && !split.after);
    return cores.map((each) => ({
      ...split,
      core: each,
      cost: isCommonSlip(core, each) ? 0 : RARE_SLIP,
    }));
  });
  // "Park Place" may be Park Place Dr.
  const unsuffixed = splitsOf([...words, 'road'])
    .filter(({ suffix }) => suffix === 'road')
    .map((split) => ({ ...split, suffix: '' }));
  const all = [...splits, ...unsuffixed, ...respellings(words).flatMap(splitsOf)];
  return withSplits(store, area, all, CORRECTED).filter(({ cost }) => cost < CONFLICT);
}

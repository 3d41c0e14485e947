// A street in an Area, by its name whole or half typed. Each way gives { street, cost, addsDirection }[].
import { leastBy } from '../gazetteer/grid.js';
import { ORDINALS, isOrdinal, withDigits } from '../names/numberWords.js';
import { ROUTE_MARK, startedRouteKinds } from '../names/routes.js';
import { splitsOf } from '../names/streetName.js';
import { DIRECTIONS, keyOf, withPossessive } from '../names/words.js';
import { CONFLICT, addsDirection, continuesName, nameCost } from './nameMatch.js';

const STARTED = 2.5;
const REWORDED = 1;

// Where people and the tables may word one name differently.
const REWORDINGS = [
  [/^[a-d] (?=\S+ )/, ''],
  [/\b(mt|mount)\b/, 'mountain'],
  [/\b(mtn|mountain)\b/, 'mount'],
  [/\bp ?o\b/, 'post office'],
  [/\bpost office\b/, 'po'],
  [/\b(business|bus|alt|alternate|old) (?=\d)/, '$1 hwy '],
  [/^.+ (?=((county|co|cty|parish) (road|rd|highway|hwy)|cr) \w)/, ''],
];

/** The street's cost by the split that suits it best. A split may bring a `cost` of its own. */
function costed(street, splits, extra) {
  const costOf = (split) => nameCost(split, street) + (split.cost ?? 0);
  const split = leastBy(splits, costOf);
  return { street, cost: extra + costOf(split), addsDirection: addsDirection(split, street) };
}

export function withSplits(store, area, splits, extra) {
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

/** The name as typed. Failing that, another wording of it, or "Krista S Way" as Krista's. */
export function findNamed(store, area, words) {
  const found = withSplits(store, area, splitsOf(words), 0);
  if (found.length > 0) return found;
  const name = words.join(' ');
  const others = REWORDINGS.filter(([pattern]) => pattern.test(name)).map(([pattern, put]) =>
    name.replace(pattern, put).split(' '),
  );
  return withSplits(
    store,
    area,
    [...others, withPossessive(words) ?? []].flatMap(splitsOf),
    REWORDED,
  );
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

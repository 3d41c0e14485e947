// What a difference between the typed name and a street's name costs.
import { ANY_HIGHWAY, ANY_ROAD, ROUTE_MARK } from '../names/routes.js';
import { DIRECTIONS, SHORT_SUFFIXES, SUFFIXES, oneEditApart } from '../names/words.js';

const MOVED = 0.5;
const LEFT_OUT = 1;
/** From this cost on, the query says something that the table does not bear out. */
export const UNCONFIRMED = 2.2;
/** From this cost on it is another street, though below UNRELATED one slip would explain that. */
export const CONFLICT = 100;
export const UNRELATED = 2 * CONFLICT;

/** N may be what is left of NE. S for N is no slip of the hand. */
const otherDirection = (asked, has) => (has.includes(asked) ? CONFLICT : UNRELATED);

const otherSuffix = (asked, has) =>
  oneEditApart(SHORT_SUFFIXES.get(asked) ?? asked, SHORT_SUFFIXES.get(has) ?? has)
    ? CONFLICT
    : UNRELATED;

function directionCost(typed, street) {
  if (typed.before === street.before && typed.after === street.after) return 0;
  const [asked, has] = [typed, street].map(({ before, after }) => [before, after].filter(Boolean));
  if (asked.length === 0) return LEFT_OUT;
  if (has.length === 0) return UNCONFIRMED;
  if (asked.length === 1 && has.length === 1)
    return asked[0] === has[0] ? MOVED : otherDirection(asked[0], has[0]);
  // "West Moore Lake Dr NE" for Moore Lake Dr W.
  if (has.length === 1 && asked.includes(has[0]) && !/^\d/.test(street.core)) return UNCONFIRMED;
  // N 200 E and E 200 N are different streets, so with two directions each keeps its place.
  if (typed.before !== street.before && typed.after !== street.after) return UNRELATED;
  if (asked.length === has.length) return UNRELATED;
  return asked.length < has.length ? LEFT_OUT : UNCONFIRMED;
}

function routeKindCost(typed, street) {
  const kinds = [typed, street];
  if (kinds.includes(ANY_HIGHWAY))
    return kinds.includes('us') || kinds.includes('state') ? MOVED / 2 : LEFT_OUT;
  return kinds.includes(ANY_ROAD) ? LEFT_OUT : UNRELATED;
}

function suffixCost(typed, street) {
  if (typed.suffix === street.suffix) return 0;
  if (street.core.startsWith(ROUTE_MARK)) return routeKindCost(typed.suffix, street.suffix);
  return typed.suffix && street.suffix ? otherSuffix(typed.suffix, street.suffix) : LEFT_OUT;
}

/** Whether a direction was typed that the street's name lacks. */
export const addsDirection = (typed, street) => directionCost(typed, street) === UNCONFIRMED;

/** For two StreetNames whose cores agree. */
export const nameCost = (typed, street) => directionCost(typed, street) + suffixCost(typed, street);

const spellingsOf = new Map();
for (const [spelling, word] of [...SUFFIXES, ...DIRECTIONS]) {
  spellingsOf.set(word, [...(spellingsOf.get(word) ?? []), spelling]);
}

/** Whether `letters` begin the part of the street's name that comes after `typed`. */
export function continuesName(typed, letters, street) {
  if (typed.after) return false;
  const next = typed.suffix ? [street.after, street.before] : [street.suffix, street.after];
  return next.some((word) =>
    spellingsOf.get(word)?.some((spelling) => spelling.startsWith(letters)),
  );
}

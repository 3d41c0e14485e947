// Where a street's name stops, judged by its shape and with no table.
import { isGluedRoute, isModifier, routeKind, takesLongNumbers } from '../names/routes.js';
import { isPlainSuffix } from '../names/streetName.js';
import { DIRECTIONS, isStreetWord } from '../names/words.js';
import { isUnit, isUnitWord } from './unit.js';

const LONGEST_NAME = 8;
const ROAD = /^(highway|hwy|route|rte?|road|rd|loop|spur)$/;
// Common in a message, and in no street's name.
const PROSE = new Set(
  `is was are were has have had it its this that they them we you your my his her at on for from
  with about after before but not if when please thanks am pm inch inches years yrs days
  hours minutes squares llc inc roofing insurance`.split(/\s+/),
);
const PARTICLE = /^(l[aeo]s?|el|del?|of|the|old|new|san|santa|saint|van|rev|jr)$/;
// Unlike Pike or Lane, these are hardly ever in the middle of a name.
const CLOSING =
  /^(\d.*|st|street|ave?|avenue|rd|road|dr|drive|blvd|boulevard|ln|ct|cir|pl|pkwy|ter|trl)$/;
const BEFORE_SAINT = /^(mount|mt|port|lake|upper|lower|rue)$/;
const AFTER_CLOSING = /^(rd|road|ext|exd|exn|extension|extended|bypass|byp)$/;

export const isProse = (word) => PROSE.has(word);

/** A word that only leads up to a name, or trails it. */
export const isParticle = (word) => PARTICLE.test(word);

const isLetterOfRoad = (words, at) => ROAD.test(words[at - 1]) && /^([a-z])\1?$/.test(words[at]);

const namesRoute = (words, number) => {
  const named = words.filter((word) => word !== '#' && word !== 'old' && word !== 'no');
  const kind = DIRECTIONS.has(named[0]) ? named.slice(1) : named;
  if (number.length > 4) return takesLongNumbers(kind);
  return kind.length === 0 || routeKind(kind) || ROAD.test(kind.at(-1));
};

/** Whether the name is over at `end`. The St of "N St Clair" and of "Rue St Anne" ends nothing. */
function isClosed(words, from, end) {
  const leads = (word) => DIRECTIONS.has(word) || isParticle(word) || BEFORE_SAINT.test(word);
  return CLOSING.test(words[end - 1]) && !words.slice(from, end - 1).every(leads);
}

const mayFollowClosing = (word) => DIRECTIONS.has(word) || AFTER_CLOSING.test(word);

/** The places at which words that start at `from` end as a street does. */
export function streetEnds({ words, breaks }, from) {
  const ends = [];
  for (let at = from; at < Math.min(words.length, from + LONGEST_NAME); at += 1) {
    const word = words[at];
    if ((at > from && breaks.includes(at)) || isProse(word)) break;
    if (/^(the|off|near|behind)$/.test(word) && at > from && words[at - 1] !== 'of') break;
    if (ends.length > 0 && isUnitWord(word) && !routeKind(words.slice(from, at))) break;
    const isNumber = at > from && /^\d+[a-z]?$/.test(word);
    const mayGoOn = isNumber || word === '#' || mayFollowClosing(word);
    if (ends.length > 0 && !mayGoOn && isClosed(words, from, ends[0])) break;
    if (isNumber) {
      if (!namesRoute(words.slice(from, at), word)) break;
      if (routeKind(words.slice(from, at)) && ends.at(-1) === at) ends.pop();
      ends.push(at + 1);
    } else if (at > from ? isPlainSuffix(word) : isGluedRoute(word)) ends.push(at + 1);
  }
  return ends;
}

/** How many words from `from` on are a street, and not the unit or remark that may follow it. */
export function streetLength(query, from) {
  const { words, breaks } = query;
  const limit = Math.min(
    words.length,
    from + LONGEST_NAME,
    breaks.find((at) => at > from) ?? Infinity,
  );
  const ends = streetEnds(query, from);
  // The St of "N St Clair" ends nothing.
  const isEnd =
    ends.at(-1) !== from + 2 || !DIRECTIONS.has(words[from]) || words[from + 1] !== 'st';
  const end = isEnd && ends.length > 0 ? ends.at(-1) : undefined;
  const mayFollow = end && isClosed(words, from, end) ? mayFollowClosing : isStreetWord;
  const goesOn = (at) =>
    end === undefined
      ? !isProse(words[at]) && !(isUnitWord(words[at]) && isUnit(words.slice(at, at + 2)))
      : mayFollow(words[at]) || isModifier(words[at]) || isLetterOfRoad(words, at);
  let at = end ?? from + 1;
  while (at < limit && goesOn(at)) at += 1;
  return at - from;
}

export const withoutTail = (words) => words.slice(0, streetLength({ words, breaks: [] }, 0));

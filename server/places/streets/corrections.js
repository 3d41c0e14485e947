// Streets whose names are one slip from what was typed.
import { ORDINALS, isOrdinal } from '../names/numberWords.js';
import { ROUTE_MARK } from '../names/routes.js';
import { isPlainSuffix, splitsOf } from '../names/streetName.js';
import {
  DIRECTIONS,
  SHORT_SUFFIXES,
  SUFFIXES,
  oneEditApart,
  isStreetWord,
} from '../names/words.js';
import { withSplits } from './findStreets.js';
import { CONFLICT } from './nameMatch.js';

const CORRECTED = 4;
const RARE_SLIP = 0.3;
const SHORT_NAME = 4;
const LETTERED = /^(avenue|street|road|lane)(.|\d.*)$/;
const KNOWN_WORDS = [
  ...new Set([...DIRECTIONS.values(), ...SUFFIXES.values(), ...ORDINALS.keys()]),
  ...'county state interstate martin luther king'.split(' '),
];
const ABBREVIATIONS = [...new Set(SHORT_SUFFIXES.values()), ...'co us svc ne nw se sw'.split(' ')];

const sorted = (text) => [...text].sort().join('');
const digitsOf = (text) => text.replace(/\D/g, '');
const undoubled = (text) => text.replace(/(.)\1+/g, '$1');

/** A letter dropped, swapped or doubled, which is likelier than a wrong or stray one. */
const isCommonSlip = (typed, core) =>
  typed.length < core.length ||
  sorted(typed) === sorted(core) ||
  undoubled(typed) === undoubled(core);

const isTypoOf = (typed, core) => oneEditApart(typed, core) && digitsOf(typed) === digitsOf(core);

/** In a short name one letter is the difference between two streets, as Pine and Pike. */
const mayBeOtherStreet = (store, typed, core) =>
  Math.max(typed.length, core.length) <= SHORT_NAME &&
  sorted(typed) !== sorted(core) &&
  (core.length < 3 || isStreetWord(typed) || store.hasCore(typed));

/** One edit leaves either the first half or the last half of a name as it was. */
function correctCore(store, area, typed, open) {
  const letters = open ? /[a-z]{3}/ : /[a-z]{2}/;
  if (!letters.test(typed) || typed.startsWith(ROUTE_MARK) || LETTERED.test(typed)) return [];
  const half = typed.length >> 1;
  const started = open && typed.length > SHORT_NAME;
  const lengths = { shortest: typed.length - 1, longest: started ? 99 : typed.length + 1 };
  const cores = [
    ...store.coresStarting(typed.slice(0, half), area, lengths),
    ...store.coresEnding(typed.slice(half + 1), area, lengths),
  ];
  const cuts = (core) =>
    started ? [-1, 0, 1].map((more) => core.slice(0, typed.length + more)) : [core];
  return [...new Set(cores)].filter(
    (core) =>
      cuts(core).some((cut) => isTypoOf(typed, cut)) && !mayBeOtherStreet(store, typed, core),
  );
}

/** What one word may have been meant as: "Stret", "Avve", "85t", or "Northshore" and "Oakst" parted. */
function meaningsOf(word, at, words) {
  if (word === 's' && at > 0) return [['st']];
  if (isStreetWord(word) || isOrdinal(word)) return [];
  const numbered = /^(\d+)[a-z]{1,3}$/.exec(word);
  if (numbered) return [[numbered[1]]];
  const spellings = [
    ...(word.length >= 4 ? KNOWN_WORDS : []),
    ...(words.length > 1 ? ABBREVIATIONS : []),
  ];
  const directed =
    at === 0 && /^(north|south|east|west|[ns][ew]|[nsew])(.{3,})$/.exec(word)?.slice(1);
  const cuts = Array.from(word.slice(2), (_, cut) => [word.slice(0, cut + 2), word.slice(cut + 2)]);
  return [
    ...spellings.filter((each) => oneEditApart(word, each)).map((each) => [each]),
    ...(directed ? [directed] : []),
    ...cuts.filter(
      ([name, end]) => isPlainSuffix(end) || (isPlainSuffix(name) && DIRECTIONS.has(end)),
    ),
  ];
}

/** The words with one of them put right. */
const respellings = (words) =>
  words.flatMap((word, at) =>
    meaningsOf(word, at, words).map((put) => words.toSpliced(at, 1, ...put)),
  );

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

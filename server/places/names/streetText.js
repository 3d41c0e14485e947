import { ROUTE_MARK } from './routes.js';
import { splitsOf } from './streetName.js';
import { DIRECTIONS, SHORT_SUFFIXES, SUFFIXES } from './words.js';

const ROUTE_NAMES = {
  highway: 'Hwy ',
  road: 'Rd ',
  us: 'US Hwy ',
  state: 'State Hwy ',
  county: 'Co Rd ',
  interstate: 'I-',
  farm: 'FM ',
  township: 'Twp Rd ',
  private: 'Private Rd ',
};
const FIRST_WORDS = new Map(Object.entries({ st: 'saint', ft: 'fort', mt: 'mount', mlk: 'MLK' }));

const capitalized = (word) =>
  word.replace(/^[a-z]|(?<=^mc)[a-z]|(?<=\d)[a-z]$/g, (letter) => letter.toUpperCase());

const initials = (direction) => direction.replace(/orth|outh|ast|est/g, '').toUpperCase();

const ordinal = (digits) =>
  digits + ((digits.at(-2) !== '1' && ['th', 'st', 'nd', 'rd'][digits.at(-1)]) || 'th');

function routeText(words, { core, suffix }) {
  const number = core.slice(ROUTE_MARK.length);
  const isPlain = /^(\d+[a-z]?|[a-z]{1,2}\d?)$/.test(number);
  return isPlain ? ROUTE_NAMES[suffix] + number.toUpperCase() : words.map(capitalized).join(' ');
}

function nameText(words, split) {
  const { core, suffix } = split;
  if (core.startsWith(ROUTE_MARK)) return routeText(words, split);
  const [first, ...rest] = suffix ? words.slice(0, -1) : words;
  const name =
    suffix && /^\d+$/.test(core)
      ? [ordinal(core)]
      : [(rest.length > 0 && FIRST_WORDS.get(first)) || first, ...rest];
  // "Avenue B" and "Main Street Ext" have a suffix inside the name.
  const shortened = name.map((word) =>
    name.length > 1 && /^(avenue|street|road)$/.test(SUFFIXES.get(word))
      ? SHORT_SUFFIXES.get(SUFFIXES.get(word))
      : word,
  );
  return [...shortened, SHORT_SUFFIXES.get(suffix) ?? suffix].map(capitalized).join(' ').trim();
}

/** A typed street as the Census would write it, so that its spellings come out as one. */
export function streetText(words) {
  const [split] = splitsOf(words);
  if (!split) return '';
  const { before, after } = split;
  const length = (direction, word) => (direction ? 2 - (DIRECTIONS.get(word) === direction) : 0);
  const middle = words.slice(length(before, words[0]), words.length - length(after, words.at(-1)));
  return [initials(before), nameText(middle, split), initials(after)].join(' ').trim();
}

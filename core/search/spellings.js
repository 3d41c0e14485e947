import { STATES } from '../states.js';

// The usual ones alone, for comparing saved addresses. The server reads every other.
const SPELLINGS = [
  ...['n north', 's south', 'e east', 'w west'],
  ...['ne northeast', 'nw northwest', 'se southeast', 'sw southwest'],
  ...['st street str saint', 'ave avenue av', 'rd road', 'dr drive', 'ln lane', 'blvd boulevard'],
  ...['ct court', 'cir circle', 'pl place', 'ter terrace', 'trl trail', 'pkwy parkway', 'cv cove'],
  ...['hwy highway', 'rte route', 'co county', 'sq square', 'xing crossing', 'pt point'],
  ...['mt mount mountain mtn', 'ft fort', 'hts heights', 'lk lake', 'crk creek', 'spgs springs'],
  ...['1st first', '2nd second', '3rd third', '4th fourth', '5th fifth', '6th sixth'],
  ...['7th seventh', '8th eighth', '9th ninth', '10th tenth', '11th eleventh', '12th twelfth'],
].map((line) => line.split(' '));

const BY_WORD = new Map(SPELLINGS.flatMap((all) => all.map((word) => [word, all])));

/** The ways to write a lower-case word of an address, the post office's first. */
export const spellingsOf = (word) => BY_WORD.get(word) ?? [word];

export const isDirection = (word) => /^[ns]?[ew]?$/.test(word);

const STATE_WORDS = new Map(
  STATES.map(({ code, name }) => [code.toLowerCase(), name.toLowerCase().split(' ')]),
);

/** What may be typed for a word: its spellings and, for a state's code, the words of its name. */
export const typingsOf = (word) => [...spellingsOf(word), ...(STATE_WORDS.get(word) ?? [])];

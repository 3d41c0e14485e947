import { formatPoint } from '../place.js';
import { STATE_BY_CODE } from '../states.js';
import { spellingsOf } from './spellings.js';

// A character takes up to 9 bytes in a URL, and Node refuses a request whose head is over 16 KB.
export const MAX_QUERY_LENGTH = 1500;

const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
// Pasted text carries direction marks and zero-width spaces.
const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// An emoji parts words as a space does, and half of one cannot go in a URL.
const SPACE = /(?:[^\S\n\t]|[\ud800-\udfff])+/g;
const WORDS = /[a-z0-9\u00c0-\u024f]+/gi;

/** Typed or pasted text, tidied. Its lines and cells stay, since they tell a house from what is beside it. */
export const cleanQuery = (text) =>
  text
    .replace(UNSEEN, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE, ' ')
    .replace(/ ?([\n\t]) ?/g, '$1')
    .trim();

/** Rounded to about 7 miles: enough to rank by, and too coarse to name a home. */
export const formatNear = ({ lat, lon }) => `${lat.toFixed(1)},${lon.toFixed(1)}`;

/**
 * A place's label as a title and what follows its first comma. Coordinates stay whole. A state that
 * would stand alone is spelled out, since a bare "OK" reads like a button.
 */
export function splitLabel(place) {
  const { label } = place;
  const comma = label === formatPoint(place) ? -1 : label.indexOf(',');
  if (comma < 0) return { title: label, subtitle: '' };
  const rest = label.slice(comma + 1).trim();
  return { title: label.slice(0, comma), subtitle: STATE_BY_CODE.get(rest)?.name ?? rest };
}

// Letter by letter, so that a folded word is as long as the word on screen.
const fold = (word) =>
  word.replace(/[^ -~]/g, (letter) => letter.normalize('NFD')[0]).toLowerCase();

export const wordsOf = (text) => (text.match(WORDS) ?? []).map(fold);

/** The same for the usual spellings of an address. */
export const plainSpelling = (text) =>
  wordsOf(text)
    .map((word) => spellingsOf(word)[0])
    .join(' ');

/** Whether `after` is a key or two from `before`, and not a paste or a new text. */
export function isTypedOn(before, after) {
  const [short, long] = before.length < after.length ? [before, after] : [after, before];
  const added = long.length - short.length;
  const at = [...short].findIndex((letter, index) => letter !== long[index]);
  return added <= 2 && (at < 0 || short.slice(at) === long.slice(at + added));
}

/**
 * `text` in runs, with the starts of words that were typed marked.
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function matchedRuns(text, typed) {
  const starts = wordsOf(typed).sort((a, b) => b.length - a.length);
  const runs = [];
  let end = 0;
  for (const { 0: word, index } of text.matchAll(WORDS)) {
    const start = starts.find((candidate) => fold(word).startsWith(candidate));
    if (!start) continue;
    runs.push({ text: text.slice(end, index), isMatch: false });
    end = index + start.length;
    runs.push({ text: text.slice(index, end), isMatch: true });
  }
  return [...runs, { text: text.slice(end), isMatch: false }].filter((run) => run.text);
}

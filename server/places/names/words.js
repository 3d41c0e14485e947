import streetTypes from 'street-types';

const WORD = /\d+-\d+\b(?!\/)|1\/2|[a-z0-9]+|[#,]/g;

const withoutAccents = (text) =>
  /[^ -~]/.test(text)
    ? text
        .replaceAll('½', ' 1/2')
        .replace(/[\n\r\t]/g, ',')
        .replace(/[‐-―−]/g, '-')
        .replace(/[‘’ʼ´]/g, '')
        .normalize('NFKD')
        .replace(/[\p{M}\p{Cf}]/gu, '')
    : text;

/**
 * The one way in which text becomes words, for the tables and for what people type.
 * @returns {{ words: string[], breaks: number[] }} `breaks` are the places of the words that
 *   follow a comma or a line break
 */
export function splitWords(text) {
  const plain = withoutAccents(text)
    .toLowerCase()
    .replace(/['`]|(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/[&;]/g, (sign) => (sign === '&' ? ' and ' : ','));
  const words = [];
  const breaks = [];
  for (const word of plain.match(WORD) ?? []) {
    if (word === ',') breaks.push(words.length);
    else words.push(word);
  }
  return { words, breaks };
}

/** A map from each spelling to the first on its line. */
const spellings = (lines) =>
  new Map(lines.map((line) => line.split(' ')).flatMap((all) => all.map((one) => [one, all[0]])));

export const DIRECTIONS = spellings([
  'north n no',
  'south s so',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
]);

const postalSpellings = ({ suffix, abbrs, standardAbbr }) =>
  [suffix, standardAbbr, ...abbrs].map((word) => word.trim().toLowerCase()).join(' ');

export const SUFFIXES = spellings([
  ...streetTypes.map(postalSpellings),
  // The postal list gives each of these abbreviations to a plural too.
  'park prk pk',
  'parkway parkways pkwy pkwys pkw',
  'meadow mdw',
  'spur spurs',
  'walk walks',
  'boulevard bl blv',
  'trail tr',
  'crossing xing',
  // As the Census writes them.
  'extension exd exn extended',
  'curve crv',
  'avenue avenida',
]);

export const isStreetWord = (word) => SUFFIXES.has(word) || DIRECTIONS.has(word);

/** The post office's abbreviation of each suffix. */
export const SHORT_SUFFIXES = new Map(
  streetTypes.map((type) => postalSpellings(type).split(' ', 2)),
);

const NAME_WORDS = new Map([
  ...SUFFIXES,
  ...DIRECTIONS,
  ...spellings(['saint st sainte ste', 'township twp', 'junior jr', 'doctor dr']),
  ...spellings(['calle cll', 'camino cam cmo', 'paseo pso', 'service svc', 'national natl']),
]);

/** A word of a name in full. Keys are made of these, so that a half-typed word starts one. */
export const inFull = (word) => NAME_WORDS.get(word) ?? word;

/** Spaces are left out, since people and tables disagree on them: La Cygne, Lacygne. */
export function keyOf(words) {
  let key = '';
  for (const word of words) key += inFull(word);
  return key;
}

/** The words with a lone S joined to the one before, whose apostrophe was typed as a space. */
export function withPossessive(words) {
  const at = words.indexOf('s', 1);
  return at > 0 ? words.toSpliced(at - 1, 2, `${words[at - 1]}s`) : undefined;
}

/** Whether one letter added, dropped, changed or swapped with the next turns `a` into `b`. */
export function oneEditApart(a, b) {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return a.slice(at + (swapped ? 2 : 1)) === b.slice(at + (swapped ? 2 : 1));
}

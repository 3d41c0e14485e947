import { withDigits } from './numberWords.js';
import { readRoute, routeKind } from './routes.js';
import { DIRECTIONS, SUFFIXES, inFull } from './words.js';

/**
 * A street's name in parts, each spelled in full; '' for one that it lacks.
 * @typedef {{ before: string, core: string, suffix: string, after: string }} StreetName
 */

/** Suffixes that are hardly ever a part of the name itself, unlike Park or Ridge. */
const PLAIN_SUFFIXES = new Set(
  'street avenue road drive lane boulevard court circle place way parkway highway terrace trail loop pike freeway expressway turnpike'.split(
    ' ',
  ),
);
const KING = /^(doctor|rev)*(martinl(uther)?king|mlking|mlk)/;

export const isPlainSuffix = (word) => PLAIN_SUFFIXES.has(SUFFIXES.get(word));

function coreOf(words) {
  const last = words.at(-1);
  // "E St" is not "East St", and the St of "Main St Ext" is no saint.
  if (words.length === 1 && last.length === 1) return last;
  const ending = SUFFIXES.get(last) ?? inFull(last);
  return (words.slice(0, -1).map(inFull).join('') + ending)
    .replace(KING, 'martinlutherking')
    .replace('kingjunior', 'king');
}

/** The ways to take a direction off one end, the greediest first and taking none last. */
function directionsAt(pair, nearest) {
  const both = pair.map((word) => DIRECTIONS.get(word) ?? '?').join(' ');
  return [
    ...(/^(north|south) (east|west)$/.test(both) ? [[both.replace(' ', ''), 2]] : []),
    ...(DIRECTIONS.has(nearest) ? [[DIRECTIONS.get(nearest), 1]] : []),
    ['', 0],
  ];
}

function* splitsOfMiddle(words) {
  const route = readRoute(words);
  if (route) yield route;
  const last = words.at(-1);
  if (words.length > 1 && SUFFIXES.has(last)) {
    yield { core: coreOf(words.slice(0, -1)), suffix: SUFFIXES.get(last) };
  }
  if (!isPlainSuffix(last)) yield { core: coreOf(words), suffix: '' };
}

/**
 * Every way to divide a name, since "North Shore" and "Oak Ridge" can each be read in two. A table
 * stores the first and a query tries them all, so the same words always meet.
 * @returns {StreetName[]}
 */
export function splitsOf(typed) {
  const isPrivate = /^(pr|pvt|private)$/.test(typed.at(-1)) && isPlainSuffix(typed.at(-2));
  const words = withDigits(isPrivate ? typed.slice(0, -1) : typed);
  const splits = [];
  for (const [after, dropped] of directionsAt(words.slice(-2), words.at(-1))) {
    for (const [before, skipped] of directionsAt(words.slice(0, 2), words[0])) {
      const middle = words.slice(skipped, Math.max(0, words.length - dropped));
      // What is left of "County Road E" and "Avenue N" is no name.
      const lettered = dropped === 1 && words.at(-1).length === 1;
      if (middle.length === 0 || (lettered && routeKind(middle) === 'county')) continue;
      for (const split of splitsOfMiddle(middle)) splits.push({ before, after, ...split });
    }
  }
  if (splits.length > 0 || words.length === 0) return splits;
  return [{ before: '', core: coreOf(words), suffix: '', after: '' }];
}

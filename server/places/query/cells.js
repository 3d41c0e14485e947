import { splitWords } from '../names/words.js';
import { PLAIN_SUFFIX, tidy } from './tidy.js';

/**
 * A text as words. A cell is what lies between two commas, tabs, line breaks or the like.
 * @typedef {object} Cells
 * @property {string[]} words
 * @property {Set<number>} breaks the place of each cell's first word, and the end of the text
 * @property {Set<number>} colons those breaks that follow a colon
 * @property {Set<number>} stops those that are stronger than a comma and a space
 * @property {{ date?: string, claim?: string, at: number, startsCell: boolean }[]} facts as typed
 */

const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\b\.?`;
const DAY = String.raw`\d\d?(?:st|nd|rd|th)?`;
// The 2015 of "May 5, 2015 Oak Ave" is a house.
const YEAR = String.raw`(?:(?:19|20)\d\d|'\d\d)(?! (?!at |on |in )(?:\d*[a-z]+ ){1,3}${PLAIN_SUFFIX}\b)`;
const DATE = [
  String.raw`\d\d?(?<sign>[/.-])\d\d?\k<sign>\d{2,4}`,
  String.raw`\d{4}[/.-]\d\d?[/.-]\d\d?(?:T[\d:.]+(?:Z|[+-][\d:]+)?)?`,
  String.raw`(?:${MONTH} ${DAY}|${DAY} (?:of )?${MONTH}),? ${YEAR}|\d\d?-${MONTH}-\d{2,4}`,
  String.raw`(?<=(?:dol|date|loss)\W{1,3})\d{8}`,
  // With no year it is no answer, but neither is it a house.
  String.raw`(?!1/2)\d\d?/\d\d?|${MONTH} ${DAY}(?! (?:[a-z]+ ){0,2}${PLAIN_SUFFIX}\b)`,
].join('|');
const CLAIM_LABEL = String.raw`(?:claim|clm)(?:[ _]?(?:(?:number|num|nbr|no|id|ref)\b|#)[\s,]?)?(?: is\b)?[ ."*:=#]*(?<!\w)(?:- |(?<=:)[\s,]+)?`;
const CLAIM = String.raw`(?!\d\d?/\d)(?=[a-z-]{0,9}\d)[a-z\d][a-z\d-]{1,38}[a-z\d]`;
const FACT = new RegExp(
  String.raw`\b(?:(?<date>${DATE})|${CLAIM_LABEL}(?<claim>${CLAIM}))\b`,
  'gi',
);
const HINT = /\((if|optional|required|no|include)\b[^()\d]{0,60}\)(?= ?:)/gi;
const STOP = /(?=[:=;\n\r\t]|,\S)/;
const MAY_BE_HOUSE = /^\d{1,6}$/;

export const overlap = (one, other) => one.start < other.end && other.start < one.end;

/** The last few words before a place in the text, within their cell. */
export function wordsBefore({ words, breaks }, end, most) {
  let start = Math.max(0, end - 1);
  while (!breaks.has(start) && start > end - most) start -= 1;
  return words.slice(start, end);
}

/** @returns {Cells} dates and claim numbers are lifted out whole, since their signs matter */
export function splitCells(typed) {
  const text = typed.replace(HINT, '').replace(/[^\S\n\r\t]+/g, ' ');
  const [words, facts] = [[], []];
  const [breaks, colons, stops] = [new Set([0]), new Set(), new Set()];

  function add(piece) {
    for (const run of tidy(piece).split(STOP)) {
      if (/^[:=]/.test(run)) colons.add(words.length);
      stops.add(words.length);
      const split = splitWords(run);
      for (const at of [0, ...split.breaks]) breaks.add(words.length + at);
      words.push(...split.words);
    }
  }

  let done = 0;
  for (const { 0: whole, index, groups } of text.matchAll(FACT)) {
    add(text.slice(done, index));
    facts.push({ ...groups, at: words.length, startsCell: breaks.has(words.length) });
    done = MAY_BE_HOUSE.test(groups.claim) ? index : index + whole.length;
  }
  add(text.slice(done));
  breaks.add(words.length);
  return { words, breaks, colons, stops, facts };
}

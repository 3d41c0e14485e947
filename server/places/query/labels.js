// What each word is, apart from the places: a form's label, a unit, a house number or a filler.
import { houseAt } from '../names/house.js';
import { wordsBefore } from './cells.js';
import { UNIT_WORD, unitAt } from './units.js';
import { FILLER, REFERENCES, isProse } from './vocabulary.js';

const WHOSE = `property|loss|job|site|service|risk|mailing|billing|shipping|insureds?|customer|home|physical|situs|location|address|of`;
const PART = `(street )?(address|addr)( line)?( [12])?|(street|line) [12]$|street|location|city|town|(state )?(province|region)|state|(zip |postal |post )+code|zip|zipcode|county|country|unit|apt|suite`;
const LABEL = new RegExp(`(^| )((${WHOSE}) )*(${PART})$`);
const MOST_LABEL_WORDS = 5;

/** Where the label of an address's field starts, if one ends a cell at `end`. */
function labelStart(cells, end) {
  const { words, breaks, colons } = cells;
  const label = LABEL.exec(wordsBefore(cells, end, MOST_LABEL_WORDS).join(' '))?.[0].trim();
  if (!label) return end;
  const start = end - label.split(' ').length;
  // "412 Maple Street: a leak" and "Oklahoma City: 412 Maple St" have no label.
  const endsName = label === (/^\d/.test(words[end]) ? 'city' : 'street');
  return !endsName && (breaks.has(start) || colons.has(end)) ? start : end;
}

/** Whether the words before a number say that it is something else: "Claim 88123", "Policy # 5521". */
export function isReference({ words, breaks, colons }, at) {
  if (breaks.has(at) && !colons.has(at)) return false;
  const before = /^(#|no|num|is)$/.test(words[at - 1]) ? at - 2 : at - 1;
  return REFERENCES.has(words[before]) && !/^(zip|post|postal)$/.test(words[before - 1]);
}

/** Running counts of the words that would part two spans, so that any gap is measured at once. */
function gapMeter(words, isFree) {
  const [all, prose] = [[0], [0]];
  words.forEach((word, at) => {
    all.push(all[at] + !isFree[at]);
    prose.push(prose[at] + (!isFree[at] && isProse(word)));
  });
  return (from, to) => ({ words: all[to] - all[from], prose: prose[to] - prose[from] });
}

/**
 * @typedef {object} Labels
 * @property {boolean[]} isLabel for each word, whether it names a field of an address
 * @property {{ start: number, end: number, name: string, isWorded: boolean }[]} units
 * @property {import('../names/house.js').House[]} houses every number that may be one
 * @property {(from: number, to: number) => { words: number, prose: number }} gap the words between
 *   two places, leaving out labels, units, boxes and fillers
 */

/** @returns {Labels} */
export function labelWords(cells) {
  const { words, breaks } = cells;
  const isLabel = words.map(() => false);
  for (const end of breaks) if (end > 0) isLabel.fill(true, labelStart(cells, end), end);

  const [units, houses] = [[], []];
  words.forEach((word, at) => {
    const unit = !(at < units.at(-1)?.end) && unitAt(cells, at);
    if (unit && !isLabel[unit.end - 1]) units.push(unit);
    const house = !(at < houses.at(-1)?.end) && !isLabel[at] && houseAt(cells, at);
    if (house) houses.push(house);
  });

  const isFree = words.map((word, at) => isLabel[at] || FILLER.has(word));
  const boxes = houses.filter(({ numbers }) => numbers.length === 0);
  for (const { start, end } of [...units, ...boxes]) isFree.fill(true, start, end);
  return { isLabel, units, houses, gap: gapMeter(words, isFree) };
}

export const isNoName = ({ words, isLabel }, at) =>
  isLabel[at] || isProse(words[at]) || UNIT_WORD.test(words[at]) || /^\d|^usa?$/.test(words[at]);

/** Whether a name that stops before this word is plainly over. */
export const isBoundary = (text, at) => text.breaks.has(at) || isNoName(text, at);

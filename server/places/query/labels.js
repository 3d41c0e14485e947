// What each word is, apart from the places: a form's label, a unit, a house number or a filler.
import { houseAt } from '../names/house.js';
import { withDigits } from '../names/numberWords.js';
import { routeKind } from '../names/routes.js';
import { DIRECTIONS, isStreetWord } from '../names/words.js';
import { FILLER, REFERENCES, isProse } from './vocabulary.js';

const WHOSE = `property|loss|job|site|service|risk|mailing|billing|shipping|insureds?|customer|home|physical|situs|location|address|of`;
const PART = `(street )?(address|addr)( line)?( [12])?|(street|line) [12]$|street|location|city|town|(state )?(province|region)|state|(zip |postal |post )+code|zip|zipcode|county|country|unit|apt|suite`;
const LABEL = new RegExp(`(^| )((${WHOSE}) )*(${PART})$`);
const MOST_LABEL_WORDS = 5;

const UNIT_WORD =
  /^(#|apt|apartment|appt|unit|ste|suite|bldg|building|rm|room|lot|trlr|trailer|spc|space|dept|ofc|ph|pmb|no|number)$/;
const FLOOR = /^(fl|flr|floor)$/;
const WHOLE_UNIT = /^(penthouse|bsmt|basement|rear|front|frnt|upper|uppr|lower|lowr)$/;
const UNIT_NAME = /^([a-z]?\d{1,4}[a-z]?|\d+-\d+|[a-z])$/;

/** Where the label of an address's field starts, if one ends a cell at `end`. */
function labelStart({ words, breaks, colons }, end) {
  let from = end - 1;
  while (!breaks.has(from) && from > end - MOST_LABEL_WORDS) from -= 1;
  const label = LABEL.exec(words.slice(from, end).join(' '))?.[0].trim();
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

/** "Apt 3E", "# 3 E", "2nd Floor", "Rear", or after a street just "3E". */
function unitAt(cells, start) {
  const { words, breaks, colons } = cells;
  const unit = (end, name, isWorded) => ({ start, end, name: name.toUpperCase(), isWorded });
  const [first, second = ''] = words.slice(start, start + 2);
  if (FLOOR.test(first) || /^(flr|floor)$/.test(second)) {
    const [floor] = withDigits([FLOOR.test(first) ? second : first]);
    if (/^\d\d?$/.test(floor)) return unit(start + 2, `floor ${floor}`, true);
  }
  const goesOn = (at) => !breaks.has(at) || colons.has(at);
  let at = start;
  while (at < start + 3 && UNIT_WORD.test(words[at]) && goesOn(at + 1)) at += 1;
  if (WHOLE_UNIT.test(words[at]) && !isProse(words[at + 1]))
    return unit(at + 1, words[at], at > start);
  if (!UNIT_NAME.test(words[at])) return undefined;
  if (at === start) {
    const followsStreet = isStreetWord(words[at - 1]) && !breaks.has(at);
    const isWord = DIRECTIONS.has(first) || isProse(first) || (isProse(second) && goesOn(at + 1));
    return followsStreet && !isWord ? unit(at + 1, first, false) : undefined;
  }
  // "Job # 7" and "Route # 77".
  const numbersAnother =
    REFERENCES.has(words[start - 1]) || routeKind([words[start - 1]]) === 'highway';
  if (/^(#|no|number)$/.test(first) && numbersAnother && !breaks.has(start)) return undefined;
  const pair = words.slice(at, at + 2);
  const isPair = /^(\d+ [a-d]|[a-z] \d{1,3})$/.test(pair.join(' ')) && !breaks.has(at + 1);
  return isPair ? unit(at + 2, pair.join(''), true) : unit(at + 1, words[at], true);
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

/** Whether a name that stops before this word is plainly over. */
export const isBoundary = ({ words, breaks, isLabel }, at) =>
  breaks.has(at) ||
  isLabel[at] ||
  isProse(words[at]) ||
  UNIT_WORD.test(words[at]) ||
  /^\d|^usa?$/.test(words[at]);

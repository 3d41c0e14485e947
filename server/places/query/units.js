import { withDigits } from '../names/numberWords.js';
import { routeKind } from '../names/routes.js';
import { DIRECTIONS, isStreetWord } from '../names/words.js';
import { overlap } from './cells.js';
import { NUMBER_SIGNS, REFERENCES, isProse } from './vocabulary.js';

export const UNIT_WORD =
  /^(#|apt|apartment|appt|unit|ste|suite|bldg|building|rm|room|lot|trlr|trailer|spc|space|dept|ofc|ph|pmb|no|number)$/;
const FLOOR = /^(fl|flr|floor)$/;
const WHOLE_UNIT = /^(penthouse|bsmt|basement|rear|front|frnt|upper|uppr|lower|lowr)$/;
const UNIT_NAME = /^([a-z]?\d{1,4}[a-z]?|\d+-\d+|[a-z])$/;

/** "Apt 3E", "# 3 E", "2nd Floor", "Rear", or after a street just "3E". */
export function unitAt(cells, start) {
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
  if (NUMBER_SIGNS.has(first) && numbersAnother && !breaks.has(start)) return undefined;
  const pair = words.slice(at, at + 2);
  const isPair = /^(\d+ [a-d]|[a-z] \d{1,3})$/.test(pair.join(' ')) && !breaks.has(at + 1);
  return isPair ? unit(at + 2, pair.join(''), true) : unit(at + 1, words[at], true);
}

/** A reading's unit: one beside its street or town, or for a text's only house an Apt anywhere. */
export function unitOf({ words, breaks, colons, gap, units }, reading, isOnlyHouse) {
  const { locality } = reading;
  const isOwn = (unit) => {
    const word = words[unit.start];
    if ([reading, ...locality.parts].some((span) => overlap(unit, span))) return false;
    if (!unit.isWorded)
      return unit.start === reading.end && (breaks.has(unit.end) || unit.end === locality.start);
    if (isOnlyHouse && (/^ap/.test(word) || (word === 'unit' && colons.has(unit.end - 1))))
      return true;
    if (unit.start < reading.start)
      return !NUMBER_SIGNS.has(word) && gap(unit.end, reading.start).words === 0;
    return [reading, locality].some(
      ({ end }) => end <= unit.start && gap(end, unit.start).words === 0,
    );
  };
  return [...new Set(units.filter(isOwn).map(({ name }) => name))].join('-');
}

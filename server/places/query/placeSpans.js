// Every run of words that may name a ZIP, state, county or town. They overlap freely.
import { STATE_BY_CODE } from '../../../core/states.js';
import { EXACT } from '../gazetteer/nameIndex.js';
import { matchTowns } from '../gazetteer/townMatch.js';
import { statesBefore } from '../names/states.js';
import { isPlainSuffix } from '../names/streetName.js';
import { DIRECTIONS, inFull } from '../names/words.js';
import { isBoundary, isNoName, isReference } from './labels.js';
import { NAMES, isProse } from './vocabulary.js';

/**
 * @typedef {object} PlaceSpan
 * @property {'town' | 'county' | 'state' | 'zip'} kind
 * @property {number} start
 * @property {number} end
 * @property {{ place: object, quality: number, weight: number }[]} [towns] the likeliest first
 * @property {object[]} [counties]
 * @property {string[]} [states] several while the state is half typed
 * @property {object} [zip] absent for five digits that are no known ZIP
 * @property {boolean} [needsOthers] it means nothing unless another part bears it out
 * @property {object} [faults] as in costs.js
 */

const ZIP = /^(\d{5})(-\d{1,4}|\d{4})?$/;
/** Of Puerto Rico and the Virgin Islands, Hawaii and the Pacific, and Alaska. */
const UNCOVERED_ZIP = /^(00[6-9]|96[7-9]|99[5-9])\d\d\b/;
const COUNTY = /^(county|parish|co|cnty|cty)$/;
const EVERYDAY = /^(in|or|me|hi)$/;
const ARTICLE = /^(the|an?|my|our|your|his|her|their)$/;
const MOST_NAME_WORDS = 5;
const MOST_NAMESAKES = 60;
const MOST_LOOSE_ENDS = 8;
const SHORTEST_SHORTENED = 7;

function zipsIn(text) {
  return text.words.flatMap((word, start) => {
    const code = ZIP.exec(word)?.[1];
    if (!code) return [];
    const zip = text.gazetteer.zipWithCode(code);
    // ID is Idaho too.
    if (isReference(text, start) && zip?.state.toLowerCase() !== text.words[start - 1]) return [];
    return { kind: 'zip', start, end: start + 1, zip, needsOthers: !zip };
  });
}

function statesIn(text) {
  const { words, breaks, stops } = text;
  return words.flatMap((word, at) => {
    const end = at + 1;
    // It binds as Alaska does, and so finds nothing.
    if (UNCOVERED_ZIP.test(word) && !stops.has(at) && breaks.has(end) && !isReference(text, at))
      return { kind: 'state', start: at, end, states: ['AK'], faults: {} };
    const isLast = end === words.length;
    const beforeZip = ZIP.test(words[end]);
    const stateMayBeWord = EVERYDAY.test(word) && !beforeZip && !breaks.has(end);
    const isFirstName = NAMES.has(word) && stops.has(at) && !isBoundary(text, end);
    const startsTown = words[end] === 'city' && word.length > 2 && !isBoundary(text, end);
    if (isFirstName || startsTown || (stateMayBeWord && ARTICLE.test(words[end]))) return [];
    const named = statesBefore(words, end, isLast || (beforeZip && word.length > 2));
    return named
      .filter(({ start }) => start === at || !breaks.has(at))
      .map((state) => ({
        kind: 'state',
        ...state,
        needsOthers: !state.isWhole || EVERYDAY.test(word),
        faults: { stateMayBeWord },
      }));
  });
}

/** The towns and counties whose whole names start at this word. */
function namedAt({ gazetteer, words, breaks, near }, start) {
  const spans = [];
  let key = '';
  for (let end = start + 1; end <= start + MOST_NAME_WORDS; end += 1) {
    key += inFull(words[end - 1]);
    const next = breaks.has(end) ? '' : words.slice(end, end + 2).join(' ');
    const counties = gazetteer.countiesNamed(key);
    if (counties) {
      const bareCounty = !next || !COUNTY.test(words[end]);
      const needsOthers = bareCounty || words[end] === 'co';
      const span = { start, end: bareCounty ? end : end + 1, faults: { bareCounty } };
      spans.push({ kind: 'county', ...span, counties, needsOthers });
    }
    if (gazetteer.townIndex.named(key)?.length > 0) {
      const name = words.slice(start, end);
      const towns = matchTowns(gazetteer, [{ words: name }], near, MOST_NAMESAKES);
      const township = /^(charter )?(township|twp)\b/.exec(next)?.[0].split(' ').length ?? 0;
      // There are towns called North East and Boulevard.
      const needsOthers = name.every(
        (word) => DIRECTIONS.has(word) || isPlainSuffix(word) || isProse(word),
      );
      spans.push({
        kind: 'town',
        start,
        end: end + township,
        towns,
        needsOthers,
        faults: { township },
      });
    }
    if (!next) break;
  }
  return spans;
}

/** Towns with a slip in them before a state or a ZIP, and half-typed ones at the end of the text. */
function looselyNamedBefore(text, { start: end, states, zip }, endsInState) {
  const { gazetteer, words, breaks, near } = text;
  const open = end === words.length;
  const spans = [];
  for (let start = end - 1; start >= Math.max(0, end - MOST_NAME_WORDS); start -= 1) {
    const name = words.slice(start, end);
    const letters = name.join('').length;
    if (isNoName(text, start) && !(open && name.length === 1 && letters < 4)) break;
    // Even before a state, a long beginning will do: "Hillsboro NH" for Hillsborough.
    const started = open || letters >= SHORTEST_SHORTENED;
    const lookup = { words: name, states: zip ? [zip.state] : states, open, started, endsInState };
    const matches = matchTowns(gazetteer, [lookup], zip ?? near);
    // "Saint Paul" does not go on to Saint Paul Park, though "Gulf" may to Gulf Breeze.
    const towns = matches.filter(
      ({ quality, weight }) =>
        quality !== EXACT &&
        (quality === matches[0].quality || (open && weight > matches[0].weight)),
    );
    if (towns.length > 0 && (open || letters > 2))
      spans.push({
        kind: 'town',
        start,
        end,
        towns,
        needsOthers: !open,
        faults: { fewLetters: letters < 3 },
      });
    if (breaks.has(start)) break;
  }
  return spans;
}

/** "Houston, AK 99694" and "Houston, 99694" are none of the Houstons that we have. */
function isUncovered({ words, stops }, { end }, states) {
  const state = states.find(({ start, isWhole }) => isWhole && start === end);
  const at = state && !STATE_BY_CODE.has(state.states[0]) ? state.end : end;
  return UNCOVERED_ZIP.test(words[at]) && !stops.has(at);
}

/** @returns {PlaceSpan[]} in the order of the text */
export function placeSpansIn(text) {
  const { words, isLabel } = text;
  const [zips, states] = [zipsIn(text), statesIn(text)];
  const binding = [
    ...zips.filter(({ zip }) => zip),
    ...states.filter(({ faults }) => !faults.stateMayBeWord),
  ];
  const endsInState = states.some(({ end, isWhole }) => isWhole && end === words.length);
  return [
    ...words.flatMap((word, at) => namedAt(text, at)),
    ...binding.slice(0, MOST_LOOSE_ENDS).flatMap((span) => looselyNamedBefore(text, span)),
    ...looselyNamedBefore(text, { start: words.length }, endsInState),
    ...states,
    ...zips,
  ]
    .filter(({ start, end }) => !isLabel[start] && !isLabel[end - 1])
    .filter((span) => span.kind !== 'town' || !isUncovered(text, span, states))
    .sort((a, b) => a.start - b.start);
}

import { STATES } from '../../../core/states.js';
import { isStreetWord, oneEditApart } from '../names/words.js';

// Known so that they bind like any state, and find nothing.
const NOT_COVERED = [
  { code: 'AK', name: 'Alaska' },
  { code: 'HI', name: 'Hawaii' },
  { code: 'PR', name: 'Puerto Rico' },
  { code: 'GU', name: 'Guam' },
  { code: 'VI', name: 'Virgin Islands' },
];
const SHORT_NAMES = {
  calif: 'CA',
  fla: 'FL',
  kans: 'KS',
  penna: 'PA',
  wva: 'WV',
  ndak: 'ND',
  sdak: 'SD',
  nmex: 'NM',
};

const STATE_NAMES = [...STATES, ...NOT_COVERED].map(({ code, name }) => [
  name.toLowerCase().replaceAll(' ', ''),
  code,
]);
const WHOLE_STATES = new Map(
  [
    ...STATE_NAMES,
    ...STATE_NAMES.map(([, code]) => [code.toLowerCase(), code]),
    ...Object.entries(SHORT_NAMES),
  ].map(([spelling, code]) => [spelling, [code]]),
);
const STARTED_STATES = new Map();
for (const [spelling, [code]] of WHOLE_STATES) {
  for (let length = 1; length < spelling.length; length += 1) {
    const start = spelling.slice(0, length);
    STARTED_STATES.set(start, [...new Set(STARTED_STATES.get(start)).add(code)]);
  }
}

const ZIP = /^(\d{5})(-?\d{1,4})?$/;
const COUNTRY = /^(usa?|unitedstates(ofamerica)?)$/;
const MOST_STATE_WORDS = 3;

export const stateCodeOf = (word) => WHOLE_STATES.get(word)?.[0];

/** The state whose name or code starts at this word, the longest first. */
export function stateAt(words, at) {
  let found;
  for (
    let end = at + 1, text = '';
    end <= Math.min(words.length, at + MOST_STATE_WORDS);
    end += 1
  ) {
    text += words[end - 1];
    if (WHOLE_STATES.has(text))
      found = { code: stateCodeOf(text), words: words.slice(at, end), end };
    if (!STARTED_STATES.has(text)) break;
  }
  return found;
}

export const zipOf = (word) => ZIP.exec(word)?.[1];

function misspelledState(text) {
  const found = text.length >= 4 && STATE_NAMES.find(([name]) => oneEditApart(text, name));
  return found ? [found[1]] : undefined;
}

function endBeforeCountry(words) {
  for (let at = Math.max(1, words.length - 4); at < words.length; at += 1) {
    if (words[at][0] !== 'u') continue;
    const text = words.slice(at).join('');
    const started = 'unitedstatesofamerica'.startsWith(text) && ZIP.test(words[at - 1]);
    if (started || (COUNTRY.test(text) && !/^\d{1,4}$/.test(words[at - 1]))) return at;
  }
  return words.length;
}

function stateEndings(words, end, zip, open) {
  const endings = [];
  let text = '';
  for (let at = end - 1; at >= Math.max(zip ? 0 : 1, end - MOST_STATE_WORDS); at -= 1) {
    text = words[at] + text;
    const whole = WHOLE_STATES.get(text);
    const states = whole ?? STARTED_STATES.get(text) ?? misspelledState(text);
    if (states && (whole || open || text.length > 2)) {
      const mayBeStreet = at === end - 1 && isStreetWord(text);
      endings.push({ end: at, zip, open: false, states, wholeState: Boolean(whole), mayBeStreet });
    }
  }
  return endings;
}

/**
 * Where the ZIP, state and country at the end of a query may begin.
 * @typedef {object} Ending
 * @property {number} end the number of words before it
 * @property {string} [zip]
 * @property {string[]} [states] several while the state is half typed
 * @property {boolean} [wholeState]
 * @property {boolean} [mayBeStreet] the state is also a suffix or a direction
 * @property {boolean} [endsInState] this reading takes for part of a name what could be a state
 * @property {boolean} open nothing follows the words before it, so the last may be half typed
 */

/**
 * Every way to read the end of a query, since "Ct" and "NE" may or may not be states.
 * @param {(at: number) => boolean} [mayBeZip] false for five digits that are something else
 * @returns {Ending[]}
 */
export function readEndings(words, mayBeZip = () => true) {
  let end = endBeforeCountry(words);
  if (end > 1 && /^\d{1,4}$/.test(words[end - 1]) && ZIP.test(words[end - 2])) end -= 1;
  const zip = end > 0 && mayBeZip(end - 1) ? zipOf(words[end - 1]) : undefined;
  if (zip) end -= 1;
  const open = end === words.length;
  // Too few digits for a ZIP, after a state: one that is being typed, or has lost its zero.
  const startedZip = !zip && /^\d{1,4}$/.test(words[end - 1]);
  const withState = stateEndings(words, end - Number(startedZip), zip, open && !startedZip);
  const endsInState = withState.some(({ wholeState }) => wholeState);
  return [...withState, { end, zip, open, states: undefined, wholeState: false, endsInState }];
}

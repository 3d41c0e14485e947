import { STATES } from '../../../core/states.js';
import { oneEditApart } from './words.js';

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

const MOST_WORDS = 3;

export const stateCodeOf = (word) => WHOLE_STATES.get(word)?.[0];

const FULL_NAMES = STATE_NAMES.map(([name]) => name);
const misspelledState = (text) =>
  text.length >= 4 && WHOLE_STATES.get(FULL_NAMES.find((name) => oneEditApart(text, name)));

/**
 * The states that the words before `end` may name.
 * @param {boolean} isLoose the name may be half typed or misspelled
 * @returns {{ start: number, end: number, states: string[], isWhole: boolean }[]}
 */
export function statesBefore(words, end, isLoose) {
  const found = [];
  let text = '';
  for (let start = end - 1; start >= Math.max(0, end - MOST_WORDS); start -= 1) {
    text = words[start] + text;
    const whole = WHOLE_STATES.get(text);
    const states = whole ?? (isLoose && (STARTED_STATES.get(text) ?? misspelledState(text)));
    if (states) found.push({ start, end, states, isWhole: Boolean(whole) });
  }
  return found;
}

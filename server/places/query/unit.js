import { DIRECTIONS } from '../names/words.js';

const UNIT_WORDS = new Set(
  `# apt apartment appt unit ste suite bldg building fl flr floor rm room lot trlr trailer spc space
  dept office ofc ph penthouse bsmt basement rear front frnt upper uppr lower lowr po box pmb no`.split(
    /\s+/,
  ),
);
const UNIT_NAME = /\d|^[a-z]{1,2}$/;

export const isUnitWord = (word) => UNIT_WORDS.has(word);

/** Whether the words are a unit and nothing else: "Apt 3E", "Bldg C Suite 200", "2nd Floor", "3E". */
export function isUnit(words) {
  if (words.some(isUnitWord)) {
    // A lone "No" is North, and "FL" a state.
    if (words.length === 1) return !/^(no|fl)$/.test(words[0]);
    const isName = (word, at) =>
      /\d|^(first|second|third)$/.test(word) ||
      (UNIT_NAME.test(word) && at > 0 && (isUnitWord(words[at - 1]) || word.length === 1));
    return words.every((word, at) => isUnitWord(word) || isName(word, at));
  }
  return (
    words.length === 1 && /^(\d{1,4}[a-z]?|[a-z]\d*)$/.test(words[0]) && !DIRECTIONS.has(words[0])
  );
}

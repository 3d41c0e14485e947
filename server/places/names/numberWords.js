const numbered = (list, first, step) =>
  list.split(' ').map((word, at) => [word, first + at * step]);

export const ORDINALS = new Map([
  ...numbered('first second third fourth fifth sixth seventh eighth ninth tenth', 1, 1),
  ...numbered('eleventh twelfth thirteenth fourteenth fifteenth sixteenth', 11, 1),
  ...numbered('seventeenth eighteenth nineteenth', 17, 1),
  ...numbered('twentieth thirtieth fortieth fiftieth sixtieth seventieth', 20, 10),
  ...numbered('eightieth ninetieth hundredth', 80, 10),
]);

const NUMBERS = new Map([
  ...ORDINALS,
  ...numbered('one two three four five six seven eight nine ten eleven twelve thirteen', 1, 1),
  ...numbered('fourteen fifteen sixteen seventeen eighteen nineteen', 14, 1),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
]);

const ORDINAL_ENDING = /(?<=^\d+)(st|nd|rd|th)$/;

/** Whether the word is a number that can have no more digits: "5th", unlike "5". */
export const isOrdinal = (word) => ORDINALS.has(word) || ORDINAL_ENDING.test(word);

function joined(earlier, value) {
  if (earlier === 1 && value === 100) return 100;
  const fits =
    earlier % 100 === 0 ? value < 100 : earlier % 10 === 0 && earlier >= 20 && value < 10;
  return fits ? earlier + value : undefined;
}

/** "Twenty Fifth", "25th" and "25 th" differ only in spelling: each number becomes bare digits. */
export function withDigits(words) {
  const result = [];
  let spelled;
  for (const word of words) {
    const value = NUMBERS.get(word);
    const sum = spelled && value && joined(spelled, value);
    if (spelled === 100 && word === 'and') continue;
    spelled = sum || value;
    if (sum) result.pop();
    if (spelled) result.push(String(spelled));
    else if (word === '1/2') result.push('half');
    else if (!(/^(th|nd)$/.test(word) && /^\d/.test(result.at(-1))))
      result.push(word.replace(ORDINAL_ENDING, ''));
  }
  return result;
}

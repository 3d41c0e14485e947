// Text that is typed or pasted around an address, and that the tables know nothing of.

const CLUTTER = [
  // As a twin's label ends: "(another block, 0.4 mi NE)".
  [/(?<=\w) \([^()]*\) *$/, ''],
  // A phone number.
  [/(?<=\S[\s,;]+)(\(\d{3}\) ?|\d{3}[-.])\d{3}[-.]\d{4}\s*$/, ''],
  // "11,500 Zea St".
  [/^(\s*\d{1,2}),(\d{3}) (?=\S)/, '$1$2 '],
  // "73069 1234".
  [/^\s*(\d{5}) \d{4}\s*$/, '$1'],
];

export const withoutClutter = (text) =>
  CLUTTER.reduce((left, [pattern, kept]) => left.replace(pattern, kept), text);

/**
 * Each of these can also be part of a name, so it is tried only when the text as typed falls
 * short. What is found after a `guess` is left for the user to confirm.
 */
const REWORDINGS = [
  // As map sites write it: "Norman, Cleveland County, Oklahoma".
  { pattern: /,[^,\d]+ (county|parish)\s*(?=,|$)/i },
  { pattern: /(?<=[, ])(city|town|village|borough) of /i },
  { pattern: /(?<=[\w.]),? (?<!washington,? )d\.?c\.?\s*$/i, put: ', Washington DC' },
  { pattern: /^\s*(#|no\b\.?)\s*(?=\d+ [a-z])/i },
  { pattern: /^\s*(p\.? ?o\.? )?box \d+\s*[,\n]\s*(?=\d+ [a-z])/i },
  { pattern: /(?<=[a-z.]) in (?=[a-z]{2})/i, put: ', ' },
  // A township need not be the town of the same name.
  { pattern: /(?<=[a-z]) (charter )?(township|twp\.?)(?=,|\s*$| [a-z])/i, guess: true },
  // "400 block of Maple St", "412 & 414 Maple St".
  { pattern: /(?<=^\s*\d+)( (block|blk)( of)?| ?(&|and|\/) ?\d{2,})(?= )/i, guess: true },
];

/** @returns {{ text: string, guess: boolean } | undefined} undefined if there is nothing to reword */
export function reworded(typed) {
  const fitting = REWORDINGS.filter(({ pattern }) => pattern.test(typed));
  if (fitting.length === 0) return undefined;
  return {
    text: fitting.reduce((text, { pattern, put = '' }) => text.replace(pattern, put), typed),
    guess: fitting.some(({ guess }) => guess),
  };
}

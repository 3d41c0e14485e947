// The shape of a paste. Only the server reads the addresses in it.

export const linesOf = (text) => text.split(/\r\n|[\n\r\u2028\u2029]/);

const HOUSE = String.raw`\d{1,6}[a-z]?(?: 1/2)?\s+(?:[a-z]|\d+(?:st|nd|rd|th)\b)`;
// Not the end of a date, a time, a sum or a phone number.
const ANYWHERE = new RegExp(String.raw`(?:^|[\s,;|"(])${HOUSE}`, 'i');
const OPENING_A_CELL = new RegExp(
  String.raw`(?:^|[\t,;|"*•–—]|(?:^|\s)-|^\d+[.)])\s{0,9}${HOUSE}`,
  'i',
);
const STREET_OR_ZIP =
  /[a-z] (?:st|ave?|rd|dr|ln|blvd|ct|cir|pl|ter|trl|way|hwy|pkwy|street|avenue|road|drive|lane|court)\b|\b\d{5}\b/i;
const POINT = /\d\d\.\d{3,}[\s,;|]{1,3}-\d{2,3}\.\d{3}/;

/** Whether something in it looks like a house number and its street, or like coordinates. */
export const mayHoldHouse = (text) => ANYWHERE.test(text) || POINT.test(text);

export const isLikeAddress = (line) =>
  (ANYWHERE.test(line) && STREET_OR_ZIP.test(line)) || POINT.test(line);

/** A form can name a house, a mailing address and an agent's. */
const MOST_IN_A_MESSAGE = 3;

/** Whether a paste is a list of addresses. A message or a form is one search, whatever it names. */
export function isList(text) {
  const lines = linesOf(text).filter((line) => line.trim());
  const rows = lines.filter(isLikeAddress);
  if (rows.length > MOST_IN_A_MESSAGE) return true;
  if (rows.length < 2 || !rows.every((row) => OPENING_A_CELL.test(row))) return false;
  // Two are a list only alone or under a header: with more around them, one is a signature.
  const isHeaded =
    lines.length === 3 && /[\t,;|]\s*\S|^\W*address/i.test(lines[0]) && lines[0] !== rows[0];
  return rows.length > 2 || lines.length === 2 || isHeaded;
}

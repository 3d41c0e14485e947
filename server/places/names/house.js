/**
 * A house number is counted within its series: 3456 in "n12w" for Wisconsin's N12 W3456, 15 in
 * "72-" for Queens' 72-15, and most often in ''.
 * @typedef {{ series: string, number: number }} HouseNumber
 *
 * @typedef {object} House
 * @property {string} text as a label shows it
 * @property {HouseNumber[]} numbers what it may mean; none for a PO box
 * @property {boolean} [isGuess] it stands for a block, or is the first of two
 * @property {number} start
 * @property {number} end the place of the word after it
 */

const NUMBER = /^(\d{1,4}-|[nsew]\d{1,4}[nsew]|\d{1,3}[nsew]|[a-z]{1,2})?(\d{1,7})[a-z]?$/;
const GRID_HALF = /^[nsew]\d+$/;
const BOX =
  /^(?:(?:po|p o|post office|(?:rr|hc|rural route) \d+) ?)?(?:box|pob) (?:# )?\d+[a-z]?\b/;
const STARTS_BOX = /^(p|pob?|pobox|post|box|rr|hc|rural)$/;
const WIDEST_SPAN = 50;

/** @returns {HouseNumber} for any text that ends in digits, as the Census ranges do */
export function splitHouseNumber(text) {
  const [, series, digits] = /^(.*?)(\d{1,7})$/.exec(text.toLowerCase().replaceAll(' ', '')) ?? [];
  return digits && { series, number: Number(digits) };
}

function meanings(series, digits) {
  const number = Number(digits);
  const first = parseInt(series, 10);
  if (series.endsWith('-')) {
    // "412-414" is one building with two numbers, and "412-2" a unit of 412.
    const plain = digits.length === 1 || (number > first && number - first <= WIDEST_SPAN);
    return [{ series, number }, ...(plain ? [{ series: '', number: first }] : [])];
  }
  const hyphenated = { series: `${digits.slice(0, -2)}-`, number: number % 100 };
  return [{ series, number }, ...(!series && digits.length > 2 ? [hyphenated] : [])];
}

function boxText(typed) {
  const [box, route] = typed
    .toUpperCase()
    .match(/\d+[A-Z]?\b/g)
    .reverse();
  return `${route ? `${typed.startsWith('hc') ? 'HC' : 'RR'} ${route}` : 'PO'} Box ${box}`;
}

/** How many words after a number widen it: "400 block of", "412 and 414". */
function wideningLength(number, [first, second]) {
  if (/^(block|blk)$/.test(first)) return second === 'of' ? 2 : 1;
  const isNeighbor = second > number && second - number <= WIDEST_SPAN;
  return /^(and|or|to)$/.test(first) && isNeighbor ? 2 : 0;
}

/** @returns {House | null} the house or PO box that may start at this word */
export function houseAt({ words, breaks }, at) {
  const box = STARTS_BOX.test(words[at]) && BOX.exec(words.slice(at, at + 6).join(' '));
  if (box)
    return { text: boxText(box[0]), numbers: [], start: at, end: at + box[0].split(' ').length };
  const taken = GRID_HALF.test(words[at]) && GRID_HALF.test(words[at + 1]) ? 2 : 1;
  const typed = taken === 2 ? words[at] + words[at + 1] : words[at];
  const found = NUMBER.exec(typed === 'one' ? '1' : typed);
  if (!found) return null;
  const half = words[at + taken] === '1/2';
  const end = at + taken + Number(half);
  const widening = breaks.has(end) ? 0 : wideningLength(Number(typed), words.slice(end, end + 2));
  return {
    text: found[0].toUpperCase() + (half ? ' 1/2' : ''),
    numbers: meanings(found[1] ?? '', found[2]),
    isGuess: widening > 0,
    start: at,
    end: end + widening,
  };
}

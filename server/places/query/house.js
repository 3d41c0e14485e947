import { routeKind } from './routes.js';
import { isPlainSuffix } from './streetName.js';
import { isUnitWord } from './unit.js';

/**
 * A house number is counted within its series: 3456 in "n12w" for Wisconsin's N12 W3456, 15 in
 * "72-" for Queens' 72-15, and most often in ''.
 * @typedef {{ series: string, number: number }} HouseNumber
 *
 * @typedef {object} House
 * @property {string} text as a label shows it
 * @property {HouseNumber[]} numbers what it may mean; none for a PO box
 * @property {number} next the place of the word after it
 */

const NUMBER = /^(\d{1,4}-|[nsew]\d{1,4}[nsew]|\d{1,3}[nsew]|[a-z]{1,2})?(\d{1,7})[a-z]?$/;
const GRID_HALF = /^[nsew]\d+$/;
const BOX =
  /^(?:(?:po|p o|post office|(?:rr|hc|rural route) \d+) ?)?(?:box|pob) ?(?:# )?\d+[a-z]?\b/;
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

function houseAt(words, at) {
  const taken = GRID_HALF.test(words[at]) && GRID_HALF.test(words[at + 1]) ? 2 : 1;
  const typed = words.slice(at, at + taken).join('');
  const found = NUMBER.exec(typed === 'one' ? '1' : typed);
  if (!found) return null;
  const half = words[at + taken] === '1/2';
  return {
    text: found[0].toUpperCase() + (half ? ' 1/2' : ''),
    numbers: meanings(found[1] ?? '', found[2]),
    next: at + taken + Number(half),
  };
}

function boxText(typed) {
  const [box, route] = typed
    .toUpperCase()
    .match(/\d+[A-Z]?\b/g)
    .reverse();
  return `${route ? `${typed.startsWith('hc') ? 'HC' : 'RR'} ${route}` : 'PO'} Box ${box}`;
}

/** Whether a house follows a name or a unit, as in "Acme Roofing, 412 Maple St". */
function followsOtherText({ words, breaks }, at) {
  if (isUnitWord(words[at - 1]) || breaks.includes(at + 1)) return false;
  if (breaks.includes(at)) return words.length - at > 2;
  return !routeKind([words[at - 1]]) && words.slice(at + 2).some(isPlainSuffix);
}

/** @returns {House | null} the house or PO box that a query names */
export function findHouse(query) {
  const { words } = query;
  const box = BOX.exec(words.slice(0, 6).join(' '));
  if (box) return { text: boxText(box[0]), numbers: [], next: box[0].split(' ').length };
  for (let at = 0; at < words.length - 1; at += 1) {
    const house = /\d|^one$/.test(words[at]) && houseAt(words, at);
    if (house && (at === 0 || followsOtherText(query, at))) return house;
  }
  return null;
}

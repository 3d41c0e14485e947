// Which of the numbers in a text is the house: the street tables judge between them.
import { searchAddress } from './addressSearch.js';
import { splitsOf } from './names/streetName.js';
import { spansOf } from './query/index.js';
import { distinct, unconfirmed } from './results.js';

const MOST_LINES = 4;

/** Whether the number after a street is a part of its name, as in "Forest Rd 211". */
const numbersItsStreet = ({ store }, { query }, { from, numberAt }) =>
  numberAt !== undefined &&
  splitsOf(query.words.slice(from, numberAt + 1)).some(({ core }) => store.hasCore(core));

/** What the likeliest end of a line finds; an empty list if none finds anything. */
function searchLine(tables, text, line) {
  if (numbersItsStreet(tables, text, line)) return [];
  for (const span of spansOf(text, line)) {
    const found = searchAddress(tables, span, line.house, text.near);
    const isConfirmed = found.isInTables && (line.streetEnd || !found.isCorrected);
    const isTentative = line.isTentative || span.isTentative;
    if (found.results.length === 0 || (isTentative && !isConfirmed)) continue;
    const results = line.isGuess || span.isGuess ? unconfirmed(found.results) : found.results;
    return { results, where: found.where, line, end: span.end };
  }
  return [];
}

const isNamed = ({ results: [first] }) => Boolean(first.address) || !first.standIn;

const exactness = (found) =>
  ['street', 'address'].indexOf(found.results[0].precision) + isNamed(found);

const overlap = (one, other) => one.line.start < other.end && other.line.start < one.end;

/** Lines that share words are rivals: one with its town wins, then the one that the tables know. */
function winnersAmong(tables, text, lines) {
  const byTown = (a, b) => b.hasTown - a.hasTown;
  const ranked = lines
    .toSorted((a, b) => byTown(a, b) || a.cost - b.cost)
    .slice(0, MOST_LINES)
    .flatMap((line) => searchLine(tables, text, line))
    .sort((a, b) => byTown(a.line, b.line) || exactness(b) - exactness(a));
  const winners = [];
  for (const each of ranked) if (!winners.some((other) => overlap(each, other))) winners.push(each);
  const named = winners.filter(isNamed).sort((a, b) => a.line.start - b.line.start);
  return named.length > 0 ? named : winners.slice(0, 1);
}

/**
 * Separate addresses, such as a customer's and the office's, are all given in the order of the
 * text, and none is clear.
 * @param {import('./query/index.js').Text} text
 * @returns {object[]} empty if the text names no house, or none that can be placed
 */
export function searchHouses(tables, text) {
  const { lines } = text;
  const isLikely = ({ hasTown, cost }) => hasTown || cost === 0;
  const likely = winnersAmong(tables, text, lines.filter(isLikely));
  const others = lines.filter((line) => !isLikely(line));
  const winners = likely.length > 0 ? likely : winnersAmong(tables, text, others);
  if (winners.length === 0) return [];

  const lists = winners.map(({ results, where }) =>
    where ? tables.markStreets(results, where) : results,
  );
  const firsts = distinct(lists.map(([first]) => first));
  if (firsts.length > 1) return unconfirmed(distinct([...firsts, ...lists.flat()]));
  const followsUnplaced = lines.some(
    ({ cost, streetEnd }) => cost === 0 && streetEnd <= winners[0].line.start,
  );
  return followsUnplaced ? unconfirmed(lists[0]) : lists[0];
}

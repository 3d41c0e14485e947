// Which of the numbers in a text is the house: the street tables judge between them.
import { searchAddress } from './addressSearch.js';
import { houseLinesIn } from './query/houseLines.js';
import { spansOf } from './query/spans.js';
import { distinct, unconfirmed } from './results.js';

const MOST_LINES = 6;

const exactness = ({ results: [first] }) => ['street', 'address'].indexOf(first.precision);

/** What the likeliest end of a line finds, if any finds anything. */
function searchLine(tables, text, lines, line) {
  for (const span of spansOf(text, lines, line)) {
    const found = searchAddress(tables, span, line.house, text.near);
    const [first] = found.results;
    const isTentative = line.isTentative || span.isTentative;
    const isConfirmed = found.isInTables && (line.streetEnd || !found.isCorrected);
    if (!first || (isTentative && !isConfirmed)) continue;
    const results = line.isGuess || span.isGuess ? unconfirmed(found.results) : found.results;
    return { ...found, results, line, end: span.end, isLocated: Boolean(span.isLocated) };
  }
  return [];
}

const looksLikeAddress = ({ isLocated, line }) => isLocated || line.cost === 0;

const overlap = (one, other) => one.line.start < other.end && other.line.start < one.end;

/**
 * Lines that share words are rivals, and the one that the tables know best wins. Lines that don't
 * are separate addresses, such as a customer's and the office's: all are given, in the order of
 * the text, and none is clear.
 * @returns {object[]} empty if the text names no house, or none that can be placed
 */
export function searchHouses(tables, text) {
  const lines = houseLinesIn(text);
  const ranked = lines
    .toSorted((a, b) => a.cost - b.cost)
    .slice(0, MOST_LINES)
    .flatMap((line) => searchLine(tables, text, lines, line))
    .sort((a, b) => b.isLocated - a.isLocated || exactness(b) - exactness(a));
  const winners = [];
  for (const each of ranked.some(looksLikeAddress) ? ranked.filter(looksLikeAddress) : ranked)
    if (!winners.some((other) => overlap(each, other))) winners.push(each);
  if (winners.length === 0) return [];

  winners.sort((a, b) => a.line.start - b.line.start);
  const lists = winners.map(({ results, where }) =>
    where ? tables.markStreets(results, where) : results,
  );
  const firsts = distinct(lists.map(([first]) => first));
  if (firsts.length > 1) return unconfirmed(distinct([...firsts, ...lists.flat()]));
  const hasUnplaced = lines.some(
    (line) => line.cost === 0 && line.streetEnd <= winners[0].line.start,
  );
  return hasUnplaced ? unconfirmed(lists[0]) : lists[0];
}

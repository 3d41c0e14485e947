// What follows each HouseLine, up to the next address.
import { looksComplete } from '../../names/streetName.js';
import { isProse, streetLength } from '../streetEnds.js';

/**
 * @typedef {import('./houseLines.js').HouseLine & Surroundings} Line
 *
 * @typedef {object} Surroundings
 * @property {number} lastOfStreet where its street stops
 * @property {number} closeLimit how far a town or state alone may lie, and still be its own
 * @property {import('./locality.js').Locality[]} close those that do
 * @property {import('./locality.js').Locality} [firm] the first after it that is beyond doubt
 * @property {boolean} isLast no other address follows
 * @property {boolean} isPlausible its words look like a street
 * @property {boolean} hasTown it reads as an address with `firm`, whatever the streets say
 */

/** How many words may lie between a house and its town. */
const REACH = 16;
/** The same for a street with no ending, and past a street's end for a town or state alone. */
export const SHORT_REACH = 5;

function surroundingsOf({ query, localities }, line, laterLines) {
  const { house, from, streetEnd, numberAt } = line;
  const isBox = house.numbers.length === 0;
  const least = streetEnd ?? from + 1;
  const ownEnd = numberAt ?? (isBox ? from : from + streetLength(query, from));
  const isOwnZip = (at) => (at <= ownEnd || at === house.next) && localities[at]?.hasZip;
  const mayNumberStreet = (at) => line.start === 0 && at === from + 1 && !query.breaks.includes(at);
  const next = laterLines.find(
    (other) =>
      other.start >= least &&
      other.numberAt === undefined &&
      other.house.next !== house.next &&
      (other.standsOut || (!streetEnd && !mayNumberStreet(other.start))) &&
      !isOwnZip(other.start),
  );
  const limit = Math.min(next?.start ?? query.words.length, from + REACH);
  const lastOfStreet = Math.min(limit, ownEnd);
  const closeLimit = (streetEnd ? lastOfStreet : from) + SHORT_REACH;
  const following = localities
    .slice(numberAt ? house.next : from + Number(!isBox), limit)
    .filter((each) => each?.end > least);
  // Right after a street, a ZIP needs nothing to back it, and "Hope IN" is a town.
  const firm = following.find(({ start, isFirm, mayBeProse }) =>
    isFirm ? !mayBeProse || start <= lastOfStreet : isOwnZip(start),
  );
  const close = following.filter(({ start }) => start <= closeLimit);

  const street = firm ? query.words.slice(from, firm.start) : [];
  const hasEnding = Boolean(streetEnd) || looksComplete(street);
  const isPlausible =
    hasEnding || line.start === 0 || (close.includes(firm) && !street.some(isProse));
  const hasTown = Boolean(firm) && (hasEnding || (isPlausible && firm.isFirm && !firm.mayBeProse));
  return { lastOfStreet, closeLimit, close, firm, isLast: !next, isPlausible, hasTown };
}

/** @returns {Line[]} */
export const withSurroundings = (text, lines) =>
  lines.map((line, at) =>
    Object.assign(line, surroundingsOf(text, line, lines.slice(at + 1, at + REACH))),
  );

// From all that was found in a text to the reply: which places it names, and whether one is clear.
import { distanceMi } from '../../core/geo.js';
import { overlap } from './query/cells.js';
import { claimOf } from './query/claim.js';
import { namesAnotherPlace } from './query/leftovers.js';
import { isWellFormed } from './query/readings.js';
import { rolesOf } from './query/roles.js';
import { BARE, isLedIn } from './query/streetLines.js';
import { unitOf } from './query/units.js';
import { distinct } from './results.js';
import { zoneAt } from './zones.js';

/**
 * What one thing in a text turned out to be.
 * @typedef {object} Finding
 * @property {object[]} results the best first; none if it could not be placed
 * @property {boolean} [isSure] taken by itself, it can only be the first of them
 * @property {import('./query/readings.js').Reading} [reading] the one that won
 * @property {number} [cost] the reading's, with what the street tables say
 * @property {object} [where] set when streets that are not held may have a better match
 */

const SAME_PLACE_MI = 0.25;
/** Weighs against an address that is not in the tables, and has no town of its own. */
const HALF_READ = 2;

const nameOf = ({ results: [first] }) => (first?.standIn ? first.address : first?.label);

/** Whether a finding is an address in its own right, beside the likelier ones that were `taken`. */
function isAddress(text, { reading, results }, taken) {
  const isInTables = /address|street/.test(results[0]?.precision);
  const sharesPlace = taken.some((other) => overlap(other.reading.locality, reading.locality));
  const hasOwnPlace = reading.isSurePlace && reading.isBeside && !sharesPlace;
  if (isWellFormed(reading)) return reading.isSureStreet || results[0]?.precision === 'address';
  // "At 2200 Lincoln" is half read, but a place all the same.
  if (reading.isSureStreet && isLedIn(text, reading.start) && reading.house.text.length > 2)
    return true;
  return (
    Boolean(nameOf({ results })) &&
    (hasOwnPlace || (isInTables && reading.isSureStreet && reading.ending !== BARE))
  );
}

/** As an e-mail's subject repeats the address in its body. */
const isRepeated = ({ house, street, isBeside }, other) =>
  !isBeside && house.text === other.house.text && other.street.includes(street[0]);

/**
 * The separate addresses among the findings for a text's numbers. Of those that share words, the
 * cheapest wins. A loss comes before a mailing address, and otherwise they keep the text's order.
 */
export function addressesAmong(text, findings) {
  const ranked = findings.toSorted((a, b) => a.cost - b.cost);
  const taken = [];
  for (const finding of ranked) {
    const isUsed = taken.some(
      ({ reading }) =>
        isRepeated(finding.reading, reading) ||
        [reading, ...reading.locality.parts].some((span) => overlap(span, finding.reading)),
    );
    if (!isUsed && isAddress(text, finding, taken)) taken.push(finding);
  }
  if (!taken.some(({ results }) => results.length > 0))
    return ranked
      .filter(({ results }) => results.length > 0)
      .slice(0, 1)
      .concat(taken);
  taken.sort((a, b) => a.reading.start - b.reading.start);
  const roles = rolesOf(
    text,
    taken.map(({ reading }) => reading),
  );
  const rankOf = (finding) =>
    roles[taken.indexOf(finding)] +
    (finding.reading.isBeside || finding.results[0]?.precision === 'address' ? 0 : HALF_READ);
  return taken.toSorted((a, b) => rankOf(a) - rankOf(b));
}

/** The Search key takes a clear result without asking, so any second place rules that out. */
function isClear(text, findings) {
  const [first] = findings;
  const isSamePlace = (other) =>
    other.results[0]?.precision === 'point'
      ? distanceMi(other.results[0], first.results[0]) <= SAME_PLACE_MI
      : nameOf(other) === nameOf(first);
  if (!first?.results.length || !findings.every(isSamePlace)) return false;
  const isSure = findings.some((each) => each.isSure && nameOf(each) === nameOf(first));
  const readings = findings.flatMap(({ reading }) => reading ?? []);
  return isSure && !(first.reading && namesAnotherPlace(text, readings, first.results[0].label));
}

/** The date of loss, by the clock at the `place`, and a claim number that is no house's. */
function claimAt(gazetteer, place, text, findings) {
  const locality =
    text.facts.some(({ date }) => date?.includes(':')) && gazetteer.localityAt(place);
  return claimOf(text, {
    zone: locality ? zoneAt(place, locality) : undefined,
    houses: findings.map(
      ({ reading, results: [first] }) =>
        (reading?.isSureStreet || first?.precision === 'address') && reading.house?.text,
    ),
  });
}

/** The best result of each finding, and then the others. */
function resultsOf({ gazetteer, markStreets }, findings, text) {
  const isOnlyHouse =
    new Set(findings.map(({ reading }) => reading?.house?.text).filter(Boolean)).size === 1;
  const lists = findings.map(({ results, reading, where }) => {
    const unit = reading?.house && unitOf(text, reading, isOnlyHouse);
    const marked = where ? markStreets(results, where) : results;
    return unit ? marked.map((result) => ({ ...result, unit })) : marked;
  });
  const results = distinct([...lists.flatMap((list) => list.slice(0, 1)), ...lists.flat()]);
  const claim = results.length > 0 && claimAt(gazetteer, results[0], text, findings);
  return results.map((result) => ({ ...result, ...claim }));
}

/** @param {{ findings: Finding[], text?: import('./query/index.js').Text }} found */
export function answerWith(tables, { findings, text }, typed) {
  const results = text ? resultsOf(tables, findings, text) : findings[0].results;
  // A result's own label finds that result, even among equals.
  const at = results.findIndex(({ label }) => label === typed);
  if (at > 0) return [results[at], ...results.toSpliced(at, 1)];
  if (isClear(text, findings) && !results[0].pending) results[0].clear = true;
  return results;
}

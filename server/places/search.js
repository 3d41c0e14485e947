import { isInCoverageBox } from '../../core/geo.js';
import { searchStreets } from './addressSearch.js';
import { leastBy } from './gazetteer/grid.js';
import { searchHouses } from './houseSearch.js';
import { isPlainSuffix } from './names/streetName.js';
import { splitWords } from './names/words.js';
import { readEndings } from './query/ending.js';
import { findPoint, readText, spanOf, withLinksRead } from './query/index.js';
import { MAX_RESULTS, clearIf, pointResult, unconfirmed } from './results.js';
import { searchTowns, searchZips } from './townSearch.js';

/**
 * What a search draws on.
 * @typedef {object} Tables
 * @property {ReturnType<typeof import('./gazetteer/index.js').loadGazetteer>} gazetteer
 * @property {ReturnType<typeof import('./streets/store.js').openStreetStore>} store
 * @property {ReturnType<typeof import('./streets/areas.js').createAreas>} areas
 * @property {ReturnType<typeof import('./downloads/marks.js').createMarker>} markStreets
 */

const ONLY_ZIP = /^\W*(?:(\d{1,5})|(\d{5})[ -]?\d{1,4})\W*$/;
const NUMBERED = /\d|\bone\b/i;

function townsNamed({ gazetteer }, { words }, near) {
  const endings = readEndings(words);
  return endings[0].zip ? [] : searchTowns(gazetteer, words, endings, near);
}

const looksLikeStreet = ({ words }) => words.some((word, at) => at > 0 && isPlainSuffix(word));

const isOnlyTown = (query, towns) =>
  towns.length > 0 && (towns[0].clear || !looksLikeStreet(query));

/** A street, a corner or a landmark, or a town among other words. */
function searchWithoutHouse(tables, { query, localities, near }) {
  // The last, since "Monroe Ct" is a town too.
  const firm = localities.filter((each) => each?.isFirm);
  const locality = leastBy(firm, ({ end }) => -end) ?? localities.findLast((each) => each?.hasZip);
  const span = locality ? spanOf(query, 0, locality.start, locality) : query;
  const towns = townsNamed(tables, span, near);
  const isStreet = looksLikeStreet(span) && towns.length === 0;
  const streets = isOnlyTown(span, towns) ? [] : searchStreets(tables, span, near, { isStreet });
  const results = [...streets, ...towns].slice(0, MAX_RESULTS);
  return span.isGuess ? unconfirmed(results) : results;
}

function searchWords(tables, text) {
  const { query } = text;
  if (query.words.length === 0) return [];
  const houses = searchHouses(tables, text);
  // What looked like a house may be a part of a name, as in "One Loudoun" or "A1A".
  const isHouse = /^\d+$/.test(query.words[0]) && !text.localities.some((each) => each?.isFirm);
  return houses.length > 0 || isHouse ? houses : searchWithoutHouse(tables, text);
}

function searchText(tables, text, near) {
  const isNumbered = NUMBERED.test(text);
  const zip = isNumbered && ONLY_ZIP.exec(text);
  if (zip) return searchZips(tables.gazetteer, zip[1] ?? zip[2], near);
  // Most keystrokes are of a town, and need nothing more.
  const typed = isNumbered ? undefined : splitWords(text);
  const towns = typed?.words.length > 0 ? townsNamed(tables, typed, near) : [];
  return isOnlyTown(typed, towns)
    ? towns
    : searchWords(tables, readText(tables.gazetteer, text, near));
}

/** Beside an address, coordinates may be only the middle of a map, so a house that is found wins. */
function searchPoint(tables, { point, rest }) {
  const locality = tables.gazetteer.localityAt(point);
  const others = /\d/.test(rest) ? searchText(tables, rest, locality ? point : undefined) : [];
  const houses = others.filter(({ precision, standIn }) => precision === 'address' || standIn);
  const points = locality ? [pointResult(point, locality)] : [];
  const results = houses[0]?.standIn ? [...points, ...houses] : [...houses, ...points];
  return clearIf(houses.length === 0, results.slice(0, MAX_RESULTS));
}

/** A result's own label finds that result, even among equals. */
function withLabelFirst(results, text) {
  const at = results.findIndex(({ label }) => label === text);
  if (at <= 0) return results;
  return unconfirmed([results[at], ...results.toSpliced(at, 1)]);
}

/**
 * @param {Tables} tables
 * @param {{ lat: number, lon: number }} [near]
 * @returns {import('../../core/place.js').Place[]} the best first
 */
export function search(tables, typed, near) {
  const text = withLinksRead(typed);
  const found = findPoint(text);
  if (found) return searchPoint(tables, found);
  const center = near && isInCoverageBox(near) ? near : undefined;
  return withLabelFirst(searchText(tables, text, center), typed.trim());
}

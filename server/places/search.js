import { isInCoverageBox } from '../../core/geo.js';
import { searchAddress, searchStreets } from './addressSearch.js';
import { readEndings, zipOf } from './query/ending.js';
import { findHouse } from './query/house.js';
import { readPoint } from './query/point.js';
import { reworded, withoutClutter } from './query/rewordings.js';
import { isPlainSuffix } from './query/streetName.js';
import { splitWords } from './query/words.js';
import { MAX_RESULTS, clearIf, pointResult } from './results.js';
import { searchTowns, searchZips } from './townSearch.js';

/**
 * What a search draws on.
 * @typedef {object} Tables
 * @property {ReturnType<typeof import('./gazetteer/index.js').loadGazetteer>} gazetteer
 * @property {ReturnType<typeof import('./streets/store.js').openStreetStore>} store
 * @property {ReturnType<typeof import('./streets/areas.js').createAreas>} areas
 * @property {ReturnType<typeof import('./streets/marks.js').createMarker>} markStreets
 */

const ZIP_THEN_STATE = /(?<=[a-z],? )(\d{5}),? ([a-z]{2})$/i;

/** "Norman 73069 OK" in the usual order. */
const withZipLast = ({ zipWithCode }, text) =>
  text.replace(ZIP_THEN_STATE, (typed, zip, state) =>
    zipWithCode(zip)?.state === state.toUpperCase() ? `${state} ${zip}` : typed,
  );

function searchWithoutHouse(tables, query, near) {
  const { words } = query;
  const endings = readEndings(words);
  const towns = endings[0].zip ? [] : searchTowns(tables.gazetteer, words, endings, near);
  const looksLikeStreet = words.some((word, at) => at > 0 && isPlainSuffix(word));
  if (towns.length > 0 && (towns[0].clear || !looksLikeStreet)) return towns;
  const streets = searchStreets(tables, query, near, {
    looksLikeStreet: looksLikeStreet && towns.length === 0,
  });
  return [...streets, ...towns].slice(0, MAX_RESULTS);
}

/** "73069 Norman": the ZIP, unless a house there has that number. */
function searchZipFirst(tables, { words: [zip, ...rest] }) {
  const results = searchStreets(tables, { words: [...rest, zip], breaks: [] }, undefined, {});
  return results[0]?.clear && results[0].precision === 'zip' ? results : [];
}

function searchWords(tables, text, near) {
  const query = splitWords(withZipLast(tables.gazetteer, text));
  const { words } = query;
  if (words.length === 0) return [];
  if (words.length === 1 && /^\d{1,5}$/.test(words[0]))
    return searchZips(tables.gazetteer, words[0], near);
  const house = findHouse(query);
  if (!house) return searchWithoutHouse(tables, query, near);
  const results = searchAddress(tables, query, house, near);
  const zips =
    zipOf(words[0]) && results[0]?.precision !== 'address' ? searchZipFirst(tables, query) : [];
  if (zips.length > 0) return zips;
  // What looked like a house may be a part of a name, as in "One Loudoun" or "A1A".
  return results.length > 0 || /^\d+$/.test(words[0])
    ? results
    : searchWithoutHouse(tables, query, near);
}

const unconfirmed = (results) => results.map(({ clear, ...result }) => result);

const exactness = ([first]) => (first ? 1 + ['street', 'address'].indexOf(first.precision) : -1);

function searchText(tables, text, near) {
  const results = searchWords(tables, text, near);
  const other = !results[0]?.clear && reworded(text);
  if (!other) return results;
  const others = searchWords(tables, other.text, near);
  if (exactness(others) < exactness(results) + Number(other.guess)) return results;
  return other.guess ? unconfirmed(others) : others;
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
export function search(tables, text, near) {
  const point = readPoint(text);
  if (point) {
    const locality = tables.gazetteer.localityAt(point);
    return clearIf(true, locality ? [pointResult(point, locality)] : []);
  }
  const center = near && isInCoverageBox(near) ? near : undefined;
  return withLabelFirst(searchText(tables, withoutClutter(text), center), text.trim());
}

import { isInCoverageBox } from '../../core/geo.js';
import { findAddress, findArea, findStreet } from './addressSearch.js';
import { addressesAmong, answerWith } from './answer.js';
import { isPlainSuffix } from './names/streetName.js';
import { splitWords } from './names/words.js';
import { readText } from './query/index.js';
import { withLinksRead } from './query/links.js';
import { findPoint } from './query/point.js';
import { houseReadings, readingsWithoutHouse } from './query/readings.js';
import { MAX_RESULTS, pointResult } from './results.js';
import { findTowns, findZips } from './townSearch.js';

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
const COUNTRY = /(?<=\w)\W{1,4}(u\.?s\.?a?|united states( of america)?)\W{0,4}$/i;

/** A street, a corner or a landmark, or a town among other words. */
function findWithoutHouse(tables, text) {
  const towns = findTowns(tables.gazetteer, text.words, text.near).results;
  const readings = readingsWithoutHouse(text);
  const area = findArea(text, readings);
  if (area.isSure || (area.isAll && area.results.length > 0 && towns.length === 0)) return area;
  const street = findStreet(tables, readings, { near: text.near });
  const results = [...street.results, ...towns].slice(0, MAX_RESULTS);
  return results.length > 0 ? { ...street, results } : area;
}

/** @returns {import('./answer.js').Finding[]} one for each address, or else for what there is */
function findInText(tables, text) {
  const { near } = text;
  const findings = houseReadings(text).map((readings) => findAddress(tables, readings, near));
  const addresses = addressesAmong(text, findings);
  const results = addresses.flatMap((each) => each.results);
  // What looked like a house may be a part of a name, as in "One Loudoun".
  if (addresses.length === 0) return [findWithoutHouse(tables, text)];
  if (results.length === 0) return [];
  // The number may belong to the street's name, as in "8 Mile Rd" and "Forest Rd 211".
  const [{ reading }] = addresses;
  if ((reading.start > 0 && reading.isSureStreet) || results.some(({ standIn }) => !standIn))
    return addresses;
  const whole = readingsWithoutHouse(text).filter(
    ({ end }) => end >= (reading.start > 0 ? reading.house : reading).end,
  );
  const street = findStreet(tables, whole, { near, asTyped: true });
  return street.results.length > 0 ? [street] : addresses;
}

/** Beside an address, coordinates may be only where a phone was, so a house that is found wins. */
function withPoint({ gazetteer }, { point, isGuess }, findings) {
  const locality = gazetteer.localityAt(point);
  const houses = findings.filter(({ reading }) => reading?.house);
  const found = { results: locality ? [pointResult(point, locality)] : [], isSure: !isGuess };
  return houses[0]?.results[0]?.standIn ? [found, ...houses] : [...houses, found];
}

/** @returns {{ findings: import('./answer.js').Finding[], text?: object }} a ZIP or town alone needs no Text */
function findAll(tables, typed, center) {
  const { gazetteer } = tables;
  const spot = findPoint(typed);
  const zip = !spot && ONLY_ZIP.exec(typed);
  if (zip) return { findings: [findZips(gazetteer, zip[1] ?? zip[2], center)] };

  const words = NUMBERED.test(typed) ? undefined : splitWords(typed).words;
  const towns = words && findTowns(gazetteer, words, center);
  if (towns?.isSure || (towns?.results.length > 0 && !words.slice(1).some(isPlainSuffix)))
    return { findings: [towns] };

  const near = spot && isInCoverageBox(spot.point) ? spot.point : center;
  const text = readText(gazetteer, spot?.rest ?? typed, near);
  const findings = findInText(tables, text);
  return { findings: spot ? withPoint(tables, spot, findings) : findings, text };
}

/**
 * @param {Tables} tables
 * @returns {import('../../core/place.js').Place[]} the best first
 */
export function search(tables, typed, near) {
  const center = near && isInCoverageBox(near) ? near : undefined;
  const found = findAll(tables, withLinksRead(typed).replace(COUNTRY, ''), center);
  return answerWith(tables, found, typed.trim());
}

import { EXACT } from './gazetteer/nameIndex.js';
import { isInAnotherTown, townFits } from './gazetteer/townNames.js';
import { readingsOf } from './query/readings.js';
import { streetText } from './query/streetText.js';
import {
  MAX_RESULTS,
  addressResult,
  clearIf,
  streetResult,
  tellTwinsApart,
  townResult,
  zipResult,
} from './results.js';
import { whereabouts } from './standIns.js';
import { placeOnBorder } from './streets/borders.js';
import { findCandidates } from './streets/candidates.js';
import { placeHouse, standsAlone } from './streets/placeHouse.js';
import { middleOf } from './streets/ranges.js';
import { isClearTown } from './townSearch.js';

const distinct = (results) =>
  results
    .filter(({ label }, at) => results.findIndex((other) => other.label === label) === at)
    .slice(0, MAX_RESULTS);

/** "Milton" alone may be a Milton whose streets we don't hold. */
function isClear(ranked) {
  const { town, reading } = ranked[0];
  const located =
    reading.zip ||
    reading.states ||
    (town === reading.towns[0]?.place && isClearTown(reading.towns));
  return Boolean(located) && standsAlone(ranked);
}

/** Among stretches of one street, the one whose numbers come nearest goes first. */
function rankStreets(candidates, number) {
  const gap = ({ street }) => (number ? Math.max(street.low - number, number - street.high, 0) : 0);
  const size = ({ street }) => street.ranges.length;
  const ranked = candidates.toSorted(
    (a, b) => a.cost - b.cost || gap(a) - gap(b) || size(b) - size(a),
  );
  const key = ({ street }) => `${street.zip} ${street.name}`;
  const seen = new Set();
  return ranked.filter((each) => !seen.has(key(each)) && seen.add(key(each))).slice(0, MAX_RESULTS);
}

function areaResults({ zip, towns }) {
  if (!zip) return towns.map(townResult);
  const [town] = towns;
  return !town || townFits(town, zip) ? [zipResult(zip, town)] : [zipResult(zip), townResult(town)];
}

const differs = ({ conflicts, corrected, town, zip, street, reading }) =>
  conflicts ||
  corrected ||
  (town && !reading.zip && isInAnotherTown(town, zip, middleOf(street.ranges)));

/** The street if it is known, then the ZIP or town, then streets with a name like it. */
function fallbacks(candidates, where, house) {
  const standingIn = (result, street, town) =>
    house
      ? { ...result, standIn: true, address: `${`${house.text} ${street}`.trim()}, ${town}` }
      : result;
  const onStreet = (candidate) => {
    const { conflicts, reading, street } = candidate;
    const result = streetResult(candidate);
    const town = result.label.slice(`${street.name}, `.length);
    return standingIn(result, conflicts ? streetText(reading.street) : street.name, town);
  };
  const inArea = (result) =>
    standingIn(result, house?.numbers.length ? streetText(where.street) : '', result.label);

  const streets = rankStreets(candidates, house?.numbers[0]?.number);
  const named = streets.filter((each) => !differs(each)).map(onStreet);
  const others = streets.filter(differs).map(onStreet);
  const areas = named.length > 0 && !where.whole ? [] : areaResults(where).map(inArea);
  return distinct([
    ...named.slice(0, MAX_RESULTS - Math.min(1, areas.length)),
    ...areas,
    ...others,
  ]);
}

/**
 * Results for a query with no house: a street, or a town with its ZIP.
 * @param {{ asTyped?: boolean, looksLikeStreet?: boolean }} options
 */
export function searchStreets(tables, query, near, { asTyped, looksLikeStreet }) {
  const { readings, typedZip } = readingsOf(tables.gazetteer, query, 0, near);
  const bare = typedZip ? readings.filter(({ street }) => street.length === 0) : [];
  if (bare.length > 0 && !asTyped) {
    const results = areaResults(whereabouts(bare, typedZip, { hasStreet: false }));
    return clearIf(results.length === 1 && !bare[0].doubtful, results);
  }
  const candidates = findCandidates(tables, readings, { near, asTyped });
  const ranked = rankStreets(candidates.filter(({ conflicts }) => !conflicts));
  if (ranked.length > 0)
    return clearIf(isClear(ranked) && !differs(ranked[0]), ranked.map(streetResult));
  if (asTyped) return [];
  // Words that we don't know, before a town that we do: a landmark, or a street with no table.
  const inState = readings.filter(
    ({ states, towns }) => states?.length === 1 && towns[0]?.quality === EXACT,
  );
  const trusted = typedZip || looksLikeStreet ? readings : inState;
  return fallbacks(candidates, whereabouts(trusted, typedZip, { hasStreet: true }));
}

/** Results for a query that names a house or a PO box. */
export function searchAddress(tables, query, house, near) {
  const { readings, typedZip } = readingsOf(tables.gazetteer, query, house.next, near);
  const hasStreet = house.numbers.length > 0;
  const candidates = hasStreet
    ? findCandidates(tables, readings, { numbers: house.numbers, near })
    : [];
  const inside = placeHouse(candidates, house, MAX_RESULTS);
  const placings = inside.length > 0 ? inside : placeOnBorder(tables, candidates, house);
  const [best] = placings;
  const where = whereabouts(readings, typedZip, { hasStreet });

  if (best) {
    const found = tellTwinsApart(placings.map((placing) => addressResult(house, placing)));
    const results = clearIf(isClear(placings), found);
    // A better match may lie over the county line.
    return best.sure && best.gap === 0 ? results : tables.markStreets(results, where);
  }

  // The number may belong to the street's name, as in "8 Mile Rd".
  const streets =
    hasStreet && candidates.length === 0
      ? searchStreets(tables, query, near, { asTyped: true })
      : [];
  if (streets.length > 0) return streets;
  const standIns = fallbacks(candidates, where, house);
  return hasStreet ? tables.markStreets(standIns, where) : standIns;
}

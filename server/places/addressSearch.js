import { EXACT } from './gazetteer/nameIndex.js';
import { townFits } from './gazetteer/townNames.js';
import { splitsOf } from './names/streetName.js';
import { oneEditApart } from './names/words.js';
import { readingsOf, whereabouts } from './query/index.js';
import { MAX_RESULTS, addressResult, clearIf, streetResult, tellTwinsApart } from './results.js';
import { areaResults, differs, standIns } from './standIns.js';
import { placeOnBorder } from './streets/borders.js';
import { findCandidates, rankStreets } from './streets/candidates.js';
import { placeHouse, standsAlone } from './streets/placeHouse.js';
import { isClearTown } from './townSearch.js';

/** "Milton" alone may be a Milton whose streets we don't hold. */
function isClear(ranked) {
  const { town, reading } = ranked[0];
  const located =
    reading.zip ||
    reading.states ||
    (town === reading.towns[0]?.place && isClearTown(reading.towns));
  return Boolean(located) && standsAlone(ranked);
}

/**
 * Results for a Span with no house: a street, a corner, or a town with its ZIP.
 * @param {{ asTyped?: boolean, isStreet?: boolean }} options
 */
export function searchStreets(tables, span, near, { asTyped, isStreet }) {
  const { readings, typedZip } = readingsOf(tables.gazetteer, span, near);
  const bare = typedZip ? readings.filter(({ street }) => street.length === 0) : [];
  if (bare.length > 0 && !asTyped) {
    const results = areaResults(whereabouts(bare, typedZip, { hasStreet: false }));
    return clearIf(results.length === 1 && !bare[0].doubtful, results);
  }
  const candidates = findCandidates(tables, readings, { near, asTyped });
  const fitting = candidates.filter(({ conflicts }) => !conflicts);
  const ranked = rankStreets(fitting, undefined, MAX_RESULTS);
  if (ranked.length > 0)
    return clearIf(isClear(ranked) && !differs(ranked[0]), ranked.map(streetResult));
  if (asTyped) return [];
  // Words that we don't know, before a town that we do: a landmark, or a street with no table.
  const inState = readings.filter(
    ({ states, towns, county }) => county || (states?.length === 1 && towns[0]?.quality === EXACT),
  );
  const trusted = typedZip || isStreet ? readings : inState;
  return standIns(candidates, whereabouts(trusted, typedZip, { hasStreet: true }));
}

/**
 * A ZIP may be mistyped, when it lacks the street and the typed town has the very house. One of
 * the town's own ZIPs is doubted only once its streets are held.
 */
function placeDespiteZip(tables, readings, typedZip, house) {
  const inTown = readings.filter(({ towns, leftOut }) => towns[0]?.quality === EXACT && !leftOut);
  const candidates = findCandidates(
    tables,
    inTown.map((reading) => ({ ...reading, zip: undefined, zipDisagrees: false, doubtful: true })),
    { numbers: house.numbers, asTyped: true },
  );
  return placeHouse(candidates, house, MAX_RESULTS).filter(
    ({ gap, zip, town }) =>
      gap === 0 &&
      (!townFits(town, typedZip) ||
        oneEditApart(zip.code, typedZip.code) ||
        tables.store.county(typedZip.county)),
  );
}

/** "Rd" for "Dr" may be a slip, when no other street of that name in the town has the house. */
function placeDespiteSlip(candidates, house) {
  if (!candidates.every(differs)) return [];
  const namesakes = candidates
    .filter(({ conflicts, reading, town }) => conflicts && (town || reading.zip))
    .map((each) => ({ ...each, conflicts: false, corrected: true, sure: false }));
  const held = placeHouse(namesakes, house, MAX_RESULTS).filter(({ gap }) => gap === 0);
  return held.length === 1 && !held[0].isUnrelated ? held : [];
}

function placingsOf(tables, { readings, typedZip }, candidates, house) {
  const inside = placeHouse(candidates, house, MAX_RESULTS);
  if (inside.length > 0) return inside;
  const nearby =
    typedZip && candidates.every(differs)
      ? placeDespiteZip(tables, readings, typedZip, house)
      : placeOnBorder(tables, candidates, house);
  return nearby.length > 0 ? nearby : placeDespiteSlip(candidates, house);
}

/** The number may belong to the street's name, as in "8 Mile Rd". */
function searchNumberedStreets(tables, span, house, near) {
  const number = house.text.toLowerCase().split(' ');
  const words = [...number, ...span.words];
  const starts = splitsOf(words.slice(0, number.length + 1));
  if (!starts.some(({ core }) => tables.store.hasCoreStarting(core))) return [];
  const breaks = span.breaks.map((at) => at + number.length);
  return searchStreets(tables, { ...span, words, breaks }, near, { asTyped: true });
}

/**
 * What a house or a PO box finds in a Span.
 * @returns {{ results: object[], isInTables?: boolean, isCorrected?: boolean, where?: object }}
 *   `isInTables` when its street was found; `where` when streets not held may have a better match
 */
export function searchAddress(tables, span, house, near) {
  const read = readingsOf(tables.gazetteer, span, near);
  const hasStreet = house.numbers.length > 0;
  const where = whereabouts(read.readings, read.typedZip, { hasStreet });
  if (!hasStreet) return { results: standIns([], where, house) };

  const candidates = findCandidates(tables, read.readings, {
    numbers: house.numbers,
    near,
  });
  const placings = placingsOf(tables, read, candidates, house);
  const [best] = placings;
  if (best) {
    const found = tellTwinsApart(placings.map((placing) => addressResult(house, placing)));
    return {
      results: clearIf(isClear(placings), found),
      isInTables: true,
      isCorrected: best.corrected,
      // A better match may lie over the county line.
      where: best.sure && best.gap === 0 ? undefined : where,
    };
  }

  const streets = candidates.length === 0 ? searchNumberedStreets(tables, span, house, near) : [];
  if (streets.length > 0) return { results: streets };
  const isInTables = candidates.some((each) => !differs(each));
  return { results: standIns(candidates, where, house), isInTables, where };
}

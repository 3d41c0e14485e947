// What the street tables make of the readings of one house, or of a text that has none.
import { leastBy } from './gazetteer/grid.js';
import { isClearTown } from './gazetteer/townMatch.js';
import { CLEAR_MARGIN, NOT_FOUND, STREET_ONLY } from './query/costs.js';
import { PLAIN } from './query/streetLines.js';
import { MAX_RESULTS, addressResult, distinct, streetResult } from './results.js';
import { areaResults, cornerStandIns, standIns, whereOf } from './standIns.js';
import { findCandidates, rankStreets } from './streets/candidates.js';
import { differs, findHouse } from './streets/findHouse.js';

/** Whether nothing was guessed, and no rival is near. "Milton" alone may be one that we don't hold. */
function standsAlone([first, second]) {
  const { zip, states, towns } = first.reading.locality;
  const isLocated = zip || states || (first.town === towns[0]?.place && isClearTown(towns));
  return first.sure && Boolean(isLocated) && !(second?.cost - first.cost < CLEAR_MARGIN);
}

const endsInZip = (reading) => reading?.locality.zip && reading.isFollowed;

const isUnplaced = ({ reading }) => reading.locality.parts.length === 0;

/** Whether the house was found near the map or in a lesser namesake, though a place was named. */
function isPassedOver(named, placing) {
  const { isFirm, towns } = named.locality;
  if (isFirm || endsInZip(named)) return isUnplaced(placing);
  const isTypedOut = named.start === 0 && named.isBeside && !named.isGuess;
  return isTypedOut && towns.length > 0 && placing.town !== towns[0].place;
}

const mayBeStreet = ({ reading }) =>
  reading.isSureStreet || (!reading.faults.houseApart && (reading.isBeside || reading.open));

/** @returns {import('./answer.js').Finding} */
export function findAddress(tables, readings, near) {
  const [{ house }] = readings;
  const candidates = findCandidates(tables, readings, { numbers: house.numbers, near });
  const named = readings.find(({ isSurePlace }) => isSurePlace);
  // Only the very house shows that five digits were no ZIP.
  const dropsZip = (each) => endsInZip(named) && isUnplaced(each);
  const placings = findHouse(tables, readings, candidates, MAX_RESULTS).filter(
    (each) => !dropsZip(each) || (each.gap === 0 && !each.corrected),
  );
  const where = house.numbers.length > 0 ? whereOf(named) : undefined;
  const [best] = placings;
  if (best) {
    const others = named && isPassedOver(named, best) ? standIns([], named, readings) : [];
    return {
      results: distinct([...placings.map((placing) => addressResult(house, placing)), ...others]),
      isSure: standsAlone(placings),
      reading: best.reading,
      cost: best.cost,
      // A better match may lie over the county line.
      where: best.sure && best.gap === 0 ? undefined : where,
    };
  }
  const streets = candidates.filter((each) => mayBeStreet(each) && !dropsZip(each));
  const street = leastBy(
    streets.filter((each) => !differs(each)),
    ({ cost }) => cost,
  );
  const reading = street?.reading ?? named ?? readings[0];
  const cost = street ? STREET_ONLY + street.cost : NOT_FOUND + reading.cost;
  return { results: standIns(streets, named, readings), reading, cost, where };
}

/**
 * @param {{ near?: object, asTyped?: boolean }} options
 * @returns {import('./answer.js').Finding} for a street with no house
 */
export function findStreet(tables, readings, options) {
  const whole = readings.filter(
    ({ isBeside, isCut, ending }) => isBeside || !isCut || ending >= PLAIN,
  );
  const candidates = findCandidates(tables, whole, options).filter(({ conflicts }) => !conflicts);
  const ranked = rankStreets(candidates, undefined, MAX_RESULTS);
  return {
    results: ranked.map(streetResult),
    isSure: ranked.length > 0 && standsAlone(ranked) && !differs(ranked[0]),
    reading: ranked[0]?.reading,
  };
}

/** @returns {import('./answer.js').Finding} for a town or ZIP, alone or after a landmark or corner */
export function findArea({ words, gap }, readings) {
  const isNamed = ({ isSurePlace, locality, ending }) =>
    isSurePlace && (locality.isFirm || locality.zip || ending >= PLAIN || words.includes('and'));
  const reading = leastBy(readings.filter(isNamed), ({ placePrice }) => placePrice.cost);
  if (!reading) return { results: [] };
  const { start, end } = reading.locality;
  const results = areaResults(whereOf(reading));
  const isAll = gap(0, start).words + gap(end, words.length).words === 0;
  return {
    results: cornerStandIns(words.slice(0, start), results),
    isSure: isAll && results.length === 1 && !reading.isGuess,
    isAll,
  };
}

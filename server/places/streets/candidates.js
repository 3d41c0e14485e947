import { distanceMi } from '../../../core/geo.js';
import { EXACT } from '../gazetteer/nameIndex.js';
import { remoteness } from '../gazetteer/townNames.js';
import { ROUTE_MARK } from '../names/routes.js';
import { findCorrected } from './corrections.js';
import { findNamed, findStarted } from './findStreets.js';
import { CONFLICT, UNCONFIRMED, UNRELATED } from './nameMatch.js';
import { locateNumber, middleOf } from './ranges.js';

/**
 * A street that a query may mean.
 * @typedef {object} Candidate
 * @property {import('./store.js').Street} street
 * @property {object} zip
 * @property {object} [town] the typed town that led to it
 * @property {import('../query/readings.js').Reading} reading
 * @property {boolean} conflicts it has another suffix or direction than the one typed
 * @property {boolean} isUnrelated and no slip of the hand would explain that
 * @property {boolean} [corrected] its name is a slip away from the one typed
 * @property {boolean} sure its name and place were typed, and nothing was guessed
 * @property {number} cost
 */

const MOST_SEARCHES = 12;
const LIKELY_TOWNS = 6;
const MOST_CORRECTIONS = 3;
const ELSEWHERE = 6;
const MILES_PER_COST = 8;

const namesArea = ({ zip, towns, county }) => Boolean(zip ?? towns[0] ?? county);

/** Where each reading says to look: its ZIP, else its towns or county, else by the map. */
function searchesFor({ areas, store }, readings, near) {
  const isHeld = ({ place }) => store.county(place.zips[0]?.county);
  return readings
    .filter(({ street, locality }) => street.length > 0 && !locality.zipDisagrees)
    .flatMap((reading) => {
      const { zip, towns, county } = reading.locality;
      if (zip) return { reading, area: areas.ofZip(zip), match: towns[0] };
      if (towns.length > 0)
        return towns
          .filter((match, nth) =>
            reading.isSurePlace
              ? nth < LIKELY_TOWNS || isHeld(match)
              : (nth === 0 || reading.isBeside) && isHeld(match),
          )
          .map((match) => ({ reading, area: areas.ofTown(match.place), match }));
      if (county) return { reading, area: areas.ofCounty(county) };
      return near ? { reading, area: areas.around(near) } : [];
    })
    .filter(({ reading }, nth) => nth < MOST_SEARCHES || !namesArea(reading.locality));
}

/** With no town, the whole state, or every county held unless words were dropped that may name one. */
const searchesAfar = ({ areas }, readings) =>
  readings
    .filter(({ street, locality }) => street.length > 0 && !namesArea(locality))
    .filter(
      ({ locality, isCut }) =>
        locality.states || !(isCut || readings.some(({ isSurePlace }) => isSurePlace)),
    )
    .map((reading) => ({
      reading,
      area: reading.locality.states ? areas.ofState(reading.locality.states[0]) : areas.everywhere,
    }));

/**
 * In "Maple St West Hartford" the West belongs to the town, unless Hartford has a Maple St West.
 * A numbered highway is the same road in both.
 */
function withoutStolenDirections(found) {
  const confirmed = found.some(({ cost, addsDirection }) => !addsDirection && cost < CONFLICT);
  return confirmed ? found : found.filter(({ street }) => street.core.startsWith(ROUTE_MARK));
}

function toCandidate({ gazetteer }, { reading, match }, { street, cost }, near) {
  const zip = gazetteer.zipWithCode(street.zip);
  if (!zip) return [];
  const { locality } = reading;
  const town = match?.place;
  if (locality.states && !town && !locality.states.includes(zip.state)) return [];
  const located = locality.zip
    ? locality.zip === zip
    : match?.quality === EXACT || Boolean(locality.county);
  const away =
    !locality.zip && !town && !locality.county && near
      ? distanceMi(near, middleOf(street.ranges))
      : 0;
  return {
    street,
    zip,
    town,
    reading,
    conflicts: cost >= CONFLICT,
    isUnrelated: cost >= UNRELATED,
    sure: located && !reading.isGuess && cost < UNCONFIRMED,
    cost: reading.cost + cost + Math.min(ELSEWHERE, away / MILES_PER_COST),
  };
}

/**
 * The words left out before a state may name a hamlet that our tables lack. That is believed only
 * of a street outside every town, with a name of its own.
 */
const isInHamlet = ({ street, zip }, all) =>
  all.every((other) => other.zip === zip) &&
  !street.core.startsWith(ROUTE_MARK) &&
  street.name.split(' ').length > 2 &&
  !street.before &&
  !street.after &&
  [zip.postalTown, ...zip.towns].every((town) => remoteness(town, middleOf(street.ranges)) > 1);

/** Nearly any word is one slip from some street, so stray words count only as they are spelled. */
const mayHaveSlip = ({ reading }) =>
  reading.start === 0 || reading.isSureStreet || (reading.isBeside && reading.isSurePlace);

/**
 * The streets that the readings may mean. A name is corrected, or looked for far from the map,
 * only when no street has it as typed.
 * @param {{ numbers?: object[], near?: object, asTyped?: boolean }} options
 * @returns {Candidate[]}
 */
export function findCandidates(tables, readings, { numbers = [], near, asTyped }) {
  const { store } = tables;
  const number = numbers[0]?.number;
  const searches = searchesFor(tables, readings, near);
  const run = (list, find) =>
    list.flatMap((search) => {
      const found = find({ numbers, ...search.area }, search.reading);
      const kept = search.reading.locality.faults.splitsTown
        ? withoutStolenDirections(found)
        : found;
      return kept.flatMap((each) => toCandidate(tables, search, each, near));
    });
  const named = (area, { street }) => findNamed(store, area, street);
  const started = (area, { street, open }) => (open ? findStarted(store, area, street) : []);
  const startedWithAnyNumber = (area, reading) => started({ ...area, numbers: [] }, reading);
  const corrected = (area, { street, open }) => findCorrected(store, area, street, open);

  const found = run(searches, named);
  if (asTyped) return found;
  found.push(...run(searches, started));
  if (found.length === 0 && number !== undefined)
    found.push(...run(searches, startedWithAnyNumber));
  if (found.some(({ conflicts }) => !conflicts)) return found;

  const corrections = run(searches.filter(mayHaveSlip).slice(0, MOST_CORRECTIONS), corrected).map(
    (each) => ({
      ...each,
      corrected: true,
    }),
  );
  const holdsHouse = ({ street, conflicts }) =>
    !conflicts &&
    (number === undefined || locateNumber(street.ranges, number).some(({ gap }) => gap === 0));
  const afar = run(searchesAfar(tables, readings), named).filter(holdsHouse);
  const believed = afar.filter(
    (each) => !each.reading.locality.states || each.reading.isBeside || isInHamlet(each, afar),
  );
  return [...found, ...corrections, ...believed];
}

/** Each street once. Among stretches of one, that whose numbers come nearest goes first. */
export function rankStreets(candidates, number, most) {
  const gap = ({ street }) => (number ? Math.max(street.low - number, number - street.high, 0) : 0);
  const size = ({ street }) => street.ranges.length;
  const ranked = candidates.toSorted(
    (a, b) => a.cost - b.cost || gap(a) - gap(b) || size(b) - size(a),
  );
  const key = ({ street }) => `${street.zip} ${street.name}`;
  const seen = new Set();
  return ranked.filter((each) => !seen.has(key(each)) && seen.add(key(each))).slice(0, most);
}

// What a ZIP or a town takes in, when it is asked about as a whole.
import { distanceMi } from '../../core/geo.js';
import { STATES } from '../../core/states.js';
import { leastBy } from './gazetteer/grid.js';
import { keyOf, splitWords } from './names/words.js';
import { townResult, zipResult } from './results.js';

/**
 * @typedef {object} NamedArea
 * @property {string} label as search gives it
 * @property {{ lat: number, lon: number }} center
 * @property {string} state
 * @property {import('./gazetteer/tables.js').Zip[]} zips nearest to the center first
 */

const NEAREST_ZIP_MI = 100;

const wordsOf = (text) => splitWords(text).words;
const labelOf = (town) => townResult(town).label;
const named = ({ label, lat, lon, state }, zips) => ({ label, center: { lat, lon }, state, zips });

/** The towns that a name and a state can mean. Search's own label for one means only that one. */
function townsNamed({ townIndex }, text) {
  const typed = wordsOf(text).join(' ');
  const towns = STATES.flatMap(({ code, name }) =>
    [code, name]
      .map((state) => ` ${state.toLowerCase()}`)
      .filter((ending) => typed.endsWith(ending))
      .flatMap((ending) => townIndex.named(keyOf(typed.slice(0, -ending.length).split(' '))) ?? [])
      .filter(({ state }) => state === code),
  );
  const labelled = towns.filter((town) => labelOf(town) === text);
  return labelled.length > 0 ? labelled : towns;
}

/** The Census Bureau's ZIPs come first, since a city's mail reaches far into its suburbs. */
function zipsOf({ zipsAround }, town) {
  const withStreets = town.zips.filter(({ hasArea }) => hasArea);
  const overlapping = withStreets.filter(({ towns }) => towns.includes(town));
  if (overlapping.length > 0) return overlapping;
  return withStreets.length > 0 ? withStreets : zipsAround(town, NEAREST_ZIP_MI).slice(0, 1);
}

const ofTown = (gazetteer, town) =>
  named(
    townResult(town),
    zipsOf(gazetteer, town).sort((a, b) => distanceMi(town, a) - distanceMi(town, b)),
  );

/**
 * A ZIP that serves only PO boxes stands for its town.
 * @param {{ zip: string } | { town: string }} name
 * @returns {NamedArea | undefined}
 */
export function areaNamed(gazetteer, name) {
  if (name.town) {
    const town = leastBy(townsNamed(gazetteer, name.town), ({ population }) => -population);
    return town && ofTown(gazetteer, town);
  }
  const zip = gazetteer.zipWithCode(name.zip);
  if (!zip) return undefined;
  return zip.hasArea ? named(zipResult(zip), [zip]) : ofTown(gazetteer, zip.postalTown);
}

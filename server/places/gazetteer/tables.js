import { distanceMi } from '../../../core/geo.js';
import { keyOf, splitWords } from '../query/words.js';
import { addTo, leastBy } from './grid.js';
import { censusPlaces, populatedPlaces, postalCodes } from './sources.js';

/**
 * @typedef {object} Town
 * @property {string} name
 * @property {string} label with the county too, where the state has another town of this name
 * @property {string} state
 * @property {number} lat
 * @property {number} lon
 * @property {number} population
 * @property {boolean} hasLimits the Census draws a boundary around it; not so a neighborhood
 * @property {Zip[]} zips those that it overlaps, and those whose mail carries its name
 *
 * @typedef {object} Zip
 * @property {string} code
 * @property {string} state
 * @property {string} county FIPS code
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} hasArea false for PO boxes and single buildings
 * @property {Town} postalTown
 * @property {Town[]} towns those whose limits overlap it
 */

// GeoNames lists nearly every place of over 500 people.
const SMALL_POPULATION = 200;
const SAME_TOWN_MI = 20;
const SAME_POST_OFFICE_MI = 45;
const STRAY_ZIP_MI = 25;

export const nameKey = (name) => keyOf(splitWords(name).words);

/** The name that people use, then any others: "Nashville-Davidson metropolitan government". */
function namesOf(official) {
  if (official === 'New York City') return ['New York', official, 'NYC'];
  const name = official.replace(/^St\.? /, 'Saint ');
  if (!/[(,/]| government| county$/.test(name)) return [name];
  const [, first, second] = /^(?:City of )?([^(]*?)(?: \((.*)\))?$/.exec(name);
  if (second && second !== 'balance' && second !== 'village') return [second, first];
  const merged = first.replace(/ (unified|consolidated|metro\w*) government| urban county/, '');
  return [...new Set([merged.split(/[-,/]/)[0], merged.replace(/,.*/, '')])];
}

function createTownList() {
  const towns = [];
  const byName = new Map();

  /** The town of that name within `miles`, or else a new one. */
  function findOrAdd({ name, state, lat, lon, population }, miles) {
    const names = namesOf(name);
    const keys = names.map((each) => state + nameKey(each));
    const away = (town) => distanceMi(town, { lat, lon });
    let town = leastBy(
      keys.flatMap((key) => byName.get(key) ?? []),
      away,
    );
    if (!town || away(town) > miles) {
      const size = population || SMALL_POPULATION;
      town = {
        name: names[0],
        label: '',
        state,
        lat,
        lon,
        population: size,
        hasLimits: false,
        zips: [],
      };
      towns.push(town);
    }
    for (const key of keys) if (!byName.get(key)?.includes(town)) addTo(byName, key, town);
    return town;
  }

  return { towns, byName, findOrAdd };
}

function readZips() {
  const zips = new Map();
  const postalNames = new Map();
  for (const { code, name, state, county, area, ...point } of postalCodes()) {
    const { lat, lon } = area && distanceMi(area, point) > STRAY_ZIP_MI ? area : point;
    const hasArea = Boolean(area);
    zips.set(code, { code, state, county, lat, lon, hasArea, postalTown: null, towns: [] });
    postalNames.set(code, name);
  }
  return { zips, postalNames };
}

/**
 * Joins the three sources into one list of towns and one of ZIPs.
 * @returns {{ towns: Town[], zips: Map<string, Zip>, byName: Map<string, Town[]> }} `byName` is
 *   keyed by the state's code followed by the key of each name that a town goes by
 */
export function buildTables() {
  const { towns, byName, findOrAdd } = createTownList();
  const { zips, postalNames } = readZips();

  for (const place of populatedPlaces()) {
    const town = findOrAdd(place, 3);
    town.population = Math.max(town.population, place.population);
  }
  for (const place of censusPlaces()) {
    const town = findOrAdd(place, SAME_TOWN_MI);
    town.hasLimits = true;
    town.zips = town.zips.concat(place.zipCodes.flatMap((code) => zips.get(code) ?? []));
    for (const zip of town.zips) if (!zip.towns.includes(town)) zip.towns = zip.towns.concat(town);
  }
  for (const zip of zips.values()) {
    const { code, state, lat, lon } = zip;
    const town = findOrAdd({ name: postalNames.get(code), state, lat, lon }, SAME_POST_OFFICE_MI);
    zip.postalTown = town;
    if (!town.zips.includes(zip)) town.zips = town.zips.concat(zip);
  }
  return { towns, zips, byName };
}

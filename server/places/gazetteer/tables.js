import { distanceMi } from '../../../core/geo.js';
import { keyOf, splitWords } from '../names/words.js';
import { OUTLINE_ERROR_MI, countiesAround, isPlanningRegion, readCounties } from './counties.js';
import { countyLabel } from './countyNames.js';
import { addTo, leastBy } from './grid.js';
import { censusPlaces, populatedPlaces, postalCodes } from './sources.js';
import { DOMINANCE, radiusMi } from './townNames.js';

/**
 * @typedef {object} Town
 * @property {string} name
 * @property {string} countyName '' unless it takes that to tell the town from another in its state
 * @property {string} state
 * @property {string} county FIPS code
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
const SAME_LISTING_MI = 5;
const SAME_TOWN_MI = 20;
const SAME_POST_OFFICE_MI = 45;
const STRAY_ZIP_MI = 25;
const UNBOUNDED_WEIGHT = 0.5;

const SHORT_NAMES = {
  'New York City, NY': ['New York', 'NYC'],
  'Boise City, ID': ['Boise'],
  'Lexington-Fayette, KY': ['Lexington'],
  'Oklahoma City, OK': ['Oklahoma City', 'OKC', 'Okla City'],
  'Colorado Springs, CO': ['Colorado Springs', 'Colo Springs'],
  'Kansas City, MO': ['Kansas City', 'KC'],
  'Las Vegas, NV': ['Las Vegas', 'Vegas'],
  'Philadelphia, PA': ['Philadelphia', 'Philly'],
};

const nameKey = (name) => keyOf(splitWords(name).words);

/** The name that people use, then any others: "Nashville-Davidson metropolitan government". */
function namesOf(official, state) {
  const short = SHORT_NAMES[`${official}, ${state}`];
  if (short) return [...short, official];

  const name = official
    .replace(/^(City|Town|Village) of (the )?/i, '')
    .replace(/^St\.? /, 'Saint ');
  if (!/[(,/]| government| county$/.test(name)) return [name];
  const [, first, second] = /^([^(]*?)(?: \((.*)\))?$/.exec(name);
  if (second && second !== 'balance' && second !== 'village') return [second, first];
  const merged = first.replace(/ (unified|consolidated|metro\w*) government| urban county/, '');
  return [...new Set([merged.split(/[-,/]/)[0], merged.replace(/,.*/, '')])];
}

function createTownList() {
  const towns = [];
  const byName = new Map();

  /** The town of that name within `miles` of its edge, or else a new one. */
  function findOrAdd({ name, state, county, lat, lon, population }, miles) {
    const names = namesOf(name, state);
    const keys = names.map((each) => state + nameKey(each));
    const away = (town) => distanceMi(town, { lat, lon });
    let town = leastBy(
      keys.flatMap((key) => byName.get(key) ?? []),
      away,
    );
    if (!town || away(town) > miles + 2 * radiusMi(town)) {
      const size = population || SMALL_POPULATION;
      town = {
        name: names[0],
        countyName: '',
        state,
        county,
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

const isOffshore = (counties, point) =>
  countiesAround(counties, point, OUTLINE_ERROR_MI).length === 0;

function readZips(counties) {
  const zips = new Map();
  const postalNames = new Map();
  for (const { code, name, state, county, area, ...point } of postalCodes()) {
    const isStray =
      area &&
      (distanceMi(area, point) > STRAY_ZIP_MI ||
        (isOffshore(counties, point) && !isOffshore(counties, area)));
    const { lat, lon } = isStray ? area : point;
    const hasArea = Boolean(area);
    zips.set(code, { code, state, county, lat, lon, hasArea, postalTown: null, towns: [] });
    postalNames.set(code, name);
  }
  return { zips, postalNames };
}

/**
 * Near a county line a place's listing is surer than our outlines. Far from the listed county it
 * is the listing that is wrong, as when it puts a Miami ZIP in Putnam County.
 */
function checkedCounty(counties, place) {
  const within = (miles) =>
    countiesAround(counties, place, miles)
      .filter(({ state }) => state === place.state)
      .map(({ fips }) => fips);
  const near = within(OUTLINE_ERROR_MI);
  if (near.includes(place.county)) return place.county;
  return near[0] ?? within(STRAY_ZIP_MI)[0] ?? place.county;
}

/** Gives a town its county where the state has another of the name, unless it dwarfs that one. */
function tellNamesakesApart(byName, counties) {
  for (const namesakes of [...byName.values()].filter(({ length }) => length > 1)) {
    const [largest, next] = namesakes.sort((a, b) => b.population - a.population);
    const dominant = largest.population >= DOMINANCE * next.population;
    for (const town of namesakes.slice(dominant ? 1 : 0)) {
      const county = counties.find(({ fips }) => fips === town.county);
      if (county) town.countyName = countyLabel(county);
    }
  }
}

/** Two towns with one label are nearly always one, listed twice. Search offers the larger. */
function dropTwins(namesakes) {
  return namesakes.filter((town) => {
    const first = namesakes.find(
      ({ name, countyName }) => name === town.name && countyName === town.countyName,
    );
    first.zips = [...new Set([...first.zips, ...town.zips])];
    return first === town;
  });
}

/** Every key that finds a town, in order. Its label is one of them. */
function listNames(byName) {
  const named = [...byName].flatMap(([key, all]) =>
    dropTwins(all).map((town) => [key.slice(2), town]),
  );
  const withCounty = new Set(named.map(([, town]) => town).filter(({ countyName }) => countyName));
  const weightOf = ({ population, hasLimits }) => population * (hasLimits ? 1 : UNBOUNDED_WEIGHT);
  const rows = [
    ...named.map(([key, town]) => [key, town, weightOf(town)]),
    ...[...withCounty].map((town) => [nameKey(`${town.name} ${town.countyName}`), town, 1]),
  ].sort(([a], [b]) => (a < b ? -1 : Number(a > b)));
  const [keys, places, weights] = [0, 1, 2].map((column) => rows.map((row) => row[column]));
  return { keys, places, weights };
}

/**
 * Joins the three sources into one list of towns and one of ZIPs, in order of code.
 * @returns {{ counties: object[], towns: Town[], zips: Zip[], names: ReturnType<typeof listNames> }}
 */
export function buildTables() {
  const { towns, byName, findOrAdd } = createTownList();
  const counties = readCounties();
  const { zips, postalNames } = readZips(counties);

  for (const place of populatedPlaces()) {
    const town = findOrAdd(place, SAME_LISTING_MI);
    const { county, lat, lon, population } = place;
    if (population > town.population) Object.assign(town, { county, lat, lon, population });
  }
  for (const place of censusPlaces()) {
    const town = findOrAdd(place, SAME_TOWN_MI);
    town.hasLimits = true;
    town.zips = [
      ...new Set([...town.zips, ...place.zipCodes.flatMap((code) => zips.get(code) ?? [])]),
    ];
    for (const zip of town.zips) if (!zip.towns.includes(town)) zip.towns.push(town);
  }
  for (const zip of zips.values()) {
    const { code, state, county, lat, lon, hasArea } = zip;
    // The point of a ZIP without streets is too often wrong to found a second town on.
    const reach = hasArea ? SAME_POST_OFFICE_MI : Infinity;
    zip.postalTown = findOrAdd({ name: postalNames.get(code), state, county, lat, lon }, reach);
    if (!zip.postalTown.zips.includes(zip)) zip.postalTown.zips.push(zip);
    // Many such ZIPs are listed at the middle of their county, counting its lake or bay.
    if (!hasArea && isOffshore(counties, zip))
      Object.assign(zip, { lat: zip.postalTown.lat, lon: zip.postalTown.lon });
  }
  for (const town of towns) {
    town.county ??= town.zips.find(({ postalTown }) => postalTown === town)?.county;
    town.county = checkedCounty(counties, town);
  }
  // The middle of a wide ZIP can be far from the county of its post office.
  for (const zip of zips.values())
    if (zip.county !== zip.postalTown.county && !isPlanningRegion(zip.county))
      zip.county = checkedCounty(counties, zip);
  tellNamesakesApart(byName, counties);
  return {
    counties,
    towns,
    zips: [...zips.values()].sort((a, b) => a.code - b.code),
    names: listNames(byName),
  };
}

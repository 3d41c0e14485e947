import { keyOf, splitWords } from '../names/words.js';
import { addTo, leastBy } from './grid.js';

/**
 * A county as a query names it.
 * @typedef {object} NamedCounty
 * @property {string} fips
 * @property {string} name "Meagher County"
 * @property {string} state
 * @property {object[]} zips those that lie mostly in it
 * @property {object} town its largest
 */

export const countyLabel = ({ name, state }) => `${name} ${state === 'LA' ? 'Parish' : 'County'}`;

/** @returns {Map<string, NamedCounty[]>} by the key of the name without "County" */
export function indexCounties(counties, allZips) {
  const zipsIn = new Map();
  for (const zip of allZips) if (zip.hasArea) addTo(zipsIn, zip.county, zip);
  const byName = new Map();
  for (const county of counties) {
    const { fips, state } = county;
    const zips = zipsIn.get(fips) ?? [];
    // The mail of a big city reaches into the counties around it.
    const share = (town) =>
      town.zips.filter((zip) => zip.county === fips).length / town.zips.length;
    const towns = new Set(zips.map(({ postalTown }) => postalTown));
    const town = leastBy(towns, (each) => (share(each) >= 0.5 ? -each.population : 0));
    const key = keyOf(splitWords(county.name).words);
    if (town) addTo(byName, key, { fips, name: countyLabel(county), state, zips, town });
  }
  return byName;
}

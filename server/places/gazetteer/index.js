import { distanceMi, isInCoverageBox } from '../../../core/geo.js';
import { loadCounties } from './counties.js';
import { indexByLocation, leastBy } from './grid.js';
import { NameIndex } from './nameIndex.js';
import { buildTables, nameKey } from './tables.js';
import { radiusMi } from './townNames.js';

// The outlines are coarse, and leave out many a beach and key.
const SHORE_MI = 3;
const FARTHEST_TOWN_MI = 100;
/** A town this many times the size of a namesake is the one that people mean. */
export const DOMINANCE = 10;

/** Labels every town, and lists the keys that find it. A label is one of them. */
function labelTowns(byName, countyAt) {
  const entries = [];
  const labels = new Set();
  for (const [stateAndKey, namesakes] of byName) {
    namesakes.sort((a, b) => b.population - a.population);
    const key = stateAndKey.slice(2);
    for (const town of namesakes) {
      entries.push({ key, place: town, weight: town.population });
      if (namesakes.length === 1) continue;
      if (town === namesakes[0] && town.population >= DOMINANCE * namesakes[1].population) continue;
      const county = `${countyAt(town).name} ${town.state === 'LA' ? 'Parish' : 'County'}`;
      const label = `${town.name}, ${county}, ${town.state}`;
      if (labels.has(label)) continue;
      labels.add((town.label = label));
      entries.push({ key: nameKey(`${town.name} ${county}`), place: town, weight: 1 });
    }
  }
  return entries;
}

function build() {
  const { towns, zips, byName } = buildTables();
  const counties = loadCounties();
  const countyOf = (town) =>
    counties.around(town, 30).find(({ state }) => state === town.state) ?? { name: '' };
  for (const town of towns) town.label = `${town.name}, ${town.state}`;
  const townIndex = new NameIndex(labelTowns(byName, countyOf));
  const zipIndex = new NameIndex(
    [...zips.values()].map((zip) => ({
      key: zip.code,
      place: zip,
      weight: zip.hasArea ? zip.postalTown.population : 1,
    })),
  );
  const townsAround = indexByLocation(towns);
  const zipsAround = indexByLocation([...zips.values()].filter(({ hasArea }) => hasArea));

  /** The town and county at a point; null outside the lower 48 and DC. */
  function localityAt(point) {
    const [county] = isInCoverageBox(point) ? counties.around(point, SHORE_MI) : [];
    if (!county) return null;
    const inState = townsAround(point, FARTHEST_TOWN_MI).filter(
      (town) => town.state === county.state,
    );
    // Size counts a little, or much of a city would be named for its suburbs.
    const town = leastBy(inState, (each) => distanceMi(each, point) / (1 + radiusMi(each)));
    return { label: `${town.name}, ${town.state}`, state: county.state, countyFips: county.fips };
  }

  return { towns, zips, counties, townIndex, zipIndex, zipsAround, localityAt };
}

let gazetteer;

/** Towns, ZIPs and counties. They never change, so a process builds them once. */
export const loadGazetteer = () => (gazetteer ??= build());

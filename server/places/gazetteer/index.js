import { distanceMi, isInCoverageBox } from '../../../core/geo.js';
import { hasForeignZone } from '../zones.js';
import { countiesAround } from './counties.js';
import { indexCounties } from './countyNames.js';
import { indexByLocation, leastBy } from './grid.js';
import { NameIndex } from './nameIndex.js';
import { loadTables } from './snapshot.js';
import { radiusMi } from './townNames.js';

// The outlines are coarse, and leave out many a beach and key.
const SHORE_MI = 3;
// They also leave out two inhabited islands that lie farther out: Monhegan and the Isles of Shoals.
const FAR_ISLANDS = [
  { lat: 43.764, lon: -69.315 },
  { lat: 42.982, lon: -70.613 },
];
const FAR_ISLAND_MI = 15;
// Toward Canada and Mexico they cut off less: the riverfront of Calais, Maine, by 0.3 miles.
const BORDER_MI = 0.35;
const TOWN_REACH_MI = [20, 150];
const SAME_TOWN_MI = 5;

/** How far outside the outlines a point may lie, and still be in the country. */
function marginAt(point) {
  if (hasForeignZone(point)) return BORDER_MI;
  const isFarOut = FAR_ISLANDS.some((island) => distanceMi(island, point) <= SHORE_MI);
  return isFarOut ? FAR_ISLAND_MI : SHORE_MI;
}

function open() {
  const { counties, towns, zips, names } = loadTables();

  const zipIndex = new NameIndex({
    keys: zips.map(({ code }) => code),
    places: zips,
    weights: zips.map(({ hasArea, postalTown }) => (hasArea ? postalTown.population : 1)),
  });
  const countiesByName = indexCounties(counties, zips);
  const townsAround = indexByLocation(towns);

  function nearestTown(point, state) {
    // Size counts a little, or much of a city would be named for its suburbs.
    const away = (town) => distanceMi(town, point) / (1 + radiusMi(town));
    for (const miles of TOWN_REACH_MI) {
      const town = leastBy(
        townsAround(point, miles).filter((each) => each.state === state),
        away,
      );
      if (town) return town;
    }
  }

  /** The town and county at a point; null outside the lower 48 and DC. */
  function localityAt(point) {
    const [county] = isInCoverageBox(point) ? countiesAround(counties, point, marginAt(point)) : [];
    if (!county) return null;
    const { name, state } = nearestTown(point, county.state);
    return {
      label: `${name}, ${state}`,
      town: name,
      county: county.name,
      state,
      countyFips: county.fips,
    };
  }

  return {
    towns,
    zips,
    counties,
    townIndex: new NameIndex(names),
    zipIndex,
    countiesNamed: (key) => countiesByName.get(key),
    zipWithCode: (code) => zipIndex.first(String(code).padStart(5, '0')),
    zipsAround: indexByLocation(zips.filter(({ hasArea }) => hasArea)),
    townNamed: (name, state, near) =>
      townsAround(near, SAME_TOWN_MI).find((town) => town.name === name && town.state === state),
    localityAt,
  };
}

let gazetteer;

/** Towns, ZIPs and counties. They never change, so a process loads them once. */
export const loadGazetteer = () => (gazetteer ??= open());

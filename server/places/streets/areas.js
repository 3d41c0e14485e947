import { LRUCache } from 'lru-cache';

/**
 * The ZIPs in which to look for a street, as the store takes them.
 * @typedef {object} Area
 * @property {string | null} zips a JSON list, the likeliest first; null for all in the span
 * @property {number} first
 * @property {number} last
 * @property {import('../names/house.js').HouseNumber[]} [numbers] the house that is wanted there
 */

const NEAR_MI = 30;
const NEAR_ZIPS = 100;
const LONE_TOWN_MI = 15;
const LONE_TOWN_ZIPS = 4;

function areaOf(zips) {
  const codes = zips.map(({ code }) => Number(code));
  return { zips: JSON.stringify(codes), first: Math.min(...codes), last: Math.max(...codes) };
}

export function createAreas({ zips, zipsAround }) {
  const remembered = (make) => new LRUCache({ max: 500, memoMethod: make });

  /** A town with only PO boxes, or no ZIP at all, gets its mail through those around it. */
  function zipsOfTown(town) {
    if (town.zips.some(({ hasArea }) => hasArea)) return town.zips;
    return [...town.zips, ...zipsAround(town, LONE_TOWN_MI).slice(0, LONE_TOWN_ZIPS)];
  }

  const towns = remembered((town) => areaOf(zipsOfTown(town)));
  const states = remembered((code) => {
    const codes = zips.filter(({ state }) => state === code);
    return { ...areaOf(codes), zips: null };
  });
  const surroundings = remembered((key) => {
    const [lat, lon] = key.split(',').map(Number);
    return areaOf(zipsAround({ lat, lon }, NEAR_MI).slice(0, NEAR_ZIPS));
  });

  return {
    zipsOfTown,
    ofTown: (town) => towns.memo(town),
    ofZip: (zip) => areaOf(zip.hasArea ? [zip] : [zip, ...zipsOfTown(zip.postalTown)]),
    ofCounty: (county) => areaOf(county.zips),
    ofState: (code) => states.memo(code),
    around: ({ lat, lon }) => surroundings.memo(`${lat.toFixed(1)},${lon.toFixed(1)}`),
    everywhere: { zips: null, first: 0, last: 99_999 },
  };
}

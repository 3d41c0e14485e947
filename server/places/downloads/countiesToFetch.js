// Which county files to ask the Census Bureau for.
import { LRUCache } from 'lru-cache';
import { distanceMi } from '../../../core/geo.js';
import { STATE_BY_CODE } from '../../../core/states.js';
import { countiesAround } from '../gazetteer/counties.js';
import { radiusMi } from '../gazetteer/townNames.js';
import { stateCodeOf } from '../names/states.js';
import { splitWords } from '../names/words.js';

// Since 2022 the Census files Connecticut by planning region. Our outlines have its old counties.
const CONNECTICUT = [
  '09110',
  '09120',
  '09130',
  '09140',
  '09150',
  '09160',
  '09170',
  '09180',
  '09190',
];
const ZIP_REACH_MI = { least: 2, most: 20 };
const POINT_REACH_MI = 4;

export function createCountyLists({ counties, zipsAround }, areas) {
  const files = new Set([
    ...counties.filter(({ state }) => state !== 'CT').map(({ fips }) => fips),
    ...CONNECTICUT,
  ]);
  const lists = new WeakMap();

  /** The counties of ZIPs come first, since the outlines are coarse. */
  function within(place, miles, ownZips = []) {
    const tally = (fips) => ownZips.filter(({ county }) => county === fips).length;
    const own = ownZips.map(({ county }) => county).sort((a, b) => tally(b) - tally(a));
    const outlined = countiesAround(counties, place, miles).filter(
      ({ state }) => state === (place.state ?? state),
    );
    const regions = () =>
      zipsAround(place, 2 * miles).flatMap(({ state, county }) => (state === 'CT' ? county : []));
    const all = [
      ...own,
      ...outlined.flatMap(({ state, fips }) => (state === 'CT' ? regions() : fips)),
    ];
    return [...new Set(all)].filter((fips) => files.has(fips));
  }

  const byPoint = new LRUCache({
    max: 5000,
    memoMethod(key) {
      const [lat, lon] = key.split(',').map(Number);
      return within({ lat, lon }, POINT_REACH_MI);
    },
  });

  /** We have no ZIP outlines. One reaches about as far as the center of its third neighbor. */
  function ofZip(zip) {
    const third = zipsAround(zip, ZIP_REACH_MI.most)[3];
    const miles = third ? Math.max(ZIP_REACH_MI.least, distanceMi(zip, third)) : ZIP_REACH_MI.most;
    return within(zip, miles, [zip]);
  }

  function ofTown(town) {
    const zips = areas.zipsOfTown(town);
    const postal = zips.filter(({ postalTown }) => postalTown === town);
    const mailReach = postal.length > 0 && postal.length < 3 ? 8 : 2;
    const [home] = countiesAround(counties, town, 0);
    const list = within(town, radiusMi(town) + mailReach, zips);
    return list.includes(home?.fips) ? [...new Set([home.fips, ...list])] : list;
  }

  return {
    within,

    /** The counties that an address in this ZIP or town may lie in, the likeliest first. */
    around(place) {
      if (!lists.has(place)) lists.set(place, place.code ? ofZip(place) : ofTown(place));
      return lists.get(place);
    },

    /** The counties within a few miles of a point, its own first. */
    at: ({ lat, lon }) => byPoint.memo(`${lat.toFixed(3)},${lon.toFixed(3)}`),

    /** @param {string[]} names states by name or code, singly or with commas between */
    ofStates(names) {
      const codes = readStates(names.flatMap((name) => splitWords(name).words));
      const prefixes = codes.map((code) => STATE_BY_CODE.get(code).fips);
      return [...files].filter((fips) => prefixes.includes(fips.slice(0, 2))).sort();
    },
  };
}

/** A name may arrive in pieces, as `streets new mexico` gives it. */
function readStates(words) {
  if (words.length === 0) return [];
  for (let length = Math.min(3, words.length); length > 0; length -= 1) {
    const code = stateCodeOf(words.slice(0, length).join(''));
    if (STATE_BY_CODE.has(code)) return [code, ...readStates(words.slice(length))];
  }
  throw new Error(
    `"${words[0]}" is not one of the lower 48 states or DC. Give names or codes, like Oklahoma or OK.`,
  );
}

// Runs in a worker.
import { stateOfCounty } from '../../../core/states.js';
import { countOf } from '../../../core/units.js';
import { isShrunk, wholeLoss } from '../../losses.js';
import { countiesAround, readCounties } from '../gazetteer/counties.js';
import { leastBy } from '../gazetteer/grid.js';
import { readAddrfeat } from './addrfeat.js';
import { readFileName } from './census.js';
import { openStreetStore } from './store.js';
import { createTable } from './table.js';

const VOTERS = 50;

const streetsOfZip = ({ zip }) => `streets of ZIP ${String(zip).padStart(5, '0')}`;

/** For a file that has lost its name: the county in which most of its streets lie. */
function countyHolding(points) {
  const counties = readCounties();
  const every = Math.ceil(points.length / VOTERS);
  const votes = points
    .filter((point, at) => at % every === 0)
    .flatMap((point) => countiesAround(counties, point, 1)[0]?.fips ?? []);
  return leastBy(votes, (fips) => -votes.filter((vote) => vote === fips).length);
}

/** Only a newer edition may have fewer ranges. One that has lost too many is refused. */
function keepsHeld(store, { fips, year, rangeCount, streets }) {
  const held = store.county(fips);
  if (!held) return false;
  const refusal = (why) => new Error(`it ${why}. Import it with --force to replace them`);
  if (isShrunk(held.rangeCount, rangeCount)) {
    const offered = countOf(rangeCount, 'address range');
    throw refusal(`has ${offered}, and county ${fips} already has ${held.rangeCount}`);
  }
  if (year <= held.year && rangeCount < held.rangeCount) return true;
  const loss = wholeLoss(store.streetZipsIn(fips), streets, [streetsOfZip]);
  if (loss) throw refusal(`lacks ${loss}`);
  return false;
}

/**
 * Replaces a county's streets with those of a zip, wholly or not at all.
 * @param {{ database: string, bytes: Uint8Array, knownZips: Set<number>,
 *   named: { fips?: string, year?: number },
 *   downloaded?: boolean, force?: boolean }} job `named` is what the zip's own name says
 * @returns {Promise<string>} a summary
 */
export async function importCounty({ database, bytes, knownZips, named, downloaded, force }) {
  const table = createTable(knownZips);
  const inside = readFileName(await readAddrfeat(bytes, table.add));
  const { streets, points, rangeCount, skipped } = table.finish();
  if (downloaded && inside.fips && inside.fips !== named.fips) {
    throw new Error(`it holds the streets of county ${inside.fips}`);
  }
  const fips = inside.fips ?? named.fips ?? countyHolding(points);
  if (fips && !stateOfCounty(fips))
    throw new Error(`county ${fips} is outside the lower 48 and DC`);
  if (!fips || rangeCount === 0) {
    throw new Error(
      'it holds no address range with a ZIP and a latitude and longitude in the lower 48 or DC',
    );
  }
  const year = (downloaded ? named.year : (inside.year ?? named.year)) ?? 0;

  const store = openStreetStore(database);
  try {
    const county = { fips, year, rangeCount, streets };
    if (!force && keepsHeld(store, county)) {
      return `not loaded, because county ${fips} has a fuller table that is no older (--force loads it)`;
    }
    store.replaceCounty(county);
  } finally {
    store.close();
  }
  const unusable = skipped
    ? `; ${skipped} skipped for want of a name, a line or numbers that count up`
    : '';
  return `county ${fips} (${stateOfCounty(fips)}): ${countOf(rangeCount, 'address range')} on ${countOf(streets.length, 'street')}${unusable}`;
}

import { MINUTE_MS } from '../../../core/dates.js';
import { explain, isStorageFault } from '../../errors.js';
import { leastBy } from '../gazetteer/grid.js';
import { TIGER_YEAR } from './census.js';

export const DOWNLOAD_LIMITS = {
  paceMs: 1500,
  mostQueued: 30,
  mostBytes: 4 * 1024 ** 3,
  restMs: 2 * MINUTE_MS,
  missingRestMs: 60 * MINUTE_MS,
};
const MOST_FAILURES_IN_A_ROW = 3;

/**
 * Downloads counties in the background, one at a time. A county that the store holds is never
 * fetched again, so after a restart the next search carries on where this left off.
 * @returns {(counties: string[]) => boolean} asks for some, the likeliest first, and says whether
 *   any of them is now queued or running
 */
export function createDownloadQueue({ store, fetchCounty, clock, log, limits, signal }) {
  /** Each county's place in the search that wants it most, so that first choices go first. */
  const waiting = new Map();
  const restingUntil = new Map();
  let running;
  let warnedOfSize = false;

  function hasRoom() {
    if (store.sizeInBytes() < limits.mostBytes) return true;
    if (!warnedOfSize)
      log.warn('Streets: the tables are at their size limit, so searches fetch no more.');
    warnedOfSize = true;
    waiting.clear();
    return false;
  }

  function giveUp(fips, error) {
    // The county is left out of the log: it says where someone lives.
    log.warn(
      `Streets: a county was not loaded: ${explain(error).replace(/county \d{5}/g, 'a county')}`,
    );
    if (error.status === 404) return restingUntil.set(fips, clock() + limits.missingRestMs);
    // The rest would fail too, and their searches would wait for nothing.
    for (const each of [fips, ...waiting.keys()]) restingUntil.set(each, clock() + limits.restMs);
    waiting.clear();
  }

  async function work() {
    while (waiting.size > 0 && !signal.aborted) {
      running = leastBy(waiting.keys(), (fips) => waiting.get(fips));
      waiting.delete(running);
      try {
        if (!store.county(running) && hasRoom()) await fetchCounty(running);
      } catch (error) {
        if (!signal.aborted) giveUp(running, error);
      }
    }
    running = undefined;
  }

  function enqueue(fips, rank) {
    waiting.set(fips, Math.min(rank, waiting.get(fips) ?? rank));
    if (waiting.size <= limits.mostQueued) return;
    const newestFirst = [...waiting.keys()].reverse();
    waiting.delete(leastBy(newestFirst, (each) => -waiting.get(each)));
  }

  return (counties) => {
    const missing = counties.filter(
      (fips) => !store.county(fips) && !(restingUntil.get(fips) > clock()),
    );
    if (missing.length === 0 || !hasRoom()) return false;
    for (const fips of missing) if (fips !== running) enqueue(fips, counties.indexOf(fips));
    if (!running) work();
    return missing.some((fips) => fips === running || waiting.has(fips));
  };
}

/** Downloads each county that lacks this year's table, and throws at the end if any failed. */
export async function downloadAll({ store, fetchCounty, log }, counties) {
  const wanted = counties.filter((fips) => !(store.county(fips)?.year >= TIGER_YEAR));
  log.info(`${counties.length - wanted.length} of ${counties.length} counties are here already.`);
  let loaded = 0;
  let failuresInARow = 0;
  for (const [index, fips] of wanted.entries()) {
    const heading = `[${index + 1}/${wanted.length}]`;
    try {
      log.info(`${heading} ${await fetchCounty(fips)}`);
      loaded += 1;
      failuresInARow = 0;
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`${heading} county ${fips}: not loaded: ${explain(error)}`);
      if (error.status !== 404) failuresInARow += 1;
      if (failuresInARow === MOST_FAILURES_IN_A_ROW) break;
    }
  }
  if (loaded < wanted.length) {
    throw new Error(
      `${wanted.length - loaded} of ${counties.length} counties are still missing. Run the command again to fetch only those.`,
    );
  }
}

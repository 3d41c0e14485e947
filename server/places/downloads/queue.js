import { MINUTE_MS } from '../../../core/dates.js';
import { explain } from '../../errors.js';
import { isMissing, isWorthAnotherTry } from '../streets/census.js';
import { createWaitingList } from './waitingList.js';

export const DOWNLOAD_LIMITS = {
  paceMs: 1500,
  patienceMs: 5000,
  mostAtOnce: 4,
  mostBytes: 4 * 1024 ** 3,
  restMs: 2 * MINUTE_MS,
  missingRestMs: 60 * MINUTE_MS,
  outageWaitMs: MINUTE_MS,
};

/**
 * Downloads counties in the background. A county that the store holds is never fetched again, so
 * after a restart the next search carries on where this left off.
 */
export function createDownloadQueue({ store, census, offline, clock, log, limits, signal }) {
  const waiting = createWaitingList(clock);
  const restingUntil = new Map();
  let runningCount = 0;
  let isStarting = false;
  let lastFault;

  /** A fault that meets every county is said once. */
  function warn(fault) {
    if (fault !== lastFault) log.warn(`Streets: ${fault}`);
    lastFault = fault;
  }

  function hasRoom() {
    if (store.sizeInBytes() < limits.mostBytes) return true;
    warn('the tables are at their size limit, so searches fetch no more.');
    waiting.counties.clear();
    return false;
  }

  function giveUp(fips, error) {
    // The county is left out of the log: it says where someone lives.
    warn(`a county was not loaded: ${explain(error).replace(/county \d{5}/g, 'a county')}`);
    restingUntil.set(fips, clock() + (isMissing(error) ? limits.missingRestMs : limits.restMs));
    waiting.counties.delete(fips);
  }

  async function run(county) {
    const { fips } = county;
    county.isRunning = true;
    runningCount += 1;
    try {
      if (!store.county(fips) && hasRoom()) {
        await census.fetchCounty(fips, county.failures);
        lastFault = undefined;
      }
      waiting.counties.delete(fips);
    } catch (error) {
      county.failures += 1;
      if (!signal.aborted && !isWorthAnotherTry(error, county.failures)) giveUp(fips, error);
    }
    county.isRunning = false;
    runningCount -= 1;
    startNext();
  }

  /** The county is chosen only when its request can go out, so that a late asker is heard. */
  async function startNext() {
    if (isStarting) return;
    isStarting = true;
    await census.whenFree();
    isStarting = false;
    const county = !signal.aborted && runningCount < limits.mostAtOnce && waiting.next();
    if (!county) return;
    run(county);
    startNext();
  }

  /** In an outage a county keeps its place, but nobody is kept waiting for it. */
  function isComing(fips) {
    const county = waiting.counties.get(fips);
    return Boolean(county) && !(census.isDown() && clock() - county.askedAt > limits.outageWaitMs);
  }

  const lacking = (counties) => counties.filter((fips) => !store.county(fips));

  return {
    /**
     * @param {string[]} counties the likeliest first
     * @param {{ client?: string, ahead?: boolean, retry?: boolean }} asker `ahead` goes behind all
     *   that people wait for, and `retry` ends a rest
     */
    ask(counties, asker) {
      if (offline) return;
      if (asker.retry) for (const fips of counties) restingUntil.delete(fips);
      const wanted = lacking(counties).filter((fips) => !(restingUntil.get(fips) > clock()));
      if (wanted.length === 0 || !hasRoom()) return;
      waiting.add(wanted, asker);
      startNext();
    },

    /** @returns {{ pending?: true, unchecked?: true }} neither when all of them are held */
    marksOf(counties) {
      const missing = lacking(counties);
      if (missing.length === 0) return {};
      return missing.some(isComing) ? { pending: true } : { unchecked: true };
    },

    /** How many counties are queued or running: those that people wait for, and the others. */
    depth() {
      const ahead = [...waiting.counties.values()].filter((county) => county.ahead).length;
      return { asked: waiting.counties.size - ahead, ahead };
    },
  };
}

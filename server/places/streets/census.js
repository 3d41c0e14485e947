import { setTimeout as sleep } from 'node:timers/promises';
import { isStorageFault } from '../../errors.js';

export const TIGER_YEAR = 2026;
export const MAX_ZIP_BYTES = 128 * 1024 * 1024;
const YEAR_BEFORE = TIGER_YEAR - 1;
// Short at first, so that a hung request ends soon; long at last, for a big county on a slow line.
const TIMEOUTS_MS = [30_000, 60_000, 120_000];
const MOST_DOUBLINGS = 2;
const FAILURES_IN_AN_OUTAGE = 4;
const CENSUS_NAME = /tl_(\d{4}|rd\d\d)_(\d{5})_/i;

/** The county and year in a name like tl_2026_40027_addrfeat.zip; {} for any other name. */
export function readFileName(name) {
  const [, year, fips] = CENSUS_NAME.exec(name) ?? [];
  return fips ? { fips, year: Number(year.replace(/rd/i, '20')) } : {};
}

export const countyUrl = (fips, year = TIGER_YEAR) =>
  `https://www2.census.gov/geo/tiger/TIGER${year}/ADDRFEAT/tl_${year}_${fips}_addrfeat.zip`;

export const isMissing = (error) => error.status === 404;

export const isWorthAnotherTry = (error, failures) =>
  failures < TIMEOUTS_MS.length && !isMissing(error) && !isStorageFault(error);

/**
 * Asked too fast, the Census server answers 200 with a web page. So requests go in one line,
 * `paceMs` apart, and further after a failure. One that outlasts `patienceMs` carries on, but the
 * line no longer waits for it.
 * @param {{ upstream: object, store: object, load: (job: object) => Promise<string>,
 *   limits: { paceMs: number, patienceMs: number }, signal: AbortSignal }} settings
 */
export function createCensus({ upstream, store, load, limits, signal }) {
  let line = Promise.resolve();
  let lastAnswerAt = -Infinity;
  let failuresInARow = 0;

  async function download(fips, year, timeoutMs) {
    try {
      signal.throwIfAborted();
      const bytes = await upstream
        .bytes(countyUrl(fips, year), { maxBytes: MAX_ZIP_BYTES, timeoutMs, retries: 0 })
        .finally(() => (lastAnswerAt = performance.now()));
      signal.throwIfAborted();
      const summary = await load({ bytes, named: { fips, year }, downloaded: true });
      failuresInARow = 0;
      return summary;
    } catch (error) {
      if (!isMissing(error)) failuresInARow += 1;
      throw error;
    }
  }

  async function pauseAfter(request) {
    await Promise.race([request.catch(() => {}), sleep(limits.patienceMs, null, { ref: false })]);
    const pauseMs = limits.paceMs * 2 ** Math.min(failuresInARow, MOST_DOUBLINGS);
    const leftMs = Math.max(0, lastAnswerAt + pauseMs - performance.now());
    await sleep(leftMs, null, { signal }).catch(() => {});
  }

  function downloadInTurn(...edition) {
    const request = line.then(() => download(...edition));
    line = line.then(() => pauseAfter(request));
    return request;
  }

  return {
    /** One try at a county, which has failed `failures` times. Resolves to a summary. */
    async fetchCounty(fips, failures) {
      const edition = (year) => downloadInTurn(fips, year, TIMEOUTS_MS[failures]);
      try {
        return await edition(TIGER_YEAR);
      } catch (error) {
        // An older edition would not mend these.
        if (error.silent || error.status >= 500 || isStorageFault(error)) throw error;
        if (store.county(fips)?.year >= YEAR_BEFORE) {
          if (isMissing(error)) return `county ${fips}: there is no newer edition`;
          throw error;
        }
        return edition(YEAR_BEFORE).catch((second) => {
          throw isMissing(second) ? error : second;
        });
      }
    },

    /** Resolves when a request would go out at once. */
    async whenFree() {
      for (let last; last !== line;) await (last = line);
    },

    isDown: () => failuresInARow >= FAILURES_IN_AN_OUTAGE,
  };
}

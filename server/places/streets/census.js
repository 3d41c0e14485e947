import { setTimeout as sleep } from 'node:timers/promises';
import { isStorageFault } from '../../errors.js';

export const TIGER_YEAR = 2026;
export const MAX_ZIP_BYTES = 128 * 1024 * 1024;
const TRIES = 3;
const TIMEOUT_MS = 120_000;
const CENSUS_NAME = /tl_(\d{4}|rd\d\d)_(\d{5})_/i;

/** The county and year in a name like tl_2026_40027_addrfeat.zip; {} for any other name. */
export function readFileName(name) {
  const [, year, fips] = CENSUS_NAME.exec(name) ?? [];
  return fips ? { fips, year: Number(year.replace(/rd/i, '20')) } : {};
}

export const countyUrl = (fips) =>
  `https://www2.census.gov/geo/tiger/TIGER${TIGER_YEAR}/ADDRFEAT/tl_${TIGER_YEAR}_${fips}_addrfeat.zip`;

/**
 * Asked too fast, the Census server answers 200 with a web page. So requests keep `paceMs` apart,
 * and twice as far after each failure.
 * @param {{ upstream: object, load: (job: object) => Promise<string>, paceMs: number,
 *   signal: AbortSignal }} settings
 * @returns {(fips: string) => Promise<string>} downloads and loads one county
 */
export function createCountyFetcher({ upstream, load, paceMs, signal }) {
  let lastAnswerAt = -Infinity;

  async function attempt(fips, pauseMs) {
    await sleep(Math.max(0, lastAnswerAt + pauseMs - performance.now()), null, { signal });
    const limits = { maxBytes: MAX_ZIP_BYTES, timeoutMs: TIMEOUT_MS, retries: 0 };
    const bytes = await upstream.bytes(countyUrl(fips), limits).finally(() => {
      lastAnswerAt = performance.now();
    });
    signal.throwIfAborted();
    return load({ bytes, named: { fips, year: TIGER_YEAR }, downloaded: true });
  }

  return async (fips) => {
    for (let tried = 1; ; tried += 1) {
      try {
        return await attempt(fips, paceMs * 2 ** (tried - 1));
      } catch (error) {
        const hopeless = error.status === 404 || signal.aborted || isStorageFault(error);
        if (hopeless || tried === TRIES) throw error;
      }
    }
  };
}

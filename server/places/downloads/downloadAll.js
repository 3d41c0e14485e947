import { explain, isStorageFault } from '../../errors.js';
import { TIGER_YEAR, isMissing, isWorthAnotherTry } from '../streets/census.js';

const MOST_FAILURES_IN_A_ROW = 3;

const fetchWithRetries = (census, fips, failures = 0) =>
  census.fetchCounty(fips, failures).catch((error) => {
    if (!isWorthAnotherTry(error, failures + 1)) throw error;
    return fetchWithRetries(census, fips, failures + 1);
  });

/** Downloads each county that lacks this year's table, and throws at the end if any failed. */
export async function downloadAll({ store, census, log }, counties) {
  const wanted = counties.filter((fips) => !(store.county(fips)?.year >= TIGER_YEAR));
  log.info(`${counties.length - wanted.length} of ${counties.length} counties are here already.`);
  let loaded = 0;
  let failuresInARow = 0;
  for (const [index, fips] of wanted.entries()) {
    const heading = `[${index + 1}/${wanted.length}]`;
    try {
      log.info(`${heading} ${await fetchWithRetries(census, fips)}`);
      loaded += 1;
      failuresInARow = 0;
    } catch (error) {
      if (isStorageFault(error)) throw error;
      log.warn(`${heading} county ${fips}: not loaded: ${explain(error)}`);
      if (!isMissing(error)) failuresInARow += 1;
      if (failuresInARow === MOST_FAILURES_IN_A_ROW) break;
    }
  }
  if (loaded < wanted.length) {
    throw new Error(
      `${wanted.length - loaded} of ${counties.length} counties are still missing. Run the command again to fetch only those.`,
    );
  }
}

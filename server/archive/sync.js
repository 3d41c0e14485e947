import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, addDays } from '../../core/dates.js';
import { later } from '../../core/ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../../core/stormDay.js';
import { explain, isStorageFault } from '../errors.js';
import { UpstreamError } from '../upstream.js';
import { stormDayEnd } from './coverage.js';
import { NCEI_FOLDER, listEditions } from './sources/nceiFiles.js';
import { eachDay } from './store/preliminaryDays.js';

const LSR_SERVICE = 'https://mesonet.agron.iastate.edu/cgi-bin/request/gis/lsr.py';
const YEAR_LIMITS = { maxBytes: 256 * 1024 ** 2 };
const WINDOW_LIMITS = { maxBytes: 64 * 1024 ** 2, timeoutMs: 120_000 };
const WINDOW_DAYS = 15;
const RECENT_DAYS = 2;
/** How far back the feed is asked: NCEI runs up to 120 days behind, and has paused for longer. */
const FILL_DAYS = { afterFinal: 730, withoutFinal: 120 };
const MAX_OUTAGES_IN_A_ROW = 2;

const isWanted = ({ edition }, held) =>
  !held?.edition || edition > held.edition || (edition === held.edition && !held.intact);

const failureOf = (name, cause) => new Error(`${name}: ${explain(cause)}`, { cause });

function warnOfDoubts(doubted, log) {
  const warn = (line) => log.warn(`Local Storm Reports: ${line}`);
  const shrunken = doubted.filter(({ loss }) => !loss).map(({ day }) => day);
  if (shrunken.length) {
    warn(
      `under half of the reports held came back for ${shrunken.join(', ')}. None is removed unless the feed says the same in an hour, or with sync --force.`,
    );
  }
  for (const { day, loss } of doubted) {
    if (loss) warn(`the answer for ${day} lacks ${loss}. None is removed without sync --force.`);
  }
}

/** Runs every step that it can, and returns what went wrong. A dead host is not asked on and on. */
async function runSteps(steps, log) {
  const failures = [];
  let outages = 0;
  for (const [index, { name, run }] of steps.entries()) {
    try {
      const summary = await run();
      log?.info(`[${index + 1}/${steps.length}] ${name}: ${summary}`);
      outages = 0;
    } catch (error) {
      failures.push(failureOf(name, error));
      outages = error instanceof UpstreamError && error.status !== 404 ? outages + 1 : 0;
      if (outages > MAX_OUTAGES_IN_A_ROW || isStorageFault(error)) break;
    }
  }
  return failures;
}

/**
 * Fetches from the agencies. Each method resolves to an Error for each step that failed.
 * @param {(task: string, input: object) => Promise<unknown>} load runs a task of loadFile.js
 */
export function createSync({ dataDir, clock, upstream, log }, ledger, load) {
  const downloads = join(dataDir, 'archive-downloads');

  /** The years that NCEI lists, from when some are found to be lacking until the sync is over. */
  let yearsToLoad;

  async function fetchAndLoad(url, limits, name, task, input) {
    const folder = join(downloads, randomUUID());
    try {
      const { sentAt } = await upstream.download(url, join(folder, name), limits);
      return await load(task, { ...input, sentAt, file: join(folder, name) });
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** What a killed process left. Anything newer may be another process's, in use. */
  async function clearOldDownloads() {
    for (const name of await readdir(downloads).catch(() => [])) {
      const found = await stat(join(downloads, name)).catch(() => null);
      if (Date.now() - found?.mtimeMs > DAY_MS / 24) {
        await rm(join(downloads, name), { recursive: true, force: true });
      }
    }
  }

  async function finalYears({ force }) {
    await clearOldDownloads();
    let listed;
    try {
      listed = await listEditions(upstream);
    } catch (error) {
      return [failureOf("NCEI's index", error)];
    }
    const thisYear = new Date(clock()).getUTCFullYear();
    const files = listed.filter(({ year }) => year <= thisYear);
    const years = files.map(({ year }) => year);
    if (years.some((year) => !ledger().years.has(year))) yearsToLoad = years;
    const steps = files
      .filter((file) => isWanted(file, ledger().years.get(file.year)))
      .map(({ name, year }) => ({
        name: `NCEI ${year}`,
        run: () =>
          fetchAndLoad(NCEI_FOLDER + name, YEAR_LIMITS, name, 'loadDownloadedYear', {
            year,
            force,
          }),
      }));
    log.info(steps.length ? `NCEI: years to download: ${steps.length}` : 'NCEI: nothing new');
    return runSteps(steps, log);
  }

  const windowStep = (window, force) => ({
    name: `Local Storm Reports ${window.from} to ${window.to}`,
    async run() {
      const query = `sts=${window.from}T12:00Z&ets=${addDays(window.to, 1)}T12:00Z&fmt=csv`;
      const input = { window, force, askedAt: clock() };
      const url = `${LSR_SERVICE}?${query}`;
      const loaded = await fetchAndLoad(url, WINDOW_LIMITS, 'lsr.csv', 'loadFeedWindow', input);
      const fresh = loaded.doubted.filter(({ since }) => since === input.askedAt);
      warnOfDoubts(fresh, log);
      return loaded.summary;
    },
  });

  /** The storm days to fill, newest first: the recent ones, then the rest in windows. */
  function feedWindows() {
    const today = stormDayOf(clock());
    const finalThrough = ledger().finalDays.at(-1)?.to;
    const first = finalThrough
      ? later(addDays(finalThrough, 1), addDays(today, -FILL_DAYS.afterFinal))
      : later(FIRST_STORM_DAY, addDays(today, -FILL_DAYS.withoutFinal));
    const windows = [];
    for (let to = today; to >= first; to = addDays(windows.at(-1).from, -1)) {
      const back = to === today ? RECENT_DAYS : WINDOW_DAYS - 1;
      windows.push({ from: later(first, addDays(to, -back)), to });
    }
    return windows;
  }

  function isDue(window) {
    const askedAt = new Map(ledger().feedDays.map((day) => [day.stormDay, day.askedAt]));
    return [...eachDay(window)].some(
      (day) => !(askedAt.get(day) >= Math.max(stormDayEnd(day), clock() - DAY_MS)),
    );
  }

  const fetchWindows = (windows, { force, quiet } = {}) =>
    runSteps(
      windows.map((window) => windowStep(window, force)),
      quiet ? undefined : log,
    );

  /** Loading lasts until the feed's days are in too, or a phone would settle for a part. */
  const lastOfSync = (fetching) => fetching.finally(() => (yearsToLoad = undefined));

  function loading() {
    if (!yearsToLoad) return null;
    const yearsLoaded = yearsToLoad.filter((year) => ledger().years.has(year)).length;
    return { yearsLoaded, yearsTotal: yearsToLoad.length };
  }

  return {
    loading,
    finalYears,
    allFeedDays: ({ force }) => lastOfSync(fetchWindows(feedWindows(), { force })),
    recentFeedDays: () => fetchWindows(feedWindows().slice(0, 1), { quiet: true }),
    dueFeedDays: () => lastOfSync(fetchWindows(feedWindows().slice(1).filter(isDue))),
  };
}

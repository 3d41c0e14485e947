import { DAY_MS } from '../../core/dates.js';
import { stormDayOf } from '../../core/stormDay.js';
import { isRecent } from '../clock.js';
import { unavailable } from '../errors.js';
import { createDamageWatch } from '../integrity/damageWatch.js';
import { runInTurn, runInWorker } from '../worker.js';
import { mendFeedDays } from './store/feedDays.js';
import { openReader } from './store/reader.js';
import { createReportSearch } from './store/reportSearch.js';
import { archiveFile } from './store/schema.js';
import { createSync } from './sync.js';
import { createTurns } from './turns.js';

const LOAD_FILE = new URL('./loadFile.js', import.meta.url);
const LOAD_SAMPLE = new URL('./sample/loadSample.js', import.meta.url);

const OTHER_WAYS =
  'Load NCEI files with `npm start -- --import PATH`, or try the app on sample data with `npm run demo`.';

/** The storm reports: what is held, what it covers, and the ways in which more comes in. */
export function openArchive(surroundings) {
  const { dataDir, clock, upstream } = surroundings;
  const loading = () => sources.loading();
  const damageWatch = createDamageWatch(archiveFile(dataDir), surroundings);
  const { noteFailure } = damageWatch;
  const reader = openReader({ dataDir, clock, loading, noteFailure });
  const search = createReportSearch({ ...surroundings, loading, noteFailure });
  let nceiFailed = false;
  let nceiCheckedAt = -Infinity;

  const withSetting = (input) => ({ ...input, dataDir, now: clock() });
  const load = (task, input) => runInTurn(LOAD_FILE, task, withSetting(input));
  const inOrder = createTurns();
  const sources = createSync(surroundings, reader.ledger, load);
  const isSample = () => surroundings.sample || reader.ledger().sample;
  const isEmpty = () => reader.ledger().updatedAt === null;
  const hasFinalReports = () => reader.ledger().hasFinal;

  const followClock = () => mendFeedDays(dataDir, reader.ledger(), clock());
  followClock();

  function refuseIfSample() {
    if (!isSample()) return;
    throw new Error(
      `${dataDir} is for sample data, and takes no real reports. Use another --data.`,
    );
  }

  /** For the operator, when NCEI is out of reach. */
  const adviceWhenEmpty = (reason) =>
    `The storm archive ${isEmpty() ? 'is empty' : 'has no final reports yet'}: ${reason}. ${OTHER_WAYS}`;

  function nothingToServe() {
    const message =
      upstream.offline || nceiFailed
        ? "Storm reports aren't available yet. Try again later."
        : 'Storm reports are still loading. Try again in a minute.';
    return unavailable(message, { loading: loading() });
  }

  function refuseIfEmpty() {
    if (isEmpty()) throw nothingToServe();
  }

  async function syncFinalYears(options) {
    const failures = await sources.finalYears(options);
    nceiFailed = failures.length > 0;
    if (!nceiFailed) nceiCheckedAt = clock();
    return failures;
  }

  function rejectIfAny(failures) {
    if (!failures.length) return;
    const outcome =
      nceiFailed && !hasFinalReports()
        ? adviceWhenEmpty('NCEI could not be reached, or sent nothing usable')
        : 'What was loaded before is kept.';
    throw new AggregateError(
      failures,
      [...failures.map(({ message }) => message), outcome].join('\n'),
    );
  }

  return {
    isSample,
    coverage: reader.coverage,
    refuseIfDamaged: damageWatch.refuseIfDamaged,

    /** What to tell the operator of a server that is offline, if it has nothing to serve. */
    offlineNotice: () =>
      isEmpty() ? adviceWhenEmpty("the server is offline, so it can't reach NCEI") : undefined,

    /**
     * StormReports that occurred from `from` to `to`, both in milliseconds and inclusive. Each also
     * has a `firstId`, which stays the same through its corrections.
     */
    reportsBetween: reader.reportsBetween,

    /** Whether a recent span of time has no gap, and the feed has been read since it ended. */
    hasAnsweredFor({ from, to }) {
      const [first, last] = [stormDayOf(from), stormDayOf(to)];
      return (
        reader.ledger().feedDays.some((day) => day.stormDay === last && day.askedAt >= to) &&
        !reader.coverage().gaps.some((gap) => gap.from <= last && gap.to >= first)
      );
    },

    /** `{ rows, coverage, windDays, nearestHail }` at a point, to be written by `jsonObject`. */
    history(point, period) {
      const found = reader.history(point, period);
      if (!found) throw nothingToServe();
      return found;
    },

    /** `{ summaries, nearestHail, coverage }` of one storm day at a point, likewise. */
    dayAround(point, stormDay) {
      refuseIfEmpty();
      return reader.dayAround(point, stormDay);
    },

    /** `{ reports, coverage }`: the hail reported in a region, on one storm day or on all. */
    hailIn(region, stormDay) {
      refuseIfEmpty();
      return reader.hailIn(region, stormDay);
    },

    searchReports(filter) {
      refuseIfEmpty();
      return search(filter);
    },

    stormDays(limit) {
      refuseIfEmpty();
      return reader.stormDays(limit);
    },

    /** Several can be under way at once. They land in the order of the calls. */
    async importFile(file, { force } = {}) {
      refuseIfSample();
      const years = force ? [] : [...reader.ledger().years.values()];
      const loaded = years.map(({ fingerprint }) => fingerprint);
      return inOrder((turn) =>
        runInWorker(LOAD_FILE, 'importFile', withSetting({ file, force, loaded, turn })),
      );
    },

    /** Fetches every new NCEI file and every preliminary day. Rejects if any of it failed. */
    async sync({ force } = {}) {
      refuseIfSample();
      const failures = await syncFinalYears({ force });
      rejectIfAny([...failures, ...(await sources.allFeedDays({ force }))]);
    },

    /** Like `sync`, but only what has not been fetched for a day, and not the recent days. */
    async syncDue() {
      const failures = isRecent(nceiCheckedAt, clock(), DAY_MS) ? [] : await syncFinalYears({});
      rejectIfAny([...failures, ...(await sources.dueFeedDays())]);
    },

    async syncRecent() {
      followClock();
      const [failure] = await sources.recentFeedDays();
      if (failure) throw failure;
    },

    /** Generates sample storms up to now, adding to those that the folder has. */
    loadSample: () => runInTurn(LOAD_SAMPLE, 'loadSample', withSetting()),

    close() {
      damageWatch.close();
      reader.close();
    },
  };
}

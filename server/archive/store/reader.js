import { MINUTE_MS } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { withFileInErrors } from '../../database.js';
import { jsonList } from '../../jsonText.js';
import { coverageOf } from '../coverage.js';
import { hailIn } from '../history/areaHail.js';
import { dayAround } from '../history/dayAround.js';
import { hailDays, nearestHail } from '../history/hailDays.js';
import { dayFilter } from '../history/sightings.js';
import { windDays } from '../history/windDays.js';
import { readLayers, storeMissingDayPoints } from './dayPoints.js';
import { historyReaders } from './historyReaders.js';
import { openArchiveDatabase, readLedger } from './schema.js';

/** The request thread's view of the archive. Once open it never writes, so it waits for no import. */
export function openReader({ dataDir, clock, loading, noteFailure }) {
  const db = openArchiveDatabase(dataDir);
  withFileInErrors(db.name, storeMissingDayPoints)(db);
  const dataVersion = db.prepare('PRAGMA data_version').pluck();
  const readers = historyReaders(db);
  const newestDays = db.prepare(`
    SELECT storm_day AS date, report_count AS reportCount, max_hail_in AS maxHailIn, states
    FROM storm_days WHERE storm_day <= ? ORDER BY storm_day DESC LIMIT ?`);
  const recordsBetween = db.prepare(`
    SELECT record, coalesce(first_id, id) AS firstId FROM reports
    WHERE storm_day BETWEEN ? AND ? AND served AND time BETWEEN ? AND ? ORDER BY storm_day, time`);
  let seen = {};
  let index = {};

  const reload = db.transaction(() => {
    seen = { version: dataVersion.get(), ledger: readLedger(db) };
  });

  /** Follows every commit, whether of this process's workers or of another process. */
  function ledger() {
    if (dataVersion.get() !== seen.version) reload();
    return seen.ledger;
  }

  function coverage() {
    const current = ledger();
    const minute = Math.floor(clock() / MINUTE_MS);
    if (seen.minute !== minute)
      Object.assign(seen, { minute, coverage: coverageOf(current, clock()) });
    return { ...seen.coverage, loading: loading() };
  }

  function updateIndex() {
    const { revision } = ledger();
    if (index.revision !== revision)
      index = { revision, layers: readLayers(db, index.layers), ...readers };
  }

  /** Undefined where a few days of the feed are all there is: too little to call a history empty. */
  function history(point, period) {
    updateIndex();
    const isWanted = dayFilter(period);
    const { rows, hasHail } = hailDays(index, point, isWanted);
    if (!hasHail && !ledger().hasFinal) return undefined;
    return {
      rows: jsonList(rows),
      coverage: coverage(),
      windDays: jsonList(windDays(index, point, isWanted)),
      nearestHail: hasHail ? null : nearestHail(index, point),
    };
  }

  const watched = (read) => withFileInErrors(db.name, read, noteFailure);

  /** The index, the reports and the coverage in one reply are all of the same commit. */
  const inOneView = (read) => watched(db.transaction(read));

  return {
    ledger: watched(ledger),
    coverage: watched(coverage),

    history: inOneView(history),

    dayAround: inOneView((point, stormDay) => ({
      ...dayAround(readers, point, stormDay),
      coverage: coverage(),
    })),

    hailIn: inOneView((region, stormDay) => {
      updateIndex();
      return { reports: hailIn(index, region, stormDay), coverage: coverage() };
    }),

    stormDays: inOneView((limit) => ({
      days: newestDays
        .all(stormDayOf(clock()), limit)
        .map((day) => ({ ...day, states: day.states.split(',') })),
      coverage: coverage(),
    })),

    reportsBetween: inOneView(({ from, to }) =>
      recordsBetween
        .all(stormDayOf(from), stormDayOf(to), from, to)
        .map(({ record, firstId }) => ({ ...JSON.parse(record), firstId })),
    ),

    close: () => db.close(),
  };
}

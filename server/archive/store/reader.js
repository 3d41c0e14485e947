import { MINUTE_MS } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { namingFile } from '../../database.js';
import { coverageOf } from '../coverage.js';
import { buildHailIndex, unpackHailIndex } from '../hailIndex.js';
import { historyRowsJson } from '../history.js';
import { openArchiveDatabase, readLedger } from './schema.js';

/** The stored JSON of the reports with these row ids, in the same order. */
export function recordReader(db) {
  const select = db
    .prepare('SELECT record FROM json_each(?) AS ids CROSS JOIN reports ON row_id = ids.value')
    .pluck();
  return (rowIds) => select.all(JSON.stringify(rowIds));
}

/** The writer builds the index and stores it with the reports, so here it is only copied in. */
function readHailIndex(db) {
  const packed = db.prepare('SELECT name, bytes FROM hail_index').raw().all();
  return packed.length ? unpackHailIndex(packed) : buildHailIndex([]);
}

/** The request thread's view of the archive. It never writes, so it never waits for an import. */
export function openReader(dataDir, clock) {
  const db = openArchiveDatabase(dataDir);
  const dataVersion = db.prepare('PRAGMA data_version').pluck();
  const recordsOf = recordReader(db);
  const newestDays = db.prepare(`
    SELECT storm_day AS date, report_count AS reportCount, max_hail_in AS maxHailIn, states
    FROM storm_days WHERE storm_day <= ? ORDER BY storm_day DESC LIMIT ?`);
  const recordsBetween = db.prepare(`
    SELECT record FROM reports
    WHERE storm_day BETWEEN ? AND ? AND served AND time BETWEEN ? AND ? ORDER BY storm_day, time`);
  let seen = {};
  let hail = {};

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
    return seen.coverage;
  }

  function hailIndex() {
    const { revision } = ledger();
    if (hail.revision !== revision) hail = { revision, index: readHailIndex(db) };
    return hail.index;
  }

  /** The index, the reports and the coverage in one reply are all of the same commit. */
  const inOneView = (read) => namingFile(db.name, db.transaction(read));

  return {
    ledger: namingFile(db.name, ledger),
    coverage: namingFile(db.name, coverage),

    history: inOneView((point) => ({
      rowsJson: historyRowsJson(hailIndex(), point, recordsOf),
      coverage: coverage(),
    })),

    stormDays: inOneView((limit) => ({
      days: newestDays
        .all(stormDayOf(clock()), limit)
        .map((day) => ({ ...day, states: day.states.split(',') })),
      coverage: coverage(),
    })),

    reportsBetween: inOneView(({ from, to }) =>
      recordsBetween
        .all(stormDayOf(from), stormDayOf(to), from, to)
        .map(({ record }) => JSON.parse(record)),
    ),

    close: () => db.close(),
  };
}

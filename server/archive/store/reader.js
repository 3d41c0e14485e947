import { MINUTE_MS } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { withFileInErrors } from '../../database.js';
import { jsonList } from '../../jsonText.js';
import { coverageOf } from '../coverage.js';
import { hailDays, nearestHail } from '../history/hailDays.js';
import { windDays } from '../history/windDays.js';
import { readLayers, storeMissingDayPoints } from './dayPoints.js';
import { openArchiveDatabase, readLedger } from './schema.js';

const BY_ROW_ID = 'FROM json_each(?) AS ids CROSS JOIN reports ON row_id = ids.value';

/** The stored JSON of the reports with these row ids, in the same order. */
export function recordReader(db) {
  const select = db.prepare(`SELECT record ${BY_ROW_ID}`).pluck();
  return (rowIds) => select.all(JSON.stringify(rowIds));
}

function windDetailReader(db) {
  const select = db
    .prepare(
      `SELECT record, reports.type, wind_mph, lat, lon, wind_basis, rating, end_lat, end_lon ${BY_ROW_ID}`,
    )
    .raw();
  return (rowIds) => select.all(JSON.stringify(rowIds));
}

/** The request thread's view of the archive. Once open it never writes, so it waits for no import. */
export function openReader({ dataDir, clock, loading }) {
  const db = openArchiveDatabase(dataDir);
  withFileInErrors(db.name, storeMissingDayPoints)(db);
  const dataVersion = db.prepare('PRAGMA data_version').pluck();
  const readers = { recordsOf: recordReader(db), detailsOf: windDetailReader(db) };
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

  /** Undefined where a few days of the feed are all there is: too little to call a history empty. */
  function history(point) {
    const { revision } = ledger();
    if (index.revision !== revision)
      index = { revision, layers: readLayers(db, index.layers), ...readers };
    const rows = hailDays(index, point);
    if (!rows.length && !ledger().hasFinal) return undefined;
    return {
      rows: jsonList(rows),
      coverage: coverage(),
      windDays: jsonList(windDays(index, point)),
      nearestHail: rows.length ? null : nearestHail(index, point),
    };
  }

  /** The index, the reports and the coverage in one reply are all of the same commit. */
  const inOneView = (read) => withFileInErrors(db.name, db.transaction(read));

  return {
    ledger: withFileInErrors(db.name, ledger),
    coverage: withFileInErrors(db.name, coverage),

    history: inOneView(history),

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

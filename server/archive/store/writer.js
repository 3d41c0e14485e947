import { stormDayEnd } from '../coverage.js';
import { storeDayPoints } from './dayPoints.js';
import { reportEditor } from './reportEditor.js';
import { openArchiveDatabase, readLedger } from './schema.js';
import { dropUnusedSummaries } from './summaries.js';

/** Final reports replace preliminary ones on every storm day that they cover whole. */
function dropSuperseded(db, changedDays) {
  const between = 'storm_day BETWEEN :from AND :to';
  const reports = db.prepare(
    `DELETE FROM reports WHERE ${between} AND preliminary RETURNING storm_day`,
  );
  for (const range of readLedger(db).finalDays) {
    for (const stormDay of reports.pluck().all(range)) changedDays.add(stormDay);
    const days = db.prepare(`DELETE FROM feed_days WHERE ${between} RETURNING storm_day`);
    for (const stormDay of days.pluck().all(range)) changedDays.add(stormDay);
    for (const table of ['feed_rows', 'shrunken_days']) {
      db.prepare(`DELETE FROM ${table} WHERE ${between}`).run(range);
    }
  }
}

/**
 * Gives each storm day one source, and sums it up. A day that final reports cover only in part
 * goes to the feed once that has answered for all of it with any report, and until then to the
 * source with more.
 */
function settleDays(db, stormDays) {
  const askedAt = new Map(readLedger(db).feedDays.map((day) => [day.stormDay, day.askedAt]));
  const counts = db.prepare(`
    SELECT total(preliminary) AS preliminary, total(NOT preliminary) AS final
    FROM reports WHERE storm_day = ?`);
  const choose = db.prepare(`
    UPDATE reports SET served = NOT served
    WHERE storm_day = ? AND served != (preliminary = ?)`);
  const forget = db.prepare('DELETE FROM storm_days WHERE storm_day = ?');
  const sumUp = db.prepare(`
    INSERT INTO storm_days
    SELECT storm_day, sum(reports), max(size_in), group_concat(state ORDER BY reports DESC, state)
    FROM (SELECT storm_day, state, count(*) AS reports, max(size_in) AS size_in
          FROM reports WHERE storm_day = ? AND served GROUP BY state)
    GROUP BY storm_day`);
  for (const day of stormDays) {
    const { preliminary, final } = counts.get(day);
    const feedHasAll = askedAt.get(day) >= stormDayEnd(day);
    choose.run(day, Number(preliminary > (feedHasAll ? 0 : final)));
    forget.run(day);
    sumUp.run(day);
  }
}

/**
 * Runs `change({ db, ledger, reports, changedDays })` and brings all that follows from it up to
 * date, in one transaction: whatever stops it, the archive stays as it was.
 */
export function changeArchive(dataDir, now, change) {
  const db = openArchiveDatabase(dataDir);
  const changedDays = new Set();
  const transaction = db.transaction(() => {
    const reports = reportEditor(db, changedDays);
    const result = change({ db, ledger: readLedger(db), reports, changedDays });
    dropSuperseded(db, changedDays);
    if (changedDays.size) {
      settleDays(db, changedDays);
      storeDayPoints(db, changedDays);
      dropUnusedSummaries(db, changedDays);
      db.prepare('UPDATE archive SET revision = revision + 1, updated_at = ?').run(now);
    }
    return result;
  });
  try {
    return transaction.immediate();
  } catch (error) {
    throw Object.assign(error, { file: db.name });
  } finally {
    db.close();
  }
}

export const markUpdated = (db, now) => db.prepare('UPDATE archive SET updated_at = ?').run(now);

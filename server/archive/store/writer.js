import { clockInState } from '../../../core/localTime.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { stormDayEnd } from '../coverage.js';
import { storeDayPoints } from './dayPoints.js';
import { openArchiveDatabase, readLedger } from './schema.js';
import { dropUnusedSummaries, summaryKeeper } from './summaries.js';

/** A report as it is served: the StormReport of the API. */
function recordOf(report) {
  const { date, label } = clockInState(report.time, report.state);
  return JSON.stringify({
    id: report.id,
    type: report.type,
    occurredAtUtc: new Date(report.time).toISOString(),
    stormDay: report.stormDay,
    localDate: date,
    localTimeLabel: label,
    sizeIn: report.sizeIn,
    windMph: report.windMph,
    lat: report.lat,
    lon: report.lon,
    county: report.county,
    state: report.state,
    comment: report.comment,
    source: report.source,
    preliminary: report.preliminary,
    recordNumber: report.recordNumber,
  });
}

function inStoringOrder(reports) {
  for (const report of reports) report.stormDay ??= stormDayOf(report.time);
  return reports.sort((a, b) => a.time - b.time);
}

/** Does ahead of the transaction what needs no database. It more than doubles the memory held. */
export function prepareForStore(reports) {
  for (const report of inStoringOrder(reports)) report.record = recordOf(report);
}

/** Changes reports, and notes the storm days on which anything differs. */
function reportEditor(db, changedDays) {
  const erase = db.prepare('DELETE FROM reports WHERE id = ? RETURNING storm_day').pluck();
  const details = 'record, wind_basis, rating, end_lat, end_lon, lacks_track, reporter, summary_id';
  const isHeld = db.prepare(
    `SELECT 1 FROM reports WHERE id = ? AND (${details}) IS (?, ?, ?, ?, ?, ?, ?, ?)`,
  );
  const insertIfNew = db.prepare(`
    INSERT INTO reports
      (id, preliminary, served, storm_day, time, type, state, size_in, wind_mph, lat, lon, ${details})
    VALUES (?, ?, 1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`);
  const summaryIdOf = summaryKeeper(db);

  function add(reports) {
    for (const report of inStoringOrder(reports)) {
      const { id, preliminary, stormDay, time, type, state, sizeIn, windMph, lat, lon } = report;
      const { windBasis, rating, endLat, endLon, lacksTrack = false } = report;
      const record = report.record ?? recordOf(report);
      const searched = [
        id,
        Number(preliminary),
        stormDay,
        time,
        type,
        state,
        sizeIn,
        windMph,
        lat,
        lon,
      ];
      const wind = [windBasis, rating, endLat, endLon, Number(lacksTrack)];
      const served = [record, ...wind, report.reporter, summaryIdOf(report)];
      const insert = () => insertIfNew.run(...searched, ...served).changes;
      if (!insert()) {
        if (isHeld.get(id, ...served)) continue;
        remove([id]);
        insert();
      }
      changedDays.add(stormDay);
    }
  }

  function remove(ids) {
    for (const stormDay of ids.flatMap((id) => erase.all(id))) changedDays.add(stormDay);
  }

  function replace(heldIds, reports) {
    const kept = new Set(reports.map(({ id }) => id));
    remove(heldIds.filter((id) => !kept.has(id)));
    add(reports);
  }

  return { add, remove, replace };
}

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

export const isShrunk = (heldCount, newCount) => newCount * 2 < heldCount;

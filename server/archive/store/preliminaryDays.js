import { HOUR_MS, addDays } from '../../../core/dates.js';
import { isWithin } from '../../../core/ranges.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { isShrunk } from '../../losses.js';
import { standingReports } from '../sources/lsr.js';
import { CORRECTION_REACH_DAYS } from '../sources/lsrCorrections.js';
import { flawOf } from '../sources/skippedRows.js';
import { recordFeedDays } from './feedDays.js';
import { HELD_COLUMNS, reportLoss } from './reportLoss.js';

/** How long the feed must keep giving a day under half of its reports before that is believed. */
const SHRINK_DOUBT_MS = HOUR_MS;

export function* eachDay({ from, to }) {
  for (let day = from; day <= to; day = addDays(day, 1)) yield day;
}

function byStormDay(rows) {
  const days = new Map();
  for (const row of rows) {
    const day = stormDayOf(row.time);
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(row);
  }
  return days;
}

/**
 * Keeps a file's rows, in place of those held for `replacedDays` and beside those of other days,
 * and takes out every report that has been corrected, whichever file it came in.
 * @returns {object[]} the file's reports that stand
 */
function applyCorrections({ db, reports }, file, replacedDays, now) {
  const select = db.prepare('SELECT rows FROM feed_rows WHERE storm_day = ?').pluck();
  const heldOn = (day) => (replacedDays.has(day) ? [] : JSON.parse(select.get(day) ?? '[]'));
  const fresh = byStormDay(file.rows);
  const around = (day) => ({
    from: addDays(day, -CORRECTION_REACH_DAYS),
    to: addDays(day, CORRECTION_REACH_DAYS),
  });
  const nearbyDays = new Set([...fresh.keys()].flatMap((day) => [...eachDay(around(day))]));
  const standing = standingReports(file, [...nearbyDays].flatMap(heldOn), now);

  const store = db.prepare('INSERT OR REPLACE INTO feed_rows VALUES (?, ?)');
  for (const day of new Set([...replacedDays, ...fresh.keys()])) {
    const rows = [...heldOn(day), ...(fresh.get(day) ?? [])].map((row) => JSON.stringify(row));
    store.run(day, `[${[...new Set(rows)]}]`);
  }
  const note = db.prepare('INSERT OR IGNORE INTO withdrawn VALUES (?)');
  for (const id of standing.withdrawnIds) note.run(id);
  reports.remove(standing.withdrawnIds);
  return standing.reports;
}

function noteFirstIds(db, reports) {
  const note = db.prepare('UPDATE reports SET first_id = ? WHERE id = ?');
  for (const { id, firstId } of reports) if (firstId !== id) note.run(firstId, id);
}

/**
 * Why the feed's answer for a day is not believed, if it is not. Under half of the reports is
 * believed in the end, and the loss of a whole state's or type's never is.
 * @returns {{ day: string, since: number, loss?: string } | undefined}
 */
function doubtOf(db, day, held, offered, askedAt) {
  const note = db.prepare(`
    INSERT INTO shrunken_days VALUES (?, ?)
    ON CONFLICT DO UPDATE SET since = min(since, excluded.since) RETURNING since`);
  const loss = reportLoss(held, offered);
  if (!loss && !isShrunk(held.length, offered.length)) return undefined;
  const since = note.pluck().get(day, askedAt);
  return loss || askedAt - since < SHRINK_DOUBT_MS ? { day, since, loss } : undefined;
}

/**
 * Replaces whole storm days with the feed's answer for them. A day that is in doubt takes what is
 * new, loses nothing, and does not count as answered.
 * @returns {{ stored: object[], doubted: ReturnType<typeof doubtOf>[] }}
 */
export function storeFeedWindow(archive, file, { window, askedAt, sentAt = Infinity, force, now }) {
  const { db, ledger, reports } = archive;
  const heldOn = db.prepare(
    `SELECT ${HELD_COLUMNS} FROM reports WHERE storm_day = ? AND preliminary AND time <= ?`,
  );
  const rowsOn = byStormDay(file.rows);
  const offeredOn = (stormDay) =>
    (rowsOn.get(stormDay) ?? [])
      .filter((row) => !flawOf(row, now))
      .map(({ state, type }) => ({ state, type, stormDay }));
  const days = [...eachDay(window)].filter((day) => !isWithin(ledger.finalDays, day));
  const doubtOn = (day) => doubtOf(db, day, heldOn.all(day, now), offeredOn(day), askedAt) ?? [];
  const doubted = force ? [] : days.flatMap(doubtOn);
  const answered = days.filter((day) => !doubted.some((doubt) => doubt.day === day));
  const endDoubt = db.prepare('DELETE FROM shrunken_days WHERE storm_day = ?');
  for (const day of answered) endDoubt.run(day);

  const rows = days.flatMap((day) => rowsOn.get(day) ?? []);
  file.skipped.add('outside the days asked for', file.rows.length - rows.length);
  const stored = applyCorrections(archive, { ...file, rows }, new Set(answered), now);
  reports.replace(
    answered.flatMap((day) => heldOn.all(day, now)).map(({ id }) => id),
    stored,
  );
  noteFirstIds(db, stored);
  // Whatever our clock says, the feed cannot answer for what has not happened by its own.
  recordFeedDays(archive, answered, Math.min(askedAt, sentAt));
  return { stored, doubted };
}

/**
 * Adds a file's reports and answers for no day: nothing in it shows whether it was asked for one
 * state or all, or where it should have ended.
 */
export function addPreliminary(archive, file, now) {
  const { db, ledger, reports } = archive;
  const read = applyCorrections(archive, file, new Set(), now);
  const isWithdrawn = db.prepare('SELECT 1 FROM withdrawn WHERE id = ?');
  const standing = read.filter(({ id }) => !isWithdrawn.get(id));
  const wanted = standing.filter(({ time }) => !isWithin(ledger.finalDays, stormDayOf(time)));
  file.skipped.add('replaced by a correction', read.length - standing.length);
  file.skipped.add('on days that have final reports', standing.length - wanted.length);
  reports.add(wanted);
  noteFirstIds(db, wanted);
  return wanted;
}

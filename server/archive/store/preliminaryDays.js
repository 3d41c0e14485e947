import { addDays } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { isWithin, stormDayEnd } from '../coverage.js';
import { markUpdated, refuseIfShrunk } from './writer.js';

/** Below this, one withdrawn report could halve a day. */
const BUSY_DAY = 10;

export function* eachDay({ from, to }) {
  for (let day = from; day <= to; day = addDays(day, 1)) yield day;
}

function withdraw({ db, reports }, ids) {
  const note = db.prepare('INSERT OR IGNORE INTO withdrawn VALUES (?)');
  for (const id of ids) note.run(id);
  reports.remove(ids);
}

/** Notes that the feed has answered for these storm days, with reports or without. */
export function recordFeedDays({ db, ledger, changedDays }, days, askedAt) {
  const before = new Map(ledger.feedDays.map((day) => [day.stormDay, day.askedAt]));
  const upsert = db.prepare('INSERT OR REPLACE INTO feed_days VALUES (?, ?)');
  for (const day of days) {
    upsert.run(day, askedAt);
    const isWhole = (time) => time >= stormDayEnd(day);
    if (isWhole(askedAt) !== isWhole(before.get(day))) changedDays.add(day);
  }
  markUpdated(db, askedAt);
}

/** Replaces whole storm days with the feed's answer for them. */
export function storeFeedWindow(archive, file, { window, askedAt, force }) {
  const { db, ledger, reports } = archive;
  const heldOn = db.prepare('SELECT id FROM reports WHERE storm_day = ? AND preliminary').pluck();
  withdraw(archive, file.withdrawnIds);
  const days = new Map(
    [...eachDay(window)]
      .filter((day) => !isWithin(ledger.finalDays, day))
      .map((day) => [day, { heldIds: heldOn.all(day), fresh: [] }]),
  );
  for (const report of file.reports) days.get(stormDayOf(report.time))?.fresh.push(report);
  const heldIds = [...days.values()].flatMap((day) => day.heldIds);
  const fresh = [...days.values()].flatMap((day) => day.fresh);
  if (!force) {
    refuseIfShrunk(`${window.from} to ${window.to}`, heldIds.length, fresh.length);
    for (const [day, each] of days) {
      if (each.heldIds.length >= BUSY_DAY)
        refuseIfShrunk(day, each.heldIds.length, each.fresh.length);
    }
  }
  reports.replace(heldIds, fresh);
  recordFeedDays(archive, days.keys(), askedAt);
  file.skipped.add('outside the days asked for', file.reports.length - fresh.length);
  return fresh;
}

/**
 * Adds a file's reports and answers for no day: nothing in it shows whether it was asked for one
 * state or all, or where it should have ended.
 */
export function addPreliminary(archive, file) {
  const { db, ledger, reports } = archive;
  withdraw(archive, file.withdrawnIds);
  const isWithdrawn = db.prepare('SELECT 1 FROM withdrawn WHERE id = ?');
  const standing = file.reports.filter(({ id }) => !isWithdrawn.get(id));
  const wanted = standing.filter(({ time }) => !isWithin(ledger.finalDays, stormDayOf(time)));
  file.skipped.add('replaced by a correction', file.reports.length - standing.length);
  file.skipped.add('on days that have final reports', standing.length - wanted.length);
  reports.add(wanted);
  return wanted;
}

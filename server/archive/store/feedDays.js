// Which storm days the feed has answered for, and as of when.
import { FEED_SILENCE_MS, stormDayEnd } from '../coverage.js';
import { changeArchive, markUpdated } from './writer.js';

/** Notes that the feed has answered for these storm days, with reports or without. */
export function recordFeedDays({ db, ledger, changedDays }, days, askedAt) {
  const before = new Map(ledger.feedDays.map((day) => [day.stormDay, day.askedAt]));
  const upsert = db.prepare(`
    INSERT INTO feed_days VALUES (?, ?, ?) ON CONFLICT DO UPDATE
    SET asked_at = excluded.asked_at, whole_at = coalesce(whole_at, excluded.whole_at)`);
  for (const day of days) {
    const isWhole = (time) => time >= stormDayEnd(day);
    upsert.run(day, askedAt, isWhole(askedAt) ? askedAt : null);
    if (isWhole(askedAt) !== isWhole(before.get(day))) changedDays.add(day);
  }
  if (days.length) markUpdated(db, askedAt);
}

/**
 * An answer that is dated ahead of the clock was dated by a wrong one, and may be for days that had
 * not happened. It is dated back to what is sure: the newest report, or an earlier whole answer.
 */
export function mendFeedDays(dataDir, { feedDays, sample }, now) {
  const soon = now + FEED_SILENCE_MS;
  if (sample || !feedDays.some(({ askedAt }) => askedAt > soon)) return;
  changeArchive(dataDir, now, ({ db, changedDays }) => {
    const newest = db.prepare(
      'SELECT time FROM reports ORDER BY storm_day DESC, time DESC LIMIT 1',
    );
    db.prepare('UPDATE feed_days SET whole_at = NULL WHERE whole_at > ?').run(soon);
    const dateBack = db.prepare(`
      UPDATE feed_days SET asked_at = max(:newest, coalesce(whole_at, 0))
      WHERE asked_at > max(:soon, :newest) RETURNING storm_day`);
    const days = dateBack.pluck().all({ soon, newest: newest.pluck().get() ?? 0 });
    for (const day of days) changedDays.add(day);
  });
}

import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { AREA_TOGGLES, MESSAGE_DAYS } from '../../core/areas.js';
import { DAY_MS, HOUR_MS } from '../../core/dates.js';
import { FREE_AREAS } from '../../core/plan.js';

const PAGE_SIZE = 100;
const FRESH_MS = 12 * HOUR_MS;
const NO_FIGURES = { office: null, reportCount: null, maxHailIn: null, endsAt: null };

const IS_FREE_AREA = `${FREE_AREAS} > (
  SELECT count(*) FROM areas AS older WHERE older.install = areas.install
  AND (older.createdAt, older.officeCode) < (areas.createdAt, areas.officeCode))`;

const areaAudience = ({ field, pro }) =>
  `FROM areas JOIN installs ON installs.id = areas.install
   WHERE officeCode = :office AND ${field} AND (proUntil > :now OR ${pro ? 'FALSE' : IS_FREE_AREA})`;

const AUDIENCES = [
  ...AREA_TOGGLES.map((toggle) => [toggle.kind, areaAudience(toggle)]),
  ['news', 'FROM installs WHERE newsOptIn'],
];

/**
 * @typedef {object} Message
 * @property {string} key names the event: an install gets one message for one key
 * @property {'warning' | 'outlook' | 'reportDigest' | 'summary' | 'news'} kind
 * @property {string} title
 * @property {string} body
 * @property {string} [office]
 * @property {number} [reportCount]
 * @property {number} [maxHailIn]
 * @property {number} [endsAt] when a warning ends
 */

/** Messages, and who was sent each. */
export function createMailbox(db, clock) {
  const saveMessage = db.prepare(
    `INSERT INTO messages (key, kind, office, title, body, reportCount, maxHailIn, endsAt, sentAt)
     VALUES (:key, :kind, :office, :title, :body, :reportCount, :maxHailIn, :endsAt, :now)
     ON CONFLICT (key) DO UPDATE SET body = :body, maxHailIn = :maxHailIn, endsAt = :endsAt
     RETURNING id`,
  );
  // Positions follow the clock, so a phone's cursor is still good after a restore from backup.
  const advance = db.prepare(
    'UPDATE lastPosition SET position = max(position + 1, ?) RETURNING position',
  );
  const deliver = new Map(
    AUDIENCES.map(([kind, audience]) => [
      kind,
      db.prepare(`INSERT OR IGNORE INTO deliveries SELECT :id, installs.id, :position ${audience}`),
    ]),
  );
  const page = db.prepare(
    `SELECT messages.*, position FROM deliveries JOIN messages ON messages.id = message
     WHERE install = ? AND position > ? AND sentAt > ? ORDER BY position LIMIT ${PAGE_SIZE + 1}`,
  );
  const endOf = db.prepare('SELECT endsAt FROM messages WHERE key = ?').pluck();
  const endOthers = db.prepare(
    `UPDATE messages SET endsAt = :now
     WHERE endsAt > :now AND key NOT IN (SELECT value FROM json_each(:keys))`,
  );
  const findHandled = db.prepare('SELECT 1 FROM handled WHERE key = ?');
  const markHandled = db.prepare('INSERT OR IGNORE INTO handled VALUES (?, ?)');
  const forgetHandled = db.prepare('DELETE FROM handled WHERE handledAt < ?');
  const deleteOldest = db.prepare(
    'DELETE FROM messages WHERE id = (SELECT id FROM messages WHERE sentAt < ? LIMIT 1)',
  );
  const oldestKept = () => clock() - MESSAGE_DAYS * DAY_MS;

  /** Gives a Message to all who opted in and do not have it yet, and returns their number. */
  const send = db.transaction((message) => {
    const now = clock();
    const whole = { ...NO_FIGURES, ...message, now };
    const recipients = { ...whole, ...saveMessage.get(whole), ...advance.get(now) };
    return deliver.get(message.kind).run(recipients).changes;
  }).immediate;

  /** Marks `keys` as dealt with and sends `message`, if one is given: both, or neither. */
  const settle = db.transaction((keys, message) => {
    const fresh = keys.filter((key) => markHandled.run(key, clock()).changes > 0);
    if (message && fresh.length > 0) send(message);
  }).immediate;

  /** Oldest first. `cursor` is the next call's `after`. A `stale` message is too late to ring for. */
  function read(install, after) {
    const rows = page.all(install, after, oldestKept());
    const shown = rows.slice(0, PAGE_SIZE);
    const messages = shown.map((row) => ({
      id: row.key,
      kind: row.kind,
      areaId: row.office,
      title: row.title,
      body: row.body,
      reportCount: row.reportCount,
      maxHailIn: row.maxHailIn,
      sentAt: new Date(row.sentAt).toISOString(),
      stale: (row.endsAt ?? row.sentAt + FRESH_MS) <= clock(),
    }));
    return { messages, cursor: shown.at(-1)?.position ?? after, more: rows.length > PAGE_SIZE };
  }

  async function prune() {
    forgetHandled.run(oldestKept());
    while (deleteOldest.run(oldestKept()).changes > 0) await letRequestsIn();
  }

  return {
    send,
    settle,
    read,
    prune,
    isSettled: (key) => findHandled.get(key) !== undefined,
    endOf: (key) => endOf.get(key),
    endWarningsOtherThan: (keys) => endOthers.run({ now: clock(), keys: JSON.stringify(keys) }),
  };
}

import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { AREA_TOGGLES, MESSAGE_DAYS } from '../../core/alerts/areas.js';
import { DAY_MS, HOUR_MS } from '../../core/dates.js';
import { FREE_AREAS } from '../../core/plan.js';

const PAGE_SIZE = 100;
const FRESH_MS = 12 * HOUR_MS;
const BLANK = { office: null, reportCount: null, maxHailIn: null, endsAt: null, counties: null };
const REWRITTEN = [
  'title',
  'body',
  'reportCount',
  'maxHailIn',
  'endsAt',
  'counties',
  'threat',
  'reports',
];
const COLUMNS = ['key', 'kind', 'office', ...REWRITTEN];
const parametersFor = (columns) => columns.map((column) => `:${column}`);

const rowOf = ({ threat = {}, reports = [], ...message }) => ({
  ...BLANK,
  ...message,
  threat: JSON.stringify(threat),
  reports: JSON.stringify(reports),
});
const differs = (row, earlier) => REWRITTEN.some((column) => earlier?.[column] !== row[column]);

/** A digest whose reports have all been withdrawn is as much over as a warning that has ended. */
const isStale = ({ reportCount, endsAt, roseAt, sentAt }, now) =>
  reportCount === 0 || (endsAt ?? (roseAt ?? sentAt) + FRESH_MS) <= now;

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

const OPT_INS = [...AREA_TOGGLES, { kind: 'news', field: 'newsOptIn' }].map(
  ({ kind, field }) => `WHEN '${kind}' THEN ${field}`,
);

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
 * @property {string} [counties] where a warning holds
 * @property {Record<string, number>} [threat] a warning's levels; a phone rings again if one rises
 * @property {{ id: string, sizeIn?: number | null, withdrawn?: true }[]} [reports] what a digest
 *   counts, or once did
 */

/** Messages, and who was sent each. */
export function createMailbox(db, clock) {
  const findMessage = db.prepare('SELECT * FROM messages WHERE key = ?');
  const saveMessage = db.prepare(
    `INSERT INTO messages (${COLUMNS}, sentAt) VALUES (${parametersFor(COLUMNS)}, :now)
     ON CONFLICT (key) DO UPDATE SET (${REWRITTEN}) = (${parametersFor(REWRITTEN)})
     RETURNING id`,
  );
  // Positions follow the wall clock, so a phone's cursor is still good after a restore from backup.
  const advance = db.prepare(
    'UPDATE lastPosition SET position = max(position + 1, ?) RETURNING position',
  );
  const lastPosition = db.prepare('SELECT position FROM lastPosition').pluck();
  const deliver = new Map(
    AUDIENCES.map(([kind, audience]) => [
      kind,
      db.prepare(
        `INSERT INTO deliveries SELECT :id, installs.id, :position ${audience}
         ON CONFLICT DO UPDATE SET position = :position WHERE :isRewritten`,
      ),
    ]),
  );
  const redeliver = db.prepare('UPDATE deliveries SET position = :position WHERE message = :id');
  const markRisen = db.prepare('UPDATE messages SET roseAt = :now WHERE key = :key');
  const sentTo = db.prepare(
    'SELECT key, sentAt, reports FROM messages WHERE office = ? AND kind = ? AND sentAt > ?',
  );
  const withdraw = db.prepare(
    `DELETE FROM deliveries WHERE install = :install AND NOT (
       SELECT CASE kind ${OPT_INS.join(' ')} END IS TRUE FROM messages
       JOIN installs ON installs.id = :install
       LEFT JOIN areas ON areas.install = :install AND officeCode = office
       WHERE messages.id = message)`,
  );
  const page = db.prepare(
    `SELECT messages.*, position FROM deliveries JOIN messages ON messages.id = message
     WHERE install = ? AND position > ? AND sentAt > ? ORDER BY position LIMIT ${PAGE_SIZE + 1}`,
  );
  const openWarnings = db.prepare(
    `SELECT key, office, title AS event, counties FROM messages
     WHERE kind = 'warning' AND (endsAt IS NULL OR endsAt > ?)`,
  );
  const findHandled = db.prepare('SELECT 1 FROM handled WHERE key = ?');
  const markHandled = db.prepare('INSERT OR IGNORE INTO handled VALUES (?, ?)');
  const forgetHandled = db.prepare('DELETE FROM handled WHERE handledAt < ?');
  const deleteOldest = db.prepare(
    'DELETE FROM messages WHERE id = (SELECT id FROM messages WHERE sentAt < ? LIMIT 1)',
  );
  const oldestKept = () => clock() - MESSAGE_DAYS * DAY_MS;

  /**
   * Gives a Message to all who opted in and do not have it yet, and returns their number. If its
   * key has been sent with other contents, those who have it get it again.
   */
  const send = db.transaction((message) => {
    const row = { ...rowOf(message), now: clock() };
    const isRewritten = Number(differs(row, findMessage.get(row.key)));
    const delivery = { ...row, ...saveMessage.get(row), ...advance.get(Date.now()), isRewritten };
    return deliver.get(row.kind).run(delivery).changes;
  }).immediate;

  /** Changes a Message that has been sent, for those who have it and nobody else. */
  const rewrite = db.transaction((message) => {
    const row = { ...rowOf(message), now: clock() };
    const earlier = findMessage.get(row.key);
    if (!differs(row, earlier)) return;
    redeliver.run({ ...saveMessage.get(row), ...advance.get(Date.now()) });
    if (row.maxHailIn > (earlier.maxHailIn ?? 0)) markRisen.run(row);
  }).immediate;

  /** Marks `keys` as dealt with and sends `message`, if one is given: both, or neither. */
  const settle = db.transaction((keys, message) => {
    const fresh = keys.filter((key) => markHandled.run(key, clock()).changes > 0);
    if (message && fresh.length > 0) send(message);
  }).immediate;

  /** Oldest first. `cursor` is the next call's `after`. A `stale` message is too late to ring for. */
  function read(install, cursor) {
    // A cursor from the future was given by a lost store whose clock ran ahead.
    const after = cursor > Math.max(lastPosition.get(), Date.now()) ? 0 : cursor;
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
      threat: JSON.parse(row.threat),
      reports: JSON.parse(row.reports).filter(({ withdrawn }) => !withdrawn),
      sentAt: new Date(row.sentAt).toISOString(),
      stale: isStale(row, clock()),
    }));
    return { messages, cursor: shown.at(-1)?.position ?? after, more: rows.length > PAGE_SIZE };
  }

  async function prune() {
    forgetHandled.run(oldestKept());
    while (deleteOldest.run(oldestKept()).changes > 0) await letRequestsIn();
  }

  return {
    send,
    rewrite,
    settle,
    read,
    prune,
    isSettled: (key) => findHandled.get(key) !== undefined,
    endOf: (key) => findMessage.get(key)?.endsAt,
    sentTo: (office, kind) =>
      sentTo
        .all(office, kind, oldestKept())
        .map((row) => ({ ...row, reports: JSON.parse(row.reports) })),
    openWarnings: () => openWarnings.all(clock()),
    /** Takes back from an install whatever it is no longer opted in to. */
    withdrawUnwanted: (install) => withdraw.run({ install }),
  };
}

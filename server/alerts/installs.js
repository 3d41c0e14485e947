import { createHash } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { AREA_TOGGLES, MESSAGE_DAYS } from '../../core/alerts/areas.js';
import { DAY_MS } from '../../core/dates.js';
import { Refusal, unavailable } from '../errors.js';

const MAX_INSTALLS = 100_000;
const IDLE_DAYS = 365;
const FIELDS = AREA_TOGGLES.map(({ field }) => field);

// The secrets are random and long, so a fast hash with no salt is enough.
const hashOf = (secret) => createHash('sha256').update(secret).digest();
const pushTokenOf = (installId) => hashOf(`push token ${installId}`).toString('hex');

const togglesAs = (convert, source) =>
  Object.fromEntries(FIELDS.map((field) => [field, convert(source[field])]));

/**
 * Phones and their areas. The install id changes an install's settings; the push token
 * only reads its messages.
 */
export function createInstalls(db, clock, mailbox, maxInstalls = MAX_INSTALLS) {
  const bySecret = db.prepare('SELECT id, seenAt FROM installs WHERE secretHash = ?');
  const byToken = db.prepare('SELECT id, seenAt, hasFetched FROM installs WHERE tokenHash = ?');
  const count = db.prepare('SELECT count(*) FROM installs').pluck();
  const markFetched = db.prepare('UPDATE installs SET hasFetched = 1 WHERE id = ?');
  const markSeen = db.prepare('UPDATE installs SET seenAt = ? WHERE id = ?');
  const save = db.prepare(
    `INSERT INTO installs (secretHash, tokenHash, newsOptIn, proUntil, seenAt)
     VALUES (:secretHash, :tokenHash, :newsOptIn, :proUntil, :now)
     ON CONFLICT (secretHash) DO UPDATE SET newsOptIn = :newsOptIn, proUntil = :proUntil
     WHERE newsOptIn != :newsOptIn OR proUntil != :proUntil`,
  );
  const areasOf = db.prepare('SELECT * FROM areas WHERE install = ? ORDER BY createdAt');
  const saveArea = db.prepare(
    `REPLACE INTO areas (install, officeCode, createdAt, ${FIELDS})
     VALUES (:install, :officeCode, :createdAt, ${FIELDS.map((field) => `:${field}`)})`,
  );
  const deleteArea = db.prepare('DELETE FROM areas WHERE install = ? AND officeCode = ?');
  const deleteIdle = db.prepare(
    'DELETE FROM installs WHERE id IN (SELECT id FROM installs WHERE seenAt < ? LIMIT 20)',
  );
  // A phone that is dropped registers again at its next sync.
  const dropLeastUsed = db.prepare(
    `DELETE FROM installs WHERE id = coalesce(
       (SELECT id FROM installs WHERE NOT hasFetched ORDER BY seenAt LIMIT 1),
       (SELECT id FROM installs WHERE seenAt < ? ORDER BY seenAt LIMIT 1))`,
  );

  function recognize(lookup, secret) {
    const install = lookup.get(hashOf(secret));
    if (!install) throw new Refusal(401, 'authorization names no install. PUT /install first.');
    if (clock() - install.seenAt > DAY_MS) markSeen.run(clock(), install.id);
    return install;
  }

  const isRegistered = (installId) => bySecret.get(hashOf(installId)) !== undefined;

  const hasRoom = () =>
    count.get() < maxInstalls || dropLeastUsed.run(clock() - MESSAGE_DAYS * DAY_MS).changes > 0;

  /** `proUntil` is kept so that Pro messages stop on time if the phone never calls again. */
  function register(installId, { newsOptIn, proUntil }) {
    if (!isRegistered(installId) && !hasRoom()) {
      throw unavailable(`This server is full: it holds alerts for ${maxInstalls} phones.`);
    }
    const pushToken = pushTokenOf(installId);
    const { changes } = save.run({
      secretHash: hashOf(installId),
      tokenHash: hashOf(pushToken),
      newsOptIn: Number(newsOptIn),
      proUntil: proUntil === null ? 0 : Date.parse(proUntil),
      now: clock(),
    });
    const { id } = recognize(bySecret, installId);
    if (changes > 0) mailbox.withdrawUnwanted(id);
    const areas = areasOf.all(id).map((row) => ({
      officeCode: row.officeCode,
      ...togglesAs(Boolean, row),
      createdAt: new Date(row.createdAt).toISOString(),
    }));
    return { pushToken, areas };
  }

  function subscribe(installId, area) {
    const { id } = recognize(bySecret, installId);
    saveArea.run({
      install: id,
      officeCode: area.officeCode,
      createdAt: Date.parse(area.createdAt),
      ...togglesAs(Number, area),
    });
    mailbox.withdrawUnwanted(id);
  }

  function unsubscribe(installId, officeCode) {
    const { id } = recognize(bySecret, installId);
    deleteArea.run(id, officeCode);
    mailbox.withdrawUnwanted(id);
  }

  async function prune() {
    while (deleteIdle.run(clock() - IDLE_DAYS * DAY_MS).changes > 0) await letRequestsIn();
  }

  function messagesFor(pushToken, after) {
    const { id, hasFetched } = recognize(byToken, pushToken);
    if (!hasFetched) markFetched.run(id);
    return mailbox.read(id, after);
  }

  return { isRegistered, register, subscribe, unsubscribe, messagesFor, prune };
}

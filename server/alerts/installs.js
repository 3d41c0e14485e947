import { createHash } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { AREA_TOGGLES } from '../../core/areas.js';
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
export function createInstalls(db, clock, maxInstalls = MAX_INSTALLS) {
  const bySecret = db.prepare('SELECT id, seenAt FROM installs WHERE secretHash = ?');
  const byToken = db.prepare('SELECT id, seenAt FROM installs WHERE tokenHash = ?');
  const count = db.prepare('SELECT count(*) FROM installs').pluck();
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

  function recognize(lookup, secret) {
    const install = lookup.get(hashOf(secret));
    if (!install) throw new Refusal(401, 'authorization names no install. PUT /install first.');
    if (clock() - install.seenAt > DAY_MS) markSeen.run(clock(), install.id);
    return install.id;
  }

  const isRegistered = (installId) => bySecret.get(hashOf(installId)) !== undefined;

  /** `proUntil` is kept so that Pro messages stop on time if the phone never calls again. */
  function register(installId, { newsOptIn, proUntil }) {
    if (!isRegistered(installId) && count.get() >= maxInstalls) {
      throw unavailable(`This server is full: it holds alerts for ${maxInstalls} phones.`);
    }
    const pushToken = pushTokenOf(installId);
    save.run({
      secretHash: hashOf(installId),
      tokenHash: hashOf(pushToken),
      newsOptIn: Number(newsOptIn),
      proUntil: proUntil === null ? 0 : Date.parse(proUntil),
      now: clock(),
    });
    const areas = areasOf.all(recognize(bySecret, installId)).map((row) => ({
      officeCode: row.officeCode,
      ...togglesAs(Boolean, row),
      createdAt: new Date(row.createdAt).toISOString(),
    }));
    return { pushToken, areas };
  }

  function subscribe(installId, area) {
    saveArea.run({
      install: recognize(bySecret, installId),
      officeCode: area.officeCode,
      createdAt: Date.parse(area.createdAt),
      ...togglesAs(Number, area),
    });
  }

  function unsubscribe(installId, officeCode) {
    deleteArea.run(recognize(bySecret, installId), officeCode);
  }

  async function prune() {
    while (deleteIdle.run(clock() - IDLE_DAYS * DAY_MS).changes > 0) await letRequestsIn();
  }

  const holderOf = (pushToken) => recognize(byToken, pushToken);

  return { isRegistered, register, subscribe, unsubscribe, holderOf, prune };
}

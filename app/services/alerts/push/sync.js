import { subscriptionChanges } from '../../../../core/alerts/areas.js';
import { Billing } from '../../billing';
import { areasRecord, newsOptInRecord } from '../areas';
import { pruneInbox, receiveMessages } from '../inbox';

/**
 * @typedef {object} Push
 * @property {() => Promise<boolean>} isRegistered
 * @property {(settings: { newsOptIn: boolean, proUntil: string | null }) => Promise<object[]>} register
 *   resolves to the areas that are subscribed
 * @property {(area: object) => Promise<void>} subscribe also changes what an area sends
 * @property {(area: object) => Promise<void>} unsubscribe
 * @property {(callback: (messages: object[]) => Promise<void>) => void} onMessage
 * @property {() => Promise<void>} collect hands the messages that are waiting to that callback
 */

let lastSync = Promise.resolve();

async function sync(push) {
  await pruneInbox();
  const [areas, newsOptIn, { expiresAt }] = await Promise.all([
    areasRecord.load(),
    newsOptInRecord.load(),
    Billing.getEntitlement(),
  ]);
  // Someone who never asked for alerts stays unknown to the server.
  if (areas.length === 0 && !newsOptIn && !(await push.isRegistered())) return;

  const held = await push.register({ newsOptIn, proUntil: expiresAt });
  const changes = subscriptionChanges(areas, held);
  for (const area of changes.unsubscribe) await push.unsubscribe(area);
  for (const area of changes.subscribe) await push.subscribe(area);

  push.onMessage(receiveMessages);
  await push.collect();
}

/**
 * Makes the subscriptions match the phone's areas, then takes in new messages. The phone's records
 * are the truth, so a change made offline needs no queue. Runs never overlap.
 * @param {Push} push
 */
export function syncPush(push) {
  const run = lastSync.then(() => sync(push));
  lastSync = run.catch(() => {});
  return run;
}

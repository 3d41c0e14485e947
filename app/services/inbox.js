import * as v from 'valibot';
import { MESSAGE_KINDS } from '../../core/areas.js';
import { figuresLine, newItems, pruned } from '../../core/inbox.js';
import { areasRecord } from './areas';
import { showNotification } from './notifications';
import { defineRecord, moment } from './records';
import { settingsRecord } from './settings';

export const inboxRecord = defineRecord({
  name: 'inbox',
  title: 'inbox',
  schema: v.array(
    v.object({
      id: v.string(),
      kind: v.picklist(MESSAGE_KINDS),
      areaId: v.nullable(v.string()),
      areaName: v.nullable(v.string()),
      title: v.string(),
      body: v.string(),
      reportCount: v.nullable(v.number()),
      maxHailIn: v.nullable(v.number()),
      sentAt: moment,
      receivedAt: moment,
      read: v.boolean(),
      deleted: v.boolean(),
      sample: v.boolean(),
    }),
  ),
  initial: [],
});

export const changeItem = (id, changes) =>
  inboxRecord.update((items) =>
    items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );

export const pruneInbox = () =>
  inboxRecord.update((items) => {
    const kept = pruned(items, Date.now());
    return kept.length === items.length ? items : kept;
  });

const notificationOf = (item, units) => ({
  id: item.id,
  title: item.areaName ? `${item.title}: ${item.areaName}` : item.title,
  body: [figuresLine(item, units), item.body.split('\n')[0]].filter(Boolean).join('. '),
});

/** Files messages in the Inbox and rings for the new ones. Rejects if they could not be stored. */
export async function receiveMessages(messages) {
  const [areas, { units }] = await Promise.all([areasRecord.load(), settingsRecord.load()]);
  let arrived;
  const isSaved = await inboxRecord.update((items) => {
    arrived = newItems(items, messages, areas, Date.now());
    return pruned([...arrived, ...items], Date.now());
  });
  const stale = new Set(messages.filter((message) => message.stale).map(({ id }) => id));
  for (const item of arrived.filter(({ id }) => !stale.has(id))) {
    await showNotification(notificationOf(item, units));
  }
  if (!isSaved) throw new Error("Couldn't save new messages on this device.");
}

import * as v from 'valibot';
import { MESSAGE_KINDS } from '../../../core/alerts/areas.js';
import { figuresLine, filed, pruned } from '../../../core/alerts/inbox.js';
import { defineRecord, moment } from '../records';
import { settingsRecord } from '../settings';
import { areasRecord } from './areas';
import { showNotification } from './notifications';

// Version 1 did not keep what an item had rung for. Of that, only its hail size is known.
const withRings = (item) => ({ ...item, rangFor: { hailIn: item?.maxHailIn ?? 0 }, reportIds: [] });

// Version 2 kept that for warnings alone.
const withRungSize = (item) => ({
  ...item,
  rangFor: item?.rangFor && { hailIn: item.maxHailIn ?? 0, ...item.rangFor },
});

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
      rangFor: v.nullable(v.record(v.string(), v.number())),
      reportIds: v.array(v.string()),
    }),
  ),
  initial: [],
  migrations: [(items) => items?.map?.(withRings), (items) => items?.map?.(withRungSize)],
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

const riseOf = ({ kind }) => (kind === 'warning' ? ', upgraded' : ', updated');

const notificationOf = ({ item, isRise }, units) => ({
  id: item.id,
  title: [item.title + (isRise ? riseOf(item) : ''), item.areaName].filter(Boolean).join(': '),
  body: [figuresLine(item, units), item.body.split('\n')[0]].filter(Boolean).join('. '),
});

/** Files messages in the Inbox and rings for what is new. Rejects if they could not be stored. */
export async function receiveMessages(messages) {
  const [areas, { units }] = await Promise.all([areasRecord.load(), settingsRecord.load()]);
  let filing;
  const isSaved = await inboxRecord.update((items) => {
    filing = filed(items, messages, areas, Date.now());
    return pruned(filing.items, Date.now());
  });
  // One that the system refuses is in the Inbox, and must not silence the rest.
  for (const ring of filing.ringing)
    await showNotification(notificationOf(ring, units)).catch(() => {});
  if (!isSaved) throw new Error("Couldn't save new messages on this device.");
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from './dates.js';
import {
  MAX_INBOX_ITEMS,
  figuresLine,
  momentLabel,
  newItems,
  pruned,
  shownItems,
} from './inbox.js';

const NOW = Date.parse('2024-05-21T18:00Z');
const message = (id, fields) => ({
  id,
  areaId: 'OUN',
  sentAt: new Date(NOW).toISOString(),
  ...fields,
});
const idsOf = (items) => items.map(({ id }) => id);

test("a message arrives once, unread and with its area's name, even after it was deleted", () => {
  const areas = [{ id: 'OUN', name: 'Home' }];
  const [item] = newItems([], [message('a')], areas, NOW);
  assert.deepEqual([item.areaName, item.read, item.sample], ['Home', false, false]);
  const again = newItems([{ ...item, deleted: true }], [message('a'), message('b')], areas, NOW);
  assert.deepEqual(idsOf(again), ['b']);
});

test('items last 14 days, and sample ones are listed only in the demo', () => {
  const items = newItems([], [message('real'), message('made up', { sample: true })], [], NOW);
  const lastMoment = NOW + 14 * DAY_MS - 1;
  assert.deepEqual(idsOf(shownItems(items, { now: lastMoment, isSample: false })), ['real']);
  assert.deepEqual(idsOf(shownItems(items, { now: NOW, isSample: true })), ['made up']);
  assert.deepEqual(shownItems(items, { now: lastMoment + 1, isSample: false }), []);
  assert.deepEqual(pruned(items, lastMoment + 1), []);
});

test('a full inbox keeps the newest, newest first', () => {
  const messages = Array.from({ length: MAX_INBOX_ITEMS + 1 }, (_, index) =>
    message(index, { sentAt: new Date(NOW + index).toISOString() }),
  );
  const ids = idsOf(pruned(newItems([], messages, [], NOW), NOW));
  assert.deepEqual([ids[0], ids.at(-1)], [MAX_INBOX_ITEMS, 1]);
});

test("figures are in the user's units, and a warning's size is no report", () => {
  const digest = { kind: 'reportDigest', reportCount: 1, maxHailIn: 1.75 };
  assert.equal(figuresLine(digest, 'metric'), '1 report, largest hail 44 mm');
  assert.equal(figuresLine({ ...digest, maxHailIn: null }, 'us'), '1 report');
  assert.equal(figuresLine({ ...digest, kind: 'warning' }, 'us'), 'Hail up to 1.75 in');
  assert.equal(figuresLine({ kind: 'news', reportCount: null, maxHailIn: null }, 'us'), '');
});

test('a time from another day carries its date', () => {
  const moment = new Date(2024, 4, 3, 15, 5).toISOString();
  assert.equal(momentLabel(moment, '2024-05-03'), '3:05 PM');
  assert.equal(momentLabel(moment, '2024-05-04'), 'May 3, 3:05 PM');
});

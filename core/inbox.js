import { MESSAGE_DAYS } from './areas.js';
import { DAY_MS, deviceClockOf, deviceDateOf, formatDate } from './dates.js';
import { countOf, formatSize } from './units.js';

// With the longest bodies that the server sends, this many stay under Android's 2 MB a value.
export const MAX_INBOX_ITEMS = 500;

/**
 * @typedef {object} InboxItem
 * @property {string} id
 * @property {'warning' | 'outlook' | 'reportDigest' | 'summary' | 'news'} kind
 * @property {string | null} areaId
 * @property {string | null} areaName as it was on arrival, since the area may be deleted
 * @property {string} title
 * @property {string} body
 * @property {number | null} reportCount
 * @property {number | null} maxHailIn
 * @property {string} sentAt
 * @property {string} receivedAt
 * @property {boolean} read
 * @property {boolean} deleted kept until it is pruned, so that it cannot arrive again
 * @property {boolean} sample
 */

/** Those of `messages` that are not among `items` yet, as InboxItems. */
export function newItems(items, messages, areas, now) {
  const known = new Set(items.map(({ id }) => id));
  return messages
    .filter(({ id }) => !known.has(id))
    .map(({ stale, sample = false, ...message }) => ({
      ...message,
      areaName: areas.find(({ id }) => id === message.areaId)?.name ?? null,
      receivedAt: new Date(now).toISOString(),
      read: false,
      deleted: false,
      sample,
    }));
}

const isKept = (item, now) => now - Date.parse(item.receivedAt) < MESSAGE_DAYS * DAY_MS;

/** Newest first, without what is too old or too much. */
export const pruned = (items, now) =>
  items
    .filter((item) => isKept(item, now))
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
    .slice(0, MAX_INBOX_ITEMS);

/** Sample items and real ones are never listed together. */
export const shownItems = (items, { now, isSample }) =>
  items.filter((item) => !item.deleted && item.sample === isSample && isKept(item, now));

/** "3 reports, largest hail 1.75 in"; empty for a message with no figures. */
export function figuresLine({ kind, reportCount, maxHailIn }, units) {
  const size = maxHailIn !== null && formatSize(maxHailIn, units);
  if (kind === 'warning') return size ? `Hail up to ${size}` : '';
  const parts = [
    reportCount !== null && countOf(reportCount, 'report'),
    size && `largest hail ${size}`,
  ];
  return parts.filter(Boolean).join(', ');
}

/** "3:05 PM" for today, and "May 3, 3:05 PM" for another day, by the device's clock. */
export function momentLabel(moment, today) {
  const time = Date.parse(moment);
  const date = deviceDateOf(time);
  const day = date === today ? '' : `${formatDate(date, { short: true, year: false })}, `;
  return day + deviceClockOf(time);
}

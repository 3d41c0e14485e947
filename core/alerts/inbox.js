import { DAY_MS, deviceClockOf, deviceDateOf, monthAndDay } from '../dates.js';
import { countOf, formatSize } from '../units.js';
import { MESSAGE_DAYS } from './areas.js';

// With the longest bodies that the server sends, this many stay under Android's 2 MB a value.
export const MAX_INBOX_ITEMS = 500;

/**
 * @typedef {object} InboxItem
 * @property {string} id
 * @property {'warning' | 'outlook' | 'reportDigest' | 'summary' | 'news'} kind
 * @property {string | null} areaId
 * @property {string | null} areaName its own copy, since the area may be deleted or replaced
 * @property {string} title
 * @property {string} body
 * @property {number | null} reportCount
 * @property {number | null} maxHailIn
 * @property {string} sentAt
 * @property {string} receivedAt
 * @property {boolean} read
 * @property {boolean} deleted kept until it is pruned, so that only a worse threat brings it back
 * @property {boolean} sample
 * @property {Record<string, number> | null} rangFor the worst of each threat that it has rung for
 * @property {string[]} reportIds the reports that a digest counts
 */

export const reportFigures = (reports) => ({
  reportCount: reports.length,
  maxHailIn: Math.max(0, ...reports.map(({ sizeIn }) => sizeIn ?? 0)) || null,
});

/** A server that was restored from a backup tells again of reports that the phone has. */
function untoldReports({ id, areaId, reports }, items) {
  const others = items.filter((item) => item.areaId === areaId && item.id !== id);
  const told = new Set(others.flatMap((item) => item.reportIds));
  return reports.filter((report) => !told.has(report.id));
}

const isWorse = (threat, rangFor) =>
  !rangFor || Object.keys(threat).some((name) => threat[name] > rangFor[name]);

const worstOf = (threat, rangFor) =>
  Object.fromEntries(
    Object.entries(threat).map(([name, level]) => [name, Math.max(level, rangFor?.[name] ?? 0)]),
  );

/**
 * Files `messages` among `items`. One that is known rewrites its item, and rings again only if its
 * hail or another threat has risen. One for an area that has been deleted is dropped.
 * @returns {{ items: InboxItem[], ringing: { item: InboxItem, isRise: boolean }[] }}
 */
export function filed(items, messages, areas, now) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const ringing = [];
  for (const { stale, threat: levels, reports = [], sample = false, ...message } of messages) {
    const area = areas.find(({ id }) => id === message.areaId);
    if (message.areaId !== null && !area) continue;
    const isDigest = reports.length > 0;
    const untold = isDigest ? untoldReports({ ...message, reports }, [...byId.values()]) : [];
    if (isDigest && untold.length === 0) continue;

    const earlier = byId.get(message.id);
    const contents = { ...message, ...(isDigest && reportFigures(untold)) };
    const threat = { hailIn: contents.maxHailIn ?? 0, ...levels };
    const rings = !stale && isWorse(threat, earlier?.rangFor);
    const item = {
      receivedAt: new Date(now).toISOString(),
      read: false,
      deleted: false,
      rangFor: null,
      ...earlier,
      ...contents,
      ...(rings && { read: false, deleted: false, rangFor: worstOf(threat, earlier?.rangFor) }),
      sentAt: earlier?.sentAt ?? message.sentAt,
      areaName: earlier && !rings ? earlier.areaName : (area?.name ?? null),
      reportIds: untold.map(({ id }) => id),
      sample,
    };
    byId.set(item.id, item);
    if (rings) ringing.push({ item, isRise: Boolean(earlier?.rangFor) });
  }
  return { items: [...byId.values()], ringing };
}

const isKept = (item, now) => now - Date.parse(item.receivedAt) < MESSAGE_DAYS * DAY_MS;

/** Newest first, without what is too old or too much. */
export const pruned = (items, now) =>
  items
    .filter((item) => isKept(item, now))
    .sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
    .slice(0, MAX_INBOX_ITEMS);

/** An item follows its area's renaming. A later area of the same office has the id, but is another. */
function withPresentName(item, areas) {
  const area = areas.find(
    ({ id, createdAt }) => id === item.areaId && createdAt <= item.receivedAt,
  );
  return area ? { ...item, areaName: area.name } : item;
}

/** Sample items and real ones are never listed together. */
export const shownItems = (items, { areas, now, isSample }) =>
  items
    .filter((item) => !item.deleted && item.sample === isSample && isKept(item, now))
    .map((item) => withPresentName(item, areas));

/** The first paragraph, less its full stop. A warning's gives its counties and its end. */
export const openingOf = ({ body }) => body.split('\n')[0].replace(/\.$/, '');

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
  const day = date === today ? '' : `${monthAndDay(date)}, `;
  return day + deviceClockOf(time);
}

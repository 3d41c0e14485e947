import { HOUR_MS, MINUTE_MS } from '../../core/dates.js';
import { clockInZone } from '../../core/localTime.js';

const PATIENCE_MS = HOUR_MS;
const WARM_UP_MS = 10 * MINUTE_MS;

/** When, up to `time`, the clocks of `zone` last struck `hour`. */
export function lastStruck(hour, zone, time) {
  const hoursSince = (clockInZone(time, zone).hour - hour + 24) % 24;
  return time - (time % HOUR_MS) - hoursSince * HOUR_MS;
}

/**
 * The offices that still await today's daily message, by their own clocks. A server that was down
 * at `fromHour` catches up until `untilHour`. Silence would read as calm weather, so once a message
 * is `overdue` it no longer waits for its feed, and says that the feed is down.
 * @returns {{ key: string, office: string, date: string, dueAt: number, overdue: boolean }[]}
 */
export function dueOffices({ clock, openedAt, finder, mailbox }, kind, fromHour, untilHour) {
  const now = clock();
  return finder.mappedOffices().flatMap(({ code, zone }) => {
    const { date, hour } = clockInZone(now, zone);
    const key = `${kind}:${code}:${date}`;
    if (hour < fromHour || hour >= untilHour || mailbox.isSettled(key)) return [];
    const dueAt = lastStruck(fromHour, zone, now);
    const overdue = now - dueAt >= PATIENCE_MS && now - openedAt >= WARM_UP_MS;
    return [{ key, office: code, date, dueAt, overdue }];
  });
}

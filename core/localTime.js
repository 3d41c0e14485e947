import { HOUR_MS, formatClock, utcDateOf } from './dates.js';
import { STATE_BY_CODE } from './states.js';

const zones = new Map();

function zoneReader(zone) {
  if (!zones.has(zone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      timeZoneName: 'short',
      hour: 'numeric',
      // With the hour alone, newer locale data may give a pattern that lacks a part.
      minute: '2-digit',
      hourCycle: 'h23',
    });
    zones.set(zone, { format, byHour: new Map() });
  }
  return zones.get(zone);
}

// Intl is slow, and US clocks change only on the hour, so it is asked once for each hour.
function zoneRuleAt(time, zone) {
  const { format, byHour } = zoneReader(zone);
  const hour = Math.floor(time / HOUR_MS);
  if (!byHour.has(hour)) {
    if (byHour.size > 20_000) byHour.clear();
    const parts = format.formatToParts(time);
    const part = (type) => parts.find((each) => each.type === type).value;
    const hoursBehind = ((hour % 24) - Number(part('hour')) + 24) % 24;
    byHour.set(hour, { hoursBehind, letters: part('timeZoneName') });
  }
  return byHour.get(hour);
}

/**
 * The wall clock in a US zone.
 * @returns {{ date: string, hour: number, label: string }} `label` is like "8:30 PM CDT"
 */
export function clockInZone(time, zone) {
  const { hoursBehind, letters } = zoneRuleAt(time, zone);
  const wall = new Date(time - hoursBehind * HOUR_MS);
  const hour = wall.getUTCHours();
  const label = `${formatClock(hour, wall.getUTCMinutes())} ${letters}`;
  return { date: utcDateOf(wall), hour, label };
}

/** Intl is slow to start, so a screen that will need it calls this while it waits. */
export const warmUpClocks = (now) => clockInZone(now, 'America/Chicago');

export const clockInState = (time, state) => clockInZone(time, STATE_BY_CODE.get(state).zone);

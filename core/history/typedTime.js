import { HOUR_MS, MINUTE_MS } from '../dates.js';
import { clockInZone } from '../localTime.js';

const HALF = String.raw` ?([ap])\.?m\b\.?`;
const ZONE = String.raw`(?: ?(z|utc|gmt|[ecmp][sd]?t)\b)?`;
// The look ahead keeps a range's second date, as in "12:01 am -06/15/2018", from being an offset.
const OFFSET = String.raw`(?: ?([+-](?:0\d|1[0-4]))(?::?(00|30|45))?(?![\d/:.-]| ?[ap]\.?m\b))?`;

/** A time of day in lower case, with its zone or offset. */
export const CLOCK_TIME = new RegExp(
  String.raw`(?:(?<=\d)t|(?<= )\d\d?-)?(\d\d?)(?=:\d\d| ?[ap]\.?m\b|\d\dz)(?::?(\d\d))?(?::\d\d(?:\.\d+)?)?` +
    `(?:${HALF})?${ZONE}${OFFSET}`,
  'g',
);

const STANDARD_HOURS = { e: -5, c: -6, m: -7, p: -8 };

function hoursAheadOfUtc(letters, date) {
  const standard = STANDARD_HOURS[letters[0]];
  if (!standard) return 0;
  const noon = Date.parse(`${date}T18:00Z`);
  const season = letters.length === 3 ? letters : clockInZone(noon, 'America/Chicago').label;
  return standard + (/dt$/i.test(season) ? 1 : 0);
}

/** The date in `zone` at the time that `text` gives on `date`. A time with no zone is the pin's own. */
export function dateInZone(date, text, zone) {
  const [[time, hour, minute = 0, half, letters, offset, offsetMinutes = 0] = []] =
    text.matchAll(CLOCK_TIME);
  const isSpanOfHours = /^\d\d?:\d\d ?-\d\d:\d\d$/.test(time) && -offset > hour;
  if (!zone || !(letters || offset) || isSpanOfHours) return date;
  const ahead = offset
    ? Number(offset) + Number(offset[0] + offsetMinutes) / 60
    : hoursAheadOfUtc(letters, date);
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return clockInZone(Date.parse(date) + (hours - ahead) * HOUR_MS + minute * MINUTE_MS, zone).date;
}

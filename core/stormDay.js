import { HOUR_MS, utcDateOf } from './dates.js';

export const FIRST_STORM_DAY = '2015-01-01';

/** A storm day runs from 12:00 UTC to 11:59 UTC, and is named for the date on which it starts. */
export const stormDayOf = (time) => utcDateOf(time - 12 * HOUR_MS);

export const stormDayStart = (stormDay) => Date.parse(`${stormDay}T12:00:00Z`);

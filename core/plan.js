import { addDays } from './dates.js';

export const FREE_DAYS = 30;
export const FREE_LOOKUPS_A_DAY = 3;
export const FREE_STATES = 1;
export const FREE_AREAS = 1;
export const LATEST_STORM_DAYS = { free: 3, pro: 10 };

const oldestFreeDay = (today) => addDays(today, -FREE_DAYS);

export const isDayFree = (stormDay, today) => stormDay >= oldestFreeDay(today);

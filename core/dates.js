// A "date" is a plain YYYY-MM-DD string: it has no zone, and sorts and compares as text.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const midnightUtc = (date) => Date.parse(`${date}T00:00:00Z`);
const twoDigits = (number) => String(number).padStart(2, '0');

export const dateFromParts = (year, month, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;

// toISOString is slow, and the same days are asked for again and again.
const recentDates = Array(8192);

export function utcDateOf(time) {
  const day = Math.floor(time / DAY_MS);
  const slot = day & (recentDates.length - 1);
  if (recentDates[slot]?.day !== day) {
    recentDates[slot] = { day, date: new Date(time).toISOString().slice(0, 10) };
  }
  return recentDates[slot].date;
}

/** The date on the wall calendar of the machine that runs this. */
export function deviceDateOf(time) {
  const moment = new Date(time);
  return dateFromParts(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());
}

/** False for text in another form and for days that do not exist, such as February 30. */
export function isDate(text) {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const time = midnightUtc(text);
  return !Number.isNaN(time) && utcDateOf(time) === text;
}

export const utcMinute = (time) => `${new Date(time).toISOString().slice(0, 16)}Z`;

export const addDays = (date, days) => utcDateOf(midnightUtc(date) + days * DAY_MS);

/** The same day of another month, or that month's last if it is shorter. */
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const index = month - 1 + months;
  return utcDateOf(Math.min(Date.UTC(year, index, day), Date.UTC(year, index + 1, 0)));
}

export const daysBetween = (from, to) => (midnightUtc(to) - midnightUtc(from)) / DAY_MS;

/** "September 3, 2024"; with `short`, "Sep 3, 2024"; with `year: false`, no year. */
export function formatDate(date, { short = false, year = true } = {}) {
  const [yearNumber, month, day] = date.split('-').map(Number);
  const monthName = short ? MONTH_NAMES[month - 1].slice(0, 3) : MONTH_NAMES[month - 1];
  return year ? `${monthName} ${day}, ${yearNumber}` : `${monthName} ${day}`;
}

export const shortDate = (date) => formatDate(date, { short: true });
export const monthAndDay = (date) => formatDate(date, { short: true, year: false });

export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const weekdayOf = (date) => WEEKDAYS[new Date(midnightUtc(date)).getUTCDay()];

export const formatClock = (hour, minute) =>
  `${hour % 12 || 12}:${twoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;

/** "3:05 PM" on the wall clock of the machine that runs this. */
export function deviceClockOf(time) {
  const moment = new Date(time);
  return formatClock(moment.getHours(), moment.getMinutes());
}

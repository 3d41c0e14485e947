import { gapWarning, gapsWithin, isInGap, lastCoveredDay } from '../coverage.js';
import { HOUR_MS, addDays, formatDate, utcDateOf } from '../dates.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import { countOf } from '../units.js';
import { OUTER_RING_MI, localDatesOf } from './rows.js';

// No clock in the lower 48 is ahead of Eastern daylight time.
const latestUsDate = (now) => utcDateOf(now - 4 * HOUR_MS);

/** Why the data cannot speak for `date`, or null if it can. */
function blindSpot({ coverage }, date, now) {
  const named = formatDate(date);
  const last = lastCoveredDay(coverage);
  if (date > latestUsDate(now)) return `${named} is in the future.`;
  if (date < FIRST_STORM_DAY) {
    return `${named} is before this record begins, on ${formatDate(FIRST_STORM_DAY)}.`;
  }
  if (last && date > last) {
    return `${named} is not covered: the data ends with ${formatDate(last)}.`;
  }
  return isInGap(coverage, date) ? `${named} falls in a gap in the data.` : null;
}

/** What could still be missing around a date that is itself covered. */
function cautions({ coverage, fetchedAt }, days) {
  const isPreliminary = days.to > (coverage.finalThrough ?? '') && coverage.preliminaryThrough;
  return [
    gapWarning(gapsWithin(coverage, days)),
    days.from < FIRST_STORM_DAY && `The record begins on ${formatDate(FIRST_STORM_DAY)}.`,
    days.to >= stormDayOf(fetchedAt) && 'These days had not ended when the data was fetched.',
    isPreliminary && 'Reports for these days are preliminary, and more can arrive.',
  ].filter(Boolean);
}

function foundWords(rows, date) {
  const where = `within ${OUTER_RING_MI} miles`;
  const when = `on or next to ${formatDate(date)}`;
  if (rows.length === 0) return `No hail report is on record ${where} ${when}.`;
  const verb = rows.length === 1 ? 'has' : 'have';
  return `${countOf(rows.length, 'storm day')} ${when} ${verb} hail reports ${where}.`;
}

/** Explains a row that holds hail of `date` and is filed under the day before. */
const filingNotes = (rows, date) =>
  rows
    .filter((row) => row.stormDay !== date && localDatesOf(row).includes(date))
    .map(
      ({ stormDay }) =>
        `Hail from early on ${formatDate(date, { year: false })} is filed under ` +
        `${formatDate(stormDay, { year: false })}, as a storm day runs through the night.`,
    );

/**
 * The rows whose storm day or local date is on or next to `date`, and what can be said of them.
 * @returns {{ date: string, rows: HistoryRow[], isCovered: boolean, sentences: string[] }}
 */
export function findDate(history, date, now) {
  const dayBefore = addDays(date, -1);
  // The small hours of the day before belong to the storm day before that.
  const days = { from: addDays(date, -2), to: addDays(date, 1) };
  const unknown = blindSpot(history, date, now);
  const isNear = (day) => day >= dayBefore && day <= days.to;
  const rows = history.rows.filter((row) => [row.stormDay, ...localDatesOf(row)].some(isNear));
  const sentences = [
    unknown,
    (!unknown || rows.length > 0) && foundWords(rows, date),
    ...filingNotes(rows, date),
    ...(unknown ? [] : cautions(history, days)),
  ];
  return { date, rows, isCovered: !unknown, sentences: sentences.filter(Boolean) };
}

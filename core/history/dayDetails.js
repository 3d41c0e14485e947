// What /history/day adds to the Evidence of a date.
import { earlier } from '../ranges.js';
import { stormDayOf } from '../stormDay.js';
import { dated, stormDaysOf } from './asked.js';

/** @typedef {Object<string, { summaries: string[], nearestHail: object | null }>} Details by storm day */

const MOST_DAYS_KEPT = 24;

/** The storm days whose Details an Evidence can use. */
export function detailDaysOf({ kind, question, isFuture }, now) {
  if (kind !== 'date' || isFuture) return [];
  const { from, to } = stormDaysOf(question);
  return [...new Set([earlier(to, stormDayOf(now)), from])];
}

/** A server that has yet to load a day's details answers with none, and that replaces nothing. */
export function mergeDetails(saved = {}, fresh = {}) {
  const news = Object.entries(fresh).filter(
    ([, day]) => day.summaries.length > 0 || day.nearestHail,
  );
  const kept = Object.entries(saved).filter(([day]) => !news.some(([other]) => other === day));
  return Object.fromEntries([...kept, ...news].slice(-MOST_DAYS_KEPT));
}

/** @returns {Evidence} with the `summaries` of its storms and, if it has no hail, the `nearestHail` */
export function withDetails(evidence, details = {}) {
  const { kind, question, date, zone, hail, wind, source } = evidence;
  if (kind !== 'date') return { ...evidence, summaries: [] };
  const reported = [hail.report, ...hail.reports, ...wind.reports].filter(Boolean);
  const summaries = reported.flatMap(({ stormDay }) => details[stormDay]?.summaries ?? []);
  const isReplaced = (report) => report.preliminary && report.stormDay <= source.finalThrough;
  const [nearest = null] = Object.values(stormDaysOf(question))
    .flatMap((stormDay) => details[stormDay]?.nearestHail ?? [])
    .map((report) => dated(report, zone))
    .filter((report) => report.date >= date && !isReplaced(report))
    .sort((a, b) => a.distanceMi - b.distanceMi);
  return {
    ...evidence,
    summaries: [...new Set(summaries)],
    nearestHail: hail.report ? null : nearest,
  };
}

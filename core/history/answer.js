import { HOUR_MS, addDays, daysBetween, utcDateOf } from '../dates.js';
import { clockInZone } from '../localTime.js';
import { daysIn, earlier, isWithin, overlapOf, without } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import {
  bestOf,
  clockAtPin,
  hailWithin,
  isHailDay,
  isRadarDay,
  largestOf,
  radarWithin,
  stormDaysOf,
  windWithin,
} from './atPin.js';
import { coveredDays, filledAt } from './days.js';

/** The hail that a roofer knocks on a door for. */
export const NOTABLE = { inches: 1, withinMi: 3 };

// With no zone: no clock in the lower 48 is ahead of Eastern daylight time.
const dateAtPin = (time, zone) =>
  zone ? clockInZone(time, zone).date : utcDateOf(time - 4 * HOUR_MS);

/** What a history covers at `now`. Once it is over, the day of the fetch is known only in part. */
function coveredAt(history, now) {
  const fetchDay = stormDayOf(history.fetchedAt);
  const since = fetchDay < stormDayOf(now) ? [{ from: fetchDay, to: stormDayOf(now) }] : [];
  const { hail, wind, radar } = coveredDays(history);
  return { hail: without(hail, since), wind: without(wind, since), radar: without(radar, since) };
}

/**
 * @typedef {{ extent: 'full' | 'part' | 'none', gaps: Range[] }} Cover `gaps` are storm days
 * @returns {Cover} how fully `covered` storm days speak for a Range of dates, so far
 */
function coverOf(covered, range, today) {
  const to = earlier(range?.to ?? today, today);
  const gaps = without([{ from: range ? stormDaysOf(range).from : FIRST_STORM_DAY, to }], covered);
  const own = { from: earlier(range?.from ?? FIRST_STORM_DAY, to), to };
  if (overlapOf(covered, [own]).length === 0) return { extent: 'none', gaps };
  return { extent: gaps.length > 0 ? 'part' : 'full', gaps };
}

const isNotableSize = (inches) => inches >= NOTABLE.inches;
const hasNotableRadar = (day) => isNotableSize(day.radar?.max1);

/** The newest day of the first rank that has one, with the report that earned it that rank. */
function latestOf({ days }) {
  const notable = days.find((day) => isNotableSize(day.hail?.[`max${NOTABLE.withinMi}`]));
  if (notable) {
    const near = notable.hail.reports.filter(({ distanceMi }) => distanceMi <= NOTABLE.withinMi);
    return { rank: 'notable', day: notable, report: largestOf(near) };
  }
  const large = days.find((day) => isNotableSize(day.hail?.max5) || hasNotableRadar(day));
  const day = large ?? days.find(isHailDay);
  if (!day) return null;
  const isReported = large ? isNotableSize(day.hail?.max5) : Boolean(day.hail);
  if (!isReported) return { rank: 'radar', day, report: null };
  return { rank: large ? 'farther' : 'smaller', day, report: largestOf(day.hail.reports) };
}

function latestFacts(history, hailGaps, today) {
  const latest = latestOf(history);
  const since = latest?.day.stormDay ?? '';
  return {
    latest,
    radarSince: history.days.find((day) => day.stormDay > since && hasNotableRadar(day)) ?? null,
    hasGapSince: hailGaps.some(({ to }) => to > since),
    nearestHail: history.nearestHail,
    filledAt: filledAt(history, [{ from: since, to: today }]),
  };
}

/** The nearest storm day on one side of a Range: `step` is -1 for before it and 1 for after. */
function nearestBeyond({ days, zone }, range, step, covered) {
  const edge = step < 0 ? range.from : range.to;
  const daysOff = (date) => step * daysBetween(edge, date);
  const dateOf = (report) => clockAtPin(report, zone).date;
  const beyond = days.filter(({ stormDay }) => (step < 0 ? stormDay < edge : stormDay >= edge));
  for (const day of step < 0 ? beyond : beyond.reverse()) {
    const dates = day.hail?.reports.map(dateOf) ?? (isRadarDay(day) ? [day.stormDay] : []);
    const date = bestOf(
      dates.filter((each) => daysOff(each) > 0),
      (each) => -daysOff(each),
    );
    if (date) {
      const report = largestOf(day.hail?.reports.filter((each) => dateOf(each) === date) ?? []);
      const [from, to] = [day.stormDay, edge].sort();
      return { day, report, date, hasGapBetween: without([{ from, to }], covered).length > 0 };
    }
  }
  return null;
}

function nextTo(history, date, covered, today) {
  return [-1, 1].map((step) => {
    const range = { from: addDays(date, step), to: addDays(date, step) };
    return {
      date: range.from,
      hail: hailWithin(history, range),
      wind: windWithin(history, range),
      // The storm day before a date is among that date's own radar days.
      radarDay:
        step > 0
          ? history.days.find((day) => day.stormDay === range.from && isRadarDay(day))
          : undefined,
      cover: coverOf(covered, range, today),
      isUnfinished: range.to >= dateAtPin(history.fetchedAt, history.zone),
    };
  });
}

/** The table's rows for what was found. They stay whole storm days, as on the map. */
function rowsOf({ days }, found, radarDays) {
  const daysWith = (kind) =>
    new Set(found.flatMap((each) => each[kind].reports.map(({ stormDay }) => stormDay)));
  const [hail, wind] = [daysWith('hail'), daysWith('wind')];
  const radar = new Set([
    ...radarDays.filter(isRadarDay),
    ...found.map(({ radarDay }) => radarDay),
  ]);
  return {
    hailDays: days.filter((day) => hail.has(day.stormDay) || radar.has(day)),
    windDays: days.filter((day) => wind.has(day.stormDay)),
  };
}

/**
 * What fell at a place on the dates of a Question, as facts for `answerWords` to word.
 *
 * @typedef {object} Answer
 * @property {'latest' | 'date' | 'period'} kind
 * @property {HailFacts} hail what was reported on the dates asked about, and `wind` likewise
 * @property {Day[]} radarDays those with an estimate that may be from those dates
 * @property {Day | null} largestRadar of those that make a row, if any, the largest at the pin
 * @property {Day[]} hailDays the rows of the hail table, and `windDays` of the wind list
 * @property {{ hail: Cover, wind: Cover, radar: Cover }} cover
 * @property {number | null} filledAt when a saved copy that part of this rests on was fetched
 * @property {boolean} isFuture
 * @property {boolean} isUnfinished the last date had not ended when the data was fetched
 * @property {boolean} isPreliminary some of the dates have no final reports yet
 * @property {{ rank: 'notable' | 'farther' | 'radar' | 'smaller', day, report } | null} [latest]
 *   with no question, as are `radarSince`, `hasGapSince` and `nearestHail`
 * @property {{ date, hail, wind, radarDay, cover, isUnfinished }[]} neighbours for a date, the dates before and after it
 * @property {{ day, report, date, hasGapBetween } | null} [before] with a question, the nearest
 *   storm day before it and its neighbours; `after` likewise
 * @returns {Answer}
 */
export function answerOf(history, question, now) {
  const { zone, coverage } = history;
  const stormDay = stormDayOf(now);
  const today = dateAtPin(now, zone);
  const kind = !question ? 'latest' : question.from === question.to ? 'date' : 'period';
  const covered = coveredAt(history, now);
  const isFuture = question?.from > today;
  const coverFor = (days) =>
    isFuture ? { extent: 'none', gaps: [] } : coverOf(days, question, stormDay);
  const cover = {
    hail: coverFor(covered.hail),
    wind: coverFor(covered.wind),
    radar: coverFor(covered.radar),
  };

  const found = { hail: hailWithin(history, question), wind: windWithin(history, question) };
  const radarDays = radarWithin(history, question);
  const around = kind === 'date' ? nextTo(history, question.from, covered.hail, stormDay) : [];
  const seen = around.length > 0 ? { from: around[0].date, to: around[1].date } : question;
  const lastDate = question?.to ?? today;
  return {
    kind,
    question,
    zone,
    today,
    ...found,
    radarDays,
    largestRadar: bestOf(
      radarDays,
      isRadarDay,
      ({ radar }) => radar.atPin ?? 0,
      ({ radar }) => radar.max1,
    ),
    ...rowsOf(history, [found, ...around], radarDays),
    neighbours: around.filter(({ date }) => date <= today),
    cover,
    lacksTracks: Boolean(coverage.lacksTracks),
    isFuture,
    isUnfinished: lastDate >= dateAtPin(history.fetchedAt, zone),
    isPreliminary: lastDate > (coverage.finalThrough ?? '') && cover.hail.extent !== 'none',
    ...(question
      ? {
          filledAt: filledAt(history, [stormDaysOf(seen)]),
          before: nearestBeyond(history, seen, -1, covered.hail),
          after: nearestBeyond(history, seen, 1, covered.hail),
        }
      : latestFacts(history, cover.hail.gaps, stormDay)),
  };
}

/** The one `report` that leads an Answer, or else the `day` whose estimate does; null if neither. */
export function leadOf({ kind, latest, hail, largestRadar }) {
  if (kind === 'latest') return latest && { ...latest, stormDay: latest.day.stormDay };
  if (hail.largest) return { report: hail.largest, stormDay: hail.largest.stormDay };
  const isWorthIt = largestRadar && isRadarDay(largestRadar);
  return isWorthIt ? { day: largestRadar, stormDay: largestRadar.stormDay } : null;
}

/** Whether radar can speak for a storm day, so that no estimate there means a low one. */
export const hasRadarOn = (history, stormDay) => isWithin(coveredDays(history).radar, stormDay);

/**
 * Each year of the record with its storm days, for the chart. A year with a gap must not look calm.
 * @returns {{ year: number, reportDays: number, radarOnlyDays: number, hasGap, isMissing }[]}
 */
export function yearsOf(history, now) {
  const today = stormDayOf(now);
  const covered = coveredAt(history, now).hail;
  const yearOf = (date) => Number(date.slice(0, 4));
  const first = yearOf(FIRST_STORM_DAY);
  const last = Math.max(yearOf(today), yearOf(history.days[0]?.stormDay ?? today));
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = first + index;
    const soFar = [{ from: `${year}-01-01`, to: earlier(`${year}-12-31`, today) }];
    const missing = daysIn(without(soFar, covered));
    const days = history.days.filter((day) => yearOf(day.stormDay) === year && isHailDay(day));
    const reportDays = days.filter((day) => day.hail).length;
    return {
      year,
      reportDays,
      radarOnlyDays: days.length - reportDays,
      hasGap: missing > 0,
      isMissing: missing > 0 && missing === daysIn(soFar),
    };
  });
}

// What is known of a date, a period or all dates at one place. Nothing past this reads coverage.
import { HOUR_MS, utcDateOf } from '../dates.js';
import { clockInZone } from '../localTime.js';
import { earlier, isWithin, overlapOf, without } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';
import { askedOf, dated, stormDaysOf } from './asked.js';
import { byKind, filledAt } from './days.js';
import { findingsOf } from './findings.js';
import { byLead, rankOf } from './ranking.js';

/** With no zone: no clock in the lower 48 is ahead of Eastern daylight time. */
export const dateAtPin = (time, zone) =>
  zone ? clockInZone(time, zone).date : utcDateOf(time - 4 * HOUR_MS);

/** What is still covered at `now`. Once it is over, the day of the fetch is known only in part. */
export function coveredAt({ covered, fetchedAt }, now) {
  const [from, to] = [fetchedAt, now].map(stormDayOf);
  return from < to ? byKind((kind) => without(covered[kind], [{ from, to }])) : covered;
}

/** @returns {{ extent: Extent, gaps: Range[] }} for each kind, up to the storm day `current` */
function coverOf({ question, reports }, covered, current) {
  const from = question?.from ?? FIRST_STORM_DAY;
  const to = earlier(question?.to ?? current, current);
  const eve = question ? stormDaysOf(question).from : from;
  const hasEarlyHail = reports.some(({ type, stormDay }) => type === 'hail' && stormDay < from);
  return byKind((kind) => {
    const first = kind === 'radar' && !hasEarlyHail ? earlier(from, to) : eve;
    const gaps = without([{ from: first, to }], covered[kind]);
    const isHeld = overlapOf(covered[kind], [{ from: earlier(from, to), to }]).length > 0;
    return { extent: !isHeld ? 'none' : gaps.length > 0 ? 'part' : 'full', gaps };
  });
}

/**
 * @typedef {object} DayEvidence the Findings of one storm day, as far as it was asked about, and:
 * @property {string} stormDay
 * @property {string} date of its leading report, by the clock at the pin
 * @property {Rank | null} rank
 * @property {string | null} only the one of its two dates that it was cut down to
 */
function dayOf(held, { question, cutDays }, covered) {
  const { stormDay } = held;
  const extentOf = (kind) => (isWithin(covered[kind], stormDay) ? 'full' : 'none');
  const findings = findingsOf(held, extentOf);
  const cutTo = cutDays?.includes(stormDay) ? stormDay : null;
  return Object.assign(findings, {
    stormDay,
    date: findings.hail.report?.date ?? stormDay,
    rank: rankOf(findings),
    only: stormDay < question?.from ? question.from : cutTo,
  });
}

function daysOf(asked, covered) {
  const days = new Map();
  for (const list of ['reports', 'estimates']) {
    for (const item of asked[list]) {
      const { stormDay } = item;
      if (!days.has(stormDay)) days.set(stormDay, { stormDay, reports: [], estimates: [] });
      days.get(stormDay)[list].push(item);
    }
  }
  return [...days.values()]
    .sort((a, b) => (a.stormDay < b.stormDay ? 1 : -1))
    .map((held) => dayOf(held, asked, covered));
}

/**
 * Its `rings` and `wind` are Findings for all that was asked. So are `hail` and `radar`, unless one
 * of several dates leads: then they are that day's, so that the two always speak of the same storm.
 *
 * @typedef {object} Evidence
 * @property {'latest' | 'date' | 'period'} kind
 * @property {Rank | null} rank of what leads
 * @property {string | null} date of what leads, or the one that was asked about
 * @property {DayEvidence[]} days newest first; `hailDays` and `windDays` are the rows among them
 * @property {{ hail, radar, wind }} cover each an `extent` and its `gaps`
 * @property {boolean} isFuture
 * @property {boolean} isUnfinished the last date had not ended when the data was fetched
 * @property {boolean} isPreliminary some of the dates have no final reports yet
 *
 * @param {Asked} asked whose `question`, `zone`, `fetchedAt`, `source` and `nights` it keeps
 * @returns {Evidence}
 */
export function weigh(asked, now) {
  const { question, zone, fetchedAt, source, nights } = asked;
  const kind = !question ? 'latest' : question.from === question.to ? 'date' : 'period';
  const today = dateAtPin(now, zone);
  const isFuture = question?.from > today;
  const covered = coveredAt(asked, now);
  const cover = isFuture
    ? byKind(() => ({ extent: 'none', gaps: [] }))
    : coverOf(asked, covered, stormDayOf(now));

  const days = daysOf(asked, covered);
  const hailDays = days.filter(({ rank }) => rank);
  const whole = findingsOf(asked, (each) => cover[each].extent);
  const { hail, radar, rank, date } =
    kind === 'date'
      ? { ...whole, rank: rankOf(whole), date: question.from }
      : ([...hailDays].sort(byLead(question))[0] ?? { ...whole, rank: null, date: null });
  const lastDate = question?.to ?? today;
  return {
    kind,
    question,
    zone,
    today,
    fetchedAt,
    source,
    nights,
    cover,
    isFuture,
    hail,
    radar,
    rank,
    date,
    rings: whole.rings,
    wind: whole.wind,
    days,
    hailDays,
    windDays: days.filter(({ wind }) => wind.reports.length > 0),
    isUnfinished: lastDate >= dateAtPin(fetchedAt, zone),
    isPreliminary: lastDate > (source.finalThrough ?? '') && cover.hail.extent !== 'none',
  };
}

/**
 * @returns {Evidence} with `savedAt`, on it and on its days, where a saved copy speaks for what the
 *   newest data lacks, and with the `nearestHail` of a place that never had any within the rings
 */
export function evidenceOf(history, question, now) {
  const evidence = weigh(askedOf(history, question), now);
  const savedDays = new Map(history.days.map(({ stormDay, savedAt }) => [stormDay, savedAt]));
  for (const day of evidence.days) day.savedAt = savedDays.get(day.stormDay);

  const since = { from: evidence.rank?.stormDay ?? FIRST_STORM_DAY, to: evidence.today };
  const span = question ? stormDaysOf(question) : since;
  const times = evidence.days.map(({ stormDay, savedAt }) => stormDay >= span.from && savedAt);
  const [savedAt = null] = [filledAt(history, [span]), ...times].filter(Boolean).sort();
  const { nearestHail, zone } = history;
  return {
    ...evidence,
    savedAt,
    nearestHail: question ? null : nearestHail && dated(nearestHail, zone),
  };
}

/** @returns {DayEvidence} also if nothing fell. One that the question does not touch is whole. */
export function dayEvidenceOf(history, question, stormDay, now) {
  const days = history.days.filter((day) => day.stormDay === stormDay);
  const isTouched = question && isWithin([stormDaysOf(question)], stormDay);
  const asked = askedOf({ ...history, days }, isTouched ? question : null);
  return dayOf({ ...asked, stormDay }, asked, coveredAt(asked, now));
}

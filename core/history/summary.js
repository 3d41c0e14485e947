// The few records that an answer rests on, small enough to store for hundreds of addresses. They
// are weighed like a whole history, so a row cannot disagree with its screen.
import { addDays } from '../dates.js';
import { isWithin, unionOf } from '../ranges.js';
import { askedOf } from './asked.js';
import { byKind } from './days.js';
import { coveredAt, weigh } from './evidence.js';
import { byLead } from './ranking.js';

const COMPASS_STEP_DEG = 45;
const [NEXT_DATE, PRELIMINARY, TRACKLESS] = [1, 2, 4];

const packReport = (report) => [
  report.stormDay,
  report.type,
  report.sizeIn ?? report.windMph,
  report.distanceMi,
  Math.round(report.bearingDeg / COMPASS_STEP_DEG),
  (report.date > report.stormDay && NEXT_DATE) |
    (report.preliminary && PRELIMINARY) |
    (report.endLat === null && TRACKLESS),
  ...[report.rating ?? report.windBasis].filter(Boolean),
];

const unpackReport = ([stormDay, type, figure, distanceMi, compassSteps, marks, word = null]) => ({
  stormDay,
  type,
  date: marks & NEXT_DATE ? addDays(stormDay, 1) : stormDay,
  sizeIn: type === 'hail' ? figure : null,
  windMph: type === 'hail' ? null : figure,
  distanceMi,
  bearingDeg: compassSteps * COMPASS_STEP_DEG,
  preliminary: Boolean(marks & PRELIMINARY),
  [type === 'tornado' ? 'rating' : 'windBasis']: word,
  ...(marks & TRACKLESS && { endLat: null }),
});

const unpack = ({ reports, estimates, covered, ...rest }) => ({
  ...rest,
  reports: reports.map(unpackReport),
  estimates: estimates.map(([stormDay, atPin, max1, preliminary]) => ({
    stormDay,
    atPin,
    max1,
    preliminary,
  })),
  covered: byKind((kind) => covered[kind].map(([from, to]) => ({ from, to }))),
});

/** A day that is kept keeps its leading report, or a farther one would take its place in the ranking. */
function reportsBehind({ hail, rings, wind, rank, hailDays }) {
  const leadRings = hailDays.find(({ stormDay }) => stormDay === rank.stormDay)?.rings ?? [];
  const named = [hail, ...rings, ...leadRings].map(({ report }) => report).filter(Boolean);
  const leading = hailDays
    .filter((day) => day.only || named.some(({ stormDay }) => stormDay === day.stormDay))
    .map((day) => day.hail.report);
  return new Set([...named, ...leading, wind.gust, wind.tornado]);
}

function summarize(asked) {
  const { question, zone, fetchedAt, source, nights, reports, covered } = asked;
  const evidence = weigh(asked, fetchedAt);
  const kept = reportsBehind(evidence);
  const { stormDay, atPin, max1, preliminary } = evidence.radar.estimate ?? {};
  return {
    ...{ question, zone, fetchedAt, source, nights },
    rank: evidence.rank,
    reports: reports.filter((report) => kept.has(report)).map(packReport),
    estimates: stormDay ? [[stormDay, atPin, max1, preliminary]] : [],
    covered: byKind((kind) => covered[kind].map(({ from, to }) => [from, to])),
  };
}

/**
 * Plain JSON. Its `question`, `rank`, `fetchedAt` and `source` can be read as they are.
 * @returns {Summary}
 */
export const summaryOf = (history, question) => summarize(askedOf(history, question));

/** @returns {Evidence} whose days and lists of reports are only those that the Summary kept */
export const evidenceOfSummary = (summary, now) => weigh(unpack(summary), now);

/** Whether `fresh` speaks for the day of one of `old`'s records, and has lost or lowered it. */
function takesBack(old, fresh) {
  const keyOf = (report) => packReport(report).join();
  const held = new Set(fresh.reports.map(keyOf));
  const speaksFor = (kind, { stormDay }) => isWithin(fresh.covered[kind], stormDay);
  const isLost = (report) =>
    speaksFor(report.type === 'hail' ? 'hail' : 'wind', report) && !held.has(keyOf(report));
  const isLowered = (was) =>
    speaksFor('radar', was) &&
    !fresh.estimates.some(
      (is) => is.stormDay === was.stormDay && is.atPin >= was.atPin && is.max1 >= was.max1,
    );
  return old.reports.some(isLost) || old.estimates.some(isLowered);
}

/**
 * A Summary brought up to date from a `recent` History, which holds only some storm days.
 * @returns {Summary | null} null when only all of the question's days can tell: the question is
 *   another, or a figure has gone, and the Summary does not know the next best
 */
export function summaryAfter(summary, recent, question) {
  const [old, fresh] = [unpack(summary), askedOf(recent, question)];
  const isSame =
    old.question?.label === question?.label && old.source.sample === fresh.source.sample;
  // "Last 12 months" moves on, and leaves days behind.
  const isLeftBehind = ({ stormDay }) =>
    old.question?.from !== question?.from && stormDay < question.from;
  if (!isSame || [...old.reports, ...old.estimates].some(isLeftBehind) || takesBack(old, fresh)) {
    return null;
  }
  const stillCovered = coveredAt(old, fresh.fetchedAt);
  const newestFirst = (list) =>
    [...fresh[list], ...old[list]].sort(
      (a, b) => (a.stormDay < b.stormDay) - (a.stormDay > b.stormDay),
    );
  const after = summarize({
    ...fresh,
    reports: newestFirst('reports'),
    estimates: newestFirst('estimates'),
    covered: byKind((kind) => unionOf([...stillCovered[kind], ...fresh.covered[kind]])),
    nights: [...fresh.nights, ...old.nights.filter((day) => !isWithin(fresh.covered.hail, day))],
  });
  return byLead(question)(after, summary) > 0 ? null : after;
}

import { addDays } from '../dates.js';
import { coveredDays } from '../history/days.js';
import { dayEvidenceOf } from '../history/evidence.js';
import { dateQuestion } from '../history/question.js';
import { byRank, isClose, isStormEstimate } from '../history/ranking.js';
import { summaryAfter, summaryOf } from '../history/summary.js';
import { earlier, isWithin, without } from '../ranges.js';
import { FIRST_STORM_DAY, stormDayOf } from '../stormDay.js';

/** Reports keep arriving for about this long after a storm. */
const LATE_DAYS = 14;

/**
 * The storm days on which hail can still be news at an address.
 * @typedef {object} Watch
 * @property {string} from every day from this one on
 * @property {Range[]} preliminary and those whose reports were seen before they were final
 * @property {Record<string, number>} tiers the best class that each of them has had, of the first two
 * @property {boolean} hasGap the last check lacked the reports of some day since `from`
 */

const evidenceOfDay = (history, day) =>
  dayEvidenceOf({ ...history, days: [day] }, null, day.stormDay, history.fetchedAt);

const closeDays = (history, days) =>
  days
    .filter(({ hail, radar }) => hail || isStormEstimate(radar))
    .map((day) => evidenceOfDay(history, day))
    .filter(isClose);

/** @param {Watch | null} watch null at an address's first check, which sets its baseline */
export function watchAfter(watch, history) {
  const covered = coveredDays(history).hail;
  const current = stormDayOf(history.fetchedAt);
  const late = addDays(current, -LATE_DAYS);
  // A server whose feed was down has not yet said what fell then.
  const [unheard] = watch ? without([{ from: watch.from, to: late }], covered) : [];
  const from = unheard?.from ?? late;
  const { finalThrough } = history.coverage;
  const final = finalThrough ? [{ from: FIRST_STORM_DAY, to: finalThrough }] : [];
  const preliminary = without([...(watch?.preliminary ?? []), ...covered], final);

  const first = earlier(from, preliminary[0]?.from ?? from);
  const tiers = Object.fromEntries(
    Object.entries(watch?.tiers ?? {}).filter(([day]) => day >= first),
  );
  const watched = history.days.filter(({ stormDay }) => stormDay >= first);
  for (const { stormDay, rank } of closeDays(history, watched)) {
    tiers[stormDay] = Math.min(rank.tier, tiers[stormDay] ?? Infinity);
  }
  return { from, preliminary, tiers, hasGap: without([{ from, to: current }], covered).length > 0 };
}

/** An estimate is never late: one that turns up on an older day was only being loaded. */
const watchedDays = ({ from, preliminary }, { days }) =>
  days
    .filter(({ stormDay }) => stormDay >= from || isWithin(preliminary, stormDay))
    .map((day) => (day.stormDay >= from ? day : { ...day, radar: undefined }));

/** What earned a storm day its class may have fallen on either of its dates. */
function summariesOfDay(history, { stormDay, date, hail }) {
  const alone = { ...history, days: history.days.filter((day) => day.stormDay === stormDay) };
  const dates = new Set([date, ...hail.reports.map((report) => report.date)]);
  return [...dates].map((each) => summaryOf(alone, dateQuestion(each)));
}

/**
 * @param {Watch} next the address's watch after `history`, which has already ranked the latest days
 * @returns {Summary | null} the first in rank of the days that have risen in class unseen
 */
export function newHailAfter({ watch, newHail }, history, next) {
  if (!watch) return null;
  const isRise = (stormDay, tier) => tier < (watch.tiers[stormDay] ?? Infinity);
  const changed = watchedDays(watch, history).filter(
    ({ stormDay }) => stormDay < next.from || isRise(stormDay, next.tiers[stormDay]),
  );
  const risen = closeDays(history, changed)
    .filter(({ stormDay, rank }) => isRise(stormDay, rank.tier))
    .flatMap((day) => summariesOfDay(history, day));
  const { question } = newHail ?? {};
  const unseen =
    newHail && (summaryAfter(newHail, history, question) ?? summaryOf(history, question));
  return (
    [...risen, unseen].filter((summary) => summary && isClose(summary)).sort(byRank)[0] ?? null
  );
}

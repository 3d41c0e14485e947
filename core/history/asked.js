// Cuts a history down to the dates of a Question, by the clock at the pin.
import { addDays } from '../dates.js';
import { clockInZone } from '../localTime.js';
import { overlapOf, without } from '../ranges.js';
import { coveredDays } from './days.js';
import { isStormEstimate } from './ranking.js';

/** The small hours of a date belong to the storm day before it. */
export const stormDaysOf = ({ from, to }) => ({ from: addDays(from, -1), to });

/** With no zone, as in a history that an older release saved, it is the state's main clock. */
export const clockAtPin = (report, zone) =>
  zone
    ? clockInZone(Date.parse(report.occurredAtUtc), zone)
    : { date: report.localDate, label: report.localTimeLabel };

/** A report with its `date` at the pin. */
export function dated(report, zone) {
  // Intl is slow, and no clock in the lower 48 passes midnight from 12:00 to 04:00 UTC.
  const hour = Number(report.occurredAtUtc.slice(11, 13));
  const date = hour >= 12 || hour < 4 ? report.stormDay : clockAtPin(report, zone).date;
  return { ...report, date };
}

/** Radar gives no time of day, so its estimate goes with the day's hail reports, if there are any. */
function datedDay({ stormDay, hail, wind, radar }, zone) {
  const [hails, winds] = [hail, wind].map((part) =>
    (part?.reports ?? []).map((report) => dated(report, zone)),
  );
  const dates = hail ? [...new Set(hails.map(({ date }) => date))] : [stormDay];
  return { reports: [...hails, ...winds], estimates: radar ? [{ ...radar, stormDay, dates }] : [] };
}

/**
 * @typedef {object} Asked all that a history holds of a Question's dates, and nothing else
 * @property {object[]} reports of every type, each with its `date`
 * @property {{ stormDay, atPin, max1, preliminary }[]} estimates
 * @property {{ hail: Range[], radar: Range[], wind: Range[] }} covered storm days, when fetched
 * @property {string[]} nights the storm days whose hail missed a single date only by midnight
 * @property {string[]} [cutDays] the storm days that have something outside the dates
 * @returns {Asked} with the `question`, and the history's `zone`, `fetchedAt` and `source`
 */
export function askedOf(history, question) {
  const { zone, fetchedAt } = history;
  const { finalThrough, sample, lacksTracks } = history.coverage;
  const span = question && stormDaysOf(question);
  const days = history.days
    .filter(({ stormDay }) => !span || (span.from <= stormDay && stormDay <= span.to))
    .map((day) => datedDay(day, zone));
  const isAsked = ({ date, dates = [date] }) =>
    !question || dates.some((each) => question.from <= each && each <= question.to);
  const reports = days.flatMap((day) => day.reports);
  const estimates = days.flatMap((day) => day.estimates);
  const outside = [...reports, ...estimates].filter((each) => !isAsked(each));
  const daysOf = (items) => [...new Set(items.map(({ stormDay }) => stormDay))];
  const isOfTheNight = (each) =>
    each.stormDay === question.to ? each.type === 'hail' : isStormEstimate(each);

  const { hail, radar, wind } = coveredDays(history);
  const within = (ranges) => (span ? overlapOf(ranges, [span]) : ranges);
  // A day whose estimate answers for another date leaves this one unknown, not calm.
  const givenAway = daysOf(outside.filter(({ dates }) => dates)).map((to) => ({ from: to, to }));
  return {
    question,
    zone,
    fetchedAt,
    source: { finalThrough, ...(sample && { sample }), ...(lacksTracks && { lacksTracks }) },
    reports: reports.filter(isAsked),
    estimates: estimates.filter(isAsked),
    covered: { hail: within(hail), radar: without(within(radar), givenAway), wind: within(wind) },
    nights: question?.from === question?.to ? daysOf(outside.filter(isOfTheNight)) : [],
    cutDays: daysOf(outside),
  };
}

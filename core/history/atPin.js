// What fell on which date, by the clock at the pin.
import { addDays } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { clockInZone } from '../localTime.js';

/** From this estimate within a mile, radar makes a storm day of its own. */
export const RADAR_DAY_IN = 0.75;

export const isRadarDay = (day) => day.radar?.max1 >= RADAR_DAY_IN;

/** Whether a Day is a row of the hail table. */
export const isHailDay = (day) => Boolean(day.hail) || isRadarDay(day);

/** With no zone, as in a history that an older release saved, it is the state's main clock. */
export const clockAtPin = (report, zone) =>
  zone
    ? clockInZone(Date.parse(report.occurredAtUtc), zone)
    : { date: report.localDate, label: report.localTimeLabel };

/** The small hours of a date belong to the storm day before it. */
export const stormDaysOf = ({ from, to }) => ({ from: addDays(from, -1), to });

/** The reports of one `kind` that fell within a Range of dates; with no Range, all of them. */
function reportsWithin({ days, zone }, kind, range) {
  if (!range) return days.flatMap((day) => day[kind]?.reports ?? []);
  const { from, to } = range;
  const first = stormDaysOf(range).from;
  const fellWithin = (report) => {
    const { date } = clockAtPin(report, zone);
    return from <= date && date <= to;
  };
  return days.flatMap(({ stormDay, [kind]: part }) => {
    if (!part || stormDay < first || stormDay > to) return [];
    return stormDay === first || stormDay === to ? part.reports.filter(fellWithin) : part.reports;
  });
}

/** The item that scores highest. Each further score settles ties, and then the first item wins. */
export function bestOf(items, ...scores) {
  const leadOver = (a, b) => scores.map((scoreOf) => scoreOf(a) - scoreOf(b)).find(Boolean);
  return items.reduce((best, item) => (!best || leadOver(item, best) > 0 ? item : best), null);
}

const size = ({ sizeIn, windMph }) => sizeIn ?? windMph ?? 0;
const nearness = ({ distanceMi }) => -distanceMi;

export const largestOf = (reports) => bestOf(reports, size, nearness);
const closestOf = (reports) => bestOf(reports, nearness, size);
const dayCountOf = (reports) => new Set(reports.map(({ stormDay }) => stormDay)).size;

/**
 * @typedef {object} HailFacts
 * @property {object[]} reports
 * @property {number} dayCount storm days
 * @property {object | null} largest a report; `closest` likewise
 * @property {{ ringMi, inches, largest, dayCount }[]} rings `inches` is null when no report there has a size
 */
export function hailWithin(history, range) {
  const reports = reportsWithin(history, 'hail', range);
  return {
    reports,
    dayCount: dayCountOf(reports),
    largest: largestOf(reports),
    closest: closestOf(reports),
    rings: RINGS_MI.map((ringMi) => {
      const inside = reports.filter(({ distanceMi }) => distanceMi <= ringMi);
      const largest = largestOf(inside);
      return { ringMi, inches: largest?.sizeIn ?? null, largest, dayCount: dayCountOf(inside) };
    }),
  };
}

/** The strongest gust and the closest tornado among wind and tornado reports. */
function windFactsOf(reports) {
  const ofType = (type) => reports.filter((report) => report.type === type);
  return {
    reports,
    dayCount: dayCountOf(reports),
    gust: largestOf(ofType('wind')),
    tornado: closestOf(ofType('tornado')),
  };
}

/** The closest tornado and the strongest gust, as far as there are any. */
export function leadingWindOf({ reports }) {
  const { tornado, gust } = windFactsOf(reports);
  return [tornado, gust].filter(Boolean);
}

export const windWithin = (history, range) => windFactsOf(reportsWithin(history, 'wind', range));

/** The Days with an estimate whose 24 hours touch a Range of dates. Radar gives no time of day. */
export function radarWithin({ days }, range) {
  const span = range && stormDaysOf(range);
  const touches = (stormDay) => !span || (span.from <= stormDay && stormDay <= span.to);
  return days.filter(({ radar, stormDay }) => radar && touches(stormDay));
}

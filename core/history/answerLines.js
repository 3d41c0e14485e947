// The lines under an Answer's figure, and the dates around it.
import { monthAndDay, shortDate } from '../dates.js';
import { countOf } from '../units.js';
import { radarGapWords, windGapWords } from './answerCautions.js';
import { clockAtPin, leadingWindOf } from './atPin.js';
import { hailReportWords, joined, timeWords, windLines, windReportWords } from './dayWords.js';
import { dateQuestion } from './question.js';
import { estimateWords, pinWords, radarHoursWords, radarWords } from './radarWords.js';
import { NEARBY } from './words.js';

export const dateOf = (report, { zone }) => clockAtPin(report, zone).date;

/** A storm day's name, or its hours where it may lie outside the dates asked about. */
export function radarWhen({ stormDay }, { question, zone }) {
  const isAtEdge = question && (stormDay < question.from || stormDay >= question.to);
  return isAtEdge ? radarHoursWords(stormDay, zone) : `storm day ${shortDate(stormDay)}`;
}

const line = (topic, text, stormDay = null) => text && { topic, text, stormDay };

function radarLine(day, answer, options, opening = 'Radar') {
  const words = `${opening}: ${radarWords(day.radar, options)}`;
  const text = joined(words, radarWhen(day, answer), day.radar.preliminary && 'preliminary');
  return line('radar', text, day.stormDay);
}

function latestLines(answer, options) {
  const { latest, radarSince, nearestHail } = answer;
  const { report, day } = latest ?? {};
  const { units } = options;
  return [
    report && day.radar && line('radar', `Radar: ${radarWords(day.radar, options)}`, day.stormDay),
    day &&
      !report &&
      day.hail &&
      closestLine(day.hail.reports[0], 'Closest report that day', units),
    radarSince && radarLine(radarSince, answer, options, 'Since then, by radar'),
    nearestHail &&
      line(
        'hail',
        joined(
          `Nearest report: ${hailReportWords(nearestHail, units)}`,
          shortDate(dateOf(nearestHail, answer)),
        ),
      ),
  ];
}

const closestLine = (report, opening, units, when) =>
  line('hail', joined(`${opening}: ${hailReportWords(report, units)}`, when), report.stormDay);

function askedHailLine(answer, { units }) {
  const { reports, closest, largest } = answer.hail;
  if (!largest && answer.cover.hail.extent === 'part') {
    return line('hail', `No report ${NEARBY} in the part that is covered`);
  }
  if (reports.length < 2) return null;
  const count = countOf(reports.length, 'report');
  if (closest === largest) return line('hail', `${count}, none closer than this one`);
  const when = answer.kind === 'period' && shortDate(dateOf(closest, answer));
  return closestLine(closest, `${count}. Closest`, units, when);
}

function askedRadarLines(answer, leadingDay, options) {
  const { kind, radarDays, largestRadar, cover } = answer;
  const shown = kind === 'date' ? [...radarDays].reverse() : [largestRadar].filter(Boolean);
  const opening = kind === 'period' && radarDays.length > 1 ? 'Largest by radar' : 'Radar';
  const low = `Radar: ${estimateWords(null, options.units)} ${pinWords(options.place)}`;
  return [
    ...shown
      .filter((day) => day !== leadingDay)
      .map((day) => radarLine(day, answer, options, opening)),
    shown.length === 0 && cover.radar.extent === 'full' && line('radar', low),
    line('radar', radarGapWords(answer)),
  ];
}

function askedWindLines(answer, { units }) {
  const { kind, wind, cover } = answer;
  const lines = leadingWindOf(wind).map((report) => {
    const when =
      kind === 'date'
        ? timeWords(report, answer.zone, answer.question.from)
        : shortDate(dateOf(report, answer));
    return line('wind', joined(windReportWords(report, units), when), report.stormDay);
  });
  const isCalm = lines.length === 0 && cover.wind.extent === 'full';
  return [
    ...lines,
    isCalm && line('wind', `No wind or tornado report ${NEARBY}`),
    line('wind', windGapWords(answer)),
  ];
}

/** @param {Day} [leadingDay] the Day whose estimate is the figure, and needs no line */
export function linesOf(answer, leadingDay, options) {
  if (answer.isFuture) return [];
  if (answer.kind === 'latest') return latestLines(answer, options).filter(Boolean);
  return [
    askedHailLine(answer, options),
    ...askedRadarLines(answer, leadingDay, options),
    ...askedWindLines(answer, options),
  ].filter(Boolean);
}

function neighbourOf({ date, hail, wind, radarDay, cover, isUnfinished }, answer, options) {
  const { question } = answer;
  const { units } = options;
  const found = [
    hail.largest && `Hail, ${hailReportWords(hail.largest, units)}`,
    radarDay && radarLine(radarDay, answer, options).text,
    ...windLines(wind, units),
  ];
  const full = isUnfinished ? 'No report so far' : 'No report';
  const none = { full, part: 'Not fully covered', none: 'Not covered' }[cover.extent];
  return {
    title: `Day ${date < question.from ? 'before' : 'after'}, ${monthAndDay(date)}`,
    text: joined(...found) || none,
    isEmpty: !found.some(Boolean),
    question: dateQuestion(date),
  };
}

function beyondOf(side, { day, report, date, hasGapBetween }, options) {
  const found = report
    ? `Hail, ${hailReportWords(report, options.units)}`
    : `Radar: ${radarWords(day.radar, options)}`;
  return {
    title: `${side}, ${report ? '' : 'storm day '}${shortDate(date)}`,
    text: joined(found, hasGapBetween && 'data is missing in between'),
    isEmpty: false,
    question: dateQuestion(date),
  };
}

/** The dates around a Question, each with the Question that asks about it. */
export function nearbyOf(answer, options) {
  const { kind, neighbours, before, after, hail, radarDays } = answer;
  if (kind !== 'date' && hail.largest) return [];
  return [
    ...neighbours.map((each) => neighbourOf(each, answer, options)),
    before &&
      (before.report || !radarDays.includes(before.day)) &&
      beyondOf('Earlier', before, options),
    after && beyondOf('Later', after, options),
  ].filter(Boolean);
}

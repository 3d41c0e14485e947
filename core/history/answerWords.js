// An Answer in the words that the screen and the PDF share. They give no verdict on a claim.
import { formatRange } from '../coverage.js';
import { addMonths, daysBetween, formatDate, shortDate } from '../dates.js';
import { everydayName } from '../hailSizes.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { countOf, formatSize, sizeParts } from '../units.js';
import { NOTABLE, leadOf } from './answer.js';
import { cautionsOf } from './answerCautions.js';
import { dateOf, linesOf, nearbyOf, radarWhen } from './answerLines.js';
import { capitalized, joined, timeWords } from './dayWords.js';
import {
  estimateFigure,
  estimateParts,
  leadingEstimate,
  nearbyEstimateWords,
} from './radarWords.js';
import { formatOffset } from './rows.js';
import { NEARBY, withinWords } from './words.js';

/** "19 months ago". */
export function ageWords(date, today) {
  const days = daysBetween(date, today);
  if (days < 2) return days < 1 ? 'today' : 'yesterday';
  if (days < 60) return `${days} days ago`;
  const estimate = Math.round(days / 30.44);
  const months = addMonths(date, estimate) > today ? estimate - 1 : estimate;
  return `${months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year')} ago`;
}

function figureOf({ report, day }, { place, units }) {
  if (!report) {
    const { inches, where } = leadingEstimate(day.radar, place);
    const name = `radar estimate ${where}`;
    return { inches, isEstimate: true, ...estimateParts(inches, units), name };
  }
  const inches = report.sizeIn;
  if (inches === null) return null;
  const { value, unit } = sizeParts(inches, units);
  return { inches, isEstimate: false, word: '', value, unit, name: everydayName(inches) };
}

function detailOf({ report, day }, answer, { units }) {
  const { kind, today, zone, question } = answer;
  const date = report ? dateOf(report, answer) : day.stormDay;
  const age = kind === 'latest' && ageWords(date, today);
  if (!report) {
    const nearby = nearbyEstimateWords(day.radar, units);
    return joined(
      capitalized(radarWhen(day, answer)),
      age,
      nearby,
      day.radar.preliminary && 'preliminary',
    );
  }
  const when = kind === 'date' ? timeWords(report, zone, question.from) : shortDate(date);
  return joined(
    question && answer.hail.reports.length > 1 ? `Largest: ${when}` : when,
    age,
    formatOffset(report),
    report.sizeIn === null && 'no size given',
    report.preliminary && 'preliminary',
  );
}

const notableSize = (units) =>
  units === 'metric' ? formatSize(NOTABLE.inches, units) : countOf(NOTABLE.inches, 'inch');

function latestHeadline({ latest, hail, cover, hasGapSince }, { units }) {
  const large = `hail of ${notableSize(units)} or more`;
  const last = hasGapSince ? 'Last known' : 'Last';
  if (latest?.rank === 'notable') return `${last} ${large} ${withinWords(NOTABLE.withinMi)}`;
  if (cover.hail.extent === 'none' && !latest) return 'No data yet';
  const when =
    cover.hail.extent === 'full' ? `since ${FIRST_STORM_DAY.slice(0, 4)}` : 'in incomplete data';
  if (!hail.largest) return `No report ${NEARBY} ${when}`;
  const none = `No report of ${notableSize(units)} or more ${withinWords(NOTABLE.withinMi)} ${when}`;
  const next = { farther: `${last} ${NEARBY}`, smaller: `${last} smaller hail`, radar: 'By radar' };
  return `${none}. ${next[latest.rank]}:`;
}

function askedHeadline({ kind, question, hail, cover, isFuture }) {
  const isDate = kind === 'date';
  const subject = isDate ? formatDate(question.from) : 'This period';
  const when = isDate ? `on ${subject}` : 'in this period';
  const isWhole = cover.hail.extent === 'full';
  if (hail.largest && isDate) return `Hail reported ${NEARBY} ${when}`;
  if (hail.largest) {
    const days = countOf(hail.dayCount, 'storm day');

    return `Hail reported ${NEARBY} on ${isWhole ? days : `at least ${days}`}`;
  }
  if (isFuture) return `${subject} is in the future`;
  if (cover.hail.extent === 'none') return `${subject} is not covered`;
  return isWhole ? `No report ${NEARBY} ${when}` : `${subject} is not fully covered`;
}

/**
 * @param {{ place: Place, units: Units }} options
 * @returns {{
 *   headline: string,
 *   isUncertain: boolean,
 *   figure: { inches, isEstimate, word, value, unit, name } | null,
 *   detail: string | null,
 *   stormDay: string | null,
 *   lines: { topic: 'hail' | 'radar' | 'wind', text, stormDay }[],
 *   cautions: string[],
 *   nearby: { title, text, isEmpty, question }[],
 * }} `isUncertain` when nothing was found and data is missing, which must not look calm
 */
export function answerWords(answer, options) {
  const { kind, cover } = answer;
  const lead = leadOf(answer);
  return {
    headline: (kind === 'latest' ? latestHeadline : askedHeadline)(answer, options),
    isUncertain: !lead?.report && cover.hail.extent !== 'full',
    figure: lead && figureOf(lead, options),
    detail: lead && detailOf(lead, answer, options),
    stormDay: lead?.stormDay ?? null,
    lines: linesOf(answer, lead?.day, options),
    cautions: cautionsOf(answer),
    nearby: nearbyOf(answer, options),
  };
}

/** "Last 12 months (Jun 1, 2024 to Jun 1, 2025)": a question with its exact dates. */
export function questionWords(question) {
  if (question.from === question.to) return formatDate(question.from);
  const dates = formatRange(question);
  return dates === question.label ? dates : `${question.label} (${dates})`;
}

/**
 * A recent search's one figure, such as "1.75 in" over "May 25, 2025 · 1.2 mi NE".
 * @returns {{ inches: number | null, isEstimate: boolean, text: string, detail: string }}
 */
export function recentWords(answer, units) {
  const { report, day } = leadOf(answer) ?? {};
  if (report) {
    const inches = report.sizeIn;
    const date = answer.kind !== 'date' && shortDate(dateOf(report, answer));
    const text = inches === null ? 'No size' : formatSize(inches, units);
    return { inches, isEstimate: false, text, detail: joined(date, formatOffset(report)) };
  }
  if (day) {
    const inches = day.radar.atPin ?? day.radar.max1;
    const text = `${estimateFigure(inches, units)} ${estimateParts(inches, units).unit}`;
    const source = day.radar.atPin ? 'radar' : 'radar, within a mile';
    return { inches, isEstimate: true, text, detail: joined(shortDate(day.stormDay), source) };
  }
  const [text, detail] = {
    full: ['No report', answer.isUnfinished ? `${NEARBY} when last opened` : NEARBY],
    part: ['No report', 'not fully covered'],
    none: ['No data', 'not covered'],
  }[answer.cover.hail.extent];
  return { inches: null, isEstimate: false, text, detail };
}

// An Evidence in the words that the screen, the PDF and the shared text have in common.
import { formatRange } from '../coverage.js';
import { addMonths, daysBetween, formatDate, shortDate } from '../dates.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { countOf } from '../units.js';
import { cautionsOf } from './cautions.js';
import { hailReportWords, joined, timeWords, windReportWords } from './dayWords.js';
import { hailPhrase, radarPhrase, ringPhrase, windPhrase } from './phrases.js';
import { isClose } from './ranking.js';

/** "19 months ago". */
export function ageWords(date, today) {
  const days = daysBetween(date, today);
  if (days < 2) return days < 1 ? 'today' : 'yesterday';
  if (days < 60) return `${days} days ago`;
  const estimate = Math.round(days / 30.44);
  const months = addMonths(date, estimate) > today ? estimate - 1 : estimate;
  return `${months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year')} ago`;
}

function asideOf(evidence) {
  const { kind, date, today, zone, hail, radar, hailDays } = evidence;
  const isByRank = kind === 'period' || (kind === 'latest' && !isClose(evidence));
  return joined(
    kind === 'latest' && date && ageWords(date, today),
    kind === 'date' && hail.report && timeWords(hail.report, zone, date),
    isByRank && hailDays.length > 1 && `strongest here of ${hailDays.length} known hail days`,
    kind !== 'date' && (hail.report ?? radar.estimate)?.preliminary && 'preliminary',
  );
}

/** @typedef {{ label: string, text: string }} Fact */

export const factWords = ({ label, text }) => `${label}: ${text}`;

/** @returns {Fact | null} what a day's other hail reports add to its leading one */
export function othersFact({ reports, larger }, units) {
  const count = countOf(reports.length, 'report');
  if (larger) return { label: `Largest of ${count}`, text: hailReportWords(larger, units) };
  return reports.length > 1 ? { label: 'That day', text: `${count}, none larger` } : null;
}

function hailFacts({ kind, date, hail, nearestHail }, units) {
  const { reporter } = hail.report ?? {};
  return [
    kind === 'date' && reporter && { label: 'Reported by', text: reporter },
    othersFact(hail, units),
    nearestHail && {
      label:
        nearestHail.date === date
          ? 'Nearest hail that day'
          : `Nearest hail, ${shortDate(nearestHail.date)}`,
      text: hailReportWords(nearestHail, units),
    },
  ].filter(Boolean);
}

function windFacts({ kind, date, zone, wind }, units) {
  const { reports, short } = windPhrase(wind, { units });
  if (reports.length === 0) return [{ label: 'Wind and tornado', text: short }];
  return reports.map((report) => ({
    label: kind === 'date' ? timeWords(report, zone, date) : shortDate(report.date),
    text: windReportWords(report, units),
  }));
}

/**
 * @typedef {object} Answer
 * @property {string} title the date that `hail`, `radar` and `facts` are for, or else what was asked
 * @property {string} aside
 * @property {Phrase} hail and `radar` likewise
 * @property {Fact[]} facts
 * @property {Fact[]} wind for all that was asked, as are `rings`, each a Phrase
 * @property {{ long, short, canRefresh }[]} cautions
 *
 * @param {{ place: Place, units: Units }} options
 * @returns {Answer}
 */
export function answerOf(evidence, options) {
  const { kind, question, date } = evidence;
  const asked = question ? formatRange(question) : `Since ${FIRST_STORM_DAY.slice(0, 4)}`;
  return {
    title: date ? formatDate(date) : asked,
    aside: asideOf(evidence),
    hail: hailPhrase(evidence.hail, options),
    radar: radarPhrase(evidence.radar, options),
    facts: hailFacts(evidence, options.units),
    wind: question ? windFacts(evidence, options.units) : [],
    rings: evidence.rings.map((ring) => ({
      ...ringPhrase(ring, options),
      note: kind !== 'date' && ring.report ? shortDate(ring.report.date) : null,
    })),
    cautions: cautionsOf(evidence),
  };
}

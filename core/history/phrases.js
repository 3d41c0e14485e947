// The words for each Finding, wherever it is shown. They give no verdict on a claim.
import { everydayName } from '../hailSizes.js';
import { formatSize, sizeParts } from '../units.js';
import { hailReportWords, joined, windKindWords, windReportWords } from './dayWords.js';
import {
  estimateFigure,
  estimateParts,
  estimateWords,
  nearbyEstimateWords,
  pinWords,
} from './radarWords.js';
import { formatOffset } from './rows.js';
import { NEARBY, withinWords } from './words.js';

/**
 * @typedef {object} Phrase
 * @property {string} long stands alone: "Hail reported: 1.75 in, 0.6 mi NE"
 * @property {string} short goes between its `label` and any `where`: "Hail reported", "1.75 in", "0.6 mi NE"
 * @property {string} cell fits a column: "1.75"
 * @property {number | null} inches for its color
 * @property {{ word, value, unit }} [parts] of a figure that is set large, with a `note` under it
 */

const UNKNOWN = { short: 'Unknown', cell: '?' };
const PARTIAL = { short: 'None known', cell: '?' };

const reportPhrases = (subject, where) => ({
  none: { short: 'No report', cell: '—', long: `No ${subject} report ${where}` },
  partial: { ...PARTIAL, long: `No ${subject} report ${where} in incomplete data` },
  unknown: { ...UNKNOWN, long: `No data on ${subject} reports ${where}` },
});

const hailPhrases = (where) => ({
  ...reportPhrases('hail', where),
  unsized: { short: 'No size', cell: 'no size', long: `Hail reported ${where}, no size given` },
});

const radarPhrases = (where, units) => ({
  none: {
    short: estimateWords(null, units),
    cell: estimateFigure(null, units),
    long: `Radar's estimate: ${estimateWords(null, units)} ${where}`,
  },
  partial: { ...PARTIAL, long: `No radar estimate ${where} in incomplete data` },
  unknown: { ...UNKNOWN, long: "Radar's estimate is unknown" },
});

const figureless = (phrases, { state, isPartial }) => ({
  ...phrases[state === 'unknown' && isPartial ? 'partial' : state],
  inches: null,
});

/**
 * The largest size in a ring, or `where` else.
 * @returns {Phrase}
 */
export function ringPhrase(ring, { units, where = withinWords(ring.ringMi) }) {
  const { state, inches, isPartial } = ring;
  if (state !== 'found') return { ...figureless(hailPhrases(where), ring), label: where };
  const short = `${isPartial ? 'at least ' : ''}${formatSize(inches, units)}`;
  const cell = `${sizeParts(inches, units).value}${isPartial ? '+' : ''}`;
  return { label: where, short, cell, long: `${short} ${where}`, inches };
}

/** @returns {Phrase} for the leading report, with its `offset` from the pin */
export function hailPhrase(hail, { units }) {
  const { state, inches, report } = hail;
  const offset = report && formatOffset(report);
  const names = { label: report ? 'Hail reported' : 'Hail', where: offset ?? NEARBY, offset };
  if (state !== 'found') return { ...figureless(hailPhrases(names.where), hail), ...names };
  const { value, unit } = sizeParts(inches, units);
  return {
    ...names,
    short: formatSize(inches, units),
    cell: value,
    long: `Hail reported: ${hailReportWords(report, units)}`,
    inches,
    parts: { value, unit },
    note: everydayName(inches),
  };
}

/** @returns {Phrase} whose `cell` is always for the pin itself, as its column is */
export function radarPhrase(radar, { place, units, where = pinWords(place) }) {
  const { state, inches, estimate, isPartial } = radar;
  const phrases = radarPhrases(where, units);
  const label = "Radar's estimate";
  if (state !== 'found') return { ...figureless(phrases, radar), label, where };
  const isAtPin = Boolean(estimate.atPin);
  const at = isAtPin ? where : 'within a mile';
  const short = `${estimateWords(inches, units)}${isPartial ? ' or more' : ''}`;
  const signed = `${estimateFigure(inches, units)}${isPartial ? '+' : ''}`;
  const nearby = nearbyEstimateWords(estimate, units);
  return {
    label,
    where: at,
    short,
    cell: isAtPin ? signed : phrases[isPartial ? 'unknown' : 'none'].cell,
    long: `${label}: ${short} ${at}${nearby ? `, ${nearby}` : ''}`,
    inches,
    isAtPin,
    signed,
    parts: estimateParts(inches, units),
    note: joined(isPartial && 'or more: data is missing', nearby),
  };
}

/** @returns {Phrase} with one of `lines` for the closest tornado, and one for the strongest gust */
export function windPhrase(wind, { units }) {
  const reports = [wind.tornado, wind.gust].filter(Boolean);
  const lines = reports.map((report) => windReportWords(report, units));
  if (reports.length === 0) {
    return { ...figureless(reportPhrases('wind or tornado', NEARBY), wind), reports, lines };
  }
  return { short: windKindWords(reports[0], units), long: lines.join('; '), reports, lines };
}

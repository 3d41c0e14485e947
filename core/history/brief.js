import { shortDate } from '../dates.js';
import { cautionsOf, nightPhrase } from './cautions.js';
import { capitalized, joined } from './dayWords.js';
import { hailPhrase, radarPhrase, windPhrase } from './phrases.js';

/**
 * An Evidence as the figure of a row in a list of addresses.
 * @param {{ place, units, asOf?: string }} options `asOf` dates a figure that is no longer fresh
 * @returns {{ hail: Phrase, radar: Phrase, lead, detail, caution }} the last two texts may be empty
 */
export function briefOf(evidence, options) {
  const { kind, date, rank, wind, nights } = evidence;
  const hail = hailPhrase(evidence.hail, options);
  const radar = radarPhrase(evidence.radar, options);
  const isPreliminary = (evidence.hail.report ?? evidence.radar.estimate)?.preliminary;
  const doubts = cautionsOf(evidence);
  const cautions = [
    ...(evidence.hail.report ? [] : nights.map((night) => nightPhrase(night, evidence))),
    ...doubts,
  ].map(({ short }) => short);
  const caution = joined(...new Set([...cautions, isPreliminary && 'preliminary']));
  const namesWind = kind === 'date' && !rank && wind.reports.length > 0;
  return {
    hail,
    radar,
    lead: namesWind ? `${hail.label}: ${hail.short.toLowerCase()}` : hail.short,
    detail: joined(
      hail.offset,
      radar.isAtPin === false && 'radar within a mile',
      kind !== 'date' && date && shortDate(date),
      namesWind && windPhrase(wind, options).short,
      options.asOf && !doubts.some(({ isDated }) => isDated) && `as of ${options.asOf}`,
    ),
    caution: caution && capitalized(caution),
  };
}

// The one place that picks a report, and that tells "none" from "unknown".
import { RINGS_MI } from '../geo.js';

/**
 * @typedef {'full' | 'part' | 'none'} Extent how much of what was asked the data speaks for
 *
 * @typedef {object} Finding
 * @property {'found' | 'unsized' | 'none' | 'unknown'} state `none` only where no data is missing
 * @property {boolean} isPartial some data is held and some is missing, so a figure is "at least"
 */

/** @returns {Finding} `found` itself: a check weighs thousands of days, and copies were most of its time */
function asFinding(found, hasFigure, hasRecord, extent) {
  const absent = extent === 'full' ? 'none' : 'unknown';
  found.state = hasFigure ? 'found' : hasRecord ? 'unsized' : absent;
  found.isPartial = hasRecord ? extent !== 'full' : extent === 'part';
  return found;
}

/** The item that scores highest. The second score settles ties, and then the first item wins. */
const bestOf = (items, score, tieScore) =>
  items.reduce(
    (best, item) =>
      !best || (score(item) - score(best) || tieScore(item) - tieScore(best)) > 0 ? item : best,
    null,
  );

const size = ({ sizeIn, windMph }) => sizeIn ?? windMph ?? 0;
const nearness = ({ distanceMi }) => -distanceMi;
const largestOf = (reports) => bestOf(reports, size, nearness);
const closestOf = (reports) => bestOf(reports, nearness, size);

function sized(found, extent) {
  found.inches = found.report?.sizeIn ?? null;
  return asFinding(found, found.inches !== null, Boolean(found.report), extent);
}

/** Positions are only good to about a mile, so inside the first ring size decides and not distance. */
function hailOf(reports, rings, extent) {
  const report =
    rings[0].state === 'found'
      ? rings[0].report
      : (closestOf(reports.filter(size)) ?? closestOf(reports));
  const larger = rings.at(-1).inches > report?.sizeIn ? rings.at(-1).report : null;
  return sized({ report, larger, reports }, extent);
}

function radarOf(estimates, extent) {
  const estimate = bestOf(
    estimates,
    ({ atPin }) => atPin ?? 0,
    ({ max1 }) => max1,
  );
  const inches = estimate && (estimate.atPin ?? estimate.max1);
  return asFinding({ inches, estimate }, Boolean(estimate), Boolean(estimate), extent);
}

function windOf(reports, extent) {
  const gust = largestOf(reports.filter(({ type }) => type === 'wind'));
  const tornado = closestOf(reports.filter(({ type }) => type === 'tornado'));
  const hasFigure = Boolean(tornado || gust?.windMph);
  return asFinding({ gust, tornado, reports }, hasFigure, reports.length > 0, extent);
}

/**
 * @typedef {object} Findings each is a Finding
 * @property {{ inches, report, larger, reports }} hail the leading report, and the largest if larger
 * @property {{ ringMi, inches, report }[]} rings the largest report in each
 * @property {{ inches, estimate }} radar at the pin or, with none there, within a mile
 * @property {{ gust, tornado, reports }} wind the strongest gust and the closest tornado
 *
 * @param {(kind: 'hail' | 'radar' | 'wind') => Extent} extentOf
 * @returns {Findings}
 */
export function findingsOf({ reports, estimates }, extentOf) {
  const hails = reports.filter(({ type }) => type === 'hail');
  const winds = reports.filter(({ type }) => type !== 'hail');
  const extent = extentOf('hail');
  const rings = RINGS_MI.map((ringMi) => {
    const report = largestOf(hails.filter(({ distanceMi }) => distanceMi <= ringMi));
    return sized({ ringMi, report }, extent);
  });
  return {
    hail: hailOf(hails, rings, extent),
    rings,
    radar: radarOf(estimates, extentOf('radar')),
    wind: windOf(winds, extentOf('wind')),
  };
}

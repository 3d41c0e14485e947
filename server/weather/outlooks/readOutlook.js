import { polygonsOf } from '../../../core/polygons.js';
import { stormDayOf } from '../../../core/stormDay.js';

/**
 * @typedef {object} Outlook
 * @property {'severe' | 'hail'} kind
 * @property {string} stormDay
 * @property {number} issuedAt
 * @property {number} expiresAt
 * @property {OutlookArea[]} areas lowest risk first; none on a quiet day
 *
 * @typedef {object} OutlookArea
 * @property {string} label
 * @property {number} [probability] percent, in a hail outlook
 * @property {string} fill
 * @property {string} stroke
 * @property {number[][][][]} polygons
 */

const CATEGORIES = new Map([
  ['TSTM', 'Thunder'],
  ['MRGL', 'Marginal'],
  ['SLGT', 'Slight'],
  ['ENH', 'Enhanced'],
  ['MDT', 'Moderate'],
  ['HIGH', 'High'],
]);
const PLAIN_COLOUR = '#888888';

// These share the file with the probabilities, and say how large hail would be, not how likely.
const isIntensity = ({ properties }) => /^(SIGN|CIG\d)$/.test(properties.LABEL);

const isNoRisk = ({ geometry }) =>
  geometry?.type === 'GeometryCollection' && geometry.geometries?.length === 0;

const isRing = (ring) =>
  Array.isArray(ring) &&
  ring.length >= 4 &&
  ring.every((corner) => Number.isFinite(corner?.[0]) && Number.isFinite(corner[1]));

const colour = (text) => (/^#[\da-f]{6}$/i.test(text) ? text : PLAIN_COLOUR);

function timeOf(stamp) {
  const parts = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/.exec(stamp);
  if (!parts) throw new Error('its times are missing');
  const [year, month, ...rest] = parts.slice(1).map(Number);
  return Date.UTC(year, month - 1, ...rest);
}

// Passing over a label that we don't know would turn a risk into a quiet day.
function levelOf(kind, label) {
  if (kind === 'severe' && CATEGORIES.has(label)) {
    return { label: CATEGORIES.get(label), rank: [...CATEGORIES.keys()].indexOf(label) };
  }
  if (kind === 'hail' && /^0\.\d+$/.test(label)) {
    const probability = Math.round(Number(label) * 100);
    return { label: `${probability}%`, probability, rank: probability };
  }
  throw new Error(`it has the unknown level ${JSON.stringify(label)}`);
}

function areaOf(kind, { geometry, properties }) {
  const polygons = polygonsOf(geometry);
  if (!polygons?.length || !polygons.every((rings) => rings?.length && rings.every(isRing))) {
    throw new Error('an area has no outline');
  }
  const { LABEL, fill, stroke } = properties;
  return { ...levelOf(kind, LABEL), fill: colour(fill), stroke: colour(stroke), polygons };
}

/**
 * Reads one of the Storm Prediction Center's GeoJSON files, or throws the reason why not.
 * @returns {Outlook}
 */
export function readOutlook(kind, file) {
  if (!Array.isArray(file?.features) || !file.features.every((feature) => feature?.properties)) {
    throw new Error('it is not a GeoJSON feature collection');
  }
  // Even a quiet day has one feature, which carries the times.
  const features = file.features.filter((feature) => !isIntensity(feature));
  if (features.length === 0) throw new Error('it has no risk levels');

  const expiresAt = timeOf(features[0].properties.EXPIRE);
  return {
    kind,
    stormDay: stormDayOf(expiresAt - 1),
    issuedAt: timeOf(features[0].properties.ISSUE),
    expiresAt,
    areas: features
      .filter((feature) => !isNoRisk(feature))
      .map((feature) => areaOf(kind, feature))
      .sort((a, b) => a.rank - b.rank),
  };
}

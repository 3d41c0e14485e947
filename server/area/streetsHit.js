import { RADAR_DAY_IN } from '../../core/radarHail.js';

const inOrder = new Intl.Collator('en', { numeric: true }).compare;
const compare = (a, b) => (a < b ? -1 : Number(a > b));

// As radar's grid rounds, so that a history at this point reads the same cell.
const toPin = (degrees) => Math.round(degrees * 1e4) / 1e4;

/** A number, or text where it has a series: Wisconsin's N12W3456, or Queens' 72-05. */
function houseNumber({ series, number }) {
  if (series === '') return number;
  return series.toUpperCase() + String(number).padStart(series.endsWith('-') ? 2 : 1, '0');
}

const isBefore = (series, number, other) =>
  series === other.series ? number < other.number : inOrder(series, other.series) < 0;

/**
 * The streets of one ZIP that radar says had hail.
 * @param {(visit: Function) => void} eachRange as the street store's `eachNamedRangeOfZip`
 * @param {(lat: number, lon: number) => number} inchesAt
 */
export function streetsHit(zip, eachRange, inchesAt) {
  const streets = new Map();
  eachRange((lat, lon, from, to, name, series) => {
    const inches = inchesAt(lat, lon);
    if (inches < RADAR_DAY_IN) return;
    let street = streets.get(name);
    if (!street) streets.set(name, (street = { name, inches, lat, lon, low: null, high: null }));
    if (inches > street.inches) Object.assign(street, { inches, lat, lon });
    const low = Math.min(from, to);
    const high = Math.max(from, to);
    if (!street.low || isBefore(series, low, street.low)) street.low = { series, number: low };
    if (!street.high || !isBefore(series, high, street.high))
      street.high = { series, number: high };
  });
  return Array.from(streets.values(), ({ name, low, high, inches, lat, lon }) => ({
    name,
    zip,
    from: houseNumber(low),
    to: houseNumber(high),
    inches,
    lat: toPin(lat),
    lon: toPin(lon),
  }));
}

export const hardestHitFirst = (a, b) =>
  b.inches - a.inches || compare(a.zip, b.zip) || compare(a.name, b.name);

import { KM_PER_MILE } from './geo.js';

/** @typedef {'us' | 'metric'} Units */

/** The number and its unit apart, for figures that style them differently. */
export const sizeParts = (inches, units) =>
  units === 'metric'
    ? { value: (inches * 25.4).toFixed(0), unit: 'mm', spokenUnit: 'millimeters' }
    : { value: inches.toFixed(2), unit: 'in', spokenUnit: 'inches' };

export function formatSize(inches, units) {
  const { value, unit } = sizeParts(inches, units);
  return `${value} ${unit}`;
}

export function spokenSize(inches, units) {
  const { value, spokenUnit } = sizeParts(inches, units);
  return `${value} ${spokenUnit}`;
}

export const formatSpeed = (mph, units) =>
  units === 'metric' ? `${Math.round(mph * KM_PER_MILE)} km/h` : `${Math.round(mph)} mph`;

const FEET_PER_METER = 1 / 0.3048;

/** "40 ft", or "1.9 mi" once that is easier to read. Rounded up, since it states an error. */
export function formatShortDistance(meters, units) {
  const upToTenth = (value) => (Math.ceil(value * 10) / 10).toFixed(1);
  if (units === 'metric') {
    return meters < 1000 ? `${Math.ceil(meters)} m` : `${upToTenth(meters / 1000)} km`;
  }
  const feet = Math.ceil((meters * FEET_PER_METER) / 10) * 10;
  return feet < 1000 ? `${feet} ft` : `${upToTenth(meters / 1000 / KM_PER_MILE)} mi`;
}

export const formatTemperature = (fahrenheit, units) =>
  `${Math.round(units === 'metric' ? ((fahrenheit - 32) * 5) / 9 : fahrenheit)}°`;

// Intl is slow to start, and on Hermes slow at every call.
export const withCommas = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 report", "1,200 reports". */
export const countOf = (count, noun) => `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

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

export const formatTemperature = (fahrenheit, units) =>
  `${Math.round(units === 'metric' ? ((fahrenheit - 32) * 5) / 9 : fahrenheit)}°`;

/** "1 report", "1,200 reports". */
export const countOf = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

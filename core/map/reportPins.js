import { daysBetween, formatDate } from '../dates.js';
import { SAMPLE_LABEL } from '../notices.js';
import { TYPE_NAMES } from '../reportTypes.js';
import { formatSize, formatSpeed, spokenSize } from '../units.js';

export const HAIL_RADIUS_PX = { least: 6, perInch: 4, most: 22 };
export const FIXED_RADIUS_PX = 8;

/** From the oldest days to the newest. Blues, since the warm colors stand for hail size. */
export const AGE_COLORS = [
  { ground: '#C3CDD8', ink: '#191919' },
  { ground: '#98C6EE', ink: '#191919' },
  { ground: '#4DA3F0', ink: '#191919' },
  { ground: '#1A6BDB', ink: '#FFFFFF' },
  { ground: '#5238E8', ink: '#FFFFFF' },
];
const AGE_STEPS = AGE_COLORS.length;

/** Room for the largest pin with its edge, and for a thumb. */
export const PIN_BOX_PX = 48;

/** In whole pixels, since a phone draws pins from ready-made pictures. */
export function pinRadius({ type, sizeIn }) {
  if (type !== 'hail') return FIXED_RADIUS_PX;
  const { least, perInch, most } = HAIL_RADIUS_PX;
  return Math.min(most, Math.round(least + perInch * (sizeIn ?? 0)));
}

/** Gives a report's step on the color scale: 0 on the oldest day of `range`, highest on the newest. */
export function ageScale({ from, to }) {
  const span = daysBetween(from, to);
  const steps = new Map();
  return ({ stormDay }) => {
    if (!steps.has(stormDay)) {
      const share = span === 0 ? 1 : daysBetween(from, stormDay) / span;
      steps.set(stormDay, Math.min(AGE_STEPS - 1, Math.floor(share * AGE_STEPS)));
    }
    return steps.get(stormDay);
  };
}

// Small hail is as large as the other two, so the types differ in shape.
const SHAPES = {
  hail: (r) => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`,
  wind: (r) => `M0 ${-r}L${r} 0L0 ${r}L${-r} 0Z`,
  tornado: (r) => `M${-r} ${1 - r}H${r}L0 ${r}Z`,
};

/** A pin as SVG text, in a square of `box` pixels. Its two edges show on any ground. */
export function pinSvg({ type, radius, color, box = PIN_BOX_PX }) {
  const path = `<path d="${SHAPES[type](radius)}" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-box / 2} ${-box / 2} ${box} ${box}">
    ${path} fill="none" stroke="#000" stroke-opacity="0.3" stroke-width="4"/>
    ${path} fill="none" stroke="#fff" stroke-width="2.5"/>
    ${path} fill="${color}"/>
  </svg>`;
}

/** "1.75 in", "60 mph" or "EF4"; null for a report that gives no figure. */
export function magnitudeOf({ type, sizeIn, windMph, rating }, units, { spoken = false } = {}) {
  if (type === 'hail' && sizeIn != null) return (spoken ? spokenSize : formatSize)(sizeIn, units);
  return type === 'wind' && windMph != null ? formatSpeed(windMph, units) : (rating ?? null);
}

export const reportTitle = (report, units, options) =>
  [TYPE_NAMES[report.type], magnitudeOf(report, units, options)].filter(Boolean).join(' ');

/** "Hail 1.75 inches, May 3, 2024". */
export const pinLabel = (report, units) =>
  `${reportTitle(report, units, { spoken: true })}, ${formatDate(report.localDate)}`;

/** NCEI marks a paragraph's end with one bar or more. */
export const commentText = (comment) => comment.replace(/\s*\|[|\s]*/g, '\n\n').trim();

const SOURCES = {
  NCEI: "Final report from NOAA's Storm Events Database",
  LSR: 'Preliminary report from the National Weather Service, which can still change',
  sample: `${SAMPLE_LABEL}: this report is made up`,
};

export const sourceWords = ({ source, recordNumber }) =>
  `${SOURCES[source]}${recordNumber ? `, record ${recordNumber}` : ''}.`;

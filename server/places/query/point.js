import { isInCoverageBox } from '../../../core/geo.js';

const SIXTIETHS = String.raw`([0-5]?\d(?:\.\d+)?)`;
const WHOLE_DEGREES = String.raw`(\d{1,3})(?: ?(?:°|deg|d|:) ?|[ -])${SIXTIETHS}(?:(?: ?(?:'|min|m|:) ?|[ -])${SIXTIETHS})?(?: ?(?:"|'|sec|s(?=[nw])))?`;
const ANGLE = String.raw`([-+]?)(?:${WHOLE_DEGREES}|(\d{1,3}(?:[.,]\d{3,}|\.\d+)?)(?: ?°)?)`;
const SIDE = String.raw`(north|south|east|west|[nsew])`;
const BETWEEN = String.raw`(?:[ ,;/+&]{1,8}|(?=-)|(?<=[nsew]))`;
const pair = (half) => new RegExp(String.raw`(?<![\w.,])${half}${BETWEEN}${half}(?!\w)`, 'gi');
// Each half has seven groups: its side, before or after the five of its angle.
const PAIRS = [pair(`${SIDE} ?${ANGLE}()`), pair(`()${ANGLE}(?: ?${SIDE})?`)];

const LABELS = /["']?\b(lat(itude)?|lo?ng|lon(gitude)?)\b["']? ?[:=]?/gi;
const ANY_POINT = /\d(\.\d|,\d{3}|\s*[°º˚]|[\s,]+[−–-]\d|\D{0,4}n\b[\s,]*\d)|\bn ?\d+\D\d/i;

const plainSigns = (text) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[″”“]|['′’]{2}/g, '"')
    .replace(/[′’‘]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(LABELS, ' ')
    .replace(/\s+/g, (space) => (/[\n\t]/.test(space) ? '; ' : ' '));

function readHalf([before, sign, whole, minutes = 0, seconds = 0, decimal, after]) {
  const side = (before || after)?.[0]?.toLowerCase();
  const size = Number(whole ?? decimal.replace(',', '.')) + minutes / 60 + seconds / 3600;
  return {
    degrees: sign === '-' || side === 's' || side === 'w' ? -size : size,
    isUnsigned: !side && !sign,
    // Unlike "35 N 97 W", which is a house in Utah.
    isFine: whole ? Boolean(side || sign || seconds) : /[.,]/.test(decimal),
  };
}

function pointOf(halves) {
  // GIS programs put the longitude first. Here it is always the larger, and negative.
  const [lat, lon] = halves.toSorted((a, b) => Math.abs(a.degrees) - Math.abs(b.degrees));
  const isGuess = lon.isUnsigned;
  return { point: { lat: lat.degrees, lon: isGuess ? -lon.degrees : lon.degrees }, isGuess };
}

/**
 * Coordinates in a text: decimal, or degrees and minutes with signs or compass letters.
 * @returns {{ point: { lat: number, lon: number }, isGuess: boolean, rest: string } | undefined}
 *   `isGuess` when the longitude had lost its minus; `rest` is the text around them
 */
export function findPoint(typed) {
  if (!ANY_POINT.test(typed)) return undefined;
  const text = plainSigns(typed);
  for (const pattern of PAIRS) {
    pattern.lastIndex = 0;
    for (let found; (found = pattern.exec(text)); pattern.lastIndex = found.index + 1) {
      const halves = [found.slice(1, 8), found.slice(8)].map(readHalf);
      const { point, isGuess } = pointOf(halves);
      const rest = `${text.slice(0, found.index)},${text.slice(pattern.lastIndex)}`;
      const isMeant = /\w/.test(rest)
        ? halves.every(({ isFine }) => isFine) && isInCoverageBox(point)
        : halves.some(({ isFine }) => isFine) || /°|[ ,]-/.test(text);
      if (isMeant) return { point, isGuess, rest };
    }
  }
  return undefined;
}

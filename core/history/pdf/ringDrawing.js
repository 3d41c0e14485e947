import { RADIANS, RINGS_MI } from '../../geo.js';
import { SIZE_STEPS, sizeStep } from '../../hailSizes.js';
import { markup } from './markup.js';
import { INK } from './styles.js';

const WIDTH = 290;
export const DRAWING_HEIGHT = 304;
const CENTER = { x: WIDTH / 2, y: 134 };
const PIXELS_A_MILE = 23;
const KEY_Y = 276;
const KEY_STEP = WIDTH / SIZE_STEPS.length;

function dot({ x, y, inches }, sizeColors) {
  const fill = inches === null ? '#fff' : sizeColors[sizeStep(inches)];
  return markup`<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${2 + 1.4 * Math.min(inches ?? 0, 4)}"
    fill="${fill}" stroke="${INK.text}" stroke-width="0.5"/>`;
}

const label = (x, y, text, anchor = 'middle') =>
  markup`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${INK.muted}">${text}</text>`;

const ring = (miles) =>
  markup`<circle cx="${CENTER.x}" cy="${CENTER.y}" r="${miles * PIXELS_A_MILE}" fill="none" stroke="${INK.accent}" stroke-width="0.8"/>`;

const ringName = (miles) => label(CENTER.x, CENTER.y + miles * PIXELS_A_MILE + 10, `${miles} mi`);

const cross = (color, width) =>
  markup`<path d="M${CENTER.x - 5} ${CENTER.y}h10m-5 -5v10" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

function keyEntry(inches, step, sizeColors) {
  const x = step * KEY_STEP + 8;
  const name = step === 0 ? `<${SIZE_STEPS[1]} in` : `${inches}+ in`;
  return [dot({ x, y: KEY_Y, inches }, sizeColors), label(x + 9, KEY_Y + 3, name, 'start')];
}

/** Small ones last, so that a large one at the same spot does not hide them. */
const dots = (rows, sizeColors) =>
  rows
    .flatMap((row) => row.reports)
    .map(({ distanceMi, bearingDeg, sizeIn }) => ({
      x: CENTER.x + Math.sin(bearingDeg * RADIANS) * distanceMi * PIXELS_A_MILE,
      y: CENTER.y - Math.cos(bearingDeg * RADIANS) * distanceMi * PIXELS_A_MILE,
      inches: sizeIn,
    }))
    .sort((a, b) => b.inches - a.inches)
    .map((spot) => dot(spot, sizeColors));

/** Every report around the pin, north up. Where there are `markedRows`, the rest fade. */
export function ringDrawing(rows, markedRows, sizeColors) {
  const others = rows.filter((row) => !markedRows.includes(row));
  const caption =
    markedRows.length > 0
      ? 'The cross is the pin. Pale dots are from other dates.'
      : 'The cross is the pin. Reports at one spot overlap.';
  return markup`<svg width="${WIDTH}" height="${DRAWING_HEIGHT}" role="img" aria-label="Reports around the pin">
    ${RINGS_MI.map(ring)}
    <g opacity="${markedRows.length > 0 ? 0.25 : 1}">${dots(others, sizeColors)}</g>
    ${dots(markedRows, sizeColors)}${RINGS_MI.map(ringName)}
    ${cross('#fff', 3.5)}${cross(INK.text, 1.5)}
    ${label(CENTER.x, 9, 'N')}${SIZE_STEPS.map((inches, step) => keyEntry(inches, step, sizeColors))}
    ${label(CENTER.x, KEY_Y + 22, caption)}</svg>`;
}

import { MILES_PER_DEGREE, RADIANS, RINGS_MI } from '../../geo.js';
import { SIZE_STEPS, sizeStep } from '../../hailSizes.js';
import { SWATH_SCALE } from '../../radarHail.js';
import { markup } from './markup.js';
import { INK } from './styles.js';

export const DRAWING_WIDTH = 264;
const HALF = DRAWING_WIDTH / 2;
// Its corners stay within the 8 miles that a swath's cells reach.
const PIXELS_A_MILE = HALF / 5.6;
const KEY = { line: 14, left: 50, step: 43 };

const tenth = (number) => number.toFixed(1);

/** From the pin, in pixels. Over a few miles the earth is flat enough. */
const offsetOf = ({ lat, lon }, pin) => ({
  x: (lon - pin.lon) * Math.cos(pin.lat * RADIANS) * MILES_PER_DEGREE * PIXELS_A_MILE,
  y: (pin.lat - lat) * MILES_PER_DEGREE * PIXELS_A_MILE,
});

const spotOf = ({ distanceMi, bearingDeg }) => ({
  x: Math.sin(bearingDeg * RADIANS) * distanceMi * PIXELS_A_MILE,
  y: -Math.cos(bearingDeg * RADIANS) * distanceMi * PIXELS_A_MILE,
});

const label = (x, y, words, anchor = 'start') =>
  markup`<text x="${tenth(x)}" y="${tenth(y)}" text-anchor="${anchor}">${words}</text>`;

/** A short label on a ground of its own, which reads over any shade of the swath. */
const plate = (x, y, words) =>
  markup`<rect x="${x - 12}" y="${tenth(y - 6)}" width="24" height="12" rx="6" fill="#fff"/>
    ${label(x, y + 3, words, 'middle')}`;

function stone({ x, y }, inches, sizeColors) {
  const fill = inches === null ? '#fff' : sizeColors[sizeStep(inches)];
  const radius = 2.5 + 1.3 * Math.min(inches ?? 0, 4);
  return markup`<circle cx="${tenth(x)}" cy="${tenth(y)}" r="${tenth(radius)}" fill="${fill}" stroke="${INK.text}" stroke-width="0.7"/>`;
}

const SHAPES = { wind: 'm-3.5 -3.5h7v7h-7z', tornado: 'm-5 -4h10l-5 9z' };
const shape = (type, { x, y }) =>
  markup`<path d="M${tenth(x)} ${tenth(y)}${SHAPES[type]}" fill="${INK.text}" stroke="#fff" stroke-width="0.8"/>`;

function trackOf(report, pin) {
  if (report.type !== 'tornado' || report.endLat === null) return null;
  const [start, end] = [report, { lat: report.endLat, lon: report.endLon }].map((point) =>
    offsetOf(point, pin),
  );
  return markup`<path d="M${tenth(start.x)} ${tenth(start.y)}L${tenth(end.x)} ${tenth(end.y)}" stroke="${INK.text}" stroke-width="2"/>`;
}

/** Small stones last, so that a large one at the same spot does not hide them. */
const marksOf = (reports, { place, sizeColors }) =>
  [...reports]
    .sort((a, b) => (b.sizeIn ?? 0) - (a.sizeIn ?? 0))
    .map((report) =>
      report.type === 'hail'
        ? stone(spotOf(report), report.sizeIn, sizeColors)
        : [trackOf(report, place), shape(report.type, spotOf(report))],
    );

/** One path for each color, since cells drawn one by one show seams. */
function swathOf({ cells, cellDeg }, pin) {
  const outline = ({ lat, lon }) => {
    const [a, b] = [-0.5, 0.5].map((half) =>
      offsetOf({ lat: lat + half * cellDeg, lon: lon + half * cellDeg }, pin),
    );
    return `M${tenth(a.x)} ${tenth(a.y)}H${tenth(b.x)}V${tenth(b.y)}H${tenth(a.x)}z`;
  };
  return SWATH_SCALE.map(({ fromIn, color }) => {
    const path = cells.filter(({ inches }) => inches >= fromIn).map(outline);
    return path.length > 0 && markup`<path class="swath" d="${path}" fill="${color}"/>`;
  });
}

const ring = (miles) =>
  markup`<circle r="${tenth(miles * PIXELS_A_MILE)}" fill="none" stroke="#fff" stroke-width="2" opacity="0.7"/>
    <circle r="${tenth(miles * PIXELS_A_MILE)}" fill="none" stroke="${INK.accent}" stroke-width="0.9"/>
    ${plate(0, miles * PIXELS_A_MILE, `${miles} mi`)}`;

const cross = (color, width) =>
  markup`<path d="M-5 0h10M0 -5v10" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

/** Each line of the key: its name, and for each entry what draws its mark and what it says. */
function keyLines(reports, swath, sizeColors) {
  const has = (type) => reports.some((report) => report.type === type);
  const stones = SIZE_STEPS.map((inches, step) => [
    (spot) => stone(spot, inches || 0.5, sizeColors),
    step === 0 ? `<${SIZE_STEPS[1]} in` : `${inches}+`,
  ]);
  const cells = SWATH_SCALE.map(({ fromIn, color }) => [
    ({ x, y }) => markup`<rect x="${x - 5}" y="${y - 5}" width="10" height="10" fill="${color}"/>`,
    `${fromIn}+`,
  ]);
  const others = Object.keys(SHAPES)
    .filter(has)
    .map((type) => [(spot) => shape(type, spot), type]);
  return [
    has('hail') && ['Reported', stones],
    swath?.cells.length > 0 && ['Radar', cells],
    others.length > 0 && ['Other', others],
  ].filter(Boolean);
}

function keyLine([name, entries], index) {
  const y = DRAWING_WIDTH + KEY.line * (index + 1) - 3;
  const marks = entries.map(([mark, words], at) => {
    const x = KEY.left + at * KEY.step;
    return [mark({ x, y }), label(x + 8, y + 3, words)];
  });
  return [label(0, y + 3, name), marks];
}

/**
 * Reports around the pin, north up, over radar's swath if there is one.
 * @param {{ reports: object[], paleReports: object[], swath?: object }} drawn
 * @returns {Block}
 */
export function drawing({ reports, paleReports, swath }, context) {
  const key = keyLines([...reports, ...paleReports], swath, context.sizeColors);
  const height = DRAWING_WIDTH + KEY.line * key.length + 7;
  const content = markup`<svg width="${DRAWING_WIDTH}" height="${height}" role="img" aria-label="Reports around the pin">
    <svg width="${DRAWING_WIDTH}" height="${DRAWING_WIDTH}"><g transform="translate(${HALF} ${HALF})">
      <rect x="${-HALF}" y="${-HALF}" width="100%" height="100%" fill="${INK.card}"/>
      ${swath && swathOf(swath, context.place)}${RINGS_MI.map(ring)}
      <g opacity="0.25">${marksOf(paleReports, context)}</g>${marksOf(reports, context)}
      ${cross('#fff', 3.5)}${cross(INK.text, 1.5)}${plate(HALF - 18, 12 - HALF, 'N ↑')}
    </g></svg>${key.map(keyLine)}</svg>`;
  return { height, content };
}

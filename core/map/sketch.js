// The small map of a history's answer, as paths that the screen and the PDF both draw.
import { shortDate } from '../dates.js';
import { MILES_PER_DEGREE, RADIANS, RINGS_MI } from '../geo.js';
import { sizeStep } from '../hailSizes.js';
import { FIRST_RADAR_DAY, SWATH_SCALE } from '../radarHail.js';
import { reportsOfDay, trackOf } from './dayPins.js';

/** From the pin to the edge. */
const REACH_MI = 5.6;
const HOUSE = 'M0 -10L10 -1H7V8H-7V-1H-10z';
const CROSS = 'M-2 -10h4v8h8v4h-8v8h-4v-8h-8v-4h8z';
const OUTLINES = { wind: 'm-3 -3h6v6h-6z', tornado: 'm-5 -4h10l-5 9z' };

/**
 * @typedef {{ cells: object[], cellDeg: number, preliminary: boolean, lacking: object[] } | { missing: 'grid' | 'signal' }} Swath
 * @typedef {{ d: string, fill: string, stroke?: string, strokeWidth?: number }} Path
 * @typedef {{ ink, ground, ring, house, sizes: string[] }} Colors `sizes` has one for each of SIZE_STEPS
 */

/**
 * What is drawn for an Evidence: the `reports` of the day that leads, and the swath of `swathDay`.
 * With no such day, `stormDay` is null.
 */
export function subjectOf(evidence) {
  const { kind, date, rank, hail, radar, days, nights, isFuture } = evidence;
  const day = kind === 'date' ? evidence : days.find((each) => rank && each.rank === rank);
  const reports = day ? reportsOfDay(day) : [];
  const stormDay = isFuture ? null : (rank?.stormDay ?? reports[0]?.stormDay ?? date);
  const radarDay = radar.estimate?.stormDay ?? rank?.stormDay ?? date;
  // The swath of a storm that came after midnight belongs to the next date.
  const isOwn = !isFuture && (rank || !nights.includes(radarDay));
  const swathDay = isOwn && radarDay >= FIRST_RADAR_DAY ? radarDay : null;
  return { stormDay, swathDay, reports, leading: hail.report };
}

/** A swath that is not drawn must not read as a day without one. Null if it is drawn, or awaited. */
export function missingSwathWords({ stormDay }, swath) {
  if (stormDay && stormDay < FIRST_RADAR_DAY) return `Radar begins ${shortDate(FIRST_RADAR_DAY)}.`;
  const reason = { grid: 'no data for this day', signal: 'no signal' }[swath?.missing];
  return reason ? `Radar's swath is missing: ${reason}.` : null;
}

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function circle({ x, y }, radius) {
  const arc = `A${at({ x: radius, y: radius })} 0 0 0 `;
  const [left, right] = [-radius, radius].map((step) => at({ x: x + step, y }));
  return `M${left}${arc}${right}${arc}${left}z`;
}

/** A label's own ground, so that it reads over any shade of the swath. */
function plateOf({ y, text }) {
  const half = 2.5 * (text.length - 1);
  return `M${at({ x: -half, y: y - 6 })}H${half}a6 6 0 0 1 0 12H${-half}a6 6 0 0 1 0 -12z`;
}

const stoneRadius = ({ sizeIn }) => 2.5 + 1.3 * Math.min(sizeIn ?? 0, 4);

/** @returns {Path} a report's mark at a spot in pixels */
export function markOf(report, spot, { ink, ground, sizes }) {
  const { type, sizeIn } = report;
  if (type !== 'hail') {
    return { d: `M${at(spot)}${OUTLINES[type]}`, fill: ink, stroke: ground, strokeWidth: 0.8 };
  }
  const fill = sizeIn === null ? ground : sizes[sizeStep(sizeIn)];
  return { d: circle(spot, stoneRadius(report)), fill, stroke: ink, strokeWidth: 0.8 };
}

/** One path for each color, since cells drawn one by one show seams. */
function swathPaths({ cells, cellDeg }, spotOfPoint, half) {
  const boxes = cells.flatMap(({ lat, lon, inches }) => {
    const [a, b] = [-0.5, 0.5].map((step) =>
      spotOfPoint({ lat: lat + step * cellDeg, lon: lon + step * cellDeg }),
    );
    const isInView = a.x < half && b.x > -half && b.y < half && a.y > -half;
    const d = isInView && `M${at(a)}H${b.x.toFixed(1)}V${b.y.toFixed(1)}H${a.x.toFixed(1)}z`;
    return d ? { d, inches } : [];
  });
  return SWATH_SCALE.map(({ fromIn, color }) => ({
    d: boxes.map(({ d, inches }) => (inches >= fromIn ? d : '')).join(''),
    fill: color,
  })).filter(({ d }) => d);
}

/**
 * North is up, and the pin is at 0, 0 of a square `size` pixels wide. The house lies under the
 * reports and small stones over large ones, so that nothing hides a report.
 * @returns {{ shading: Path[], rings: Path[], labels: { y: number, text: string }[], marks: Path[] }} lowest first
 */
export function sketchOf({ reports, leading, swath }, { place, size, colors }) {
  const scale = size / 2 / REACH_MI;
  // Over a few miles the earth is flat enough.
  const spotOfPoint = ({ lat, lon }) => ({
    x: (lon - place.lon) * Math.cos(place.lat * RADIANS) * MILES_PER_DEGREE * scale,
    y: (place.lat - lat) * MILES_PER_DEGREE * scale,
  });
  const spotOf = ({ distanceMi, bearingDeg }) => ({
    x: Math.sin(bearingDeg * RADIANS) * distanceMi * scale,
    y: -Math.cos(bearingDeg * RADIANS) * distanceMi * scale,
  });
  const line = (d, stroke, strokeWidth) => ({ d, fill: 'none', stroke, strokeWidth });
  const tracks = reports.map(trackOf).filter(Boolean);
  const largestFirst = [...reports].sort((a, b) => (b.sizeIn ?? 0) - (a.sizeIn ?? 0));
  // The first ring is too small to carry its label.
  const labels = [
    ...RINGS_MI.map((miles, ring) => ({ y: miles * scale + (ring ? 0 : 7), text: `${miles} mi` })),
    { y: -RINGS_MI.at(-1) * scale, text: 'N' },
  ];
  return {
    shading: swath?.cells ? swathPaths(swath, spotOfPoint, size / 2) : [],
    rings: [
      line(
        RINGS_MI.map((miles) => circle({ x: 0, y: 0 }, miles * scale)).join(''),
        colors.ring,
        0.8,
      ),
      { d: labels.map(plateOf).join(''), fill: colors.ground },
    ],
    labels,
    marks: [
      ...tracks.map((ends) => line(`M${ends.map(spotOfPoint).map(at).join('L')}`, colors.ink, 2)),
      {
        d: place.precision === 'address' ? HOUSE : CROSS,
        fill: colors.house,
        stroke: colors.ground,
        strokeWidth: 1.2,
      },
      ...largestFirst.map((report) => markOf(report, spotOf(report), colors)),
      ...(leading
        ? [line(circle(spotOf(leading), stoneRadius(leading) + 2.5), colors.ink, 1.2)]
        : []),
    ],
  };
}

// One day's reports around a place. None is gathered into a cluster, since each must show its size.
import { RADIANS } from '../geo.js';
import { OUTER_RING_MI } from '../history/rows.js';
import { pixelsBetween, pointToward, shifted, worldPixels, worldX, worldY } from '../mercator.js';
import { TYPE_NAMES } from '../reportTypes.js';
import { sizeParts } from '../units.js';
import { magnitudeOf, pinRadius } from './reportPins.js';

export const TAG_HEIGHT_PX = 15;
const LETTER_PX = 6.5;
const EDGE_PX = 2;
const THUMB_PX = 44;
/** The place's own dot. */
const PLACE_BOX = { left: -10, right: 10, top: -10, bottom: 10 };
const STEP_PX = 8;
// Degrees off the direction that leads away from the place. Sideways keeps a pin in its ring.
const TURNS = [90, -90, 60, -60, 120, -120, 30, -30, 150, -150, 0, 180];
/** The view ends just past the outer ring, so a pin goes this far before it looks out there. */
const FARTHEST_INSIDE_PX = 120;

/** Hail first, and each kind nearest first. */
export const reportsOfDay = ({ hail, wind }) => [
  ...(hail?.reports ?? []),
  ...(wind?.reports ?? []),
];

/** The ends of a tornado's track, or null for a report that has none. */
export const trackOf = ({ lat, lon, endLat, endLon }) =>
  endLat == null
    ? null
    : [
        { lat, lon },
        { lat: endLat, lon: endLon },
      ];

/** A track may start far off the map, so its pin stands where it comes nearest to the place. */
const spotOf = (report, place) =>
  trackOf(report) ? pointToward(place, report.distanceMi, report.bearingDeg) : report;

/** "1.75", "64 mph" or "EF4"; with no figure, the report's type. */
export const tagOf = (report, units) =>
  report.type === 'hail' && report.sizeIn !== null
    ? sizeParts(report.sizeIn, units).value
    : (magnitudeOf(report, units) ?? TYPE_NAMES[report.type]);

/** The size of a pin with its tag below it. The pin's center is `radius` from the top. */
export function taggedSize(report, units) {
  const radius = pinRadius(report) + EDGE_PX;
  const width = Math.max(THUMB_PX, 2 * radius, (tagOf(report, units).length + 1) * LETTER_PX);
  return { radius, width, height: 2 * radius + TAG_HEIGHT_PX };
}

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The nearest position to `x`, `y` where a box of that size covers none of `taken`. */
function freePosition({ x, y }, { radius, width, height }, { taken, ringPx }) {
  const outward = Math.atan2(y, x);
  for (let away = 0; ; away += STEP_PX) {
    for (const turn of TURNS) {
      const angle = outward + turn * RADIANS;
      const at = { x: x + away * Math.cos(angle), y: y + away * Math.sin(angle) };
      const isOutside = Math.max(Math.abs(at.x), Math.abs(at.y)) > ringPx;
      if (isOutside && away > 0 && away <= FARTHEST_INSIDE_PX) continue;
      const [left, top] = [at.x - width / 2, at.y - radius];
      const box = { left, top, right: left + width, bottom: top + height };
      if (!taken.some((other) => overlap(box, other))) return { ...at, box, isMoved: away > 0 };
    }
  }
}

/**
 * A pin for each report, none covering another or the place. Earlier reports keep their spots.
 * @returns {{ key, lat, lon, count: 1, report, movedFrom: { lat, lon } | null }[]}
 */
export function dayPins(reports, { place, zoom, units }) {
  const scale = worldPixels(zoom);
  const ringPx = pixelsBetween(place, pointToward(place, OUTER_RING_MI, 90), zoom);
  const taken = [PLACE_BOX];
  return reports.map((report) => {
    const { lat, lon } = spotOf(report, place);
    const wanted = {
      x: (worldX(lon) - worldX(place.lon)) * scale,
      y: (worldY(lat) - worldY(place.lat)) * scale,
    };
    const { x, y, box, isMoved } = freePosition(wanted, taggedSize(report, units), {
      taken,
      ringPx,
    });
    taken.push(box);
    const movedFrom = isMoved ? { lat, lon } : null;
    return { key: report.id, ...shifted(place, x, y, zoom), count: 1, report, movedFrom };
  });
}

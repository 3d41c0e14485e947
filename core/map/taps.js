// What a tap or a long press on the reports means.
import { KM_PER_MILE, distanceMi } from '../geo.js';
import { MAX_ZOOM, boundsOf, pixelsBetween, shifted, viewFitting } from '../mercator.js';
import { membersOf } from './clusters.js';

const SAME_SPOT_MI = 0.005 / KM_PER_MILE;
const FAN_SPACING_PX = 44;
const FINGER_PX = 24;
const SPREAD_PX = { width: 280, height: 280 };
// A longer leap would lose the user's place.
const ZOOM_STEP = { least: 1, most: 2.5 };
/** Three rings, which is all that fits across a narrow phone. A taller stack opens as a list. */
export const MOST_FANNED = 36;

// Rings hold 6, 12, 18 and so on.
const ringsFor = (count) => Math.ceil((Math.sqrt(9 + 12 * count) - 3) / 6);

const isNear = (a) => (b) => distanceMi(a, b) <= SAME_SPOT_MI;

/** One of `{ report }` to open, `{ stack }` of reports to fan out, or `{ view }` to zoom to. */
export function tapOutcome(index, cluster, zoom) {
  const members = membersOf(index, [cluster]);
  if (members.every(isNear(cluster.report))) {
    // A spot may lie across two clusters.
    const stack = index.reports.filter(isNear(cluster.report));
    return stack.length === 1 ? { report: cluster.report } : { stack };
  }
  if (zoom > MAX_ZOOM - 0.5) return { stack: members };
  const fitted = viewFitting(boundsOf(members), SPREAD_PX);
  const step = Math.min(ZOOM_STEP.most, Math.max(ZOOM_STEP.least, fitted.zoom - zoom));
  return { view: { ...fitted, zoom: Math.min(MAX_ZOOM, zoom + step) } };
}

/** How far from its center a fan of `count` pins covers the map, in pixels. */
export const fanRadius = (count) => ringsFor(count) * FAN_SPACING_PX + FINGER_PX + 4;

/** A point for each of `count` pins around `center`: a circle, then more as each one fills. */
export function fanPoints(center, count, zoom) {
  const points = [];
  for (let ring = 1; points.length < count; ring += 1) {
    const places = Math.min(6 * ring, count - points.length);
    for (let place = 0; place < places; place += 1) {
      const angle = (2 * Math.PI * place) / places;
      const radius = ring * FAN_SPACING_PX;
      points.push(shifted(center, -radius * Math.cos(angle), -radius * Math.sin(angle), zoom));
    }
  }
  return points;
}

/** The nearest of `drawn` that is under a finger at `point`, or undefined. */
export function underFinger(drawn, point, zoom) {
  const away = (each) => pixelsBetween(each, point, zoom);
  return drawn.filter((each) => away(each) <= FINGER_PX).sort((a, b) => away(a) - away(b))[0];
}

/** The storm day of `reports` if they all have the same one, or else null. */
export const soleDayOf = (reports) =>
  reports.every(({ stormDay }) => stormDay === reports[0].stormDay) ? reports[0].stormDay : null;

import { centerOf, isWithin } from '../mercator.js';

/** The most degrees, each way, that /streets takes: about seven miles. */
export const MOST_STREET_DEGREES = 0.1;

const EDGE_DEGREES = 0.0001;

const rounded = (degrees) => Number(degrees.toFixed(4));

const holds = (box, { south, north, west, east }) =>
  isWithin({ lat: south, lon: west }, box) && isWithin({ lat: north, lon: east }, box);

/** The box to ask for in order to show `view`: `last` while it will do, and null from too far out. */
export function streetBox(view, last) {
  if (last && holds(last, view)) return last;
  const { lat, lon } = centerOf(view);
  // Twice the view, for room to pan.
  const half = (span) => Math.min(span, MOST_STREET_DEGREES / 2 - EDGE_DEGREES);
  const [tall, wide] = [half(view.north - view.south), half(view.east - view.west)];
  const box = {
    south: rounded(lat - tall),
    north: rounded(lat + tall),
    west: rounded(lon - wide),
    east: rounded(lon + wide),
  };
  return holds(box, view) ? box : null;
}

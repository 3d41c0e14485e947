// Web Mercator. "World" coordinates run from 0 to 1, east and south; at a zoom, the world is
// `worldPixels(zoom)` wide. Bounds are `{ south, north, west, east }` in degrees.
import { MILES_PER_DEGREE, RADIANS } from './geo.js';

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 19;

const FIT_MARGIN_PX = 16;
const SMALLEST_FIT_PX = 80;

export const worldPixels = (zoom) => 256 * 2 ** zoom;

export const worldX = (lon) => lon / 360 + 0.5;

export function worldY(lat) {
  const sine = Math.sin(lat * RADIANS);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export const pointAt = (x, y) => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** The point that is drawn `right` and `down` pixels from `point`. */
export const shifted = ({ lat, lon }, right, down, zoom) =>
  pointAt(worldX(lon) + right / worldPixels(zoom), worldY(lat) + down / worldPixels(zoom));

export const pixelsBetween = (a, b, zoom) =>
  Math.hypot(worldX(a.lon) - worldX(b.lon), worldY(a.lat) - worldY(b.lat)) * worldPixels(zoom);

export function boundsOf(points) {
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function boundsWithinMiles({ lat, lon }, miles) {
  const tall = miles / MILES_PER_DEGREE;
  const wide = tall / Math.cos(lat * RADIANS);
  return { south: lat - tall, north: lat + tall, west: lon - wide, east: lon + wide };
}

/** The point a few `miles` from `center` on a bearing, in degrees clockwise from north. */
export function pointToward(center, miles, bearingDeg) {
  const { north, east } = boundsWithinMiles(center, miles);
  return {
    lat: center.lat + (north - center.lat) * Math.cos(bearingDeg * RADIANS),
    lon: center.lon + (east - center.lon) * Math.sin(bearingDeg * RADIANS),
  };
}

export const isWithin = ({ lat, lon }, { south, north, west, east }) =>
  lat >= south && lat <= north && lon >= west && lon <= east;

export const overlaps = (a, b) =>
  a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;

export const centerOf = ({ south, north, west, east }) =>
  pointAt(worldX((west + east) / 2), (worldY(south) + worldY(north)) / 2);

/** The bounds of a window `width` by `height` pixels with `view` at its middle. */
export const boundsAround = (view, { width, height }) =>
  boundsOf([-0.5, 0.5].map((side) => shifted(view, side * width, side * height, view.zoom)));

/** The closest view, in quarter zooms, that shows all of `bounds` in a window of that size. */
export function viewFitting(bounds, { width, height }) {
  const room = (pixels) => Math.max(SMALLEST_FIT_PX, pixels - 2 * FIT_MARGIN_PX);
  const fitting = Math.min(
    room(width) / (worldX(bounds.east) - worldX(bounds.west)),
    room(height) / (worldY(bounds.south) - worldY(bounds.north)),
  );
  const zoom = Math.floor(4 * Math.log2(fitting / worldPixels(0))) / 4;
  return { ...centerOf(bounds), zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) };
}

/** A line of `[lon, lat]` as `[x, y, x, y, …]`, in whole pixels of the world at `zoom`. */
export const pixelsOfLine = (line, zoom) =>
  line
    .flatMap(([lon, lat]) => [worldX(lon), worldY(lat)])
    .map((share) => Math.round(share * worldPixels(zoom)));

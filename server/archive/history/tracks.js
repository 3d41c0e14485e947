// A tornado's track is the great circle from its start to its end.
import { RADIANS, distanceMi } from '../../../core/geo.js';

/** No part of a track is farther than this from one of its `pointsAlong`. */
export const TRACK_STEP_MI = 1;

function vectorOf({ lat, lon }) {
  const radius = Math.cos(lat * RADIANS);
  return [
    radius * Math.cos(lon * RADIANS),
    radius * Math.sin(lon * RADIANS),
    Math.sin(lat * RADIANS),
  ];
}

const pointOf = ([x, y, z]) => ({
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
  lon: Math.atan2(y, x) / RADIANS,
});

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = ([a, b, c], [d, e, f]) => [b * f - c * e, c * d - a * f, a * e - b * d];

export function pointsAlong(start, end) {
  const steps = Math.ceil(distanceMi(start, end) / TRACK_STEP_MI);
  const [from, to] = [start, end].map(vectorOf);
  return Array.from({ length: steps + 1 }, (_, step) =>
    pointOf(from.map((part, axis) => part + (to[axis] - part) * (step && step / steps))),
  );
}

export function nearestOnTrack(point, start, end) {
  const [from, to] = [start, end].map(vectorOf);
  const pole = cross(from, to);
  const foot = cross(cross(pole, vectorOf(point)), pole);
  if (dot(cross(from, foot), pole) > 0 && dot(cross(foot, to), pole) > 0) return pointOf(foot);
  return distanceMi(point, start) <= distanceMi(point, end) ? start : end;
}

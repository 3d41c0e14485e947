// A street's address ranges, packed as 32-bit numbers. Each range is its first house, its last,
// its step (2 for one parity, else 1), a count of points, and the points, evenly spaced along it.
import { MILES_PER_DEGREE, RADIANS, distanceMi } from '../../../core/geo.js';

/** A number this far past a range's end is placed at that end. */
export const REACH = 100;

const SCALE = 1e5;
const HEAD = 4;
const POINT_SPACING_MI = 0.05;
const MOST_POINTS = 40;
// From the center line to about the front of the lot, so that a pin shows its side of the street.
export const SETBACK_DEGREES = 0.009 / MILES_PER_DEGREE;

const between = (a, b, share) => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lon: a.lon + (b.lon - a.lon) * share,
});

function setBack(point, a, b, side) {
  const squeeze = Math.cos(point.lat * RADIANS);
  const heading = Math.atan2(b.lat - a.lat, (b.lon - a.lon) * squeeze);
  const leftward = side === 'L' ? SETBACK_DEGREES : -SETBACK_DEGREES;
  return [
    point.lat + leftward * Math.cos(heading),
    point.lon - (leftward * Math.sin(heading)) / squeeze,
  ];
}

/** The numbers for one side, 'L' or 'R', of a line of at least two points. */
export function packRange({ from, to, step }, line, side) {
  const lengths = line.slice(1).map((point, at) => distanceMi(line[at], point));
  const total = lengths.reduce((sum, length) => sum + length);
  const count =
    line.length === 2 ? 2 : Math.min(MOST_POINTS, 2 + Math.floor(total / POINT_SPACING_MI));
  const packed = [from, to, step, count];
  for (let made = 0, at = 0, passed = 0; made < count; made += 1) {
    const along = (total * made) / (count - 1);
    while (at < lengths.length - 1 && passed + lengths[at] < along) passed += lengths[at++];
    const point = between(line[at], line[at + 1], (along - passed) / lengths[at] || 0);
    for (const degrees of setBack(point, line[at], line[at + 1], side))
      packed.push(Math.round(degrees * SCALE));
  }
  return packed;
}

export function toBytes(numbers) {
  const bytes = Buffer.alloc(numbers.length * 4);
  numbers.forEach((number, at) => bytes.writeInt32LE(number, at * 4));
  return bytes;
}

function rangesIn(bytes) {
  const ranges = [];
  const read = (at) => bytes.readInt32LE(at * 4);
  for (let at = 0; at * 4 < bytes.length; at += HEAD + 2 * read(at + 3)) {
    ranges.push({ from: read(at), to: read(at + 1), step: read(at + 2), count: read(at + 3), at });
  }
  return ranges;
}

function pointAlong(bytes, { at, count }, share) {
  const point = (index) => ({
    lat: bytes.readInt32LE((at + HEAD + 2 * index) * 4),
    lon: bytes.readInt32LE((at + HEAD + 2 * index + 1) * 4),
  });
  const index = Math.min(count - 2, Math.floor(share * (count - 1)));
  const { lat, lon } = between(point(index), point(index + 1), share * (count - 1) - index);
  return { lat: Math.round(lat) / SCALE, lon: Math.round(lon) / SCALE };
}

/**
 * Where a house number falls on each range that is within REACH of it.
 * @returns {{ lat: number, lon: number, gap: number, across: boolean, width: number }[]} `gap` is
 *   how far the number lies outside the range, and `width` how far the range's numbers run; `across`
 *   says that the range is for the other side's numbers
 */
export function locateNumber(bytes, number) {
  return rangesIn(bytes).flatMap((range) => {
    const { from, to, step } = range;
    const nearest = Math.min(Math.max(number, Math.min(from, to)), Math.max(from, to));
    const gap = Math.abs(number - nearest);
    if (gap > REACH) return [];
    // The first and last houses stand half a lot in from the corners.
    const share = (Math.abs(nearest - from) + 1) / (Math.abs(to - from) + 2);
    const across = (number - from) % step !== 0;
    const { lat, lon } = pointAlong(bytes, range, share);
    return { lat, lon, gap, across, width: Math.abs(to - from) };
  });
}

/** Each range's points, which lie SETBACK_DEGREES to one side of the street. */
export function sidesOf(bytes) {
  const degrees = (at) => bytes.readInt32LE(at * 4) / SCALE;
  return rangesIn(bytes).map(({ at, count }) => {
    const side = [];
    for (let from = at + HEAD; side.length < count; from += 2)
      side.push({ lat: degrees(from), lon: degrees(from + 1) });
    return side;
  });
}

/**
 * `visit(lat, lon, from, to, offset)` for the middle of each range, which begins at that byte. It
 * makes no object, since a city has hundreds of thousands.
 */
export function eachMiddle(bytes, visit) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const read = (at) => view.getInt32(at * 4, true);
  const halfway = (a, b) => Math.round((read(a) + read(b)) / 2) / SCALE;
  for (let at = 0, count; at * 4 < bytes.length; at += HEAD + 2 * count) {
    count = read(at + 3);
    const before = at + HEAD + 2 * ((count - 1) >> 1);
    const after = at + HEAD + 2 * (count >> 1);
    visit(halfway(before, after), halfway(before + 1, after + 1), read(at), read(at + 1), at * 4);
  }
}

/** A point on the street, halfway through its numbers. */
export function middleOf(bytes) {
  const ranges = rangesIn(bytes).sort((a, b) => a.from + a.to - b.from - b.to);
  return pointAlong(bytes, ranges[ranges.length >> 1], 0.5);
}

/** Whether any of the ranges' points lies within about `miles` of `point`. */
export function comesNear(bytes, point, miles) {
  const height = (miles / MILES_PER_DEGREE) * SCALE;
  const width = height / Math.cos(point.lat * RADIANS);
  const isNear = (at) =>
    Math.abs(bytes.readInt32LE(at * 4) - point.lat * SCALE) < height &&
    Math.abs(bytes.readInt32LE(at * 4 + 4) - point.lon * SCALE) < width;
  return rangesIn(bytes).some(({ at, count }) => {
    for (let index = 0; index < count; index += 1) if (isNear(at + HEAD + 2 * index)) return true;
    return false;
  });
}

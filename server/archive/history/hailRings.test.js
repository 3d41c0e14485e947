import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COVERAGE_BOX, EARTH_RADIUS_MI, RADIANS, haversineMi } from '../../../core/geo.js';
import { seededRandom } from '../../../core/random.js';
import { buildGrid } from './grid.js';
import { createRingSearch } from './hailRings.js';

const searchOver = (points) =>
  createRingSearch(
    buildGrid(points.map((point) => ({ day: point[4], points: point.slice(0, 4) }))),
  );

const { south, north, west, east } = COVERAGE_BOX;

/** The point `miles` from a start along a great circle. */
function travel(lat, lon, miles, bearing) {
  const [arc, from] = [miles / EARTH_RADIUS_MI, lat * RADIANS];
  const { sin, cos, asin, atan2 } = Math;
  const to = asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(bearing));
  const turn = atan2(sin(bearing) * sin(arc) * cos(from), cos(arc) - sin(from) * sin(to));
  return [to / RADIANS, lon + turn / RADIANS];
}

test('points at, just inside and just outside each ring fall where the haversine puts them', () => {
  const random = seededRandom(7);
  const corners = [south, north].flatMap((lat) => [west, east].map((lon) => [lat, lon]));
  const inside = Array.from({ length: 20 }, () => [
    south + random() * (north - south),
    west + random() * (east - west),
  ]);
  for (const [lat, lon] of [...corners, ...inside]) {
    const points = Array.from({ length: 1500 }, (_, day) => {
      const miles = [1, 3, 5][day % 3] + (random() - 0.5) * 10 ** -(day % 14);
      return [day, ...travel(lat, lon, miles, random() * 2 * Math.PI), 2, day];
    });
    const expected = points
      .map(([day, ...spot]) => [day, haversineMi(lat, lon, spot[0], spot[1])])
      .filter(([, miles]) => miles <= 5)
      .map(([day, miles]) => [day, miles <= 1 ? 2 : 0, miles <= 3 ? 2 : 0, 2])
      .reverse();
    const found = searchOver(points)(lat, lon);
    assert.deepEqual(
      found.map(({ day, max1, max3, max5 }) => [day, max1, max3, max5]),
      expected,
    );
  }
});

test('one search leaves nothing behind for the next', () => {
  const search = searchOver([
    [1, 35, -97, 3, 20_000],
    [2, 45, -97, 1, 20_000],
  ]);
  assert.equal(search(35, -97)[0].max1, 3);
  assert.equal(search(45, -97)[0].max1, 1);
  assert.deepEqual(search(40, -97), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARTH_RADIUS_MI, RADIANS, haversineMi } from '../../../core/geo.js';
import { polygonsContain } from '../../../core/polygons.js';
import { seededRandom } from '../../../core/random.js';
import { squareAround } from '../../../testing/weatherFiles.js';
import { hailRiskNear } from './hailRisk.js';

const CENTRE = { lat: 40, lon: -98 };
const area = (probability, ...rings) => ({ probability, polygons: [rings] });
const ringAround = (degrees) => squareAround(CENTRE, degrees)[0];
const milesNorthOf = (lat, miles) => ({ lat: lat + miles / EARTH_RADIUS_MI / RADIANS, lon: -98 });

test('a contour counts from 25 miles off its edge, far from any corner', () => {
  const outlook = { areas: [area(5, ringAround(4)), area(30, ringAround(2))] };
  assert.equal(hailRiskNear(outlook, CENTRE), 30);
  assert.equal(hailRiskNear(outlook, milesNorthOf(42, 24.99)), 30);
  assert.equal(hailRiskNear(outlook, milesNorthOf(42, 25.01)), 5);
  assert.equal(hailRiskNear(outlook, milesNorthOf(44, 25.01)), 0);
});

test('a hole is outside its contour, but its rim is an edge', () => {
  const outlook = { areas: [area(15, ringAround(4), ringAround(2))] };
  assert.equal(hailRiskNear(outlook, CENTRE), 0);
  assert.equal(hailRiskNear(outlook, milesNorthOf(42, -24)), 15);
});

function milesByWalking(ring, { lat, lon }) {
  let least = Infinity;
  for (let at = 1; at < ring.length; at += 1) {
    const [[lonA, latA], [lonB, latB]] = [ring[at - 1], ring[at]];
    for (let share = 0; share <= 1; share += 1 / 512) {
      const miles = haversineMi(
        lat,
        lon,
        latA + share * (latB - latA),
        lonA + share * (lonB - lonA),
      );
      least = Math.min(least, miles);
    }
  }
  return least;
}

test('agrees with a walk along the edges of random triangles', () => {
  const random = seededRandom(25);
  let nearOutside = 0;
  for (let round = 0; round < 600; round += 1) {
    const point = { lat: 26 + random() * 22, lon: -120 + random() * 50 };
    const corner = () => [point.lon + random() * 5 - 2.5, point.lat + random() * 4 - 2];
    const first = corner();
    const ring = [first, corner(), corner(), first];
    const miles = milesByWalking(ring, point);
    if (Math.abs(miles - 25) < 0.02) continue;
    const isInside = polygonsContain([[ring]], point);
    if (!isInside && miles < 25) nearOutside += 1;
    assert.equal(hailRiskNear({ areas: [area(15, ring)] }, point), isInside || miles < 25 ? 15 : 0);
  }
  assert.ok(nearOutside > 50);
});

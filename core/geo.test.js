import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bearingDeg, compassPoint, distanceMi } from './geo.js';
import { placeKey } from './place.js';
import { polygonsContain } from './polygons.js';

const NORMAN = { lat: 35.2226, lon: -97.4395 };

test('a degree of latitude is 69.0934 miles, and of longitude half that at 60 north', () => {
  assert.equal(distanceMi({ lat: 35, lon: -97 }, { lat: 36, lon: -97 }).toFixed(4), '69.0934');
  assert.equal(distanceMi({ lat: 60, lon: -97 }, { lat: 60, lon: -96 }).toFixed(2), '34.55');
});

test('directions are as seen from the first point', () => {
  const toward = (north, east) =>
    compassPoint(bearingDeg(NORMAN, { lat: NORMAN.lat + north, lon: NORMAN.lon + east }));
  assert.deepEqual(
    [toward(0.1, -0.001), toward(0, 0.1), toward(-0.1, -0.1), toward(0.1, -0.1)],
    ['N', 'E', 'SW', 'NW'],
  );
});

test('points that agree to four decimals share a placeKey', () => {
  assert.equal(placeKey({ lat: 35.22264, lon: -97.43946 }), placeKey(NORMAN));
  assert.notEqual(placeKey({ lat: 35.2227, lon: -97.4395 }), placeKey(NORMAN));
});

test("a polygon's hole is outside it", () => {
  const square = (half) => [
    [-half, -half],
    [half, -half],
    [half, half],
    [-half, half],
    [-half, -half],
  ];
  const holds = (lon) => polygonsContain([[square(4), square(1)]], { lat: 0, lon });
  assert.deepEqual([0, 2, 5].map(holds), [false, true, false]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bearingDeg, compassPoint, distanceMi } from '../geo.js';
import { ringLabelPoint } from './ringLabels.js';

test('a name lies on its ring, away from the reports', () => {
  const center = { lat: 35.2226, lon: -97.4395 };
  const reports = [100, 150, 200, 260].map((bearing) => ({ bearingDeg: bearing }));
  const point = ringLabelPoint(center, 5, reports);
  assert.ok(Math.abs(distanceMi(center, point) - 5) < 0.01);
  assert.equal(compassPoint(bearingDeg(center, point)), 'NE');
});

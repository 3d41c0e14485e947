import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_STREET_DEGREES, streetBox } from './streetBox.js';
import { streetLabels } from './streetLabels.js';

const FRAME = { left: 0, top: 0, right: 400, bottom: 400 };
const run = (name, x, y, toX, toY) => ({ name, from: { x, y }, to: { x: toX, y: toY } });

test('a street is named once, upright, and clear of the crosshair and of other names', () => {
  const labels = streetLabels(
    [
      run('Maple St', 400, 200, 0, 200),
      run('Maple St', 0, 350, 300, 350),
      run('Elm St', 100, 400, 100, 0),
      run('A Name Too Long For It', 300, 40, 340, 40),
    ],
    FRAME,
  );
  assert.deepEqual(
    labels.map(({ name, x, y, tiltDeg }) => [name, x, y, Math.abs(tiltDeg)]),
    [
      ['Maple St', 300, 200, 0],
      ['Elm St', 100, 200, 90],
    ],
  );
  const crowded = [run('Oak St', 0, 50, 60, 50), run('Ash St', 0, 55, 50, 55)];
  assert.deepEqual(
    streetLabels(crowded, FRAME).map(({ name }) => name),
    ['Oak St'],
  );
});

test('the box holds the view, lasts through a small pan, and is never over the limit', () => {
  const view = (lat, span) => ({ south: lat, north: lat + span, west: -97.4, east: -97.4 + span });
  const box = streetBox(view(35.2, 0.002));
  assert.equal(streetBox(view(35.2005, 0.002), box), box);
  assert.ok(streetBox(view(35.21, 0.002), box).north > 35.212);
  const wide = streetBox(view(35.2, 0.09));
  assert.ok(Math.max(wide.north - wide.south, wide.east - wide.west) <= MOST_STREET_DEGREES);
  assert.equal(streetBox(view(35.2, 0.11), wide), null);
});

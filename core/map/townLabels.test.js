import assert from 'node:assert/strict';
import { test } from 'node:test';
import { townsBox, townsWithRoom } from './townLabels.js';

test('a larger town keeps its name until there is room for both', () => {
  const towns = [
    { name: 'Oklahoma City', lat: 35.47, lon: -97.52 },
    { name: 'Norman', lat: 35.22, lon: -97.44 },
  ];
  assert.deepEqual(townsWithRoom(towns, 6), [towns[0]]);
  assert.deepEqual(townsWithRoom(towns, 9), towns);
});

test('the box that is asked for holds the view, and stays on the globe', () => {
  const box = townsBox({ zoom: 3, bounds: { south: 10, north: 80, west: -230, east: -60 } });
  assert.deepEqual(box, { south: 0, north: 90, west: -180, east: -45 });
});

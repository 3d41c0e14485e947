import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everydayName, sizeStep } from './hailSizes.js';
import { formatSize, formatSpeed, formatTemperature } from './units.js';

test('a size is never named for a larger object', () => {
  assert.deepEqual([0.1, 1, 1.7, 1.75, 6].map(everydayName), [
    'under pea',
    'quarter',
    'over ping-pong ball',
    'golf ball',
    'over grapefruit',
  ]);
});

test('each color step starts at its size', () => {
  assert.deepEqual([0.99, 1, 1.5, 2, 2.74, 2.75].map(sizeStep), [0, 1, 2, 3, 3, 4]);
});

test('figures are given in either system of units', () => {
  const figures = (units) => [
    formatSize(1.75, units),
    formatSpeed(60, units),
    formatTemperature(50, units),
  ];
  assert.deepEqual(figures('us'), ['1.75 in', '60 mph', '50°']);
  assert.deepEqual(figures('metric'), ['44 mm', '97 km/h', '10°']);
});

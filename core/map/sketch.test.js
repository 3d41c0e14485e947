import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, HOUSE, historyRow, historyWith, radarRow } from '../../testing/histories.js';
import { evidenceOf } from '../history/evidence.js';
import { dateQuestion, yearQuestion } from '../history/question.js';
import { sketchOf, subjectOf } from './sketch.js';

const SIZES = ['pea', 'quarter', 'golf ball', 'egg', 'baseball'];
// At this size a mile is 10 pixels.
const OPTIONS = { place: HOUSE, size: 112, colors: { house: 'house', sizes: SIZES } };

test('a cell and a report lie where they do on the ground', () => {
  const cells = [{ lat: HOUSE.lat + 0.005, lon: HOUSE.lon + 0.005, inches: 0.6 }];
  const reports = [{ type: 'wind', distanceMi: 3, bearingDeg: 30 }];
  const { shading, marks } = sketchOf({ reports, swath: { cells, cellDeg: 0.01 } }, OPTIONS);
  assert.equal(shading[0].d.replaceAll('-0.0', '0.0'), 'M0.0 0.0H5.6V-6.9H0.0z');
  assert.match(marks.at(-1).d, /^M15\.0 -26\.0m/);
});

test('neither the house nor a larger stone hides a report', () => {
  const { reports } = historyRow(
    '2024-05-03',
    [1, 2].map((sizeIn) => ({ sizeIn, distanceMi: 0 })),
  );
  assert.deepEqual(
    sketchOf({ reports }, OPTIONS).marks.map(({ fill }) => fill),
    ['house', 'egg', 'quarter'],
  );
});

test('the swath is that of the day that leads, and never of a storm that fell on another date', () => {
  const history = historyWith({
    hail: [
      historyRow('2024-05-03', [{ occurredAtUtc: '2024-05-04T07:00:00Z' }]),
      historyRow('2019-05-03'),
    ],
    radar: [radarRow('2025-05-17'), radarRow('2024-05-03')],
  });
  const questions = [
    null,
    dateQuestion('2024-05-04'),
    dateQuestion('2024-05-03'),
    yearQuestion(2019),
  ];
  assert.deepEqual(
    questions.map((question) => subjectOf(evidenceOf(history, question, FETCHED_AT)).swathDay),
    ['2025-05-17', '2024-05-03', null, null],
  );
});

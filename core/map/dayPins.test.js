import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUSE, TORNADO, historyRow, windRow } from '../../testing/histories.js';
import { distanceMi } from '../geo.js';
import { pointToward, worldPixels, worldX, worldY } from '../mercator.js';
import { seededRandom } from '../random.js';
import { dayPins, tagOf, taggedSize } from './dayPins.js';

const DAY = '2024-05-03';
const pinsOf = (reports, zoom = 11) => dayPins(reports, { place: HOUSE, zoom, units: 'us' });

function boxOf(pin, zoom) {
  const { radius, width, height } = taggedSize(pin.report, 'us');
  const left = (worldX(pin.lon) - worldX(HOUSE.lon)) * worldPixels(zoom) - width / 2;
  const top = (worldY(pin.lat) - worldY(HOUSE.lat)) * worldPixels(zoom) - radius;
  return { left, top, right: left + width, bottom: top + height };
}

test('no pin covers another or the place, and a moved one knows its spot', () => {
  const random = seededRandom(3);
  for (const zoom of [8, 10.5, 11, 14]) {
    const given = Array.from({ length: 60 }, (_, at) => ({
      ...pointToward(HOUSE, at % 6 ? 5 * random() : 0, 360 * random()),
      sizeIn: 0.25 + 4 * random(),
    }));
    const pins = pinsOf(historyRow(DAY, given).reports, zoom);
    const boxes = [
      { left: -8, top: -8, right: 8, bottom: 8 },
      ...pins.map((pin) => boxOf(pin, zoom)),
    ];
    assert.equal(pins.length, 60);
    for (const [at, a] of boxes.entries()) {
      for (const b of boxes.slice(at + 1)) {
        const apart = Math.max(
          a.left - b.right,
          b.left - a.right,
          a.top - b.bottom,
          b.top - a.bottom,
        );
        assert.ok(apart > -0.01);
      }
    }
    for (const pin of pins) assert.ok(distanceMi(pin.movedFrom ?? pin, pin.report) < 1e-6);
  }
});

test('a crowd at the outer ring stays in view', () => {
  const edge = pointToward(HOUSE, 4.9, 270);
  for (const pin of pinsOf(historyRow(DAY, Array(6).fill(edge)).reports)) {
    assert.ok(pin.lon >= pointToward(HOUSE, 5, 270).lon);
  }
});

test('a pin with room stays on its spot', () => {
  assert.equal(pinsOf(historyRow(DAY).reports)[0].movedFrom, null);
});

test('a tornado stands where its track comes nearest, and not at its start', () => {
  const far = { ...TORNADO, ...pointToward(HOUSE, 11, 225), distanceMi: 2, bearingDeg: 140 };
  const [pin] = pinsOf(windRow(DAY, [far]).reports);
  assert.ok(Math.abs(distanceMi(HOUSE, pin) - 2) < 0.01);
});

test('each report has a tag', () => {
  const reports = [
    ...historyRow(DAY, [{ sizeIn: 1.75 }, { sizeIn: null }]).reports,
    ...windRow(DAY, [{}, { windMph: null }, TORNADO, { ...TORNADO, rating: null }]).reports,
  ];
  assert.deepEqual(
    reports.map((report) => tagOf(report, 'us')),
    ['1.75', 'Hail', '60 mph', 'Wind', 'EF2', 'Tornado'],
  );
});

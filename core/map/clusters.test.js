import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ZOOM, boundsAround, isWithin, pixelsBetween, shifted } from '../mercator.js';
import { seededRandom } from '../random.js';
import { clustersIn, indexReports, membersOf } from './clusters.js';
import { MOST_FANNED, fanPoints, fanRadius, tapOutcome, underFinger } from './taps.js';

const NORMAN = { lat: 35.2226, lon: -97.4395 };
const DEGREES_A_METER = 1 / 111_195;
const ZOOMS = [3, 5.75, 8, 11.25, 15, MAX_ZOOM];

const viewAt = ({ lat, lon }, zoom) => {
  const view = { lat, lon, zoom };
  return { ...view, bounds: boundsAround(view, { width: 390, height: 844 }) };
};
const numbered = (points) => points.map((point, at) => ({ id: `r${at}`, ...point }));
const north = (point, meters) => ({ ...point, lat: point.lat + meters * DEGREES_A_METER });
const clustersOf = (reports, view) => clustersIn(indexReports(reports), view);

function scattered(count, zoom) {
  const random = seededRandom(count);
  const offset = () => (random() - 0.5) * 900;
  const point = () => shifted(NORMAN, offset(), offset(), zoom);
  return numbered(Array.from({ length: count }, point));
}

test('each report in view is in exactly one cluster, which is known by its first member', () => {
  for (const zoom of ZOOMS) {
    for (const reports of [
      scattered(150, zoom),
      scattered(3000, zoom),
      scattered(1000, zoom + 4),
    ]) {
      const view = viewAt(NORMAN, zoom);
      const index = indexReports(reports);
      const seen = clustersIn(index, view).flatMap((cluster) => {
        const members = membersOf(index, [cluster]);
        assert.equal(members.length, cluster.count);
        assert.equal(cluster.report, members[0]);
        return members;
      });
      const unique = new Set(seen);
      assert.equal(unique.size, seen.length);
      assert.ok(reports.every((report) => unique.has(report) || !isWithin(report, view.bounds)));
    }
  }
});

test('panning changes no cluster that stays in view', () => {
  const reports = scattered(2000, 8);
  const before = viewAt(NORMAN, 8);
  for (const pixels of [1, 17, 90, -200]) {
    const after = viewAt(shifted(NORMAN, pixels, -pixels, 8), 8);
    const shared = (view) =>
      clustersOf(reports, view)
        .filter((each) => isWithin(each, before.bounds) && isWithin(each, after.bounds))
        .map(({ key, lat, lon }) => `${key} ${lat.toFixed(6)} ${lon.toFixed(6)}`)
        .sort();
    assert.ok(shared(before).length > 20);
    assert.deepEqual(shared(after), shared(before));
  }
});

test('reports within 5 m fan out at any zoom, wherever the cells divide', () => {
  for (const zoom of ZOOMS) {
    for (let down = 0; down < 60; down += 0.5) {
      const spot = shifted(NORMAN, 0, down, zoom);
      const reports = numbered([spot, spot, north(spot, 4.9)]);
      for (const cluster of clustersOf(reports, viewAt(spot, zoom))) {
        assert.deepEqual(tapOutcome(indexReports(reports), cluster, zoom), { stack: reports });
      }
    }
  }
});

test('tapping on leads to every report, however close the next one is', () => {
  for (const meters of [5.5, 12, 300, 20_000]) {
    const reports = numbered([NORMAN, north(NORMAN, meters)]);
    let outcome = { view: { ...NORMAN, zoom: 3 } };
    for (let taps = 0; outcome.view; taps += 1) {
      assert.ok(taps < 8, `stuck at ${meters} m`);
      const view = viewAt(outcome.view, outcome.view.zoom);
      outcome = tapOutcome(indexReports(reports), clustersOf(reports, view)[0], view.zoom);
    }
    assert.ok(outcome.report ?? outcome.stack.length === 2);
  }
});

test('fanned pins are a thumb apart, inside a disc that fits a narrow phone', () => {
  for (let count = 2; count <= MOST_FANNED; count += 1) {
    const points = fanPoints(NORMAN, count, 7);
    assert.equal(points.length, count);
    for (const [at, point] of points.entries()) {
      assert.ok(pixelsBetween(point, NORMAN, 7) + 22 < fanRadius(count));
      assert.ok(points.slice(0, at).every((other) => pixelsBetween(point, other, 7) > 43));
    }
  }
  assert.ok(2 * fanRadius(MOST_FANNED) <= 320);
});

test('a long press takes the nearest pin under the finger, or none', () => {
  const [far, near] = [20, -10].map((right) => shifted(NORMAN, right, 0, 9));
  assert.equal(underFinger([far, near], NORMAN, 9), near);
  assert.equal(underFinger([far, near], shifted(NORMAN, 0, 40, 9), 9), undefined);
});

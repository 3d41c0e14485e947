import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadGazetteer } from './gazetteer/index.js';
import { SECOND_ZONES, zoneAt } from './zones.js';

const { counties, localityAt } = loadGazetteer();

const ZONES = [
  ['Rapid City', 44.0805, -103.231, 'Denver'],
  ['Pierre', 44.3683, -100.351, 'Chicago'],
  ['Mobridge', 45.5372, -100.4279, 'Chicago'],
  ['Williston', 48.147, -103.618, 'Chicago'],
  ['Yuma', 32.7253, -114.6244, 'Phoenix'],
  ['Window Rock', 35.6806, -109.0526, 'Denver'],
  ['Ontario, Oregon', 44.0266, -116.9629, 'Boise'],
  ['El Paso', 31.7587, -106.4869, 'Denver'],
  ['Houlton', 46.1262, -67.8403, 'New_York'],
  ['Point Roberts', 48.985, -123.06, 'Los_Angeles'],
  ['Iron River', 46.0927, -88.6424, 'Chicago'],
  ['Lansing', 42.7325, -84.5555, 'Detroit'],
];

test('a place by the border of a zone or of the country has its own zone', () => {
  for (const [name, lat, lon, city] of ZONES) {
    assert.equal(zoneAt({ lat, lon }, localityAt({ lat, lon })), `America/${city}`, name);
  }
});

test("every county in a second zone is one of its state's", () => {
  const known = new Set(counties.map(({ name, state }) => `${name}, ${state}`));
  const listed = Object.entries(SECOND_ZONES).flatMap(([state, [, ...lists]]) =>
    lists.flatMap((list) => (list ? list.split(',') : [])).map((name) => `${name}, ${state}`),
  );
  assert.deepEqual(
    listed.filter((name) => !known.has(name)),
    [],
  );
});

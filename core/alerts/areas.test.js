import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  activeAreas,
  areaNameOf,
  mayAddArea,
  subscriptionChanges,
  subscriptionOf,
  withArea,
} from './areas.js';

const NOW = Date.parse('2024-05-21T18:00Z');
const one = withArea([], { officeCode: 'OUN', name: '  My   house ' }, NOW);
const house = { lat: 36.04312, lon: -95.98765 };
const two = withArea(one, { officeCode: 'TSA', name: 'Tulsa', point: house }, 0);

test('a new area has a tidy name, a rough point, and nothing opted in', () => {
  assert.deepEqual(one, [
    {
      id: 'OUN',
      name: 'My house',
      officeCode: 'OUN',
      lat: 35.22,
      lon: -97.44,
      warnings: false,
      morningOutlook: false,
      stormReports: false,
      eveningSummary: false,
      createdAt: '2024-05-21T18:00:00.000Z',
    },
  ]);
  assert.deepEqual([two[1].lat, two[1].lon], [36.04, -95.99]);
});

test('an area is named for a town, and never for a house', () => {
  for (const [precision, label, name = label] of [
    ['address', '412 Maple St, Norman, OK 73069', 'Norman, OK 73069'],
    ['point', '412 Maple St, Norman, OK 73069', 'Norman, OK 73069'],
    ['zip', 'Norman, OK 73069'],
    ['city', 'Wakefield, Sussex County, VA'],
  ]) {
    assert.equal(areaNameOf({ label, precision }), name);
  }
});

test('the same office twice is one area', () => {
  assert.equal(withArea(one, { officeCode: 'OUN', name: 'Moore' }, NOW), one);
});

test('an area added with the clock set back is still the younger', () => {
  assert.ok(two[1].createdAt > two[0].createdAt);
});

test('without Pro one area may be added, and only the oldest is active', () => {
  assert.deepEqual([mayAddArea([], false), mayAddArea(one, false)], [true, false]);
  assert.equal(mayAddArea(two, true), true);
  assert.deepEqual(activeAreas(two, false), one);
  assert.deepEqual(activeAreas(two, true), two);
});

test('only what differs from the server is sent, and a rename is no difference', () => {
  const held = two.map(subscriptionOf);
  const renamed = two.map((area) => ({ ...area, name: 'Other' }));
  assert.deepEqual(subscriptionChanges(renamed, held), { unsubscribe: [], subscribe: [] });
  const switched = [{ ...two[0], warnings: true }];
  assert.deepEqual(subscriptionChanges(switched, held), {
    unsubscribe: [held[1]],
    subscribe: switched,
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';

const box = (west, south, east, north) => [
  [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
];
const NATION = box(-126, 23, -65, 50);

async function setUp(t, startAt, areas) {
  const rig = await alertsRig(t, startAt);
  if (areas) rig.world.outlooks[startAt.slice(0, 10)] = { areas };
  const inbox = rig.phone(['FFC', 'OUN', 'TSA', 'BOU', 'PSR'].map((code) => areaWith(code)));
  const toldBy = async (time) => {
    rig.setTime(time);
    await rig.alerts.sendOutlooks();
    return inbox().map(({ areaId, title }) => `${areaId} ${title}`);
  };
  return { rig, toldBy };
}

test("it comes at 7 AM by each office's clock, once", async (t) => {
  const areas = [{ probability: 15, polygons: NATION }];
  const { rig, toldBy } = await setUp(t, '2024-05-21T10:00Z', areas);
  const counts = [];
  for (const time of ['10:59', '11:00', '11:59', '12:00', '13:00', '13:59', '14:00', '15:00']) {
    counts.push((await toldBy(`2024-05-21T${time}Z`)).length);
    rig.restart();
  }
  assert.deepEqual(counts, [0, 1, 1, 3, 4, 4, 5, 5]);
});

test('it gives the highest chance anywhere in the area, from 15% up', async (t) => {
  const { toldBy } = await setUp(t, '2024-05-21T14:00Z', [
    // A strip across Oklahoma County, with no corner in it and far from the office's middle.
    { probability: 30, polygons: box(-99, 35.6, -96.9, 35.62) },
    { probability: 15, polygons: box(-100, 34, -95, 37) },
    { probability: 5, polygons: NATION },
  ]);
  assert.deepEqual(await toldBy('2024-05-21T14:00Z'), [
    'OUN 30% hail risk today',
    'TSA 15% hail risk today',
  ]);
});

test("a missing outlook is waited for and then reported, and yesterday's is not used", async (t) => {
  const { rig, toldBy } = await setUp(t, '2024-05-21T10:00Z');
  rig.world.outlooks['2024-05-20'] = { areas: [{ probability: 45, polygons: NATION }] };
  assert.deepEqual(await toldBy('2024-05-21T11:59Z'), []);
  assert.deepEqual(await toldBy('2024-05-21T12:00Z'), ["FFC Couldn't check today's hail risk"]);
  rig.world.outlooks['2024-05-21'] = { areas: [{ probability: 15, polygons: NATION }] };
  assert.equal((await toldBy('2024-05-21T12:20Z')).at(-1), 'TSA 15% hail risk today');
});

test('a server that starts late lets the outlook load, and sends none after noon', async (t) => {
  const { rig, toldBy } = await setUp(t, '2024-05-21T17:30Z');
  assert.deepEqual(await toldBy('2024-05-21T17:30Z'), []);
  rig.world.outlooks['2024-05-21'] = { areas: [{ probability: 15, polygons: NATION }] };
  assert.deepEqual(await toldBy('2024-05-21T17:31Z'), [
    'BOU 15% hail risk today',
    'PSR 15% hail risk today',
  ]);
});

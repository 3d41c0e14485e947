import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sharedData, withoutSharedData } from '../../../testing/sharedData.js';
import { outlookPath, outlookReplies, squareAround } from '../../../testing/weatherFiles.js';
import { failWith, weatherRig } from '../../../testing/weatherRig.js';
import { outlookFile } from '../../sample/weatherFiles.js';
import { readOutlook } from './readOutlook.js';

const DAY = '2024-05-21';
const NOON = Date.parse('2024-05-21T17:00Z');
const NORMAN = { lat: 35.22, lon: -97.44 };
const RISK = '/hail-risk?lat=35.22&lon=-97.44';
const STORMY = {
  severe: { SLGT: squareAround(NORMAN, 1), TSTM: squareAround(NORMAN, 3) },
  hail: {
    '0.30': squareAround(NORMAN, 1),
    0.05: squareAround(NORMAN, 3),
    CIG1: squareAround(NORMAN, 1),
    SIGN: squareAround(NORMAN, 1),
  },
};

async function refreshed(t, now = NOON, replies = outlookReplies(DAY, STORMY)) {
  const rig = await weatherRig(t, now, replies);
  await rig.weather.refreshOutlooks();
  return rig;
}

const labels = (outlook) => outlook.areas.map(({ label }) => label);

test('serves areas from the lowest risk up, without the intensity areas', async (t) => {
  const { get } = await refreshed(t);
  const severe = (await get('/outlook?day=1')).json();
  assert.deepEqual(labels(severe), ['Thunder', 'Slight']);
  assert.deepEqual(severe.areas[1].polygons, [squareAround(NORMAN, 1)]);
  assert.equal(severe.expiresAt, '2024-05-22T12:00:00.000Z');
  assert.deepEqual(labels((await get('/outlook?day=1&kind=hail')).json()), ['5%', '30%']);
  assert.equal((await get(RISK)).json().probability, 30);
});

test('the no-risk file is an outlook with nothing to draw', async (t) => {
  const { get } = await refreshed(t, NOON, outlookReplies(DAY));
  const { areas, stormDay } = (await get('/outlook?day=3')).json();
  assert.deepEqual([areas, stormDay], [[], '2024-05-23']);
  assert.equal((await get(RISK)).json().probability, 0);
});

test('an outlook never fetched, or expired, is a 503', async (t) => {
  const rig = await weatherRig(t, NOON, outlookReplies(DAY, STORMY));
  const statuses = async () => [
    (await rig.get('/outlook?day=1')).statusCode,
    (await rig.get(RISK)).statusCode,
  ];
  assert.deepEqual(await statuses(), [503, 503]);
  const refreshing = rig.weather.refreshOutlooks();
  assert.deepEqual(await statuses(), [200, 200], 'a request at start-up waits for the first poll');
  await refreshing;
  rig.now = Date.parse('2024-05-22T12:00Z');
  assert.deepEqual(await statuses(), [503, 503]);
  assert.equal(rig.weather.hailOutlookFor(DAY), null);
});

test("at 07:00 Eastern today's outlook counts, though it has not begun", async (t) => {
  const { get, weather } = await refreshed(t, Date.parse('2024-05-21T11:00Z'));
  assert.equal((await get(RISK)).json().probability, 30);
  assert.deepEqual(
    weather.hailOutlookFor(DAY).areas.map((area) => area.probability),
    [5, 30],
  );
  assert.equal(weather.hailOutlookFor('2024-05-20'), null);
});

test('while the files roll over, each day is the one with its date', async (t) => {
  const replies = outlookReplies(DAY, STORMY);
  replies[outlookPath(1, 'cat')] = outlookFile('2024-05-22');
  const { get } = await refreshed(t, Date.parse('2024-05-22T06:10Z'), replies);
  assert.equal((await get('/outlook?day=1')).json().stormDay, '2024-05-22');
  assert.equal((await get('/outlook?day=2')).json().stormDay, '2024-05-23');
  assert.equal((await get('/outlook?day=3')).statusCode, 503);
});

test('a bad file is reported, and the last good one stays', async (t) => {
  const rig = await refreshed(t);
  const brokenOutline = outlookFile(DAY, { 0.15: [[[1, 2]]] });
  const noGeometry = outlookFile(DAY);
  noGeometry.features[0].geometry = null;
  for (const bad of [
    failWith(500),
    '<html>Maintenance</html>',
    { type: 'FeatureCollection', features: [] },
    { title: 'Not found' },
    outlookFile(DAY, { '15%': squareAround(NORMAN, 1) }),
    outlookFile(DAY, { CIG1: squareAround(NORMAN, 1) }),
    brokenOutline,
    noGeometry,
  ]) {
    rig.fakeAgency.replies[outlookPath(1, 'hail')] = bad;
    await assert.rejects(rig.weather.refreshOutlooks(), /^AggregateError: day1otlk_hail[^;]*$/);
    assert.equal((await rig.get(RISK)).json().probability, 30);
  }
});

test('an earlier issue does not replace a later one, and a later one may lower the risk', async (t) => {
  const rig = await refreshed(t);
  for (const [issuedAt, probability] of [
    [Date.parse('2024-05-21T01:00Z'), 30],
    [NOON, 0],
  ]) {
    rig.fakeAgency.replies[outlookPath(1, 'hail')] = outlookFile(DAY, {}, issuedAt);
    await rig.weather.refreshOutlooks();
    assert.equal((await rig.get(RISK)).json().probability, probability);
  }
});

test('beyond the border there is no risk figure', async (t) => {
  const { get } = await refreshed(t);
  assert.equal((await get('/hail-risk?lat=28.63&lon=-106.07')).statusCode, 404);
});

test('bad parameters are named', async (t) => {
  const { get } = await refreshed(t);
  for (const [url, name] of [
    ['/outlook', 'day'],
    ['/outlook?day=0', 'day'],
    ['/outlook?day=4', 'day'],
    ['/outlook?day=1&day=2', 'day'],
    ['/outlook?day=3&kind=hail', 'day'],
    ['/outlook?day=1&kind=snow', 'kind'],
    ['/hail-risk?lat=35', 'lon'],
    ['/hail-risk?lat=north&lon=-97', 'lat'],
    ['/forecast?lat=61&lon=-97', 'lat'],
  ]) {
    const reply = await get(url);
    assert.deepEqual([reply.statusCode, reply.json().message.split(' ')[0]], [400, name], url);
  }
});

test('reads the recorded outlooks', { skip: withoutSharedData }, () => {
  for (const [kind, name, stormDay, expected] of [
    [
      'severe',
      'example_20250315_1630_day1_cat.lyr',
      '2025-03-15',
      'Thunder,Marginal,Slight,Enhanced,Moderate,High',
    ],
    ['severe', 'day1otlk_20250805_2000_cat', '2025-08-05', 'Thunder,Marginal,Slight'],
    ['hail', 'example_20250315_1630_day1_hail.lyr', '2025-03-15', '5%,15%,30%'],
    ['hail', 'day1otlk_20211211_0100_hail.nolyr', '2021-12-10', '5%,15%'],
    ['hail', 'day1otlk_20261028_1630_hail.lyr', '2026-10-28', '5%'],
    ['hail', 'day1otlk_20261028_1630_cighail.nolyr', '2026-10-28', ''],
  ]) {
    const file = JSON.parse(readFileSync(sharedData(`feeds/spc/${name}.geojson`)));
    const outlook = readOutlook(kind, file);
    assert.deepEqual([outlook.stormDay, labels(outlook).join()], [stormDay, expected], name);
  }
});

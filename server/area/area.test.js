import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { archiveTest } from '../../testing/archiveTest.js';
import { everyCounty } from '../../testing/census.js';
import { NORMAN, lsrCsv, milesNorthOf, nceiCsv, nceiFileName } from '../../testing/stormFiles.js';
import { NORMAN_BLOCKS, block, writeAddrfeatZip } from '../../testing/streetFiles.js';
import { NO_RADAR, createSwaths } from '../mesh/blocks.js';
import { columnAt, rowAt } from '../mesh/grid.js';
import { changeStore } from '../mesh/store.js';
import { loadGazetteer } from '../places/gazetteer/index.js';
import { areaNamed } from '../places/namedAreas.js';
import { townResult } from '../places/results.js';
import { openArea } from './index.js';

const DAY = '2024-05-03';
const EAST = { lat: 35.225, lon: -97.406 };
const FAR_EAST = { lat: 35.225, lon: -97.386 };

const zipsOf = (name) => areaNamed(loadGazetteer(), name).zips.map(({ code }) => code);
const eastBlock = (name, fields) => block({ name, zip: '73071', ...EAST, ...fields });

async function holding(t, { rows = NORMAN_BLOCKS, reports = [{}], cells, ...options } = {}) {
  const rig = await archiveTest(t, options);
  await rig.load(nceiFileName(2024), nceiCsv(reports));
  if (rows.length > 0) await rig.services.places.importFile(writeAddrfeatZip('40027', rows));
  if (!cells) return rig;
  const swaths = createSwaths();
  for (const [{ lat, lon }, value] of cells) swaths.raiseCell(rowAt(lat), columnAt(lon), value);
  const day = { stormDay: DAY, blocks: swaths.close(), final: true };
  changeStore(rig.services.dataDir, (saveDay) => saveDay(day));
  return rig;
}

test("a town's ZIPs are the Census Bureau's, else those of its mail, else the nearest", () => {
  const saintPaul = zipsOf({ town: 'Saint Paul, MN' });
  assert.ok(saintPaul.includes('55106') && !saintPaul.includes('55124'), 'not Apple Valley');
  assert.deepEqual(zipsOf({ town: ' st. paul  minnesota' }), saintPaul);
  assert.ok(zipsOf({ town: 'Brooklyn, NY' }).includes('11201'));
  const { towns, zipsAround } = loadGazetteer();
  const lone = towns.find(({ zips, countyName }) => zips.length === 0 && countyName);
  assert.deepEqual(zipsOf({ town: townResult(lone).label }), [zipsAround(lone, 50)[0].code]);
});

test('a ZIP of PO boxes stands for its town', () => {
  assert.equal(areaNamed(loadGazetteer(), { zip: '55164' }).label, 'Saint Paul, MN');
  assert.deepEqual(zipsOf({ zip: '55164' }), zipsOf({ town: 'Saint Paul, MN' }));
  assert.deepEqual(zipsOf({ zip: '02108' }), ['02108']);
});

test('every town that search offers is an area under the same label', () => {
  const gazetteer = loadGazetteer();
  for (const town of new Set(gazetteer.townIndex.places)) {
    const { label } = townResult(town);
    const area = areaNamed(gazetteer, { town: label });
    assert.ok(area?.center.lat === town.lat && area.zips.length > 0, label);
  }
});

test('a bad request names its parameter', async (t) => {
  const { app } = await holding(t);
  for (const [url, status, named] of [
    ['/area', 400, /zip or town/],
    ['/area?zip=73069&town=Norman, OK', 400, /zip or town/],
    ['/area?zip=7306', 400, /zip/],
    ['/area?zip=99501', 404, /zip/],
    ['/area?town=Norman', 404, /town/],
    ['/area/streets?zip=73069', 400, /day/],
    ['/area/streets?zip=73069&day=2024-02-30', 400, /day/],
  ]) {
    const reply = await app.inject(url);
    assert.equal(reply.statusCode, status, url);
    assert.match(reply.json().message, named, url);
  }
});

test('with no reports loaded, an area is refused', async (t) => {
  const { app } = await archiveTest(t);
  assert.equal((await app.inject('/area?zip=73069')).statusCode, 503);
});

test('an area that lacks counties or ranges is marked', async (t) => {
  const { get } = await holding(t, { rows: [...NORMAN_BLOCKS, eastBlock('Oak St')] });
  const briefly = async (name) => {
    const { rangeCount, days, unchecked } = await get(`/area?${name}`);
    assert.equal((await get(`/area/streets?${name}&day=${DAY}`)).unchecked, unchecked);
    return [rangeCount, days.length, unchecked];
  };
  assert.deepEqual(await briefly('zip=73071'), [2, 0, undefined]);
  assert.deepEqual(await briefly('town=Norman, OK'), [12, 1, true]);
  assert.deepEqual(await briefly('zip=55106'), [0, 0, true]);
  assert.deepEqual(await briefly('zip=73026'), [0, 0, true], 'its county is held');
});

test('asking for an area fetches its streets, and it is pending until then', async (t) => {
  const { get } = await holding(t, { rows: [], replies: everyCounty() });
  let reply = await get('/area?zip=73071');
  assert.deepEqual([reply.pending, reply.unchecked, reply.rangeCount], [true, undefined, 0]);
  while (reply.pending) reply = await sleep(10).then(() => get('/area?zip=73071'));
  assert.deepEqual([reply.unchecked, reply.rangeCount], [undefined, 2]);
});

test('a day with no grid has its reports and no streets, and says so', async (t) => {
  const reports = [0.99, 1.03].map((miles) => ({ ...milesNorthOf(NORMAN, miles), sizeIn: miles }));
  const { get, load } = await holding(t, { reports });
  await load('lsr.csv', lsrCsv([{ time: '2024-09-01T22:00Z', sizeIn: null }]));
  const { days } = await get('/area?zip=73069');
  assert.deepEqual(
    days.map((day) => [day.stormDay, day.reportMax, day.radarMax, day.radarShare, day.preliminary]),
    [
      ['2024-09-01', null, null, null, true],
      [DAY, 0.99, null, null, false],
    ],
  );
  const day = await get(`/area/streets?zip=73069&day=${DAY}`);
  assert.deepEqual([day.streets, day.reports.length, day.radar.through], [[], 1, null]);
});

test('an estimate too small for a storm day is still told', async (t) => {
  const { get } = await holding(t, { rows: [eastBlock('Oak St')], cells: [[EAST, 74]] });
  const { days, lesserDays } = await get('/area?zip=73071');
  assert.deepEqual([days, lesserDays], [[], [{ stormDay: DAY, radarMax: 0.74 }]]);
});

test('a day on which no radar saw part of the area is a gap', async (t) => {
  const rows = [eastBlock('Oak St'), eastBlock('Elm St', FAR_EAST)];
  const cells = [
    [EAST, 80],
    [FAR_EAST, NO_RADAR],
  ];
  const { get } = await holding(t, { rows, cells });
  const { days, radar } = await get('/area?zip=73071');
  assert.deepEqual([days[0].radarMax, days[0].radarShare], [0.8, null]);
  assert.deepEqual(radar.gaps, [{ from: '2020-10-14', to: '2024-09-10' }]);
  assert.deepEqual((await get(`/area/streets?zip=73071&day=${DAY}`)).radar, radar);
});

test("a street's pin has its estimate, and its numbers keep their series", async (t) => {
  const numbered = (LFROMHN, LTOHN) => ({ LFROMHN, LTOHN, RFROMHN: '', RTOHN: '' });
  const rows = [
    eastBlock('Oak St', numbered('100-02', '100-98')),
    eastBlock('Oak St', numbered('99-02', '99-98')),
    eastBlock('Birch Ln', numbered('N12W3498', 'N12W3400')),
  ];
  const { get, history } = await holding(t, { rows, cells: [[EAST, 75]] });
  const { streets } = await get(`/area/streets?zip=73071&day=${DAY}`);
  assert.deepEqual(
    streets.map(({ name, from, to }) => `${name} ${from} ${to}`),
    ['Birch Ln N12W3400 N12W3498', 'Oak St 99-02 100-98'],
  );
  assert.equal((await history(streets[0])).radar.days[0].atPin, 0.75);
});

test("a town's list is cut to its hardest hit, and a ZIP's never", async (t) => {
  const rows = [eastBlock('Ash St'), eastBlock('Elm St'), eastBlock('Oak St', FAR_EAST)];
  const cells = [
    [EAST, 100],
    [FAR_EAST, 200],
  ];
  const area = openArea((await holding(t, { rows, cells })).services, { mostStreets: 2 });
  const briefly = async (name) => {
    const { streets, streetCount, truncated } = await area.streets(name, DAY, {});
    return [streets.map((street) => street.name).join(), streetCount, truncated];
  };
  assert.deepEqual(await briefly({ town: 'Norman, OK' }), ['Oak St,Ash St', 3, true]);
  assert.deepEqual(await briefly({ zip: '73071' }), ['Oak St,Ash St,Elm St', 3, false]);
});

test('towns give way to other work, and too many are refused, but a ZIP is not', async (t) => {
  const limits = { townsAtOnce: 1, townsWaiting: 1 };
  const area = openArea((await holding(t)).services, limits);
  const order = [];
  const ask = (name) =>
    area.storms(name, {}).then(
      ({ label }) => order.push(label),
      ({ statusCode }) => order.push(statusCode),
    );
  const town = { town: 'Norman, OK' };
  await Promise.all([town, town, town, { zip: '73069' }].map(ask));
  assert.deepEqual(order, [503, 'Norman, OK 73069', 'Norman, OK', 'Norman, OK']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCountyFile } from '../../testing/alertFiles.js';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';

const NORMAN = { lat: 35.22, lon: -97.44, county: 'Cleveland', state: 'OK' };
const TULSA = { lat: 36.15, lon: -95.95, county: 'Tulsa', state: 'OK' };
const EIGHT_PM = '2024-05-22T01:00Z';

const report = (time, sizeIn, where = NORMAN, type = 'hail') => ({
  id: `${time}/${sizeIn}/${where.county}/${type}`,
  firstId: `${time}/${sizeIn}/${where.county}/${type}`,
  occurredAtUtc: `2024-05-${time}:00.000Z`,
  type,
  sizeIn,
  ...where,
});
const figures = (inbox) =>
  inbox().map(({ areaId, reportCount, maxHailIn }) => [areaId, reportCount, maxHailIn]);

test('a digest gives the count and largest size of the new hail in each area', async (t) => {
  const rig = await alertsRig(t, '2024-05-21T22:00Z');
  const inbox = rig.phone([areaWith('OUN'), areaWith('TSA'), areaWith('BOU')]);
  rig.world.reports = [
    report('21T21:30', 1),
    report('21T21:40', 2.75),
    report('21T21:41', null),
    report('21T21:45', null, NORMAN, 'wind'),
    report('21T21:50', 0.88, TULSA),
  ];
  await rig.alerts.sendDigests();
  rig.restart();
  await rig.alerts.sendDigests();
  assert.deepEqual(figures(inbox), [
    ['OUN', 3, 2.75],
    ['TSA', 1, 0.88],
  ]);
  assert.match(inbox()[0].body, /^In Cleveland, OK, most recently at 4:41 PM CDT on May 21\./);

  rig.world.reports.push(report('21T21:10', 1.5));
  await rig.alerts.sendDigests();
  assert.deepEqual(figures(inbox).slice(2), [['OUN', 1, 1.5]]);
});

test('old reports and sample reports send nothing', async (t) => {
  const rig = await alertsRig(t, EIGHT_PM);
  const inbox = rig.phone([areaWith('OUN')]);
  rig.world.reports = [report('21T12:59', 2), report('03T22:00', 3)];
  await rig.alerts.sendDigests();
  rig.world.reports.push(report('21T23:00', 2));
  rig.world.isSample = true;
  await rig.alerts.sendDigests();
  await rig.alerts.sendSummaries();
  assert.deepEqual(inbox(), []);
});

test('hail that lands before the county table is told once the table is there', async (t) => {
  const rig = await alertsRig(t, EIGHT_PM, { countyFile: null });
  const inbox = rig.phone([areaWith('OUN')]);
  rig.world.reports = [report('21T23:00', 2)];
  await rig.alerts.sendDigests();
  await rig.alerts.sendSummaries();
  assert.deepEqual(inbox(), []);
  await rig.alerts.importFile(writeCountyFile());
  await rig.alerts.sendDigests();
  assert.deepEqual(figures(inbox), [['OUN', 1, 2]]);
});

test("the summary covers the 24 hours to 8 PM by the office's clock, once", async (t) => {
  const rig = await alertsRig(t, '2024-05-22T00:59Z');
  const inbox = rig.phone([areaWith('OUN'), areaWith('TSA'), areaWith('BOU')]);
  rig.world.reports = [
    report('21T00:59', 4),
    report('21T01:00', 1.25),
    report('21T22:00', null, NORMAN, 'tornado'),
    report('22T01:00', 3),
  ];
  await rig.alerts.sendSummaries();
  assert.deepEqual(inbox(), []);
  for (const time of ['2024-05-22T01:20Z', '2024-05-22T01:59Z']) {
    rig.setTime(time);
    await rig.alerts.sendSummaries();
    rig.restart();
  }
  assert.deepEqual(figures(inbox), [
    ['OUN', 2, 1.25],
    ['TSA', null, null],
  ]);
  const [stormy, quiet] = inbox();
  assert.match(stormy.body, /^1 hail report, 1 tornado report in the 24 hours to 8:00 PM CDT/);
  assert.equal(quiet.title, 'No storm reports today');
});

test('hail that is moved to another area leaves its digest, and is news there', async (t) => {
  const rig = await alertsRig(t, '2024-05-21T22:00Z');
  const inbox = rig.phone([areaWith('OUN'), areaWith('TSA')]);
  const hail = report('21T21:30', 1);
  async function feedGives(...reports) {
    Object.assign(rig.world, { reports, now: rig.world.now + 1 });
    await rig.alerts.sendDigests();
    await rig.alerts.reviseMessages();
    return figures(inbox).sort().join(' ');
  }
  await feedGives(hail);
  assert.equal(await feedGives({ ...hail, id: 'moved', ...TULSA }), 'OUN,0, TSA,1,1');
  const { title, reports, stale } = inbox()[1];
  assert.deepEqual([title, reports, stale], ['Hail report withdrawn', [], true]);
  assert.equal(await feedGives({ ...hail, id: 'moved back' }), 'OUN,1,1 TSA,0,');
  rig.world.isFeedUp = false;
  assert.equal(await feedGives(), 'OUN,1,1 TSA,0,');
});

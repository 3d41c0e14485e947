import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCountyFile } from '../../testing/alertFiles.js';
import { FAR_FUTURE, alertsRig, areaWith } from '../../testing/alertsRig.js';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { testServices } from '../../testing/services.js';
import { lsrReplies } from '../../testing/stormFiles.js';

const NORMAN = { lat: 35.22, lon: -97.44, county: 'Cleveland', state: 'OK' };
const TULSA = { lat: 36.15, lon: -95.95, county: 'Tulsa', state: 'OK' };
const EIGHT_PM = '2024-05-22T01:00Z';

const report = (time, sizeIn, where = NORMAN, type = 'hail') => ({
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

test('hail whose size an office corrects is counted once', async (t) => {
  const now = Date.parse('2024-05-21T22:00Z');
  const feed = [{ time: '2024-05-21T21:30Z', sizeIn: 1 }];
  const fakeAgency = await startFakeAgency(lsrReplies(feed));
  t.after(fakeAgency.close);
  const { alerts, archive } = testServices(t, { upstream: fakeAgency.url, now });
  await alerts.importFile(writeCountyFile());
  const { pushToken } = alerts.installs.register('phone', {
    proUntil: FAR_FUTURE,
    newsOptIn: false,
  });
  alerts.installs.subscribe('phone', areaWith('OUN'));
  async function readFeed() {
    await archive.syncRecent();
    await alerts.sendDigests();
  }
  await readFeed();
  feed.push(
    { ...feed[0], sizeIn: 1.75, comment: 'Corrects previous hail report from Norman.' },
    { time: '2024-05-21T21:50Z', sizeIn: 0.88 },
  );
  await readFeed();
  assert.deepEqual(
    figures(() => alerts.messagesFor(pushToken, 0).messages),
    [
      ['OUN', 1, 1],
      ['OUN', 1, 0.88],
    ],
  );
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

for (const [fault, gaps] of Object.entries({
  'missed last night': [{ from: '2024-05-20', to: '2024-05-20' }],
  'has stopped': [{ from: '2024-05-21', to: '2024-05-21' }],
})) {
  test(`a feed that ${fault} is no quiet day`, async (t) => {
    const rig = await alertsRig(t, EIGHT_PM);
    const inbox = rig.phone([areaWith('OUN'), areaWith('TSA')]);
    Object.assign(rig.world, { gaps, reports: [report('21T15:00', 1)] });
    await rig.alerts.sendSummaries();
    assert.deepEqual(inbox(), []);
    rig.setTime('2024-05-22T02:00Z');
    await rig.alerts.sendSummaries();
    assert.deepEqual(
      inbox().map(({ title }) => title),
      ['Evening storm summary, incomplete', "Couldn't check today's storm reports"],
    );
  });
}

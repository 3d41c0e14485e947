import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../core/dates.js';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';
import { WARNINGS_PATH, alertMessage } from '../sample/alertFiles.js';

async function setUp(t, startAt = '2024-05-21T20:00Z') {
  const rig = await alertsRig(t, startAt, { countyFile: null });
  return {
    rig,
    inbox: rig.phone([areaWith('OUN', ['warnings'])]),
    message: (vtec, fields) => alertMessage(vtec, { at: rig.world.now, ...fields }),
    count: (offices = ['OUN']) => rig.alerts.checkWarnings(offices).activeCount,
  };
}

const replacing = ({ id, sent }) => ({ references: [{ identifier: id, sent }] });

test('a warning is told once, through its updates and a restart', async (t) => {
  const { rig, inbox, message, count } = await setUp(t);
  const first = message('NEW.KOUN.SV.W.0012', { tags: { maxHailSize: ['1.75'] } });
  await rig.poll([first, message('NEW.KTSA.TO.W.0003')]);
  const [told] = inbox();
  assert.equal(told.title, 'Severe Thunderstorm Warning');
  assert.match(told.body, /^For Cleveland, OK until 3:45 PM CDT on May 21\..*moving east/s);
  assert.deepEqual([told.areaId, told.maxHailIn, told.stale], ['OUN', 1.75, false]);
  assert.deepEqual([count(), count(['OUN', 'TSA', 'OUN']), count(['DMX'])], [1, 2, 0]);

  rig.restart();
  await rig.poll([first, message('CON.KOUN.SV.W.0012'), message('EXT.KOUN.SV.W.0012')]);
  assert.deepEqual([count(), inbox().length], [1, 1]);
  assert.equal(
    rig.fakeAgency.requests[0],
    `${WARNINGS_PATH}?status=actual&event=Tornado%20Warning,Severe%20Thunderstorm%20Warning,Flash%20Flood%20Warning`,
  );
});

test('an extension, an upgrade and a cancellation each come again under the same id', async (t) => {
  const { rig, inbox, message } = await setUp(t);
  let cursor = 0;
  async function arrivalsAfter(messages) {
    rig.world.now += MINUTE_MS;
    await rig.poll(messages);
    const page = rig.alerts.messagesFor(inbox.pushToken, cursor);
    cursor = page.cursor;
    return page.messages;
  }
  const tags = { maxHailSize: ['1.00'], maxWindGust: ['60 MPH'] };
  const issued = message('NEW.KOUN.SV.W.0012', { tags });
  const [first] = await arrivalsAfter([issued]);
  assert.deepEqual(first.threat, { hailIn: 1, windMph: 60, tornado: 0, damage: 0 });
  assert.deepEqual(await arrivalsAfter([issued]), []);

  const [extended] = await arrivalsAfter([message('EXT.KOUN.SV.W.0012', { tags, minutes: 88 })]);
  assert.match(extended.body, /^For Cleveland, OK until 4:30 PM CDT/);
  assert.deepEqual(extended.threat, first.threat);

  const worse = {
    maxHailSize: ['2.75'],
    maxWindGust: ['80 MPH'],
    tornadoDetection: ['POSSIBLE'],
    thunderstormDamageThreat: ['DESTRUCTIVE'],
  };
  const [upgraded] = await arrivalsAfter([message('CON.KOUN.SV.W.0012', { tags: worse })]);
  assert.equal(upgraded.maxHailIn, 2.75);
  assert.deepEqual(upgraded.threat, { hailIn: 2.75, windMph: 80, tornado: 1, damage: 2 });

  rig.restart();
  assert.deepEqual(await arrivalsAfter([]), []);
  const [ended] = await arrivalsAfter([]);
  assert.deepEqual(
    [ended.title, ended.body, ended.stale],
    [
      'Severe Thunderstorm Warning, ended early',
      'Canceled or allowed to expire by 3:05 PM CDT on May 21, for Cleveland, OK.',
      true,
    ],
  );
  assert.deepEqual(await arrivalsAfter([]), []);
  assert.deepEqual([extended.id, upgraded.id, ended.id], Array(3).fill(first.id));
});

test('a warning that runs out is left as it was, and one that comes back is in force', async (t) => {
  const { rig, inbox, message } = await setUp(t);
  const warning = message('NEW.KOUN.TO.W.0001');
  for (const messages of [[warning], [], [], [warning]]) await rig.poll(messages);
  const [back] = inbox();
  assert.deepEqual([back.title, back.stale], ['Tornado Warning', false]);
  rig.world.now += 45 * MINUTE_MS;
  await rig.poll([]);
  assert.deepEqual(inbox(), [{ ...back, stale: true }]);
});

test('a warning first seen as an update is told, also to one who opts in late', async (t) => {
  const { rig, inbox, message } = await setUp(t);
  const update = message('CON.KOUN.FF.W.0002', { tags: { maxHailSize: ['Up to .75'] } });
  await rig.poll([update]);
  const late = rig.phone([areaWith('OUN', ['warnings'])]);
  const optedOut = rig.phone([areaWith('OUN', ['morningOutlook'])]);
  await rig.poll([update]);
  assert.deepEqual([inbox().length, late().length, optedOut().length], [1, 1, 0]);
  assert.equal(inbox()[0].maxHailIn, null);
});

test('what is no live warning is neither counted nor told', async (t) => {
  const { rig, inbox, message, count } = await setUp(t);
  const expires = new Date(rig.world.now + 9 * MINUTE_MS).toISOString();
  await rig.poll([
    message('EXP.KOUN.SV.W.0001', { messageType: 'Alert' }),
    message('CAN.KOUN.TO.W.0002', { messageType: 'Alert' }),
    message('NEW.KOUN.TO.A.0003'),
    message('NEW.KOUN.MA.W.0004'),
    message('NEW.KOUN.TO.W.0005', { productClass: 'T' }),
    message('NEW.KOUN.TO.W.0006', { status: 'Test' }),
    message('CON.KOUN.SV.W.0007', { minutes: -1, expires }),
    message('NEW.PHFO.FF.W.0008'),
    message('NEW.KOUN.XX.S.0009', { parameters: { AWIPSidentifier: ['SPSOUN'] } }),
  ]);
  assert.deepEqual([count(), inbox()], [0, []]);
});

test('a partial cancel leaves the warning in force, in either order', async (t) => {
  const { rig, inbox, message, count } = await setUp(t);
  const first = message('NEW.KOUN.SV.W.0990');
  const cancel = message('CAN.KOUN.SV.W.0990', replacing(first));
  const rest = message('CON.KOUN.SV.W.0990', replacing(first));
  for (const messages of [[first], [cancel, rest], [rest, cancel]]) {
    await rig.poll(messages);
    assert.equal(count(), 1);
  }
  await rig.poll([first, cancel]);
  assert.equal(inbox()[0].stale, false, 'the rest may be a poll behind');
  await rig.poll([first, cancel]);
  assert.deepEqual([count(), inbox().map(({ stale }) => stale)], [0, [true]]);
});

test('a warning with no VTEC code or no end still counts', async (t) => {
  const { rig, inbox, message, count } = await setUp(t);
  const bare = { parameters: { AWIPSidentifier: ['TOROUN'] }, ends: null, instruction: null };
  const first = message('NEW.KOUN.TO.W.0001', bare);
  await rig.poll([first]);
  await rig.poll([message('CON.KOUN.TO.W.0001', { ...bare, ...replacing(first), expires: null })]);
  assert.deepEqual([count(), inbox().length], [1, 1]);
});

test('New Year neither repeats a warning nor hides one that reuses its number', async (t) => {
  const { rig, inbox, message } = await setUp(t, '2024-12-31T23:40Z');
  await rig.poll([message('NEW.KOUN.TO.W.0001')]);
  rig.setTime('2025-01-01T00:05Z');
  await rig.poll([message('CON.KOUN.TO.W.0001')]);
  assert.equal(inbox().length, 1);
  rig.setTime('2025-01-03T20:00Z');
  await rig.poll([message('CON.KOUN.TO.W.0001')]);
  assert.equal(inbox().length, 2);
});

test('a dead feed is a 503 and never a zero', async (t) => {
  const { rig, message, count } = await setUp(t);
  assert.throws(count, { statusCode: 503 });
  await rig.poll([message('NEW.KOUN.SV.W.0001'), message('NEW.KOUN.SV.W.0002', { minutes: 2 })]);

  const failures = [
    { title: 'Unexpected Problem', status: 500 },
    { features: [null] },
    '<html>Access Denied</html>',
    'null',
    (request, response) => response.writeHead(500).end(),
  ];
  for (const failure of failures) {
    rig.fakeAgency.replies[WARNINGS_PATH] = failure;
    await assert.rejects(rig.alerts.pollWarnings(), /api\.weather\.gov/);
  }
  assert.equal(count(), 2);
  rig.world.now += 5 * MINUTE_MS - 1;
  assert.equal(count(), 1);
  assert.equal(rig.alerts.checkWarnings(['OUN']).checkedAt, '2024-05-21T20:00:00.000Z');
  rig.world.now += 1;
  assert.throws(count, { statusCode: 503 });

  await rig.poll([]);
  assert.equal(count(), 0);
  rig.world.now -= 60 * MINUTE_MS;
  assert.throws(count, { statusCode: 503 }, 'a poll by a clock that was ahead is not a fresh one');
});

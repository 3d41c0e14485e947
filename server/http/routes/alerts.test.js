import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { OFFICES } from '../../../core/alerts/offices.js';
import { distanceMi } from '../../../core/geo.js';
import { writeCountyFile } from '../../../testing/alertFiles.js';
import { FAR_FUTURE, areaWith } from '../../../testing/alertsRig.js';
import { startFakeAgency } from '../../../testing/fakeAgency.js';
import { runHailServer } from '../../../testing/hailServer.js';
import { testApp, testServices } from '../../../testing/services.js';
import { alertsJobs } from '../../jobs/alerts.js';
import { WARNINGS_PATH, alertMessage, alertsReply } from '../../sample/alertFiles.js';

const FREE = { newsOptIn: false, proUntil: null };
const { officeCode, ...SETTINGS } = areaWith('OUN', ['warnings']);

async function setUp(t, serviceOptions, appOptions) {
  const services = testServices(t, serviceOptions);
  const app = await testApp(t, services, appOptions);
  const call = async (method, url, secret, payload) => {
    const headers = secret ? { authorization: `Bearer ${secret}` } : {};
    const reply = await app.inject({ method, url, headers, payload });
    return { status: reply.statusCode, ...(reply.body && reply.json()) };
  };
  return { services, call };
}

test('/alerts/check is a 503 until a poll succeeds', async (t) => {
  const warning = alertMessage('NEW.KOUN.TO.W.0001', { at: Date.now() });
  const newer = alertMessage('NEW.KTSA.FF.W.0001', { at: Date.now() + 1 });
  const fakeAgency = await startFakeAgency({ [WARNINGS_PATH]: alertsReply([newer, warning]) });
  t.after(fakeAgency.close);
  const { services, call } = await setUp(t, { upstream: fakeAgency.url });
  assert.equal((await call('GET', '/alerts/check?areas=OUN')).status, 503);
  await services.alerts.pollWarnings();
  const reply = await call('GET', '/alerts/check?areas=oun,%20TSA');
  assert.equal(reply.activeCount, 2);
  assert.ok(Date.parse(reply.checkedAt) >= Date.parse(warning.sent));
  assert.deepEqual(
    reply.warnings.map(({ areaId, title }) => [areaId, title]),
    [
      ['OUN', 'Tornado Warning'],
      ['TSA', 'Flash Flood Warning'],
    ],
  );
});

test("each office's town is where a search for it leads", async (t) => {
  const { call } = await setUp(t);
  for (const { town } of OFFICES) {
    const { 0: found } = await call('GET', `/geocode?q=${encodeURIComponent(town.label)}`);
    assert.ok(distanceMi(found, town) < 2, town.label);
  }
});

test('the commands reach a server that is running', async (t) => {
  const { services, call } = await setUp(t);
  const { pushToken } = await call('PUT', '/install', randomUUID(), { ...FREE, newsOptIn: true });
  const lookUp = () => call('GET', '/offices?lat=35.22&lon=-97.44');
  assert.equal((await lookUp()).status, 503);

  await runHailServer(['import', writeCountyFile(), '--data', services.dataDir]);
  await runHailServer(['news', 'Hello', 'A word.', '--data', services.dataDir]);
  assert.deepEqual(await lookUp(), { status: 200, officeCodes: ['OUN'] });
  const { messages, cursor } = await call('GET', '/messages', pushToken);
  assert.deepEqual(
    messages.map(({ kind, areaId, title }) => [kind, areaId, title]),
    [['news', null, 'Hello']],
  );
  assert.deepEqual((await call('GET', `/messages?after=${cursor}`, pushToken)).messages, []);
});

test("one install cannot read or change another's areas, and no secret is stored", async (t) => {
  const { services, call } = await setUp(t);
  const [mine, theirs] = [randomUUID(), randomUUID()];
  const { pushToken } = await call('PUT', '/install', mine, FREE);
  assert.equal((await call('PUT', '/install/areas/OUN', mine, SETTINGS)).status, 204);

  assert.deepEqual((await call('PUT', '/install', theirs, FREE)).areas, []);
  await call('DELETE', '/install/areas/OUN', theirs);
  assert.equal((await call('DELETE', '/install/areas/OUN', pushToken)).status, 401);
  assert.deepEqual((await call('PUT', '/install', mine, FREE)).areas, [
    { officeCode, ...SETTINGS },
  ]);
  await call('DELETE', '/install/areas/OUN', mine);
  assert.deepEqual((await call('PUT', '/install', mine, FREE)).areas, []);

  const files = readdirSync(services.dataDir).filter((name) => name.startsWith('alerts.db'));
  const kept = files.map((name) => readFileSync(join(services.dataDir, name), 'latin1'));
  for (const secret of [mine, pushToken]) {
    assert.ok(![...kept, ...services.lines].join().includes(secret));
  }
});

test('a bad request gets a 4xx that names the cause', async (t) => {
  const { call } = await setUp(t);
  const id = randomUUID();
  await call('PUT', '/install', id, FREE);
  const at = (createdAt) => ({ ...SETTINGS, createdAt });
  for (const [status, cause, ...request] of [
    [400, /areas/, 'GET', '/alerts/check'],
    [400, /areas/, 'GET', '/alerts/check?areas='],
    [400, /areas.*XYZ/, 'GET', '/alerts/check?areas=OUN,XYZ'],
    [400, /areas/, 'GET', '/alerts/check?areas=OUN&areas=TSA'],
    [400, /areas/, 'GET', `/alerts/check?areas=${'OUN,'.repeat(500)}OUN`],
    [400, /lat/, 'GET', '/offices?lat=61&lon=-100'],
    [404, /outside/, 'GET', '/offices?lat=26&lon=-90'],
    [401, /authorization/, 'PUT', '/install', null, FREE],
    [401, /authorization/, 'PUT', '/install', 'short', FREE],
    [401, /authorization/, 'GET', '/messages', id],
    [401, /authorization/, 'PUT', '/install/areas/OUN', randomUUID(), SETTINGS],
    [400, /body/, 'PUT', '/install', id],
    [400, /proUntil/, 'PUT', '/install', id, { ...FREE, proUntil: 'soon' }],
    [413, /too large/, 'PUT', '/install', id, { ...FREE, extra: 'x'.repeat(2000) }],
    [400, /officeCode/, 'PUT', '/install/areas/XYZ', id, SETTINGS],
    [400, /warnings/, 'PUT', '/install/areas/OUN', id, { ...SETTINGS, warnings: 'maybe' }],
    [400, /createdAt/, 'PUT', '/install/areas/OUN', id, at('2016-12-31T23:59:60Z')],
    [400, /createdAt/, 'PUT', '/install/areas/OUN', id, at('2024-02-30T00:00:00Z')],
    [400, /after/, 'GET', '/messages?after=1e30', id],
  ]) {
    const reply = await call(...request);
    assert.equal(reply.status, status, request.join(' '));
    assert.match(reply.message, cause);
  }
});

test('one client can add only so many installs an hour', async (t) => {
  const { call } = await setUp(t, {}, { rateLimit: 1000 });
  const ids = Array.from({ length: 121 }, () => randomUUID());
  const statuses = [];
  for (const id of [...ids, ids[0]])
    statuses.push((await call('PUT', '/install', id, FREE)).status);
  assert.deepEqual(statuses.slice(-3), [200, 429, 200]);
});

test("the demo's warnings are counted, and its weather is mailed to nobody", async (t) => {
  const services = testServices(t, { sample: true, now: Date.parse('2024-05-22T01:30Z') });
  const { alerts } = services;
  await services.archive.loadSample();
  const { pushToken } = alerts.installs.register('phone', { ...FREE, proUntil: FAR_FUTURE });
  for (const { code } of OFFICES) alerts.installs.subscribe('phone', areaWith(code));
  for (const job of alertsJobs(services)) await job.run();
  assert.ok(alerts.checkWarnings(OFFICES.map(({ code }) => code)).activeCount > 0);
  assert.deepEqual(alerts.messagesFor(pushToken, 0).messages, []);
});

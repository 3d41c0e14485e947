import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../../core/dates.js';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';
import { tempDir } from '../../testing/tempDir.js';
import { alertMessage } from '../sample/alertFiles.js';
import { createInstalls } from './installs.js';
import { openAlertsStore } from './store.js';

const NOW = '2024-05-22T01:00Z';
const NEWS = { title: 'Version 2', body: 'Now with maps.' };
const bareRig = (t) => alertsRig(t, NOW, { countyFile: null });

test('when Pro lapses only the free messages of the oldest area go on', async (t) => {
  const rig = await alertsRig(t, NOW);
  const areas = [areaWith('OUN', undefined, '2024-03-01T00:00:00Z'), areaWith('TSA')];
  const lapsed = rig.phone(areas, { proUntil: '2024-05-22T01:00:00Z' });
  const free = rig.phone(areas, { proUntil: null });
  const pro = rig.phone(areas, { proUntil: '2024-05-22T01:00:01Z' });
  const at = rig.world.now;
  await rig.poll(['OUN', 'TSA'].map((code) => alertMessage(`NEW.K${code}.TO.W.0001`, { at })));
  await rig.alerts.sendSummaries();

  const told = (inbox) => inbox().map(({ kind, areaId }) => `${kind} ${areaId}`);
  assert.deepEqual(told(lapsed), ['warning TSA']);
  assert.deepEqual(told(free), ['warning TSA']);
  assert.deepEqual(told(pro), ['warning OUN', 'warning TSA', 'summary OUN', 'summary TSA']);
});

test('unsubscribing stops new messages and keeps the old', async (t) => {
  const rig = await bareRig(t);
  const inbox = rig.phone([areaWith('OUN')]);
  await rig.poll([alertMessage('NEW.KOUN.TO.W.0001', { at: rig.world.now })]);
  rig.alerts.installs.unsubscribe(inbox.installId, 'OUN');
  await rig.poll([alertMessage('NEW.KOUN.TO.W.0002', { at: rig.world.now })]);
  assert.equal(inbox().length, 1);
});

test('news goes once to those who opted in', async (t) => {
  const rig = await bareRig(t);
  const [reader, other] = [rig.phone([], { newsOptIn: true }), rig.phone([areaWith('OUN')])];
  assert.match(await rig.alerts.sendNews(NEWS), /^Sent to 1 phone /);
  assert.match(await rig.alerts.sendNews(NEWS), /^Sent to 0 phones /);
  assert.deepEqual([reader().map(({ title }) => title), other()], [['Version 2'], []]);
  await assert.rejects(rig.alerts.sendNews({ ...NEWS, title: ' ' }), /title must be 1 to 80/);
  await assert.rejects(rig.alerts.sendNews({ ...NEWS, body: 'x'.repeat(2001) }), /body must be/);
});

test('a cursor pages through messages of one millisecond with no loss or repeat', async (t) => {
  const rig = await bareRig(t);
  const inbox = rig.phone([], { newsOptIn: true });
  const titles = Array.from({ length: 201 }, (_, index) => `News ${index}`);
  for (const title of titles) await rig.alerts.sendNews({ ...NEWS, title });
  assert.equal(rig.alerts.messagesFor(inbox.pushToken, 0).messages.length, 100);
  assert.deepEqual(
    inbox().map(({ title }) => title),
    titles,
  );
});

test('messages go after 14 days, and installs after a year without a call', async (t) => {
  const rig = await bareRig(t);
  const [calling, silent] = [1, 2].map(() => rig.phone([areaWith('OUN')], { newsOptIn: true }));
  await rig.alerts.sendNews(NEWS);
  rig.world.now += 14 * DAY_MS - 1;
  assert.equal(calling().length, 1);
  rig.world.now += 1;
  assert.equal(calling().length, 0);

  rig.world.now += 352 * DAY_MS;
  await rig.alerts.prune();
  assert.throws(silent, { statusCode: 401 });
  assert.deepEqual(calling(), []);
  const db = openAlertsStore(rig.dataDir);
  t.after(() => db.close());
  const rowsIn = (table) => db.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
  assert.deepEqual(['messages', 'deliveries', 'areas'].map(rowsIn), [0, 0, 1]);
});

test('a full server refuses new installs and goes on serving the old', (t) => {
  const db = openAlertsStore(tempDir());
  t.after(() => db.close());
  const installs = createInstalls(db, Date.now, 1);
  const [old, settings] = [randomUUID(), { newsOptIn: false, proUntil: null }];
  const first = installs.register(old, settings);
  assert.throws(() => installs.register(randomUUID(), settings), { statusCode: 503 });
  assert.deepEqual(installs.register(old, settings), first);
});

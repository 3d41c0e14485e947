import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../core/dates.js';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';
import { tempDir } from '../../testing/tempDir.js';
import { alertMessage } from '../sample/alertFiles.js';
import { createInstalls } from './installs.js';
import { createMailbox } from './mailbox.js';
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

test('what is queued is withdrawn when its area is deleted or its switch is turned off', async (t) => {
  const rig = await bareRig(t);
  const [inbox, other] = [1, 2].map(() =>
    rig.phone([areaWith('OUN'), areaWith('TSA')], { newsOptIn: true }),
  );
  const { installs } = rig.alerts;
  const at = rig.world.now;
  const warnings = ['OUN', 'TSA'].map((code) => alertMessage(`NEW.K${code}.TO.W.0001`, { at }));
  await rig.poll(warnings);
  await rig.alerts.sendNews(NEWS);
  const queued = (phone = inbox) => phone().map(({ areaId }) => areaId ?? 'news');

  installs.unsubscribe(inbox.installId, 'OUN');
  assert.deepEqual(queued(), ['TSA', 'news']);
  installs.subscribe(inbox.installId, areaWith('TSA', ['morningOutlook']));
  assert.deepEqual(queued(), ['news']);
  installs.register(inbox.installId, { newsOptIn: false, proUntil: null });
  await rig.poll(warnings);
  assert.deepEqual([queued(), queued(other)], [[], ['OUN', 'TSA', 'news']]);

  installs.subscribe(inbox.installId, areaWith('TSA'));
  await rig.poll(warnings);
  assert.deepEqual(queued(), ['TSA']);
});

test('a cursor that this store cannot have given starts over', async (t) => {
  const rig = await bareRig(t);
  const { pushToken } = rig.phone([], { newsOptIn: true });
  await rig.alerts.sendNews(NEWS);
  const { messages, cursor } = rig.alerts.messagesFor(pushToken, Date.now() + DAY_MS);
  assert.equal(messages.length, 1);
  assert.deepEqual(rig.alerts.messagesFor(pushToken, cursor).messages, []);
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

test('a full server drops who never fetched, then who is long silent, and then refuses', (t) => {
  const db = openAlertsStore(tempDir());
  t.after(() => db.close());
  let now = 0;
  const clock = () => (now += 1);
  const installs = createInstalls(db, clock, createMailbox(db, clock), 4);
  const register = (id) => installs.register(id, { newsOptIn: false, proUntil: null });
  const sync = (id) => installs.messagesFor(register(id).pushToken, 0);
  const held = () => [...'abcdefg'].filter(installs.isRegistered).join('');

  ['a', 'b'].forEach(sync);
  now += 15 * DAY_MS;
  sync('a');
  ['c', 'd'].forEach(register);
  sync('e');
  assert.equal(held(), 'abde');
  sync('f');
  assert.equal(held(), 'abef');
  sync('g');
  assert.equal(held(), 'aefg');
  assert.throws(() => register('b'), { statusCode: 503 });
  assert.deepEqual(sync('a').messages, []);
});

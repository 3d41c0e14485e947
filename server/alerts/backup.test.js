import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { alertsRig, areaWith } from '../../testing/alertsRig.js';
import { runHailServer, startHailServer } from '../../testing/hailServer.js';
import { tempDir } from '../../testing/tempDir.js';
import { backUp, restore } from './backup.js';
import { openAlertsStore, storeFileIn } from './store.js';

async function call({ url }, method, path, secret, body) {
  const headers = { authorization: `Bearer ${secret}`, 'content-type': 'application/json' };
  return (await fetch(url + path, { method, headers, body: JSON.stringify(body) })).json();
}

test('a backup beside serve is restored after kill -9, and a phone goes on from its place', async (t) => {
  const data = tempDir();
  const file = join(tempDir(), 'alerts.backup');
  const run = (...args) => runHailServer([...args, '--data', data]);
  async function start() {
    const started = await startHailServer([], { data });
    t.after(started.stop);
    return started;
  }
  let server = await start();
  const settings = { newsOptIn: true, proUntil: null };
  const { pushToken } = await call(server, 'PUT', '/install', randomUUID(), settings);
  let cursor = 0;
  async function fetchTitles() {
    const page = await call(server, 'GET', `/messages?after=${cursor}`, pushToken);
    cursor = page.cursor;
    return page.messages.map(({ title }) => title);
  }

  await run('news', 'Before', 'The backup.');
  assert.match((await run('backup', file)).output, /Backed up 1 phone and 0 alert areas/);
  await run('news', 'After', 'The backup.');
  assert.deepEqual(await fetchTitles(), ['Before', 'After']);
  const refused = await run('restore', file);
  assert.match(refused.output, /A server is running/);
  assert.equal(refused.code, 1);

  server.child.kill('SIGKILL');
  await server.exited;
  assert.ok(statSync(`${storeFileIn(data)}-wal`).size > 0);
  assert.match((await run('restore', file)).output, /Restored 1 phone.*alerts\.db\.replaced/);
  server = await start();
  // With the clock set back, too.
  await run('news', 'Restored', 'The backup.', '--now', new Date(Date.now() - 3600e3).toJSON());
  assert.deepEqual(await fetchTitles(), ['Restored']);
  cursor = 0;
  assert.deepEqual(await fetchTitles(), ['Before', 'Restored']);
});

async function withBackup(t) {
  const rig = await alertsRig(t, '2024-05-21T22:00Z');
  const inbox = rig.phone([areaWith('OUN')]);
  const folder = tempDir();
  const file = join(folder, 'alerts.backup');
  backUp(rig.dataDir, file);
  return { rig, inbox, folder, file };
}

test('hail that comes after a restore is no rewrite of a digest that a phone has', async (t) => {
  const { rig, inbox, file } = await withBackup(t);
  const norman = { lat: 35.22, lon: -97.44, county: 'Cleveland', state: 'OK' };
  const hail = (firstId) => ({
    id: firstId,
    firstId,
    type: 'hail',
    sizeIn: 1,
    occurredAtUtc: '2024-05-21T21:30Z',
    ...norman,
  });
  rig.world.reports.push(hail('told'));
  await rig.alerts.sendDigests();
  const [before] = inbox();

  rig.restart(() => restore(rig.dataDir, file));
  rig.world.reports.push(hail('new'));
  await rig.alerts.sendDigests();
  const [after] = inbox();
  assert.notEqual(after.id, before.id);
  assert.deepEqual(
    after.reports.map(({ id }) => id),
    ['told', 'new'],
  );
});

test('a restore mends a damaged or lost store, but not under a running server', async (t) => {
  const { rig, inbox, file } = await withBackup(t);
  const store = storeFileIn(rig.dataDir);
  rmSync(store);
  assert.throws(() => restore(rig.dataDir, file), /A server is running/);
  rig.restart(() => restore(rig.dataDir, file));
  rig.restart(() => {
    writeFileSync(store, 'scrambled'.repeat(1000));
    assert.throws(() => backUp(rig.dataDir, file), /alerts\.db is damaged/);
    restore(rig.dataDir, file);
  });
  assert.deepEqual(inbox(), []);
  assert.match(restore(join(tempDir(), 'new'), file), /^Restored 1 phone and 1 alert area\.$/);
});

test('a restore refuses what is no sound backup, and changes nothing', async (t) => {
  const { rig, folder, file } = await withBackup(t);
  const data = tempDir();
  openAlertsStore(data).close();
  const before = readFileSync(storeFileIn(data));
  const sound = readFileSync(file);
  const written = (name, bytes) => {
    writeFileSync(join(folder, name), bytes);
    return join(folder, name);
  };
  const later = written('later', sound);
  new Database(later).exec('PRAGMA user_version = 99').close();

  for (const [given, cause] of [
    [join(folder, 'missing'), /missing: no such file/],
    [folder, /damaged, or holds no alerts/],
    [written('empty', ''), /damaged, or holds no alerts/],
    [written('notes', 'Call the adjuster.'), /damaged, or holds no alerts/],
    [written('cut', sound.subarray(0, sound.length / 2)), /damaged/],
    [written('torn', Buffer.from(sound).fill(7, 8192, 12_288)), /damaged/],
    [join(rig.dataDir, 'offices.db'), /holds no alerts/],
    [later, /later release/],
    [storeFileIn(data), /the store itself/],
  ]) {
    assert.throws(() => restore(data, given), cause);
  }
  assert.deepEqual(readFileSync(storeFileIn(data)), before);
});

test('a backup replaces an earlier backup and nothing else', async (t) => {
  const { rig, folder, file } = await withBackup(t);
  rig.phone([areaWith('TSA')]);
  assert.match(backUp(rig.dataDir, file), /2 phones and 2 alert areas/);
  const mistyped = join(tempDir(), 'nothing');
  for (const [dataDir, target, cause] of [
    [mistyped, file, /alerts\.db: no such file/],
    [rig.dataDir, storeFileIn(rig.dataDir), /the store itself/],
    [rig.dataDir, join(rig.dataDir, 'offices.db'), /holds no alerts/],
    [rig.dataDir, join(mistyped, 'alerts.backup'), /no such folder/],
  ]) {
    assert.throws(() => backUp(dataDir, target), cause);
  }
  assert.deepEqual([readdirSync(folder), existsSync(mistyped)], [['alerts.backup'], false]);
  assert.match(restore(tempDir(), file), /2 phones/);
});

test('a store with under half of its areas replaces a backup only with --force', async (t) => {
  const { rig, inbox, file } = await withBackup(t);
  const other = rig.phone([areaWith('TSA')]);
  backUp(rig.dataDir, file);
  rig.alerts.installs.unsubscribe(other.installId, 'TSA');
  assert.match(backUp(rig.dataDir, file), /1 alert area/);

  rig.alerts.installs.unsubscribe(inbox.installId, 'OUN');
  const good = readFileSync(file);
  assert.throws(() => backUp(rig.dataDir, file), /has 1 alert area, and .* has 0\..*--force/);
  assert.deepEqual(readFileSync(file), good);
  const { output } = await runHailServer(['backup', file, '--force', '--data', rig.dataDir]);
  assert.match(output, /Backed up 2 phones and 0 alert areas/);
});

test('no restore overwrites what an earlier one set aside', async (t) => {
  const { rig, file } = await withBackup(t);
  rig.phone([areaWith('TSA')]);
  rig.restart(() => {
    assert.match(restore(rig.dataDir, file), /alerts\.db\.replaced\.$/);
    assert.match(restore(rig.dataDir, file), /alerts\.db\.replaced-2\.$/);
    const original = `${storeFileIn(rig.dataDir)}.replaced`;
    assert.match(restore(rig.dataDir, original), /^Restored 2 phones.*replaced-3\.$/);
  });
});

import assert from 'node:assert/strict';
import { closeSync, openSync, statSync, writeFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { archiveTest, fileOf, nationwideReports } from '../../testing/archiveTest.js';
import { runHailServer, spawnHailServer } from '../../testing/hailServer.js';
import { NORMAN, nceiCsv, nceiFileName } from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { explain } from '../errors.js';
import { openArchiveDatabase } from './store/schema.js';
import { changeArchive } from './store/writer.js';

const GOOD = [nceiFileName(2023, '20240101'), nceiCsv([{ time: '2023-05-03T22:00Z', sizeIn: 2 }])];

test('kill -9 in mid-import leaves the last good data, and the next import lands', async (t) => {
  const { load, history, services, get } = await archiveTest(t);
  await load(...GOOD);
  const before = await history();
  // More than SQLite's cache holds, so that pages reach the log long before the commit.
  const comment = 'x'.repeat(600);
  const reports = nationwideReports(2023, 30_000).map((report) => ({ ...report, comment }));
  const command = [
    'import',
    fileOf(nceiFileName(2023), nceiCsv(reports)),
    '--data',
    services.dataDir,
  ];
  const logSize = () => statSync(join(services.dataDir, 'archive.db-wal')).size;
  const sizeAtRest = logSize();

  const { child, exited } = spawnHailServer(command);
  while (logSize() <= sizeAtRest && child.exitCode === null) await sleep(1);
  child.kill('SIGKILL');
  await exited;
  assert.equal(child.signalCode, 'SIGKILL');
  assert.deepEqual(await history(), before);
  const restarted = await archiveTest(t, { data: services.dataDir });
  assert.deepEqual(await restarted.history(), before);

  assert.equal((await runHailServer(command)).code, 0);
  assert.equal((await get('/reports')).reports.length, 30_000);
  assert.deepEqual((await history()).rows, []);
});

test('a full disk is named, and loses nothing', async (t) => {
  const { load, history, services } = await archiveTest(t);
  await load(...GOOD);
  const before = await history();
  const reports = nationwideReports(2023, 500).map((report, index) => ({
    ...report,
    id: `new-${index}`,
    preliminary: false,
    sizeIn: null,
  }));
  const fillUp = (archive) => {
    archive.db.pragma('max_page_count = 1');
    archive.reports.replace([before.rows[0].reports[0].id], reports);
  };
  assert.throws(
    () => changeArchive(services.dataDir, 0, fillUp),
    (error) => /The disk is full/.test(explain(error)),
  );
  assert.deepEqual(await history(), before);
});

test('a file that is no database stops the server with its name and the remedy', async () => {
  const data = tempDir();
  writeFileSync(join(data, 'archive.db'), 'scrambled'.repeat(1000));
  const { code, output } = await runHailServer(['serve', '--port', '0', '--data', data]);
  assert.equal(code, 1);
  assert.match(output, /archive\.db is damaged.*Move it away/);
});

test('a damaged page gives a 503, never an empty history', async (t) => {
  const data = tempDir();
  await runHailServer(['import', fileOf(...GOOD), '--data', data]);
  const db = openArchiveDatabase(data);
  const page = db
    .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'reports'")
    .pluck()
    .get();
  const pageSize = db.pragma('page_size', { simple: true });
  db.close();
  const file = openSync(db.name, 'r+');
  writeSync(file, Buffer.alloc(pageSize, 0xff), 0, pageSize, (page - 1) * pageSize);
  closeSync(file);

  const { app, services } = await archiveTest(t, { data });
  const reply = await app.inject(`/history?lat=${NORMAN.lat}&lon=${NORMAN.lon}`);
  assert.equal(reply.statusCode, 503);
  assert.match(services.lines.at(-1), /archive\.db is damaged/);
  const reports = await app.inject('/reports');
  assert.equal(reports.statusCode, 503);
});

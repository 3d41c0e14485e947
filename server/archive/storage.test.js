import assert from 'node:assert/strict';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '../../core/dates.js';
import { archiveTest, fileOf, nationwideReports } from '../../testing/archiveTest.js';
import { runHailServer, spawnHailServer } from '../../testing/hailServer.js';
import { scrambleTable } from '../../testing/scrambleTable.js';
import { NORMAN, nceiCsv, nceiFileName, writeNceiFolder } from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { explain } from '../errors.js';
import { archiveFile } from './store/schema.js';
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

const READY_AT = '2015-09-01T18:00Z';
const HISTORY = `/history?lat=${NORMAN.lat}&lon=${NORMAN.lon}`;

/** A folder with no gap, and a way to scramble the page that its reports are on. */
async function readyFolder() {
  const data = tempDir();
  const storms = writeNceiFolder([{ time: '2015-08-03T22:00Z', sizeIn: 2 }]);
  await runHailServer(['import', storms, '--data', data]);
  return { data, damage: () => scrambleTable(archiveFile(data), 'reports') };
}

test('a damaged page gives a 503, never an empty history, and is not ready from the start', async (t) => {
  const { data, damage } = await readyFolder();
  damage();
  const { app, services } = await archiveTest(t, { data, now: READY_AT });
  for (const url of ['/ready', HISTORY, '/reports']) {
    assert.equal((await app.inject(url)).statusCode, 503);
    assert.match(services.lines.pop(), /archive\.db is damaged/);
  }
});

for (const [sign, meet] of Object.entries({
  'a history meets it': (app) => app.inject(HISTORY),
  'a search of reports meets it': (app) => app.inject('/reports'),
  'an hour has passed': async (app, t) => {
    const anHourOn = Date.now() + HOUR_MS;
    t.mock.method(Date, 'now', () => anHourOn);
    while ((await app.inject('/ready')).statusCode === 200)
      await sleep(20, null, { signal: t.signal });
  },
})) {
  test(`later damage ends readiness once ${sign}`, { timeout: 60_000 }, async (t) => {
    const { data, damage } = await readyFolder();
    const { app } = await archiveTest(t, { data, now: READY_AT });
    const status = async () => (await app.inject('/ready')).statusCode;
    assert.equal(await status(), 200);
    damage();
    assert.equal(await status(), 200, 'the file is not read at each request');
    await meet(app, t);
    assert.equal(await status(), 503);
  });
}

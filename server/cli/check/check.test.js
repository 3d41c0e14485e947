import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { DAY_MS, HOUR_MS } from '../../../core/dates.js';
import { countyFileReplies } from '../../../testing/alertFiles.js';
import { fileOf, nationwideReports } from '../../../testing/archiveTest.js';
import { startFakeAgency } from '../../../testing/fakeAgency.js';
import { runHailServer } from '../../../testing/hailServer.js';
import { meshDayReplies, meshReply } from '../../../testing/meshFiles.js';
import { releasedDataDir } from '../../../testing/releasedData.js';
import { scrambleTable } from '../../../testing/scrambleTable.js';
import {
  NCEI_PATH,
  NORMAN,
  lsrReplies,
  nceiCsv,
  nceiFileName,
  nceiIndex,
} from '../../../testing/stormFiles.js';
import { addrfeatPath, addrfeatZip } from '../../../testing/streetFiles.js';
import { tempDir } from '../../../testing/tempDir.js';
import {
  bulletinReplies,
  forecastReplies,
  outlookReplies,
  radarReplies,
} from '../../../testing/weatherFiles.js';
import { failWith } from '../../../testing/weatherRig.js';
import { hourFile } from '../../mesh/source.js';
import { WARNINGS_PATH, alertsReply } from '../../sample/alertFiles.js';
import { radarPicture } from '../../sample/weatherFiles.js';
import { FEEDS } from './feeds.js';
import { check } from './index.js';

const TIME = '2024-05-21T20:00Z';
const NOW = Date.parse(TIME);

const YEAR = nceiFileName(2023);
const WITH_LINE_BREAKS = nationwideReports(2023, 1000).map((report) => ({
  ...report,
  comment: 'Trees "down".\n'.repeat(20),
}));
const WORKING = {
  [NCEI_PATH]: nceiIndex([YEAR]),
  // It never ends, so a check that wanted all of it would fail.
  [NCEI_PATH + YEAR]: (request, response) =>
    response.write(gzipSync(nceiCsv(WITH_LINE_BREAKS), { level: 0 })),
  ...lsrReplies([{ time: '2024-05-20T22:00Z', sizeIn: 1 }]),
  ...meshDayReplies(['2024-05-19']),
  ...meshReply(hourFile(NOW - HOUR_MS)),
  [addrfeatPath('13037')]: addrfeatZip(),
  [WARNINGS_PATH]: alertsReply([]),
  ...countyFileReplies(),
  ...forecastReplies(NORMAN, NOW),
  ...bulletinReplies(NOW - 8 * HOUR_MS, { source: 'noaa-nbm-grib2-pds.s3.amazonaws.com' }),
  ...outlookReplies('2024-05-21'),
  ...radarReplies(radarPicture([{ ...NORMAN, index: 170, radius: 5 }]), { from: NOW, to: NOW }),
};

const always = (reply) => new Proxy({}, { get: () => reply });

async function agencies(t, replies, headers = { date: new Date(NOW).toUTCString() }) {
  const fakeAgency = await startFakeAgency(replies, headers);
  t.after(fakeAgency.close);
  return fakeAgency.url;
}

/** The lines of the checks that failed. */
async function failuresOf({ upstream, dataDir = tempDir(), now = NOW, patienceMs }) {
  const lines = [];
  const log = { info: (line) => lines.push(line) };
  const options = { upstream, offline: !upstream, now };
  const error = await check({ dataDir, log }, options, patienceMs).catch((thrown) => thrown);
  const failures = lines.filter((line) => line.includes('FAILED'));
  const summary = `${failures.length} of ${lines.length} checks failed.`;
  assert.equal(error?.message, failures.length ? summary : undefined);
  return failures;
}

const contentsOf = (folder) =>
  readdirSync(folder).map((name) => [name, readFileSync(join(folder, name))]);

test('with all well it says so a line each, and changes nothing, not even an old format', async (t) => {
  const [data, TMPDIR] = [releasedDataDir('0.2.0'), tempDir()];
  const before = contentsOf(data);
  const args = ['--data', data, '--now', TIME, '--upstream', await agencies(t, WORKING)];
  const { code, output } = await runHailServer(['check', ...args], { env: { TMPDIR } });
  assert.equal(code, 0, output);
  assert.equal(output.match(/: working$/gm).length, FEEDS.length);
  assert.equal(output.match(/\.db: sound$/gm).length, before.length);
  assert.match(output, /^Clock: agrees.*\nDisk: [\d.]+ GB free/m);
  assert.deepEqual([contentsOf(data), readdirSync(TMPDIR)], [before, []]);
});

for (const [what, reply, cause, patienceMs] of [
  ['refuse', failWith(403), /answered 403/],
  ['hang', () => {}, /no whole answer came in 0.5 s/, 500],
  ['answer 200 with a web page', '<html>Sign in</html>', /web page|than JSON|lists no/],
]) {
  test(`agencies that ${what} are each named, with what users will lack`, async (t) => {
    const dataDir = join(tempDir(), 'new');
    const upstream = await agencies(t, always(reply));
    const failures = await failuresOf({ upstream, dataDir, patienceMs });
    assert.equal(failures.length, FEEDS.length);
    for (const line of failures) {
      assert.match(line, cause);
      assert.match(line, /\. Users will lack /);
    }
    assert.ok(!existsSync(dataDir));
  });
}

test('files that their readers refuse fail alone', async (t) => {
  const upstream = await agencies(t, {
    ...WORKING,
    [NCEI_PATH + YEAR]: gzipSync(nceiCsv(WITH_LINE_BREAKS).replace('BEGIN_LAT', 'START_LAT')),
    ...meshReply({ ...hourFile(NOW), parameter: 99 }),
    ...outlookReplies('2024-05-15'),
  });
  const failures = await failuresOf({ upstream });
  assert.match(
    failures.join('\n'),
    /^Final .*lacks BEGIN_LAT.*\nRadar hail, by the hour.*209\.3\.99.*\nOutlooks.*$/,
  );
});

test("a wrong clock is named, and a reply's time in a cache is allowed for", async (t) => {
  const cached = { date: new Date(NOW - HOUR_MS).toUTCString(), age: 3600 };
  const upstream = await agencies(t, {}, cached);
  const lastAt = async (now) => (await failuresOf({ upstream, now })).at(-1);
  assert.match(await lastAt(NOW + 2 * DAY_MS), /^Clock: FAILED: it is 2,880 minutes ahead/);
  assert.doesNotMatch(await lastAt(NOW), /^Clock/);
});

test('each database that is damaged or too new is named and left alone, and the exit says so', async () => {
  const data = releasedDataDir('0.2.0');
  scrambleTable(join(data, 'archive.db'), 'reports');
  writeFileSync(join(data, 'streets.db'), 'scrambled'.repeat(1000));
  new Database(join(data, 'alerts.db')).exec('PRAGMA user_version = 99').close();
  const before = contentsOf(data);
  const { code, output } = await runHailServer(['check', '--data', data]);
  assert.match(output, /^archive\.db: FAILED: .*is damaged.*\nmesh\.db: sound/m);
  assert.match(output, /^streets\.db: FAILED: .*is damaged.*\nalerts\.db: FAILED: .*format 99/m);
  assert.match(output, /3 of \d+ checks failed/);
  assert.deepEqual([code, contentsOf(data)], [1, before]);
});

test('a disk that is nearly full fails, and so does a folder that cannot be made', async (t) => {
  const [unwritable] = await failuresOf({ dataDir: join(fileOf('notes', ''), 'data') });
  assert.match(unwritable, /^Disk: FAILED: .*notes can't be written to/);
  t.mock.method(files, 'statfs', async () => ({ bavail: 100_000, bsize: 4096 }));
  syncBuiltinESMExports();
  t.after(syncBuiltinESMExports);
  assert.match((await failuresOf({}))[0], /^Disk: FAILED: 0\.4 GB free.*needs 1 GB/);
});

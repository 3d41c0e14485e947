import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS, addDays } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { runHailServer, startHailServer } from '../../testing/hailServer.js';
import {
  hailCore,
  meshDayReplies,
  meshMessage,
  meshPath,
  meshReply,
} from '../../testing/meshFiles.js';
import { meshRig } from '../../testing/meshRig.js';
import { lsrReplies, nceiReplies } from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { failWith } from '../../testing/weatherRig.js';
import { dayFile, gridUrl, hourFile } from './source.js';

const PIN = { lat: 35.225, lon: -97.445 };
const ELSEWHERE = { lat: 36.155, lon: -95.995 };
const may = (day) => `2024-05-${day}`;
const at = (day, time) => Date.parse(`${may(day)}T${time}Z`);
const pathOn = (day) => meshPath(dayFile(may(day)));
const storm = (point, inches) => hailCore({ ...point, inches });
const hour = (day, time, patches) => meshReply({ ...hourFile(at(day, time)), patches });
const gapsAfterFirst = ({ gaps }) => gaps.slice(1).map(({ from, to }) => [from, to]);

test("storm day D is NOAA's file of 12Z on the day after", () => {
  assert.equal(
    gridUrl(dayFile('2024-05-31')),
    'https://noaa-mrms-pds.s3.amazonaws.com/CONUS/MESH_Max_1440min_00.50/20240601/MRMS_MESH_Max_1440min_00.50_20240601-120000.grib2.gz',
  );
});

test('the backfill goes newest first, and a missing or bad file is a gap until it is mended', async (t) => {
  const replies = {
    ...meshDayReplies([12, 13, 15, 17, 20].map(may)),
    [pathOn(18)]: '<html>Moved</html>',
    [pathOn(16)]: meshDayReplies([may(17)])[pathOn(17)],
    [pathOn(14)]: meshDayReplies([may(14)])[pathOn(14)].subarray(0, 40),
  };
  const rig = await meshRig(t, '2024-05-21T18:00Z', { replies, radarSince: may(13) });
  const running = rig.mesh.backfill();
  assert.deepEqual(rig.mesh.coverage().loading, { daysLoaded: 0, daysTotal: 8 });
  await running;
  assert.deepEqual(gapsAfterFirst(rig.mesh.coverage()), [
    [may(14), may(14)],
    [may(16), may(16)],
    [may(18), may(19)],
    [may(21), may(21)],
  ]);
  assert.equal(rig.mesh.coverage().gaps[0].to, may(12));
  assert.equal(rig.mesh.coverage().loading, null);
  const said = [
    /days to fetch: 8, about 4 MB/,
    /\[1\/8\] Radar hail 2024-05-20/,
    /20240519-120000.grib2.gz was refused: it is not a GRIB file/,
    /20240517-120000.* holds the 1440 minutes up to 2024-05-18T12:00Z/,
    /20240515-120000.* cut short/,
    /days held: 4 of 8/,
  ];
  assert.equal(rig.lines.length, said.length);
  said.forEach((pattern, index) => assert.match(rig.lines[index], pattern));

  rig.asked();
  Object.assign(replies, meshDayReplies([18, 19].map(may)));
  await rig.mesh.backfill();
  assert.deepEqual(rig.asked().sort(), ['0515-1200', '0517-1200', '0519-1200', '0520-1200']);
  assert.match(rig.lines.at(-1), /days held: 6 of 8/);
});

test('one failing file keeps back no other, and a failing source is not asked on and on', async (t) => {
  const failing = Array.from({ length: 40 }, (_, back) => addDays(may(18), -back));
  const replies = {
    ...Object.fromEntries(
      [may(20), ...failing].map((day) => [meshPath(dayFile(day)), failWith(403)]),
    ),
    ...meshDayReplies([may(19)]),
  };
  const rig = await meshRig(t, '2024-05-21T18:00Z', { replies });
  await assert.rejects(rig.mesh.backfill(), /answered 403/);
  assert.equal(rig.mesh.coverage().through, may(19));
  assert.ok(rig.asked().length < 20);
});

test('the running day grows from the hours inside it, until its own file replaces it', async (t) => {
  const replies = {
    ...hour(21, '12:40', storm(PIN, 4)),
    ...hour(21, '13:00', storm(PIN, 1)),
    ...hour(21, '14:00', storm(ELSEWHERE, 2)),
    ...hour(21, '14:12', storm(PIN, 0.75)),
  };
  const rig = await meshRig(t, '2024-05-21T12:45Z', { replies, radarSince: may(21) });
  const updateAt = async (day, time) => {
    rig.now = at(day, time);
    await rig.mesh.updateRunningDay();
    return rig.mesh.historyAt(PIN);
  };
  const soFar = (inches, preliminary = true) => [
    { stormDay: may(21), atPin: inches, max1: inches, preliminary },
  ];
  const before = { from: FIRST_RADAR_DAY, to: may(20) };

  // The file of 12:40 holds 20 minutes of the day before.
  assert.deepEqual((await updateAt(21, '12:45')).gaps, [{ ...before, to: may(21) }]);
  assert.deepEqual(rig.asked(), []);

  const afternoon = await updateAt(21, '14:21');
  assert.deepEqual([afternoon.days, afternoon.gaps], [soFar(1), [before]]);
  assert.equal(rig.mesh.historyAt(ELSEWHERE).days[0].atPin, 2);
  assert.equal(rig.mesh.newestAt(), at(21, '14:12'));
  const tile = await rig.get(`/radar/hail?day=${may(21)}&z=0&x=0&y=0`);
  assert.equal(tile.headers['cache-control'], 'public, max-age=60');

  rig.asked();
  Object.assign(replies, hour(21, '14:24', storm(PIN, 1.5)));
  assert.deepEqual((await updateAt(21, '14:25')).days, soFar(1.5));
  assert.deepEqual(rig.asked(), ['0521-1424']);

  // Once the source falls silent, what was seen stays, and the day is no proof of calm.
  const silent = await updateAt(21, '15:00');
  assert.deepEqual([silent.days, silent.gaps], [soFar(1.5), [{ ...before, to: may(21) }]]);

  Object.assign(replies, meshReply({ ...dayFile(may(21)), patches: storm(PIN, 1.25) }));
  const next = await updateAt(22, '12:05');
  assert.deepEqual([next.days, gapsAfterFirst(next)], [soFar(1.25, false), [[may(22), may(22)]]]);
  assert.deepEqual(rig.mesh.historyAt(ELSEWHERE).days, []);
  const late = meshMessage({ ...hourFile(at(21, '20:00')), background: -3 });
  assert.match(await rig.importBytes(late), /final already/);
  assert.deepEqual(rig.mesh.historyAt(PIN), next);
});

test('a running day names the times that it lacks, and fills them from any file that helps', async (t) => {
  const replies = Object.assign(
    {},
    ...['13:00', '13:58', '16:00', '16:10'].map((time) => hour(21, time)),
  );
  const rig = await meshRig(t, '2024-05-21T16:11Z', { replies, radarSince: may(21) });
  await rig.mesh.updateRunningDay();
  const lacking = [{ from: '2024-05-21T13:58:00.000Z', to: '2024-05-21T15:00:00.000Z' }];
  assert.deepEqual(rig.mesh.day(may(21)), { stormDay: may(21), preliminary: true, lacking });
  assert.equal(rig.mesh.coverage().gaps.at(-1).to, may(21));

  rig.asked();
  await rig.mesh.updateRunningDay();
  assert.deepEqual(
    rig.asked().filter((time) => time < '0521-1540'),
    [],
  );

  Object.assign(replies, hour(21, '14:58'), hour(21, '15:58'), hour(21, '17:10'));
  rig.now += 60 * MINUTE_MS;
  await rig.mesh.updateRunningDay();
  assert.deepEqual(rig.mesh.day(may(21)).lacking, []);
  assert.equal(rig.mesh.coverage().gaps.at(-1).to, may(20));
});

test('a day whose own file is missing stays preliminary, from its hours', async (t) => {
  const replies = { ...hour(20, '23:00', storm(PIN, 1)) };
  const rig = await meshRig(t, '2024-05-21T12:30Z', { replies });
  await rig.mesh.updateRunningDay();
  const { days, gaps } = rig.mesh.historyAt(PIN);
  assert.deepEqual(days, [{ stormDay: may(20), atPin: 1, max1: 1, preliminary: true }]);
  assert.deepEqual(gaps, [{ from: FIRST_RADAR_DAY, to: may(21) }]);
});

async function mirror(t, replies) {
  const fakeAgency = await startFakeAgency({
    ...nceiReplies([{ time: '2024-01-05T20:00Z' }], { firstYear: 2024 }),
    ...lsrReplies([]),
    ...replies,
  });
  t.after(fakeAgency.close);
  const args = ['--upstream', fakeAgency.url, '--now', '2024-05-21T12:30Z'];
  const gridsAsked = () => fakeAgency.requests.filter((path) => path.includes('mrms'));
  return { fakeAgency, args, gridsAsked };
}

test('the backfill waits for the reports, and resumes after kill -9 with whole days', async (t) => {
  const files = meshDayReplies([16, 17, 18, 19, 20].map(may));
  const { fakeAgency, args, gridsAsked } = await mirror(t, { ...files, [pathOn(17)]: () => {} });
  const data = tempDir();
  const options = [...args, '--radar-since', may(16)];
  const server = await startHailServer(options, { data });
  t.after(() => server.child.kill('SIGKILL'));
  let radar;
  do ({ radar } = await (await fetch(`${server.url}/health`)).json());
  while (radar.loading?.daysLoaded !== 3 && (await pause(50, true)));
  server.child.kill('SIGKILL');
  await server.exited;
  assert.deepEqual([radar.loading.daysTotal, radar.gaps[0].to], [5, may(17)]);
  assert.ok(server.output.indexOf('NCEI 2024') < server.output.indexOf('days to fetch'));
  assert.match(server.output, /NCEI 2024/);

  Object.assign(fakeAgency.replies, files);
  fakeAgency.requests.length = 0;
  const { code, output } = await runHailServer(['sync', '--data', data, ...options]);
  assert.equal(code, 0, output);
  assert.match(output, /days held: 5 of 5\.\n/);
  assert.deepEqual(gridsAsked().sort(), [pathOn(16), pathOn(17)]);
});

test('sync against a mirror with no radar files succeeds, and "off" asks for none', async (t) => {
  const { args, gridsAsked } = await mirror(t);
  const sync = (...more) => runHailServer(['sync', '--data', tempDir(), ...args, ...more]);
  assert.equal((await sync('--radar-since', 'off')).code, 0);
  assert.deepEqual(gridsAsked(), []);
  const { code, output } = await sync();
  assert.equal(code, 0, output);
  assert.match(output, /days to fetch: 1,315, about 592 MB[^]*days held: 0 of 1,315/);
  assert.match(
    (await sync('--radar-since', '2024')).output,
    /Give a date like 2024-01-01, or "off"/,
  );
});

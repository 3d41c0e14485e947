import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, addDays } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { runHailServer, startHailServer } from '../../testing/hailServer.js';
import {
  hailCore,
  meshDayReplies,
  meshListing,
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
const daysAsked = ({ fakeAgency }) =>
  fakeAgency.requests.filter((path) => /1440min.*gz$/.test(path));
const daysBack = (last, length) => Array.from({ length }, (_, back) => addDays(last, -back));
const answering = (reply, stormDays) =>
  Object.fromEntries(stormDays.map((stormDay) => [meshPath(dayFile(stormDay)), reply]));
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
    /days to fetch: 8, about 4 to 8 MB/,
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
  assert.deepEqual(daysAsked(rig).sort(), [14, 16, 18, 19].map(pathOn));
  assert.match(rig.lines.at(-1), /days held: 6 of 8/);
});

test('refused days, however many in a row, keep back no older one', async (t) => {
  const [newest, failing, ...older] = daysBack(may(20), 60);
  const served = [older[40], older.at(-1)];
  const replies = {
    ...answering(failWith(403), [newest, ...older]),
    ...answering(failWith(500), [failing]),
    ...meshDayReplies(served),
  };
  const rig = await meshRig(t, '2024-05-21T18:00Z', { replies, radarSince: older.at(-1) });
  await assert.rejects(rig.mesh.backfill(), /answered 500/);
  for (const stormDay of served) assert.equal(rig.mesh.day(stormDay).preliminary, false);
  Object.assign(replies, meshDayReplies([failing]));
  await rig.mesh.sync();
  assert.match(rig.lines.at(-1), /days held: 3 of 60/);
});

for (const [outage, reply] of Object.entries({
  'answered 403': failWith(403),
  'answered 503': failWith(503),
  'sent a web page': '<html>Sign in</html>',
})) {
  test(`a source that has ${outage} for everything is not asked on and on`, async (t) => {
    const world = { reply };
    const replies = new Proxy(meshDayReplies([may(20)]), {
      get: (files, path) => world.reply ?? files[path],
    });
    const rig = await meshRig(t, '2024-05-21T18:00Z', { replies, radarSince: '2024-01-01' });
    await assert.rejects(rig.mesh.backfill(), new RegExp(outage));
    assert.ok(rig.asked().length <= 20);
    world.reply = undefined;
    await rig.mesh.updateRunningDay();
    assert.equal(rig.mesh.coverage().through, may(20));
  });
}

/** The hourly files of May 10, each `offMs` after the even hour, with a storm in the eleventh. */
function hoursOfMay10({ offMs = 0, without = [] } = {}) {
  const hours = Array.from({ length: 24 }, (_, index) => index + 1);
  const files = hours
    .filter((count) => !without.includes(count))
    .map((count) => ({
      ...hourFile(at(10, '12:00') + count * HOUR_MS + offMs),
      patches: count === 11 ? storm(PIN, 1.5) : [],
    }));
  return Object.assign({}, ...files.map((file) => meshReply(file)));
}
const ALL_BUT_THE_STORM = Array.from({ length: 24 }, (_, index) => index + 1).toSpliced(9, 3);

async function backfilledMay10(t, replies) {
  Object.assign(replies, meshDayReplies([may(11), may(12)]));
  const rig = await meshRig(t, '2024-05-13T12:30Z', { replies, radarSince: may(10) });
  await rig.mesh.backfill();
  return rig;
}

test('a past day with no file of its own is made from its hours, and names those it lacks', async (t) => {
  const replies = {
    ...hoursOfMay10({ without: [3, 4] }),
    'noaa-mrms-pds.s3.amazonaws.com/': failWith(503),
  };
  const rig = await backfilledMay10(t, replies);
  const { days, gaps, partial } = rig.mesh.historyAt(PIN);
  const lacking = [{ from: '2024-05-10T14:00:00.000Z', to: '2024-05-10T16:00:00.000Z' }];
  assert.deepEqual(days, [{ stormDay: may(10), atPin: 1.5, max1: 1.5, preliminary: true }]);
  assert.deepEqual([gaps[0].to, partial], [may(10), [{ stormDay: may(10), lacking }]]);
  assert.deepEqual((await rig.get('/health')).json().radar.partial, partial);

  rig.asked();
  Object.assign(replies, hour(10, '15:00'), hour(10, '16:00'));
  await rig.mesh.backfill();
  assert.deepEqual(rig.asked(), ['0511-1200', '0510-1500', '0510-1600']);
  const mended = rig.mesh.historyAt(PIN);
  assert.deepEqual([mended.days, mended.gaps[0].to, mended.partial], [days, may('09'), []]);
});

test("a day's file that is stamped off 12Z is found by the listing, which is asked last", async (t) => {
  const files = {
    ...meshReply({ endsAt: at(11, '11:30') }),
    ...meshReply({ endsAt: at(11, '12:02:39'), patches: storm(PIN, 2) }),
  };
  const rig = await backfilledMay10(t, { ...files, ...meshListing(files) });
  assert.deepEqual(rig.mesh.historyAt(PIN).days.map(Object.values), [[may(10), 2, 2, false]]);
  assert.deepEqual(rig.asked().slice(-4), ['0511-1100', '0511-1200', 'listing', '0511-1202']);
});

test('so are hours that are stamped some seconds off, which leave no slivers between them', async (t) => {
  const files = {
    ...hoursOfMay10({ offMs: 39_000, without: ALL_BUT_THE_STORM }),
    ...hour(10, '22:30'),
    ...hour(11, '00:59:58'),
  };
  const rig = await backfilledMay10(t, { ...files, ...meshListing(files) });
  assert.equal(rig.mesh.historyAt(PIN).days[0].atPin, 1.5);
  assert.deepEqual(rig.mesh.day(may(10)).lacking, [
    { from: '2024-05-10T12:00:00.000Z', to: '2024-05-10T21:00:00.000Z' },
    { from: '2024-05-11T01:00:00.000Z', to: '2024-05-11T12:00:00.000Z' },
  ]);
  assert.ok(!rig.asked().includes('0510-2230'));
});

test('days that were asked for by a clock that ran ahead are a gap, and are fetched when they come', async (t) => {
  const replies = {};
  const rig = await meshRig(t, '2024-05-22T14:05Z', { replies, radarSince: may(21) });
  await rig.mesh.sync();
  assert.deepEqual(rig.mesh.coverage().gaps, [{ from: FIRST_RADAR_DAY, to: may(22) }]);
  rig.now -= DAY_MS;
  Object.assign(replies, hour(21, '13:00'), hour(21, '14:00'));
  await rig.mesh.updateRunningDay();
  assert.equal(rig.mesh.newestAt(), at(21, '14:00'));
});

test('the running day grows from the hours inside it, and its own file erases none of them', async (t) => {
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
  assert.deepEqual([next.days, gapsAfterFirst(next)], [soFar(1.5, false), [[may(22), may(22)]]]);
  assert.equal(rig.mesh.historyAt(ELSEWHERE).days[0].atPin, 2);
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
  assert.match(output, /days to fetch: 1,315, about 0.6 to 1.2 GB[^]*days held: 0 of 1,315/);
  assert.ok(gridsAsked().length < 2200);
  assert.match(
    (await sync('--radar-since', '2024')).output,
    /Give a date like 2024-01-01, or "off"/,
  );
});

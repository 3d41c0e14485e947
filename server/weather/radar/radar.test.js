import assert from 'node:assert/strict';
import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../../core/dates.js';
import { RADAR_LIST_PATH, radarPath, radarReplies } from '../../../testing/weatherFiles.js';
import { failWith, weatherRig } from '../../../testing/weatherRig.js';
import { radarPicture } from '../../sample/weatherFiles.js';
import { FRAME_MS } from './mosaic.js';

const at = (clock) => Date.parse(`2024-05-21T${clock}Z`);
const NOW = at('20:02');
const PICTURE = radarPicture([{ lat: 35.22, lon: -97.44, index: 180, radius: 40 }]);
const today = (changes) =>
  radarReplies(PICTURE, { from: at('12:00'), to: at('20:00'), ...changes });
const tileUrl = (time, x = 29) => `/radar?t=${new Date(time).toISOString()}&z=7&x=${x}&y=50`;

async function listed({ get }, query = '') {
  const { frames } = (await get(`/radar/frames${query}`)).json();
  const clocks = (some) => some.map(({ time }) => time.slice(11, 16));
  const all = clocks(frames);
  return [all.length, all[0], all.at(-1), clocks(frames.filter((frame) => !frame.available))];
}

test('tiles asked for together, later, or after a restart share one download', async (t) => {
  const rig = await weatherRig(t, NOW, today());
  const replies = await Promise.all([26, 27, 28, 29].map((x) => rig.get(tileUrl(at('19:30'), x))));
  assert.deepEqual(
    replies.map((reply) => reply.headers['content-type']),
    Array(4).fill('image/png'),
  );
  assert.notDeepEqual(replies[3].rawPayload, replies[0].rawPayload);
  for (const time of ['2024-05-21T19:34:59Z', '2024-05-21T14:30-05:00', '2024-05-21T21:30+02:00']) {
    const reply = await rig.get(`/radar?t=${time}&z=7&x=29&y=50`);
    assert.deepEqual(reply.rawPayload, replies[3].rawPayload, time);
  }
  assert.equal(rig.asked('n0q_'), 1);

  const restarted = await weatherRig(t, NOW, {}, { dataDir: rig.dataDir });
  assert.deepEqual((await restarted.get(tileUrl(at('19:30')))).rawPayload, replies[3].rawPayload);
});

test('a frame that is damaged on disk is fetched again', async (t) => {
  const rig = await weatherRig(t, NOW, today());
  const before = await rig.get(tileUrl(NOW));
  const dir = join(rig.dataDir, 'radar');
  truncateSync(join(dir, readdirSync(dir)[0]), 100);
  assert.deepEqual((await rig.get(tileUrl(NOW))).rawPayload, before.rawPayload);
  assert.equal(rig.asked('n0q_'), 2);
});

test('a missing frame is a 404 that nobody keeps, and is looked for again after a minute', async (t) => {
  const rig = await weatherRig(t, NOW, {});
  for (const url of [tileUrl(at('20:00')), '/radar/frame?t=2024-05-21T20:00Z']) {
    const reply = await rig.get(url);
    assert.deepEqual([reply.statusCode, reply.headers['cache-control']], [404, 'no-store']);
  }
  assert.equal(rig.asked('n0q_'), 1);
  Object.assign(rig.fakeAgency.replies, today());
  rig.now += MINUTE_MS + 1;
  assert.deepEqual((await rig.get('/radar/frame?t=2024-05-21T20:00Z')).json(), { ready: true });
});

test('a picture that is not a whole national frame is never a tile', async (t) => {
  const rig = await weatherRig(t, NOW, {});
  const bad = [
    ['<html>Busy</html>', /not a PNG/],
    [radarPicture([], { width: 256, height: 256 }), /256 x 256, not 12200 x 5400/],
    [PICTURE.subarray(0, 20_000), /cut short/],
    [radarPicture([]), /blank/],
  ];
  for (const [number, [picture, reason]] of bad.entries()) {
    const time = at('19:00') + number * FRAME_MS;
    rig.fakeAgency.replies[radarPath(time)] = picture;
    assert.equal((await rig.get(tileUrl(time))).statusCode, 404);
    assert.match(rig.lines.at(-1), reason);
  }
  assert.deepEqual(readdirSync(join(rig.dataDir, 'radar')), []);
});

test('a source that fails is a 503, for tiles and for the list', async (t) => {
  const rig = await weatherRig(t, NOW, { [radarPath(at('20:00'))]: failWith(502) });
  assert.equal((await rig.get(tileUrl(NOW))).statusCode, 503);
  for (const list of [failWith(500), '<html></html>', { error: 'No scans' }]) {
    rig.fakeAgency.replies[RADAR_LIST_PATH] = list;
    assert.equal((await rig.get('/radar/frames')).statusCode, 503);
  }
});

test('the live list is the two hours up to the newest frame, with gaps marked', async (t) => {
  const rig = await weatherRig(t, NOW, today({ to: at('19:55'), without: [at('19:00')] }));
  assert.deepEqual(await listed(rig), [25, '17:55', '19:55', ['19:00']]);
  await listed(rig);
  assert.equal(rig.asked('json/radar'), 1);
});

test('when frames stop coming, the live list says so instead of standing still', async (t) => {
  const rig = await weatherRig(t, NOW, today({ to: at('19:30') }));
  assert.deepEqual(await listed(rig), [25, '17:45', '19:45', ['19:35', '19:40', '19:45']]);
});

test('a replay is an hour either side, and for a new report ends at the newest frame', async (t) => {
  const rig = await weatherRig(t, NOW, today({ to: at('19:55'), without: [at('16:30')] }));
  assert.deepEqual(await listed(rig, '?around=2024-05-21T15:33Z'), [
    25,
    '14:30',
    '16:30',
    ['16:30'],
  ]);
  assert.deepEqual(await listed(rig, '?around=2024-05-21T19:41Z'), [16, '18:40', '19:55', []]);
});

test('the timer fetches the newest frame alone', async (t) => {
  const rig = await weatherRig(t, NOW, today());
  await rig.weather.radar.fetchNewest();
  assert.equal((await rig.get(tileUrl(NOW))).statusCode, 200);
  assert.deepEqual([rig.asked('n0q_'), rig.asked('n0q_202405212000')], [1, 1]);
});

test('past the queue a frame is refused at once, while the others still wait', async (t) => {
  const times = Array.from({ length: 43 }, (_, number) => at('12:00') + number * FRAME_MS);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const slow = (request, response) => released.then(() => response.writeHead(404).end());
  const rig = await weatherRig(
    t,
    NOW,
    Object.fromEntries(times.map((time) => [radarPath(time), slow])),
  );
  const replies = times.map((time) => rig.get(tileUrl(time)));
  assert.match((await Promise.race(replies)).json().message, /Radar is busy/);
  release();
  const statuses = (await Promise.all(replies)).map((reply) => reply.statusCode);
  assert.equal(statuses.filter((status) => status === 404).length, 42);
});

test('live frames go ahead of a full queue of replays, the newest first', async (t) => {
  const replayed = Array.from({ length: 43 }, (_, number) => at('12:00') + number * FRAME_MS);
  const live = ['19:00', '19:05', '19:10', '19:15', '19:20'].map(at);
  const gate = () => {
    let open;
    const opened = new Promise((resolve) => (open = resolve));
    return { open, reply: (request, response) => opened.then(() => response.writeHead(404).end()) };
  };
  const [stuck, slow] = [gate(), gate()];
  const rig = await weatherRig(t, NOW, {
    ...today(),
    ...Object.fromEntries([...replayed, live[0]].map((time) => [radarPath(time), stuck.reply])),
    [radarPath(live[1])]: slow.reply,
  });
  const replays = replayed.map((time) => rig.get(tileUrl(time)));
  await Promise.race(replays);
  const frames = live.map((time) => rig.weather.radar.prepare(time).catch(() => false));
  slow.open();
  assert.deepEqual(await Promise.all(frames.slice(2)), [true, true, true]);
  const asked = rig.fakeAgency.requests.slice(-3).map((path) => path.slice(-8, -4));
  assert.deepEqual(asked, ['1920', '1915', '1910']);
  stuck.open();
  await Promise.all([...replays, ...frames]);
});

test('one client gets 300 archive downloads an hour; live frames and other clients go on', async (t) => {
  const rig = await weatherRig(t, NOW, today({ from: at('20:00') }), { rateLimit: 100 });
  const old = (number) => tileUrl(NOW - 4 * HOUR_MS - number * FRAME_MS);
  for (let number = 0; number < 300; number += 1) {
    assert.equal((await rig.get(old(number))).statusCode, 404);
  }
  assert.match((await rig.get(old(300))).json().message, /Too many radar replays/);
  assert.equal((await rig.get(old(300), '127.0.0.2')).statusCode, 404);
  assert.equal((await rig.get(tileUrl(NOW))).statusCode, 200);
});

test('tiles have a rate limit of their own, ten times the usual', async (t) => {
  const rig = await weatherRig(t, NOW, today(), { rateLimit: 2 });
  const statuses = [];
  for (let count = 0; count < 21; count += 1)
    statuses.push((await rig.get(tileUrl(NOW))).statusCode);
  assert.deepEqual(statuses, [...Array(20).fill(200), 429]);
  assert.equal((await rig.get('/radar/frames')).statusCode, 200);
});

test('bad parameters are named, and reach no source', async (t) => {
  const rig = await weatherRig(t, NOW, today());
  const t0 = 't=2024-05-21T19:30Z';
  for (const [url, name] of [
    ['/radar?z=1&x=0&y=0', 't'],
    ['/radar?t=noon&z=1&x=0&y=0', 't'],
    ['/radar?t=2024-02-30T10:00Z&z=1&x=0&y=0', 't'],
    ['/radar?t=2024-05-20T25:00Z&z=1&x=0&y=0', 't'],
    ['/radar?t=2024-05-21T19:30&z=1&x=0&y=0', 't'],
    ['/radar?t=2014-12-31T23:55Z&z=1&x=0&y=0', 't'],
    ['/radar?t=2024-05-21T20:05Z&z=1&x=0&y=0', 't'],
    [`/radar?${t0}&${t0}&z=1&x=0&y=0`, 't'],
    [`/radar?${t0}`, 'z'],
    [`/radar?${t0}&z=23&x=0&y=0`, 'z'],
    [`/radar?${t0}&z=1.5&x=0&y=0`, 'z'],
    [`/radar?${t0}&z=1&x=2&y=0`, 'x'],
    [`/radar?${t0}&z=1&x=0&y=-1`, 'y'],
    ['/radar/frame', 't'],
    ['/radar/frames?around=', 'around'],
  ]) {
    const reply = await rig.get(url);
    assert.deepEqual([reply.statusCode, reply.json().message.split(' ')[0]], [400, name], url);
  }
  assert.deepEqual(rig.fakeAgency.requests, []);
});

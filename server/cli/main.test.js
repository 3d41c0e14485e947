import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import { runHailServer, startHailServer } from '../../testing/hailServer.js';
import { tempDir } from '../../testing/tempDir.js';

test('serve answers on an empty folder, logs no query, and stops cleanly on SIGTERM', async () => {
  const server = await startHailServer();
  const history = await fetch(`${server.url}/history?lat=35.2226&lon=-97.4395`);
  await fetch(`${server.url}/geocode?q=412+Maple+St+Norman+OK`);
  assert.equal(await server.stop(), 0);
  assert.equal(history.status, 503);
  assert.match((await history.json()).message, /aren't available yet/);
  assert.doesNotMatch(server.output, /35\.2226|Maple/);
});

test('with no network it says so once, with the time', async (t) => {
  const hangUp = (request, response) => response.destroy();
  const fakeAgency = await startFakeAgency(new Proxy({}, { get: () => hangUp }));
  t.after(fakeAgency.close);
  const server = await startHailServer(['--upstream', fakeAgency.url]);
  t.after(server.stop);
  const metrics = async () => (await fetch(`${server.url}/metrics`)).text();
  while (!/failures{name="Radar hail archive"} [1-9]/.test(await metrics())) await sleep(50);
  const [serving, ...others] = server.output.trim().split('\n');
  assert.match(serving, /^20\d\d-\d\d-\d\dT[\d:.]+Z Serving at http/);
  assert.equal(others.length, 1, server.output);
  assert.match(others[0], /^20\S+Z .*Is the network up/);
});

test('a connection that sends nothing does not keep it from stopping', async () => {
  const server = await startHailServer();
  await once(connect(new URL(server.url).port, '127.0.0.1'), 'connect');
  await fetch(`${server.url}/health`);
  assert.equal(await server.stop(), 0);
  assert.match(server.output, /Stopped/);
});

test('an option can be a variable, and "false" leaves a switch off', async () => {
  const server = await startHailServer([], {
    env: { HAIL_NOW: '2024-05-21T19:30Z', HAIL_SAMPLE: 'false' },
  });
  const { coverage } = await (await fetch(`${server.url}/health`)).json();
  await server.stop();
  assert.equal(coverage.sample, false);
  assert.deepEqual(coverage.gaps, [{ from: '2015-01-01', to: '2024-05-21' }]);
});

test('a damaged file that can be downloaded again is set aside, and the rest is served', async () => {
  const data = tempDir();
  const names = ['streets.db', 'offices.db', 'guidance.db'];
  const rubbish = 'scrambled'.repeat(1000);
  for (const name of names) writeFileSync(join(data, name), rubbish);
  const server = await startHailServer([], { data });
  const [place] = await (await fetch(`${server.url}/geocode?q=412+Maple+St+Norman+OK`)).json();
  await server.stop();
  assert.equal(place.standIn, true);
  for (const name of names) {
    assert.ok(server.output.includes(`${name} was damaged`));
    assert.equal(readFileSync(join(data, `${name}.damaged`), 'utf8'), rubbish);
  }
});

test('a port that is taken is named', async (t) => {
  const fakeAgency = await startFakeAgency();
  t.after(fakeAgency.close);
  const { port } = new URL(fakeAgency.url);
  const { code, output } = await runHailServer(['serve', '--port', port, '--data', tempDir()]);
  assert.match(output, new RegExp(`Port ${port} is in use.*--port`));
  assert.equal(code, 1);
});

test('bad input ends with a message that names it', async () => {
  const data = tempDir();
  const notes = join(tempDir(), 'notes.docx');
  writeFileSync(notes, 'notes');
  const cases = [
    [['serve', '--port', 'eighty'], /--port.*whole number/],
    [['serve', '--now', 'yesterday'], /--now.*2024-05-21T19:30Z/],
    [['import', join(data, 'missing')], /missing: no such file or folder/],
    [['import', notes], /notes.docx: not loaded: not a .csv/],
    [['serve'], /notes.docx.*can't be written to.*--data/, notes],
    [['import', tempDir()], /Found nothing to load/],
  ];
  for (const [args, message, folder = data] of cases) {
    const { code, output } = await runHailServer([...args, '--data', folder]);
    assert.match(output, message);
    assert.equal(code, 1);
  }
});

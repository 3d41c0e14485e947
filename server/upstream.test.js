import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { startFakeAgency } from '../testing/fakeAgency.js';
import { tempDir } from '../testing/tempDir.js';
import { createUpstream } from './upstream.js';

const FILE = 'https://agency.example/35.2,-97.4';

async function upstreamAnswering(t, reply, settings) {
  const fakeAgency = await startFakeAgency({ 'agency.example/35.2,-97.4': reply });
  t.after(fakeAgency.close);
  const upstream = createUpstream({
    mirror: fakeAgency.url,
    limits: { retryDelayMs: 1 },
    ...settings,
  });
  return { upstream, requests: fakeAgency.requests };
}

test('a request goes to the mirror and says who asks', async (t) => {
  const echo = (request, response) => response.end(request.headers['user-agent']);
  const { upstream } = await upstreamAnswering(t, echo, { contact: 'ops@example.com' });
  assert.equal(await upstream.text(FILE), 'hail-report-map (ops@example.com)');
});

test('offline, nothing is asked', async (t) => {
  const { upstream, requests } = await upstreamAnswering(t, 'here', { offline: true });
  await assert.rejects(upstream.text(FILE), /offline/);
  assert.deepEqual(requests, []);
});

test('a server error is tried again and a refusal is not; neither names the path', async (t) => {
  for (const [status, tries] of [
    [500, 2],
    [403, 1],
  ]) {
    const { upstream, requests } = await upstreamAnswering(t, (request, response) =>
      response.writeHead(status).end(),
    );
    await assert.rejects(upstream.text(FILE), {
      message: `agency.example answered ${status}`,
      status,
    });
    assert.equal(requests.length, tries);
  }
});

test('a reply that stalls, is too large or is not JSON is refused', async (t) => {
  const stalled = await upstreamAnswering(t, (request, response) => response.write('{'));
  await assert.rejects(stalled.upstream.json(FILE, { timeoutMs: 100 }), /took over 0.1 s/);
  const { upstream } = await upstreamAnswering(t, '<html>Too fast</html>');
  await assert.rejects(upstream.json(FILE), /other than JSON/);
  await assert.rejects(upstream.bytes(FILE, { maxBytes: 10 }), /more than 10 bytes/);
});

test('a cut-off download leaves no file', async (t) => {
  const { upstream } = await upstreamAnswering(t, (request, response) =>
    response.writeHead(200, { 'content-length': 100 }).write('half', () => response.destroy()),
  );
  const dir = tempDir();
  await assert.rejects(upstream.download(FILE, join(dir, 'file')), /could not be reached/);
  assert.deepEqual(readdirSync(dir), []);
});

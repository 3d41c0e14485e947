import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testApp, testServices } from '../../../testing/services.js';

test('/towns names the largest towns in a box, and refuses one that is inside out', async (t) => {
  const app = await testApp(t, testServices(t));
  const get = (query) => app.inject(`/towns?${query}`);

  const towns = (await get('south=35&north=35.6&west=-97.8&east=-97.2')).json();
  assert.deepEqual([towns[0].name, towns[1].name], ['Oklahoma City', 'Norman']);
  assert.equal((await get('south=-90&north=90&west=-180&east=180')).json().length, 300);

  const refused = await get('south=36&north=35&west=-98&east=-97');
  assert.equal(refused.statusCode, 400);
  assert.match(refused.json().message, /south/);
});

test("/streets draws the demo's streets, and refuses a box that is too large", async (t) => {
  const services = testServices(t, { sample: true });
  services.places.loadSample();
  const app = await testApp(t, services);
  const get = (box) => app.inject({ url: '/streets', query: box });
  const box = { south: 35.2, north: 35.3, west: -97.5, east: -97.4 };

  const downtown = { south: 35.22, north: 35.236, west: -97.443, east: -97.424 };
  const reply = await get(downtown);
  const { streets } = reply.json();
  assert.equal(streets.length, 10);
  assert.ok(streets.every(({ lines }) => lines.length === 1 && lines[0].length === 10));
  assert.equal(reply.headers['cache-control'], 'no-store');

  for (const [name, value] of Object.entries({
    north: 35.31,
    east: -97.39,
    south: 36,
    west: 'x',
  })) {
    const refusal = await get({ ...box, [name]: value });
    assert.equal(refusal.statusCode, 400);
    assert.match(refusal.json().message, new RegExp(`^${name} `));
  }
});

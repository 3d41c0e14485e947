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

import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { RELEASED_NOW, RELEASES, releasedDataDir, releasedJson } from '../testing/releasedData.js';
import { testApp, testServices } from '../testing/services.js';
import { openGuidanceStore } from './weather/forecast/guidanceStore.js';

/** `value` without the fields that were added since `released`. */
function inShapeOf(released, value) {
  if (Array.isArray(value)) return value.map((item, at) => inShapeOf(released?.[at], item));
  if (!value || !released || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.keys(released).map((key) => [key, inShapeOf(released[key], value[key])]),
  );
}

for (const release of RELEASES) {
  test(`a data folder of ${release} gives every answer that it gave then`, async (t) => {
    const services = testServices(t, {
      data: releasedDataDir(release),
      now: Date.parse(RELEASED_NOW),
    });
    const app = await testApp(t, services);
    const headers = {
      authorization: `Bearer ${releasedJson(release, 'phone')['hail:push-token']}`,
    };
    for (const [url, released] of Object.entries(releasedJson(release, 'replies'))) {
      const reply = await app.inject({ url, headers });
      assert.deepEqual(inShapeOf(released, reply.json()), released, url);
    }
  });

  test(`${release}'s install keeps its areas, and its model forecast stays`, async (t) => {
    const data = releasedDataDir(release);
    const app = await testApp(t, testServices(t, { data, now: Date.parse(RELEASED_NOW) }));
    const reply = await app.inject({
      method: 'PUT',
      url: '/install',
      headers: { authorization: `Bearer ${releasedJson(release, 'phone')['hail:install-id']}` },
      payload: { newsOptIn: true, proUntil: null },
    });
    const held = reply.json().areas.map(({ officeCode, warnings }) => [officeCode, warnings]);
    assert.deepEqual(held, [
      ['OUN', true],
      ['PSR', false],
    ]);

    const guidance = openGuidanceStore(join(data, 'guidance.db'));
    t.after(guidance.close);
    assert.equal(guidance.periodsAt('KOUN', 0).length, 21);
  });
}

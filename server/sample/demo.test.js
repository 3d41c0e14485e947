import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { testApp, testServices } from '../../testing/services.js';
import { NORMAN } from '../../testing/stormFiles.js';
import { tileAt } from '../../testing/weatherFiles.js';
import { loadSample } from '../cli/serve.js';

const SEATTLE = { lat: 47.6, lon: -122.33 };
const MIAMI = { lat: 25.77, lon: -80.2 };

async function demoAt(t, now) {
  const fetched = t.mock.method(globalThis, 'fetch', () => assert.fail('the demo went out'));
  t.after(() => assert.equal(fetched.mock.callCount(), 0));
  const services = testServices(t, { sample: true, now: Date.parse(now) });
  await loadSample(services);
  const app = await testApp(t, services);
  async function ask(url, query) {
    const reply = await app.inject({ url, query });
    assert.equal(reply.statusCode, 200, `${url}: ${reply.body}`);
    return reply;
  }
  return { services, ask, get: async (url, query) => (await ask(url, query)).json() };
}

// An early year, so that there are few sample storms to make.
for (const now of ['2015-03-10T05:30Z', '2015-03-10T09:00Z', '2015-01-20T18:00Z']) {
  test(`at ${now} the demo has a risk, outlooks, ten days, offices and a warning`, async (t) => {
    const { get } = await demoAt(t, now);
    assert.equal((await get('/hail-risk', NORMAN)).probability, 30);
    assert.equal((await get('/hail-risk', SEATTLE)).probability, 0);
    for (const query of ['day=1', 'day=2', 'day=3', 'day=1&kind=hail', 'day=2&kind=hail']) {
      assert.ok((await get(`/outlook?${query}`)).areas.length > 0, query);
    }
    for (const [point, office] of [
      [NORMAN, 'OUN'],
      [SEATTLE, 'SEW'],
      [MIAMI, 'MFL'],
    ]) {
      const { days } = await get('/forecast', point);
      assert.equal(
        days.filter(({ highF, lowF, sky }) => (highF ?? lowF) && sky).length,
        10,
        office,
      );
      assert.deepEqual([days[0].sky, days[9].source], ['thunder', 'model']);
      assert.deepEqual(await get('/offices', point), { officeCodes: [office] });
    }
    assert.equal((await get('/alerts/check?areas=OUN')).activeCount, 1);
  });
}

test("the demo's radar has a storm over a report, and is kept apart from real data", async (t) => {
  const { services, ask, get } = await demoAt(t, '2015-06-10T18:00Z');
  const { frames } = await get('/radar/frames');
  assert.equal(frames.filter(({ available }) => available).length, 25);

  const [report] = (await get('/reports?states=TX&types=hail')).reports;
  const { column, row, ...tile } = tileAt(report, 8);
  const png = (await ask('/radar', { t: report.occurredAtUtc, ...tile })).rawPayload;
  const pixel = { left: column, top: row, width: 1, height: 1 };
  const [red, , , opacity] = await sharp(png).extract(pixel).raw().toBuffer();
  assert.ok(red > 150 && opacity > 0, 'a heavy echo');

  const real = readdirSync(services.dataDir).filter((name) => /radar$|guidance|offices/.test(name));
  assert.deepEqual(real, []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../../core/dates.js';
import { seededRandom } from '../../../core/random.js';
import { archiveTest } from '../../../testing/archiveTest.js';
import { testApp } from '../../../testing/services.js';
import { NORMAN, nceiCsv, nceiFileName } from '../../../testing/stormFiles.js';

const ask = (app, places) => app.inject({ method: 'POST', url: '/histories', body: { places } });

test('/histories equals /history for each place, cut to its storm days', async (t) => {
  const random = seededRandom(21);
  const around = (reach) => ({
    lat: NORMAN.lat + (random() - 0.5) * reach,
    lon: NORMAN.lon + (random() - 0.5) * reach,
  });
  const { app, services, history, load } = await archiveTest(t);
  const reports = Array.from({ length: 300 }, (_, index) => ({
    ...around(0.3),
    ...(index % 3 ? { sizeIn: 1.75 } : { type: 'wind', windMph: 70 }),
    time: Date.UTC(2024, 4, 1, Math.floor(random() * 480)),
  }));
  await load(nceiFileName(2024), nceiCsv(reports));
  await services.mesh.loadSample();
  const places = Array.from({ length: 100 }, (_, index) => {
    const from = addDays('2024-04-29', Math.floor(random() * 22));
    return {
      ...around(0.5),
      ...(index % 2 && { from }),
      ...(index % 3 && { to: addDays(from, index % 5) }),
    };
  });

  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const reply = await fetch(`${url}/histories`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ places }),
  });
  assert.equal(reply.headers.get('cache-control'), 'no-store');
  const { histories } = await reply.json();
  for (const [at, place] of places.entries()) {
    const { rows, windDays, radar, ...rest } = await history(place);
    const cut = (days) =>
      days.filter(({ stormDay }) => !(stormDay < place.from || stormDay > place.to));
    const days = {
      rows: cut(rows),
      windDays: cut(windDays),
      radar: { ...radar, days: cut(radar.days) },
    };
    assert.deepEqual(histories[at], { ...rest, ...days });
  }
  assert.ok(histories.some(({ rows, windDays, radar }) => rows[0] && windDays[0] && radar.days[0]));
});

test('/histories names a bad place, and gives no empty success', async (t) => {
  const { app, services, load } = await archiveTest(t);
  assert.equal((await ask(app, [NORMAN])).statusCode, 503);
  await load(nceiFileName(2024), nceiCsv([{}]));

  const { histories } = (await ask(app, [{ lat: 61.2, lon: -149.9 }, NORMAN])).json();
  assert.match(histories[0].message, /outside the lower 48/);
  assert.equal(histories[1].rows.length, 1);

  for (const [places, name] of [
    [undefined, 'places'],
    [Array(101).fill(NORMAN), 'places'],
    [[NORMAN, { lat: 'north', lon: -97 }], 'places.1.lat'],
    [[{ ...NORMAN, to: '2024-02-30' }], 'places.0.to'],
    [[{ ...NORMAN, from: '2024-05-02', to: '2024-05-01' }], 'places.0.from'],
  ]) {
    const reply = await ask(app, places);
    assert.deepEqual([reply.statusCode, reply.json().message.split(' ')[0]], [400, name]);
  }

  const limited = await testApp(t, services, { rateLimit: 20 });
  const statuses = [];
  for (let count = 0; count < 3; count += 1)
    statuses.push((await ask(limited, [NORMAN])).statusCode);
  statuses.push((await limited.inject('/geocode?q=norman')).statusCode);
  assert.deepEqual(statuses, [200, 200, 429, 200]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stateOf, until } from '../../../testing/census.js';
import { startFakeAgency } from '../../../testing/fakeAgency.js';
import { testApp, testServices } from '../../../testing/services.js';
import { writeAddrfeatZip } from '../../../testing/streetFiles.js';

test('/geocode gives places with their precision, and is never cached', async (t) => {
  const services = testServices(t);
  await services.places.importFile(writeAddrfeatZip());
  const app = await testApp(t, services);

  const reply = await app.inject('/geocode?q=412+maple+st+norman+ok');
  const [{ lat, lon, ...rest }] = reply.json();
  assert.deepEqual(rest, {
    label: '412 Maple St, Norman, OK 73069',
    precision: 'address',
    state: 'OK',
    clear: true,
  });
  assert.deepEqual([lat.toFixed(2), lon.toFixed(2)], ['35.22', '-97.44']);
  assert.equal(reply.headers['cache-control'], 'no-store');

  const first = async (query) => (await app.inject(`/geocode?${query}`)).json()[0];
  assert.equal((await first('q=springfield&near=39.8,-89.6')).state, 'IL');
  assert.equal((await first('q=1+Elm+St+02108')).standIn, true);
  assert.equal(await first('q=&near='), undefined);
});

test('/locality names the town, and is a 404 outside the lower 48', async (t) => {
  const app = await testApp(t, testServices(t));
  const reply = await app.inject('/locality?lat=35.2226&lon=-97.4395');
  assert.deepEqual(reply.json(), { label: 'Norman, OK', state: 'OK', countyFips: '40027' });
  assert.equal((await app.inject('/locality?lat=61.2&lon=-149.9')).statusCode, 404);
});

test('a bad parameter is a 400 that names it', async (t) => {
  const app = await testApp(t, testServices(t));
  const bad = {
    q: ['/geocode', `/geocode?q=${'a'.repeat(1501)}`, '/geocode?q=a&q=b'],
    near: ['x', '35', '95,0', '35,-197', '1,2,3', '1,2&near=3,4'].map(
      (near) => `/geocode?q=a&near=${near}`,
    ),
    lat: ['', 'lat=x', 'lat=91', 'lat=Infinity'].map((lat) => `/locality?lon=-97&${lat}`),
  };
  for (const [name, urls] of Object.entries(bad)) {
    for (const url of urls) {
      const reply = await app.inject(url);
      assert.equal(reply.statusCode, 400, url);
      assert.match(reply.json().message, new RegExp(`^${name} `));
    }
  }
});

test('/geocode says when streets could not be checked, and tries again with retry', async (t) => {
  const census = await startFakeAgency();
  t.after(census.close);
  const services = testServices(t, { upstream: census.url });
  const app = await testApp(t, services);
  const ask = async (more = '') =>
    stateOf((await app.inject(`/geocode?q=412+Maple+St+67202${more}`)).json()[0]);
  assert.equal(await ask(), 'pending');
  await until(() => services.places.queueDepth().asked === 0);
  assert.deepEqual([await ask(), await ask('&retry=true')], ['unchecked', 'pending']);
});

import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { testApp, testServices } from '../../testing/services.js';
import { NORMAN, writeNceiFolder } from '../../testing/stormFiles.js';

const TIME = '2024-05-03T22:00Z';
const GOOD_VALUES = {
  ...NORMAN,
  ...{ q: 'norman', areas: 'OUN', t: TIME, z: 4, x: 3, y: 5 },
  ...{ south: 35, north: 36, west: -98, east: -97 },
};
const BAD_VALUES = [
  '',
  ' ',
  'NaN',
  '-Infinity',
  '1e400',
  '-1e30',
  "';--",
  '\0',
  '%',
  '__proto__',
  '🌩',
];

async function appWithStorms(t, options) {
  const services = testServices(t);
  const folder = writeNceiFolder(
    Array.from({ length: 20 }, () => ({ time: TIME })),
    { firstYear: 2024 },
  );
  await services.archive.importFile(join(folder, readdirSync(folder)[0]));
  return testApp(t, services, options);
}

/** Every route that takes a query, from the OpenAPI document, so that a new one is tested too. */
async function routesWithQueries(app) {
  const { paths } = (await app.inject('/openapi.json')).json();
  return Object.entries(paths).flatMap(([url, { get }]) => {
    const parameters = get?.parameters ?? [];
    if (!parameters.length || parameters.some((each) => each.in !== 'query')) return [];
    const required = parameters.filter((each) => each.required).map(({ name }) => name);
    const good = Object.fromEntries(required.map((name) => [name, String(GOOD_VALUES[name] ?? 1)]));
    return { url, good, required, names: parameters.map(({ name }) => name) };
  });
}

test('on every route a missing, repeated or huge parameter is a 400 that names it', async (t) => {
  const app = await appWithStorms(t);
  const routes = await routesWithQueries(app);
  assert.ok(routes.length >= 12);
  for (const { url, good, required, names } of routes) {
    const cases = [
      ...required.map((name) => [name, []]),
      ...names.map((name) => [name, ['1', '2']]),
      ...names.map((name) => [name, '9'.repeat(5000)]),
    ];
    for (const [name, value] of cases) {
      const reply = await app.inject({ url, query: { ...good, [name]: value } });
      assert.equal(reply.statusCode, 400, `${url} ${name}`);
      assert.match(reply.json().message, new RegExp(`\\b${name}\\b`), url);
    }
  }
});

test('no value of any parameter makes a route fail', async (t) => {
  const app = await appWithStorms(t);
  for (const { url, good, names } of await routesWithQueries(app)) {
    for (const [name, value] of names.flatMap((each) => BAD_VALUES.map((bad) => [each, bad]))) {
      const reply = await app.inject({ url, query: { ...good, [name]: value } });
      assert.notEqual(reply.statusCode, 500, `${url} ${name}=${value}`);
      if (reply.statusCode !== 200) assert.ok(reply.json().message);
    }
  }
});

test('replies are compressed, and no shared cache may keep one about a home', async (t) => {
  const app = await appWithStorms(t);
  const headersOf = async (url) =>
    (await app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).headers;
  const history = await headersOf(`/history?lat=${NORMAN.lat}&lon=${NORMAN.lon}`);
  assert.equal(history['content-encoding'], 'gzip');
  assert.match(history['cache-control'], /^private/);
  assert.match((await headersOf('/reports?states=OK'))['cache-control'], /^public/);
  for (const url of ['/geocode?q=norman', '/health', '/reports?states=XX', '/nowhere']) {
    assert.equal((await headersOf(url))['cache-control'], 'no-store', url);
  }
});

test("the rate limit is each client's own, and a forged header does not escape it", async (t) => {
  async function statusesFor(trustProxy, forwardedFor) {
    const app = await testApp(t, testServices(t), { rateLimit: 2, trustProxy });
    const statuses = [];
    for (const address of forwardedFor) {
      statuses.push(
        (await app.inject({ url: '/health', headers: { 'x-forwarded-for': address } })).statusCode,
      );
    }
    return statuses;
  }
  const clients = ['127.0.0.2', '127.0.0.3', '127.0.0.4'];
  assert.deepEqual(await statusesFor(false, clients), [200, 200, 429]);
  assert.deepEqual(await statusesFor(true, clients), [200, 200, 200]);
  assert.deepEqual(
    await statusesFor(
      true,
      clients.map((forged) => `${forged}, 127.0.0.9`),
    ),
    [200, 200, 429],
  );
});

test('every route has a summary, and a line in the manual', async (t) => {
  const app = await testApp(t, testServices(t));
  const manual = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
  for (const [path, methods] of Object.entries((await app.inject('/openapi.json')).json().paths)) {
    for (const [method, { summary }] of Object.entries(methods)) {
      assert.ok(summary, path);
      assert.ok(manual.includes(`\`${method.toUpperCase()} ${path}`), `${method} ${path}`);
    }
  }
});

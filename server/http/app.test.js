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
  for (const oneClient of [
    ['198.51.100.7', '198.51.100.7:50001', '198.51.100.7:50002'],
    ['2001:db8::1', '[2001:db8::1]:50001', '[2001:db8::2]'],
  ]) {
    assert.deepEqual(await statusesFor(true, oneClient), [200, 200, 429]);
  }
});

test('the rate limit remembers a client through a crowd, for a minute', async (t) => {
  const app = await testApp(t, testServices(t), { rateLimit: 1 });
  t.mock.timers.enable({ apis: ['Date'] });
  const count = app.createRateLimit({ max: 1, timeWindow: '1 minute' });
  const isOver = async (ip) => (await count({ ip, routeOptions: {} })).isExceeded;
  assert.equal(await isOver('198.51.100.7'), false);
  for (let other = 0; other < 50_000; other += 1) await isOver(`10.0.${other >> 8}.${other & 255}`);
  assert.equal(await isOver('198.51.100.7'), true);
  t.mock.timers.tick(60_000);
  assert.equal(await isOver('198.51.100.7'), false);
});

test("the browser app's files are not counted", async (t) => {
  const app = await testApp(t, testServices(t), { rateLimit: 1 });
  for (const url of ['/', '/', '/favicon.ico', '/health']) {
    assert.notEqual((await app.inject(url)).statusCode, 429, url);
  }
  assert.equal((await app.inject('/health')).statusCode, 429);
});

test('every reply has the security headers, and none of them needs HTTPS', async (t) => {
  const app = await testApp(t, testServices(t));
  for (const url of ['/', '/health', '/nowhere']) {
    const { headers } = await app.inject(url);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['cross-origin-resource-policy'], 'cross-origin');
    assert.match(headers['content-security-policy'], /script-src 'self';/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure/);
  }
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

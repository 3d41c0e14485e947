import assert from 'node:assert/strict';
import { test } from 'node:test';
import { archiveTest } from '../../../testing/archiveTest.js';
import { testApp } from '../../../testing/services.js';
import { lsrReplies, nceiReplies } from '../../../testing/stormFiles.js';

const NOW = '2015-09-10T18:00Z';

test('an empty or stale archive is healthy but not ready', async (t) => {
  const replies = { ...nceiReplies([], { through: '2015-08' }), ...lsrReplies([]) };
  const { app, archive, services } = await archiveTest(t, { now: NOW, replies });
  const statuses = async (asked) => [
    (await asked.inject('/health')).statusCode,
    (await asked.inject('/ready')).statusCode,
  ];
  assert.deepEqual(await statuses(app), [200, 503]);
  await archive.sync();
  assert.deepEqual(await statuses(app), [200, 200]);

  const later = async (now) => (await archiveTest(t, { now, data: services.dataDir })).app;
  assert.deepEqual(await statuses(await later('2015-09-11T18:00Z')), [200, 200]);
  const stale = await later('2015-09-12T18:00Z');
  assert.deepEqual(await statuses(stale), [200, 503]);
  assert.deepEqual((await stale.inject('/ready')).json().gaps, [
    { from: '2015-09-10', to: '2015-09-12' },
  ]);
});

test("the metrics have feeds' ages, requests and queues, and nothing that was asked", async (t) => {
  const { services } = await archiveTest(t, { now: NOW });
  const statuses = () => [
    { name: 'Radar', succeededAt: Date.parse(NOW) - 3_000_000, failures: 0 },
    { name: 'Outlooks', succeededAt: null, failures: 2 },
  ];
  const app = await testApp(t, services, { schedule: { statuses } });
  const home = { remoteAddress: '198.51.100.7' };
  for (const url of ['/geocode?q=412+Maple+St', '/history?lat=35.2226&lon=-97.4', '/412-Maple']) {
    await app.inject({ url, ...home });
  }
  const { body, headers } = await app.inject('/metrics');
  assert.match(headers['content-type'], /^text\/plain/);
  assert.match(body, /^hail_job_age_seconds{name="Radar"} 3\d\d\d\b/m);
  for (const line of [
    'hail_job_age_seconds{name="Outlooks"} +Inf',
    'hail_job_failures{name="Outlooks"} 2',
    'hail_data_age_seconds{name="storm reports"} +Inf',
    'hail_queue_waiting{name="live radar frames"} 0',
    'hail_request_seconds_count{route="/geocode",status="200"} 1',
    'hail_request_seconds_count{route="/history",status="503"} 1',
  ]) {
    assert.ok(body.split('\n').includes(line), line);
  }
  assert.doesNotMatch(body, /Maple|lat=|198\.51/);
});

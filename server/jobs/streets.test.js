import assert from 'node:assert/strict';
import { test } from 'node:test';
import { archiveTest } from '../../testing/archiveTest.js';
import { everyCounty, until } from '../../testing/census.js';
import { testServices } from '../../testing/services.js';
import { lsrReplies } from '../../testing/stormFiles.js';
import { addrfeatPath } from '../../testing/streetFiles.js';
import { streetsJobs } from './streets.js';

const TULSA = { lat: 36.15, lon: -95.99 };
const ENID = { lat: 36.4, lon: -97.88 };

test('counties with new hail of an inch or more are fetched, the hardest hit first', async (t) => {
  const reports = [
    { time: '2024-09-09T21:00Z', sizeIn: 1, ...TULSA },
    { time: '2024-09-09T22:00Z', sizeIn: 1.75 },
    { time: '2024-09-09T23:00Z', sizeIn: 2 },
    { time: '2024-09-09T22:00Z', sizeIn: 0.88, ...ENID },
    { time: '2024-09-09T23:00Z', type: 'wind', ...ENID },
    { time: '2024-09-08T14:00Z', sizeIn: 3, ...ENID },
  ];
  const replies = { ...lsrReplies(reports), ...everyCounty() };
  const { services, fakeAgency } = await archiveTest(t, { now: '2024-09-10T18:00Z', replies });
  await services.archive.syncRecent();
  const [job] = streetsJobs(services);
  await job.run();
  await until(() => services.places.queueDepth().ahead === 0);
  await job.run();
  assert.deepEqual(services.places.queueDepth(), { asked: 0, ahead: 0 });
  assert.deepEqual(
    fakeAgency.requests.filter((path) => path.includes('census')),
    [addrfeatPath('40027'), addrfeatPath('40143')],
  );
  assert.equal(services.places.search('412 Maple St, Tulsa OK 74103')[0].precision, 'address');
  assert.deepEqual(streetsJobs(testServices(t)), []);
});

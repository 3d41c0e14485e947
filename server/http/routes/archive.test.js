import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { archiveTest, nationwideReports } from '../../../testing/archiveTest.js';
import { nceiCsv, nceiFileName } from '../../../testing/stormFiles.js';
import { archiveJobs } from '../../jobs/archive.js';

async function holding(t, reports) {
  const made = await archiveTest(t);
  await made.load(nceiFileName(2024), nceiCsv(reports));
  return made;
}

test('an empty archive is healthy, answers 503 and logs what to do', async (t) => {
  const { app, get, services } = await archiveTest(t);
  const advice = /empty.*offline.*NCEI.*--import.*npm run demo/;
  assert.equal((await get('/health')).ok, true);
  for (const url of ['/history?lat=35&lon=-97', '/reports', '/storm-days']) {
    const reply = await app.inject(url);
    assert.equal(reply.statusCode, 503);
    assert.equal(reply.json().message, "Storm reports aren't available yet. Try again later.");
  }
  assert.deepEqual(archiveJobs(services), []);
  assert.match(services.lines.at(-1), advice);
});

test("times are on the state's clock, and a night storm keeps its storm day", async (t) => {
  const { get } = await holding(t, [
    { state: 'KS', time: '2024-05-04T01:30Z' },
    { state: 'KS', time: '2024-05-04T06:30Z' },
    { state: 'KS', time: '2024-05-04T11:59Z' },
    { state: 'KS', time: '2024-05-04T12:00Z' },
    { state: 'AZ', time: '2024-07-15T23:30Z' },
  ]);
  assert.deepEqual(
    (await get('/reports')).reports.map((r) => `${r.stormDay} ${r.localDate} ${r.localTimeLabel}`),
    [
      '2024-07-15 2024-07-15 4:30 PM MST',
      '2024-05-04 2024-05-04 7:00 AM CDT',
      '2024-05-03 2024-05-04 6:59 AM CDT',
      '2024-05-03 2024-05-04 1:30 AM CDT',
      '2024-05-03 2024-05-03 8:30 PM CDT',
    ],
  );
});

const MIXED = [
  { comment: 'a', time: '2024-05-03T20:00Z', sizeIn: 1 },
  { comment: 'b', time: '2024-05-03T21:00Z', sizeIn: null },
  { comment: 'c', time: '2024-05-04T06:00Z', sizeIn: 2, state: 'KS' },
  { comment: 'd', time: '2024-05-05T20:00Z', type: 'wind', state: 'TX' },
  { comment: 'e', time: '2024-06-01T20:00Z', type: 'tornado' },
];

test('/reports applies each filter', async (t) => {
  const { get } = await holding(t, MIXED);
  const cases = {
    'states=&from=&to=&types=&minSize=&day=': 'edcba',
    'states=ks,%20TX': 'dc',
    'from=2024-05-04': 'ed',
    'from=2024-05-03&to=2024-05-05': 'dcba',
    'day=2024-05-03&from=2024-06-01': 'cba',
    'types=Wind,tornado': 'ed',
    'minSize=2': 'edc',
    'minSize=0&types=hail&states=OK': 'ba',
    'states=DC': '',
  };
  for (const [query, expected] of Object.entries(cases)) {
    const { reports } = await get(`/reports?${query}`);
    assert.equal(reports.map(({ comment }) => comment).join(''), expected, query);
  }
});

test('/storm-days sums up the newest days, states with most reports first', async (t) => {
  const { get } = await holding(t, MIXED);
  assert.equal((await get('/storm-days?limit=1')).days.length, 1);
  assert.deepEqual((await get('/storm-days')).days.slice(1), [
    { date: '2024-05-05', reportCount: 1, maxHailIn: null, states: ['TX'] },
    { date: '2024-05-03', reportCount: 3, maxHailIn: 2, states: ['OK', 'KS'] },
  ]);
});

test('/reports sends 50,000 from one view of the archive, and refuses one more', async (t) => {
  const { app, load, archive } = await archiveTest(t);
  const tornado = { type: 'tornado', time: '2023-05-03T22:00Z' };
  await load(nceiFileName(2023), nceiCsv([...nationwideReports(2023, 50_000), tornado]));
  const refused = await app.inject('/reports');
  assert.deepEqual([refused.statusCode, refused.json().count], [422, 50_001]);
  const headers = { 'accept-encoding': 'gzip' };
  const { rawPayload } = await app.inject({ url: '/reports?types=hail,wind', headers });
  assert.equal(JSON.parse(gunzipSync(rawPayload)).reports.length, 50_000);

  const underWay = await archive.searchReports({ types: ['hail', 'wind'] });
  await load(nceiFileName(2023), nceiCsv([tornado]), { force: true });
  assert.equal(JSON.parse(Buffer.concat(await underWay.toArray())).reports.length, 50_000);
});

test('a bad parameter is a 400 that names it', async (t) => {
  const { app } = await holding(t, MIXED);
  const cases = {
    lat: [
      '/history?lon=-97',
      '/history?lat=&lon=-97',
      '/history?lat=NaN&lon=-97',
      '/history?lat=21&lon=-97',
      '/history?lat=35&lat=36&lon=-97',
    ],
    lon: ['/history?lat=35&lon=97', '/history?lat=35&lon=-Infinity'],
    states: [
      '/reports?states=HI',
      '/reports?states=OK&states=KS',
      `/reports?states=${'OK,'.repeat(200)}`,
    ],
    from: ['/reports?from=2024-02-30', '/reports?from=2024-05-02&to=2024-05-01'],
    to: ['/reports?to=5/3/2024'],
    day: ['/reports?day=today'],
    types: ['/reports?types=snow'],
    minSize: ['/reports?minSize=big', '/reports?minSize=-1', '/reports?minSize=1e999'],
    limit: [
      '/storm-days?limit=0',
      '/storm-days?limit=1.5',
      '/storm-days?limit=1000',
      '/storm-days?limit=Infinity',
    ],
  };
  for (const [name, urls] of Object.entries(cases)) {
    for (const url of urls) {
      const reply = await app.inject(url);
      assert.deepEqual([reply.statusCode, reply.json().message?.split(' ')[0]], [400, name], url);
    }
  }
});

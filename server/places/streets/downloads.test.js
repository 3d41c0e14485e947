import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { testPlaces } from '../../../testing/places.js';
import { startStandIn } from '../../../testing/standIn.js';
import {
  addrfeatPath,
  addrfeatZip,
  block,
  writeAddrfeatZip,
} from '../../../testing/streetFiles.js';
import { tempDir } from '../../../testing/tempDir.js';
import { DOWNLOAD_LIMITS } from './downloads.js';

const MAPLE = '412 Maple St, Norman, OK 73069';
const CLEVELAND = addrfeatPath('40027');
const WEB_PAGE = '<html>Request rejected</html>';
const DELAWARE = { 10001: '19901', 10003: '19801', 10005: '19947' };

const delawareZip = (fips) =>
  addrfeatZip(fips, [block({ name: 'Maple St', zip: DELAWARE[fips], lat: 39.1, lon: -75.5 })]);

async function online(t, replies, options) {
  const census = await startStandIn(replies);
  const places = testPlaces({ mirror: census.url, ...options });
  t.after(() => {
    places.close();
    census.close();
  });
  const asked = () => census.requests.map((path) => /_(\d{5})_/.exec(path)[1]);
  return { census, places, asked };
}

async function until(isDone) {
  while (!isDone()) await sleep(10);
}

/** Asks again, as the app does, until the answer is final. */
async function settled(places, text) {
  await until(() => !places.search(text)[0].pending);
  return places.search(text)[0];
}

test('a first address stands in as pending, then comes out exact', async (t) => {
  for (const text of [MAPLE, '412 maple st norman ok', '412 maple st norman']) {
    const { places, asked } = await online(t, { [CLEVELAND]: addrfeatZip() });
    const [{ standIn, pending }] = places.search(text);
    assert.deepEqual([standIn, pending], [true, true]);
    assert.equal((await settled(places, text)).label, MAPLE);
    assert.equal(asked()[0], '40027');
    assert.equal(asked().filter((fips) => fips === '40027').length, 1);
  }
});

test('an address over the county line is found in the next county', async (t) => {
  const elsewhere = addrfeatZip('40027', [
    block({ name: 'Elm St', zip: '73069', lat: 35.2, lon: -97.4 }),
  ]);
  const { places } = await online(t, {
    [CLEVELAND]: elsewhere,
    [addrfeatPath('40087')]: addrfeatZip('40087'),
  });
  assert.equal((await settled(places, MAPLE)).precision, 'address');
});

test('a near miss is pending while the next county may hold the house', async (t) => {
  const { places } = await online(t, { [addrfeatPath('40087')]: addrfeatZip('40087') });
  const nextBlock = block({ name: 'Maple St', zip: '73069', lat: 35.2, lon: -97.4, first: 300 });
  await places.importFile(writeAddrfeatZip('40027', [nextBlock]));
  const [near] = places.search(MAPLE);
  assert.deepEqual([near.precision, near.pending, near.clear], ['address', true, undefined]);
  assert.notEqual((await settled(places, MAPLE)).lat, near.lat);
});

test('nothing is fetched for a town, a street, a PO box or a half-typed town', async (t) => {
  const { places, asked } = await online(t, {});
  for (const text of [
    'norman ok',
    '73069',
    'Maple St Norman OK',
    'PO Box 4 Norman OK',
    '412 Maple St Norm',
    '412 N Washington',
  ]) {
    assert.ok(
      places.search(text).every(({ pending }) => !pending),
      text,
    );
  }
  await sleep(50);
  assert.deepEqual(asked(), []);
});

test('Connecticut is fetched by planning region', async (t) => {
  const { places, asked } = await online(t, {});
  await settled(places, '412 Maple St, Hartford CT');
  assert.equal(asked()[0], '09110');
  assert.ok(asked().every((fips) => /^091\d0$/.test(fips)));
});

test('a bad answer ends the wait, is kept out of the log, and is tried again after a rest', async (t) => {
  const hangUp = (request, response) =>
    response.writeHead(200, { 'content-length': 999 }).write('PK', () => response.destroy());
  const busy = (request, response) => response.writeHead(429).end();
  for (const reply of [
    WEB_PAGE,
    addrfeatZip().subarray(0, 300),
    addrfeatZip('40109'),
    hangUp,
    busy,
  ]) {
    let now = 0;
    const { census, places, asked } = await online(t, { [CLEVELAND]: reply }, { clock: () => now });
    assert.equal((await settled(places, MAPLE)).precision, 'zip');
    assert.deepEqual(asked(), ['40027', '40027', '40027']);
    assert.match(places.lines.join(), /^Streets: a county was not loaded/);
    assert.doesNotMatch(places.lines.join(), /\d{5}/);

    census.replies[CLEVELAND] = addrfeatZip();
    now += DOWNLOAD_LIMITS.restMs;
    assert.equal((await settled(places, MAPLE)).precision, 'address');
  }
});

test("one county is fetched at a time, and each search's first choice goes before any second", async (t) => {
  let answer;
  const { places, asked } = await online(t, {
    [CLEVELAND]: (request, response) => (answer = response),
  });
  places.search(MAPLE);
  places.search('412 Maple St, Wichita KS 67202');
  await until(() => answer);
  await sleep(50);
  assert.deepEqual(asked(), ['40027']);
  answer.end(addrfeatZip());
  await until(() => asked().length > 1);
  assert.equal(asked()[1], '20173');
});

test('requests keep their distance', async (t) => {
  const times = [];
  const note = (request, response) => {
    times.push(performance.now());
    response.end(WEB_PAGE);
  };
  const { places } = await online(t, { [CLEVELAND]: note }, { limits: { paceMs: 100 } });
  await settled(places, MAPLE);
  assert.ok(times[2] - times[1] > 390);
});

test('a full queue or a full store takes no more, and promises nothing', async (t) => {
  const { places } = await online(t, { [CLEVELAND]: () => {} }, { limits: { mostQueued: 1 } });
  const pendings = [MAPLE, '1 Elm St 67202', '1 Elm St 75201'].map(
    (text) => places.search(text)[0].pending,
  );
  assert.deepEqual(pendings, [true, true, undefined]);

  const full = await online(t, {}, { limits: { mostBytes: 1 } });
  assert.equal(full.places.search(MAPLE)[0].pending, undefined);
  assert.match(full.places.lines[0], /size limit/);
});

test('a state download goes on past a failure, and a second run fetches only what is missing', async (t) => {
  const dataDir = tempDir();
  const replies = Object.fromEntries(
    Object.keys(DELAWARE).map((fips) => [addrfeatPath(fips), delawareZip(fips)]),
  );
  const first = await online(t, { ...replies, [addrfeatPath(10003)]: WEB_PAGE }, { dataDir });
  await assert.rejects(
    first.places.downloadStates(['delaware']),
    /1 of 3 counties are still missing/,
  );

  const second = await online(t, replies, { dataDir });
  await second.places.downloadStates(['De']);
  assert.deepEqual(second.asked(), ['10003']);
  assert.equal(second.places.search('412 Maple St 19801')[0].precision, 'address');
});

test('a bad download never replaces an older table', async (t) => {
  const rows = [100, 200, 300].map((first) =>
    block({ name: 'Elm St', zip: '20001', lat: 38.9, lon: -77, first }),
  );
  const { census, places } = await online(t, {});
  await places.importFile(writeAddrfeatZip('11001', rows, 2020));
  for (const reply of [WEB_PAGE, addrfeatZip('11001', rows.slice(0, 1))]) {
    census.replies[addrfeatPath('11001')] = reply;
    await assert.rejects(places.downloadStates(['District', 'of', 'Columbia']), /still missing/);
    assert.equal(places.search('350 Elm St 20001')[0].precision, 'address');
  }
});

test('a state download says what is wrong before it starts', async (t) => {
  const { places, asked } = await online(t, {});
  await assert.rejects(
    places.downloadStates(['OK', 'Hawaii']),
    /"hawaii" is not one of the lower 48/,
  );
  assert.deepEqual(asked(), []);
  const offline = testPlaces();
  t.after(() => offline.close());
  await assert.rejects(offline.downloadStates(['OK']), /--offline/);
});

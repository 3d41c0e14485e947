import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { WEB_PAGE, everyCounty, online, settled, stateOf, until } from '../../../testing/census.js';
import { testPlaces } from '../../../testing/places.js';
import {
  addrfeatPath,
  addrfeatZip,
  block,
  writeAddrfeatZip,
} from '../../../testing/streetFiles.js';
import { tempDir } from '../../../testing/tempDir.js';
import { TIGER_YEAR } from '../streets/census.js';

const MAPLE = '412 Maple St, Norman, OK 73069';
const CLEVELAND = addrfeatPath('40027');
const DELAWARE = { 10001: '19901', 10003: '19801', 10005: '19947' };

const delawareZip = (fips) =>
  addrfeatZip(fips, [block({ name: 'Maple St', zip: DELAWARE[fips], lat: 39.1, lon: -75.5 })]);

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

test("one county is fetched at a time, and each search's first choice goes before any second", async (t) => {
  let answer;
  const { places, asked } = await online(t, {
    [CLEVELAND]: (request, response) => (answer = response),
  });
  places.search(MAPLE, undefined, { client: 'a' });
  places.search('412 Maple St, Wichita KS 67202', undefined, { client: 'b' });
  await until(() => answer);
  await sleep(50);
  assert.deepEqual(asked(), ['40027']);
  answer.end(addrfeatZip());
  await until(() => asked().length > 1);
  assert.equal(asked()[1], '20173');
});

test('a stand-in is pending, unchecked, or read and not found', async (t) => {
  const { places } = await online(t, everyCounty());
  const unknown = '412 Birch St, Norman, OK 73069';
  assert.equal(stateOf(places.search(unknown)[0]), 'pending');
  assert.equal(stateOf(await settled(places, unknown)), 'not found');

  const offline = testPlaces();
  t.after(() => offline.close());
  assert.equal(stateOf(offline.search(unknown)[0]), 'unchecked');
  // The ZIP crosses the county line, so one county does not settle it.
  await offline.importFile(writeAddrfeatZip());
  assert.equal(stateOf(offline.search(unknown, undefined, { retry: true })[0]), 'unchecked');
  assert.equal(stateOf(offline.search('PO Box 4, Wichita KS')[0]), 'not found');
});

test('each town of a name is marked for its own streets, and Retry fetches a half-typed one', async (t) => {
  const { places } = await online(t, {});
  const [first, ...others] = places.search('412 Maple St, Springfield', { lat: 39.8, lon: -89.6 });
  assert.deepEqual([first.state, stateOf(first)], ['IL', 'pending']);
  assert.deepEqual([...new Set(others.map(stateOf))], ['unchecked']);

  const halfTyped = (asker) => stateOf(places.search('412 Maple St Wichi', undefined, asker)[0]);
  assert.deepEqual([halfTyped(), halfTyped({ retry: true })], ['unchecked', 'pending']);
});

test('a house number fetches the county at the map, behind those that people wait for', async (t) => {
  const { places, asked } = await online(t, everyCounty());
  const tulsa = { lat: 36.15, lon: -95.99 };
  for (const text of ['maple st', '74103', '36.1, -95.9']) places.search(text, tulsa);
  assert.deepEqual(places.queueDepth(), { asked: 0, ahead: 0 });

  places.search('412 ma', tulsa);
  places.search(MAPLE);
  const { asked: awaited, ahead } = places.queueDepth();
  assert.equal(ahead, 1);
  await until(() => places.queueDepth().ahead === 0);
  assert.deepEqual([asked()[0], asked().slice(awaited)], ['40027', ['40143']]);
});

test('a county fetched ahead moves up when someone waits for it', async (t) => {
  const { places, asked } = await online(t, {});
  places.search('412', { lat: 36.15, lon: -95.99 });
  places.search('412', { lat: 35.22, lon: -97.44 });
  await settled(places, MAPLE);
  assert.equal(asked()[0], '40027');
});

test('a full store takes no more, and promises nothing', async (t) => {
  const { places } = await online(t, {}, { limits: { mostBytes: 1 } });
  assert.equal(stateOf(places.search(MAPLE)[0]), 'unchecked');
  assert.match(places.lines[0], /size limit/);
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

test('a state download takes the edition before, and only once', async (t) => {
  const rows = [block({ name: 'Elm St', zip: '20001', lat: 38.9, lon: -77 })];
  const { census, places } = await online(t, {
    [addrfeatPath('11001', TIGER_YEAR - 1)]: addrfeatZip('11001', rows, TIGER_YEAR - 1),
  });
  await places.downloadStates(['DC']);
  await places.downloadStates(['DC']);
  assert.equal(census.requests.length, 3);
  assert.match(places.lines.at(-1), /no newer edition/);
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

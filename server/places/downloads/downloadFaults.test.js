import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEB_PAGE, everyCounty, online, settled, stateOf, until } from '../../../testing/census.js';
import { addrfeatPath, addrfeatZip } from '../../../testing/streetFiles.js';
import { surgeUsers } from '../../../testing/surge.js';
import { TIGER_YEAR } from '../streets/census.js';
import { DOWNLOAD_LIMITS } from './queue.js';

const NORMAN = '412 Maple St, Norman, OK 73069';
const WICHITA = '412 Maple St, Wichita, KS 67202';
const DALLAS = '412 Maple St, Dallas, TX 75201';
const CLEVELAND = addrfeatPath('40027');
const SEDGWICK = addrfeatPath('20173');

const status = (code) => (request, response) => response.writeHead(code).end();
const hang = () => {};
const hangUp = (request, response) =>
  response.writeHead(200, { 'content-length': 999 }).write('PK', () => response.destroy());
const always = (reply) => new Proxy({}, { get: (set, path) => set[path] ?? reply });
const stateFor = (places, text, asker) => stateOf(places.search(text, undefined, asker)[0]);

const FAULTS = {
  'a web page': WEB_PAGE,
  'a cut-off zip': addrfeatZip().subarray(0, 300),
  "another county's zip": addrfeatZip('40109'),
  'a dropped connection': hangUp,
  'a 429': status(429),
  'a 503': status(503),
};

for (const [fault, reply] of Object.entries(FAULTS)) {
  test(`${fault} is tried three times, leaves the house unchecked, and is tried again after a rest`, async (t) => {
    let now = 0;
    const { census, places } = await online(t, { [SEDGWICK]: reply }, { clock: () => now });
    assert.equal(stateOf(await settled(places, WICHITA)), 'unchecked');
    assert.equal(census.requests.filter((path) => path === SEDGWICK).length, 3);
    assert.match(places.lines.join(), /^Streets: a county was not loaded/);
    assert.doesNotMatch(places.lines.join(), /\d{5}|Maple|Wichita/);

    Object.assign(census.replies, everyCounty());
    now += DOWNLOAD_LIMITS.restMs;
    assert.equal(stateOf(await settled(places, WICHITA)), 'found');
  });
}

test('Retry ends a rest, which asking again does not', async (t) => {
  const { census, places, asked } = await online(t, {}, { clock: () => 0 });
  await settled(places, WICHITA);
  Object.assign(census.replies, everyCounty());
  assert.equal(stateFor(places, WICHITA), 'unchecked');
  assert.deepEqual(asked(), ['20173', '20173']);
  assert.equal(stateFor(places, WICHITA, { retry: true }), 'pending');
  assert.equal(stateOf(await settled(places, WICHITA)), 'found');
});

test('after a 404 or a web page, the very next request is for the edition before', async (t) => {
  const earlier = addrfeatPath('40027', TIGER_YEAR - 1);
  for (const reply of [status(404), WEB_PAGE]) {
    const { census, places } = await online(t, {
      [CLEVELAND]: reply,
      [earlier]: addrfeatZip('40027', undefined, TIGER_YEAR - 1),
    });
    places.search(NORMAN, undefined, { client: 'a' });
    places.search(WICHITA, undefined, { client: 'b' });
    assert.equal(stateOf(await settled(places, NORMAN)), 'found');
    assert.deepEqual(census.requests.slice(0, 2), [CLEVELAND, earlier]);
  }
});

test('a fault that may pass does not settle for the edition before', async (t) => {
  for (const reply of [status(503), hangUp]) {
    const { census, places } = await online(t, { [SEDGWICK]: reply });
    await settled(places, WICHITA);
    assert.deepEqual(census.requests, [SEDGWICK, SEDGWICK, SEDGWICK]);
  }
});

test('an outage is logged once, not for each county', async (t) => {
  const { places } = await online(t, always(status(503)));
  await Promise.all([NORMAN, WICHITA, DALLAS].map((text) => settled(places, text)));
  assert.equal(places.lines.length, 1);
});

test('requests keep their distance, and more of it after failures', async (t) => {
  const times = [];
  const note = (request, response) => {
    times.push(performance.now());
    response.writeHead(times.length === 1 ? 404 : 503).end();
  };
  const { places } = await online(t, always(note), { limits: { paceMs: 50 } });
  places.search(NORMAN);
  await until(() => times.length >= 4);
  for (const [at, least] of [45, 95, 195].entries()) assert.ok(times[at + 1] - times[at] > least);
});

test('a failing county lets the next go before its second try', async (t) => {
  const { places, asked } = await online(t, { ...everyCounty(), [SEDGWICK]: status(503) });
  places.search(WICHITA, undefined, { client: 'a' });
  assert.equal(stateOf(await settled(places, NORMAN, { client: 'b' })), 'found');
  assert.deepEqual(asked().slice(0, 2), ['20173', '40027']);
});

test('a hung download holds up no other, and only so many hang at once', async (t) => {
  const replies = { ...everyCounty(), [SEDGWICK]: hang };
  const { places } = await online(t, replies, { limits: { patienceMs: 20, mostAtOnce: 2 } });
  places.search(WICHITA, undefined, { client: 'a' });
  assert.equal(stateOf(await settled(places, NORMAN, { client: 'b' })), 'found');
  assert.equal(stateFor(places, WICHITA), 'pending');

  const stuck = await online(t, always(hang), { limits: { patienceMs: 1, mostAtOnce: 2 } });
  for (const text of [NORMAN, WICHITA, DALLAS]) stuck.places.search(text);
  await until(() => stuck.asked().length >= 2);
  // A whole download elsewhere is time enough for a third request.
  await settled(places, '412 Maple St, Tulsa, OK 74103');
  assert.equal(stuck.asked().length, 2);
});

test('a client that asks for hundreds of counties loses none, and delays another by one', async (t) => {
  const { places, asked } = await online(t, everyCounty());
  const greedy = surgeUsers(400, ['NE', 'IA', 'SD']);
  const states = () => new Set(greedy.map(({ text }) => stateFor(places, text, { client: 'a' })));
  states();
  assert.deepEqual(states(), new Set(['pending']));
  assert.ok(places.queueDepth().asked > 200);
  await settled(places, NORMAN, { client: 'b' });
  assert.ok(asked().indexOf('40027') <= 1);
});

test('the county that most people wait for goes first', async (t) => {
  const { places, asked } = await online(t, {});
  for (let times = 0; times < 5; times += 1) places.search(NORMAN, undefined, { client: 'a' });
  for (const client of ['b', 'c']) places.search(WICHITA, undefined, { client });
  await until(() => asked().length > 0);
  assert.equal(asked()[0], '20173');
});

test('in an outage nobody waits long, and the queue is kept for when it ends', async (t) => {
  let now = 0;
  let held;
  const failThenHold = (request, response) => {
    if (asked().length <= 4) response.writeHead(503).end();
    else held = response;
  };
  const options = { clock: () => now, limits: { patienceMs: 60_000 } };
  const { census, places, asked } = await online(t, always(failThenHold), options);
  for (const text of [NORMAN, WICHITA, DALLAS]) places.search(text, undefined, { client: text });
  await until(() => held);
  const wichita = (retry) => stateFor(places, WICHITA, { client: WICHITA, retry });
  assert.equal(wichita(), 'pending');
  now += DOWNLOAD_LIMITS.outageWaitMs + 1;
  assert.deepEqual([wichita(), wichita(true)], ['unchecked', 'pending']);

  Object.assign(census.replies, everyCounty());
  held.writeHead(503).end();
  await until(() => places.queueDepth().asked === 0);
  assert.equal(stateFor(places, DALLAS), 'found');
});

test('in a surge over a whole state, with faults, nobody is told "not found"', async (t) => {
  const replies = {
    ...everyCounty(),
    [addrfeatPath('56021')]: status(503),
    [addrfeatPath('56025')]: WEB_PAGE,
  };
  const { places } = await online(t, replies, { clock: () => 0 });
  const users = surgeUsers(200, ['WY']);
  const told = new Set();
  for (let waiting = users; waiting.length > 0;) {
    const states = waiting.map(({ text, client }) => stateFor(places, text, { client }));
    for (const state of states) told.add(state);
    waiting = waiting.filter((user, at) => states[at] === 'pending');
    const { asked } = places.queueDepth();
    await until(() => waiting.length === 0 || places.queueDepth().asked < asked);
  }
  assert.deepEqual(told, new Set(['pending', 'found', 'unchecked']));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { startFakeAgency } from '../../../testing/fakeAgency.js';
import { testApp, testServices } from '../../../testing/services.js';
import { writeAddrfeatZip } from '../../../testing/streetFiles.js';

const post = (app, body) => app.inject({ method: 'POST', url: '/geocode/list', body });

const briefOf = ({ line, place, ...beside }) =>
  [
    line,
    place?.address ?? place?.label.split(',')[0] ?? 'none',
    place && (place.standIn ? beside.unsure : !place.clear) && 'unsure',
    place?.unit,
    (place ?? beside).lossDate,
    beside.unreadDate && `unread ${beside.unreadDate}`,
    (place ?? beside).claimNumber,
  ]
    .filter(Boolean)
    .join(' ');

// prettier-ignore
const LISTS = [
  ['412 Maple St, Norman OK\r\n\r\n414 Maple St, Norman OK\r\nThanks, Susan', '1 412 Maple St', '3 414 Maple St', '4 none'],
  ['Karen Warren\tNorman\tOK\t73069\t412 Maple St\r\t\t\rJo Hill\tNorman\tOK\t73069\t', '1 412 Maple St', '3 none'],
  ['Open claims\n\nZIP;Claim #;Street Address;Date of Loss;Inspected\n73069;A-17;412 Maple St;5/21/2024;6/1/2024', '4 412 Maple St 2024-05-21 A-17'],
  ['Customer addresses\nName,Address\n"Hill, Jo", "412 Maple St, Norman, OK"', '3 412 Maple St'],
  ['property_address,lossDate,Notes\n"412 Maple St\nNorman, OK",45433,"2"" hail"\n"414 Maple St Apt 2, Norman OK"', '2 412 Maple St 2024-05-21', '4 414 Maple St 2'],
  ['"Jo,412 Maple St,Norman OK\nAl,414 Maple St,Norman OK,2"', '1 412 Maple St', '2 414 Maple St'],
  ['Claim,Address\nHill, Jo,412 Maple St, Norman, OK', '2 412 Maple St'],
  ['Street Name\tHouse No\tZip\nMaple St\t412\t73069.0', '2 412 Maple St'],
  ['Zip\tAddress\n2108\t1 Elm St', '2 1 Elm St, Boston, MA 02108'],
  ['1 Elm St\tBoston\tMA\t2108', '1 1 Elm St, Boston, MA 02108'],
  ['| Address | DOL |\n|---|---|\n| 412 Maple St, Norman OK | 2024-05-21 |', '3 412 Maple St 2024-05-21'],
  ['Jo Hill\n412 Maple St\nNorman, OK 73069\n\n414 Maple St\nNorman, OK', '1 none', '2 412 Maple St', '5 414 Maple St'],
  ['1. 412 Maple St, Norman OK - 5/21/24\nMaple Street\nJo Hill, no address', '1 412 Maple St 2024-05-21', '2 none', '3 none'],
  ['Mailing Address,Mailing ZIP,Address,Unit,ZIP,Claim\n1 Elm St,02108,412 Maple St,3B,73069,0017\n1 Elm St,02108,,,,0018', '2 412 Maple St 3B 0017', '3 none 0018'],
  ['73069\t55117\t412 Maple St\tAl Street\tNorman\t\n73069\t900\t412 Maple St\tJo Warren\tNorman\tApt 2', '1 412 Maple St unread 55117', '2 412 Maple St 2'],
  ['1 Elm St, Boston MA 02108 or 100 Main St, Dallas TX 75201', '1 1 Elm St, Boston, MA 02108 unsure'],
  ['Address;Claim #;DOL;Notes\n412 Maple St 73069;;;called 9/1/2023\n414 Maple St 73069;414;5/21/24;next door is claim 998, DOL 5/19/2022', '2 412 Maple St', '3 414 Maple St 2024-05-21 414'],
  ['Address;Loss;Claim;Date\n412 Maple St 73069;Hail;$12,500;5/21/24', '2 412 Maple St 2024-05-21'],
  ['Address;Notes\n412 Maple St 73069;claim 998, DOL 5/19/2022', '2 412 Maple St 2022-05-19 998'],
  ['Address;Claim No;Storm Date\n412 Maple St 73069;HO 55/123.4;8/32/2023\n414 Maple St 73069;1.23457E+11;####\n;#7;11-Aug', '2 412 Maple St unread 8/32/2023 HO 55/123.4', '3 414 Maple St unread ####', '4 none unread 11-Aug 7'],
  ['412 Maple St\t73069\t45149\n1 Elm St\t45202\t', '1 412 Maple St unread 45149', '2 1 Elm St, Cincinnati, OH 45202'],
  [`Notes\tAddress\n${'Gutters. '.repeat(300)}\t412 Maple St, Norman OK`, '2 412 Maple St'],
];

test('/geocode/list places each row, however the list was saved', async (t) => {
  const services = testServices(t);
  await services.places.importFile(writeAddrfeatZip());
  const app = await testApp(t, services);
  const read = [];
  for (const [text] of LISTS)
    read.push([text, ...(await post(app, { text })).json().rows.map(briefOf)]);
  assert.deepEqual(read, LISTS);

  const [place] = (await app.inject('/geocode?q=412+Maple+St&near=35.2,-97.4')).json();
  const reply = await post(app, { text: '412 Maple St', near: '35.2,-97.4' });
  assert.deepEqual(reply.json(), { rows: [{ line: 1, place }] });
  assert.doesNotMatch(services.lines.join(), /Maple/);
});

test('/geocode/list takes 500 rows, answers others meanwhile, and says why it refuses', async (t) => {
  const app = await testApp(t, testServices(t));
  const listOf = (count) => `2024 Claims\nAddress\n${'412 Maple St, Norman OK\n'.repeat(count)}`;
  let isDone = false;
  const whole = post(app, { text: listOf(500) }).finally(() => (isDone = true));
  let searches = 0;
  for (; !isDone; searches += 1) await app.inject('/geocode?q=norman').then(nextTurn);
  assert.equal((await whole).json().rows.length, 500);
  assert.ok(searches > 3);

  for (const [body, status, message] of [
    [{ text: listOf(501) }, 422, /text has over 500 rows/],
    [{ text: 'a\n'.repeat(100_000) }, 422, /text has over 500 rows/],
    [{ text: 'a'.repeat(250_001) }, 400, /^text .* 250000/],
    [
      { text: '1 Elm St 73069, 11/08/2023\n3 Elm St 73069, 21/05/2024' },
      422,
      /Line 2 .*21\/05\/2024/,
    ],
    [{ text: `Address${',x'.repeat(50_000)}\n1 Elm St` }, 422, /Line 1 .* over 250 columns/],
    [{}, 400, /^text /],
    [{ text: 'a', near: 'here' }, 400, /^near /],
  ]) {
    const reply = await post(app, body);
    assert.equal(reply.statusCode, status);
    assert.match(reply.json().message, message);
  }
});

test('a slow list is answered, and a withdrawn one is dropped', async (t) => {
  const services = testServices(t);
  const app = await testApp(t, services, { largeReplyLimits: { stallMs: 20 } });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const send = (signal) =>
    fetch(`${url}/geocode/list`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'accept-encoding': 'identity' },
      body: JSON.stringify({ text: '412 Maple St Norman OK\n'.repeat(100) }),
      signal,
    });
  const leaving = new AbortController();
  const { search } = services.places;
  const { mock } = t.mock.method(services.places, 'search', (...asked) => {
    leaving.abort();
    return search(...asked);
  });
  await assert.rejects(send(leaving.signal));
  assert.equal((await (await send()).json()).rows.length, 100);
  assert.ok(mock.callCount() < 200);
});

test("a list's counties wait behind a single search's", async (t) => {
  const census = await startFakeAgency();
  t.after(census.close);
  const services = testServices(t, { upstream: census.url });
  const app = await testApp(t, services);
  const { rows } = (
    await post(app, { text: '1 Elm St 67202\n1 Elm St 02108\n1 Elm St 80903' })
  ).json();
  assert.equal(rows.at(-1).place.pending, true);
  const { asked, ahead } = services.places.queueDepth();
  assert.deepEqual([asked, ahead > 1], [0, true]);
});

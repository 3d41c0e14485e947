import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '../../core/dates.js';
import { archiveTest } from '../../testing/archiveTest.js';
import { startFakeAgency } from '../../testing/fakeAgency.js';
import {
  LSR_PATH,
  NCEI_PATH,
  NORMAN,
  lsrCsv,
  lsrReplies,
  nceiCsv,
  nceiFileName,
  nceiIndex,
  nceiReplies,
} from '../../testing/stormFiles.js';
import { tempDir } from '../../testing/tempDir.js';
import { createUpstream, silenceBehind } from '../upstream.js';
import { openArchive } from './index.js';

const hail = (time, sizeIn = 1) => ({ time: `2024-${time}Z`, sizeIn });
const FINAL = [hail('08-30T22:00'), hail('08-31T22:00')];
const FEED = [
  hail('08-30T22:00', 2),
  hail('08-31T22:00', 2),
  hail('09-01T08:00', 3),
  hail('09-09T22:00', 2),
];
const SYNCED = ['2024-09-09 LSR 2', '2024-08-31 LSR 2,3', '2024-08-30 NCEI 1'];
const BEFORE_2024 = { from: '2015-01-01', to: '2023-12-31' };
const REISSUE = nceiFileName(2024, '20260101');

const agencies = (final = FINAL, options) => ({
  ...nceiReplies(final, { firstYear: 2024, ...options }),
  ...lsrReplies(FEED),
});

async function synced(t) {
  const made = await archiveTest(t, { replies: agencies() });
  await made.archive.sync();
  return { ...made, replies: made.fakeAgency.replies };
}

/** An archive whose clock and request limits a test can move. */
async function adjustable(t, replies) {
  const dataDir = tempDir();
  const fakeAgency = await startFakeAgency(replies);
  t.after(() => fakeAgency.close());
  const time = { now: Date.parse('2024-09-10T18:00Z') };
  const limits = { retries: 0 };
  const warnings = [];
  const log = { info() {}, warn: (line) => warnings.push(line) };
  const upstream = createUpstream({ mirror: fakeAgency.url, limits });
  const archive = openArchive({ dataDir, clock: () => time.now, upstream, log });
  t.after(() => archive.close());
  return { archive, fakeAgency, time, limits, warnings, dataDir };
}

test("the feed fills from NCEI's last whole storm day, one source a day", async (t) => {
  const { brief, archive, fakeAgency, services } = await synced(t);
  assert.deepEqual(await brief(), SYNCED);
  const { finalThrough, preliminaryThrough, gaps } = archive.coverage();
  assert.deepEqual([finalThrough, preliminaryThrough], ['2024-08-30', '2024-09-10']);
  assert.deepEqual(gaps, [BEFORE_2024]);
  assert.deepEqual(fakeAgency.requests.slice(2), [
    `${LSR_PATH}?sts=2024-09-08T12:00Z&ets=2024-09-11T12:00Z&fmt=csv`,
    `${LSR_PATH}?sts=2024-08-31T12:00Z&ets=2024-09-08T12:00Z&fmt=csv`,
  ]);
  assert.deepEqual(readdirSync(join(services.dataDir, 'archive-downloads')), []);
});

test('years come newest first, each served as it lands, and only once', async (t) => {
  const replies = agencies(FINAL, { firstYear: 2023 });
  const { archive, fakeAgency, services } = await archiveTest(t, { replies });
  const [path, bytes] = Object.entries(replies).find(([name]) => name.includes('d2023'));
  let meanwhile;
  replies[path] = (request, response) => {
    meanwhile = archive.coverage();
    response.end(bytes);
  };
  await archive.sync();
  assert.deepEqual([meanwhile.finalThrough, meanwhile.gaps[0]], ['2024-08-30', BEFORE_2024]);
  assert.deepEqual(meanwhile.loading, { yearsLoaded: 1, yearsTotal: 2 });
  assert.equal(archive.coverage().loading, null);
  assert.match(services.lines.join('\n'), /\[1\/2\] NCEI 2024: 2 hail.*\n\[2\/2\] NCEI 2023/);
  await archive.sync();
  assert.equal(fakeAgency.requests.filter((url) => url.endsWith('.gz')).length, 2);
});

test('final reports replace preliminary ones when they come', async (t) => {
  const replies = agencies();
  const { archive, brief } = await archiveTest(t, { now: '2024-10-03T18:00Z', replies });
  await archive.sync();
  Object.assign(replies, agencies([...FINAL, hail('09-20T22:00')], { edition: '20260101' }));
  await archive.sync();
  assert.deepEqual(await brief(), ['2024-09-20 NCEI 1', '2024-08-31 NCEI 1', '2024-08-30 NCEI 1']);
});

test("a quiet window closes the gap, and hides none of NCEI's part-day", async (t) => {
  const { archive, brief } = await archiveTest(t, {
    replies: { ...agencies(), ...lsrReplies([]) },
  });
  await archive.sync();
  assert.deepEqual(archive.coverage().gaps, [BEFORE_2024]);
  assert.deepEqual(await brief(), ['2024-08-31 NCEI 1', '2024-08-30 NCEI 1']);
});

test('of a year listed twice the newer file wins; an empty index is a loud failure', async (t) => {
  const { archive, replies, brief } = await synced(t);
  replies[NCEI_PATH] = nceiIndex([REISSUE, nceiFileName(2024), nceiFileName(1999)]);
  replies[NCEI_PATH + REISSUE] = gzipSync(nceiCsv([hail('08-30T22:00', 4)]));
  await archive.sync();
  replies[NCEI_PATH] = nceiIndex([]);
  await assert.rejects(archive.sync(), /index: the page lists no storm files/);
  assert.equal((await brief()).at(-1), '2024-08-30 NCEI 4');
});

const hangUpAfter = (start) => (request, response) =>
  response.writeHead(200, { 'content-length': 99_999 }).write(start, () => response.destroy());
const NEWER = gzipSync(nceiCsv([hail('08-30T22:00', 4), hail('08-31T22:00', 4)]));
const FAULTS = [
  ['a time-out', () => {}, () => {}, /took over/],
  ['an error page with status 200', '<html>Busy</html>', '<html>Busy</html>', /web page/],
  ['an empty reply', '', '', /is empty/],
  ['a dropped connection', hangUpAfter(NEWER), hangUpAfter(lsrCsv([])), /could not be reached/],
  ['a cut-off file', NEWER.subarray(0, -9), lsrCsv(FEED).slice(0, -30), /cut off/],
  ['a much smaller file', gzipSync(nceiCsv([{ type: 'Heat' }])), '', /(under half|is empty)/],
  ['the wrong file', gzipSync(lsrCsv([])), nceiCsv(FINAL), /another kind/],
];
for (const [fault, nceiReply, lsrReply, message] of FAULTS) {
  test(`${fault} from either source leaves the last good data serving`, async (t) => {
    const { archive, fakeAgency, limits } = await adjustable(t, agencies());
    await archive.sync();
    if (fault === 'a time-out') limits.timeoutMs = 1000;
    const before = archive.history(NORMAN);
    fakeAgency.replies[NCEI_PATH] = nceiIndex([REISSUE]);
    fakeAgency.replies[NCEI_PATH + REISSUE] = nceiReply;
    fakeAgency.replies[LSR_PATH] = lsrReply;
    const failure = await archive.sync().catch((error) => error);
    const [ncei, lsr] = failure.message.split('\n');
    assert.match(ncei, new RegExp(`^NCEI 2024: .*${message.source}`));
    assert.match(lsr, new RegExp(`^Local Storm Reports .*${message.source}`));
    assert.deepEqual(archive.history(NORMAN), before);
  });
}

const sizesIn = (archive) =>
  archive
    .history(NORMAN)
    .rows.toJSON()
    .map(({ stormDay, max5 }) => `${stormDay} ${max5}`);

test('a day that shrinks holds up no other, and is believed after an hour', async (t) => {
  const { archive, fakeAgency, time, warnings } = await adjustable(t, agencies());
  await archive.sync();
  Object.assign(fakeAgency.replies, lsrReplies([hail('09-10T17:00', 3)]));
  for (const minutes of [0, 5, 54]) {
    time.now += minutes * 60_000;
    await archive.syncRecent();
    assert.deepEqual(sizesIn(archive).slice(0, 2), ['2024-09-10 3', '2024-09-09 2']);
  }
  assert.equal(warnings.length, 1);
  assert.match(warnings[0], /under half .* for 2024-09-09/);
  time.now += 60_000;
  await archive.syncRecent();
  assert.deepEqual(sizesIn(archive).slice(0, 2), ['2024-09-10 3', '2024-08-31 3']);
});

test("a day that loses all of a state's 20 reports is believed only by force", async (t) => {
  const many = (state, length, hour) =>
    Array.from({ length }, (_, at) => ({ ...hail(`09-09T${hour}:${10 + at}`), state }));
  const [kansas, oklahoma] = [many('KS', 20, 21), many('OK', 30, 22)];
  const { archive, fakeAgency, time, warnings } = await adjustable(t, {
    ...agencies(),
    ...lsrReplies([...kansas, ...oklahoma]),
  });
  const count = () => archive.stormDays(1).days[0].reportCount;
  await archive.syncRecent();
  const unusable = kansas.map((report) => ({ ...report, state: '' }));
  Object.assign(fakeAgency.replies, lsrReplies([...unusable, ...oklahoma]));
  for (const hours of [0, 2]) {
    time.now += hours * HOUR_MS;
    await archive.syncRecent();
  }
  assert.deepEqual([count(), warnings.length], [50, 1]);
  assert.match(warnings[0], /2024-09-09 lacks all 20 reports from KS.*--force/);
  await archive.sync({ force: true });
  assert.equal(count(), 30);
});

const TRUE_TIME = Date.parse('2024-09-10T18:00Z');
const SIGNS_OF_A_WRONG_CLOCK = {
  'the server runs on': ({ archive }) => assert.rejects(archive.syncRecent()),
  'the folder is opened offline': ({ dataDir }, t) => archiveTest(t, { data: dataDir }),
  "the feed's reply tells the time": undefined,
};
for (const [sign, whenSetRight] of Object.entries(SIGNS_OF_A_WRONG_CLOCK)) {
  test(`days that a clock ahead took for quiet are a gap until they are read, if ${sign}`, async (t) => {
    const made = await adjustable(t, { ...agencies(), ...lsrReplies(FEED.slice(0, 3)) });
    const { archive, fakeAgency, time } = made;
    const feed = fakeAgency.replies[LSR_PATH];
    fakeAgency.replies[LSR_PATH] = (request, response) => {
      if (!whenSetRight) response.setHeader('date', new Date(TRUE_TIME).toUTCString());
      feed(request, response);
    };
    await archive.sync();
    time.now += 5 * DAY_MS;
    await archive.sync();
    delete fakeAgency.replies[LSR_PATH];
    time.now = TRUE_TIME;
    await whenSetRight?.(made, t);
    time.now += 6 * DAY_MS;
    assert.deepEqual(archive.coverage().gaps, [
      BEFORE_2024,
      { from: '2024-09-10', to: '2024-09-16' },
    ]);

    Object.assign(fakeAgency.replies, lsrReplies([...FEED, hail('09-12T22:00', 1.5)]));
    await archive.syncRecent();
    await archive.syncDue();
    assert.deepEqual(
      [archive.coverage().gaps, sizesIn(archive)[0]],
      [[BEFORE_2024], '2024-09-12 1.5'],
    );
  });
}

test('a clock that is behind for a while takes away no report, and no day before the newest', async (t) => {
  const { archive, time } = await adjustable(t, agencies());
  await archive.sync();
  const before = sizesIn(archive);
  time.now = Date.parse('2024-09-01T06:00Z');
  await archive.syncRecent();
  time.now = TRUE_TIME;
  assert.deepEqual(sizesIn(archive), before);
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2024-09-09', to: '2024-09-10' });
});

test('a shrink that passes is forgotten', async (t) => {
  const { archive, fakeAgency, time } = await adjustable(t, agencies());
  await archive.sync();
  for (const feed of [[], FEED, []]) {
    Object.assign(fakeAgency.replies, lsrReplies(feed));
    time.now += 3_600_000;
    await archive.syncRecent();
  }
  assert.equal(sizesIn(archive)[0], '2024-09-09 2');
});

test('a correction and its row can lie in different windows, either way round', async (t) => {
  const comment = 'Corrects time of previous hail report from Norman.';
  for (const [wrong, right] of [
    ['09-07', '09-08'],
    ['09-08', '09-07'],
  ]) {
    const feed = [hail(`${wrong}T22:00`), { ...hail(`${right}T22:00`), comment }];
    const { archive } = await adjustable(t, { ...agencies(), ...lsrReplies(feed) });
    for (let syncs = 0; syncs < 2; syncs += 1) {
      await archive.sync();
      assert.deepEqual(sizesIn(archive).slice(0, 2), [`2024-${right} 1`, '2024-08-31 1']);
    }
  }
});

test('a silent source is the cause of the failure, so that it is soon tried again', async (t) => {
  const hangUp = (request, response) => response.destroy();
  const { archive } = await adjustable(t, { [NCEI_PATH]: hangUp, [LSR_PATH]: hangUp });
  for (const sync of [archive.syncDue, archive.syncRecent])
    await assert.rejects(sync(), (error) => Boolean(silenceBehind(error)));
});

test('a week in which the feed was down is a gap, until it is fetched', async (t) => {
  const { archive, fakeAgency, time } = await adjustable(t, agencies());
  await archive.sync();
  fakeAgency.replies[LSR_PATH] = (request, response) => response.writeHead(503).end();
  time.now = Date.parse('2024-09-17T18:00Z');
  await assert.rejects(archive.syncRecent(), /answered 503/);
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2024-09-10', to: '2024-09-17' });
  Object.assign(fakeAgency.replies, lsrReplies(FEED));
  await archive.syncRecent();
  assert.deepEqual(archive.coverage().gaps.at(-1), { from: '2024-09-10', to: '2024-09-14' });
  await archive.syncDue();
  assert.deepEqual(archive.coverage().gaps, [BEFORE_2024]);
});

test('older days are fetched again daily, and a late report then joins its day', async (t) => {
  const { archive, fakeAgency, time } = await adjustable(t, agencies());
  await archive.sync();
  Object.assign(fakeAgency.replies, lsrReplies([...FEED, hail('09-03T22:00', 1.5)]));
  const late = { from: Date.parse('2024-09-03T22:00Z'), to: Date.parse('2024-09-03T22:00Z') };
  fakeAgency.requests.length = 0;
  await archive.syncDue();
  assert.deepEqual(fakeAgency.requests, []);
  time.now = Date.parse('2024-09-11T18:01Z');
  await archive.syncDue();
  assert.equal(archive.reportsBetween(late)[0].sizeIn, 1.5);
});

test('when NCEI is out of reach, the operator is told the other ways, and a phone is not', async (t) => {
  const { archive, app } = await archiveTest(t, {
    now: '2015-01-03T18:00Z',
    replies: lsrReplies([]),
  });
  const advice = /NCEI could not be reached.*--import.*npm run demo/;
  await assert.rejects(archive.sync(), advice);
  const reply = await app.inject('/history?lat=35&lon=-97');
  assert.equal(reply.statusCode, 503);
  assert.equal(reply.json().message, "Storm reports aren't available yet. Try again later.");
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUSE, historyRow, radarRow, replyWith } from '../../testing/histories.js';
import { briefOf } from '../history/brief.js';
import { historyOf } from '../history/days.js';
import { dateQuestion } from '../history/question.js';
import { evidenceOfSummary } from '../history/summary.js';
import { FIRST_STORM_DAY } from '../stormDay.js';
import { addressFrom, asking, movedTo } from './address.js';
import { afterReading, checkEach, withChecks } from './checking.js';

const HOME = addressFrom(HOUSE, 'home');
const hailOn = (day, distanceMi, sizeIn = 1.75) => historyRow(day, [{ distanceMi, sizeIn }]);
const OLD = hailOn('2023-08-11', 0.5, 1.5);
const noonOn = (day) => Date.parse(`${day}T18:00:00Z`);

/** The history that a server has on `today`, whole or within `span`. */
function historyOn(today, { hail = [OLD], radar = [], radarFrom, ...coverage } = {}, span) {
  const within = (days) => days.filter(({ stormDay }) => !span || stormDay >= span.from);
  const reply = replyWith({
    hail: within(hail),
    radar: within(radar),
    coverage: { preliminaryThrough: today, ...coverage },
    radarCoverage: { through: today, ...(radarFrom && { from: radarFrom }) },
  });
  return historyOf(reply, noonOn(today), span);
}

function checksOn(address, today, held, starts = []) {
  function fetchHistories([{ from }]) {
    starts.push(from);
    return [historyOn(today, held, { from })];
  }
  return new Promise((resolve) => checkEach([address], fetchHistories, resolve));
}

/** Checks on each of `days`, which maps a date to what the server holds. `starts` are the last's. */
async function checkedOn(days, address = HOME) {
  let starts;
  for (const [today, held] of Object.entries(days)) {
    [address] = withChecks([address], await checksOn(address, today, held, (starts = [])));
  }
  return { ...address, starts };
}

function wordsOf(summary, now = summary?.fetchedAt) {
  if (!summary) return null;
  const brief = briefOf(evidenceOfSummary(summary, now), { place: HOUSE, units: 'us' });
  return [brief.hail.short, brief.detail, brief.caution].filter(Boolean).join(' · ');
}

const LATE = hailOn('2025-05-25', 0.6);
const MARCH = hailOn('2025-03-14', 0.6);
const FINAL = { finalThrough: '2025-03-30' };
const LOADING = { hail: [], gaps: [{ from: FIRST_STORM_DAY, to: '2025-04-30' }] };
const FEED_DOWN = { preliminaryThrough: '2025-06-01' };

// What the server holds at the first check on June 1, on June 2 and on June 30; then the new day.
const NEWS = {
  'hail from before the first check': [{ hail: [LATE] }, { hail: [LATE] }, null],
  'a storm since': [{}, { hail: [hailOn('2025-06-02', 2)] }, '2025-06-02'],
  'an estimate alone': [{}, { radar: [radarRow('2025-06-01')] }, '2025-06-01'],
  'distant hail': [{}, { hail: [hailOn('2025-06-02', 4)] }, null],
  'small hail': [{}, { hail: [hailOn('2025-06-02', 0.2, 0.88)] }, null],
  'a late report': [{}, { hail: [LATE] }, '2025-05-25'],
  'a day that rises in class': [
    { hail: [hailOn('2025-05-25', 2)] },
    { hail: [LATE] },
    '2025-05-25',
  ],
  'a larger size in its class': [{ hail: [LATE] }, { hail: [hailOn('2025-05-25', 0.6, 3)] }, null],
  'hail that turns final': [{ hail: [MARCH] }, { hail: [MARCH], ...FINAL }, null],
  'a report that only the final record has': [{}, { hail: [MARCH], ...FINAL }, '2025-03-14'],
  'old years being loaded': [LOADING, { hail: [MARCH, OLD] }, null],
  'old radar being loaded': [
    { radarFrom: '2025-05-01' },
    { radar: [radarRow('2025-03-14')], ...FINAL },
    null,
  ],
  'a day that goes and comes back': [{ hail: [LATE] }, {}, { hail: [LATE] }, null],
  'a report that is withdrawn': [{}, { hail: [LATE] }, {}, null],
  'a storm that is still unseen': [{}, { hail: [LATE] }, { hail: [LATE] }, '2025-05-25'],
};
for (const [name, row] of Object.entries(NEWS)) {
  test(`${name} is ${row.at(-1) ? '' : 'not '}new hail`, async () => {
    const dates = ['2025-06-01', '2025-06-02', '2025-06-30'];
    const days = Object.fromEntries(row.slice(0, -1).map((held, at) => [dates[at], held]));
    assert.equal((await checkedOn(days)).newHail?.rank.stormDay ?? null, row.at(-1));
  });
}

test('hail that fell while the feed was down is new when it arrives, however late', async () => {
  const { newHail } = await checkedOn({
    '2025-06-01': {},
    '2025-06-30': FEED_DOWN,
    '2025-07-01': { hail: [hailOn('2025-06-03', 0.6), OLD] },
  });
  assert.equal(newHail.rank.stormDay, '2025-06-03');
});

test('a check asks from 14 days before the last, and again for days that turned final', async () => {
  const first = await checkedOn({ '2025-06-01': {} });
  assert.deepEqual(first.starts, [FIRST_STORM_DAY]);
  assert.deepEqual((await checkedOn({ '2025-06-09': {} }, first)).starts, ['2025-05-18']);
  const { starts } = await checkedOn({ '2025-06-09': FINAL }, first);
  assert.deepEqual(starts, ['2025-05-18', '2025-02-28']);
});

test("new hail has its date, size and nearness beside the claim's own answer, until it is read", async () => {
  const held = { hail: [LATE, OLD] };
  const address = await checkedOn(
    { '2025-06-01': {}, '2025-06-02': held, '2025-06-30': held, '2025-07-01': held },
    asking(HOME, dateQuestion('2023-08-11')),
  );
  assert.equal(wordsOf(address.summary), '1.50 in · 0.5 mi NE');
  assert.equal(address.newHail.question.label, 'May 25, 2025');
  assert.match(wordsOf(address.newHail), /^1\.75 in · 0\.6 mi NE/);
  assert.equal(afterReading(address, historyOn('2025-06-01')).newHail, address.newHail);

  const read = afterReading(address, historyOn('2025-07-02', held));
  assert.equal((await checkedOn({ '2025-07-03': held }, read)).newHail, null);
});

test('a figure follows old years that arrive and a report that goes, and outlasts missing data', async () => {
  const figureAfter = async (first, second) =>
    wordsOf((await checkedOn({ '2025-06-01': first, '2025-06-02': second })).summary);
  const whole = '1.50 in · 0.5 mi NE · Aug 11, 2023';
  assert.equal(await figureAfter(LOADING, {}), whole);
  assert.equal(await figureAfter({ hail: [LATE, OLD] }, {}), whole);
  assert.equal(await figureAfter({}, LOADING), whole);
});

test('a figure that no check has renewed gives its date', async () => {
  for (const hail of [[OLD], []]) {
    const { summary } = await checkedOn({ '2025-06-01': { hail } });
    const words = wordsOf(summary, noonOn('2025-06-05'));
    assert.match(words, /as of Jun 1, 2025/i);
    assert.doesNotMatch(words, /No report/);
  }
});

test('a check is dropped if the pin or the question changed while it was on its way', async () => {
  const checks = await checksOn(HOME, '2025-06-01');
  const changed = [
    movedTo(HOME, { ...HOUSE, lat: 35.23 }),
    asking(HOME, dateQuestion('2020-01-01')),
  ];
  for (const address of changed) assert.deepEqual(withChecks([address], checks), [address]);
});

test('a long list goes in batches, and those before a failure are kept', async () => {
  const addresses = [
    ...Array(60).fill(HOME),
    ...Array(101).fill(await checkedOn({ '2025-06-01': {} })),
  ];
  function fetchHistories(places) {
    if (places.length === 10) throw new Error('No signal');
    return places.map(({ from }) => historyOn('2025-06-02', {}, { from }));
  }
  const sizes = [];
  await assert.rejects(checkEach(addresses, fetchHistories, ({ length }) => sizes.push(length)));
  assert.deepEqual(sizes, [100, 1, 25, 25]);
});

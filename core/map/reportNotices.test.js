import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_FILTER, filterForStorm } from './filter.js';
import { reportNotices } from './reportNotices.js';

const COVERAGE = { finalThrough: '2024-01-30', preliminaryThrough: '2024-05-31', gaps: [] };
const OKLAHOMA = { ...FIRST_FILTER, states: ['OK'] };
const UNREACHABLE = { isUnreachable: true, message: "Couldn't reach the server." };

const answerWith = (coverage, more) => ({
  reports: [],
  fetchedAt: Date.parse('2024-05-31T18:00Z'),
  coverage: { ...COVERAGE, ...coverage },
  ...more,
});
const said = (state) =>
  reportNotices({
    shownCount: 0,
    filter: OKLAHOMA,
    today: '2024-05-31',
    stormDay: '2024-05-31',
    ...state,
  })
    .map(({ kind, text }) => `${kind}: ${text}`)
    .join('\n');

test('a covered period with no reports is called quiet', () => {
  const quiet = 'quiet: No storm reports in Oklahoma for the last 30 days.';
  assert.equal(said({ answer: answerWith() }), quiet);
  assert.equal(
    said({ answer: answerWith({ gaps: [{ from: '2024-04-01', to: '2024-04-30' }] }) }),
    quiet,
  );
  assert.equal(said({ answer: answerWith(), shownCount: 3 }), '');
});

test('a storm day that is shown in fewer states than it hit says which', () => {
  const storm = (states, hitStates) =>
    said({ filter: filterForStorm({ stormDay: '2024-05-20', states, hitStates }) });
  assert.equal(
    storm(['OK'], ['TX', 'OK', 'KS']),
    'otherStates: Showing Oklahoma only. This day also has reports in TX, KS.',
  );
  assert.equal(storm(['OK', 'TX'], ['TX', 'OK']), '');
  assert.equal(storm(['OK']), '');
});

test('nothing is called quiet while it is loading, missing or out of date', () => {
  assert.equal(said({}), '');
  const gap = answerWith({ gaps: [{ from: '2024-04-20', to: '2024-05-02' }] });
  assert.match(said({ answer: gap }), /^gap: No data for May 1, 2024 to May 2, 2024\.[^\n]*$/);
  const old = answerWith({ preliminaryThrough: '2024-05-29' });
  assert.match(said({ answer: old }), /^gap: No data for May 30, 2024 to May 31, 2024/);
  assert.match(said({ answer: answerWith(), error: UNREACHABLE }), /^fault: Offline – [^\n]*$/);
  const empty = { status: 503, message: 'No storm reports are loaded yet.' };
  assert.equal(said({ error: empty }), `fault: Reports didn't load. ${empty.message}`);
});

test('a saved copy says what was left out of it', () => {
  const saved = (more) => said({ answer: answerWith({}, more), error: UNREACHABLE });
  assert.match(saved({ total: 0 }), /[AP]M\.$/);
  assert.match(saved({ lacksComments: true }), /[AP]M\. Some comments were left out\.$/);
  assert.match(saved({ reports: [{}], total: 1200 }), /partial\. .* newest 1 of 1,200 reports/);
});

test('a copy saved for another filter never passes for the whole', () => {
  const savedFor = { ...OKLAHOMA, minSizeIn: 1 };
  const answer = answerWith({}, { savedFor });
  const offline = (changes) =>
    said({ answer, error: UNREACHABLE, filter: { ...savedFor, ...changes } });
  const scope = 'Saved: only Oklahoma, May 1, 2024 to May 31, 2024, Hail 1.00 in+, Wind, Tornado.';
  assert.match(offline({ minSizeIn: 2 }), /^fault: Offline – .*[AP]M\.$/);
  assert.ok(offline({ states: ['OK', 'TX'] }).endsWith(`This map is partial. ${scope}`));
  assert.equal(
    offline({ states: ['TX'] }),
    `fault: Reports didn't load. ${UNREACHABLE.message} ${scope}`,
  );
});

test('a server that refuses gives its reason over the saved reports', () => {
  const error = { status: 503, message: 'The server is busy.' };
  const answer = answerWith({}, { savedFor: OKLAHOMA });
  assert.match(said({ answer, error }), /^fault: The server is busy\. Showing saved data from May/);
});

test('too many reports ask for a narrower filter', () => {
  const error = { status: 422, data: { count: 61_000 } };
  assert.match(said({ error }), /^tooMany: 61,000 reports are too many/);
});

test('a period after the end of the data says where that is, and what still works', () => {
  const answer = answerWith({ preliminaryThrough: null });
  assert.match(said({ answer }), /^gap: No data after Jan 30, 2024,.* hail history up to then\.$/);
});

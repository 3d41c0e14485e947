import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_FILTER } from './filter.js';
import { standingOf } from './standing.js';

const COVERAGE = { finalThrough: '2024-01-30', preliminaryThrough: '2024-05-31', gaps: [] };
const UNREACHABLE = { isUnreachable: true, message: "Couldn't reach the server." };

const answerWith = (coverage, more) => ({
  reports: [],
  fetchedAt: Date.parse('2024-05-31T18:00Z'),
  coverage: { ...COVERAGE, ...coverage },
  ...more,
});
const said = (state) =>
  standingOf({
    shownCount: 0,
    filter: { ...FIRST_FILTER, states: ['OK'] },
    range: { from: '2024-05-01', to: '2024-05-31' },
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

test('a saved copy says what it lacks', () => {
  const saved = (more) => said({ answer: answerWith({}, more), error: UNREACHABLE });
  assert.doesNotMatch(saved({ total: 0 }), /Partial/);
  assert.match(saved({ lacksComments: true }), /Partial: some comments/);
  assert.match(
    saved({ reports: [{}], total: 1200 }),
    /Partial: only the newest 1 of 1,200 reports/,
  );
});

test('too many reports ask for a narrower filter', () => {
  const error = { status: 422, data: { count: 61_000 } };
  assert.match(said({ error }), /^tooMany: 61,000 reports are too many/);
});

test('a period after the end of the data says where that is, and what still works', () => {
  const answer = answerWith({ preliminaryThrough: null });
  assert.match(said({ answer }), /^gap: No data after Jan 30, 2024,.* hail history up to then\.$/);
});

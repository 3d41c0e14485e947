import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FETCHED_AT,
  HOUSE,
  TORNADO,
  historyRow,
  historyWith,
  manyRows,
  replyWith,
  windRow,
} from '../../testing/histories.js';
import { randomCases } from '../../testing/randomHistories.js';
import { DAY_MS, addDays } from '../dates.js';
import { stormDayStart } from '../stormDay.js';
import { briefOf } from './brief.js';
import { historyOf } from './days.js';
import { evidenceOf } from './evidence.js';
import { ringPhrase, windPhrase } from './phrases.js';
import { dateQuestion } from './question.js';
import { evidenceOfSummary, summaryAfter, summaryOf } from './summary.js';

const OPTIONS = { place: HOUSE, units: 'us' };
const stored = (value) => JSON.parse(JSON.stringify(value));

const said = (evidence) => ({
  ...briefOf(evidence, OPTIONS),
  rank: evidence.rank,
  rings: evidence.rings.map((ring) => ringPhrase(ring, OPTIONS).long),
  wind: windPhrase(evidence.wind, OPTIONS).long,
  cover: evidence.cover,
});

function cut(reply, isKept) {
  const kept = (days) => days.filter(({ stormDay }) => isKept(stormDay));
  const { rows, windDays, radar } = reply;
  return {
    ...reply,
    rows: kept(rows),
    windDays: kept(windDays),
    radar: { ...radar, days: kept(radar.days) },
  };
}

test('a stored summary says what its history says, also weeks later', () => {
  const cases = randomCases(1);
  for (let run = 0; run < 1500; run += 1) {
    const [history, question] = [historyOf(cases.reply(), FETCHED_AT), cases.question()];
    const now = FETCHED_AT + cases.pick([0, 1, 30]) * DAY_MS;
    assert.deepEqual(
      said(evidenceOfSummary(stored(summaryOf(history, question)), now)),
      said(evidenceOf(history, question, now)),
    );
  }
});

test('a summary brought up to date from recent days equals one of the whole history', () => {
  const cases = randomCases(2);
  const updated = { same: 0, revised: 0 };
  for (let run = 0; run < 1500; run += 1) {
    const [reply, question, checkDay] = [cases.reply(), cases.question(), cases.someDay()];
    const from = addDays(checkDay, -4);
    const isRevised = run % 2 === 1;
    const before = cut(reply, (day) => day < checkDay);
    if (isRevised) {
      reply.coverage.gaps = [];
      const others = cut(cases.reply(), (day) => from <= day && day < checkDay);
      before.rows = [...others.rows, ...before.rows.filter(({ stormDay }) => stormDay < from)];
    }
    const old = stored(summaryOf(historyOf(before, stormDayStart(checkDay)), question));
    const recent = historyOf(
      cut(reply, (day) => day >= from),
      FETCHED_AT,
      { from },
    );
    const after = summaryAfter(old, recent, question);
    if (!after) continue;
    updated[isRevised ? 'revised' : 'same'] += 1;
    assert.deepEqual(
      said(evidenceOfSummary(after, FETCHED_AT)),
      said(evidenceOf(historyOf(reply, FETCHED_AT), question, FETCHED_AT)),
    );
  }
  assert.ok(updated.same > 740 && updated.revised > 400, JSON.stringify(updated));
});

test('recent days alone answer neither another question nor for a report that was taken back', () => {
  const summary = summaryOf(historyWith({ hail: [historyRow('2025-05-25')] }), null);
  const recent = historyOf(replyWith(), FETCHED_AT, { from: '2025-05-18' });
  assert.equal(summaryAfter(summary, recent, null), null);
  assert.equal(summaryAfter(summary, recent, dateQuestion('2020-05-01')), null);
  assert.equal(evidenceOf(recent, dateQuestion('2020-05-01'), FETCHED_AT).hail.state, 'unknown');
});

test('a row is as careful as the screen about a gap and about its age', () => {
  const cautionOf = (parts, now) =>
    briefOf(evidenceOfSummary(summaryOf(historyWith(parts), null), now), OPTIONS).caution;
  const hail = [historyRow('2020-05-01')];
  const coverage = { gaps: [{ from: '2023-01-01', to: '2023-12-31' }] };
  assert.equal(cautionOf({ hail }, FETCHED_AT), '');
  assert.equal(cautionOf({ hail, coverage }, FETCHED_AT), 'Data missing');
  assert.equal(cautionOf({ hail }, FETCHED_AT + 20 * DAY_MS), 'As of Jun 1, 2025');
});

test('beside a tornado, a row says that it is hail that has no report', () => {
  const history = historyWith({ wind: [windRow('2022-04-13', [TORNADO])] });
  const evidence = evidenceOf(history, dateQuestion('2022-04-13'), FETCHED_AT);
  const { lead, detail } = briefOf(evidence, OPTIONS);
  assert.deepEqual([lead, detail], ['Hail: no report', 'EF2 tornado']);
});

test('the summary of a long history stays small', () => {
  const { length } = JSON.stringify(summaryOf(historyWith({ hail: manyRows(150) }), null));
  assert.ok(length < 700, `${length} characters`);
});

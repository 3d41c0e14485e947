import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, historyRow, historyWith } from '../../testing/histories.js';
import { detailDaysOf, mergeDetails, withDetails } from './dayDetails.js';
import { evidenceOf } from './evidence.js';
import { dateQuestion } from './question.js';

const evidenceOn = (date, parts) => evidenceOf(historyWith(parts), dateQuestion(date), FETCHED_AT);
const told = (...summaries) => ({ summaries, nearestHail: null });

test('a date asks for its two storm days, and takes only the summaries of its own reports', () => {
  const evidence = evidenceOn('2024-05-04', {
    hail: ['2024-05-04', '2024-05-03'].map((day) => historyRow(day)),
  });
  assert.deepEqual(detailDaysOf(evidence, FETCHED_AT), ['2024-05-04', '2024-05-03']);
  const details = { '2024-05-03': told('Friday.'), '2024-05-04': told('Saturday.') };
  assert.deepEqual(withDetails(evidence, details).summaries, ['Saturday.']);
  assert.deepEqual(detailDaysOf(evidenceOn('2025-06-02'), FETCHED_AT), []);
});

test('a new summary replaces the saved one, and an empty reply does not', () => {
  assert.deepEqual(
    mergeDetails({ a: told('Old.'), b: told('Kept.') }, { a: told('New.'), b: told() }),
    { a: told('New.'), b: told('Kept.') },
  );
});

test('a saved preliminary report is no longer the nearest once its day is final', () => {
  const nearestOn = (date) => {
    const [nearestHail] = historyRow(date, [{ distanceMi: 9, preliminary: true }]).reports;
    return withDetails(evidenceOn(date), { [date]: { summaries: [], nearestHail } }).nearestHail;
  };
  assert.equal(nearestOn('2025-05-03').distanceMi, 9);
  assert.equal(nearestOn('2024-05-03'), null);
});

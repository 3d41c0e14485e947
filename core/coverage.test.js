import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WHOLE_COVERAGE } from '../testing/histories.js';
import { coverageLines, coverageOn, gapWarning } from './coverage.js';

const GAPS = [
  { from: '2016-01-01', to: '2016-12-31' },
  { from: '2025-03-04', to: '2025-03-04' },
  { from: '2025-04-01', to: '2025-04-03' },
];

test('coverage names both sources and every gap', () => {
  assert.deepEqual(coverageLines({ ...WHOLE_COVERAGE, gaps: GAPS }), [
    'Final reports through Feb 27, 2025.',
    'Preliminary reports through Jun 1, 2025. They can arrive late or change.',
    'No data for Jan 1, 2016 to Dec 31, 2016.',
    'No data for Mar 4, 2025.',
    'No data for Apr 1, 2025 to Apr 3, 2025.',
  ]);
  assert.equal(coverageLines(WHOLE_COVERAGE).at(-1), 'No gaps since Jan 1, 2015.');
  assert.match(coverageLines({ ...WHOLE_COVERAGE, sample: true })[0], /^Sample data/);
});

test('the days since an answer was given become a gap', () => {
  assert.deepEqual(coverageOn(WHOLE_COVERAGE, '2025-06-01').gaps, []);
  assert.deepEqual(coverageOn({ ...WHOLE_COVERAGE, gaps: [GAPS[0]] }, '2025-06-09').gaps, [
    GAPS[0],
    { from: '2025-06-02', to: '2025-06-09' },
  ]);
});

test('a last gap grows with time, and a slow device clock does not shrink it', () => {
  const gaps = [{ from: '2025-02-28', to: '2025-06-01' }];
  const coverage = { ...WHOLE_COVERAGE, preliminaryThrough: null, gaps };
  assert.deepEqual(coverageOn(coverage, '2025-07-01').gaps, [{ ...gaps[0], to: '2025-07-01' }]);
  assert.deepEqual(coverageOn(coverage, '2025-04-01').gaps, gaps);
});

test('a warning names a few gaps and counts many', () => {
  assert.equal(gapWarning([]), null);
  assert.match(gapWarning([GAPS[1]]), /^No data for Mar 4, 2025\. /);
  assert.match(gapWarning(GAPS), /^No data for 370 days in 3 gaps\. /);
});

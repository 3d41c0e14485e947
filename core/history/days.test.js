import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  FETCHED_AT,
  TORNADO,
  hailOnlyHistory,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../testing/histories.js';
import { DAY_MS, addDays } from '../dates.js';
import { isWithin, unionOf } from '../ranges.js';
import { coveredDays, mergeHistories } from './days.js';

const MAY_3 = '2024-05-03';
const YEAR_2024 = [{ from: '2024-01-01', to: '2024-12-31' }];
const ALL_KINDS = { hail: [historyRow(MAY_3)], wind: [windRow(MAY_3)], radar: [radarRow(MAY_3)] };
const SAVED = historyWith(ALL_KINDS);

const tenDaysOn = ({ coverage, radarCoverage, ...parts } = {}) =>
  historyWith({
    ...parts,
    coverage: { preliminaryThrough: '2025-06-11', ...coverage },
    radarCoverage: { through: '2025-06-11', ...radarCoverage },
    fetchedAt: FETCHED_AT + 10 * DAY_MS,
  });
const fieldsOf = ({ days }) => days.map((day) => Object.keys(day).sort().join(' '));

test('the three kinds join into days, newest first', () => {
  const history = historyWith({ ...ALL_KINDS, radar: [radarRow('2025-01-01'), radarRow(MAY_3)] });
  assert.deepEqual(fieldsOf(history), ['radar stormDay', 'hail radar stormDay wind']);
  assert.deepEqual(history.days[1].radar, { atPin: 1.4, max1: 1.4, preliminary: false });
});

test('a history with hail alone speaks for neither wind nor radar', () => {
  assert.deepEqual(coveredDays(hailOnlyHistory([])), {
    hail: [{ from: '2015-01-01', to: '2025-06-01' }],
    radar: [],
    wind: [],
  });
});

test('each kind is kept only where its own coverage has a gap, and marked', () => {
  const noReports = mergeHistories(SAVED, tenDaysOn({ coverage: { gaps: YEAR_2024 } }));
  assert.deepEqual(fieldsOf(noReports), ['hail savedAt stormDay wind']);
  assert.equal(noReports.days[0].savedAt, FETCHED_AT);
  assert.deepEqual(noReports.coverage.gaps, []);

  const noRadar = mergeHistories(SAVED, tenDaysOn({ radarCoverage: { gaps: YEAR_2024 } }));
  assert.deepEqual(fieldsOf(noRadar), ['radar savedAt stormDay']);
  assert.deepEqual(mergeHistories(SAVED, tenDaysOn()).days, [], 'a withdrawn report is no gap');
});

test('a saved copy does not cover the day that it was fetched on, nor those since', () => {
  const gaps = [{ from: '2015-01-01', to: '2025-06-11' }];
  const empty = tenDaysOn({ coverage: { finalThrough: null, preliminaryThrough: null, gaps } });
  const { coverage } = mergeHistories(SAVED, empty);
  assert.deepEqual(coverage.gaps, [{ from: '2025-06-01', to: '2025-06-11' }]);
  assert.equal(coverage.finalThrough, '2025-02-27');
});

test("a saved copy with hail alone does not fill wind's gaps", () => {
  const merged = mergeHistories(hailOnlyHistory([]), tenDaysOn({ coverage: { gaps: YEAR_2024 } }));
  assert.deepEqual([merged.coverage.gaps, merged.windGaps], [[], YEAR_2024]);
});

test('a tornado found by its track outlasts an answer with no tracks', () => {
  const saved = historyWith({ wind: [windRow(MAY_3, [TORNADO]), windRow('2020-01-01')] });
  const { days } = mergeHistories(saved, tenDaysOn({ coverage: { lacksTracks: true } }));
  assert.deepEqual(days, [{ ...saved.days[0], savedAt: FETCHED_AT }]);
});

test('sample storms never fill a gap in real ones', () => {
  const fresh = tenDaysOn({ coverage: { gaps: YEAR_2024 } });
  const sample = historyWith({ ...ALL_KINDS, coverage: { sample: true } });
  assert.equal(mergeHistories(sample, fresh), fresh);
});

test('merging is idempotent, and loses no day that the newer answer cannot speak for', () => {
  const dayAt = (index) => addDays('2025-05-01', index);
  const historyOn = (last) => {
    const day = fc.integer({ min: 0, max: last }).map(dayAt);
    const rows = (make) => fc.uniqueArray(day).map((days) => days.map((each) => make(each)));
    const gaps = fc.array(fc.record({ from: day, to: day }), { maxLength: 3 }).map(unionOf);
    const parts = { hail: rows(historyRow), wind: rows(windRow), radar: rows(radarRow) };
    const fetchedAt = Date.parse(`${dayAt(last)}T18:00Z`);
    return fc
      .tuple(fc.record(parts), gaps, gaps, fc.nat(3))
      .map(([kinds, reportGaps, radarGaps, shape]) => {
        const coverage = { preliminaryThrough: dayAt(last), gaps: reportGaps };
        const radarCoverage = { through: dayAt(last), gaps: radarGaps };
        return shape === 0
          ? hailOnlyHistory(kinds.hail, coverage, fetchedAt)
          : historyWith({ ...kinds, coverage, radarCoverage, fetchedAt });
      });
  };
  const holds = (saved, fresh) => {
    const merged = mergeHistories(saved, fresh);
    assert.deepEqual(mergeHistories(merged, fresh), merged);
    assert.deepEqual(mergeHistories(merged, merged), merged);
    const [before, now, together] = [saved, fresh, merged].map(coveredDays);
    for (let index = 0; index <= 30; index += 1) {
      const day = dayAt(index);
      for (const kind of ['hail', 'radar', 'wind']) {
        const partIn = ({ days }) => days.find(({ stormDay }) => stormDay === day)?.[kind];
        const isFresh = isWithin(now[kind], day);
        assert.deepEqual(partIn(merged), partIn(fresh) ?? (isFresh ? undefined : partIn(saved)));
        const isSaved = index < 20 && isWithin(before[kind], day);
        assert.equal(isWithin(together[kind], day), isFresh || isSaved);
      }
    }
  };
  fc.assert(fc.property(historyOn(20), historyOn(30), holds), { seed: 1, numRuns: 200 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FIRST_FILTER,
  filterForStorm,
  statesForStorm,
  narrowingLabel,
  onlyDayOf,
  readTypedRange,
  reportsMatching,
  requestFor,
  seasonYears,
  shownRange,
  statesIncluding,
  toggled,
  withinFreePlan,
} from './filter.js';

const TODAY = '2027-01-06';
const filter = (changes) => ({ ...FIRST_FILTER, states: ['OK'], ...changes });
const season = (year) => ({ preset: 'season', year });

test('a preset rolls on, and keeps the key of its saved copy', () => {
  const [today, tomorrow] = [TODAY, '2027-01-07'].map((day) => requestFor(filter(), day));
  assert.deepEqual([today.params.from, today.params.to], ['2026-12-07', TODAY]);
  assert.equal(tomorrow.params.from, '2026-12-08');
  assert.equal(today.key, tomorrow.key);
});

test('every other filter has a key of its own', () => {
  const changes = [
    {},
    { states: ['KS'] },
    { types: ['hail'] },
    { minSizeIn: 1 },
    { period: { preset: 'recent', days: 7 } },
    { period: season(2024) },
    { singleDay: '2024-05-03' },
  ];
  const keys = changes.map((change) => requestFor(filter(change), TODAY).key);
  assert.equal(new Set(keys).size, changes.length);
});

test('a single day is asked for only when it is outside the period, or a look at a storm', () => {
  const asked = (singleDay) => requestFor(filter({ singleDay }), TODAY);
  assert.deepEqual(asked('2027-01-02'), asked(null));
  assert.equal(asked('2024-05-03').params.day, '2024-05-03');
  const storm = filterForStorm({ stormDay: '2027-01-02', states: ['OK'] });
  assert.equal(requestFor(storm, TODAY).params.day, '2027-01-02');
});

test('a range of one date shows one day, as a chosen day does', () => {
  const custom = (from, to) => filter({ period: { preset: 'custom', from, to } });
  assert.equal(onlyDayOf(custom('2024-05-03', '2024-05-03'), TODAY), '2024-05-03');
  assert.equal(onlyDayOf(filter({ singleDay: '2027-01-02' }), TODAY), '2027-01-02');
  assert.equal(onlyDayOf(custom('2024-05-03', '2024-05-04'), TODAY), null);
});

test('seasons run from March to September, once they have begun', () => {
  assert.equal(seasonYears('2027-02-28')[0], 2026);
  assert.equal(seasonYears('2027-03-01')[0], 2027);
  assert.equal(seasonYears(TODAY).at(-1), 2015);
  const range = (today) => shownRange(filter({ period: season(2026) }), today);
  assert.deepEqual(range(TODAY), { from: '2026-03-01', to: '2026-09-30' });
  assert.deepEqual(range('2026-05-03'), { from: '2026-03-01', to: '2026-05-03' });
});

test('the free plan has one state and 30 days', () => {
  const pro = filter({ states: ['TX', 'OK'], period: season(2024), singleDay: '2026-12-06' });
  assert.deepEqual(withinFreePlan(pro, TODAY), filter({ states: ['TX'] }));
  const allowed = filter({ period: { preset: 'recent', days: 7 }, singleDay: '2026-12-07' });
  assert.deepEqual(withinFreePlan(allowed, TODAY), allowed);
});

test('going to another state replaces one state, and adds to several', () => {
  assert.deepEqual(statesIncluding(['OK'], 'TX'), ['TX']);
  assert.deepEqual(statesIncluding(['OK'], 'TX', { adds: true }), ['OK', 'TX']);
  assert.deepEqual(statesIncluding(['OK', 'KS'], 'TX'), ['OK', 'KS', 'TX']);
  assert.deepEqual(statesIncluding(['OK', 'KS'], 'KS'), ['OK', 'KS']);
});

test("a storm day shows a free user's own state if it was hit, else the worst hit", () => {
  assert.deepEqual(statesForStorm(['OK'], ['TX', 'OK'], false), ['OK']);
  assert.deepEqual(statesForStorm(['OK'], ['TX', 'KS'], false), ['TX']);
  assert.deepEqual(statesForStorm(['OK'], ['TX', 'OK'], true), ['OK', 'TX']);
});

test('the last choice cannot be switched off', () => {
  assert.deepEqual(toggled(['hail', 'wind'], 'wind'), ['hail']);
  assert.deepEqual(toggled(['hail'], 'hail'), ['hail']);
});

test('minimum size applies to hail only', () => {
  const base = { stormDay: TODAY, state: 'OK', type: 'hail', sizeIn: 1.5 };
  const kept = [base, { ...base, type: 'wind', sizeIn: null }];
  const dropped = [{ sizeIn: 1.25 }, { sizeIn: null }, { state: 'KS' }, { stormDay: '2026-12-06' }];
  const reports = [...kept, ...dropped.map((change) => ({ ...base, ...change }))];
  const large = filter({ minSizeIn: 1.5, types: ['wind', 'hail'] });
  assert.deepEqual(reportsMatching(reports, large, TODAY), kept);
  assert.equal(narrowingLabel(large, 'us'), 'Hail 1.50 in+, Wind');
});

test('a typed range is read, or each fault is put beside its field', () => {
  const read = (from, to) => readTypedRange({ from, to }, TODAY);
  assert.deepEqual(read('5/3/24', 'June 1, 2024').range, { from: '2024-05-03', to: '2024-06-01' });
  assert.match(read('12/31/2014', '1/1/2015').faults.from, /begin on January 1, 2015/);
  assert.match(read('1/1/2027', '1/7/2027').faults.to, /future/);
  assert.match(read('6/1/2024', '5/3/2024').faults.to, /before the first/);
  assert.match(read('', '5/3/2024').faults.from, /Type a date/);
});

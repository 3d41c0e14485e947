import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, formatDate, isDate } from './dates.js';
import { clockInState } from './localTime.js';
import { isDayFree } from './plan.js';
import { STATES } from './states.js';
import { stormDayOf, stormDayStart } from './stormDay.js';

const at = Date.parse;

test('a storm day turns at 12:00 UTC', () => {
  assert.equal(stormDayOf(at('2024-05-04T11:59:59Z')), '2024-05-03');
  assert.equal(stormDayOf(at('2024-05-04T12:00Z')), '2024-05-04');
  assert.equal(stormDayStart('2024-05-04'), at('2024-05-04T12:00Z'));
});

test('a night storm has one storm day and two local dates', () => {
  const times = [at('2024-05-04T01:30Z'), at('2024-05-04T06:30Z')];
  assert.deepEqual(times.map(stormDayOf), ['2024-05-03', '2024-05-03']);
  assert.deepEqual(
    times.map((time) => clockInState(time, 'KS')),
    [
      { date: '2024-05-03', hour: 20, label: '8:30 PM CDT' },
      { date: '2024-05-04', hour: 1, label: '1:30 AM CDT' },
    ],
  );
});

test('Arizona keeps standard time in summer', () => {
  assert.equal(clockInState(at('2024-07-15T23:30Z'), 'AZ').label, '4:30 PM MST');
});

test('the hour that comes twice in November is told apart by its letters', () => {
  assert.equal(clockInState(at('2024-11-03T06:30Z'), 'OK').label, '1:30 AM CDT');
  assert.equal(clockInState(at('2024-11-03T07:30Z'), 'OK').label, '1:30 AM CST');
});

test('local time agrees with Intl in every state', () => {
  const times = fc.integer({ min: at('2015-01-01'), max: at('2035-01-01') });
  const agrees = (time, { code, zone: timeZone }) => {
    const { date, label } = clockInState(time, code);
    const clock = { timeZone, hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };
    assert.equal(date, new Date(time).toLocaleDateString('en-CA', { timeZone }));
    assert.equal(label, new Date(time).toLocaleTimeString('en-US', clock).replace(/\s/g, ' '));
  };
  fc.assert(fc.property(times, fc.constantFrom(...STATES), agrees), { seed: 1, numRuns: 300 });
});

test('dates are checked, counted and written without a zone', () => {
  assert.deepEqual(['2024-02-29', '2023-02-29', '2024-13-01', '2024-5-3'].map(isDate), [
    true,
    false,
    false,
    false,
  ]);
  assert.equal(addDays('2024-03-01', -1), '2024-02-29');
  assert.equal(daysBetween('2024-03-09', '2024-03-11'), 2);
  assert.equal(formatDate('2024-09-03'), 'September 3, 2024');
  assert.equal(formatDate('2024-09-03', { short: true, year: false }), 'Sep 3');
});

test('on January 6, December 7 is free and December 6 is not', () => {
  assert.equal(isDayFree('2026-12-07', '2027-01-06'), true);
  assert.equal(isDayFree('2026-12-06', '2027-01-06'), false);
});

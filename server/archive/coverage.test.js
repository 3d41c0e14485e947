import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../core/dates.js';
import { isWithin } from '../../core/ranges.js';
import { coverageOf, wholeStormDays } from './coverage.js';

const year = (number) => ({ from: `${number}-01-01`, to: `${number}-12-31` });
const asked = (stormDay, time) => ({ stormDay, askedAt: Date.parse(time) });
const coverageAt = (now, dates, feedDays = []) =>
  coverageOf({ finalDays: wholeStormDays(dates), feedDays, updatedAt: null }, Date.parse(now));

test('with no source, every storm day since 2015 is a gap', () => {
  const { gaps, finalThrough, preliminaryThrough } = coverageAt('2024-05-04T11:59Z', []);
  assert.deepEqual(gaps, [{ from: '2015-01-01', to: '2024-05-03' }]);
  assert.deepEqual([finalThrough, preliminaryThrough], [null, null]);
});

test("a missing year takes the year before's last storm day with it", () => {
  const { gaps, finalThrough } = coverageAt('2019-02-01T18:00Z', [2015, 2016, 2018].map(year));
  assert.equal(finalThrough, '2018-12-30');
  assert.deepEqual(gaps, [
    { from: '2016-12-31', to: '2017-12-31' },
    { from: '2018-12-31', to: '2019-02-01' },
  ]);
});

test('a storm day that the feed left partway becomes a gap after half an hour', () => {
  const feed = [asked('2015-12-31', '2016-01-01T20:00Z'), asked('2016-01-01', '2016-01-01T20:00Z')];
  assert.deepEqual(coverageAt('2016-01-01T20:29Z', [year(2015)], feed).gaps, []);
  const later = coverageAt('2016-01-01T20:31Z', [year(2015)], feed);
  assert.deepEqual(later.gaps, [{ from: '2016-01-01', to: '2016-01-01' }]);
  assert.equal(later.preliminaryThrough, '2015-12-31');
  assert.deepEqual(coverageAt('2016-01-08T20:00Z', [year(2015)], feed).gaps, [
    { from: '2016-01-01', to: '2016-01-08' },
  ]);
});

test('no gap flickers when the storm day turns over between two polls', () => {
  const feed = [asked('2015-12-31', '2016-01-01T11:58Z')];
  const { gaps, preliminaryThrough } = coverageAt('2016-01-01T12:02Z', [year(2015)], feed);
  assert.deepEqual([gaps, preliminaryThrough], [[], '2016-01-01']);
});

test('a day is a gap exactly when neither source has all of it', () => {
  const day = (number) => addDays('2015-01-01', number);
  const days = fc.uniqueArray(fc.nat(30), { maxLength: 25 });
  const property = fc.property(days, days, (dates, feed) => {
    const { gaps } = coverageAt(
      `${day(31)}T18:00Z`,
      dates.map((number) => ({ from: day(number), to: day(number) })),
      feed.map((number) => asked(day(number), `${day(number + 1)}T12:00Z`)),
    );
    for (let number = 0; number <= 31; number += 1) {
      const final = dates.includes(number) && dates.includes(number + 1);
      assert.equal(isWithin(gaps, day(number)), !final && !feed.includes(number));
    }
  });
  fc.assert(property, { seed: 1 });
});

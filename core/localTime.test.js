import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockInZone } from './localTime.js';

test('the clock is right where a format of the hour alone lacks a part', (t) => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  t.mock.method(Intl.DateTimeFormat.prototype, 'formatToParts', function (time) {
    const parts = formatToParts.call(this, time);
    return this.resolvedOptions().minute ? parts : parts.filter(({ type }) => type !== 'hour');
  });
  assert.equal(
    clockInZone(Date.parse('2016-08-15T05:25Z'), 'America/Denver').label,
    '11:25 PM MDT',
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newsOf } from './news.js';

const at = (day, hour) => new Date(2025, 5, day, hour).getTime();
const CALM = { isKept: true, watch: {}, checkedAt: at(2, 8), newHail: null };
const HIT = { ...CALM, newHail: {} };
const OLD = { ...CALM, checkedAt: at(1, 9) };
const UNCHECKED = { ...CALM, watch: null, checkedAt: null };

for (const [addresses, state, line] of [
  [[{ ...CALM, isKept: false }], {}, null],
  [[CALM, HIT], {}, 'New hail at 1 address: Checked 8:00 AM'],
  [
    [HIT, { ...HIT, isKept: false }],
    {},
    'New hail at 2 addresses: 1 in recent searches · Checked 8:00 AM',
  ],
  [
    [CALM, OLD, UNCHECKED],
    {},
    'Nothing new at 2 addresses: Checked Jun 1, 9:00 AM · 1 not checked',
  ],
  [[OLD], { hasFailed: true }, "Couldn't check your addresses: Last checked Jun 1, 9:00 AM"],
  [
    [HIT],
    { hasFailed: true },
    "New hail at 1 address: Couldn't check again · Last checked 8:00 AM",
  ],
  [[UNCHECKED], {}, '1 kept address: Not checked yet'],
  [
    [{ ...CALM, watch: { hasGap: true } }],
    {},
    '1 kept address: Recent reports are missing · Checked 8:00 AM',
  ],
  [[CALM, OLD], { isPro: false }, '2 kept addresses: Pro checks for new hail'],
]) {
  test(`the Dashboard says: ${line}`, () => {
    const news = newsOf(addresses, { isPro: true, today: '2025-06-02', ...state });
    assert.equal(news && `${news.title}: ${news.detail}`, line);
  });
}

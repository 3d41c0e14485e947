import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../dates.js';
import { withArea } from './areas.js';
import { MAX_INBOX_ITEMS, figuresLine, filed, momentLabel, pruned, shownItems } from './inbox.js';

const NOW = Date.parse('2024-05-21T18:00Z');
const message = (id, fields) => ({
  id,
  areaId: 'OUN',
  sentAt: new Date(NOW).toISOString(),
  ...fields,
});
const idsOf = (items) => items.map(({ id }) => id);
const AREAS = [
  { id: 'OUN', name: 'Home' },
  { id: 'TSA', name: 'Shop' },
];
const file = (items, ...messages) => filed(items, messages, AREAS, NOW);

test("a message arrives once, unread and with its area's name, even after it was deleted", () => {
  const [item] = file([], message('a')).items;
  assert.deepEqual([item.areaName, item.read, item.sample], ['Home', false, false]);
  const deleted = { ...item, deleted: true };
  const { items, ringing } = file([deleted], message('a'), message('b'));
  assert.deepEqual(items[0], deleted);
  assert.deepEqual(ringing, [{ item: items[1], isRise: false }]);
});

test('nothing arrives for an area that has been deleted', () => {
  const { items } = file([], message('a', { areaId: 'DMX' }), message('news', { areaId: null }));
  assert.deepEqual(idsOf(items), ['news']);
});

test('an update rewrites a warning, and rings only for a threat worse than any before', () => {
  let items = [];
  for (const [step, hailIn, windMph, stale, rises] of [
    ['over on arrival', 1, 60, true, []],
    ['back in force', 1, 60, false, [false]],
    ['extended', 1, 60, false, []],
    ['larger hail', 2, 60, false, [true]],
    ['weaker', 1, 60, false, []],
    ['as it was', 2, 60, false, []],
    ['less hail, more wind', 1, 80, false, [true]],
    ['worse, but over', 3, 90, true, []],
  ]) {
    const seen = items.map((item) => ({ ...item, read: true, deleted: true }));
    const update = { body: step, maxHailIn: hailIn, threat: { hailIn, windMph }, stale };
    const filing = file(seen, message('warning', update));
    items = filing.items;
    const isQuiet = seen.length > 0 && rises.length === 0;
    assert.deepEqual(
      items.map(({ body, maxHailIn, read, deleted }) => [body, maxHailIn, read, deleted]),
      [[step, hailIn, isQuiet, isQuiet]],
    );
    assert.deepEqual(
      filing.ringing.map(({ isRise }) => isRise),
      rises,
      step,
    );
  }
});

test("after a server's restore, an area's digests count each report once", () => {
  const [large, small, late] = [3, 1, 1.5].map((sizeIn) => ({ id: `r${sizeIn}`, sizeIn }));
  const digest = (id, reports, areaId = 'OUN') => message(id, { reports, areaId });
  const { items, ringing } = file(
    file([], digest('a', [large]), digest('b', [small])).items,
    digest('a', [large]),
    digest('both', [large, small]),
    digest('more', [large, small, late]),
    digest('other area', [large], 'TSA'),
  );
  assert.deepEqual(
    items.map(({ id, reportCount, maxHailIn }) => [id, reportCount, maxHailIn]),
    [
      ['a', 1, 3],
      ['b', 1, 1],
      ['more', 1, 1.5],
      ['other area', 1, 3],
    ],
  );
  assert.equal(ringing.length, 2);
});

test('items last 14 days, and sample ones are listed only in the demo', () => {
  const { items } = file([], message('real'), message('made up', { sample: true }));
  const lastMoment = NOW + 14 * DAY_MS - 1;
  assert.deepEqual(idsOf(shownItems(items, { areas: [], now: lastMoment, isSample: false })), [
    'real',
  ]);
  assert.deepEqual(idsOf(shownItems(items, { areas: [], now: NOW, isSample: true })), ['made up']);
  assert.deepEqual(shownItems(items, { areas: [], now: lastMoment + 1, isSample: false }), []);
  assert.deepEqual(pruned(items, lastMoment + 1), []);
});

test("an item takes its own area's new name, and not that of a later area of its office", () => {
  const { items } = file([], message('a'));
  const nameWithAreaOf = (createdAt) => {
    const areas = withArea([], { officeCode: 'OUN', name: 'Farm' }, createdAt);
    const rewritten = filed(items, [message('a')], areas, NOW + 2).items;
    return shownItems(rewritten, { areas, now: NOW + 2, isSample: false })[0].areaName;
  };
  assert.deepEqual([NOW - 1, NOW + 1].map(nameWithAreaOf), ['Farm', 'Home']);
});

test('a full inbox keeps the newest, newest first', () => {
  const messages = Array.from({ length: MAX_INBOX_ITEMS + 1 }, (_, index) =>
    message(index, { sentAt: new Date(NOW + index).toISOString() }),
  );
  const ids = idsOf(pruned(file([], ...messages).items, NOW));
  assert.deepEqual([ids[0], ids.at(-1)], [MAX_INBOX_ITEMS, 1]);
});

test("figures are in the user's units, and a warning's size is no report", () => {
  const digest = { kind: 'reportDigest', reportCount: 1, maxHailIn: 1.75 };
  assert.equal(figuresLine(digest, 'metric'), '1 report, largest hail 44 mm');
  assert.equal(figuresLine({ ...digest, maxHailIn: null }, 'us'), '1 report');
  assert.equal(figuresLine({ ...digest, kind: 'warning' }, 'us'), 'Hail up to 1.75 in');
  assert.equal(figuresLine({ kind: 'news', reportCount: null, maxHailIn: null }, 'us'), '');
});

test('a time from another day carries its date', () => {
  const moment = new Date(2024, 4, 3, 15, 5).toISOString();
  assert.equal(momentLabel(moment, '2024-05-03'), '3:05 PM');
  assert.equal(momentLabel(moment, '2024-05-04'), 'May 3, 3:05 PM');
});

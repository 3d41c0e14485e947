import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, historyRow, historyWith, radarRow, windRow } from '../../testing/histories.js';
import { DAY_MS, HOUR_MS, addDays } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { seededRandom } from '../random.js';
import { isWithin, unionOf } from '../ranges.js';
import { stormDayOf, stormDayStart } from '../stormDay.js';
import { evidenceOf } from './evidence.js';
import { dateQuestion, rangeQuestion } from './question.js';
import { byRank } from './ranking.js';
import { yearsOf } from './years.js';

const ZONES = ['America/New_York', 'America/Denver', 'America/Phoenix', 'America/Los_Angeles'];
// Each is eight days before a change of the clocks.
const STARTS = ['2024-03-02', '2024-10-26'];
const SPAN = 16;

/** Reports at every hour of the day and night, radar days and gaps, around a change of the clocks. */
function seededCase(seed) {
  const random = seededRandom(seed);
  const upTo = (count) => Math.floor(random() * count);
  const start = STARTS[upTo(2)];
  const anyDay = () => addDays(start, upTo(SPAN));
  const someDays = () => [...new Set(Array.from({ length: upTo(8) }, anyDay))].sort().reverse();
  const someGaps = () =>
    unionOf(Array.from({ length: upTo(3) }, () => ({ from: anyDay(), to: anyDay() })));
  const reportsOn = (day) =>
    Array.from({ length: 1 + upTo(3) }, () => ({
      occurredAtUtc: new Date(stormDayStart(day) + random() * DAY_MS).toISOString(),
      distanceMi: random() * 5,
      sizeIn: upTo(8) / 4 || null,
    })).sort((a, b) => a.distanceMi - b.distanceMi);
  const from = anyDay();
  return {
    question: rangeQuestion(from, addDays(from, upTo(2) * upTo(6))),
    history: historyWith({
      zone: ZONES[upTo(4)],
      hail: someDays().map((day) => historyRow(day, reportsOn(day))),
      wind: someDays().map((day) => windRow(day, reportsOn(day))),
      radar: someDays().map((day) => radarRow(day, 0.5 + upTo(4) / 4)),
      coverage: { gaps: someGaps() },
      radarCoverage: { gaps: someGaps() },
    }),
  };
}

const CALENDARS = new Map(
  ZONES.map((timeZone) => [timeZone, Intl.DateTimeFormat('en-CA', { timeZone })]),
);
const idsOf = (reports) => reports.map(({ id }) => id).sort();

const latestOf = (parts) => evidenceOf(historyWith(parts), null, FETCHED_AT);

test('evidence equals a plain scan, through gaps, night storms and both clock changes', () => {
  for (let seed = 0; seed < 600; seed += 1) {
    const { history, question } = seededCase(seed);
    const { from, to } = question;
    const evidence = evidenceOf(history, question, FETCHED_AT);
    const dateAt = (time) => CALENDARS.get(history.zone).format(new Date(time));
    const isAsked = (date) => from <= date && date <= to;
    const scan = (kind) =>
      history.days
        .flatMap((day) => day[kind]?.reports ?? [])
        .filter((report) => isAsked(dateAt(report.occurredAtUtc)));

    const hail = scan('hail');
    assert.deepEqual(idsOf(evidence.hailDays.flatMap((day) => day.hail.reports)), idsOf(hail));
    assert.deepEqual(idsOf(evidence.wind.reports), idsOf(scan('wind')));
    assert.deepEqual(
      evidence.rings.map(({ inches }) => inches ?? 0),
      RINGS_MI.map((ring) =>
        Math.max(0, ...hail.map((r) => (r.distanceMi <= ring ? r.sizeIn : 0))),
      ),
    );
    const goesWithAsked = (day) =>
      day.hail ? hail.some(({ stormDay }) => stormDay === day.stormDay) : isAsked(day.stormDay);
    assert.deepEqual(
      evidence.days.filter(({ radar }) => radar.estimate).map(({ stormDay }) => stormDay),
      history.days.filter((day) => day.radar && goesWithAsked(day)).map(({ stormDay }) => stormDay),
    );

    // Every hour that the pin's clock puts on those dates, as storm days.
    const hours = Array.from({ length: 24 * 9 }, (_, hour) => Date.parse(from) + hour * HOUR_MS);
    const stormDays = [...new Set(hours.filter((time) => isAsked(dateAt(time))).map(stormDayOf))];
    const isWhole = !stormDays.some((day) => isWithin(history.coverage.gaps, day));
    assert.equal(evidence.cover.hail.extent === 'full', isWhole);
    assert.equal(evidence.rings.at(-1).state === 'none', isWhole && hail.length === 0);
  }
});

test('the largest report within a mile leads a day, and else the nearest that has a size', () => {
  const leadOf = (...reports) => {
    const given = reports.map(([sizeIn, distanceMi]) => ({ sizeIn, distanceMi }));
    const { state, inches, larger } = latestOf({ hail: [historyRow('2023-08-11', given)] }).hail;
    return [state, inches, larger?.sizeIn];
  };
  assert.deepEqual(leadOf([1, 0.1], [1.25, 1], [2, 3.7]), ['found', 1.25, 2]);
  assert.deepEqual(leadOf([null, 0.5], [0.75, 1.1], [2, 1.2]), ['found', 0.75, 2]);
  assert.deepEqual(leadOf([2, 2], [2, 3]), ['found', 2, undefined]);
  assert.deepEqual(leadOf([null, 2]), ['unsized', null, undefined]);
});

test('days rank by class, size and date, and with no question the newest close one leads', () => {
  const day = (stormDay, sizeIn, distanceMi) => historyRow(stormDay, [{ sizeIn, distanceMi }]);
  const far = [day('2024-06-01', 0.99, 0.1), day('2024-05-01', 4, 3.01)];
  const history = historyWith({
    hail: [...far, day('2023-06-01', 3, 3), day('2022-06-01', 1, 1), day('2016-06-01', 1, 0.1)],
    radar: [
      radarRow('2025-05-01', 0.74),
      radarRow('2021-07-01', null, 1),
      radarRow('2021-06-01', 1.2),
    ],
  });
  const latest = evidenceOf(history, null, FETCHED_AT);
  assert.deepEqual(
    [...latest.hailDays].sort(byRank).map(({ stormDay, rank }) => `${rank.tier} ${stormDay}`),
    [
      '1 2021-06-01',
      '1 2022-06-01',
      '1 2016-06-01',
      '2 2023-06-01',
      '2 2021-07-01',
      '3 2024-05-01',
      '3 2024-06-01',
    ],
  );
  assert.equal(latest.date, '2023-06-01');
  assert.equal(latestOf({ hail: far }).date, '2024-05-01');
  const period = rangeQuestion('2016-01-01', '2024-12-31');
  assert.equal(evidenceOf(history, period, FETCHED_AT).date, '2021-06-01');
});

test('the day of the fetch is whole only while it runs', () => {
  const coverAt = (now) => evidenceOf(historyWith(), dateQuestion('2025-06-01'), now).cover.hail;
  assert.equal(coverAt(FETCHED_AT).extent, 'full');
  assert.deepEqual(coverAt(FETCHED_AT + 3 * DAY_MS), {
    extent: 'none',
    gaps: [{ from: '2025-06-01', to: '2025-06-01' }],
  });
});

test('a year with a gap in the reports or in radar is incomplete, and not calm', () => {
  const years = yearsOf(
    latestOf({
      hail: [historyRow('2024-05-03')],
      radar: [radarRow('2024-05-03'), radarRow('2024-05-01'), radarRow('2024-04-01', 0.5)],
      coverage: { gaps: [{ from: '2015-12-31', to: '2016-12-30' }] },
      radarCoverage: { gaps: [{ from: '2022-06-09', to: '2022-06-09' }] },
    }),
  );
  const yearsThat = (fits) => years.filter(fits).map(({ year, count }) => `${year}: ${count}`);
  assert.deepEqual(
    yearsThat(({ isPartial }) => isPartial),
    ['2015: 0', '2016: 0', '2022: 0'],
  );
  assert.deepEqual(
    yearsThat(({ count }) => count),
    ['2024: 2'],
  );
});

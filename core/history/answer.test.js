import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FETCHED_AT, historyRow, historyWith, radarRow, windRow } from '../../testing/histories.js';
import { DAY_MS, HOUR_MS, addDays } from '../dates.js';
import { RINGS_MI } from '../geo.js';
import { seededRandom } from '../random.js';
import { isWithin, unionOf } from '../ranges.js';
import { stormDayOf, stormDayStart } from '../stormDay.js';
import { answerOf, yearsOf } from './answer.js';
import { dateQuestion, rangeQuestion } from './question.js';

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

test('answers equal a plain scan, through gaps, night storms and both clock changes', () => {
  for (let seed = 0; seed < 600; seed += 1) {
    const { history, question } = seededCase(seed);
    const { from, to } = question;
    const answer = answerOf(history, question, FETCHED_AT);
    const dateAt = (time) => CALENDARS.get(history.zone).format(new Date(time));
    const scan = (kind, fits) =>
      history.days
        .flatMap((day) => day[kind]?.reports ?? [])
        .filter((report) => fits(dateAt(report.occurredAtUtc)));
    const isAsked = (date) => from <= date && date <= to;

    const hail = scan('hail', isAsked);
    assert.deepEqual(idsOf(answer.hail.reports), idsOf(hail));
    assert.deepEqual(idsOf(answer.wind.reports), idsOf(scan('wind', isAsked)));
    assert.equal(answer.hail.dayCount, new Set(hail.map(({ stormDay }) => stormDay)).size);
    assert.equal(
      answer.hail.closest?.distanceMi ?? Infinity,
      Math.min(...hail.map(({ distanceMi }) => distanceMi)),
    );
    assert.deepEqual(
      answer.hail.rings.map(({ inches }) => inches ?? 0),
      RINGS_MI.map((ring) =>
        Math.max(0, ...hail.map((r) => (r.distanceMi <= ring ? r.sizeIn : 0))),
      ),
    );
    for (const { date, hail: next } of answer.neighbours) {
      assert.deepEqual(idsOf(next.reports), idsOf(scan('hail', (each) => each === date)));
    }

    // Every hour that the pin's clock puts on those dates, as storm days.
    const hours = Array.from({ length: 24 * 9 }, (_, hour) => Date.parse(from) + hour * HOUR_MS);
    const stormDays = [...new Set(hours.filter((time) => isAsked(dateAt(time))).map(stormDayOf))];
    const isWhole = ({ gaps }) => !stormDays.some((day) => isWithin(gaps, day));
    assert.equal(answer.cover.hail.extent === 'full', isWhole(history.coverage));
    assert.equal(answer.cover.radar.extent === 'full', isWhole(history.radarCoverage));
    assert.deepEqual(
      answer.radarDays,
      history.days.filter((day) => day.radar && stormDays.includes(day.stormDay)),
    );

    const margin = from === to ? 1 : 0;
    const datesOf = (fits) => scan('hail', fits).map((report) => dateAt(report.occurredAtUtc));
    const reported = { ...history, days: history.days.filter((day) => day.hail) };
    const { before, after } = answerOf(reported, question, FETCHED_AT);
    assert.equal(
      before?.date,
      datesOf((date) => date < addDays(from, -margin))
        .sort()
        .at(-1),
    );
    assert.equal(after?.date, datesOf((date) => date > addDays(to, margin)).sort()[0]);
  }
});

test('with no question, large hail nearby leads, and else the next best', () => {
  const leadOf = (parts) => {
    const { rank, day, report } = answerOf(historyWith(parts), null, FETCHED_AT).latest ?? {};
    return [rank, day?.stormDay, report?.sizeIn].filter(Boolean).join(' ');
  };
  const pea = historyRow('2024-06-01', [{ sizeIn: 0.99, distanceMi: 0.1 }]);
  const far = historyRow('2023-06-01', [{ sizeIn: 2, distanceMi: 3.01 }]);
  const near = historyRow('2016-06-01', [{ distanceMi: 3 }, { sizeIn: 4, distanceMi: 4 }]);
  assert.equal(leadOf({ hail: [pea, far, near] }), 'notable 2016-06-01 1');
  assert.equal(leadOf({ hail: [pea, far] }), 'farther 2023-06-01 2');
  assert.equal(leadOf({ hail: [pea, far], radar: [radarRow('2023-07-01')] }), 'radar 2023-07-01');
  assert.equal(leadOf({ hail: [pea] }), 'smaller 2024-06-01 0.99');
  assert.equal(leadOf({ radar: [radarRow('2023-07-01', null, 0.75)] }), 'radar 2023-07-01');
  assert.equal(
    leadOf({ radar: [radarRow('2023-07-01', 0.74)], wind: [windRow('2020-01-01')] }),
    '',
  );
});

test('a day that radar makes is not outranked by a weak one at the pin', () => {
  const radar = [radarRow('2024-05-09', 0.6), radarRow('2024-05-03', null, 1.5)];
  const question = rangeQuestion('2024-05-01', '2024-05-31');
  const { largestRadar } = answerOf(historyWith({ radar }), question, FETCHED_AT);
  assert.equal(largestRadar.stormDay, '2024-05-03');
});

test('the day of the fetch is whole only while it runs', () => {
  const coverAt = (now) => answerOf(historyWith(), dateQuestion('2025-06-01'), now).cover.hail;
  assert.equal(coverAt(FETCHED_AT).extent, 'full');
  assert.deepEqual(coverAt(FETCHED_AT + 3 * DAY_MS), {
    extent: 'none',
    gaps: [{ from: '2025-06-01', to: '2025-06-01' }],
  });
});

test('years tell a calm one from one with missing data', () => {
  const history = historyWith({
    hail: [historyRow('2024-05-03')],
    radar: [radarRow('2024-05-03'), radarRow('2024-05-01'), radarRow('2024-04-01', 0.5)],
    coverage: { gaps: [{ from: '2015-12-31', to: '2016-12-31' }] },
  });
  const years = yearsOf(history, FETCHED_AT).map((year) => Object.values(year).join(' '));
  assert.deepEqual(
    [...years.slice(0, 3), ...years.slice(-2)],
    [
      '2015 0 0 true false',
      '2016 0 0 true true',
      '2017 0 0 false false',
      '2024 1 1 false false',
      '2025 0 0 false false',
    ],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FETCHED_AT,
  HOUSE,
  TORNADO,
  hailOnlyHistory,
  historyRow,
  historyWith,
  radarRow,
  windRow,
} from '../../testing/histories.js';
import { DAY_MS } from '../dates.js';
import { answerOf, hasRadarOn } from './answer.js';
import { ageWords, answerWords, recentWords } from './answerWords.js';
import { mergeHistories } from './days.js';
import { hailRowLine, windLines } from './dayWords.js';
import { readQuestion } from './question.js';
import { estimateWords, radarCell } from './radarWords.js';

const answerTo = (text, history, now = FETCHED_AT) =>
  answerOf(history, readQuestion(text, '2025-06-01').question, now);
const wordsFor = (text, history, { place = HOUSE, now } = {}) =>
  answerWords(answerTo(text, history, now), { place, units: 'us' });

function said(...args) {
  const { headline, figure, detail, lines, cautions, nearby } = wordsFor(...args);
  return [
    headline,
    figure && `${figure.word} ${figure.value} ${figure.unit}, ${figure.name}`.trim(),
    detail,
    ...lines.map(({ text }) => text),
    ...cautions,
    ...nearby.map(({ title, text }) => `${title}: ${text}`),
  ].filter(Boolean);
}

const NIGHT = historyRow('2024-06-12', [
  {
    sizeIn: 3,
    occurredAtUtc: '2024-06-13T06:30:00Z',
    localDate: '2024-06-13',
    localTimeLabel: '1:30 AM CDT',
  },
]);
const RADAR_ONLY = historyWith({ radar: [radarRow('2025-05-17', 1.94, 2.12)] });
const MAY_GAP = { gaps: [{ from: '2024-05-01', to: '2024-05-31' }] };

test('with no question: the last large hail nearby, its age and distance, and radar beside it', () => {
  const history = historyWith({
    hail: [historyRow('2023-10-25', [{ sizeIn: 1.75, distanceMi: 1.2 }])],
    radar: [radarRow('2025-05-17', null, 1.04), radarRow('2023-10-25', 1.44, 1.9)],
  });
  assert.deepEqual(said('', history), [
    'Last hail of 1 inch or more within 3 miles',
    '1.75 in, golf ball',
    'Oct 25, 2023 · 19 months ago · 1.2 mi NE',
    'Radar: about 1.4 in at the house, about 1.9 in within a mile',
    'Since then, by radar: about 1.0 in within a mile · storm day May 17, 2025',
  ]);
  assert.match(said('', history, { now: FETCHED_AT + DAY_MS })[0], /^Last known hail/);
});

test('an empty history gives the nearest report', () => {
  const [nearestHail] = historyRow('2020-07-04', [{ distanceMi: 22.2 }]).reports;
  assert.deepEqual(said('', historyWith({ nearestHail })), [
    'No report within 5 miles since 2015',
    'Nearest report: 1.00 in, 22.2 mi NE · Jul 4, 2020',
  ]);
});

test('a date gets what fell on it, then its neighbours, named as such', () => {
  const history = historyWith({
    hail: [historyRow('2024-08-06'), NIGHT],
    wind: [windRow('2024-06-12', [{ ...TORNADO, distanceMi: 0.37 }, { windBasis: 'estimated' }])],
  });
  assert.deepEqual(said('6/12/24', history), [
    'No report within 5 miles on June 12, 2024',
    'Radar: under 0.5 in at the house',
    'EF2 tornado, track 0.4 mi NE · 5:00 PM CDT',
    '60 mph estimated gust, 2.0 mi NE · 5:00 PM CDT',
    'Day before, Jun 11: No report',
    'Day after, Jun 13: Hail, 3.00 in, 2.0 mi NE',
    'Later, Aug 6, 2024: Hail, 1.00 in, 2.0 mi NE',
  ]);
  assert.deepEqual(said('6/13/24', history).slice(0, 3), [
    'Hail reported within 5 miles on June 13, 2024',
    '3.00 in, teacup',
    '1:30 AM CDT · 2.0 mi NE',
  ]);
});

test('what the data cannot speak for is never called free of reports', () => {
  const history = historyWith({ coverage: MAY_GAP });
  const reasons = {
    '6/1/24': /^June 1, 2024 is not fully covered.*No data for the early hours of Jun 1/,
    '5/15/24': /^May 15, 2024 is not covered.*No data for May 14, 2024 to May 15, 2024/,
    2024: /^This period is not fully covered.*No data for May 1, 2024 to May 31, 2024/,
    '12/31/14': /is not covered.*record begins/,
    '6/2/25': /is in the future/,
    '': /in incomplete data/,
  };
  for (const [text, reason] of Object.entries(reasons)) {
    assert.match(said(text, history).join(' '), reason);
    assert.equal(wordsFor(text, history).isUncertain, true, text);
    assert.match(recentWords(answerTo(text, history), 'us').detail, /^not (fully )?covered/);
  }
  assert.equal(wordsFor('6/2/24', history).isUncertain, false);
  assert.match(said('6/1/25', history).join(' '), /had not ended.*preliminary/);
});

test('radar gives its hours, and never a date that it cannot show', () => {
  for (const date of [17, 18]) {
    assert.deepEqual(said(`5/${date}/25`, RADAR_ONLY).slice(0, 3), [
      `No report within 5 miles on May ${date}, 2025`,
      'about 1.9 in, radar estimate at the house',
      'Between 7 AM May 17 and 7 AM May 18',
    ]);
  }
  assert.match(
    said('5/16/25', RADAR_ONLY).at(-1),
    /^Day after, May 17: Radar: about 1.9 .*between/,
  );
  assert.equal(wordsFor('5/19/25', RADAR_ONLY).figure, null);
  assert.equal(wordsFor('May 2025', RADAR_ONLY).detail, 'Storm day May 17, 2025');
  assert.match(wordsFor('May 1-17 2025', RADAR_ONLY).detail, /^Between/);
  const zip = { ...HOUSE, precision: 'zip', standIn: true };
  assert.equal(wordsFor('', RADAR_ONLY, { place: zip }).figure.name, 'radar estimate at this pin');
  assert.equal(recentWords(answerTo('', RADAR_ONLY), 'us').text, '~1.9 in');
});

test('an estimate is to a tenth, and none is "not available" or "under", never zero', () => {
  assert.deepEqual(
    [0.75, 1.94, 4, 4.01, null].map((inches) => estimateWords(inches, 'us')),
    ['about 0.8 in', 'about 1.9 in', 'about 4.0 in', 'over 4 in', 'under 0.5 in'],
  );
  const history = historyWith({ radarCoverage: MAY_GAP });
  const cellOn = (stormDay) => radarCell({ stormDay }, hasRadarOn(history, stormDay), 'us').text;
  assert.deepEqual(['2020-10-13', '2024-05-03', '2024-06-03'].map(cellOn), ['n/a', 'n/a', '<0.5']);
  assert.equal(radarCell({ radar: { atPin: null, max1: 1 } }, false, 'us').text, 'n/a');
  assert.equal(said('10/13/20', history)[1], 'Radar is not available before Oct 14, 2020.');
  assert.deepEqual(said('5/3/24', hailOnlyHistory([])).slice(1, 3), [
    'Radar is not available.',
    'Wind and tornado reports are not available.',
  ]);
});

test("a row's line says only what its figures cannot", () => {
  const lineOf = (history) => hailRowLine(history.days[0], history.zone, 'us');
  const split = {
    occurredAtUtc: '2016-08-15T05:25:00Z',
    localDate: '2016-08-15',
    localTimeLabel: '12:25 AM CDT',
  };
  assert.equal(lineOf(historyWith({ hail: [historyRow('2024-05-03')] })), '');
  assert.equal(lineOf(historyWith({ hail: [NIGHT] })), 'Early on Jun 13');
  assert.equal(lineOf(RADAR_ONLY), 'Radar only');
  assert.equal(
    lineOf(historyWith({ hail: [historyRow('2016-08-14', [split])], zone: 'America/Denver' })),
    'Aug 14, 11:25 PM MDT here (Aug 15, 12:25 AM CDT)',
  );
  const saved = historyWith({ hail: [historyRow('2024-05-03')] });
  const merged = mergeHistories(saved, historyWith({ coverage: MAY_GAP }));
  assert.match(lineOf(merged), /^Saved Jun [12], 2025$/);
  assert.match(wordsFor('5/3/24', merged).cautions[0], /^Saved Jun/);
});

test('"no report" says so when only a saved copy speaks for it, however often it is merged', () => {
  const later = (days) => historyWith({ coverage: MAY_GAP, fetchedAt: FETCHED_AT + days * DAY_MS });
  const merged = [later(10), later(20)].reduce(mergeHistories, historyWith());
  const isMarked = (text) =>
    wordsFor(text, merged).cautions.some((line) => /^Saved Jun [12], 2025/.test(line));
  assert.deepEqual(['5/15/24', '2024', '', '2023'].map(isMarked), [true, true, true, false]);
  assert.equal(mergeHistories(merged, historyWith()).filled, null);
});

test("a recent's figure does not call a date calm that had not ended at its fetch", () => {
  const detailFor = (text) => recentWords(answerTo(text, historyWith()), 'us').detail;
  assert.deepEqual(['today', '5/3/24'].map(detailFor), [
    'within 5 miles when last opened',
    'within 5 miles',
  ]);
});

test('a tornado with no track is measured from its start, and damage has no speed', () => {
  const row = windRow('2024-05-03', [
    { ...TORNADO, rating: null, endLat: null },
    { windMph: null },
  ]);
  assert.deepEqual(windLines(row, 'us'), ['Tornado, start 2.0 mi NE', 'Wind damage, 2.0 mi NE']);
});

test('an age is never rounded up', () => {
  const dates = [
    '2025-06-01',
    '2025-05-31',
    '2025-04-03',
    '2024-06-02',
    '2023-06-02',
    '2023-06-01',
  ];
  assert.deepEqual(
    dates.map((date) => ageWords(date, '2025-06-01')),
    ['today', 'yesterday', '59 days ago', '11 months ago', '23 months ago', '2 years ago'],
  );
});

test('the day after yesterday has not ended, and says so', () => {
  assert.ok(said('yesterday', historyWith()).includes('Day after, Jun 1: No report so far'));
});

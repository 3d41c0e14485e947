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
import { ageWords, answerOf, factWords } from './answer.js';
import { withDetails } from './dayDetails.js';
import { mergeHistories } from './days.js';
import { joined, rowLine } from './dayWords.js';
import { evidenceOf } from './evidence.js';
import { linkWords, linksOf } from './links.js';
import { radarPhrase, ringPhrase } from './phrases.js';
import { readQuestion } from './question.js';
import { estimateWords } from './radarWords.js';
import { sharedText } from './sharedText.js';

/** What is said of a history for a typed question: its answer's `lines`, its `links` and its `rows`. */
function ask(text, history, { place = HOUSE, details } = {}) {
  const options = { place, units: 'us', zone: history.zone };
  const { question } = readQuestion(text, '2025-06-01');
  const evidence = withDetails(evidenceOf(history, question, FETCHED_AT), details);
  const answer = answerOf(evidence, options);
  const { title, aside, hail, radar, facts } = answer;
  const { nights, closest, around } = linksOf(history, evidence, FETCHED_AT, options);
  const cellsOf = (day) =>
    [radarPhrase(day.radar, options), ...day.rings.map((ring) => ringPhrase(ring, options))]
      .map(({ cell }) => cell)
      .join(' ');
  return {
    ...answer,
    lines: [joined(title, aside), hail.long, radar.long, ...facts.map(factWords)],
    caution: answer.cautions.map(({ long }) => long).join(' '),
    links: [...nights, ...closest, ...around].map((link) => `${link.title}: ${linkWords(link)}`),
    rows: evidence.hailDays.map((day) =>
      joined(day.stormDay, cellsOf(day), rowLine(day, 'hail', options)),
    ),
    text: sharedText(evidence, nights, options),
  };
}

const earlyOn = (localDate, fields) => ({
  occurredAtUtc: `${localDate}T05:30:00Z`,
  localDate,
  localTimeLabel: '12:30 AM CDT',
  ...fields,
});
const RADAR_ONLY = historyWith({
  hail: [historyRow('2020-04-11', [{ distanceMi: 2.4 }])],
  radar: [radarRow('2025-05-17', 1.94, 2.12)],
});
const MAY_GAP = { gaps: [{ from: '2024-05-01', to: '2024-05-31' }] };
const AT_THE_HOUSE = historyWith({
  hail: [
    historyRow('2023-08-11', [
      { sizeIn: 1.25, distanceMi: 0.02, reporter: 'Trained Spotter' },
      { sizeIn: 2, distanceMi: 3.7 },
    ]),
  ],
  radar: [radarRow('2023-08-11', 1.44, 1.9)],
});

test('what fell nearest the house leads, beside radar, and the largest follows with its distance', () => {
  assert.deepEqual(ask('', AT_THE_HOUSE).lines, [
    'August 11, 2023 · 21 months ago',
    'Hail reported: 1.25 in, under 0.1 mi away',
    "Radar's estimate: about 1.4 in at the house, about 1.9 in within a mile",
    'Largest of 2 reports: 2.00 in, 3.7 mi NE',
  ]);
});

test('the shared text has the address, the answer, its caution and its source', () => {
  assert.match(
    ask('8/11/2023', AT_THE_HOUSE).text,
    /^412 Maple St.*\nAugust 11, 2023 · 5:00 PM CDT\n.*1\.25 in.*Trained Spotter.*does not show.*NOAA/s,
  );
  const place = { ...HOUSE, label: '73069', precision: 'zip', standIn: true, address: '9 Elm St' };
  const sample = historyWith({ coverage: { ...MAY_GAP, sample: true } });
  assert.match(
    ask('2024', sample, { place }).text,
    /^9 Elm St\nMeasured from 73069.*Not a house.*No report data for May 1.*made up/s,
  );
});

test("radar's newer day leads over an old report, which becomes a closest storm", () => {
  const { lines, links } = ask('', RADAR_ONLY, { place: { ...HOUSE, precision: 'point' } });
  assert.deepEqual(lines, [
    'May 17, 2025 · 15 days ago',
    'No hail report within 5 miles',
    "Radar's estimate: about 1.9 in at this spot",
  ]);
  assert.deepEqual(links, ['Apr 11, 2020: Hail reported: 1.00 in, 2.4 mi NE']);
});

test("closest storms are the next three in rank, a period's own, and none for a date", () => {
  const hail = [1, 2, 1.5, 1.25, 3].map((sizeIn, at) =>
    historyRow(`${2024 - at}-06-01`, [{ sizeIn, distanceMi: 0.5 }]),
  );
  const yearsFor = (text) =>
    ask(text, historyWith({ hail })).links.flatMap((link) => link.match(/(?<=^Jun 1, )\d+/) ?? []);
  assert.deepEqual(yearsFor(''), ['2020', '2023', '2022']);
  assert.deepEqual(yearsFor('2022-2024'), ['2022', '2024']);
  assert.deepEqual(yearsFor('6/1/2022'), []);
});

test("a period leaves out radar's night before it, and Earlier names that", () => {
  const history = historyWith({ radar: [radarRow('2024-02-27', 1.79)] });
  const { lines, rows, links } = ask('2/28/2024 - 12/31/2024', history);
  assert.doesNotMatch(lines.join(), /1\.8/);
  assert.deepEqual(rows, []);
  assert.deepEqual(links, ["Earlier, Feb 27, 2024: Radar's estimate: about 1.8 in at the house"]);
});

test('a row that a period cuts keeps its storm day, and holds only what fell in the period', () => {
  const hail = [historyRow('2024-05-30', [{ sizeIn: 2.5 }, earlyOn('2024-05-31')])];
  const rowsFor = (text) => ask(text, historyWith({ hail })).rows;
  assert.deepEqual(rowsFor('5/31/2024 - 12/31/2024'), [
    '2024-05-30 · <0.5 — 1.00 1.00 · May 31 only',
  ]);
  assert.deepEqual(rowsFor('5/1/2024 - 5/30/2024'), [
    '2024-05-30 · <0.5 — 2.50 2.50 · May 30 only',
  ]);
  assert.deepEqual(rowsFor('2024'), ['2024-05-30 · <0.5 — 2.50 2.50 · Some early on May 31']);
});

test("a radar day inside a gap in the reports has unknown rings, and one in radar's gap a least figure", () => {
  const radar = [radarRow('2024-05-03')];
  const rowOf = (parts) => ask('', historyWith({ radar, ...parts })).rows[0];
  assert.equal(rowOf({}), '2024-05-03 · ~1.4 — — —');
  assert.equal(rowOf({ coverage: MAY_GAP }), '2024-05-03 · ~1.4 ? ? ?');
  assert.equal(rowOf({ radarCoverage: MAY_GAP }), '2024-05-03 · ~1.4+ — — —');
});

test("the date after radar's storm day names the estimate as the night before's", () => {
  const { radar, links } = ask('5/18/2025', RADAR_ONLY);
  assert.equal(radar.inches, null);
  assert.match(links[0], /night before.*about 1\.9 in at the house/);
});

test('a date says that hail fell that night, after midnight', () => {
  const history = historyWith({
    hail: [historyRow('2024-07-13', [earlyOn('2024-07-14', { sizeIn: 1.75 })])],
  });
  const { links, rows, text } = ask('7/13/2024', history);
  assert.match(links[0], /^Hail fell that night, after midnight.*1\.75 in.*Jul 14, 12:30 AM CDT/);
  assert.match(text, /that night, after midnight.*1\.75 in/);
  assert.deepEqual(rows, []);
});

test("a calm date's line says hail, and a tornado is seen from its own date and from a later one", () => {
  const history = historyWith({
    hail: [historyRow('2021-05-01')],
    wind: [windRow('2022-04-15'), windRow('2022-04-13', [TORNADO])],
  });
  const { hail, wind } = ask('4/13/2022', history);
  assert.deepEqual([hail.label, hail.short, hail.where], ['Hail', 'No report', 'within 5 miles']);
  assert.deepEqual(wind.map(factWords), ['5:00 PM CDT: EF2 tornado, track 2.0 mi NE']);
  assert.ok(
    ask('4/20/2022', history).links.includes('Earlier, Apr 13, 2022: EF2 tornado, track 2.0 mi NE'),
  );
});

test("the house's time comes before the state's", () => {
  const timed = (stormDay, occurredAtUtc, localDate, localTimeLabel) => [
    historyRow(stormDay, [{ occurredAtUtc, localDate, localTimeLabel }]),
  ];
  const central = historyWith({
    hail: timed('2021-12-10', '2021-12-11T03:16:00Z', '2021-12-10', '10:16 PM EST'),
  });
  assert.equal(ask('12/10/2021', central).aside, '9:16 PM CST (10:16 PM EST)');
  const mountain = historyWith({
    hail: timed('2016-08-14', '2016-08-15T05:25:00Z', '2016-08-15', '12:25 AM CDT'),
    zone: 'America/Denver',
  });
  assert.match(ask('8/14/2016', mountain).rows[0], /11:25 PM MDT \(Aug 15, 12:25 AM CDT\)$/);
});

test('a link shows what its date leads with, though that date has two storm days', () => {
  const history = historyWith({
    hail: [
      historyRow('2017-04-01', [{ sizeIn: 1.75, distanceMi: 0.5 }]),
      historyRow('2017-03-31', [earlyOn('2017-04-01')]),
    ],
  });
  const { long } = ask('4/1/2017', history).hail;
  assert.match(long, /1\.75 in/);
  assert.deepEqual(ask('3/24/2017', history).links, [`Later, Apr 1, 2017: ${long}`]);
});

test('what the data cannot speak for is never free of reports, and Refresh is for what it can mend', () => {
  const history = historyWith({ coverage: MAY_GAP });
  for (const [text, reason, canRefresh] of [
    ['6/1/24', /^No report data for the early hours of Jun 1/, true],
    ['5/15/24', /^No report data for May 14, 2024 to May 15, 2024/, true],
    ['2024', /^No report data for May 1, 2024 to May 31, 2024/, true],
    ['', /^No report data for May 1, 2024/, true],
    ['12/31/14', /^The record begins/, false],
    ['1/1/2015', /^The record begins on the morning of January 1, 2015\.$/, false],
    ['6/2/25', /is in the future/, false],
  ]) {
    const { hail, caution, cautions } = ask(text, history);
    assert.match(hail.short, /^(Unknown|None known)$/, text);
    assert.match(caution, reason);
    assert.equal(
      cautions.some((each) => each.canRefresh),
      canRefresh,
      text,
    );
  }
  assert.deepEqual(
    [ask('6/2/24', history).hail.short, ask('6/2/24', history).caution],
    ['No report', ''],
  );
  assert.match(ask('6/1/25', history).caution, /had not ended.*preliminary/);
});

test('a partly covered period gives its rings as at least, or as none known', () => {
  const history = historyWith({ hail: [historyRow('2024-06-03')], coverage: MAY_GAP });
  assert.deepEqual(
    ask('2024', history).rings.map(({ short }) => short),
    ['None known', 'at least 1.00 in', 'at least 1.00 in'],
  );
});

test("an empty history gives the nearest report, and a calm date that day's", () => {
  const [nearestHail] = historyRow('2022-05-09', [{ distanceMi: 6.4 }]).reports;
  assert.equal(
    ask('', historyWith({ nearestHail })).lines.at(-1),
    'Nearest hail, May 9, 2022: 1.00 in, 6.4 mi NE',
  );
  const details = { '2022-05-09': { summaries: [], nearestHail } };
  const factsOn = (date) => ask(date, historyWith(), { details }).facts.map(factWords);
  assert.deepEqual(factsOn('5/9/2022'), ['Nearest hail that day: 1.00 in, 6.4 mi NE']);
  assert.deepEqual(factsOn('5/10/2022'), []);
});

test('an estimate is to a tenth, and none is "unknown" or "under", never zero', () => {
  assert.deepEqual(
    [0.75, 1.94, 4, 4.01, null].map((inches) => estimateWords(inches, 'us')),
    ['about 0.8 in', 'about 1.9 in', 'about 4.0 in', 'over 4 in', 'under 0.5 in'],
  );
  const radarOn = (date) => ask(date, historyWith({ radarCoverage: MAY_GAP })).radar.short;
  assert.deepEqual(['10/13/20', '5/3/24', '6/3/24'].map(radarOn), [
    'Unknown',
    'Unknown',
    'under 0.5 in',
  ]);
  const { radar, wind } = ask('5/3/24', hailOnlyHistory([]));
  assert.deepEqual([radar.short, wind[0].text], ['Unknown', 'Unknown']);
});

test('an answer and a row say when only a saved copy speaks for them, however often it is merged', () => {
  const later = (days) => historyWith({ coverage: MAY_GAP, fetchedAt: FETCHED_AT + days * DAY_MS });
  const saved = historyWith({ hail: [historyRow('2024-05-03')] });
  const merged = [later(10), later(20)].reduce(mergeHistories, saved);
  const isMarked = (text) => /^Saved Jun [12], 2025/.test(ask(text, merged).caution);
  assert.deepEqual(['5/15/24', '2024', '', '2023'].map(isMarked), [true, true, true, false]);
  assert.match(ask('', merged).rows[0], /Saved Jun [12], 2025$/);
  assert.equal(mergeHistories(merged, historyWith()).filled, null);
});

test('a tornado with no track is measured from its start, and damage has no speed', () => {
  const wind = [
    windRow('2024-05-03', [{ ...TORNADO, rating: null, endLat: null }, { windMph: null }]),
  ];
  assert.deepEqual(
    ask('5/3/24', historyWith({ wind })).wind.map(({ text }) => text),
    ['Tornado, start 2.0 mi NE', 'Wind damage, 2.0 mi NE'],
  );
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

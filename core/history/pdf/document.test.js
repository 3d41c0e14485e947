import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FETCHED_AT,
  HOUSE,
  TORNADO,
  hailOnlyHistory,
  historyRow,
  historyWith,
  manyRows,
  radarRow,
  windRow,
} from '../../../testing/histories.js';
import { PLAIN_PAGE, pageTexts } from '../../../testing/pdfText.js';
import { DISCLAIMER } from '../../notices.js';
import { mergeHistories } from '../days.js';
import { dateQuestion, yearQuestion } from '../question.js';
import { historyDocument } from './document.js';

const MAY_3 = '2024-05-03';
const HISTORY = historyWith({
  hail: [historyRow(MAY_3, [{ comment: 'Dented gutters.' }]), ...manyRows(71).slice(20)],
  wind: [windRow(MAY_3, [TORNADO]), windRow('2016-07-04')],
  radar: [radarRow('2025-05-17', 1.94), radarRow(MAY_3)],
});

const documentOf = (content) =>
  historyDocument({
    place: HOUSE,
    history: HISTORY,
    question: null,
    now: FETCHED_AT + 3_600_000,
    ...PLAIN_PAGE,
    ...content,
  });
const pagesOf = (content) => pageTexts(documentOf(content).html);
const textOf = (content) => pagesOf(content).join(' ');

test('outside text stays text', () => {
  const odd = '</title><b onclick="x">';
  const { html } = documentOf({
    place: {
      ...HOUSE,
      label: `A & B <Lot 2> ${odd}`,
      precision: 'point',
      standIn: true,
      address: odd,
    },
    question: dateQuestion(MAY_3),
    details: { [MAY_3]: { summaries: [odd], nearestHail: null } },
    claim: { claimNumber: odd, insured: odd, preparer: odd },
    history: historyWith({
      hail: [historyRow(MAY_3, [{ recordNumber: odd, source: odd, comment: odd, reporter: odd }])],
      locality: { town: odd, county: odd, state: odd },
    }),
  });
  assert.ok(html.includes('A &amp; B &lt;Lot 2&gt;'));
  assert.doesNotMatch(html, /<Lot|<b onclick/);
});

test('the file name is readable and safe', () => {
  const nameFor = (label) => documentOf({ place: { ...HOUSE, label } }).name;
  assert.equal(nameFor(HOUSE.label), 'Hail history - 412 Maple St Norman OK - 2025-06-01');
  assert.equal(nameFor("#3 Cañon/O'Neil 5%?"), 'Hail history - 3 Canon ONeil 5 - 2025-06-01');
  assert.ok(nameFor('W'.repeat(999)).length < 120);
});

test('page one says what was searched', () => {
  const history = {
    ...HISTORY,
    coverage: { ...HISTORY.coverage, gaps: [{ from: '2024-07-01', to: '2024-07-31' }] },
  };
  for (const question of [null, yearQuestion(2024), dateQuestion(MAY_3)]) {
    const [page] = pagesOf({ history, question });
    assert.match(page, /Storm days Jan 1, 2015 to Jun 1, 2025.*No data for Jul 1, 2024 to Jul 31/);
    assert.match(page, /Data fetched 2025-06-01 18:00 UTC. Generated 2025-06-01 19:00 UTC/);
  }
});

test('a date has who reported it, and all of a summary that runs to pages', () => {
  const history = historyWith({ hail: [historyRow(MAY_3, [{ reporter: 'Trained Spotter' }])] });
  const summary = Array.from({ length: 3000 }, (_, index) => `stone${index}`).join(' ');
  const details = { [MAY_3]: { summaries: [summary], nearestHail: null } };
  const text = textOf({ history, details, question: dateQuestion(MAY_3), isShort: true });
  assert.match(text, /Reported by Trained Spotter/);
  assert.equal(text.match(/stone\d+/g).join(' '), summary);
});

test("the short form of a period gives its leading report's record", () => {
  const reports = [{ sizeIn: 1.25, distanceMi: 0.02 }, { sizeIn: 2 }];
  const history = historyWith({ hail: [historyRow(MAY_3, reports)] });
  assert.match(
    pagesOf({ history, question: yearQuestion(2024), isShort: true })[0],
    /1\.25 in .*Source and record NCEI 240503000 /,
  );
});

test("a date's own reports are on page one, the largest first, and a neighbour's are named as such", () => {
  const crowd = [...Array(40).fill({}), { sizeIn: 3, distanceMi: 4, comment: 'Windshields.' }];
  const history = historyWith({ hail: [historyRow(MAY_3, crowd)] });
  assert.match(
    pagesOf({ history, question: dateQuestion(MAY_3) })[0],
    /Reports on May 3, 2024 .*? Hail, 3.00 in 4.0 mi NE 5:00 PM CDT NCEI 240503040 Windshields.*Continued.*What was searched/,
  );
  const [next] = pagesOf({ question: dateQuestion('2024-05-04') });
  assert.match(
    next,
    /May 4, 2024 Hail No report within 5 miles.*Reports of the day before, May 3.*Dented/,
  );
});

test('the whole history is the default, and the short form keeps the method and disclaimer', () => {
  const question = dateQuestion(MAY_3);
  const [whole, short] = [false, true].map((isShort) => textOf({ question, isShort }));
  const reports = HISTORY.days.flatMap(({ hail, wind }) =>
    [hail, wind].flatMap((part) => part?.reports ?? []),
  );
  for (const { recordNumber, stormDay } of reports) {
    assert.ok(whole.includes(` ${recordNumber} `));
    assert.equal(short.includes(` ${recordNumber} `), stormDay === MAY_3);
  }
  assert.match(whole, /May 17, 2025 ~1.9 — — — Radar only/);
  assert.ok(
    short.includes('12:00 UTC to 11:59 UTC') &&
      short.includes('MRMS MESH') &&
      short.includes(DISCLAIMER),
  );
  assert.doesNotMatch(whole, /certif|verif|proof|\bprove/i);
});

test('missing data never reads as calm weather', () => {
  const gaps = [1, 2, 3].map((month) => ({ from: `2016-0${month}-01`, to: `2016-0${month}-02` }));
  const text = textOf({ history: hailOnlyHistory([], { gaps }) });
  assert.match(text, /None known.*6 days in 3 gaps/);
  assert.match(text, /in incomplete data.*No data on wind or tornado reports/);
  assert.match(text, /Jan 1, 2016 to Jan 2, 2016; Feb 1, 2016 to Feb 2, 2016; Mar 1/);

  const fresh = historyWith({ coverage: { gaps: [{ from: MAY_3, to: MAY_3 }] } });
  const [front, table] = pagesOf({ history: mergeHistories(HISTORY, fresh) });
  assert.match(front, /Saved Jun \d, 2025/);
  assert.match(table, /May 3, 2024 .*? Saved Jun \d, 2025/);
});

test("the answer's swath is drawn with its hours, or said to be missing", () => {
  const cells = [{ lat: HOUSE.lat + 0.005, lon: HOUSE.lon + 0.005, inches: 0.6 }];
  assert.match(textOf({ swath: { cells, cellDeg: 0.01 } }), /between 7 AM May 17 and 7 AM May 18/);
  assert.match(textOf({ swath: { missing: 'grid' } }), /swath is missing: no data for this day/);
});

test('an address is named with its unit', () => {
  const name = '412 Maple St Unit 3E, Norman, OK';
  assert.ok(pagesOf({ name }).every((page) => page.includes(name)));
});

test('a point names its town and county, and a stand-in the house that it is not', () => {
  assert.match(
    pagesOf({ place: { ...HOUSE, precision: 'point' } })[0],
    /Norman, OK \(county: Cleveland\)/,
  );
  const standIn = {
    ...HOUSE,
    label: 'Norman, OK',
    precision: 'city',
    standIn: true,
    address: '9 Elm St',
  };
  const [page] = pagesOf({ place: standIn });
  assert.match(page, /Searched for 9 Elm St. The pin is not on that house/);
  assert.doesNotMatch(page, /at the house/);
  const states = [
    [{}, /not in the street table/],
    [{ pending: true }, /had not arrived/],
    [{ unchecked: true }, /couldn't be checked/],
  ];
  for (const [state, words] of states) {
    assert.match(pagesOf({ place: { ...standIn, ...state } })[0], words);
  }
});

test('each page of sample data says so', () => {
  const history = historyWith({ hail: manyRows(71), coverage: { sample: true } });
  assert.ok(pagesOf({ history }).every((page) => page.includes('Sample data')));
  assert.match(documentOf({ history }).name, /^Sample data/);
  assert.match(textOf({ place: { ...HOUSE, sample: true } }), /address is made up/);
  assert.doesNotMatch(textOf(), /Sample data/);
});

test('each page with rows has the column names, and none ends in a heading', () => {
  for (let count = 0; count <= 40; count += 1) {
    const { html } = documentOf({ history: historyWith({ hail: manyRows(count) }) });
    for (const page of html.split('<section>').slice(1)) {
      assert.equal(page.includes('<td'), page.includes('Source and record'));
      assert.doesNotMatch(page, /<\/h2><\/section>/);
    }
  }
});

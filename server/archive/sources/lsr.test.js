import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileOf } from '../../../testing/archiveTest.js';
import { lsrCsv } from '../../../testing/stormFiles.js';
import { readLsr, standingReports } from './lsr.js';
import { openStormFile } from './stormFile.js';

async function read(content) {
  const file = await openStormFile(fileOf('lsr.csv', content));
  const { rows, skipped } = await readLsr(file);
  const { reports } = standingReports({ rows, skipped }, [], Date.parse('2024-09-10T18:00Z'));
  return { reports, skipped: skipped.describe() };
}

const valuesOf = async (field, reports) =>
  (await read(lsrCsv(reports))).reports.map((report) => report[field]).sort();
const at = (clock) => `2024-05-03T${clock}Z`;
const CORRECTS = 'Corrects previous hail report from Norman.';

test('reads UTC, mph and "None", and keeps storms on land', async () => {
  const { reports, skipped } = await read(
    lsrCsv([
      { type: 'wind', windMph: 60 },
      ...['TSTM WND DMG', 'tornado', 'NON-TSTM WND GST', 'MARINE HAIL'].map((type) => ({ type })),
      ...[{ sizeIn: 0 }, { sizeIn: 41 }, { state: '' }, { time: '2042-05-03T22:00Z' }],
    ]),
  );
  assert.deepEqual(
    reports.map(({ type, sizeIn, windMph }) => [type, sizeIn, windMph]),
    [
      ['wind', null, 60],
      ['wind', null, null],
      ['tornado', null, null],
      ['hail', null, null],
    ],
  );
  assert.equal(reports[0].time, Date.parse(at('22:00')));
  assert.match(skipped, /2 of other.*1 with hail over 10.*1 outside the lower.*1 in the future/);
});

test('remarks keep their quotes and links, and get their commas back', async () => {
  const remarks = [
    '"Big',
    'hail of 2"',
    '"Eggs"',
    'Roofs, cars, 1,200 homes',
    'Via @ok_wx, thanks',
  ];
  const reports = remarks.map((comment, index) => ({ comment, time: at(`22:0${index}`) }));
  assert.deepEqual(await valuesOf('comment', reports), remarks.toSorted());
});

test('a landspout is a tornado and a downburst is wind, in any letter case', async () => {
  const types = ['LANDSPOUT', 'Landspout', 'downburst', 'Tstm Wind Gst', 'WATERSPOUT'];
  const reports = types.map((type, index) => ({ type, time: at(`22:0${index}`) }));
  assert.deepEqual(await valuesOf('type', reports), ['tornado', 'tornado', 'wind', 'wind']);
});

test('a gust is measured or estimated, if it says so and has a speed', async () => {
  const gusts = [
    { windMph: 60, windBasis: 'measured' },
    { windMph: 61, windBasis: 'estimated' },
    { windMph: 62, cells: { QUALIFIER: 'U' } },
    { windBasis: 'measured' },
  ];
  const { reports } = await read(lsrCsv(gusts.map((gust) => ({ ...gust, type: 'wind' }))));
  assert.deepEqual(
    reports.map(({ windBasis }) => windBasis ?? null),
    ['measured', 'estimated', null, null],
  );
});

test("a zone's code is no county, and a county's code gives its name", async () => {
  const reports = [
    { cells: { COUNTY: 'GMZ355', UGCNAME: 'Coastal waters' } },
    { sizeIn: 2, cells: { COUNTY: 'OKC027', UGCNAME: 'Cleveland' } },
  ];
  assert.deepEqual(await valuesOf('county', reports), ['', 'Cleveland']);
});

const COMMAS = [
  [{ CITY: 'Norman, East' }, ['NORMAN, EAST', 'Cleveland', 'Public']],
  [{ CITY: 'Norman,OK' }, ['NORMAN,OK', 'Cleveland', 'Public']],
  [{ COUNTY: 'Cleveland, East' }, ['NORMAN', 'Cleveland, East', 'Public']],
  [{ COUNTY: 'Cleveland,East' }, ['NORMAN', 'Cleveland,East', 'Public']],
  [{ SOURCE: 'Fire,EMS' }, ['NORMAN', 'Cleveland', 'Fire,EMS']],
  [{ CITY: 'A, B', COUNTY: 'C, D', SOURCE: 'E, F' }, ['A, B', 'C, D', 'E, F']],
];
test('a comma in a place, a county or a source moves no other value', async () => {
  const gust = { type: 'wind', windMph: 60, windBasis: 'measured', comment: 'Dents, holes.' };
  for (const [cells, expected] of COMMAS) {
    const [{ place, county, reporter, ...rest }] = (await read(lsrCsv([{ ...gust, cells }])))
      .reports;
    assert.deepEqual(
      [place, county, reporter, rest.state, rest.comment, rest.windBasis],
      [...expected, 'OK', gust.comment, 'measured'],
    );
  }
});

test('a report sent twice is one, with the fuller remark', async () => {
  assert.deepEqual(await valuesOf('comment', [{ comment: 'Dents.' }, {}]), ['Dents.']);
});

const corrects = (what) => CORRECTS.replace('previous', `${what} of previous`);
const DAY_BEFORE = '2024-05-02T21:10Z';
const CORRECTIONS = [
  ['that names the time', [{}, { time: at('22:25'), comment: corrects('time') }], [1]],
  [
    'that names the location, across a state line',
    [{}, { lat: 37.1, state: 'KS', comment: corrects('location'), cells: { CITY: 'Caney' } }],
    [1],
  ],
  ['of both', [{}, { lat: 36, time: at('23:00'), comment: corrects('time and location') }], [1]],
  ['of the date', [{ time: '2024-05-01T22:00Z' }, { comment: CORRECTS }], [1]],
  [
    'reaches no further than 48 hours',
    [{ time: '2024-05-01T21:59Z' }, { comment: CORRECTS }],
    [1, 1],
  ],
  [
    "of the time spares the day before's hail",
    [{ time: DAY_BEFORE }, {}, { time: at('22:25'), comment: corrects('time') }],
    [1, 1],
  ],
  [
    "that fits no row of its storm spares the day before's hail",
    [{ time: DAY_BEFORE }, { sizeIn: 2, time: at('21:00') }, { comment: CORRECTS }],
    [1, 1, 2],
  ],
  [
    'of the time spares a report of its new minute',
    [{ time: at('21:00') }, { sizeIn: 2 }, { comment: corrects('time') }],
    [1, 2],
  ],
  ['of the size', [{ sizeIn: 2.75 }, { sizeIn: 1.75, comment: CORRECTS }], [1.75]],
  ['of the time', [{}, { time: at('22:25'), comment: CORRECTS }], [1]],
  ['of the place', [{}, { lat: 36, comment: CORRECTS, cells: { CITY: 'Perry' } }], [1]],
  ['of hail into rain', [{}, { type: 'RAIN', comment: CORRECTS }], []],
  [
    'of a correction',
    [{ sizeIn: 3 }, { sizeIn: 2, comment: CORRECTS }, { comment: `${CORRECTS} ${CORRECTS}` }],
    [1],
  ],
  [
    'of an impossible row spares the true one before it',
    [{ sizeIn: 1.75, time: at('21:00') }, { sizeIn: 17.5 }, { sizeIn: 1.75, comment: CORRECTS }],
    [1.75, 1.75],
  ],
  [
    'of only the remark spares the report beside it',
    [{ sizeIn: 2 }, {}, { comment: `${CORRECTS} Measured.` }],
    [1, 2],
  ],
  [
    'that could mean either of two removes neither',
    [{ sizeIn: 2 }, { sizeIn: 3 }, { comment: CORRECTS }],
    [1, 2, 3],
  ],
  [
    "spares another reporter's row, and an unlike one",
    [
      { sizeIn: 2, cells: { SOURCE: 'Trained Spotter' } },
      { sizeIn: 3, time: at('21:00') },
      { comment: CORRECTS },
    ],
    [1, 2, 3],
  ],
];
for (const [what, reports, sizes] of CORRECTIONS) {
  test(`a correction ${what}`, async () => {
    assert.deepEqual(await valuesOf('sizeIn', reports), sizes);
  });
}

const CLEAN = lsrCsv([{ comment: 'Hail of 2" fell.', time: '2024-05-03T22:07Z' }]);
const respelled = (time) => CLEAN.replace('202405032207,2024/05/03 22:07', time);
const SAVED = {
  'a byte order mark, CRLF and a title': `\ufeffMay\n${CLEAN}`.replaceAll('\n', '\r\n'),
  "a spreadsheet's quotes": CLEAN.replace('Hail of 2" fell.', '"Hail of 2"" fell."'),
  'every cell quoted': CLEAN.replaceAll('"', '""').replace(/[^,\n]+/g, '"$&"'),
  "an American spreadsheet's times": respelled('2.02405E+11,5/3/2024 22:07'),
  "a British spreadsheet's times": respelled('2.02405E+11,03/05/2024 22:07'),
  semicolons: CLEAN.replaceAll(',', ';'),
  'itself joined on': CLEAN + CLEAN,
};
for (const [how, content] of Object.entries(SAVED)) {
  test(`reads the same from a file with ${how}`, async () => {
    assert.deepEqual((await read(content)).reports, (await read(CLEAN)).reports);
  });
}

test('refuses a file that is cut off, or whose times are lost', async () => {
  await assert.rejects(read(CLEAN.slice(0, -12)), /line 2 ends early/);
  await assert.rejects(read(respelled('2.02405E+11,')), /line 2: VALID "2.02405E\+11"/);
});

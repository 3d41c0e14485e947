import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileOf } from '../../../testing/archiveTest.js';
import { lsrCsv } from '../../../testing/stormFiles.js';
import { readLsr } from './lsr.js';
import { openStormFile } from './stormFile.js';

async function read(content) {
  const file = await openStormFile(fileOf('lsr.csv', content));
  const { reports, skipped } = await readLsr(file, Date.parse('2024-09-10T18:00Z'));
  return { reports, skipped: skipped.describe() };
}

const valuesOf = async (field, reports) =>
  (await read(lsrCsv(reports))).reports.map((report) => report[field]).sort();
const at = (clock) => `2024-05-03T${clock}Z`;
const CORRECTS = 'Corrects previous hail report from Norman.';

test('reads UTC, mph and "None", and keeps four kinds of report', async () => {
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

test("a comma in a place's name moves no other value", async () => {
  const csv = lsrCsv([{ comment: 'Dents.', cells: { CITY: 'Norman, East' } }]);
  const [{ county, state, comment }] = (await read(csv)).reports;
  assert.deepEqual([county, state, comment], ['Cleveland', 'OK', 'Dents.']);
});

test('a report sent twice is one, with the fuller remark', async () => {
  assert.deepEqual(await valuesOf('comment', [{ comment: 'Dents.' }, {}]), ['Dents.']);
});

const CORRECTIONS = [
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

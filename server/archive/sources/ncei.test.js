import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { fileOf } from '../../../testing/archiveTest.js';
import { nceiCsv, searchPageCsv } from '../../../testing/stormFiles.js';
import { readNcei } from './ncei.js';
import { openStormFile } from './stormFile.js';

async function read(content) {
  const file = await openStormFile(fileOf('storms.csv', content));
  const { years, skipped } = await readNcei(file, Date.parse('2024-09-10T18:00Z'));
  return { reports: years.flatMap(({ reports }) => reports), skipped: skipped.describe() };
}

test('reads standard time and knots', async () => {
  const cells = { BEGIN_YEARMONTH: 202405, BEGIN_DAY: 4, BEGIN_TIME: 30, MAGNITUDE: '52.00' };
  const [{ time, windMph, sizeIn }] = (await read(nceiCsv([{ type: 'wind', cells }]))).reports;
  assert.deepEqual([time, windMph, sizeIn], [Date.parse('2024-05-04T06:30Z'), 60, null]);
});

test('reads the basis of a gust, and the rating and end of a tornado', async () => {
  const track = { type: 'tornado', endLat: 35.3, endLon: -97.3 };
  const { reports } = await read(
    nceiCsv([
      { type: 'wind', windMph: 60, cells: { MAGNITUDE_TYPE: 'MS' } },
      { type: 'wind', windMph: 60, windBasis: 'estimated', endLat: 35.3, endLon: -97.3 },
      { ...track, rating: 'EF3' },
      { ...track, rating: 'EFU', endLon: 97.3 },
    ]),
  );
  assert.deepEqual(
    reports.map(({ windBasis, rating, endLon }) => [windBasis, rating, endLon].join()),
    ['measured,,', 'estimated,,', ',EF3,-97.3', ',,'],
  );
});

const EVENTS = [
  { time: '2024-05-04T06:30Z', comment: 'Big, loud' },
  { type: 'tornado', rating: 'EF1', endLat: 35.3, endLon: -97.3, state: 'LA', county: 'Caddo' },
];

test('a period after a word loses no row, and a separator in a month is no ancient year', async () => {
  const cells = { STATE: 'Oklahoma.', EVENT_TYPE: 'Hail.' };
  assert.equal((await read(nceiCsv([{ cells }]))).reports.length, 1);
  const grouped = nceiCsv([{ cells: { BEGIN_YEARMONTH: '202,405' } }]);
  await assert.rejects(read(grouped), /line 2: "202,405 .* is not a time like/);
});

test("the search page's CSV gives the same reports as a yearly file", async () => {
  const old = { time: '1999-05-04T18:00Z', cells: { CZ_TIMEZONE: 'CST' } };
  const csv = searchPageCsv([...EVENTS, old, old, old]);
  const { reports } = await read(nceiCsv(EVENTS));
  assert.deepEqual(await read(csv), { reports, skipped: '3 before 2015' });
  for (const date of ['5/4/2024,30', '5/4/24,0:30', '2024-05-04 00:00:00,0030']) {
    assert.deepEqual((await read(csv.replace('05/04/2024,30', date))).reports, reports, date);
  }
  await assert.rejects(read(csv.replace('05/04/2024', '24/05/2024')), /line 2 has the day first/);
});

test('an event keeps its number however a spreadsheet spelled it, or is left out', async () => {
  const spellings = ['1090443', '1090443.0', '1,090,443', '1.09044E+06'];
  const { reports, skipped } = await read(
    nceiCsv(spellings.map((recordNumber) => ({ recordNumber }))),
  );
  assert.deepEqual(
    reports.map(({ id }) => id),
    ['ncei-2024-1090443'],
  );
  assert.match(skipped, /2 repeated; 1 unreadable.*EVENT_ID "1.09044E\+06"/);
});

test('full-width letters and digits read as plain ones', async () => {
  const cells = { EVENT_TYPE: 'Ｈａｉｌ', MAGNITUDE: '１.７５' };
  const [{ type, sizeIn }] = (await read(nceiCsv([{ cells }]))).reports;
  assert.deepEqual([type, sizeIn], ['hail', 1.75]);
});

test('keeps the text of comments, and spells counties as the Census Bureau does', async () => {
  const comment = 'Hail of 2", "like eggs",\nfell at Café Olé <b>& beyond</b>.';
  const counties = [
    ['OK', 'MCCLAIN', 'McClain'],
    ['GA', 'DE KALB', 'DeKalb'],
    ['IA', "O'BRIEN", "O'Brien"],
    ['NM', 'DONA ANA', 'Doña Ana'],
    ['WI', 'FOND DU LAC', 'Fond du Lac'],
    ['VA', 'VIRGINIA BEACH (C)', 'Virginia Beach'],
    ['OK', "BARD'S NEW-TOWN", "Bard's New-Town"],
  ];
  const { reports } = await read(
    nceiCsv(counties.map(([state, county]) => ({ state, county, comment }))),
  );
  assert.deepEqual(
    reports.map((report) => [report.county, report.comment]),
    counties.map(([, , county]) => [county, comment]),
  );
});

test('drops impossible rows and counts them by reason', async () => {
  const { reports, skipped } = await read(
    nceiCsv([
      ...[{ sizeIn: 10 }, { sizeIn: 0 }, { sizeIn: 'large' }],
      ...[{ sizeIn: 41 }, { type: 'wind', windMph: 600 }, { time: '2024-09-11T00:00Z' }],
      ...[{ state: 'Hawaii' }, { lat: '' }, { lon: 97.4 }, { time: '2014-06-01T00:00Z' }],
      ...[{ type: 'Marine Hail' }, { cells: { BEGIN_DAY: 32 } }],
    ]),
  );
  assert.deepEqual(
    reports.map(({ sizeIn }) => sizeIn),
    [10, null, null],
  );
  assert.deepEqual(skipped.split('; '), [
    '1 with hail over 10 inches',
    '1 with wind over 250 mph',
    '1 in the future',
    '1 outside the lower 48 and DC',
    '1 without coordinates',
    '1 with a point outside coverage',
    '1 before 2015',
    '1 of other event types',
    '1 unreadable, the first at line 13: "202405 32 1600 CST-6" is not a time like "202405 3 1930 CST-6"',
  ]);
});

const CLEAN = nceiCsv([{ sizeIn: 1.75 }, { type: 'wind', windMph: 70, state: 'NM' }]);
const SAVED = {
  'a byte order mark': `\ufeff${CLEAN}`,
  CRLF: CLEAN.replaceAll('\n', '\r\n'),
  'blank rows': CLEAN.replaceAll('\n', '\n\n,,,\n'),
  'a title': `Storms of "2024\n\n${CLEAN}`,
  'lower case': CLEAN.toLowerCase(),
  'no last line break': CLEAN.trimEnd(),
  tabs: CLEAN.replaceAll(',', '\t'),
  'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  'every cell quoted': CLEAN.replace(/[^,\n]+/g, '"$&"'),
  'itself joined on': Buffer.concat([gzipSync(CLEAN), gzipSync(CLEAN)]),
};
for (const [how, content] of Object.entries(SAVED)) {
  test(`reads the same from a file with ${how}`, async () => {
    assert.deepEqual((await read(content)).reports, (await read(CLEAN)).reports);
  });
}

const REFUSED = [
  ['cut off in a row', CLEAN.slice(0, -20), /line 3 has .* cut off/],
  ['cut off in a comment', nceiCsv([{ comment: 'Big, loud hail' }]).slice(0, -12), /cut off/],
  ['cut off in its gzip', gzipSync(CLEAN).subarray(0, -9), /gzip file is cut off/],
  ['with two editions joined', CLEAN + CLEAN.replace('1.75', '2'), /event 24000000 again/],
  ['without a column', CLEAN.replace('MAGNITUDE', 'SIZE'), /lacks MAGNITUDE/],
  ['whose zones have no offset', CLEAN.replace(/ST-\d/g, 'ST'), /most of its rows.*line 2/],
  ['whose minus signs are gone', nceiCsv(Array(10).fill({ lon: '(97.4)' })), /line 2: .*US point/],
  ['whose sizes have units', nceiCsv(Array(10).fill({ sizeIn: '1.75 in' })), /"1.75 in" is not/],
  ['that is a web page', '<html>Service unavailable</html>', /web page/],
  ['that is empty', '', /empty/],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /CSV UTF-8/],
];
for (const [how, content, message] of REFUSED) {
  test(`refuses a file ${how}`, () => assert.rejects(read(content), message));
}

test('a bare inch mark is text, and lines are counted through a comment', async () => {
  const csv = nceiCsv([
    { comment: 'One,\ntwo' },
    { comment: 'MARK' },
    { cells: { BEGIN_DAY: 32 } },
  ]);
  const { reports, skipped } = await read(csv.replace('MARK', '2" hail'));
  assert.equal(reports[1].comment, '2" hail');
  assert.match(skipped, /line 5/);
});

test('a quote that is left open does not swallow the rows below it', async () => {
  const csv = nceiCsv([{ comment: 'MARK' }, { comment: 'Big, loud' }]).replace('MARK', '"Big');
  await assert.rejects(read(csv), /line 2 has a quote that is not closed/);
  await assert.rejects(read(`${CLEAN}"${'x'.repeat(2 ** 21)}`), /line 4 runs on for over 1 MB/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTIES, countyFileReplies, writeCountyFile } from '../../testing/alertFiles.js';
import { alertsRig } from '../../testing/alertsRig.js';
import { countyFileText } from '../sample/alertFiles.js';
import { editionInEffect, readCountyFile } from './countyFile.js';

const NOW = '2024-05-21T20:00Z';
const NORMAN = { lat: 35.2226, lon: -97.4395 };
const PAHRUMP = { lat: 36.2083, lon: -115.9839 };
const clean = countyFileText(COUNTIES);

test('the file reads the same however it was saved', () => {
  const saved = {
    'LF and blank rows': clean.replaceAll('\r\n', '\n\n'),
    'lower case and padding': clean.toLowerCase().replaceAll('|', ' | '),
    'a title and a header': `Zones, "2024"\r\nSTATE|ZONE|CWA|NAME\r\n${clean}||||\r\n`,
    'a spreadsheet': clean.replaceAll('|', ',').replace('08031', '8031').replaceAll(',001,', ',1,'),
    'quoted cells': clean.replace(/[^|\r\n]+/g, '"$&"').replaceAll('|', ';'),
    'a row from Alaska': clean + countyFileText([['AK', 'AFC', 'Anchorage', '02020']]),
  };
  const expected = COUNTIES.map(([, office, , fips]) => ({ fips, office }));
  for (const [form, text] of Object.entries(saved)) {
    assert.deepEqual(readCountyFile(text), expected, form);
  }
});

test('a bad file is refused with the cause, and the table stays', async (t) => {
  const { alerts } = await alertsRig(t, NOW, { countyFile: writeCountyFile(`\uFEFF${clean}`) });
  for (const [text, failure] of [
    ['<html>Moved</html>', { code: 'UNKNOWN_FORMAT' }],
    ['', { code: 'UNKNOWN_FORMAT' }],
    [clean.slice(0, -22), /line 8 is not a whole row/],
    [clean.replace('TSA', 'XYZ'), /line 3: .* no forecast office XYZ/],
    [clean.replace('40143', '143.0'), /line 3 is not a whole row/],
    [countyFileText(COUNTIES.slice(2)), /has 5 counties, and the table in use has 7.*--force/],
  ]) {
    await assert.rejects(alerts.importFile(writeCountyFile(text)), failure);
    assert.deepEqual(await alerts.officesAt(NORMAN), ['OUN']);
  }
  const smaller = writeCountyFile(countyFileText(COUNTIES.slice(2)));
  assert.equal(
    await alerts.importFile(smaller, { force: true }),
    '5 counties in 6 forecast offices',
  );
});

test('a file that lacks a state neither replaces the whole edition nor keeps it away', async (t) => {
  const countiesOf = (state, office, first, length) =>
    Array.from({ length }, (_, at) => [state, office, 'County', String(first + at)]);
  const texas = countiesOf('TX', 'FWD', 48_001, 500);
  const filtered = writeCountyFile(countyFileText(texas));
  const { alerts, fakeAgency } = await alertsRig(t, NOW, { countyFile: filtered });
  const whole = countyFileText([...texas, ...countiesOf('OK', 'OUN', 40_010, 20)]);
  Object.assign(fakeAgency.replies, countyFileReplies(whole));
  await alerts.downloadCounties();
  await assert.rejects(alerts.importFile(filtered), /lacks all 20 counties of OK.*--force/);
  assert.deepEqual(await alerts.officesAt(NORMAN), ['OUN']);
});

test('the newest edition that is in effect is the one taken', () => {
  const page = 'bp10se24.dbx bp05mr24.dbx bp19se23.dbx bp01xx24.dbx';
  assert.equal(editionInEffect(page, '2024-09-09').name, 'bp05mr24.dbx');
  assert.equal(editionInEffect(page, '2024-09-10').name, 'bp10se24.dbx');
  assert.throws(() => editionInEffect('<html></html>', '2024-09-10'), /lists no county/);
});

test('a point has no office until the table is downloaded, which happens once', async (t) => {
  const { alerts, fakeAgency } = await alertsRig(t, NOW, { countyFile: null });
  await assert.rejects(alerts.officesAt(NORMAN), { statusCode: 503 });
  Object.assign(fakeAgency.replies, countyFileReplies());
  await alerts.downloadCounties();
  await alerts.downloadCounties();
  assert.equal(fakeAgency.requests.filter((path) => path.endsWith('.dbx')).length, 1);
  assert.deepEqual(await alerts.officesAt(NORMAN), ['OUN']);
  await assert.rejects(alerts.officesAt({ lat: 26, lon: -90 }), { statusCode: 404 });
});

test('in a split county the agency decides, and without it both offices are given', async (t) => {
  const { alerts, fakeAgency } = await alertsRig(t, NOW);
  assert.deepEqual(await alerts.officesAt(PAHRUMP), ['LKN', 'VEF']);
  fakeAgency.replies['api.weather.gov/points/36.21,-115.98'] = {
    properties: { gridId: 'VEF', gridX: 1, gridY: 1, timeZone: 'America/Los_Angeles' },
  };
  assert.deepEqual(await alerts.officesAt(PAHRUMP), ['VEF']);
});

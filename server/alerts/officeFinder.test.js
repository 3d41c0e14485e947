import assert from 'node:assert/strict';
import { test } from 'node:test';
import { officeQueryOf } from '../../core/alerts/areas.js';
import { writeCountyFile } from '../../testing/alertFiles.js';
import { testApp, testServices } from '../../testing/services.js';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';
import { countyFileText } from '../sample/alertFiles.js';

/** Searches, and asks for the first result's offices as a phone does. */
async function setUp(t, countyFile) {
  const services = testServices(t);
  const app = await testApp(t, services);
  await services.alerts.importFile(countyFile);
  const get = async (url, query) => (await app.inject({ url, query })).json();
  return async (q) => {
    const [place] = await get('/geocode', { q });
    return (await get('/offices', officeQueryOf(place))).officeCodes.join();
  };
}

test('a ZIP or town by a county line gets the office of its own county', async (t) => {
  const counties = [
    ['OH', 'ILN', 'Delaware', '39041'],
    ['OH', 'CLE', 'Morrow', '39117'],
    ['UT', 'SLC', 'Washington', '49053'],
    ['AZ', 'VEF', 'Mohave', '04015'],
    ['CT', 'OKX', 'New London', '09011'],
  ];
  const officeOf = await setUp(t, writeCountyFile(countyFileText(counties)));
  assert.equal(await officeOf('43003'), 'ILN');
  assert.equal(await officeOf('06379'), 'OKX');
  assert.equal(await officeOf('84784'), 'SLC');
  assert.equal(await officeOf('Hildale, UT'), 'SLC');
  assert.equal(await officeOf('20 Elm St, Hildale, UT'), 'SLC');
  assert.equal(await officeOf('Colorado City, AZ'), 'VEF');
});

test('so does every ZIP that the outlines misplace', { skip: withoutSharedData }, async (t) => {
  const officeOf = await setUp(t, sharedData('feeds/offices/bp05mr24.dbx'));
  const cases = `05905:BTV 13352:BGM 17263:CTP 18340:BGM 19351:PHI 23958:RNK 26159:PBZ 37356:OHX
    37851:MRX 39703:JAN 41231:JKL 43003:ILN 43740:ILN 43804:PBZ 44454:CLE 44619:CLE 58310:BIS
    59081:BYZ 64868:SGF 65032:LSX 69365:LBF 84784:SLC 85550:FGZ,PSR`;
  for (const [zip, office] of cases.split(/\s+/).map((each) => each.split(':')))
    assert.equal(await officeOf(zip), office, zip);
});

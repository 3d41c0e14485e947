import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';
import { distanceMi } from '../geo.js';
import { OFFICES, OFFICE_BY_CODE, findOffices } from './offices.js';

const codesFor = (text) => findOffices(text).map(({ code }) => code);

test('offices are found by code, name or state, however typed', () => {
  assert.equal(codesFor('').length, 116);
  assert.deepEqual(codesFor(' oun'), ['OUN']);
  assert.deepEqual(codesFor('ST LOUIS, mo'), ['LSX']);
  assert.deepEqual(codesFor('oklah'), ['OUN', 'TSA']);
  assert.deepEqual(codesFor('fort w'), ['FWD']);
  assert.deepEqual(codesFor('paris'), []);
});

test("the table agrees with the agency's files", { skip: withoutSharedData }, () => {
  const text = readFileSync(sharedData('feeds/offices/offices_lower48_DERIVED.csv'), 'utf8');
  const rows = text.trim().split(/\r?\n/).slice(1);
  assert.equal(rows.length, OFFICES.length);
  for (const [code, , , lat, lon, zone] of rows.map((row) => row.split(','))) {
    const office = OFFICE_BY_CODE.get(code);
    assert.equal(office.zone, zone, code);
    assert.ok(distanceMi(office.middle, { lat: Number(lat), lon: Number(lon) }) < 10, code);
  }
});

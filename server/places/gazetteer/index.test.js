import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMi } from '../../../core/geo.js';
import { OUTLINE_ERROR_MI, countiesAround } from './counties.js';
import { loadGazetteer } from './index.js';

const { counties, towns, zips, zipWithCode, localityAt } = loadGazetteer();
const offTheOutlines = (places, miles) =>
  places.filter((place) => countiesAround(counties, place, miles).length === 0);
const onTheEdge = offTheOutlines([...zips, ...towns], 0);

test('every ZIP and town is inside the coverage', () => {
  assert.ok(onTheEdge.length > 100);
  assert.deepEqual(
    onTheEdge.filter((place) => !localityAt(place)).map(({ code, name }) => code ?? name),
    [],
  );
});

test('Canada and Mexico are outside it, and our beaches and border towns inside', () => {
  for (const [name, lat, lon, state] of [
    ['Windsor', 42.3149, -83.0364],
    ['Sarnia', 42.9787, -82.4041],
    ['Tsawwassen', 49.0167, -123.0833],
    ['Ciudad Juárez', 31.7384, -106.487],
    ['Piedras Negras', 28.7001, -100.5235],
    ['El Paso', 31.75, -106.484, 'TX'],
    ['San Ysidro', 32.544, -117.03, 'CA'],
    ['Calais', 45.189, -67.279, 'ME'],
    ['Harsens Island', 42.58, -82.56, 'MI'],
    ['Miami Beach', 25.7907, -80.126, 'FL'],
    ['Star Island', 42.977, -70.614, 'NH'],
  ]) {
    assert.equal(localityAt({ lat, lon })?.state, state, name);
  }
});

test('a ZIP that is listed out in the water is in its town, unless it is an island', () => {
  const offshore = offTheOutlines(onTheEdge, OUTLINE_ERROR_MI).flatMap(({ code }) => code ?? []);
  assert.deepEqual(offshore, ['04006', '04635', '04852', '94130']);
  const codes =
    '44181 44188 44190 44191 44194 44195 44197 44198 53082 53401 53408 60011 93031 93034 93199';
  for (const zip of codes.split(' ').map(zipWithCode))
    assert.ok(distanceMi(zip, zip.postalTown) < 1, zip.code);
});

test('every town has a county of its own state', () => {
  const stateOf = new Map(counties.map(({ fips, state }) => [fips, state]));
  assert.ok(towns.every(({ county, state }) => stateOf.get(county) === state));
});

test('a listed county that is nowhere near its ZIP is set right', () => {
  assert.equal(zipWithCode('33112').county, '12086');
  assert.equal(zipWithCode('33973').county, '12071');
});

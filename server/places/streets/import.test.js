import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { SAMPLE_ADDRESS } from '../../../core/notices.js';
import { testPlaces } from '../../../testing/places.js';
import {
  NORMAN_BLOCKS,
  addrfeatZip,
  block,
  shapefileParts,
  writeAddrfeatZip,
  zipOfFiles,
} from '../../../testing/streetFiles.js';
import { tempDir } from '../../../testing/tempDir.js';

const MAPLE = '412 Maple St, Norman, OK 73069';
const { shp, dbf } = shapefileParts(NORMAN_BLOCKS);

function open(t, options) {
  const places = testPlaces(options);
  t.after(() => places.close());
  return places;
}

function saved(bytes, name = 'streets.zip') {
  const file = join(tempDir(), name);
  writeFileSync(file, bytes);
  return file;
}

const zipOf = (parts) => zipOfFiles({ 'a.shp': parts.shp, 'a.dbf': parts.dbf });

test('a county loads the same however it was saved, and replaces itself', async (t) => {
  const places = open(t);
  const lowerCase = ['fullname', 'lfromhn', 'ltohn', 'rfromhn', 'rtohn', 'zipl', 'zipr'];
  const files = [
    writeAddrfeatZip(),
    saved(addrfeatZip(), 'Norman streets (1).ZIP'),
    saved(
      zipOfFiles({ 'gis/TL_2026_40027_ADDRFEAT.SHP': shp, 'gis/TL_2026_40027_ADDRFEAT.DBF': dbf }),
    ),
    saved(
      zipOfFiles({
        'a.shp': shp,
        'a.dbf': dbf,
        '__MACOSX/._a.shp': Buffer.of(0),
        '__MACOSX/._a.dbf': Buffer.of(0),
      }),
    ),
    saved(zipOf(shapefileParts(NORMAN_BLOCKS, lowerCase))),
  ];
  for (const file of files) {
    assert.equal(await places.importFile(file), 'county 40027 (OK): 10 address ranges on 1 street');
    assert.deepEqual(
      places.search(MAPLE).map(({ label }) => label),
      [MAPLE],
    );
  }
});

test('a bad file is refused by name of its cause, and the good table stays', async (t) => {
  const places = open(t);
  await places.importFile(writeAddrfeatZip());
  const projected = NORMAN_BLOCKS.map((row) => ({
    ...row,
    line: [
      [640_000, 3_900_000],
      [640_100, 3_900_000],
    ],
  }));
  const bad = [
    ['<!DOCTYPE html><p>Request rejected', /web page/],
    ['', /not a zip/],
    [addrfeatZip().subarray(0, 300), /cut off or damaged/],
    [zipOf({ shp, dbf: dbf.subarray(0, -200) }), /cut off or damaged/],
    [zipOfFiles({ 'a.shp': shp }), /0 \.dbf files/],
    [zipOfFiles({ 'a.shp': shp, 'a.dbf': dbf, 'b.shp': shp, 'b.dbf': dbf }), /2 \.shp files/],
    [zipOfFiles({ 'county.zip': addrfeatZip() }), /unzip it/, 'UNKNOWN_FORMAT'],
    [zipOfFiles({ 'notes.txt': Buffer.of(1) }), /no shapefile/, 'UNKNOWN_FORMAT'],
    [zipOf(shapefileParts(NORMAN_BLOCKS, ['FULLNAME'])), /has no LFROMHN/, 'UNKNOWN_FORMAT'],
    [addrfeatZip('40027', projected), /latitude and longitude/],
    [addrfeatZip('15003'), /outside the lower 48/],
    [addrfeatZip('40027', NORMAN_BLOCKS.slice(0, 1)), /--force/],
  ];
  for (const [bytes, message, code] of bad)
    await assert.rejects(places.importFile(saved(bytes)), { message, code });
  assert.equal(places.search(MAPLE)[0].precision, 'address');

  await places.importFile(saved(bad.at(-1)[0]), { force: true });
  assert.equal(places.search(MAPLE)[0].precision, 'street');
});

test('only a newer edition takes a range away, and none takes a whole ZIP unless forced', async (t) => {
  const places = open(t);
  const others = Array.from({ length: 20 }, (_, at) => at).flatMap((at) =>
    ['73071', '73072'].map((zip) => block({ name: `Road ${at}`, zip, lat: 35.2, lon: -97.4 })),
  );
  const all = [...NORMAN_BLOCKS, ...others];
  const load = (rows, year, how) => places.importFile(writeAddrfeatZip('40027', rows, year), how);
  const hasMaple = () => places.search(MAPLE)[0].precision === 'address';
  await load(others, 2024);
  await load(all, 2024);
  for (const year of [2023, 2024]) assert.match(await load(others, year), /not loaded.*--force/);
  assert.ok(hasMaple());

  const lessOneZip = all.filter(({ ZIPL }) => ZIPL !== '73072');
  await assert.rejects(load(lessOneZip, 2025), /lacks all 20 streets of ZIP 73072.*--force/);
  await load(others, 2025);
  assert.ok(!hasMaple());
  await load(lessOneZip, 2025, { force: true });
  assert.ok(hasMaple());
});

test('unusable ranges are counted', async (t) => {
  const rows = [
    ...NORMAN_BLOCKS,
    { ...NORMAN_BLOCKS[0], FULLNAME: '' },
    { ...NORMAN_BLOCKS[0], LTOHN: 'REAR' },
  ];
  assert.match(
    await open(t).importFile(writeAddrfeatZip('40027', rows)),
    /11 address ranges.*3 skipped/,
  );
});

test('a running service sees what another imports into its folder', async (t) => {
  const dataDir = tempDir();
  const serving = open(t, { dataDir });
  assert.equal(serving.search(MAPLE)[0].precision, 'zip');
  await open(t, { dataDir }).importFile(writeAddrfeatZip());
  assert.equal(serving.search(MAPLE)[0].precision, 'address');
});

test('sample streets are marked, and never mix with real ones even in one folder', async (t) => {
  const dataDir = tempDir();
  const [demo, real] = [true, false].map((sample) => open(t, { dataDir, sample }));
  demo.loadSample();
  await real.importFile(writeAddrfeatZip());

  const [{ precision, sample, clear }] = demo.search(SAMPLE_ADDRESS);
  assert.deepEqual([precision, sample, clear], ['address', true, true]);
  assert.equal(real.search(SAMPLE_ADDRESS)[0].precision, 'city');
  assert.equal(demo.search(MAPLE)[0].precision, 'zip');
  assert.throws(() => real.loadSample(), /--sample/);
  await assert.rejects(demo.importFile(writeAddrfeatZip()), /sample/);
});

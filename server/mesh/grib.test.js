import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { crc32, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { NO_COVERAGE, NO_HAIL, meshMessage } from '../../testing/meshFiles.js';
import { sharedData, withoutSharedData } from '../../testing/sharedData.js';
import { writePng } from '../tiles/png.js';
import { readField } from './grib.js';
import { GRID, columnAt, rowAt } from './grid.js';
import { MAX_FILE_BYTES, openGridFile } from './gridFile.js';
import { statesBlocks } from './statesBlocks.js';
import { swathsOf } from './swathsOf.js';

const endsAt = Date.parse('2024-05-22T12:00Z');
const NOW = Date.parse('2024-06-01T00:00Z');
const SPOT = { lat: 35.225, lon: -97.445 };
/** Where each section starts, in NOAA's files and in ours. */
const AT = { time: 16, grid: 37, product: 109, packing: 143, bitmap: 164, data: 170 };
const PICTURE_AT = AT.data + 5;

const CONSTANT = meshMessage({ endsAt });
const SMALL = meshMessage({ endsAt, bits: 8, patches: [{ ...SPOT, mm: 20, reach: 3 }] });

/** The millimetres at some points, and how many cells have each value. */
async function survey(message, points) {
  const { bits, mmOf, eachRow } = readField(message);
  const tally = new Uint32Array(2 ** bits);
  const found = [];
  await eachRow((codes, row) => {
    for (let column = 0; column < codes.length; column += 1) tally[codes[column]] += 1;
    points.forEach(({ lat, lon }, index) => {
      if (rowAt(lat) === row) found[index] = mmOf(codes[columnAt(lon)]);
    });
  });
  const count = (test) =>
    tally.reduce((sum, cells, code) => sum + (test(mmOf(code)) ? cells : 0), 0);
  return { bits, found, count };
}

async function load(bytes) {
  const { message, ...day } = await openGridFile(bytes, NOW);
  return { ...day, ...(await swathsOf(readField(message), statesBlocks())) };
}

function changed(message, change) {
  const copy = Buffer.from(message);
  change(copy);
  return copy;
}

function withPicture(message, picture) {
  const bytes = Buffer.concat([message.subarray(0, PICTURE_AT), picture, Buffer.from('7777')]);
  bytes.writeBigUInt64BE(BigInt(bytes.length), 8);
  bytes.writeUInt32BE(5 + picture.length, AT.data);
  return bytes;
}

test(
  'the real files decode to the known cells and counts',
  { skip: withoutSharedData },
  async () => {
    const known = readFileSync(sharedData('mesh/known.csv'), 'utf8').trim().split('\n').slice(1);
    for (const [name, depth, counts] of [
      ['MRMS_MESH_00.50_20240228-025239', 8],
      ['MRMS_MESH_Max_1440min_00.50_20240228-100000', 16, [10_907, 2688, 819, 6, 8_182_420]],
      [
        'MRMS_MESH_Max_1440min_00.50_20250518-000000',
        16,
        [80_552, 34_328, 15_453, 1171, 8_288_252],
      ],
    ]) {
      const cells = known
        .filter((line) => line.startsWith(name))
        .map((line) => line.split(',').slice(1, 4).map(Number))
        .map(([lat, lon, mm]) => ({ lat, lon, mm }));
      const { bits, found, count } = await survey(
        readFileSync(sharedData(`mesh/${name}.grib2`)),
        cells,
      );
      assert.deepEqual([bits, cells.length], [depth, 10]);
      assert.deepEqual(
        found,
        cells.map(({ mm }) => mm),
      );
      if (!counts) continue;
      const atLeast = [12.7, 19.1, 25.4, 50.8].map((least) => count((mm) => mm >= least));
      assert.deepEqual([...atLeast, count((mm) => mm === NO_COVERAGE)], counts);
    }
  },
);

test('a generated grid decodes at both bit depths, corners included', async () => {
  for (const [bits, largest] of [
    [8, 22.5],
    [16, 108.4],
  ]) {
    const patches = [
      { ...SPOT, mm: largest, reach: 2 },
      { lat: 54.995, lon: -129.995, mm: 0.1 },
      { lat: 20.005, lon: -60.005, mm: NO_COVERAGE },
    ];
    const beside = { ...SPOT, lon: SPOT.lon + 0.03 };
    const { found, count } = await survey(meshMessage({ endsAt, bits, patches }), [
      ...patches,
      beside,
    ]);
    assert.deepEqual(found, [largest, 0.1, NO_COVERAGE, NO_HAIL]);
    assert.equal(
      count((mm) => mm === largest),
      25,
    );
    assert.equal(
      count((mm) => mm === NO_HAIL),
      GRID.width * GRID.height - 27,
    );
  }
});

test('a constant field has no picture, and its value everywhere', async () => {
  const { bits, count } = await survey(CONSTANT, []);
  assert.deepEqual([bits, count((mm) => mm === NO_HAIL)], [0, GRID.width * GRID.height]);
});

test("a negative scale is a sign and a magnitude, and not two's complement", async () => {
  const halved = changed(SMALL, (bytes) => bytes.writeUInt16BE(0x8001, AT.packing + 15));
  assert.deepEqual((await survey(halved, [SPOT])).found, [(-30 + 230 / 2) / 10]);
});

test('the storm day comes from the message: the 24 hours to 12Z, or an hour within them', async () => {
  for (const [time, minutes, stormDay, final] of [
    ['2024-05-22T12:00Z', 1440, '2024-05-21', true],
    ['2024-05-22T12:00:39Z', 1440, '2024-05-21', true],
    ['2024-05-22T12:04Z', 1440, '2024-05-21', true],
    ['2024-05-22T11:58Z', 1440, '2024-05-21', true],
    ['2024-05-22T12:02Z', 60, '2024-05-21', false],
    ['2024-05-22T12:59:30Z', 60, '2024-05-22', false],
    ['2020-10-15T12:00Z', 1440, '2020-10-14', true],
    ['2024-05-22T12:00Z', 60, '2024-05-21', false],
    ['2024-05-22T13:00Z', 60, '2024-05-22', false],
  ]) {
    const grid = await openGridFile(
      gzipSync(meshMessage({ endsAt: Date.parse(time), minutes })),
      NOW,
    );
    assert.deepEqual([grid.stormDay, grid.final], [stormDay, final]);
  }
});

test('a file that is not a good grid is refused with the reason', async () => {
  const ending = (time, minutes) => meshMessage({ endsAt: Date.parse(time), minutes });
  const edited = (change) => changed(CONSTANT, change);
  const oneRow = {
    format: '8-bit grey',
    width: GRID.width,
    scanlines: Buffer.alloc(GRID.width + 1),
  };
  for (const [bytes, reason] of [
    [Buffer.alloc(0), /not a GRIB file/],
    [Buffer.from('<!DOCTYPE html><title>Sign in</title>'), /not a GRIB file/],
    [SMALL.subarray(0, 10), /cut short/],
    [SMALL.subarray(0, 5000), /cut short/],
    [gzipSync(SMALL).subarray(0, -20), /cut short/],
    [gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1)), /over 16 MB/],
    [Buffer.concat([CONSTANT, CONSTANT]), /more than one message/],
    [meshMessage({ endsAt, parameter: 28 }), /product 209\.3\.28, not MRMS's 24-hour/],
    [ending('2024-05-22T10:00Z'), /24 hours end at 2024-05-22T10:00Z, not at 12:00Z/],
    [ending('2024-05-22T12:30Z'), /not at 12:00Z, so it mixes two storm days/],
    [ending('2024-05-22T12:40Z', 60), /mixes two storm days/],
    [ending('2020-10-14T12:00Z'), /before 2020-10-14/],
    [ending('2024-06-01T12:00Z'), /in the future/],
    [edited((bytes) => (bytes[7] = 1)), /edition 1/],
    [edited((bytes) => (bytes[AT.time + 14] = 13)), /time is not a real one/],
    [edited((bytes) => bytes.writeUInt32BE(5000, AT.grid + 30)), /grid is 5000 x 3500/],
    [edited((bytes) => bytes.writeUInt32BE(71_995_000, AT.grid + 46)), /grid is not MRMS's/],
    [edited((bytes) => (bytes[AT.grid + 71] = 64)), /grid is not MRMS's/],
    [edited((bytes) => (bytes[AT.packing + 10] = 40)), /template 5\.40/],
    [edited((bytes) => (bytes[AT.bitmap + 5] = 0)), /not packed as MRMS packs it/],
    [edited((bytes) => bytes.writeFloatBE(NaN, AT.packing + 11)), /size of NaN mm/],
    [meshMessage({ endsAt, background: -999 }), /size of -999 mm/],
    [changed(SMALL, (bytes) => (bytes[AT.packing + 19] = 16)), /not 16-bit grey/],
    [changed(SMALL, (bytes) => (bytes[3000] ^= 1)), /damaged/],
    [withPicture(SMALL, writePng({ ...oneRow, height: 2 ** 31 })), /does not fill its grid/],
    [withPicture(SMALL, writePng({ ...oneRow, height: GRID.height })), /cut short/],
  ]) {
    await assert.rejects(load(bytes), reason);
  }
});

test('no damage makes the reader fail by accident, hang or take much memory', async () => {
  // One row is enough to reach the filters, and its checksums are mended so that damage gets there.
  const scanlines = Buffer.alloc(GRID.width + 1, 4);
  const short = withPicture(SMALL, writePng({ format: '8-bit grey', ...GRID, scanlines }));
  const mendChecksums = (bytes) => {
    for (let at = PICTURE_AT + 8; at < short.length - 4; at += short.readUInt32BE(at) + 12) {
      const end = at + 8 + short.readUInt32BE(at);
      bytes.writeUInt32BE(crc32(bytes.subarray(at + 4, end)), end);
    }
  };
  const byte = fc.oneof(fc.constantFrom(0, 1, 127, 128, 255), fc.nat(255));
  const edits = fc.array(fc.tuple(fc.nat(short.length - 1), byte), { minLength: 1, maxLength: 4 });
  const before = process.memoryUsage.rss();
  await fc.assert(
    fc.asyncProperty(edits, fc.nat(20 * short.length), fc.boolean(), async (changes, keep, zip) => {
      const bytes = changed(short, (copy) => changes.forEach(([at, value]) => (copy[at] = value)));
      mendChecksums(bytes);
      const outcome = await load((zip ? gzipSync(bytes) : bytes).subarray(0, keep)).catch(
        (error) => error,
      );
      if (outcome instanceof Error) assert.match(outcome.message, /^its? /);
      else assert.equal(bytes[AT.packing + 19], 0);
    }),
    { seed: 13, numRuns: 1000 },
  );
  assert.ok(process.memoryUsage.rss() - before < 200e6);
});

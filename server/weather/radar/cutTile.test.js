import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { sharedData, withoutSharedData } from '../../../testing/sharedData.js';
import { tempDir } from '../../../testing/tempDir.js';
import { tileAt } from '../../../testing/weatherFiles.js';
import { radarPicture } from '../../sample/weatherFiles.js';
import { cutTile } from './cutTile.js';
import { openFrameFile } from './frameFile.js';
import { packFrame } from './packFrame.js';

async function frameOf(picture) {
  const dir = tempDir();
  const files = { png: join(dir, 'png'), packed: join(dir, 'packed') };
  writeFileSync(files.png, picture);
  await packFrame(files);
  return openFrameFile(files.packed);
}

const recordedFrame = (name) => frameOf(readFileSync(sharedData(`feeds/radar/${name}.png`)));

async function pixelAt(frame, point, z) {
  const tile = tileAt(point, z);
  const pixels = await sharp(cutTile(frame, tile)).ensureAlpha().raw().toBuffer();
  const at = (tile.row * 256 + tile.column) * 4;
  const [red, green, blue, alpha] = pixels.subarray(at, at + 4);
  return { red, green, blue, alpha };
}

const STORM = { lat: 35.22, lon: -97.44, index: 180, radius: 300 };
const WEAK = { lat: 45, lon: -110, index: 74 };
// One cell each: either side of a block's corner, and the picture's own corners.
const CELLS = [
  { lat: 50 - 255 * 0.005, lon: -126 + 255 * 0.005, index: 101 },
  { lat: 50 - 256 * 0.005, lon: -126 + 256 * 0.005, index: 102 },
  { lat: 50, lon: -126, index: 75 },
  { lat: 23.005, lon: -65.005, index: 255 },
];
const frame = await frameOf(radarPicture([STORM, WEAK, ...CELLS]));

test('a storm is in its place at every zoom, and translucent', async () => {
  for (let z = 0; z <= 22; z += 1) {
    const { blue: index, alpha } = await pixelAt(frame, STORM, z);
    const fadeInOnePixel = Math.ceil((360 / 256 / 2 ** z / 1.5) * 80);
    assert.ok(STORM.index - index <= fadeInOnePixel, `zoom ${z} shows index ${index}`);
    assert.equal(alpha, 190);
    assert.equal((await pixelAt(frame, { lat: 40, lon: -90 }, z)).alpha, 0);
  }
});

test('a single cell lands on its pixel, and its neighbours stay clear', async () => {
  for (const cell of CELLS) {
    assert.equal((await pixelAt(frame, cell, 12)).blue, cell.index);
    for (const [north, east] of [
      [0.003, 0],
      [-0.003, 0],
      [0, 0.003],
      [0, -0.003],
    ]) {
      const beside = { lat: cell.lat + north, lon: cell.lon + east };
      assert.equal((await pixelAt(frame, beside, 12)).alpha, 0);
    }
  }
});

test('an echo under 5 dBZ is not drawn', async () => {
  assert.equal((await pixelAt(frame, WEAK, 12)).alpha, 0);
});

test(
  "the recorded frame's test points have the palette's colours",
  { skip: withoutSharedData },
  async () => {
    const recorded = await recordedFrame('n0q_202008141910');
    const palette = readFileSync(sharedData('feeds/radar/n0q_palette.csv'), 'utf8').split('\n');
    for (const z of [9, 12, 18]) {
      for (const [lat, lon, index] of [
        [46.4, -95.28, 165],
        [31.55, -89.3, 161],
      ]) {
        const line = palette.find((each) => each.startsWith(`${index},`));
        const [red, green, blue] = line.split(',').slice(2).map(Number);
        assert.deepEqual(await pixelAt(recorded, { lat, lon }, z), {
          red,
          green,
          blue,
          alpha: 190,
        });
      }
      assert.equal((await pixelAt(recorded, { lat: 35.47, lon: -97.52 }, z)).alpha, 0);
    }
  },
);

test(
  'the older product and the error picture are refused',
  { skip: withoutSharedData },
  async () => {
    await assert.rejects(recordedFrame('n0r_undated'), /6000 x 2600/);
    await assert.rejects(recordedFrame('iem_tile_error_served_as_200'), /it is/);
  },
);

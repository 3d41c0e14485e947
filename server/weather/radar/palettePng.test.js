import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { seededRandom } from '../../../core/random.js';
import { readPalettePng, writePalettePng } from './palettePng.js';

const GREYS = Buffer.from(Array.from({ length: 768 }, (_, at) => Math.floor(at / 3)));
const SIZE = { width: 300, height: 200 };

// Any bytes are a valid picture under any filter, so libpng can say what they ought to come to.
function noise(filterOf) {
  const random = seededRandom(7);
  const scanlines = Uint8Array.from({ length: (SIZE.width + 1) * SIZE.height }, (_, at) =>
    at % (SIZE.width + 1) === 0 ? filterOf(random) : random() * 256,
  );
  return { ...SIZE, palette: GREYS, scanlines };
}

async function indicesOf(png) {
  const rows = [];
  await readPalettePng(png).eachRow((indices) => rows.push(Buffer.from(indices)));
  return Buffer.concat(rows);
}

test('undoes all five row filters as libpng does', async () => {
  const png = writePalettePng(noise((random) => random() * 5));
  assert.deepEqual(await indicesOf(png), await sharp(png).extractChannel(0).raw().toBuffer());
});

test('names what is wrong with a picture', async () => {
  const picture = noise(() => 0);
  const good = writePalettePng(picture);
  const flipped = Buffer.from(good).fill(0, 2000, 2010);
  for (const [bytes, reason] of [
    [Buffer.from('<html>Not found</html>'), /not a PNG/],
    [await sharp(good).png({ palette: false }).toBuffer(), /not an 8-bit palette/],
    [good.subarray(0, 5000), /cut short/],
    [flipped, /damaged/],
    [writePalettePng(noise(() => 5)), /damaged/],
    [writePalettePng({ ...picture, height: 201 }), /cut short/],
    [writePalettePng({ ...picture, height: 199 }), /more rows/],
  ]) {
    await assert.rejects(indicesOf(bytes), reason);
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { seededRandom } from '../../core/random.js';
import { readPng, writePng } from './png.js';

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

async function indicesOf(png, format) {
  const rows = [];
  await readPng(png, format).eachRow((indices) => rows.push(Buffer.from(indices)));
  return Buffer.concat(rows);
}

test('undoes all five row filters as libpng does', async () => {
  const png = writePng(noise((random) => random() * 5));
  assert.deepEqual(await indicesOf(png), await sharp(png).extractChannel(0).raw().toBuffer());
});

test('undoes them on greys that are mostly flat, at both depths and any width', async () => {
  const random = seededRandom(8);
  for (let round = 0; round < 60; round += 1) {
    const [width, height, pixelBytes] = [1 + round, 40, 1 + (round % 3 ? 1 : 0)];
    const stride = width * pixelBytes + 1;
    const scanlines = Uint8Array.from({ length: stride * height }, (_, at) => {
      if (at % stride === 0) return random() * 5;
      return random() < (at % stride <= pixelBytes ? 0.2 : 0.01) ? 1 + random() * 3 : 0;
    });
    const format = `${8 * pixelBytes}-bit grey`;
    const png = writePng({ format, width, height, scanlines });
    const [space, depth] = pixelBytes === 2 ? ['grey16', 'ushort'] : ['b-w', 'uchar'];
    const greys = await sharp(png).toColourspace(space).raw({ depth }).toBuffer();
    assert.deepEqual(await indicesOf(png, format), pixelBytes === 2 ? greys.swap16() : greys);
  }
});

test('names what is wrong with a picture', async () => {
  const picture = noise(() => 0);
  const good = writePng(picture);
  const flipped = Buffer.from(good).fill(0, 2000, 2010);
  for (const [bytes, reason] of [
    [Buffer.from('<html>Not found</html>'), /not a PNG/],
    [await sharp(good).png({ palette: false }).toBuffer(), /not 8-bit palette/],
    [good.subarray(0, 5000), /cut short/],
    [flipped, /damaged/],
    [writePng(noise(() => 5)), /damaged/],
    [writePng({ ...picture, height: 201 }), /cut short/],
    [writePng({ ...picture, height: 199 }), /more rows/],
  ]) {
    await assert.rejects(indicesOf(bytes), reason);
  }
});

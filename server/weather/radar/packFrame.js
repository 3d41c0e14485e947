import { readFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { BLOCK } from '../../tiles/gridTile.js';
import { readPng } from '../../tiles/png.js';
import { writeFrameFile } from './frameFile.js';
import { MOSAIC, TOP_LEVEL, WEAKEST_INDEX, blockKey } from './mosaic.js';

/** Takes the picture's rows in order, and holds only one band of blocks at a time. */
function levelPacker(level, blocks) {
  const stride = 2 ** level;
  const width = Math.ceil(MOSAIC.width / stride);
  const band = new Array(Math.ceil(width / BLOCK)).fill(null);
  const spare = [];

  function closeBand(down) {
    band.forEach((cells, across) => {
      if (!cells) return;
      // The copy lets go of the far larger buffer that zlib wrote into.
      blocks.set(blockKey(level, across, down), Uint8Array.from(deflateSync(cells, { level: 3 })));
      spare.push(cells.fill(0));
    });
    band.fill(null);
  }

  return (indices, sourceRow) => {
    if (sourceRow % stride !== 0) return;
    const row = sourceRow / stride;
    const rowStart = (row % BLOCK) * BLOCK;
    for (let column = 0; column < width; column += 1) {
      const index = indices[column << level];
      if (index < WEAKEST_INDEX) continue;
      const cells = (band[Math.floor(column / BLOCK)] ??=
        spare.pop() ?? new Uint8Array(BLOCK * BLOCK));
      cells[rowStart + (column % BLOCK)] = index;
    }
    if (row % BLOCK === BLOCK - 1 || sourceRow + stride >= MOSAIC.height) {
      closeBand(Math.floor(row / BLOCK));
    }
  };
}

/** A worker's task: turns the national picture `png` into the frame file `packed`, or says why not. */
export async function packFrame({ png, packed }) {
  const { width, height, palette, eachRow } = readPng(await readFile(png));
  if (width !== MOSAIC.width || height !== MOSAIC.height) {
    throw new Error(`it is ${width} x ${height}, not ${MOSAIC.width} x ${MOSAIC.height}`);
  }
  const blocks = new Map();
  const packers = Array.from({ length: TOP_LEVEL + 1 }, (_, level) => levelPacker(level, blocks));
  await eachRow((indices, row) => packers.forEach((pack) => pack(indices, row)));
  // Some radar always sees something, so an empty country means that the radars were not heard.
  if (blocks.size === 0) throw new Error('it is blank');
  await writeFrameFile(packed, { palette, blocks });
}

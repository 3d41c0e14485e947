import { readFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { BLOCK } from '../../tiles/gridTile.js';
import { readPng } from '../../tiles/png.js';
import { writeFrameFile } from './frameFile.js';
import { MOSAIC, TOP_LEVEL, WEAKEST_INDEX, blockKey } from './mosaic.js';

/** Lists a row's columns that have an echo. Most of a row is zeros, passed over four at a time. */
function echoFinder() {
  const row = new Uint8Array(MOSAIC.width);
  const fours = new Int32Array(row.buffer);
  const columns = new Uint16Array(MOSAIC.width);
  return (indices) => {
    row.set(indices);
    let count = 0;
    for (let four = 0; four < fours.length; four += 1) {
      if (fours[four] === 0) continue;
      for (let column = 4 * four; column < 4 * four + 4; column += 1) {
        if (row[column] >= WEAKEST_INDEX) columns[count++] = column;
      }
    }
    return columns.subarray(0, count);
  };
}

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

  return (indices, echoes, sourceRow) => {
    if (sourceRow % stride !== 0) return;
    const row = sourceRow / stride;
    const rowStart = (row % BLOCK) * BLOCK;
    for (let at = 0; at < echoes.length; at += 1) {
      const column = echoes[at] >> level;
      if (column << level !== echoes[at]) continue;
      const cells = (band[Math.floor(column / BLOCK)] ??=
        spare.pop() ?? new Uint8Array(BLOCK * BLOCK));
      cells[rowStart + (column % BLOCK)] = indices[echoes[at]];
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
  const echoesIn = echoFinder();
  await eachRow((indices, row) => {
    const echoes = echoesIn(indices);
    for (const pack of packers) pack(indices, echoes, row);
  });
  // Some radar always sees something, so an empty country means that the radars were not heard.
  if (blocks.size === 0) throw new Error('it is blank');
  await writeFrameFile(packed, { palette, blocks });
}

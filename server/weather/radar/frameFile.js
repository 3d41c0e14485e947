// A frame on disk: the length of its index, the index as JSON, then the deflated blocks. Only the
// index is ever held in memory; a tile reads the few blocks that it needs.
import { closeSync, openSync, readSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

const LENGTH_BYTES = 4;
const MAX_INDEX_BYTES = 1024 * 1024;

/** @param {{ palette: Uint8Array, blocks: Map<string, Uint8Array> }} frame */
export async function writeFrameFile(file, { palette, blocks }) {
  const sizes = [...blocks].map(([key, block]) => [key, block.length]);
  const index = Buffer.from(JSON.stringify({ palette: [...palette], sizes }));
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(index.length);
  await writeFile(file, [length, index, ...blocks.values()]);
}

function readPart(file, start, length) {
  const bytes = Buffer.allocUnsafe(length);
  const descriptor = openSync(file);
  try {
    if (readSync(descriptor, bytes, 0, length, start) < length) throw new Error('it is cut short');
    return bytes;
  } finally {
    closeSync(descriptor);
  }
}

/**
 * Both this and `cellsOf` throw on a damaged or deleted file.
 * @returns {{ palette: Uint8Array, cellsOf: (blockKey: string) => Uint8Array | undefined }}
 *   a block's palette indices, or none where it is dry
 */
export function openFrameFile(file) {
  const indexBytes = Math.min(MAX_INDEX_BYTES, readPart(file, 0, LENGTH_BYTES).readUInt32BE());
  const { palette, sizes } = JSON.parse(readPart(file, LENGTH_BYTES, indexBytes));
  const places = new Map();
  let start = LENGTH_BYTES + indexBytes;
  for (const [key, size] of sizes) {
    places.set(key, [start, size]);
    start += size;
  }
  return {
    palette: Uint8Array.from(palette),
    cellsOf: (key) => places.get(key) && inflateSync(readPart(file, ...places.get(key))),
  };
}

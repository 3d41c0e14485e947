import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import { crc32 } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { utcStamp } from './mosaic.js';

const MEGABYTE = 1024 * 1024;
// A new layout takes a new ending, and files with any other are cleared away at start.
const ENDING = '.frame1';

const checksumOf = (bytes) => Buffer.from(crc32(bytes).toString(16).padStart(8, '0'));

/** Packed frames on disk and in memory. Each is capped, and drops the least recently used. */
export function openFrameStore(
  dir,
  { diskBytes = 512 * MEGABYTE, memoryBytes = 24 * MEGABYTE } = {},
) {
  const remove = (name) => rmSync(join(dir, name), { force: true, recursive: true });
  const inMemory = new LRUCache({ maxSize: memoryBytes });
  const onDisk = new LRUCache({ maxSize: diskBytes, noDisposeOnSet: true, dispose: remove });
  const nameOf = (time) => utcStamp(time) + ENDING;

  mkdirSync(dir, { recursive: true });
  for (const name of readdirSync(dir).sort()) {
    const { size } = statSync(join(dir, name));
    if (name.endsWith(ENDING) && size > 0) onDisk.set(name, name, { size });
    else remove(name);
  }

  function keep(name, packed) {
    const frame = deserialize(packed);
    inMemory.set(name, frame, { size: packed.length });
    return frame;
  }

  /** Undefined for a frame that is not held, which a damaged or deleted file no longer is. */
  async function read(time) {
    const name = nameOf(time);
    const isOnDisk = onDisk.get(name) !== undefined;
    if (inMemory.has(name) || !isOnDisk) return inMemory.get(name);
    const bytes = await readFile(join(dir, name)).catch(() => Buffer.alloc(0));
    const packed = bytes.subarray(8);
    if (checksumOf(packed).equals(bytes.subarray(0, 8)) && packed.length > 0) {
      return keep(name, packed);
    }
    onDisk.delete(name);
  }

  async function write(time, packed) {
    const name = nameOf(time);
    await writeFile(join(dir, name), [checksumOf(packed), packed]);
    onDisk.set(name, name, { size: packed.length + 8 });
    return keep(name, packed);
  }

  return { read, write, downloadFile: (time) => join(dir, `${utcStamp(time)}.png`) };
}

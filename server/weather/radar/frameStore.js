import { mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { openFrameFile } from './frameFile.js';
import { utcStamp } from './mosaic.js';

const DISK_BYTES = 512 * 1024 * 1024;
const OPEN_FRAMES = 40;
// A new layout takes a new ending, and files with any other are cleared away at start.
const ENDING = '.frame1';

/** The folder of frame files. It is capped, and drops the least recently used. */
export function openFrameStore(dir, diskBytes = DISK_BYTES) {
  const opened = new LRUCache({ max: OPEN_FRAMES });
  const files = new LRUCache({ maxSize: diskBytes, noDisposeOnSet: true, dispose: remove });
  const fileOf = (time) => join(dir, utcStamp(time) + ENDING);
  const add = (file) => files.set(file, file, { size: statSync(file).size || 1 });

  function remove(file) {
    opened.delete(file);
    rmSync(file, { force: true, recursive: true });
  }

  mkdirSync(dir, { recursive: true });
  for (const name of readdirSync(dir).sort()) {
    if (name.endsWith(ENDING)) add(join(dir, name));
    else remove(join(dir, name));
  }

  /** `use(frame)`, or undefined if the frame is not held, as a damaged one no longer is. */
  function withFrame(time, use) {
    const file = files.get(fileOf(time));
    if (!file) return undefined;
    try {
      if (!opened.has(file)) opened.set(file, openFrameFile(file));
      return use(opened.get(file));
    } catch {
      files.delete(file);
      return undefined;
    }
  }

  /** `make({ png, packed })` writes the file `packed`, by way of `png`. It lands whole or not at all. */
  async function keep(time, make) {
    const file = fileOf(time);
    const scratch = { png: `${file}.png`, packed: `${file}.new` };
    try {
      await make(scratch);
      renameSync(scratch.packed, file);
      add(file);
    } finally {
      Object.values(scratch).forEach(remove);
    }
  }

  return { withFrame, keep };
}

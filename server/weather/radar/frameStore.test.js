import assert from 'node:assert/strict';
import { readdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { deflateSync } from 'node:zlib';
import { tempDir } from '../../../testing/tempDir.js';
import { writeFrameFile } from './frameFile.js';
import { openFrameStore } from './frameStore.js';
import { FRAME_MS } from './mosaic.js';

function write(store, number) {
  const blocks = new Map([['block', deflateSync(Buffer.alloc(1000, number), { level: 0 })]]);
  return store.keep(number * FRAME_MS, ({ packed }) =>
    writeFrameFile(packed, { palette: [], blocks }),
  );
}

const read = (store, number) =>
  store.withFrame(number * FRAME_MS, (frame) => frame.cellsOf('block')[0]);

test('the disk holds no more than its cap, and drops the least recently used', async () => {
  const dir = tempDir();
  const store = openFrameStore(dir, 3500);
  for (const number of [1, 2, 3]) await write(store, number);
  read(store, 1);
  await write(store, 4);
  assert.equal(readdirSync(dir).length, 3);
  assert.deepEqual(
    [1, 2, 3, 4].map((number) => read(store, number)),
    [1, undefined, 3, 4],
  );

  openFrameStore(dir, 1500);
  assert.equal(readdirSync(dir).length, 1);
});

test('frames outlast a restart; leftovers, damaged and deleted files do not', async () => {
  const dir = tempDir();
  const before = openFrameStore(dir);
  for (const number of [1, 2, 3, 4]) await write(before, number);
  const [first, ...others] = readdirSync(dir);
  const [cut, deleted, overwritten] = others.map((name) => join(dir, name));
  writeFileSync(join(dir, 'frame.png.part'), 'half a picture');
  truncateSync(cut, 500);
  writeFileSync(overwritten, Buffer.alloc(statSync(overwritten).size, 255));

  const after = openFrameStore(dir);
  rmSync(deleted);
  assert.deepEqual(
    [1, 2, 3, 4].map((number) => read(after, number)),
    [1, undefined, undefined, undefined],
  );
  assert.deepEqual(readdirSync(dir), [first]);
});

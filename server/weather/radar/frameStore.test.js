import assert from 'node:assert/strict';
import { readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { serialize } from 'node:v8';
import { tempDir } from '../../../testing/tempDir.js';
import { openFrameStore } from './frameStore.js';
import { FRAME_MS } from './mosaic.js';

const frameNumber = (number) => ({ palette: new Uint8Array(1000).fill(number), blocks: new Map() });
const write = (store, number) => store.write(number * FRAME_MS, serialize(frameNumber(number)));
const read = (store, number) => store.read(number * FRAME_MS);

test('the disk holds no more than its cap, and drops the least recently used', async () => {
  const dir = tempDir();
  const store = openFrameStore(dir, { diskBytes: 3500, memoryBytes: 1500 });
  for (const number of [1, 2, 3]) await write(store, number);
  await read(store, 1);
  await write(store, 4);
  assert.equal(readdirSync(dir).length, 3);
  assert.equal(await read(store, 2), undefined);
  assert.deepEqual(await read(store, 1), frameNumber(1));

  openFrameStore(dir, { diskBytes: 1500 });
  assert.equal(readdirSync(dir).length, 1);
});

test('frames outlast a restart; leftovers, damaged and deleted files do not', async () => {
  const dir = tempDir();
  const before = openFrameStore(dir);
  for (const number of [1, 2, 3]) await write(before, number);
  const [first, second, third] = readdirSync(dir);
  writeFileSync(`${before.downloadFile(0)}.part`, 'half a picture');
  truncateSync(join(dir, second), 500);

  const after = openFrameStore(dir);
  rmSync(join(dir, third));
  assert.deepEqual(await read(after, 1), frameNumber(1));
  assert.equal(await read(after, 2), undefined);
  assert.equal(await read(after, 3), undefined);
  assert.deepEqual(readdirSync(dir), [first]);
});

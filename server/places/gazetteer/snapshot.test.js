import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { tempDir } from '../../../testing/tempDir.js';
import { loadTables } from './snapshot.js';

test('a damaged or outdated file is built again, and a current one is used as it is', () => {
  const file = join(tempDir(), 'towns.json');
  writeFileSync(file, '{"version":"cut o');
  const { length } = loadTables(file).towns;
  assert.ok(length > 30_000);

  const { mtimeMs } = statSync(file);
  assert.equal(loadTables(file).towns.length, length);
  assert.equal(statSync(file).mtimeMs, mtimeMs);

  writeFileSync(file, readFileSync(file, 'utf8').replace('"version":"', '"version":"old'));
  loadTables(file);
  assert.doesNotMatch(readFileSync(file, 'utf8').slice(0, 20), /old/);
});

import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { tempDir } from '../../../testing/tempDir.js';
import { filesBehind, loadTables } from './snapshot.js';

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

test('the fingerprint takes in every file that the builder imports', () => {
  const builder = fileURLToPath(new URL('./printSnapshot.js', import.meta.url));
  const names = filesBehind(builder).map((file) => basename(file));
  for (const name of ['tables.js', 'grid.js', 'words.js', 'geo.js', 'states.js', 'polygons.js'])
    assert.ok(names.includes(name), name);
});

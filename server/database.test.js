import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { tempDir } from '../testing/tempDir.js';
import { openDatabase } from './database.js';
import { explain } from './errors.js';

const FIRST = ["CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')"];
const SECOND = [...FIRST, 'ALTER TABLE notes ADD COLUMN stars DEFAULT 0'];

function fileInFormat(migrations) {
  const file = join(tempDir(), 'notes.db');
  openDatabase(file, migrations).close();
  return file;
}

const notesIn = (file, migrations) =>
  openDatabase(file, migrations).prepare('SELECT * FROM notes').all();

test('an older file is brought up to date with its rows', () => {
  assert.deepEqual(notesIn(fileInFormat(FIRST), SECOND), [{ text: 'kept', stars: 0 }]);
});

test('a migration that fails changes nothing', () => {
  const file = fileInFormat(FIRST);
  assert.throws(() => openDatabase(file, [...SECOND, 'not SQL']), /syntax error/);
  assert.deepEqual(notesIn(file, FIRST), [{ text: 'kept' }]);
});

test('a file from a later release is refused', () => {
  assert.throws(() => openDatabase(fileInFormat(SECOND), FIRST), /format 2.*Upgrade hail-server/);
});

test('a damaged file is named, and left as it was', () => {
  const file = join(tempDir(), 'notes.db');
  const rubbish = 'not a database '.repeat(100);
  writeFileSync(file, rubbish);
  assert.throws(
    () => openDatabase(file, FIRST),
    (error) => explain(error).startsWith(`${file} is damaged`),
  );
  assert.equal(readFileSync(file, 'utf8'), rubbish);
});

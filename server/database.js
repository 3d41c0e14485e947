import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { isDamage } from './errors.js';

/**
 * Opens a SQLite file and brings it to the newest format.
 * @param {string[]} migrations SQL scripts, only ever appended to: a file's version is the number
 *   of them that it has had
 * @param {{ cacheMb?: number }} [settings] the system's own cache lies under this one
 */
export function openDatabase(file, migrations, { cacheMb = 16 } = {}) {
  let db;
  try {
    mkdirSync(dirname(file), { recursive: true });
    db = new Database(file, { timeout: 30_000 });
    // Readers then see the last whole import while the next is being written.
    db.pragma('journal_mode = WAL');
    db.pragma('foreign_keys = ON');
    db.pragma(`cache_size = -${cacheMb * 1024}`);
    migrate(db, migrations);
    return db;
  } catch (error) {
    db?.close();
    throw Object.assign(error, { file });
  }
}

const endingsOf = (file) => ['', '-wal', '-shm'].filter((ending) => existsSync(file + ending));

/**
 * Renames a database with its log, which would corrupt any other file that it was left beside.
 * @returns {string} `wantedName`, with a number if that is taken
 */
export function setAside(file, wantedName) {
  let name = wantedName;
  for (let number = 2; endingsOf(name).length > 0; number += 1) name = `${wantedName}-${number}`;
  for (const ending of endingsOf(file)) renameSync(file + ending, name + ending);
  return name;
}

/**
 * Calls `open(file)`, for a database whose contents are downloaded again as they are needed. A
 * damaged one is set aside, so that it does not keep the storm archive from being served.
 */
export function openReplaceable(file, open, log) {
  try {
    return open(file);
  } catch (error) {
    if (!isDamage(error)) throw error;
    const name = setAside(file, `${file}.damaged`);
    log.warn(`${file} was damaged, and is now ${name}. An empty one takes its place.`);
    return open(file);
  }
}

/** SQLite's errors don't say which file they are about. Those of the returned function do. */
export function withFileInErrors(file, work, onError) {
  const rethrow = (error) => {
    error.file ??= file;
    onError?.(error);
    throw error;
  };
  return (...input) => {
    try {
      const result = work(...input);
      return result instanceof Promise ? result.catch(rethrow) : result;
    } catch (error) {
      return rethrow(error);
    }
  };
}

export function refuseIfNewer(file, format, newestKnown) {
  if (format <= newestKnown) return;
  throw new Error(
    `${file} is in format ${format}, and this release reads up to ${newestKnown}. Upgrade hail-server.`,
  );
}

function migrate(db, migrations) {
  const version = () => db.pragma('user_version', { simple: true });
  refuseIfNewer(db.name, version(), migrations.length);
  if (version() === migrations.length) return;
  db.transaction(() => {
    for (const script of migrations.slice(version())) db.exec(script);
    db.pragma(`user_version = ${migrations.length}`);
  }).immediate();
}

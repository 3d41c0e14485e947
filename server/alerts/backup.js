import { existsSync, realpathSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { countOf } from '../../core/units.js';
import { setAside } from '../database.js';
import { STORE_VERSION, lockStore, storeFileIn } from './store.js';

/** Calls `use(db)` on a store or a backup that is sound, and leaves the file as it was. */
function readChecked(file, use) {
  if (!existsSync(file)) throw new Error(`${file}: no such file`);
  let db;
  try {
    db = new Database(file, { readonly: true, timeout: 30_000 });
    const verdict = db.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    db.prepare('SELECT 1 FROM installs, areas, messages, deliveries');
  } catch (error) {
    db?.close();
    throw new Error(`${file} is damaged, or holds no alerts (${error.message}). Nothing changed.`);
  }
  try {
    return use(db);
  } finally {
    db.close();
  }
}

const rowsIn = (db, table) => db.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

/** One moment of `db`, its log included, as a single file that appears whole or not at all. */
function copyTo(db, file, makeRoom) {
  const partial = `${file}.partial`;
  const contents = `${countOf(rowsIn(db, 'installs'), 'phone')} and ${countOf(rowsIn(db, 'areas'), 'alert area')}`;
  rmSync(partial, { force: true });
  try {
    db.prepare('VACUUM INTO ?').run(partial);
  } catch (error) {
    rmSync(partial, { force: true });
    throw Object.assign(error, { file });
  }
  makeRoom?.();
  renameSync(partial, file);
  return contents;
}

function refuseStoreItself(file, store) {
  if ([file, store].every(existsSync) && realpathSync(file) === realpathSync(store)) {
    throw new Error(`${file} is the store itself. Name a backup file.`);
  }
}

/** Safe while a server runs. It replaces an earlier backup at `file`, and nothing else. */
export function backUp(dataDir, file, { force = false } = {}) {
  const store = storeFileIn(dataDir);
  if (!existsSync(dirname(file))) throw new Error(`${dirname(file)}: no such folder`);
  refuseStoreItself(file, store);
  const hasEarlier = statSync(file, { throwIfNoEntry: false })?.size > 0;
  const earlierAreas = hasEarlier ? readChecked(file, (db) => rowsIn(db, 'areas')) : 0;
  return readChecked(store, (db) => {
    const areas = rowsIn(db, 'areas');
    if (areas * 2 < earlierAreas && !force) {
      throw new Error(
        `${file} has ${countOf(earlierAreas, 'alert area')}, and ${store} has ${areas}. Nothing changed. Restore that backup, or replace it anyway with --force.`,
      );
    }
    return `Backed up ${copyTo(db, file)} to ${file}.`;
  });
}

function lockOutServers(dataDir) {
  try {
    return lockStore(dataDir, { alone: true });
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`A server is running on ${dataDir}. Stop it, then restore.`);
  }
}

export function restore(dataDir, file) {
  const store = storeFileIn(dataDir);
  refuseStoreItself(file, store);
  return readChecked(file, (db) => {
    if (db.pragma('user_version', { simple: true }) > STORE_VERSION) {
      throw new Error(`${file} is from a later release. Upgrade hail-server.`);
    }
    const lock = lockOutServers(dataDir);
    try {
      let replaced;
      const contents = copyTo(db, store, () => (replaced = setAside(store, `${store}.replaced`)));
      const kept = existsSync(replaced) ? ` What it replaced is now ${replaced}.` : '';
      return `Restored ${contents}.${kept}`;
    } finally {
      lock.close();
    }
  });
}

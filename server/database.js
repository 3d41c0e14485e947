import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';

/**
 * Opens a SQLite file and brings it to the newest format.
 * @param {string[]} migrations SQL scripts, only ever appended to: a file's version is the number
 *   of them that it has had
 */
export function openDatabase(file, migrations) {
  mkdirSync(dirname(file), { recursive: true });
  const db = new Database(file, { timeout: 30_000 });
  try {
    // Readers then see the last whole import while the next is being written.
    db.pragma('journal_mode = WAL');
    db.pragma('foreign_keys = ON');
    migrate(db, migrations);
    return db;
  } catch (error) {
    db.close();
    throw Object.assign(error, { file });
  }
}

function migrate(db, migrations) {
  const version = () => db.pragma('user_version', { simple: true });
  if (version() > migrations.length) {
    throw new Error(
      `${db.name} is in format ${version()}, and this release reads up to ${migrations.length}. Upgrade hail-server.`,
    );
  }
  if (version() === migrations.length) return;
  db.transaction(() => {
    for (const script of migrations.slice(version())) db.exec(script);
    db.pragma(`user_version = ${migrations.length}`);
  }).immediate();
}

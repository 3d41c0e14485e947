import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { openDatabase } from '../database.js';

// Times are milliseconds. Secrets are stored as their SHA-256 hashes.
const MIGRATIONS = [
  `CREATE TABLE installs (
     id INTEGER PRIMARY KEY,
     secretHash BLOB NOT NULL UNIQUE,
     tokenHash BLOB NOT NULL UNIQUE,
     newsOptIn INTEGER NOT NULL,
     proUntil INTEGER NOT NULL,
     seenAt INTEGER NOT NULL
   );
   CREATE INDEX installsBySeen ON installs (seenAt);

   CREATE TABLE areas (
     install INTEGER NOT NULL REFERENCES installs ON DELETE CASCADE,
     officeCode TEXT NOT NULL,
     warnings INTEGER NOT NULL,
     morningOutlook INTEGER NOT NULL,
     stormReports INTEGER NOT NULL,
     eveningSummary INTEGER NOT NULL,
     createdAt INTEGER NOT NULL,
     PRIMARY KEY (install, officeCode)
   ) WITHOUT ROWID;
   CREATE INDEX areasByOffice ON areas (officeCode);

   CREATE TABLE messages (
     id INTEGER PRIMARY KEY,
     key TEXT NOT NULL UNIQUE,
     kind TEXT NOT NULL,
     office TEXT,
     title TEXT NOT NULL,
     body TEXT NOT NULL,
     reportCount INTEGER,
     maxHailIn REAL,
     endsAt INTEGER,
     sentAt INTEGER NOT NULL
   );
   CREATE INDEX messagesByEnd ON messages (endsAt);
   CREATE INDEX messagesBySent ON messages (sentAt);

   CREATE TABLE deliveries (
     message INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
     install INTEGER NOT NULL REFERENCES installs ON DELETE CASCADE,
     position INTEGER NOT NULL,
     PRIMARY KEY (message, install)
   ) WITHOUT ROWID;
   CREATE INDEX deliveriesByInstall ON deliveries (install, position);

   CREATE TABLE lastPosition (position INTEGER NOT NULL);
   INSERT INTO lastPosition VALUES (0);

   -- The reports, mornings and evenings that have been dealt with, whether or not anyone was told.
   CREATE TABLE handled (key TEXT PRIMARY KEY, handledAt INTEGER NOT NULL) WITHOUT ROWID;`,

  `ALTER TABLE installs ADD COLUMN hasFetched INTEGER NOT NULL DEFAULT 0;
   UPDATE installs SET hasFetched = 1;
   CREATE INDEX installsNeverFetched ON installs (seenAt) WHERE NOT hasFetched;

   ALTER TABLE messages ADD COLUMN counties TEXT;
   ALTER TABLE messages ADD COLUMN threat TEXT NOT NULL DEFAULT '{}';
   ALTER TABLE messages ADD COLUMN reports TEXT NOT NULL DEFAULT '[]';`,

  // When a late or corrected report last raised the largest size of a digest or summary.
  'ALTER TABLE messages ADD COLUMN roseAt INTEGER; CREATE INDEX messagesByOffice ON messages (office);',
];

export const STORE_VERSION = MIGRATIONS.length;

/** The one file that cannot be downloaded again. */
export const storeFileIn = (dataDir) => join(dataDir, 'alerts.db');

export const openAlertsStore = (dataDir) => openDatabase(storeFileIn(dataDir), MIGRATIONS);

/**
 * Whoever uses the store shares this lock, and a restore holds it `alone`. It is SQLite's, so it
 * ends with its process, and on a file of its own, so it holds when the store is damaged or gone.
 * @returns {{ close(): void }}
 */
export function lockStore(dataDir, { alone = false } = {}) {
  const file = join(dataDir, 'alerts.lock');
  try {
    mkdirSync(dataDir, { recursive: true });
    return new Database(file, { timeout: alone ? 0 : 30_000 }).exec(
      alone ? 'BEGIN EXCLUSIVE' : 'BEGIN; SELECT 1 FROM sqlite_schema',
    );
  } catch (error) {
    throw Object.assign(error, { file });
  }
}

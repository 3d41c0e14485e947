import { join } from 'node:path';
import { addDays, daysBetween } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { openDatabase } from '../database.js';
import { largestOf } from './blocks.js';
import { blocksListed, overviewOf } from './overview.js';
import { joined } from './spans.js';

const MIGRATIONS = [
  `CREATE TABLE days (
     day INTEGER PRIMARY KEY, -- counted from radar's first storm day
     spans TEXT,              -- the times that a preliminary day holds, as JSON; NULL once final
     sample INTEGER NOT NULL
   );
   -- In this order, all the days of one place lie together.
   CREATE TABLE blocks (
     block INTEGER NOT NULL,
     day INTEGER NOT NULL,
     runs BLOB NOT NULL,
     PRIMARY KEY (block, day)
   ) WITHOUT ROWID;
   CREATE TABLE overviews (day INTEGER PRIMARY KEY, overview BLOB NOT NULL);`,
];

export const MESH_VERSION = MIGRATIONS.length;

export const dayNumberOf = (stormDay) => daysBetween(FIRST_RADAR_DAY, stormDay);

const stormDays = [];
export const stormDayNumbered = (day) => (stormDays[day] ??= addDays(FIRST_RADAR_DAY, day));

export const storeFile = (dataDir) => join(dataDir, 'mesh.db');

export const openStoreFile = (file) => openDatabase(file, MIGRATIONS, { cacheMb: 4 });

/** A cell that any hour missed is unseen, until a whole day's grid has seen it. */
function unseenRule(wasFinal, isFinal) {
  if (wasFinal) return (held, fresh) => held && fresh;
  return isFinal ? (held, fresh) => fresh : (held, fresh) => held || fresh;
}

function dayWriter(db) {
  const heldDay = db.prepare(
    'SELECT spans, overview FROM days JOIN overviews USING (day) WHERE day = ?',
  );
  const takeBlock = db
    .prepare('DELETE FROM blocks WHERE block = ? AND day = ? RETURNING runs')
    .pluck();
  const putBlock = db.prepare('INSERT INTO blocks VALUES (?, ?, ?)');
  const putOverview = db.prepare('REPLACE INTO overviews VALUES (?, ?)');
  const putDay = db.prepare('REPLACE INTO days VALUES (?, ?, ?)');

  /**
   * Adds a whole day, which is `final`, or a `span` of one. Each cell keeps its larger hail, unless
   * a whole day is to `replace` what is held. A span changes no final day, and the result is false.
   */
  return function saveDay({ stormDay, blocks, final, span, sample = false, replace = sample }) {
    const day = dayNumberOf(stormDay);
    const { spans = '[]', overview } = heldDay.get(day) ?? {};
    const wasFinal = spans === null;
    if (!final && wasFinal) return false;
    const held = new Map(
      blocksListed(overview ?? []).map((block) => [block, takeBlock.get(block, day)]),
    );
    const isAlone = !overview || (final && replace);
    const kept = isAlone ? blocks : largestOf(held, blocks, unseenRule(wasFinal, final));
    kept.forEach((runs, block) => putBlock.run(block, day, runs));
    putOverview.run(day, overviewOf(kept));
    putDay.run(day, final ? null : JSON.stringify(joined([...JSON.parse(spans), span])), +sample);
    return true;
  };
}

/** Calls `change(saveDay, db)` in one transaction, so that its days land whole or not at all. */
export function changeStore(dataDir, change) {
  const db = openStoreFile(storeFile(dataDir));
  try {
    return db.transaction(() => change(dayWriter(db), db)).immediate();
  } catch (error) {
    throw Object.assign(error, { file: db.name });
  } finally {
    db.close();
  }
}

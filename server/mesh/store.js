import { join } from 'node:path';
import { addDays, daysBetween } from '../../core/dates.js';
import { FIRST_RADAR_DAY } from '../../core/radarHail.js';
import { openDatabase } from '../database.js';
import { createSwaths } from './blocks.js';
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
   CREATE INDEX blocks_by_day ON blocks (day, block);`,
];

export const dayNumberOf = (stormDay) => daysBetween(FIRST_RADAR_DAY, stormDay);

const stormDays = [];
export const stormDayNumbered = (day) => (stormDays[day] ??= addDays(FIRST_RADAR_DAY, day));

export const storeFile = (dataDir) => join(dataDir, 'mesh.db');

export const openStoreFile = (file) => openDatabase(file, MIGRATIONS);

function dayWriter(db) {
  const heldDay = db.prepare('SELECT spans FROM days WHERE day = ?');
  const heldRuns = db.prepare('SELECT runs FROM blocks WHERE block = ? AND day = ?').pluck();
  const putDay = db.prepare('REPLACE INTO days VALUES (?, ?, ?)');
  const putBlock = db.prepare('REPLACE INTO blocks VALUES (?, ?, ?)');
  const clear = db.prepare('DELETE FROM blocks WHERE day = ?');

  function withHeld(day, block, runs) {
    const held = heldRuns.get(block, day);
    if (!held) return runs;
    const swaths = createSwaths();
    swaths.raiseBlock(block, held);
    swaths.raiseBlock(block, runs);
    return swaths.close().get(block);
  }

  /**
   * A final day replaces what was held. Part of a day is added to the other parts, cell by cell,
   * unless the day is final: then nothing changes, and the result is false.
   */
  return function saveDay({ stormDay, blocks, final, span, sample = false }) {
    const day = dayNumberOf(stormDay);
    const { spans = '[]' } = heldDay.get(day) ?? {};
    if (!final && spans === null) return false;
    if (final) clear.run(day);
    for (const [block, runs] of blocks) {
      putBlock.run(block, day, final ? runs : withHeld(day, block, runs));
    }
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

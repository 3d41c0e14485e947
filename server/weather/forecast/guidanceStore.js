import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { withFileInErrors, openDatabase } from '../../database.js';
import { readBulletin } from './bulletin.js';

// `periods` is a JSON list of [date, isDaytime, temperatureF, precipChance, cloudCover].
const MIGRATIONS = [
  `CREATE TABLE guidance (
    station TEXT NOT NULL,
    bulletin INTEGER NOT NULL,
    cycle INTEGER NOT NULL,
    periods TEXT NOT NULL,
    PRIMARY KEY (station, bulletin)
  )`,
];

export const GUIDANCE_VERSION = MIGRATIONS.length;

const toRow = (period) => [
  period.date,
  period.isDaytime,
  period.temperatureF,
  period.precipChance,
  period.cloudCover,
];

const fromRow = ([date, isDaytime, temperatureF, precipChance, cloudCover]) => ({
  date,
  isDaytime,
  temperatureF,
  precipChance,
  cloudCover,
});

/**
 * A worker's task: stores one cycle's bulletins, whole or not at all. A station that they leave out
 * keeps what it has, back to `oldestCycle`.
 */
export async function storeBulletins({ dbFile, files, cycle, oldestCycle }) {
  const db = openDatabase(dbFile, MIGRATIONS);
  try {
    const insert = db.prepare('INSERT OR REPLACE INTO guidance VALUES (?, ?, ?, ?)');
    db.exec('BEGIN IMMEDIATE');
    db.prepare('DELETE FROM guidance WHERE cycle < ?').run(oldestCycle);
    for (const [bulletin, file] of files.entries()) {
      let stations = 0;
      const lines = createInterface({ input: createReadStream(file, 'latin1') });
      for await (const block of readBulletin(lines)) {
        if (block.cycle !== cycle || block.periods.length === 0) continue;
        insert.run(block.station, bulletin, cycle, JSON.stringify(block.periods.map(toRow)));
        stations += 1;
      }
      if (stations === 0) throw new Error('a bulletin holds no station for its cycle');
    }
    db.exec('COMMIT');
  } finally {
    db.close();
  }
}

export function openGuidanceStore(dbFile) {
  const db = openDatabase(dbFile, MIGRATIONS);
  const lastCycle = db.prepare('SELECT cycle FROM guidance ORDER BY rowid DESC LIMIT 1').pluck();
  const ofStation = db
    .prepare(
      'SELECT periods FROM guidance WHERE station = ? AND cycle >= ? ORDER BY cycle DESC, bulletin',
    )
    .pluck();
  return {
    cycle: withFileInErrors(dbFile, () => lastCycle.get() ?? -Infinity),
    periodsAt: (station, oldestCycle) =>
      ofStation.all(station, oldestCycle).flatMap((periods) => JSON.parse(periods).map(fromRow)),
    close: () => db.close(),
  };
}

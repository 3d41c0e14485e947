import { readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { utcDateOf } from '../../core/dates.js';
import { stateOfCounty } from '../../core/states.js';
import { withFileInErrors, openDatabase, openReplaceable } from '../database.js';
import { wholeLoss } from '../losses.js';
import { runInWorker } from '../worker.js';
import { EDITIONS_URL, MAX_COUNTY_FILE_BYTES, editionInEffect } from './countyFile.js';

const MIGRATIONS = [
  `CREATE TABLE counties (fips TEXT, office TEXT, PRIMARY KEY (fips, office)) WITHOUT ROWID;
   CREATE TABLE edition (name TEXT NOT NULL);
   INSERT INTO edition VALUES ('');`,
];

export const OFFICES_VERSION = MIGRATIONS.length;

// Counties hardly ever change, so a file with fewer than this share of them is cut short.
const LEAST_SHARE = 0.95;
const READER = new URL('./countyFile.js', import.meta.url);

const countiesOfState = (fips) => `counties of ${stateOfCounty(fips)}`;

function refuseIfLess(name, held, offered) {
  const refusal = (why) =>
    new Error(`${name} ${why}. Import it with --force to replace the table anyway.`);
  if (offered.length < held.length * LEAST_SHARE) {
    throw refusal(`has ${offered.length} counties, and the table in use has ${held.length}`);
  }
  const loss = wholeLoss(held, offered, [countiesOfState]);
  if (loss) throw refusal(`lacks ${loss}`);
}

/** Which forecast offices serve each county. */
export function openCountyTable({ dataDir, clock, upstream, log }) {
  const open = (file) => openDatabase(file, MIGRATIONS);
  const db = openReplaceable(join(dataDir, 'offices.db'), open, log);
  const officesOf = db.prepare('SELECT office FROM counties WHERE fips = ?').pluck();
  const knownOffices = db.prepare('SELECT DISTINCT office FROM counties').pluck();
  const counties = db.prepare('SELECT DISTINCT fips FROM counties').pluck();
  const editionName = db.prepare('SELECT name FROM edition').pluck();
  const insert = db.prepare('INSERT OR IGNORE INTO counties VALUES (:fips, :office)');

  const replace = db.transaction((name, rows, { force, downloaded }) => {
    const before = counties.all();
    db.exec('DELETE FROM counties');
    for (const row of rows) insert.run(row);
    // Only a download is sure to be the whole edition.
    db.prepare('UPDATE edition SET name = ?').run(downloaded ? name : '');
    const after = counties.all();
    if (!force) refuseIfLess(name, before, after);
    return `${after.length} counties in ${knownOffices.all().length} forecast offices`;
  }).immediate;

  const load = async (name, text, how) =>
    replace(name, await runInWorker(READER, 'readCountyFile', text), how);

  async function importFile(file, { force = false } = {}) {
    if ((await stat(file)).size > MAX_COUNTY_FILE_BYTES) {
      throw new Error(`a county-to-office file is at most ${MAX_COUNTY_FILE_BYTES} bytes`);
    }
    return load(basename(file), new TextDecoder().decode(await readFile(file)), { force });
  }

  async function download() {
    const { name, url } = editionInEffect(await upstream.text(EDITIONS_URL), utcDateOf(clock()));
    if (name === editionName.get()) return;
    const text = await upstream.text(url, { maxBytes: MAX_COUNTY_FILE_BYTES });
    log.info(`${name}: ${await load(name, text, { downloaded: true })}`);
  }

  return {
    importFile,
    download,
    officesOf: withFileInErrors(db.name, (fips) => officesOf.all(fips)),
    knownOffices: withFileInErrors(db.name, () => new Set(knownOffices.all())),
    close: () => db.close(),
  };
}

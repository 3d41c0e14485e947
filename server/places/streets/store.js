import { withFileInErrors, openDatabase } from '../../database.js';
import { REACH } from './ranges.js';
import { wholeZipReaders } from './wholeZips.js';

// The name's parts are stored as splitsOf gave them: changing its first split takes a migration.
const MIGRATIONS = [
  `CREATE TABLE counties (
     fips TEXT PRIMARY KEY, year INTEGER NOT NULL, rangeCount INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE streets (
     id INTEGER PRIMARY KEY, county TEXT NOT NULL, zip INTEGER NOT NULL, name TEXT NOT NULL,
     "before" TEXT NOT NULL, core TEXT NOT NULL, suffix TEXT NOT NULL, "after" TEXT NOT NULL,
     reversed TEXT NOT NULL, series TEXT NOT NULL, low INTEGER NOT NULL, high INTEGER NOT NULL,
     ranges BLOB NOT NULL
   );
   CREATE INDEX byCore ON streets (core, zip);
   CREATE INDEX byStart ON streets (zip, core, low, high);
   CREATE INDEX byEnd ON streets (zip, reversed);
   CREATE INDEX byCounty ON streets (county);`,
];

export const STREETS_VERSION = MIGRATIONS.length;

const MOST_NAMED = 60;
const MOST_STARTED = 40;
const MOST_SPELLINGS = 400;
const COLUMNS = 'streets.id, zip, name, "before", core, suffix, "after", series, low, high, ranges';
// CROSS JOIN keeps the ZIPs in the order given, so that a limit drops the farthest.
const IN_EACH_ZIP = (index) =>
  `FROM json_each(:zips) AS wanted CROSS JOIN streets INDEXED BY ${index} WHERE zip = wanted.value`;
const STARTS = (column) => `${column} >= :start AND ${column} < :start || '~'`;

// A city can have hundreds of stretches of one name. Those nearest to the house's number are kept.
const LIKELIEST = `ORDER BY CASE series WHEN :series THEN max(low - :number, :number - high, 0)
  WHEN :otherSeries THEN 0 ELSE 1e9 END LIMIT ${MOST_NAMED}`;

// The driver takes twice as long to name a row's columns itself.
const streetOf = ([id, zip, name, before, core, suffix, after, series, low, high, ranges]) => ({
  id,
  zip,
  name,
  before,
  core,
  suffix,
  after,
  series,
  low,
  high,
  ranges,
});

const reverse = (text) => [...text].reverse().join('');

/**
 * One street in one ZIP: a StreetName, with its house numbers from `low` to `high`.
 * @typedef {object} Street
 * @property {number} zip
 * @property {string} name as the Census writes it
 * @property {string} series
 * @property {Buffer} ranges
 */

/** Every look-up is a seek within the ZIPs asked for, so more counties hardly slow it. */
export function openStreetStore(file) {
  const db = openDatabase(file, MIGRATIONS);
  const withCores = `SELECT ${COLUMNS} FROM streets INDEXED BY byCore
    WHERE core IN (SELECT value FROM json_each(:cores))`;
  const named = db
    .prepare(
      `${withCores} AND zip BETWEEN :first AND :last
    AND +zip IN (SELECT value FROM json_each(:zips)) ${LIKELIEST}`,
    )
    .raw();
  const covering = `low - ${REACH} <= :high AND high + ${REACH} >= :low`;
  const anywhere = db.prepare(`${withCores} AND zip BETWEEN :first AND :last ${LIKELIEST}`).raw();
  const started = db
    .prepare(
      `SELECT ${COLUMNS} ${IN_EACH_ZIP('byStart')}
    AND ${STARTS('core')} AND ${covering} LIMIT ${MOST_STARTED}`,
    )
    .raw();
  const spellings = (column, index) =>
    db
      .prepare(
        `SELECT DISTINCT ${column} ${IN_EACH_ZIP(index)} AND ${STARTS(column)}
      AND length(${column}) BETWEEN :shortest AND :longest LIMIT ${MOST_SPELLINGS}`,
      )
      .pluck();
  const [starting, ending] = [spellings('core', 'byStart'), spellings('reversed', 'byEnd')];
  const anyWithCore = db.prepare('SELECT 1 FROM streets WHERE core = ? LIMIT 1');
  const rangesInZip = db.prepare('SELECT ranges FROM streets WHERE zip = ?').pluck();
  const page = db.prepare(`SELECT id, ranges FROM streets INDEXED BY byCounty
    WHERE county = ? AND id > ? ORDER BY id LIMIT ?`);
  const withIds = db.prepare(`SELECT name, ranges FROM streets
    WHERE id IN (SELECT value FROM json_each(?))`);
  const zipsIn = db.prepare('SELECT zip FROM streets WHERE county = ?');
  const county = db.prepare('SELECT * FROM counties WHERE fips = ?');
  const insert = db.prepare(`INSERT INTO streets VALUES (NULL, :county, :zip, :name, :before, :core,
    :suffix, :after, :reversed, :series, :low, :high, :ranges)`);

  const replaceCounty = db.transaction(({ fips, year, rangeCount, streets }) => {
    db.prepare('DELETE FROM streets WHERE county = ?').run(fips);
    db.prepare('REPLACE INTO counties VALUES (?, ?, ?)').run(fips, year, rangeCount);
    // A ZIP's rows side by side are read three times as fast.
    for (const street of streets.toSorted((a, b) => a.zip - b.zip))
      insert.run({ ...street, county: fips, reversed: reverse(street.core) });
  });

  return {
    /** The streets with any of these cores in an Area. */
    named(cores, { zips, first, last, numbers: [house, other] = [] }) {
      return (zips ? named : anywhere)
        .all({
          cores: JSON.stringify(cores),
          zips,
          first,
          last,
          series: house?.series ?? '',
          number: house?.number ?? null,
          otherSeries: other?.series ?? null,
        })
        .map(streetOf);
    },

    /** The streets whose cores begin with `start`, and that may hold the Area's house number. */
    started(start, { zips, numbers: [house] = [] }) {
      const number = house?.number;
      return started
        .all({
          start,
          zips,
          low: number ?? 0,
          high: number ?? Number.MAX_SAFE_INTEGER,
        })
        .map(streetOf);
    },

    coresStarting: (start, { zips }, lengths) => starting.all({ start, zips, ...lengths }),
    coresEnding: (end, { zips }, lengths) =>
      ending.all({ start: reverse(end), zips, ...lengths }).map(reverse),

    hasCore: (core) => Boolean(anyWithCore.get(core)),
    rangesInZip: (code) => rangesInZip.all(Number(code)),
    ...wholeZipReaders(db),
    pageOfCounty: (fips, afterId, size) => page.all(fips, afterId, size),
    withIds: (ids) => withIds.all(JSON.stringify(ids)),
    streetZipsIn: (fips) => zipsIn.all(fips),
    county: (fips) => county.get(fips),
    replaceCounty: withFileInErrors(file, replaceCounty.immediate),
    sizeInBytes: () =>
      db.pragma('page_count', { simple: true }) * db.pragma('page_size', { simple: true }),
    close: () => db.close(),
  };
}

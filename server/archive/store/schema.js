import { join } from 'node:path';
import { openDatabase } from '../../database.js';
import { wholeStormDays } from '../coverage.js';

const MIGRATIONS = [
  `
  CREATE TABLE archive (
    revision INTEGER NOT NULL,       -- counts the changes to the reports that are served
    updated_at INTEGER,
    sample_since TEXT                -- the storm day on which a sample folder was made
  );
  INSERT INTO archive (revision) VALUES (0);

  CREATE TABLE reports (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    preliminary INTEGER NOT NULL,
    served INTEGER NOT NULL,         -- 0 while the other source answers for its storm day
    storm_day TEXT NOT NULL,
    time INTEGER NOT NULL,
    type TEXT NOT NULL,
    state TEXT NOT NULL,
    size_in REAL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    record TEXT NOT NULL             -- the StormReport, as JSON
  );
  CREATE INDEX reports_by_day ON reports (storm_day, time, served, preliminary, type, state, size_in);
  CREATE INDEX hail_points ON reports (storm_day, lat, lon, size_in) WHERE type = 'hail' AND served;

  -- The nationwide NCEI file of each year, and the ranges of calendar dates that it holds.
  CREATE TABLE final_years (
    year INTEGER PRIMARY KEY,
    edition TEXT,
    dates TEXT NOT NULL,
    intact INTEGER NOT NULL          -- 0 if a sync should fetch even this same edition
  );

  -- The storm days for which the Local Storm Report feed has answered.
  CREATE TABLE feed_days (storm_day TEXT PRIMARY KEY, asked_at INTEGER NOT NULL);

  -- Preliminary reports that a later one has corrected.
  CREATE TABLE withdrawn (id TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE storm_days (
    storm_day TEXT PRIMARY KEY,
    report_count INTEGER NOT NULL,
    max_hail_in REAL,
    states TEXT NOT NULL
  );

  CREATE TABLE hail_index (name TEXT PRIMARY KEY, bytes BLOB NOT NULL);
  `,
  `
  ALTER TABLE reports ADD wind_mph INTEGER;
  ALTER TABLE reports ADD wind_basis TEXT;
  ALTER TABLE reports ADD rating TEXT;
  ALTER TABLE reports ADD end_lat REAL;
  ALTER TABLE reports ADD end_lon REAL;
  -- 1 for a final wind or tornado report that was stored without the last four.
  ALTER TABLE reports ADD lacks_track INTEGER NOT NULL DEFAULT 0;
  UPDATE reports SET wind_mph = record ->> 'windMph', lacks_track = NOT preliminary
  WHERE type != 'hail';
  CREATE INDEX reports_lacking_tracks ON reports (lacks_track) WHERE lacks_track;
  UPDATE final_years SET intact = 0;

  -- The id that a preliminary report had before it was corrected.
  ALTER TABLE reports ADD first_id TEXT;

  -- Each preliminary day's rows as read, in JSON, for a correction that comes in another file.
  CREATE TABLE feed_rows (storm_day TEXT PRIMARY KEY, rows TEXT NOT NULL);

  -- The storm days for which the feed now gives under half of the reports held, and since when.
  CREATE TABLE shrunken_days (storm_day TEXT PRIMARY KEY, since INTEGER NOT NULL);

  -- Both were made from the reports, as day_points is.
  DROP INDEX hail_points;
  DROP TABLE hail_index;
  CREATE TABLE day_points (
    serial INTEGER PRIMARY KEY AUTOINCREMENT,
    storm_day TEXT NOT NULL,
    type TEXT NOT NULL,
    preliminary INTEGER NOT NULL,
    points BLOB NOT NULL,
    UNIQUE (storm_day, type)
  );
  CREATE INDEX day_points_by_source ON day_points (preliminary);
  `,
  `
  ALTER TABLE reports ADD reporter TEXT;
  ALTER TABLE reports ADD summary_id INTEGER;
  UPDATE final_years SET intact = 0;

  -- A forecast office's account of a whole storm, which its reports share.
  CREATE TABLE summaries (summary_id INTEGER PRIMARY KEY, storm_day TEXT NOT NULL, text TEXT NOT NULL);
  CREATE INDEX summaries_by_day ON summaries (storm_day);
  `,
  `
  -- Of the file that was last read, which an import need not read again.
  ALTER TABLE final_years ADD fingerprint TEXT;

  -- When the feed first answered for all of the day.
  ALTER TABLE feed_days ADD whole_at INTEGER;
  `,
];

export const ARCHIVE_VERSION = MIGRATIONS.length;

export const archiveFile = (dataDir) => join(dataDir, 'archive.db');

/** Reads are spread over the whole file, so a large cache would save few of them. */
export const openArchiveDatabase = (dataDir, { cacheMb = 4 } = {}) =>
  openDatabase(archiveFile(dataDir), MIGRATIONS, { cacheMb });

/** All that the archive holds apart from reports: which source has answered for what, and when. */
export function readLedger(db) {
  const archive = db.prepare('SELECT * FROM archive').get();
  const years = db
    .prepare('SELECT * FROM final_years')
    .all()
    .map((row) => ({ ...row, dates: JSON.parse(row.dates) }));
  const anyExtract = db.prepare("SELECT 1 FROM reports WHERE id GLOB 'ncei-*' LIMIT 1");
  const anyWithoutTrack = db.prepare('SELECT 1 FROM reports WHERE lacks_track LIMIT 1');
  return {
    revision: archive.revision,
    updatedAt: archive.updated_at,
    sampleSince: archive.sample_since,
    sample: archive.sample_since !== null,
    hasFinal: years.length > 0 || anyExtract.get() !== undefined,
    lacksTracks: anyWithoutTrack.get() !== undefined,
    years: new Map(years.map((each) => [each.year, each])),
    finalDays: wholeStormDays(years.flatMap(({ dates }) => dates)),
    feedDays: db.prepare('SELECT storm_day AS stormDay, asked_at AS askedAt FROM feed_days').all(),
  };
}

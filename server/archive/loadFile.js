// What the worker thread runs: each task reads one file and lands it whole or not at all.
import { basename } from 'node:path';
import { withCommas } from '../../core/units.js';
import { readLsr } from './sources/lsr.js';
import { readNcei } from './sources/ncei.js';
import { editionOf } from './sources/nceiFiles.js';
import { fingerprintOf, openStormFile } from './sources/stormFile.js';
import { storeFinalYear } from './store/finalYears.js';
import { addPreliminary, storeFeedWindow } from './store/preliminaryDays.js';
import { prepareForStore } from './store/reportEditor.js';
import { changeArchive } from './store/writer.js';
import { waitFor } from './turns.js';

const SEARCH_PAGE_ROWS = 500;

function summaryOf(reports, skipped, notes = []) {
  const [hail, wind, tornado] = ['hail', 'wind', 'tornado'].map((type) =>
    withCommas(reports.filter((report) => report.type === type).length),
  );
  const left = skipped.describe();
  const counts = `${hail} hail, ${wind} wind and ${tornado} tornado reports`;
  return [left ? `${counts} (skipped: ${left})` : counts, ...notes.filter(Boolean)].join('; ');
}

function changeRealArchive({ dataDir, now, turn }, change) {
  if (turn) waitFor(turn);
  return changeArchive(dataDir, now, (archive) => {
    if (archive.ledger.sample) throw new Error(`${dataDir} holds sample data`);
    return change(archive);
  });
}

function extractNote({ years, fromSearchPage, rowCount }, stored) {
  if (!stored.length && years.some(({ reports }) => reports.length)) {
    return "nothing changed: it is an extract, and NCEI's whole file for its dates is loaded";
  }
  if (!fromSearchPage) {
    return "an extract, which closes no gap (a whole year is NCEI's own .csv.gz, with its name and rows unchanged)";
  }
  const isCut = rowCount === SEARCH_PAGE_ROWS;
  return `an extract, which closes no gap${isCut ? ` (NCEI's search page stops at ${SEARCH_PAGE_ROWS} rows, so there may be more)` : ''}`;
}

function storeYears(task, read, origin) {
  const { years, skipped } = read;
  // Worth its memory only for a file that is read while it waits for another to be stored.
  if (task.turn) years.forEach(({ reports }) => prepareForStore(reports));
  const outcomes = changeRealArchive(task, (archive) =>
    years.map((each) => {
      const edition = read.fromSearchPage ? undefined : editionOf(basename(task.file), each.year);
      return storeFinalYear(archive, each, { ...task, ...origin, edition });
    }),
  );
  const stored = outcomes.flatMap((each) => each.stored);
  const readCount = years.reduce((count, { reports }) => count + reports.length, 0);
  skipped.add('on dates whose whole file is loaded', readCount - stored.length);
  const notes = outcomes.map(({ note }) => note);
  if (outcomes.some(({ isExtract }) => isExtract)) notes.push(extractNote(read, stored));
  return summaryOf(stored, skipped, notes);
}

async function openAs(kind, file) {
  const opened = await openStormFile(file);
  if (opened.kind !== kind) throw new Error('it is another kind of file than was asked for');
  return opened;
}

/** A file that the operator gave, of either kind. `task.loaded` has the fingerprints to pass over. */
export async function importFile(task) {
  const fingerprint = await fingerprintOf(task.file);
  if (task.loaded.includes(fingerprint)) {
    return 'this edition is loaded already (--force reads it again)';
  }
  const opened = await openStormFile(task.file);
  if (opened.kind === 'lsr') {
    const read = await readLsr(opened);
    const added = changeRealArchive(task, (archive) => addPreliminary(archive, read, task.now));
    return summaryOf(added, read.skipped, ['preliminary, and a file of these closes no gap']);
  }
  const read = await readNcei(opened, task.now);
  if (!read.years.length) {
    const left = read.skipped.describe();
    throw new Error(`it holds no rows from 2015 up to now${left && ` (skipped: ${left})`}`);
  }
  return storeYears(task, read, { downloaded: false, fingerprint });
}

/** NCEI's own file for `task.year`. */
export async function loadDownloadedYear(task) {
  const { years, skipped } = await readNcei(await openAs('ncei', task.file), task.now);
  const own = years.filter(({ year }) => year === task.year);
  if (!own.length) throw new Error(`it holds no rows of ${task.year}`);
  for (const { year, reports } of years) {
    if (year !== task.year) skipped.add('of another year', reports.length);
  }
  const origin = { downloaded: true, fingerprint: await fingerprintOf(task.file) };
  return storeYears(task, { years: own, skipped }, origin);
}

/**
 * The feed's answer, at `task.askedAt`, for the storm days of `task.window`. `task.sentAt` is the
 * time by the feed's own clock, if it gave that.
 * @returns {Promise<{ summary: string, doubted: { day: string, since: number }[] }>}
 */
export async function loadFeedWindow(task) {
  const read = await readLsr(await openAs('lsr', task.file));
  const { stored, doubted } = changeRealArchive(task, (archive) =>
    storeFeedWindow(archive, read, task),
  );
  return { summary: summaryOf(stored, read.skipped), doubted };
}

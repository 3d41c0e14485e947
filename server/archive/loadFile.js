// What the worker thread runs: each task reads one file and lands it whole or not at all.
import { basename } from 'node:path';
import { withCommas } from '../../core/units.js';
import { readLsr } from './sources/lsr.js';
import { readNcei } from './sources/ncei.js';
import { nceiFilesIn } from './sources/nceiFiles.js';
import { openStormFile } from './sources/stormFile.js';
import { storeFinalYear } from './store/finalYears.js';
import { addPreliminary, storeFeedWindow } from './store/preliminaryDays.js';
import { changeArchive } from './store/writer.js';

function summaryOf(reports, skipped, notes = []) {
  const [hail, wind, tornado] = ['hail', 'wind', 'tornado'].map((type) =>
    withCommas(reports.filter((report) => report.type === type).length),
  );
  const left = skipped.describe();
  const counts = `${hail} hail, ${wind} wind and ${tornado} tornado reports`;
  return [left ? `${counts} (skipped: ${left})` : counts, ...notes.filter(Boolean)].join('; ');
}

const changeRealArchive = ({ dataDir, now }, change) =>
  changeArchive(dataDir, now, (archive) => {
    if (archive.ledger.sample) throw new Error(`${dataDir} holds sample data`);
    return change(archive);
  });

function storeYears(task, { years, skipped }, origin) {
  const [named] = nceiFilesIn(basename(task.file));
  const notes = changeRealArchive(task, (archive) =>
    years.map((each) => {
      const edition = each.year === named?.year ? named.edition : undefined;
      return storeFinalYear(archive, each, { ...task, ...origin, edition });
    }),
  );
  const reports = years.flatMap((each) => each.reports);
  return summaryOf(reports, skipped, notes);
}

async function openAs(kind, file) {
  const opened = await openStormFile(file);
  if (opened.kind !== kind) throw new Error('it is another kind of file than was asked for');
  return opened;
}

/** A file that the operator gave, of either kind. */
export async function importFile(task) {
  const opened = await openStormFile(task.file);
  if (opened.kind === 'lsr') {
    const read = await readLsr(opened, task.now);
    const added = changeRealArchive(task, (archive) => addPreliminary(archive, read));
    return summaryOf(added, read.skipped, ['preliminary, and a file of these closes no gap']);
  }
  const read = await readNcei(opened, task.now);
  if (!read.years.length) {
    const left = read.skipped.describe();
    throw new Error(`it holds no rows from 2015 up to now${left && ` (skipped: ${left})`}`);
  }
  return storeYears(task, read, { downloaded: false, gzipped: opened.gzipped });
}

/** NCEI's own file for `task.year`. */
export async function loadDownloadedYear(task) {
  const { years, skipped } = await readNcei(await openAs('ncei', task.file), task.now);
  const own = years.filter(({ year }) => year === task.year);
  if (!own.length) throw new Error(`it holds no rows of ${task.year}`);
  for (const { year, reports } of years) {
    if (year !== task.year) skipped.add('of another year', reports.length);
  }
  return storeYears(task, { years: own, skipped }, { downloaded: true });
}

/** The feed's answer, at `task.askedAt`, for the storm days of `task.window`. */
export async function loadFeedWindow(task) {
  const read = await readLsr(await openAs('lsr', task.file), task.now);
  const stored = changeRealArchive(task, (archive) => storeFeedWindow(archive, read, task));
  return summaryOf(stored, read.skipped);
}

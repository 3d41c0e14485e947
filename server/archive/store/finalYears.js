import { isWithin, later, unionOf } from '../../../core/ranges.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { withCommas } from '../../../core/units.js';
import { isShrunk } from '../../losses.js';
import { wholeStormDays } from '../coverage.js';
import { datesHeld, isFiltered } from '../sources/nceiFiles.js';
import { HELD_COLUMNS, reportLoss } from './reportLoss.js';
import { markUpdated } from './writer.js';

export function recordFinalYear(db, { year, edition, dates, intact, fingerprint }) {
  const upsert = db.prepare('INSERT OR REPLACE INTO final_years VALUES (?, ?, ?, ?, ?)');
  upsert.run(year, edition, JSON.stringify(dates), intact ? 1 : 0, fingerprint);
}

/**
 * An id starts with its file's year, which around New Year is not its storm day's. Reports that an
 * extract gave for later months are not this file's to remove.
 */
function reportsReplacedBy(db, file, ranges) {
  const lastDate = [...file.dates, ...ranges.map(({ to }) => to)].reduce(later);
  return db
    .prepare(`SELECT ${HELD_COLUMNS} FROM reports WHERE id GLOB ? AND storm_day <= ?`)
    .all(`ncei-${file.year}-*`, lastDate);
}

/** The preliminary reports that go once these dates are final. */
function supersededOn(db, dates) {
  const select = db.prepare(
    `SELECT ${HELD_COLUMNS} FROM reports WHERE storm_day BETWEEN :from AND :to AND preliminary`,
  );
  return wholeStormDays(dates).flatMap((range) => select.all(range));
}

function refuseIfLess({ year, reports }, heldCount, replaced) {
  const refusal = (what) => new Error(`it would ${what}. If that is right, use --force`);
  if (isShrunk(heldCount, reports.length)) {
    const [before, after] = [heldCount, reports.length].map(withCommas);
    throw refusal(`replace the ${before} reports of ${year} with ${after}, under half as many`);
  }
  const loss = reportLoss(replaced, reports);
  if (loss) throw refusal(`take ${loss} out of ${year}`);
}

function storeWholeYear({ db, ledger, reports, changedDays }, file, options) {
  const { edition, downloaded, force, now } = options;
  const { year } = file;
  const before = ledger.years.get(year) ?? { dates: [] };
  if (!force && edition < before.edition) {
    return `not loaded, because the newer edition c${before.edition} of ${year} is (--force loads it)`;
  }
  const today = stormDayOf(now);
  const own = datesHeld(file, today);
  const held = reportsReplacedBy(db, file, [...own, ...before.dates]);
  // NCEI renames a file whenever it changes, so of two files of one edition the lesser is filtered.
  const isReplacing = force || edition !== before.edition;
  const replaced = [...(isReplacing ? held : []), ...supersededOn(db, own)];
  if (!force) refuseIfLess(file, held.length, replaced);
  const heldIds = held.map(({ id }) => id);
  if (isReplacing) reports.replace(heldIds, file.reports);
  else reports.add(file.reports);

  const dates = unionOf(isReplacing ? own : [...own, ...before.dates]);
  if (JSON.stringify(dates) !== JSON.stringify(before.dates)) markUpdated(db, now);
  // Rows past the clock are left out, and only a download is sure to have had them all.
  const isAllRead = own.at(-1)?.to !== today;
  const isAsBefore = before.intact && edition === before.edition && !changedDays.size;
  const intact = isAsBefore || (downloaded && isAllRead);
  const fingerprint = isAllRead ? options.fingerprint : null;
  recordFinalYear(db, { year, edition, dates, intact, fingerprint });
  if (!isReplacing && held.length > file.reports.length) {
    return 'more of this edition is loaded already, and is kept (--force replaces it)';
  }
}

/** An extract adds or updates reports, removes none, and answers for no day. */
function storeExtract({ ledger, reports }, file) {
  const wholeDates = ledger.years.get(file.year)?.dates ?? [];
  const wanted = file.reports.filter(({ date }) => !isWithin(wholeDates, date));
  reports.add(wanted);
  return wanted;
}

/**
 * Stores one year of an NCEI file. It is the year's whole list if it has an `edition`.
 * @param {{ edition?: string, downloaded: boolean, fingerprint: string, force?: boolean,
 *   now: number }} options `edition` is from the file's name, if that is NCEI's own for this year
 * @returns {{ stored: object[], isExtract: boolean, note?: string }}
 */
export function storeFinalYear(archive, file, options) {
  if (options.downloaded || (options.edition && !isFiltered(file))) {
    return { stored: file.reports, isExtract: false, note: storeWholeYear(archive, file, options) };
  }
  return { stored: storeExtract(archive, file), isExtract: true };
}

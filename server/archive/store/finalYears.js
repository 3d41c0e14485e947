import { isWithin, later } from '../../../core/ranges.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { withCommas } from '../../../core/units.js';
import { datesHeld, isFiltered, isTooSmallToJudge } from '../sources/nceiFiles.js';
import { isShrunk, markUpdated } from './writer.js';

export function recordFinalYear(db, { year, edition = null, dates, intact = false }) {
  const upsert = db.prepare('INSERT OR REPLACE INTO final_years VALUES (?, ?, ?, ?)');
  upsert.run(year, edition, JSON.stringify(dates), Number(intact));
}

function storeWholeYear({ db, ledger, reports, changedDays }, file, options) {
  const { edition, downloaded, gzipped, force, now } = options;
  const { year } = file;
  const before = ledger.years.get(year);
  const today = stormDayOf(now);
  const dates = datesHeld(file, today);
  // An id starts with its file's year, which around New Year is not its storm day's. Reports that
  // an extract gave for later months are not this file's to remove.
  const lastDate = [
    ...file.dates,
    ...[...dates, ...(before?.dates ?? [])].map(({ to }) => to),
  ].reduce(later);
  const heldIds = db
    .prepare('SELECT id FROM reports WHERE id GLOB ? AND storm_day <= ?')
    .pluck()
    .all(`ncei-${year}-*`, lastDate);
  if (!force && edition < before?.edition) {
    return `not loaded, because the newer edition c${before.edition} of ${year} is (--force loads it)`;
  }
  if (!force && isShrunk(heldIds.length, file.reports.length)) {
    const [held, offered] = [heldIds.length, file.reports.length].map(withCommas);
    throw new Error(
      `it would replace the ${held} reports of ${year} with ${offered}, under half as many. If that is right, use --force`,
    );
  }
  reports.replace(heldIds, file.reports);
  // Gzip's checksum shows that no rows are missing, unless some were past the clock and left out.
  const checked = downloaded || (gzipped && !isTooSmallToJudge(file));
  const isAsBefore = !changedDays.size && edition === before?.edition && before.intact;
  const intact = isAsBefore || (checked && dates.at(-1)?.to !== today);
  recordFinalYear(db, { year, edition, dates, intact });
  if (JSON.stringify(dates) !== JSON.stringify(before?.dates)) markUpdated(db, now);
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
 * @param {{ edition?: string, downloaded: boolean, gzipped: boolean, force?: boolean,
 *   now: number }} options `edition` is from the file's name, if that is NCEI's own for this year
 * @returns {{ stored: object[], isExtract: boolean, note?: string }}
 */
export function storeFinalYear(archive, file, options) {
  if (options.downloaded || (options.edition && !isFiltered(file))) {
    return { stored: file.reports, isExtract: false, note: storeWholeYear(archive, file, options) };
  }
  return { stored: storeExtract(archive, file), isExtract: true };
}

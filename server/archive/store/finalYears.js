import { daysBetween } from '../../../core/dates.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { datesHeld, isNationwide, looksNationwide } from '../sources/nceiFiles.js';
import { markUpdated, refuseIfShrunk } from './writer.js';

const lengthOf = (ranges) => ranges.reduce((sum, { from, to }) => sum + daysBetween(from, to), 0);

// An id starts with its file's year, which around New Year is not its storm day's.
const heldIn = (db, year) =>
  db.prepare('SELECT id, state, type FROM reports WHERE id GLOB ?').all(`ncei-${year}-*`);

export function recordFinalYear(db, { year, edition = null, dates, intact = false }) {
  const upsert = db.prepare('INSERT OR REPLACE INTO final_years VALUES (?, ?, ?, ?)');
  upsert.run(year, edition, JSON.stringify(dates), Number(intact));
}

function storeNationwide({ db, ledger, reports, changedDays }, file, options) {
  const { edition, downloaded, gzipped, force, now } = options;
  const { year } = file;
  const before = ledger.years.get(year);
  const today = stormDayOf(now);
  const dates = datesHeld(file, today);
  const heldIds = heldIn(db, year).map(({ id }) => id);
  if (!force) {
    if (edition && edition < before?.edition) {
      return `not loaded, because the newer edition c${before.edition} of ${year} is (--force loads it)`;
    }
    refuseIfShrunk(year, heldIds.length, file.reports.length);
    if (!edition && before && lengthOf(dates) < lengthOf(before.dates)) {
      throw new Error(`it holds less of ${year} than is loaded. If that is right, use --force`);
    }
  }
  reports.replace(heldIds, file.reports);
  const sameDates = JSON.stringify(dates) === JSON.stringify(before?.dates);
  if (sameDates && !changedDays.size && !downloaded && !(edition > (before.edition ?? ''))) return;
  // Gzip's checksum shows that no rows are missing, unless some were past the clock and left out.
  const checked = downloaded || (gzipped && looksNationwide(file, Boolean(edition)));
  recordFinalYear(db, { year, edition, dates, intact: checked && dates.at(-1)?.to !== today });
  if (!sameDates) markUpdated(db, now);
}

/** An extract replaces only its own states and types, and answers for no day. */
function storeExtract({ db, ledger, reports }, file, { force, now }) {
  const { year } = file;
  const types = new Set(file.reports.map(({ type }) => type));
  const replacesYear = ledger.years.has(year);
  const heldIds = heldIn(db, year)
    .filter(({ state, type }) => replacesYear || (file.states.has(state) && types.has(type)))
    .map(({ id }) => id);
  if (!force) refuseIfShrunk(year, heldIds.length, file.reports.length);
  if (replacesYear && !force) {
    throw new Error(
      `it holds only part of NCEI's list for ${year}, and the whole list is loaded. To replace that, use --force`,
    );
  }
  reports.replace(heldIds, file.reports);
  if (db.prepare('DELETE FROM final_years WHERE year = ?').run(year).changes) markUpdated(db, now);
  return `not NCEI's whole list for ${year}, so that year stays a stated gap`;
}

/**
 * Stores one year of an NCEI file in place of what was held for it.
 * @param {{ edition?: string, downloaded: boolean, gzipped: boolean, force?: boolean,
 *   now: number }} options `edition` is from the file's name, if that is NCEI's own for this year
 * @returns {string | undefined} what the operator should know
 */
export function storeFinalYear(archive, file, options) {
  const nationwide = options.downloaded || isNationwide(file, Boolean(options.edition));
  return (nationwide ? storeNationwide : storeExtract)(archive, file, options);
}

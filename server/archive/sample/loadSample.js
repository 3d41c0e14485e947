import { addDays } from '../../../core/dates.js';
import { FIRST_STORM_DAY, stormDayOf } from '../../../core/stormDay.js';
import { FIRST_YEAR } from '../sources/nceiFiles.js';
import { recordFeedDays } from '../store/feedDays.js';
import { recordFinalYear } from '../store/finalYears.js';
import { eachDay } from '../store/preliminaryDays.js';
import { changeArchive } from '../store/writer.js';
import { sampleReports } from './storms.js';

/** As long before the folder was made as NCEI usually runs behind. */
const PRELIMINARY_DAYS = 90;

/** Makes the sample storms that have happened by `now` and are not in the folder yet. */
export function loadSample({ dataDir, now }) {
  changeArchive(dataDir, now, (archive) => {
    const { db, ledger } = archive;
    if (!ledger.sample && ledger.updatedAt !== null) {
      throw new Error(
        `${dataDir} holds real reports, and takes no sample data. Use another --data.`,
      );
    }
    if (ledger.updatedAt > now) return;
    const today = stormDayOf(now);
    const since = ledger.sampleSince ?? today;
    const firstPreliminary = addDays(since, -PRELIMINARY_DAYS);
    // A new format that keeps more of a report asks for every year again, and so for these.
    const isIntact = ledger.years.get(FIRST_YEAR)?.intact;
    if (!isIntact) {
      db.prepare('UPDATE archive SET sample_since = ?').run(since);
      const dates = [{ from: FIRST_STORM_DAY, to: firstPreliminary }];
      recordFinalYear(db, { year: FIRST_YEAR, dates, intact: true });
    }
    const from = isIntact ? stormDayOf(ledger.updatedAt) : FIRST_STORM_DAY;
    const days = [...eachDay({ from, to: today })];
    const reportsOn = (day) =>
      sampleReports(day, since, day >= firstPreliminary).filter(({ time }) => time <= now);
    archive.reports.replace([], days.flatMap(reportsOn));
    const preliminaryDays = days.filter((day) => day >= firstPreliminary);
    recordFeedDays(archive, preliminaryDays, now);
  });
}

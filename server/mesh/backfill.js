import { stormDayOf } from '../../core/stormDay.js';
import { withCommas } from '../../core/units.js';
import { dayFile } from './source.js';
import { dayNumberOf, stormDayNumbered } from './store.js';

/** Files are fetched this far ahead of the one in work, so that round trips don't add up. */
const AHEAD = 8;
const MOST_FAILURES_IN_A_ROW = 2;
const DAYS_A_LINE = 50;
const MEGABYTES_A_DAY = 0.45;

function sizeOf(days) {
  const megabytes = Math.ceil(days * MEGABYTES_A_DAY);
  return megabytes < 950 ? `${megabytes} MB` : `${Number((megabytes / 1000).toFixed(1))} GB`;
}

/** Calls `onDay(stormDay, isLoaded)` for each that is answered. One failure does not keep back the rest. */
async function fetchDays(source, stormDays, onDay) {
  const download = (stormDay) =>
    source.download(dayFile(stormDay)).then(
      (bytes) => ({ bytes }),
      (error) => ({ error }),
    );
  const downloads = stormDays.slice(0, AHEAD).map(download);
  let failure;
  let failuresInARow = 0;
  for (const [index, stormDay] of stormDays.entries()) {
    const { bytes, error } = await downloads.shift();
    failure ??= error;
    failuresInARow = error ? failuresInARow + 1 : 0;
    if (failuresInARow > MOST_FAILURES_IN_A_ROW) break;
    if (index + AHEAD < stormDays.length) downloads.push(download(stormDays[index + AHEAD]));
    if (!error) onDay(stormDay, bytes !== null && (await source.keep(dayFile(stormDay), bytes)));
  }
  if (failure) throw failure;
}

/** Fetches the storm days since `since` that have ended and are not final here, newest first. */
export function createBackfill({ clock, log }, source, heldDays, since) {
  let work = null;
  let isSizeSaid = false;
  let outcomeSaid;

  function endedDays() {
    const [first, today] = [since, stormDayOf(clock())].map(dayNumberOf);
    return Array.from({ length: Math.max(0, today - first) }, (_, back) => today - 1 - back);
  }

  async function fetchWithProgress(stormDays) {
    const total = withCommas(stormDays.length);
    let loaded = 0;
    await fetchDays(source, stormDays, (stormDay, isLoaded) => {
      // Not before the source answers, so that a server with no network says only that.
      if (!isSizeSaid) {
        const size = sizeOf(stormDays.length);
        log.info(`Radar hail: days to fetch: ${total}, about ${size}. --radar-since limits this.`);
        isSizeSaid = true;
      }
      work.left -= 1;
      if (!isLoaded) return;
      work.daysLoaded += 1;
      if (loaded++ % DAYS_A_LINE > 0) return;
      log.info(`[${withCommas(stormDays.length - work.left)}/${total}] Radar hail ${stormDay}`);
    });
  }

  function sayOutcome({ daysLoaded, daysTotal }) {
    const held = `Radar hail: days held: ${withCommas(daysLoaded)} of ${withCommas(daysTotal)}.`;
    const outcome =
      daysLoaded < daysTotal ? `${held} The source has no good file for the rest.` : held;
    if (outcome !== outcomeSaid) log.info((outcomeSaid = outcome));
  }

  return {
    async run() {
      const [held, ended] = [heldDays(), endedDays()];
      const wanted = ended.filter((day) => held.get(day) !== null).map(stormDayNumbered);
      const left = wanted.length;
      work = { daysLoaded: ended.length - left, daysTotal: ended.length, left };
      try {
        if (left > 0) await fetchWithProgress(wanted);
        sayOutcome(work);
      } finally {
        work = null;
      }
    },
    /** `{ daysLoaded, daysTotal }` during a run; else null. */
    loading: () => work && { daysLoaded: work.daysLoaded, daysTotal: work.daysTotal },
    /** How many days the run under way has yet to ask for. */
    backlog: () => work?.left ?? 0,
  };
}

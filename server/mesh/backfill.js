import { stormDayOf } from '../../core/stormDay.js';
import { withCommas } from '../../core/units.js';
import { dayFile } from './source.js';
import { dayNumberOf, stormDayNumbered } from './store.js';

/** Files are fetched this far ahead of the one in work, so that round trips don't add up. */
const AHEAD = 8;
const DAYS_A_LINE = 50;
const MEGABYTES_A_DAY = 0.45;

function sizeOf(days) {
  const megabytes = Math.ceil(days * MEGABYTES_A_DAY);
  return megabytes < 950 ? `${megabytes} MB` : `${Number((megabytes / 1000).toFixed(1))} GB`;
}

/** Fetches the storm days since `since` that have ended and are not final here, newest first. */
export function createBackfill({ clock, log }, source, heldDays, since) {
  let work = null;
  let lastOutcome;
  let hasSaidSize = false;

  function endedDays() {
    const [first, today] = [since, stormDayOf(clock())].map(dayNumberOf);
    return Array.from({ length: Math.max(0, today - first) }, (_, back) => today - 1 - back);
  }

  async function fetchAll(stormDays, onDay) {
    const downloads = [];
    const start = (stormDay) => {
      downloads.push(source.download(dayFile(stormDay)));
      // Its failure is met in its turn, or not at all once an earlier one has ended the run.
      downloads.at(-1).catch(() => {});
    };
    stormDays.slice(0, AHEAD).forEach(start);
    for (const [index, stormDay] of stormDays.entries()) {
      const bytes = await downloads.shift();
      if (index + AHEAD < stormDays.length) start(stormDays[index + AHEAD]);
      onDay(stormDay, bytes !== null && (await source.keep(dayFile(stormDay), bytes)));
    }
  }

  async function run() {
    const held = heldDays();
    const ended = endedDays();
    const wanted = ended.filter((day) => held.get(day) !== null).map(stormDayNumbered);
    const total = withCommas(wanted.length);
    let loaded = 0;
    work = {
      daysLoaded: ended.length - wanted.length,
      daysTotal: ended.length,
      left: wanted.length,
    };
    try {
      await fetchAll(wanted, (stormDay, isLoaded) => {
        // Only once the source answers: with no network, the log has one line in all.
        if (!hasSaidSize) {
          log.info(
            `Radar hail: storm days to fetch: ${total}, about ${sizeOf(wanted.length)}. --radar-since limits this.`,
          );
        }
        hasSaidSize = true;
        work.left -= 1;
        if (!isLoaded) return;
        work.daysLoaded += 1;
        loaded += 1;
        if (loaded % DAYS_A_LINE === 1) {
          log.info(`[${withCommas(wanted.length - work.left)}/${total}] Radar hail ${stormDay}`);
        }
      });
      const outcome = `Radar hail: storm days held: ${withCommas(work.daysLoaded)} of ${withCommas(ended.length)}.`;
      const hasGaps = work.daysLoaded < ended.length;
      if (outcome !== lastOutcome) {
        log.info(hasGaps ? `${outcome} The source has no good file for the rest.` : outcome);
      }
      lastOutcome = outcome;
    } finally {
      work = null;
    }
  }

  return {
    run,
    /** `{ daysLoaded, daysTotal }` during a run that has days left; else null. */
    loading: () => (work?.left ? { daysLoaded: work.daysLoaded, daysTotal: work.daysTotal } : null),
    /** How many days the run under way has yet to ask for. */
    backlog: () => work?.left ?? 0,
  };
}

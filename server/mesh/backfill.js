import { stormDayOf } from '../../core/stormDay.js';
import { withCommas } from '../../core/units.js';
import { createMissingDays } from './missingDays.js';
import { dayFile } from './source.js';
import { dayNumberOf, stormDayNumbered } from './store.js';

/** Files are fetched this far ahead of the one in work, so that round trips don't add up. */
const AHEAD = 8;
const MOST_FAILURES_IN_A_ROW = 2;
const DAYS_A_LINE = 50;
const MEGABYTES_A_DAY = [0.45, 0.9];

function sizeOf(days) {
  const megabytes = MEGABYTES_A_DAY.map((each) => Math.ceil(days * each));
  if (megabytes[0] < 500) return `${[...new Set(megabytes)].join(' to ')} MB`;
  return `${megabytes.map((each) => Math.round(each / 100) / 10).join(' to ')} GB`;
}

/**
 * Calls `onDay(stormDay, isLoaded)` for each that is answered, and rejects in an outage.
 * @returns {Promise<Error | undefined>} a lone failure, which keeps back no other day
 */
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
    if (failuresInARow > MOST_FAILURES_IN_A_ROW) throw error;
    if (index + AHEAD < stormDays.length) downloads.push(download(stormDays[index + AHEAD]));
    if (!error) onDay(stormDay, bytes !== null && (await source.keep(dayFile(stormDay), bytes)));
  }
  return failure;
}

function endedDays(since, now) {
  const [first, today] = [since, stormDayOf(now)].map(dayNumberOf);
  return Array.from({ length: Math.max(0, today - first) }, (_, back) => today - 1 - back);
}

/** The files of a day that is held, and of days far apart among those that are wanted. */
export function witnessFiles(held, since, now) {
  const ended = endedDays(since, now);
  const spread = [1, 2 / 3, 1 / 3].map((share) => ended[Math.floor((ended.length - 1) * share)]);
  return [...new Set([ended.find((day) => held.get(day) === null), ...spread])]
    .filter((day) => day !== undefined)
    .map((day) => dayFile(stormDayNumbered(day)));
}

/** Fetches the storm days since `since` that have ended and are not final here, newest first. */
export function createBackfill({ clock, log }, source, heldDays, since) {
  const searchMissing = createMissingDays(source, heldDays);
  let work = null;
  let isSizeSaid = false;
  let outcomeSaid;

  function fetchWithProgress(stormDays) {
    const total = withCommas(stormDays.length);
    let loaded = 0;
    return fetchDays(source, stormDays, (stormDay, isLoaded) => {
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

  function sayOutcome(ended) {
    const held = heldDays();
    const count = ended.filter((day) => held.has(day)).length;
    const fromHours = ended.filter((day) => held.get(day)).length;
    const outcome = [
      `Radar hail: days held: ${withCommas(count)} of ${withCommas(ended.length)}.`,
      fromHours > 0 && `Made from hourly files: ${withCommas(fromHours)}.`,
      count < ended.length && 'The source gave no good file for the rest.',
    ]
      .filter(Boolean)
      .join(' ');
    if (outcome !== outcomeSaid) log.info((outcomeSaid = outcome));
  }

  return {
    async run() {
      const [held, ended] = [heldDays(), endedDays(since, clock())];
      const wanted = ended.filter((day) => held.get(day) !== null);
      const left = wanted.length;
      work = { daysLoaded: ended.length - left, daysTotal: ended.length, left };
      try {
        const failure = await fetchWithProgress(wanted.map(stormDayNumbered));
        await searchMissing(wanted);
        if (failure) throw failure;
        sayOutcome(ended);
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

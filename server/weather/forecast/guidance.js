import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS, utcDateOf } from '../../../core/dates.js';
import { openReplaceable } from '../../database.js';
import { explain, isStorageFault } from '../../errors.js';
import { runInTurn } from '../../worker.js';
import { openGuidanceStore } from './guidanceStore.js';

const STORE = new URL('./guidanceStore.js', import.meta.url);
export const SOURCES = [
  'https://nomads.ncep.noaa.gov/pub/data/nccf/com/blend/prod',
  'https://noaa-nbm-grib2-pds.s3.amazonaws.com',
];
// Day 8 is in the first, and days 9 and 10 are in the second.
const BULLETINS = ['nbe', 'nbx'];
const MAX_BULLETIN_BYTES = 64 * 1024 * 1024;
const CYCLE_MS = 12 * HOUR_MS;
const PUBLISHING_MS = 2 * HOUR_MS;
const MAX_AGE_MS = 36 * HOUR_MS;

/** The newest 00Z or 12Z cycle that should be out, and the one before it. */
export function cyclesDue(now) {
  const newest = Math.floor((now - PUBLISHING_MS) / CYCLE_MS) * CYCLE_MS;
  return [newest, newest - CYCLE_MS];
}

export function bulletinUrl(source, cycle, bulletin) {
  const hour = new Date(cycle).toISOString().slice(11, 13);
  const date = utcDateOf(cycle).replaceAll('-', '');
  return `${source}/blend.${date}/${hour}/text/blend_${bulletin}tx.t${hour}z`;
}

/** NOAA's model blend, which carries the forecast past the forecasters' seven days. */
export function openGuidance({ dataDir, upstream, clock, log }) {
  const dbFile = join(dataDir, 'guidance.db');
  const store = openReplaceable(dbFile, openGuidanceStore, log);
  const files = BULLETINS.map((bulletin) => join(dataDir, `guidance-${bulletin}.txt`));

  async function load(source, cycle) {
    try {
      for (const [at, bulletin] of BULLETINS.entries()) {
        const url = bulletinUrl(source, cycle, bulletin);
        await upstream.download(url, files[at], { maxBytes: MAX_BULLETIN_BYTES });
      }
      const oldestCycle = cycle - MAX_AGE_MS;
      await runInTurn(STORE, 'storeBulletins', { dbFile, files, cycle, oldestCycle });
    } finally {
      await Promise.all(files.map((file) => rm(file, { force: true })));
    }
  }

  /** Takes the newest cycle that it can, unless that is held already. */
  async function refresh() {
    let failure;
    for (const cycle of cyclesDue(clock())) {
      if (store.cycle() >= cycle) return;
      for (const source of SOURCES) {
        try {
          return await load(source, cycle);
        } catch (error) {
          failure = error;
        }
      }
    }
    throw failure;
  }

  /** The forecasters' own seven days need nothing from this file, so its loss is only a gap. */
  function periodsAt(station) {
    try {
      return store.periodsAt(station, clock() - MAX_AGE_MS);
    } catch (error) {
      if (!isStorageFault(error)) throw error;
      log.warn(explain(Object.assign(error, { file: dbFile })));
      return [];
    }
  }

  /** The periods of the first of these stations that has recent guidance. */
  function nearest(stations) {
    for (const { id, name } of stations) {
      const periods = periodsAt(id);
      if (periods.length > 0) return { station: name, periods };
    }
    return null;
  }

  return { refresh, nearest, close: store.close };
}

import { LRUCache } from 'lru-cache';
import { DAY_MS, HOUR_MS, MINUTE_MS, addDays } from '../../core/dates.js';
import { stormDayOf, stormDayStart } from '../../core/stormDay.js';
import { isRecent } from '../clock.js';
import { timesLacking } from './coverage.js';
import { FILES_EVERY_MS } from './gridFile.js';
import { dayFile, hourFile } from './source.js';
import { dayNumberOf } from './store.js';

/** A file is published some minutes after its time, and a few never are. */
const STEPS_TO_TRY = [0, -1, -2, -3, -4, -5, 1, 2];
/** A file that is this late is asked for once an hour, and not at every poll. */
const LATE_MS = 30 * MINUTE_MS;

/**
 * Builds the storm days that have no file of their own yet from the 60-minute files that lie wholly
 * inside them: one for each hour that is lacking, and the newest.
 */
export function createRunningDay({ clock }, source, heldDays, since) {
  const lateAskedAt = new LRUCache({ max: 1000 });

  async function fetchHour(endsAt) {
    if (isRecent(lateAskedAt.get(endsAt), clock(), HOUR_MS)) return false;
    const isLoaded = await source.fetchFile(hourFile(endsAt));
    if (!isLoaded && clock() - endsAt > LATE_MS) lateAskedAt.set(endsAt, clock());
    return isLoaded;
  }

  /** Fills the start of a `hole` as far as one file can, and gives the time to go on from. */
  async function fillFrom(hole, first, last) {
    const best = Math.min(hole.from + HOUR_MS, last);
    for (const endsAt of STEPS_TO_TRY.map((steps) => best + steps * FILES_EVERY_MS)) {
      const helps = endsAt > hole.from && endsAt - HOUR_MS < hole.to;
      if (helps && endsAt >= first && endsAt <= last && (await fetchHour(endsAt))) return endsAt;
    }
    return best;
  }

  async function fillDay(stormDay) {
    const start = stormDayStart(stormDay);
    const last = Math.min(start + DAY_MS, Math.floor(clock() / FILES_EVERY_MS) * FILES_EVERY_MS);
    for (let reached = start; reached < last;) {
      const spans = heldDays().get(dayNumberOf(stormDay));
      if (spans === null) return;
      const hole = timesLacking(stormDay, spans ?? [], last).find(({ to }) => to > reached);
      if (!hole) return;
      const from = Math.max(hole.from, reached);
      reached = await fillFrom({ ...hole, from }, start + HOUR_MS, last);
    }
  }

  return async function update() {
    const today = stormDayOf(clock());
    const yesterday = addDays(today, -1);
    if (today >= since) await fillDay(today);
    if (yesterday < since || heldDays().get(dayNumberOf(yesterday)) === null) return;
    if (!(await source.fetchFile(dayFile(yesterday)))) await fillDay(yesterday);
  };
}

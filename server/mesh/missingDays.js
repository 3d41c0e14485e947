import { HOUR_MS } from '../../core/dates.js';
import { stormDayStart } from '../../core/stormDay.js';
import { timesLacking } from './coverage.js';
import { FILES_EVERY_MS, STAMP_SLACK_MS } from './gridFile.js';
import { dayFile, hourFile } from './source.js';
import { dayNumberOf, stormDayNumbered } from './store.js';

/** A search takes up to 27 requests, and a source may lack thousands of days. */
const MOST_FRUITLESS_A_ROUND = 20;
const MOST_LISTED_TRIES = 48;

const evenHoursOf = (stormDay) =>
  Array.from({ length: 24 }, (_, hour) => stormDayStart(stormDay) + (hour + 1) * HOUR_MS);

/** Of the hours that end at `stamps`, the one that best fills the start of the first hole it can. */
function bestStamp(stamps, holes) {
  const seconds = FILES_EVERY_MS / 2;
  for (const { from, to } of holes) {
    const helping = stamps.filter((end) => end - seconds >= from && end - HOUR_MS + seconds < to);
    if (helping.length)
      return helping.findLast((end) => end - HOUR_MS < from + seconds) ?? helping[0];
  }
}

/**
 * Makes ended storm days that have no file stamped 12Z: from the files of the even hours, and then
 * from whatever a listing of the bucket shows.
 */
export function createMissingDays(source, heldDays) {
  /** For each day searched, its place in the order of all searches. */
  const searched = new Map();
  let searches = 0;
  let isListingSilent;

  function holesIn(stormDay) {
    const spans = heldDays().get(dayNumberOf(stormDay));
    return spans === null ? [] : timesLacking(stormDay, spans ?? [], Infinity);
  }

  async function fillHours(stormDay, stamps) {
    let left = stamps;
    for (let tries = 0; tries < MOST_LISTED_TRIES; tries += 1) {
      const stamp = bestStamp(left, holesIn(stormDay));
      if (!stamp) return;
      await source.fetchFile(hourFile(stamp));
      left = left.filter((each) => each !== stamp);
    }
  }

  /** The stamps from one file's to another's, or nearly. A listing that fails shows none. */
  async function listed(first, last = first) {
    const stamps = [];
    for (const file of new Set([first, last])) {
      try {
        if (!isListingSilent) stamps.push(...(await source.stampsBeside(file)));
      } catch (error) {
        isListingSilent = error.silent;
      }
    }
    const [from, to] = [first.endsAt - STAMP_SLACK_MS, last.endsAt + STAMP_SLACK_MS];
    return stamps.filter((stamp) => from <= stamp && stamp <= to).sort((a, b) => a - b);
  }

  async function search(stormDay) {
    const hours = evenHoursOf(stormDay);
    await fillHours(stormDay, hours);
    if (holesIn(stormDay).length === 0) return;
    const whole = dayFile(stormDay);
    const offBy = (stamp) => Math.abs(stamp - whole.endsAt);
    const others = (await listed(whole)).filter(offBy).sort((a, b) => offBy(a) - offBy(b));
    for (const endsAt of others) if (await source.fetchFile({ ...whole, endsAt })) return;
    await fillHours(stormDay, await listed(hourFile(hours[0]), hourFile(hours.at(-1))));
  }

  /** Those that have waited longest go first, and of them the ones beside a day that is held. */
  return async function searchAll(days) {
    const held = heldDays();
    const isBesideHeld = (day) => held.has(day - 1) || held.has(day + 1);
    const turnOf = (day) => searched.get(day) ?? -Number(isBesideHeld(day));
    let fruitless = 0;
    isListingSilent = false;
    for (const day of days.toSorted((a, b) => turnOf(a) - turnOf(b))) {
      const stormDay = stormDayNumbered(day);
      if (holesIn(stormDay).length === 0) continue;
      searched.set(day, (searches += 1));
      await search(stormDay);
      if (!heldDays().has(day)) fruitless += 1;
      if (fruitless === MOST_FRUITLESS_A_ROUND) return;
    }
  };
}

import { RINGS_MI } from '../../../core/geo.js';

const [NEAR_MI, MIDDLE_MI, FAR_MI] = RINGS_MI;

/**
 * Gathers the points of a grid of hail into storm days. It is used over and over, because a table
 * by day that outlives the search is several times quicker than a Map and a sort of objects.
 */
export function createRingTally({ days, sizes }) {
  const entryNumbers = new Uint32Array(days.reduce((last, day) => Math.max(last, day), 0) + 1);
  const foundDays = new Uint32Array(entryNumbers.length);
  let entries = [];

  function entryFor(day) {
    if (!entryNumbers[day]) {
      foundDays[entries.length] = day;
      entryNumbers[day] = entries.push({ day, max1: 0, max3: 0, max5: 0, slots: [] });
    }
    return entries[entryNumbers[day] - 1];
  }

  return {
    /** Counts the point in `slot`, which lies `miles` away, if that is within a ring. */
    add(slot, miles) {
      if (miles > FAR_MI) return;
      const entry = entryFor(days[slot]);
      const size = sizes[slot];
      entry.slots.push(slot);
      if (size > entry.max5) entry.max5 = size;
      if (miles <= MIDDLE_MI && size > entry.max3) entry.max3 = size;
      if (miles <= NEAR_MI && size > entry.max1) entry.max1 = size;
    },

    /** The days gathered, newest first, after which the tally is empty again. */
    takeDays() {
      const oldestFirst = foundDays.subarray(0, entries.length).sort();
      const newestFirst = [];
      for (let at = oldestFirst.length - 1; at >= 0; at -= 1) {
        newestFirst.push(entries[entryNumbers[oldestFirst[at]] - 1]);
        entryNumbers[oldestFirst[at]] = 0;
      }
      entries = [];
      return newestFirst;
    },
  };
}

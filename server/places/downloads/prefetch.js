// Counties that nobody waits for yet, but soon will.
import { setImmediate as letRequestsIn } from 'node:timers/promises';

// Five digits alone are a ZIP.
const STARTS_WITH_HOUSE = /^\s*(?!\d{5}\s*$)\d+[a-z]?(\s|$)/i;

export function createPrefetch({ queue, countyLists }) {
  const countyAt = (point) => countyLists.at(point).slice(0, 1);

  return {
    /** The county at the map's center, once a house number is typed. */
    forTyping(text, near, { client }) {
      if (near && STARTS_WITH_HOUSE.test(text)) queue.ask(countyAt(near), { client, ahead: true });
    },

    /** The counties at these points, those with the most of them first. */
    async atPoints(points) {
      const counts = new Map();
      for (const point of points) {
        for (const fips of countyAt(point)) counts.set(fips, (counts.get(fips) ?? 0) + 1);
        await letRequestsIn();
      }
      const counties = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
      queue.ask(counties, { ahead: true });
    },
  };
}

import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { boundsOf } from '../../../core/mercator.js';
import { sidesOf } from '../streets/ranges.js';

const PAGE = 500;
const MOST_COUNTIES = 100;

/**
 * The store finds streets by name. Few counties are ever drawn, so each gets an index by place
 * when it first is, in memory.
 * @returns {(fips: string, box: object) => Promise<number[]>} the ids of streets that may cross it
 */
export function createBoxIndex(store) {
  async function readBoxes(fips) {
    const numbers = [];
    for (let rows, after = 0; (rows = store.pageOfCounty(fips, after, PAGE)).length > 0;) {
      for (const { id, ranges } of rows) {
        const { south, north, west, east } = boundsOf(sidesOf(ranges).flat());
        numbers.push(id, south, north, west, east);
      }
      after = rows.at(-1).id;
      await letRequestsIn();
    }
    return Float64Array.from(numbers);
  }

  const indexes = new LRUCache({
    max: MOST_COUNTIES,
    ignoreFetchAbort: true,
    fetchMethod: (edition, stale, { context: fips }) => readBoxes(fips),
  });

  return async (fips, { south, north, west, east }) => {
    // An import, by this process or another, gives the county's streets new ids.
    const edition = JSON.stringify([store.county(fips), store.pageOfCounty(fips, 0, 1)[0]?.id]);
    const boxes = await indexes.fetch(edition, { context: fips });
    const ids = [];
    for (let at = 0; at < boxes.length; at += 5) {
      const crosses =
        boxes[at + 1] <= north &&
        boxes[at + 2] >= south &&
        boxes[at + 3] <= east &&
        boxes[at + 4] >= west;
      if (crosses) ids.push(boxes[at]);
    }
    return ids;
  };
}

// The held streets as lines with names, for the browser's map.
import { RADIANS, distanceMi } from '../../../core/geo.js';
import { boundsOf, centerOf, overlaps } from '../../../core/mercator.js';
import { addTo } from '../gazetteer/grid.js';
import { SETBACK_DEGREES, sidesOf } from '../streets/ranges.js';
import { createBoxIndex } from './boxIndex.js';
import { centerLines, joinBlocks } from './centerLines.js';

// County outlines are good to about this.
const OUTLINE_MI = 1;

const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** To and from the plane of centerLines. */
function planeAt(center) {
  const across = SETBACK_DEGREES / Math.cos(center.lat * RADIANS);
  return {
    onto: ({ lat, lon }) => ({
      x: (lon - center.lon) / across,
      y: (lat - center.lat) / SETBACK_DEGREES,
    }),
    from: ({ x, y }) => [
      rounded(center.lat + y * SETBACK_DEGREES),
      rounded(center.lon + x * across),
    ],
  };
}

function draw(rows, box) {
  const plane = planeAt(centerOf(box));
  const sides = rows.flatMap(({ name, ranges }) =>
    sidesOf(ranges)
      .filter((side) => overlaps(boundsOf(side), box))
      .map((side) => ({ name, points: side.map(plane.onto) })),
  );
  const byName = new Map();
  for (const { name, points } of centerLines(sides)) addTo(byName, name, points);
  return [...byName].map(([name, blocks]) => ({
    name,
    lines: joinBlocks(blocks).map((line) => line.map(plane.from)),
  }));
}

/**
 * @returns {(box: object, asker: object) => Promise<{ streets: { name: string,
 *   lines: [number, number][][] }[], pending?: true, unchecked?: true }>} the marks are for the
 *   county at the box's center, which is asked for
 */
export function createStreetMap({ store, queue, countyLists }) {
  const idsWithin = createBoxIndex(store);

  return async (box, asker) => {
    const center = centerOf(box);
    const reachMi = distanceMi(center, { lat: box.south, lon: box.west }) + OUTLINE_MI;
    const counties = countyLists.within(center, reachMi);
    const home = counties.slice(0, 1);
    queue.ask(home, asker);
    const marks = queue.marksOf(home);
    const ids = await Promise.all(
      counties.filter(store.county).map((fips) => idsWithin(fips, box)),
    );
    return { streets: draw(store.withIds(ids.flat()), box), ...marks };
  };
}

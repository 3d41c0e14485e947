import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import { polygonsOf } from '../../core/polygons.js';
import { stateOfCounty } from '../../core/states.js';
import { BLOCKS_ACROSS, BLOCK_COUNT, SIDE, columnAt, rowAt } from './grid.js';

/** For each row of blocks that an outline crosses, its westmost and eastmost block. */
function reachByRow(rings) {
  const reach = new Map();
  for (const ring of rings) {
    const cells = ring.map(([lon, lat]) => [rowAt(lat), columnAt(lon)]);
    cells.forEach(([row, column], index) => {
      const [nextRow, nextColumn] = cells[index + 1] ?? cells[0];
      const steps = Math.max(1, Math.abs(nextRow - row));
      for (let step = 0; step < steps; step += 1) {
        const down = Math.floor((row + ((nextRow - row) * step) / steps) / SIDE);
        const across = Math.floor((column + ((nextColumn - column) * step) / steps) / SIDE);
        const [west, east] = reach.get(down) ?? [across, across];
        reach.set(down, [Math.min(west, across), Math.max(east, across)]);
      }
    });
  }
  return reach;
}

function markStates() {
  const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');
  const near = new Uint8Array(BLOCK_COUNT);
  for (const state of atlas.objects.states.geometries.filter(({ id }) => stateOfCounty(id))) {
    const rings = polygonsOf(feature(atlas, state).geometry).flat();
    for (const [down, [west, east]] of reachByRow(rings)) {
      for (const start of [down - 1, down, down + 1].map((each) => each * BLOCKS_ACROSS)) {
        near.fill(1, start + west - 1, start + east + 2);
      }
    }
  }
  return near;
}

let marked;

/** A 1 for each block that is in the lower 48 or DC, or next to one that is. */
export const statesBlocks = () => (marked ??= markStates());

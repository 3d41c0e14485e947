// Writes the browser map's land and borders: those of the covered states alone, already projected.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { merge, mesh } from 'topojson-client';
import { worldPixels, worldX, worldY } from '../core/mercator.js';
import { STATES } from '../core/states.js';
import { APP } from './run.js';

/** A pixel is then about 120 m, which is finer than the source. */
const ZOOM = 10;

const atlas = createRequire(import.meta.url)('us-atlas/counties-10m.json');
const stateOf = ({ id }) => id.slice(0, 2);
const covered = (collection) => ({
  ...collection,
  geometries: collection.geometries.filter((shape) =>
    STATES.some(({ fips }) => fips === stateOf(shape)),
  ),
});

/** A line as `[x, y, dx, dy, …]` in pixels. Small steps compress well. */
function stepsOf(line) {
  const pixels = line
    .flatMap(([lon, lat]) => [worldX(lon), worldY(lat)])
    .map((share) => Math.round(share * worldPixels(ZOOM)));
  return pixels.map((pixel, index) => pixel - (pixels[index - 2] ?? 0));
}

const [states, counties] = [atlas.objects.states, atlas.objects.counties].map(covered);
const isWithinState = (a, b) => a !== b && stateOf(a) === stateOf(b);
const outlines = {
  zoom: ZOOM,
  land: merge(atlas, states.geometries).coordinates.flat().map(stepsOf),
  county: mesh(atlas, counties, isWithinState).coordinates.map(stepsOf),
  state: mesh(atlas, states, (a, b) => a !== b).coordinates.map(stepsOf),
};
writeFileSync(join(APP, 'assets/outlines.json'), `${JSON.stringify(outlines)}\n`);

// Writes the app's outlines, of the covered states alone: the states as TopoJSON, and for the
// browser's map the county lines, already projected.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { mesh } from 'topojson-client';
import { pixelsOfLine } from '../core/mercator.js';
import { STATES } from '../core/states.js';
import { APP } from './run.js';

/** A pixel is then about 240 m, which is finer than the source's steps from east to west. */
const ZOOM = 9;

const atlasOf = (name) => createRequire(import.meta.url)(`us-atlas/${name}-10m.json`);
const stateOf = ({ id }) => id.slice(0, 2);
const covered = (collection) => ({
  ...collection,
  geometries: collection.geometries.filter((shape) =>
    STATES.some(({ fips }) => fips === stateOf(shape)),
  ),
});

function states() {
  const { type, transform, objects, arcs } = atlasOf('states');
  const shapes = covered(objects.states);
  // TopoJSON gives an arc that is followed backwards as the complement of its index.
  const used = new Set(shapes.geometries.flatMap((shape) => shape.arcs.flat(2)));
  const isUsed = (index) => used.has(index) || used.has(~index);
  return {
    type,
    transform,
    objects: { states: shapes },
    arcs: arcs.map((arc, index) => (isUsed(index) ? arc : [])),
  };
}

/** A line as `[x, y, dx, dy, …]` in pixels. Small steps compress well. */
function stepsOf(line) {
  const pixels = pixelsOfLine(line, ZOOM);
  return pixels.map((pixel, index) => pixel - (pixels[index - 2] ?? 0));
}

function countyLines() {
  const atlas = atlasOf('counties');
  const isWithinState = (a, b) => a !== b && stateOf(a) === stateOf(b);
  const { coordinates } = mesh(atlas, covered(atlas.objects.counties), isWithinState);
  return { zoom: ZOOM, lines: coordinates.map(stepsOf) };
}

for (const [name, draw] of Object.entries({ states, countyLines })) {
  writeFileSync(join(APP, `assets/${name}.json`), `${JSON.stringify(draw())}\n`);
}

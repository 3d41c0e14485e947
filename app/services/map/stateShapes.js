// The states' outlines travel with the app, so that it knows the state at a point with no signal.
import { feature, merge, mesh } from 'topojson-client';
import { distanceMi } from '../../../core/geo.js';
import { boundsOf } from '../../../core/mercator.js';
import { polygonsContain, polygonsOf } from '../../../core/polygons.js';
import { STATES, STATE_BY_CODE } from '../../../core/states.js';
import atlas from '../../assets/states.json';

const shapeOf = (code) =>
  atlas.objects.states.geometries.find(({ id }) => id === STATE_BY_CODE.get(code).fips);

/** The polygons of some states, with the borders between them left out. */
export const outlineOf = (codes) => merge(atlas, codes.map(shapeOf)).coordinates;

/** The lines between states. */
export const stateBorders = () => mesh(atlas, atlas.objects.states, (a, b) => a !== b).coordinates;

const cornersOf = (polygons) => polygons.flat(2).map(([lon, lat]) => ({ lat, lon }));

export const boundsOfStates = (codes) => boundsOf(cornersOf(outlineOf(codes)));

let outlines;
const everyOutline = () =>
  (outlines ??= STATES.map(({ code }) => [
    code,
    polygonsOf(feature(atlas, shapeOf(code)).geometry),
  ]));

/** The code of the state that holds `point`, or undefined. */
export const stateAt = (point) =>
  everyOutline().find(([, polygons]) => polygonsContain(polygons, point))?.[0];

/** As `stateAt`, but the outlines leave out many a beach and key, so it always finds one. */
export function nearestState(point) {
  const milesTo = (polygons) =>
    Math.min(...cornersOf(polygons).map((corner) => distanceMi(corner, point)));
  return (
    stateAt(point) ??
    everyOutline()
      .map(([code, polygons]) => ({ code, miles: milesTo(polygons) }))
      .sort((a, b) => a.miles - b.miles)[0].code
  );
}

import { feature } from 'topojson-client';
import { MILES_PER_DEGREE, RADIANS } from '../../../core/geo.js';
import { polygonsContain, polygonsOf } from '../../../core/polygons.js';
import { stateOfCounty } from '../../../core/states.js';
import { loadOnce } from './sources.js';

/** How far an outline may be from the true line. */
export const OUTLINE_ERROR_MI = 1;

/** Connecticut's ZIPs and streets go by these. The outlines and the weather go by its old counties. */
export const isPlanningRegion = (fips) => fips.startsWith('091');

function toCounty({ id, properties, geometry }) {
  const polygons = polygonsOf(geometry);
  const corners = polygons.flat(2);
  const lons = corners.map(([lon]) => lon);
  const lats = corners.map(([, lat]) => lat);
  return {
    fips: id,
    name: properties.name,
    state: stateOfCounty(id),
    // As text, the outlines take a fifth of the memory, and few are ever read.
    outline: JSON.stringify(polygons, (key, value) => (value.toFixed ? +value.toFixed(4) : value)),
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lons),
    east: Math.max(...lons),
  };
}

function milesToOutline(polygons, { lat, lon }) {
  const squeeze = Math.cos(lat * RADIANS);
  let least = Infinity;
  for (const ring of polygons.flat()) {
    for (let at = 1; at < ring.length; at += 1) {
      const x = (ring[at][0] - lon) * squeeze;
      const y = ring[at][1] - lat;
      const runX = (ring[at - 1][0] - ring[at][0]) * squeeze;
      const runY = ring[at - 1][1] - ring[at][1];
      const along = -(x * runX + y * runY) / (runX * runX + runY * runY) || 0;
      const share = Math.min(1, Math.max(0, along));
      least = Math.min(least, Math.hypot(x + share * runX, y + share * runY));
    }
  }
  return least * MILES_PER_DEGREE;
}

function milesTo({ outline }, point) {
  const polygons = JSON.parse(outline);
  return polygonsContain(polygons, point) ? 0 : milesToOutline(polygons, point);
}

/** The counties of the lower 48 and DC, with rough outlines. */
export function readCounties() {
  const atlas = loadOnce('us-atlas/counties-10m.json');
  return atlas.objects.counties.geometries
    .filter(({ id }) => stateOfCounty(id))
    .map((geometry) => toCounty(feature(atlas, geometry)));
}

const bandsByList = new WeakMap();

/** The counties that reach between two whole degrees of latitude: far fewer to look through. */
function countiesInBand(counties, low, high) {
  if (!bandsByList.has(counties)) bandsByList.set(counties, new Map());
  const bands = bandsByList.get(counties);
  const key = `${low} ${high}`;
  if (!bands.has(key)) {
    bands.set(
      key,
      counties.filter(({ south, north }) => north >= low && south <= high),
    );
  }
  return bands.get(key);
}

/** The counties that come within `miles` of a point, its own first. */
export function countiesAround(counties, point, miles) {
  const { lat, lon } = point;
  const height = miles / MILES_PER_DEGREE;
  const width = height / Math.cos(lat * RADIANS);
  return countiesInBand(counties, Math.floor(lat - height), Math.ceil(lat + height))
    .filter(({ south, north }) => lat > south - height && lat < north + height)
    .filter(({ west, east }) => lon > west - width && lon < east + width)
    .map((county) => ({ county, away: milesTo(county, point) }))
    .filter(({ away }) => away <= miles)
    .sort((a, b) => a.away - b.away)
    .map(({ county }) => county);
}

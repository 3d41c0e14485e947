// Polygons are GeoJSON coordinates: an outer ring, then its holes, each a list of [lon, lat].

function crossesOddly(ring, lat, lon) {
  let odd = false;
  for (let at = 0, before = ring.length - 1; at < ring.length; before = at++) {
    const [lonA, latA] = ring[at];
    const [lonB, latB] = ring[before];
    if (latA > lat !== latB > lat && lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA)) {
      odd = !odd;
    }
  }
  return odd;
}

export const polygonsContain = (polygons, { lat, lon }) =>
  polygons.some((rings) => rings.filter((ring) => crossesOddly(ring, lat, lon)).length % 2 === 1);

/** The polygons of a GeoJSON geometry; none for any other kind. */
export function polygonsOf(geometry) {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
}

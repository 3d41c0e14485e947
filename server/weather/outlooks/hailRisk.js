import { RADIANS, haversineMi } from '../../../core/geo.js';
import { HAIL_RISK_RADIUS_MI } from '../../../core/outlook.js';
import { polygonsContain } from '../../../core/polygons.js';

// The nearest spot is found on a flat map scaled for the point, then measured on the globe.
function milesToEdge({ lat, lon }, [lonA, latA], [lonB, latB]) {
  const squeeze = Math.cos(lat * RADIANS);
  const east = (lonB - lonA) * squeeze;
  const north = latB - latA;
  const along = ((lon - lonA) * squeeze * east + (lat - latA) * north) / (east ** 2 + north ** 2);
  const share = Math.min(1, Math.max(0, along || 0));
  return haversineMi(lat, lon, latA + share * north, lonA + share * (lonB - lonA));
}

const passesNear = (ring, point) =>
  ring.some((corner, at) => milesToEdge(point, ring.at(at - 1), corner) <= HAIL_RISK_RADIUS_MI);

const comesNear = (polygons, point) =>
  polygonsContain(polygons, point) || polygons.flat().some((ring) => passesNear(ring, point));

/** The percent of the highest contour that covers any spot within 25 miles; 0 if none does. */
export const hailRiskNear = ({ areas }, point) =>
  areas.findLast(({ polygons }) => comesNear(polygons, point))?.probability ?? 0;

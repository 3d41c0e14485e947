export const KM_PER_MILE = 1.609344;
export const EARTH_RADIUS_MI = 6371.0088 / KM_PER_MILE;
export const RADIANS = Math.PI / 180;
export const MILES_PER_DEGREE = EARTH_RADIUS_MI * RADIANS;

/** Inclusive, and each holds the ones inside it. */
export const RINGS_MI = [1, 3, 5];

/** A box around the lower 48 and DC. It also holds sea and parts of Canada and Mexico. */
export const COVERAGE_BOX = { south: 24.3, north: 49.5, west: -125, east: -66.8 };
export const COVERAGE_CENTRE = { lat: 39.8283, lon: -98.5795 };

export const isInCoverageBox = ({ lat, lon }) =>
  lat >= COVERAGE_BOX.south &&
  lat <= COVERAGE_BOX.north &&
  lon >= COVERAGE_BOX.west &&
  lon <= COVERAGE_BOX.east;

/** Great-circle miles by the haversine formula. Takes bare numbers for use over typed arrays. */
export function haversineMi(fromLat, fromLon, toLat, toLon) {
  const halfLat = Math.sin(((toLat - fromLat) * RADIANS) / 2);
  const halfLon = Math.sin(((toLon - fromLon) * RADIANS) / 2);
  const squared =
    halfLat * halfLat + Math.cos(fromLat * RADIANS) * Math.cos(toLat * RADIANS) * halfLon * halfLon;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.sqrt(squared));
}

export const distanceMi = (from, to) => haversineMi(from.lat, from.lon, to.lat, to.lon);

/** Degrees clockwise from north, 0 to 360, in which `to` lies as seen from `from`. */
export function bearingDeg(from, to) {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lonStep = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export const compassPoint = (bearing) => COMPASS_POINTS[Math.round(bearing / 45) % 8];

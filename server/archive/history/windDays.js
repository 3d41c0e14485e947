import { RINGS_MI } from '../../../core/geo.js';
import { jsonObject } from '../../jsonText.js';
import { pointsWithin } from './grid.js';
import { nearestFirst, sightingOf, stormDayAt } from './sightings.js';
import { TRACK_STEP_MI, nearestOnTrack } from './tracks.js';

const REACH_MI = RINGS_MI.at(-1);

/** A track has many points in its grid, and may come a little nearer than any of them. */
function candidatesAround(layers, point, isWanted) {
  const found = layers
    .flatMap(({ wind, tornado }) => [
      ...pointsWithin(wind, point, REACH_MI),
      ...pointsWithin(tornado, point, REACH_MI + TRACK_STEP_MI),
    ])
    .filter(({ grid, slot }) => isWanted(grid.days[slot]));
  return new Map(found.map(({ grid, slot }) => [grid.rowIds[slot], grid.days[slot]]));
}

function windSightingOf([record, type, mph, lat, lon, windBasis, rating, endLat, endLon], point) {
  const start = { lat, lon };
  const spot = endLat === null ? start : nearestOnTrack(point, start, { lat: endLat, lon: endLon });
  const { fields } = sightingOf(record, point, spot);
  return {
    record,
    type,
    mph,
    fields: Object.assign(fields, { windBasis, rating, endLat, endLon }),
  };
}

function dayOf([day, sightings]) {
  const tornadoMiles = sightings
    .filter(({ type }) => type === 'tornado')
    .map(({ fields }) => fields.distanceMi);
  return jsonObject({
    stormDay: stormDayAt(day),
    maxWindMph: sightings.reduce((most, { mph }) => Math.max(most, mph), 0) || null,
    nearestTornadoMi: tornadoMiles.length ? Math.min(...tornadoMiles) : null,
    reports: nearestFirst(sightings),
  });
}

/** The storm days with a wind report or a tornado's track within 5 miles, newest first. */
export function windDays({ layers, detailsOf }, point, isWanted) {
  const dayByRowId = candidatesAround(layers, point, isWanted);
  const details = detailsOf([...dayByRowId.keys()]);
  const days = new Map();
  [...dayByRowId.values()].forEach((day, at) => {
    const sighting = windSightingOf(details[at], point);
    if (sighting.fields.distanceMi > REACH_MI) return;
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(sighting);
  });
  return [...days].sort(([a], [b]) => b - a).map(dayOf);
}

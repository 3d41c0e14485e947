import { RINGS_MI } from '../../../core/geo.js';
import { jsonObject } from '../../jsonText.js';
import { pointsWithin } from './grid.js';
import { nearestFirst, sightingOf, stormDayAt } from './sightings.js';
import { TRACK_STEP_MI, nearestOnTrack } from './tracks.js';

const REACH_MI = RINGS_MI.at(-1);

/** The reports of a grid that are within reach, found among its points within `searchMi`. */
function sightingsIn(grid, detailsOf, point, searchMi) {
  // A track has many points in its grid.
  const slotByRowId = new Map();
  for (const { slot } of pointsWithin(grid, point, searchMi)) {
    slotByRowId.set(grid.rowIds[slot], slot);
  }
  const slots = [...slotByRowId.values()];
  return detailsOf([...slotByRowId.keys()])
    .map(([record, lat, lon, windBasis, rating, endLat, endLon], at) => {
      const [start, end] = [
        { lat, lon },
        { lat: endLat, lon: endLon },
      ];
      const spot = endLat === null ? start : nearestOnTrack(point, start, end);
      const sighting = sightingOf(record, point, spot);
      Object.assign(sighting.fields, { windBasis, rating, endLat, endLon });
      return { sighting, day: grid.days[slots[at]], mph: grid.magnitudes[slots[at]] };
    })
    .filter(({ sighting }) => sighting.fields.distanceMi <= REACH_MI);
}

/** The storm days with a wind report or a tornado's track within 5 miles, newest first. */
export function windDays({ grids: { wind, tornado }, detailsOf }, point) {
  const days = new Map();
  function addTo(day, sighting) {
    if (!days.has(day)) days.set(day, { day, mph: 0, tornadoMi: null, sightings: [] });
    days.get(day).sightings.push(sighting);
    return days.get(day);
  }
  for (const { day, sighting, mph } of sightingsIn(wind, detailsOf, point, REACH_MI)) {
    const totals = addTo(day, sighting);
    totals.mph = Math.max(totals.mph, mph);
  }
  const searchMi = REACH_MI + TRACK_STEP_MI;
  for (const { day, sighting } of sightingsIn(tornado, detailsOf, point, searchMi)) {
    const totals = addTo(day, sighting);
    totals.tornadoMi = Math.min(totals.tornadoMi ?? Infinity, sighting.fields.distanceMi);
  }
  return [...days.values()]
    .sort((a, b) => b.day - a.day)
    .map(({ day, mph, tornadoMi, sightings }) =>
      jsonObject({
        stormDay: stormDayAt(day),
        maxWindMph: mph || null,
        nearestTornadoMi: tornadoMi,
        reports: nearestFirst(sightings),
      }),
    );
}

// Each storm day's served reports are also kept as packed points, from which the request thread
// makes its grids in milliseconds. A change to the archive rewrites only the days that it touches.
import { REPORT_TYPES } from '../../../core/reportTypes.js';
import { buildGrid } from '../history/grid.js';
import { createRingSearch } from '../history/hailRings.js';
import { pointsAlong } from '../history/tracks.js';

export function storeDayPoints(db, stormDays) {
  const served = db.prepare(`
    SELECT type, preliminary, row_id, lat, lon, coalesce(size_in, wind_mph, 0), end_lat, end_lon
    FROM reports WHERE storm_day = ? AND served`);
  const forget = db.prepare('DELETE FROM day_points WHERE storm_day = ?');
  const store = db.prepare('INSERT INTO day_points VALUES (?, ?, ?, ?)');
  for (const stormDay of stormDays) {
    const rows = served.raw().all(stormDay);
    const byType = { hail: [], wind: [], tornado: [] };
    for (const [type, , rowId, lat, lon, magnitude, endLat, endLon] of rows) {
      const start = { lat, lon };
      const spots = endLat === null ? [start] : pointsAlong(start, { lat: endLat, lon: endLon });
      for (const spot of spots) byType[type].push(rowId, spot.lat, spot.lon, magnitude);
    }
    forget.run(stormDay);
    for (const [type, points] of Object.entries(byType)) {
      if (!points.length) continue;
      const [[, preliminary]] = rows;
      store.run(stormDay, type, preliminary, Buffer.from(Float64Array.from(points).buffer));
    }
  }
}

/** A migration leaves the points for this to make, so that it need not know their layout. */
export function storeMissingDayPoints(db) {
  const missing = db
    .prepare('SELECT storm_day FROM storm_days EXCEPT SELECT storm_day FROM day_points')
    .pluck();
  if (missing.get()) db.transaction(() => storeDayPoints(db, missing.all())).immediate();
}

export function readGrids(db) {
  const select = db.prepare(`
    SELECT type, preliminary, unixepoch(storm_day) / 86400 AS day, points FROM day_points`);
  const days = select.all();
  for (const each of days) {
    const { buffer, byteOffset, length } = each.points;
    each.points = new Float64Array(buffer, byteOffset, length / Float64Array.BYTES_PER_ELEMENT);
  }
  const grids = Object.fromEntries(
    REPORT_TYPES.map((type) => [type, buildGrid(days.filter((each) => each.type === type))]),
  );
  return {
    grids,
    hailRingsAround: createRingSearch(grids.hail),
    preliminaryDays: new Set(days.filter(({ preliminary }) => preliminary).map(({ day }) => day)),
  };
}

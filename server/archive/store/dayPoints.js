// Each storm day's served reports are also kept as packed points, from which the request thread
// makes its grids. A change to the archive rewrites only the days that it touches.
import { REPORT_TYPES } from '../../../core/reportTypes.js';
import { buildGrid } from '../history/grid.js';
import { createRingSearch } from '../history/hailRings.js';
import { pointsAlong } from '../history/tracks.js';

export function storeDayPoints(db, stormDays) {
  const served = db.prepare(`
    SELECT type, preliminary, row_id, lat, lon, coalesce(size_in, 0), end_lat, end_lon
    FROM reports WHERE storm_day = ? AND served`);
  const forget = db.prepare('DELETE FROM day_points WHERE storm_day = ?');
  const store = db.prepare(
    'INSERT INTO day_points (storm_day, type, preliminary, points) VALUES (?, ?, ?, ?)',
  );
  for (const stormDay of stormDays) {
    const rows = served.raw().all(stormDay);
    const byType = { hail: [], wind: [], tornado: [] };
    for (const [type, , rowId, lat, lon, sizeIn, endLat, endLon] of rows) {
      const start = { lat, lon };
      const spots = endLat === null ? [start] : pointsAlong(start, { lat: endLat, lon: endLon });
      for (const spot of spots) byType[type].push(rowId, spot.lat, spot.lon, sizeIn);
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

function readLayer(db, preliminary) {
  const select = db.prepare(`
    SELECT type, unixepoch(storm_day) / 86400 AS day, points FROM day_points WHERE preliminary = ?`);
  const days = select.all(Number(preliminary));
  for (const each of days) {
    const { buffer, byteOffset, length } = each.points;
    each.points = new Float64Array(buffer, byteOffset, length / Float64Array.BYTES_PER_ELEMENT);
  }
  const grids = Object.fromEntries(
    REPORT_TYPES.map((type) => [type, buildGrid(days.filter((each) => each.type === type))]),
  );
  return { preliminary, ...grids, hailRingsAround: createRingSearch(grids.hail) };
}

/**
 * A layer is a grid for each type of report. Final and preliminary days have one each, so that the
 * feed's news, every few minutes, costs a request only the making of the small one.
 * @param {object[]} [held] the layers that this gave last, which are kept where they still hold
 */
export function readLayers(db, held = []) {
  const select = db.prepare('SELECT count(*), max(rowid) FROM day_points WHERE preliminary = ?');
  return [true, false].map((preliminary, at) => {
    const state = select.raw().get(Number(preliminary)).join();
    return held[at]?.state === state ? held[at] : { state, ...readLayer(db, preliminary) };
  });
}

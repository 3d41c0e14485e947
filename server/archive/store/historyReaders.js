import { MILES_PER_DEGREE } from '../../../core/geo.js';
import { NEAREST_HAIL_MI } from '../history/dayAround.js';

const BY_ROW_ID = 'FROM json_each(?) AS ids CROSS JOIN reports ON row_id = ids.value';
const WITH_REPORTER = `rtrim(record, '}') || ',"reporter":' || json_quote(reporter) || '}'`;

const inOrderOfIds = (select) => (ids) => select.all(JSON.stringify(ids));

/** The stored JSON of the reports with these row ids, in the same order. */
export const recordReader = (db) => inOrderOfIds(db.prepare(`SELECT record ${BY_ROW_ID}`).pluck());

/** What a history reads from the file at each request, and so need not hold in memory. */
export function historyReaders(db) {
  const records = db.prepare(`SELECT ${WITH_REPORTER} ${BY_ROW_ID}`);
  const details = db.prepare(`
    SELECT ${WITH_REPORTER}, reports.type, wind_mph, lat, lon, wind_basis, rating, end_lat, end_lon
    ${BY_ROW_ID}`);
  const summaries = db.prepare(
    'SELECT text FROM json_each(?) AS ids CROSS JOIN summaries ON summary_id = ids.value',
  );
  // A tornado's track can come near from a start that is far away.
  const near = db.prepare(`
    SELECT row_id AS rowId, type = 'hail' AS isHail, size_in AS sizeIn, summary_id AS summaryId,
      lat, lon, end_lat AS endLat, end_lon AS endLon
    FROM reports WHERE storm_day = :stormDay AND served
      AND (type = 'tornado'
        OR max(abs(lat - :lat), abs(lon - :lon) * cos(radians(:lat + :degrees))) <= :degrees)`);
  const degrees = (NEAREST_HAIL_MI + 1) / MILES_PER_DEGREE;
  return {
    recordsOf: inOrderOfIds(records.pluck()),
    detailsOf: inOrderOfIds(details.raw()),
    summariesOf: inOrderOfIds(summaries.pluck()),
    reportsNear: ({ lat, lon }, stormDay) => near.all({ lat, lon, stormDay, degrees }),
  };
}

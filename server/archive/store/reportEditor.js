import { clockInState } from '../../../core/localTime.js';
import { stormDayOf } from '../../../core/stormDay.js';
import { summaryKeeper } from './summaries.js';

const SEARCHED = 'id, preliminary, storm_day, time, type, state, size_in, wind_mph, lat, lon';
/** From the columns that a file need not have. */
const DETAILS = 'wind_basis, rating, end_lat, end_lon, reporter, summary_id';
const COLUMNS = `${SEARCHED}, record, lacks_track, ${DETAILS}`;

/** A report as it is served: the StormReport of the API. */
function recordOf(report) {
  const { date, label } = clockInState(report.time, report.state);
  return JSON.stringify({
    id: report.id,
    type: report.type,
    occurredAtUtc: new Date(report.time).toISOString(),
    stormDay: report.stormDay,
    localDate: date,
    localTimeLabel: label,
    sizeIn: report.sizeIn,
    windMph: report.windMph,
    lat: report.lat,
    lon: report.lon,
    county: report.county,
    state: report.state,
    comment: report.comment,
    source: report.source,
    preliminary: report.preliminary,
    recordNumber: report.recordNumber,
  });
}

function inStoringOrder(reports) {
  for (const report of reports) report.stormDay ??= stormDayOf(report.time);
  return reports.sort((a, b) => a.time - b.time);
}

/** Does ahead of the transaction what needs no database. It more than doubles the memory held. */
export function prepareForStore(reports) {
  for (const report of inStoringOrder(reports)) report.record = recordOf(report);
}

/** Changes reports, and notes the storm days on which anything differs. */
export function reportEditor(db, changedDays) {
  const erase = db.prepare('DELETE FROM reports WHERE id = ? RETURNING storm_day').pluck();
  const heldAs = db
    .prepare(`SELECT record, lacks_track, ${DETAILS} FROM reports WHERE id = ? AND type = ?`)
    .raw();
  const insertIfNew = db.prepare(`
    INSERT INTO reports (served, ${COLUMNS}) VALUES (1, ${COLUMNS.replace(/\w+/g, '?')})
    ON CONFLICT (id) DO NOTHING`);
  const summaryIdOf = summaryKeeper(db);

  function store(report, { keepsDetails }) {
    const { id, preliminary, stormDay, time, type, state, sizeIn, windMph, lat, lon } = report;
    const { windBasis, rating, endLat, endLon, reporter } = report;
    const searched = [id, +preliminary, stormDay, time, type, state, sizeIn, windMph, lat, lon];
    const record = report.record ?? recordOf(report);
    const lacksTrack = report.lacksTrack ? 1 : 0;
    const details = [windBasis, rating, endLat, endLon, reporter, summaryIdOf(report)];
    if (!insertIfNew.run(...searched, record, lacksTrack, ...details).changes) {
      const held = heldAs.get(id, type) ?? [];
      const [, lackedTrack = 1, ...kept] = keepsDetails ? held : [];
      const fullest = details.map((value, at) => value ?? kept[at] ?? null);
      const served = [record, lacksTrack && lackedTrack, ...fullest];
      if (served.every((value, at) => value === held[at])) return;
      remove([id]);
      insertIfNew.run(...searched, ...served);
    }
    changedDays.add(stormDay);
  }

  function remove(ids) {
    for (const stormDay of ids.flatMap((id) => erase.all(id))) changedDays.add(stormDay);
  }

  return {
    remove,

    /** Adds or updates. A detail that is held stays where the new report has none. */
    add(reports) {
      for (const report of inStoringOrder(reports)) store(report, { keepsDetails: true });
    },

    replace(heldIds, reports) {
      const kept = new Set(reports.map(({ id }) => id));
      remove(heldIds.filter((id) => !kept.has(id)));
      for (const report of inStoringOrder(reports)) store(report, { keepsDetails: false });
    },
  };
}

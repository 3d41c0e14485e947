import { eachMiddle } from './ranges.js';

// A ZIP as one row: a row for each street costs several times as much to hand to JavaScript.
const ALL_RANGES = "CAST(group_concat(ranges, '') AS BLOB)";

/** The store's readers of every address range in a ZIP. */
export function wholeZipReaders(db) {
  const bare = db.prepare(`SELECT ${ALL_RANGES} FROM streets WHERE zip = ?`).pluck();
  const withNames = db
    .prepare(
      `SELECT json_group_array(name), json_group_array(series), json_group_array(length(ranges)),
       ${ALL_RANGES} FROM streets WHERE zip = ?`,
    )
    .raw();
  const version = db
    .prepare("SELECT data_version || ' ' || total_changes() FROM pragma_data_version")
    .pluck();

  return {
    /** Changes whenever this connection or another has written. */
    version: () => version.get(),

    /** `visit(lat, lon)` for each range's middle. */
    eachRangeOfZip(code, visit) {
      const bytes = bare.get(Number(code));
      if (bytes) eachMiddle(bytes, visit);
    },

    /** `visit(lat, lon, from, to, name, series)`, with the range's first and last house numbers. */
    eachNamedRangeOfZip(code, visit) {
      const row = withNames.get(Number(code));
      const bytes = row.pop();
      if (!bytes) return;
      const [names, series, lengths] = row.map((list) => JSON.parse(list));
      let street = 0;
      let streetEnd = lengths[0];
      eachMiddle(bytes, (lat, lon, from, to, offset) => {
        while (offset >= streetEnd) streetEnd += lengths[++street];
        visit(lat, lon, from, to, names[street], series[street]);
      });
    },
  };
}

import * as v from 'valibot';

export const DAY = v.pipe(v.string(), v.isoDate());
export const FIGURE = v.nullable(v.number());
export const RANGES = v.array(v.object({ from: DAY, to: DAY }));

export const COVERAGE = v.object({
  finalThrough: v.nullable(DAY),
  preliminaryThrough: v.nullable(DAY),
  gaps: RANGES,
  sample: v.boolean(),
});

const NEEDED = {
  id: v.string(),
  type: v.string(),
  occurredAtUtc: v.string(),
  stormDay: DAY,
  localDate: DAY,
  localTimeLabel: v.string(),
  sizeIn: FIGURE,
  windMph: FIGURE,
  lat: v.number(),
  lon: v.number(),
  county: v.string(),
  state: v.string(),
  comment: v.string(),
  source: v.string(),
  preliminary: v.boolean(),
  recordNumber: v.nullable(v.string()),
};

/** The order of a report's values in version 1 of a record, which did not name them. */
export const VERSION_1_FIELDS = Object.freeze(Object.keys(NEEDED));

// A report is stored as a list of its values, which halves its size. The record names them once,
// in `fields`, so that it still opens when reports gain a field.

export function fieldsOf(reports) {
  const names = new Set();
  for (const report of reports) for (const name in report) names.add(name);
  return [...names];
}

export const packerOf = (fields) => (report) => fields.map((name) => report[name] ?? null);

export const unpackerOf = (fields) => (values) =>
  Object.fromEntries(fields.map((name, at) => [name, values[at]]));

/** Whether `rows` hold every field that a report needs, and `moreNeeded`, undamaged. */
export function areWholeReports(fields, rows, moreNeeded) {
  return Object.entries({ ...NEEDED, ...moreNeeded }).every(([name, schema]) => {
    const at = fields.indexOf(name);
    return rows.every((values) => v.is(schema, values?.[at]));
  });
}

import * as v from 'valibot';

export const DAY = v.pipe(v.string(), v.isoDate());
const figure = v.nullable(v.number());

export const COVERAGE = v.object({
  finalThrough: v.nullable(DAY),
  preliminaryThrough: v.nullable(DAY),
  gaps: v.array(v.object({ from: DAY, to: DAY })),
  sample: v.boolean(),
});

const REPORT_FIELDS = {
  id: v.string(),
  type: v.string(),
  occurredAtUtc: v.string(),
  stormDay: DAY,
  localDate: DAY,
  localTimeLabel: v.string(),
  sizeIn: figure,
  windMph: figure,
  lat: v.number(),
  lon: v.number(),
  county: v.string(),
  state: v.string(),
  comment: v.string(),
  source: v.string(),
  preliminary: v.boolean(),
  recordNumber: v.nullable(v.string()),
};

/** A report is stored as a list of its values, which halves its size. */
export function reportPacking(moreFields) {
  const fields = { ...REPORT_FIELDS, ...moreFields };
  const names = Object.keys(fields);
  return {
    schema: v.tuple(Object.values(fields)),
    pack: (report) => names.map((name) => report[name]),
    unpack: (values) => Object.fromEntries(names.map((name, at) => [name, values[at]])),
  };
}

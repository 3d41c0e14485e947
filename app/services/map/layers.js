import * as v from 'valibot';
import { OUTLOOK_DAYS } from '../../../core/outlook.js';
import { defineRecord } from '../records';

export const MAP_STYLE_TITLES = { standard: 'Standard', satellite: 'Satellite', hybrid: 'Hybrid' };
export const MAP_STYLES = Object.keys(MAP_STYLE_TITLES);

const outlookOf = ([kind, days]) =>
  v.object({
    kind: v.literal(kind),
    day: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(days)),
  });

export const layersRecord = defineRecord({
  name: 'layers',
  title: 'map layers',
  schema: v.object({
    mapStyle: v.picklist(MAP_STYLES),
    outlook: v.nullable(v.union(Object.entries(OUTLOOK_DAYS).map(outlookOf))),
    radar: v.boolean(),
    swath: v.optional(v.boolean()),
  }),
  initial: { mapStyle: 'standard', outlook: null, radar: false },
});

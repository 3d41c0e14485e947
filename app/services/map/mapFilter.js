import * as v from 'valibot';
import { isDate } from '../../../core/dates.js';
import { FIRST_FILTER, MIN_SIZES_IN, RECENT_DAYS } from '../../../core/map/filter.js';
import { REPORT_TYPES } from '../../../core/reportTypes.js';
import { STATE_BY_CODE } from '../../../core/states.js';
import { defineRecord } from '../records';

const day = v.pipe(v.string(), v.check(isDate));

/** A Filter (core/map/filter.js). */
export const filterRecord = defineRecord({
  name: 'filter',
  title: 'map filter',
  schema: v.object({
    states: v.array(v.picklist([...STATE_BY_CODE.keys()])),
    period: v.variant('preset', [
      v.object({ preset: v.literal('recent'), days: v.picklist(RECENT_DAYS) }),
      v.object({ preset: v.literal('season'), year: v.number() }),
      v.object({ preset: v.literal('custom'), from: day, to: day }),
    ]),
    // Salvaged item by item it could end up empty, and show nothing.
    types: v.union([v.pipe(v.array(v.picklist(REPORT_TYPES)), v.nonEmpty())]),
    minSizeIn: v.picklist(MIN_SIZES_IN),
    singleDay: v.nullable(day),
  }),
  initial: FIRST_FILTER,
});

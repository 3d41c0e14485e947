import * as v from 'valibot';
import { PRECISION_WORDS } from '../../core/place.js';
import { defineRecord } from './records';

const point = {
  label: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

/** SearchEntry (core/recents.js), newest first. */
export const recentsRecord = defineRecord({
  name: 'recents',
  title: 'recent searches',
  schema: v.array(
    v.object({
      ...point,
      id: v.string(),
      searchedAt: v.string(),
      precision: v.picklist(Object.keys(PRECISION_WORDS)),
      typed: v.optional(v.string()),
      accuracyM: v.nullish(v.number()),
      house: v.optional(v.object({ ...point, reachMi: v.number() })),
    }),
  ),
  initial: [],
});

import * as v from 'valibot';
import { UNUSED_QUOTA } from '../../../core/search/quota.js';
import { defineRecord } from '../records';

export const quotaRecord = defineRecord({
  name: 'quota',
  title: 'count of lookups',
  schema: v.object({
    localDate: v.pipe(v.string(), v.isoDate()),
    used: v.pipe(v.number(), v.integer(), v.minValue(0)),
    placeKeys: v.array(v.string()),
    addressHashes: v.array(v.number()),
  }),
  initial: UNUSED_QUOTA,
  migrations: [(quota) => ({ ...quota, addressHashes: [] })],
});

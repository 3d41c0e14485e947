import * as v from 'valibot';
import { AREA_TOGGLES, withArea } from '../../core/areas.js';
import { OFFICE_BY_CODE } from '../../core/offices.js';
import { defineRecord, moment } from './records';

export const areasRecord = defineRecord({
  name: 'areas',
  title: 'alert areas',
  schema: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      officeCode: v.picklist([...OFFICE_BY_CODE.keys()]),
      lat: v.number(),
      lon: v.number(),
      ...Object.fromEntries(AREA_TOGGLES.map(({ field }) => [field, v.boolean()])),
      createdAt: moment,
    }),
  ),
  initial: [],
});

export const newsOptInRecord = defineRecord({
  name: 'news-opt-in',
  title: 'app news setting',
  schema: v.boolean(),
  initial: false,
});

/** The last check that succeeded, and the offices that it was for. */
export const alertCheckRecord = defineRecord({
  name: 'alert-check',
  title: 'last alert check',
  schema: v.nullable(
    v.object({ officeCodes: v.string(), activeCount: v.number(), checkedAt: moment }),
  ),
  initial: null,
});

export const addArea = (chosen) =>
  areasRecord.update((areas) => withArea(areas, chosen, Date.now()));

export const changeArea = (id, changes) =>
  areasRecord.update((areas) =>
    areas.map((area) => (area.id === id ? { ...area, ...changes } : area)),
  );

export const removeArea = (id) =>
  areasRecord.update((areas) => areas.filter((area) => area.id !== id));

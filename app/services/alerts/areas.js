import * as v from 'valibot';
import { AREA_TOGGLES, withArea } from '../../../core/alerts/areas.js';
import { OFFICE_BY_CODE, officeLabel } from '../../../core/alerts/offices.js';
import { defineRecord, moment } from '../records';

// In version 1, an office picked from the list had the middle of its region as its point.
function movedToTown(area) {
  const office = OFFICE_BY_CODE.get(area?.officeCode);
  if (!office || area.lat !== office.middle.lat || area.lon !== office.middle.lon) return area;
  const { label, lat, lon } = office.town;
  return { ...area, lat, lon, name: area.name === officeLabel(office) ? label : area.name };
}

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
  migrations: [(areas) => areas?.map?.(movedToTown)],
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

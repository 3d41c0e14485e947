import * as v from 'valibot';
import { PRECISION_WORDS, formatPoint, placeKey } from '../../../core/place.js';
import { addressWithin } from '../../../core/search/pastedAddress.js';
import { recentIdOf } from '../../../core/search/recents.js';
import { defineRecord } from '../records';

const PLACE = {
  label: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  precision: v.picklist(Object.keys(PRECISION_WORDS)),
  address: v.optional(v.string()),
};

// Version 1 called a house not found whether or not its streets had been read.
const standInFor = (pasted) => ({
  standIn: true,
  address: addressWithin(pasted),
  unchecked: true,
});

const PRECISION_BY_REACH = { 0.5: 'address', 3: 'street', 15: 'zip', 25: 'city' };

const VERSION_1_ENTRY = v.object({
  ...PLACE,
  typed: v.optional(v.string()),
  house: v.optional(v.object({ label: v.string(), lat: v.number(), lon: v.number() })),
});

function originOf({ label, lat, lon, reachMi }) {
  const origin = { label, lat, lon, precision: PRECISION_BY_REACH[reachMi] };
  if (origin.precision === 'address') return origin;
  return { ...origin, label: formatPoint(origin), ...standInFor(label) };
}

function placeOf({ typed, house, pending, ...place }) {
  if (typed) return { ...place, ...standInFor(typed) };
  if (!house) return place;
  const origin = originOf(house);
  return { ...place, label: origin.address ?? origin.label, origin };
}

/** Version 1 knew a recent by its point, and kept what was pasted. Twins become their moved pin. */
function byAddress(entries) {
  const byId = new Map();
  for (const stored of entries) {
    // A damaged entry is left for the schema to find.
    if (!v.is(VERSION_1_ENTRY, stored)) {
      byId.set(stored, stored);
      continue;
    }
    const place = placeOf(stored);
    const entry = { ...place, id: recentIdOf(place), formerKeys: [] };
    const twin = byId.get(entry.id);
    const [kept, other] = !twin || (entry.origin && !twin.origin) ? [entry, twin] : [twin, entry];
    if (other) kept.formerKeys.push(placeKey(other), ...other.formerKeys);
    byId.set(entry.id, kept);
  }
  return [...byId.values()];
}

/** SearchEntry (core/search/recents.js), newest first. Change it through recents.js. */
export const recentsRecord = defineRecord({
  name: 'recents',
  title: 'recent searches',
  schema: v.array(
    v.object({
      ...PLACE,
      id: v.string(),
      searchedAt: v.string(),
      formerKeys: v.array(v.string()),
      accuracyM: v.nullish(v.number()),
      origin: v.optional(v.object(PLACE)),
    }),
  ),
  initial: [],
  migrations: [byAddress],
});

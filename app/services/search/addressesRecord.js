import * as v from 'valibot';
import { PRECISION_WORDS, addressIdOf, formatPoint, placeKey } from '../../../core/place.js';
import { addressWithin } from '../../../core/search/pastedAddress.js';
import { DAY, RANGES } from '../packedReports';
import { defineRecord } from '../records';
import { eraseHistories } from './savedHistories';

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
    const id = addressIdOf(place) ?? `${placeKey(place)} ${place.label}`;
    const entry = { ...place, id, formerKeys: [] };
    const twin = byId.get(entry.id);
    const [kept, other] = !twin || (entry.origin && !twin.origin) ? [entry, twin] : [twin, entry];
    if (other) kept.formerKeys.push(placeKey(other), ...other.formerKeys);
    byId.set(entry.id, kept);
  }
  return [...byId.values()];
}

/** Version 2 held places alone, with their address for an id. */
const asAddresses = (entries) =>
  entries.map((entry, index) => {
    const { id, searchedAt, formerKeys, clear, ...place } = entry ?? {};
    const details = { unit: null, question: null, claim: { claimNumber: '', insured: '' } };
    const check = { summary: null, checkedAt: null, newHail: null, watch: null };
    return { id: `${index}`, place, ...details, isKept: false, searchedAt, formerKeys, ...check };
  });

const LIST = v.array(v.unknown());
const SUMMARY = v.object({
  fetchedAt: v.number(),
  reports: LIST,
  estimates: LIST,
  covered: v.object({}),
});

const ADDRESS = v.object({
  id: v.string(),
  place: v.object({
    ...PLACE,
    accuracyM: v.nullish(v.number()),
    origin: v.optional(v.object(PLACE)),
  }),
  unit: v.nullable(v.string()),
  question: v.nullable(v.object({ from: DAY, to: DAY, label: v.string() })),
  claim: v.object({ claimNumber: v.string(), insured: v.string() }),
  isKept: v.boolean(),
  searchedAt: v.nullable(v.string()),
  formerKeys: v.array(v.string()),
  summary: v.nullable(SUMMARY),
  checkedAt: v.nullable(v.number()),
  newHail: v.nullable(SUMMARY),
  watch: v.nullable(v.object({ from: DAY, preliminary: RANGES, tiers: v.object({}) })),
});

/** Every SavedAddress, the latest search first. Change it through addresses.js. */
export const addressesRecord = defineRecord({
  name: 'recents',
  title: 'saved addresses',
  schema: v.array(ADDRESS),
  initial: [],
  migrations: [byAddress, asAddresses],
  followsTabs: true,
  makeRoom: () => eraseHistories(() => true),
});

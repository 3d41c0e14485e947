import * as v from 'valibot';
import { mergeDetails } from '../../../core/history/dayDetails.js';
import { historyOf } from '../../../core/history/days.js';
import { MOST_VALUE_BYTES, bytesOf } from '../../../core/storedSize.js';
import {
  COVERAGE,
  DAY,
  FIGURE,
  RANGES,
  VERSION_1_FIELDS,
  areWholeReports,
  fieldsOf,
  packerOf,
  unpackerOf,
} from '../packedReports';
import { defineRecord } from '../records';
import { RADAR_COVERAGE, SAVED_AREA } from './savedAreas';

/** For all saved histories together; past it the oldest go. Well inside what a browser holds. */
const MOST_CHARACTERS = 2_000_000;

const reportsOf = ({ days }) =>
  days.flatMap(({ hail, wind }) => [...(hail?.reports ?? []), ...(wind?.reports ?? [])]);

function withReports(history, convert) {
  const converted = (part) => ({ ...part, reports: part.reports.map(convert) });
  const days = history.days.map(({ hail, wind, ...day }) => ({
    ...day,
    ...(hail && { hail: converted(hail) }),
    ...(wind && { wind: converted(wind) }),
  }));
  return { ...history, days };
}

function pack(history) {
  const fields = fieldsOf(reportsOf(history));
  return { ...withReports(history, packerOf(fields)), fields };
}

export function unpackHistory({ fields, ...packed }) {
  return withReports(packed, unpackerOf(fields));
}

const reports = v.pipe(v.array(v.array(v.unknown())), v.nonEmpty());
const OFFSET = { distanceMi: v.number(), bearingDeg: v.number() };
const SIGHTING = v.object({ occurredAtUtc: v.string(), stormDay: DAY, sizeIn: FIGURE, ...OFFSET });

const PACKED_HISTORY = v.pipe(
  v.object({
    fetchedAt: v.number(),
    coverage: COVERAGE,
    radarCoverage: v.nullable(RADAR_COVERAGE),
    hasWind: v.boolean(),
    windGaps: RANGES,
    filled: v.nullish(v.object({ ranges: RANGES, savedAt: v.number() })),
    zone: v.nullable(v.string()),
    area: v.optional(SAVED_AREA),
    fields: v.array(v.string()),
    details: v.optional(
      v.record(
        DAY,
        v.object({ summaries: v.array(v.string()), nearestHail: v.nullable(SIGHTING) }),
      ),
    ),
    days: v.array(
      v.object({
        stormDay: DAY,
        hail: v.optional(v.object({ max1: FIGURE, max3: FIGURE, max5: FIGURE, reports })),
        radar: v.optional(v.object({ atPin: FIGURE, max1: v.number() })),
        wind: v.optional(v.object({ maxWindMph: FIGURE, nearestTornadoMi: FIGURE, reports })),
      }),
    ),
  }),
  v.check((packed) => areWholeReports(packed.fields, reportsOf(packed), OFFSET)),
);

const rowsToDays = (stored) =>
  stored && {
    ...historyOf(stored, stored.fetchedAt),
    fields: [...VERSION_1_FIELDS, ...Object.keys(OFFSET)],
  };

/** A damaged one is dropped whole, since a history that lacks a day would mislead. */
export const historyRecord = ({ key, sample }) =>
  defineRecord({
    name: `${sample ? 'sample-history' : 'history'}:${key}`,
    title: 'saved hail histories',
    schema: v.union([v.null(), PACKED_HISTORY]),
    initial: null,
    migrations: [rowsToDays],
  });

/** One entry for each saved history, newest first. A point's sample and real ones are apart. */
export const savedIndexRecord = defineRecord({
  name: 'saved-histories',
  title: 'saved hail histories',
  schema: v.array(v.object({ key: v.string(), sample: v.boolean(), characters: v.number() })),
  initial: [],
  followsTabs: true,
});

const isSame = (a, b) => a.key === b.key && a.sample === b.sample;

/** @returns {Promise<History | null>} */
export async function loadHistory(key, sample) {
  const packed = await historyRecord({ key, sample }).load();
  return packed && unpackHistory(packed);
}

/** Erases the histories whose entries pass `isGone`, and resolves to them with their keys. */
export async function eraseHistories(isGone) {
  const gone = (await savedIndexRecord.load()).filter(isGone);
  if (gone.length === 0) return [];
  const erased = [];
  for (const entry of gone) {
    const history = await loadHistory(entry.key, entry.sample);
    if (history) erased.push({ key: entry.key, history });
    await historyRecord(entry).remove();
  }
  await savedIndexRecord.update((index) => index.filter((entry) => !gone.includes(entry)));
  return erased;
}

export async function storeHistory(key, history) {
  const stored = await historyRecord({ key, sample: history.coverage.sample }).load();
  const packed = pack({
    area: stored?.area,
    ...history,
    details: mergeDetails(stored?.details, history.details),
  });
  if (bytesOf(packed) > MOST_VALUE_BYTES) return;
  const entry = { key, sample: history.coverage.sample, characters: JSON.stringify(packed).length };

  let total = entry.characters;
  await eraseHistories(
    (other) => !isSame(other, entry) && (total += other.characters) > MOST_CHARACTERS,
  );
  if (!(await historyRecord(entry).update(() => packed))) return;
  await savedIndexRecord.update((index) => [
    entry,
    ...index.filter((each) => !isSame(each, entry)),
  ]);
}

import * as v from 'valibot';
import { isFuller, latestHail } from '../../core/history/summary.js';
import { placeKey } from '../../core/place.js';
import { COVERAGE, DAY, reportPacking } from './packedReports';
import { recentsRecord } from './recents';
import { defineRecord } from './records';

/** For all saved histories together; past it the oldest go. Well inside what a browser holds. */
const MOST_CHARACTERS = 2_000_000;

const size = v.nullable(v.number());
const packing = reportPacking({ distanceMi: v.number(), bearingDeg: v.number() });

const withReports = (history, convert) => ({
  ...history,
  rows: history.rows.map((row) => ({ ...row, reports: row.reports.map(convert) })),
});
const pack = (history) => withReports(history, packing.pack);
const unpack = (packed) => withReports(packed, packing.unpack);

const PACKED_HISTORY = v.object({
  fetchedAt: v.number(),
  coverage: COVERAGE,
  rows: v.array(
    v.object({
      stormDay: DAY,
      max1: size,
      max3: size,
      max5: size,
      preliminary: v.boolean(),
      reports: v.pipe(v.array(packing.schema), v.nonEmpty()),
    }),
  ),
});

// A damaged one is dropped whole, since a history that lacks a row would mislead.
const bodyOf = ({ key, sample }) =>
  defineRecord({
    name: `${sample ? 'sample-history' : 'history'}:${key}`,
    title: 'saved hail histories',
    schema: v.union([v.null(), PACKED_HISTORY]),
    initial: null,
  });

/** One entry for each saved history, newest first. A place's sample and real ones are apart. */
export const savedIndexRecord = defineRecord({
  name: 'saved-histories',
  title: 'saved hail histories',
  schema: v.array(
    v.object({
      key: v.string(),
      sample: v.boolean(),
      characters: v.number(),
      latest: v.nullable(
        v.object({ stormDay: DAY, inches: size, preliminary: v.boolean(), ringMi: v.number() }),
      ),
    }),
  ),
  initial: [],
});

const isSame = (a, b) => a.key === b.key && a.sample === b.sample;

export const findSavedEntry = (index, place, sample) =>
  index.find((entry) => isSame(entry, { key: placeKey(place), sample }));

/** @returns {Promise<History | null>} */
export async function loadSavedHistory(place, sample) {
  const packed = await bodyOf({ key: placeKey(place), sample }).load();
  return packed && unpack(packed);
}

/** Removes the histories whose entries pass `isGone`, and resolves to them with their keys. */
export async function removeSavedHistories(isGone) {
  const gone = (await savedIndexRecord.load()).filter(isGone);
  if (gone.length === 0) return [];
  const removed = [];
  for (const entry of gone) {
    const packed = await bodyOf(entry).load();
    if (packed) removed.push({ key: entry.key, history: unpack(packed) });
    await bodyOf(entry).remove();
  }
  await savedIndexRecord.update((index) => index.filter((entry) => !gone.includes(entry)));
  return removed;
}

/** Saves `history` for the recent search with that placeKey, unless the one there is fuller. */
export async function saveHistory(key, history) {
  if (!(await recentsRecord.load()).some(({ id }) => id === key)) return;
  const packed = pack(history);
  const entry = {
    key,
    sample: history.coverage.sample,
    characters: JSON.stringify(packed).length,
    latest: latestHail(history.rows),
  };
  const saved = await bodyOf(entry).load();
  if (saved && (saved.fetchedAt === history.fetchedAt || isFuller(saved, history))) return;
  if (entry.characters > MOST_CHARACTERS) return;

  let total = entry.characters;
  await removeSavedHistories(
    (other) => !isSame(other, entry) && (total += other.characters) > MOST_CHARACTERS,
  );
  if (!(await bodyOf(entry).update(() => packed))) return;
  await savedIndexRecord.update((index) => [
    entry,
    ...index.filter((each) => !isSame(each, entry)),
  ]);
}

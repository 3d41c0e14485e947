import { deviceDateOf } from '../dates.js';
import { earlier } from '../ranges.js';
import { MOST_VALUE_BYTES, bytesOf } from '../storedSize.js';
import { shownRange } from './filter.js';

/** A browser holds 5 MB in all. */
const MOST_BYTES = 2_900_000;

function takeWithin(items, convert, budget) {
  const taken = [];
  let bytes = 0;
  for (const item of items) {
    const value = convert(item);
    const more = bytesOf(value) + ','.length;
    if (bytes + more > budget) break;
    taken.push(value);
    bytes += more;
  }
  return { taken, bytes };
}

/**
 * What can be stored of `reports`, which come newest first, as two values. Comments go first, and
 * then the oldest reports. `pack` turns a report into its stored row.
 * @returns {{ rows: unknown[], comments: string[] }} each for the first so many reports
 */
export function fitForSaving(reports, pack) {
  const rows = takeWithin(reports, (report) => pack({ ...report, comment: '' }), MOST_VALUE_BYTES);
  if (rows.taken.length < reports.length) return { rows: rows.taken, comments: [] };
  const room = Math.min(MOST_VALUE_BYTES, MOST_BYTES - rows.bytes);
  return { rows: rows.taken, comments: takeWithin(reports, ({ comment }) => comment, room).taken };
}

/**
 * How much of what `filter` asks for lies in a saved copy. The days since it was fetched are left
 * to its coverage, which calls them a gap.
 * @returns {'all' | 'some' | 'none'}
 */
export function shareSaved({ savedFor, fetchedAt }, filter, today) {
  const fetchedOn = deviceDateOf(fetchedAt);
  const held = shownRange(savedFor, fetchedOn);
  const { from, to } = shownRange(filter, today);
  const states = filter.states.map((state) => savedFor.states.includes(state));
  const types = filter.types.map((type) => savedFor.types.includes(type));
  if (!states.includes(true) || !types.includes(true) || from > held.to || to < held.from) {
    return 'none';
  }
  const hasDays = from >= held.from && earlier(to, fetchedOn) <= held.to;
  const hasSizes = !filter.types.includes('hail') || filter.minSizeIn >= savedFor.minSizeIn;
  return [...states, ...types, hasDays, hasSizes].every(Boolean) ? 'all' : 'some';
}

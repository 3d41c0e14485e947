import { addDays, daysBetween } from './dates.js';

/** @typedef {{ from: string, to: string }} Range dates or storm days, both ends included */

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

export const isWithin = (ranges, day) => ranges.some(({ from, to }) => from <= day && day <= to);

export const daysIn = (ranges) =>
  ranges.reduce((days, { from, to }) => days + daysBetween(from, to) + 1, 0);

/** The same days as the fewest ranges, in order. */
export function unionOf(ranges) {
  const union = [];
  const real = ranges.filter(({ from, to }) => from <= to);
  for (const { from, to } of real.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const last = union.at(-1);
    if (!last || addDays(from, -1) > last.to) union.push({ from, to });
    else last.to = later(last.to, to);
  }
  return union;
}

/** The days that lie in both. */
export const overlapOf = (some, others) =>
  unionOf(
    some.flatMap((a) =>
      others.map((b) => ({ from: later(a.from, b.from), to: earlier(a.to, b.to) })),
    ),
  );

/** The days of `ranges` that are not in `taken`. */
export const without = (ranges, taken) =>
  taken.reduce(
    (left, cut) =>
      left
        .flatMap(({ from, to }) => [
          { from, to: earlier(to, addDays(cut.from, -1)) },
          { from: later(from, addDays(cut.to, 1)), to },
        ])
        .filter(({ from, to }) => from <= to),
    unionOf(ranges),
  );

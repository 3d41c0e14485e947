/** @typedef {{ from: number, to: number }} Span a stretch of time, in milliseconds */

/** The same time as the fewest spans, in order. */
export function joined(spans) {
  const all = [];
  for (const { from, to } of spans.toSorted((a, b) => a.from - b.from)) {
    const last = all.at(-1);
    if (last?.to >= from) last.to = Math.max(last.to, to);
    else all.push({ from, to });
  }
  return all;
}

/** The parts of the span `whole` that `held`, which is joined, leaves out. */
export function lacking(held, whole) {
  const starts = [whole.from, ...held.map(({ to }) => Math.max(to, whole.from))];
  return starts
    .map((from, index) => ({ from, to: Math.min(whole.to, held[index]?.from ?? Infinity) }))
    .filter(({ from, to }) => from < to);
}

// How a well-formed file with too little in it is told from a true revision.
import { withCommas } from '../core/units.js';

/** A revision takes back a few rows of a kind. It does not take back all of this many. */
const MANY = 20;

export const isShrunk = (heldCount, offeredCount) => offeredCount * 2 < heldCount;

/**
 * Such as "all 412 reports from KS", if `offered` has none of a kind of which many are held.
 * @param {((row: object) => string)[]} kinds each names a row's kind, such as "reports from KS"
 */
export function wholeLoss(held, offered, kinds) {
  for (const kindOf of kinds) {
    const counts = new Map();
    for (const kind of held.map(kindOf)) counts.set(kind, (counts.get(kind) ?? 0) + 1);
    if (counts.size) for (const row of offered) counts.delete(kindOf(row));
    const [[kind, count] = []] = [...counts].sort((a, b) => b[1] - a[1]);
    if (count >= MANY) return `all ${withCommas(count)} ${kind}`;
  }
}

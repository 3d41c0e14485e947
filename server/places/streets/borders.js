import { distanceMi } from '../../../core/geo.js';
import { leastBy } from '../gazetteer/grid.js';
import { isWithinTown } from '../gazetteer/townNames.js';
import { placeHouse } from './placeHouse.js';
import { comesNear } from './ranges.js';

const BORDER_MI = 0.1;
const MOST_TRIED = 2;

/** Whether a street of the typed ZIP or town comes right up to the placing. */
function touches({ store, areas }, placing, { reading, town }) {
  if (!reading.locality.zip && !isWithinTown(town, placing.zip, placing)) return false;
  const zips = reading.locality.zip
    ? [reading.locality.zip]
    : areas
        .zipsOfTown(town)
        .filter(({ hasArea }) => hasArea)
        .sort((a, b) => distanceMi(a, placing) - distanceMi(b, placing))
        .slice(0, MOST_TRIED);
  return zips.some(({ code }) =>
    store.rangesInZip(code).some((ranges) => comesNear(ranges, placing, BORDER_MI)),
  );
}

/**
 * Main roads often divide two ZIPs or towns, and the tables file some of their blocks under the
 * wrong one. So when the typed place has the street but not the number, the same street is tried
 * next door, and counts only where it touches the typed place. The result is never clear.
 * @returns {import('./placeHouse.js').Placing[]}
 */
export function placeOnBorder(tables, candidates, house) {
  const located = candidates.filter(
    ({ conflicts, reading, town }) =>
      !conflicts && reading.isSurePlace && (reading.locality.zip || town),
  );
  const typed = leastBy(located, ({ cost }) => cost);
  if (!typed) return [];
  const { store, areas, gazetteer } = tables;
  const nextDoor = store
    .named([typed.street.core], { ...areas.around(typed.zip), numbers: house.numbers })
    .filter((street) =>
      ['before', 'suffix', 'after'].every((part) => street[part] === typed.street[part]),
    )
    .map((street) => ({
      ...typed,
      street,
      zip: gazetteer.zipWithCode(street.zip),
      town: undefined,
      sure: false,
    }))
    .filter(({ zip }) => zip?.state === typed.zip.state);
  return placeHouse(nextDoor, house, MOST_TRIED).filter((placing) =>
    touches(tables, placing, typed),
  );
}

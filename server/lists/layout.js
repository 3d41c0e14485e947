// Which columns of a table hold its addresses. Put in their usual order and rid of the names and
// sums between them, these are read more surely and faster than a whole row.
import { isLikeAddress, mayHoldHouse } from '../../core/lists/pastedText.js';
import { addressOf } from '../../core/place.js';
import { MAX_QUERY_LENGTH, wordsOf } from '../../core/search/searchText.js';
import { STATE_BY_CODE } from '../../core/states.js';
import { zipAsTyped } from './headings.js';

/** @typedef {{ street?: number, unit?: number, town?: number, state?: number, zip?: number }} Layout */

const PARTS = ['street', 'unit', 'town', 'state', 'zip'];
const ADDRESS = /^(\S+) .*?(\w+), ([A-Z]{2})(?: (\d{5}))?$/;
const WORDED_UNIT = /^(apt|apartment|unit|ste|suite|lot|bldg)\b.{1,8}$/i;

function layoutBy(columnOf) {
  const entries = PARTS.map((part) => [part, columnOf(part)]);
  return Object.fromEntries(entries.filter(([, at]) => at >= 0));
}

const onlyIndex = (items, fits) => (items.filter(fits).length === 1 ? items.findIndex(fits) : -1);

/** @returns {Layout} the parts that just one heading names */
export const headedLayout = (columns) =>
  layoutBy((part) => onlyIndex(columns, ({ kind }) => kind === part));

/** A sum can spell a ZIP and a surname a town, so a row speaks only where two things agree. */
function layoutOfRow({ cells, place }) {
  const [, house, town, state, zip] = ADDRESS.exec(place && addressOf(place)) ?? [];
  if (!house || cells.filter(isLikeAddress).length > 1) return {};
  const says = (cell, word) => wordsOf(cell).includes(word.toLowerCase());
  const fits = {
    street: (cell) => mayHoldHouse(cell) && says(cell, house),
    town: (cell) => says(cell, town),
    state: (cell) =>
      cell.replace(/ [\d-]{5,10}$/, '').toUpperCase() === state ||
      cell === STATE_BY_CODE.get(state).name,
    zip: (cell) => zip && says(zipAsTyped(cell), zip),
  };
  const layout = layoutBy((part) => onlyIndex(cells, (cell) => fits[part]?.(cell)));
  return Object.keys(layout).length + !place.standIn >= 3 ? layout : {};
}

/**
 * @param {{ cells: string[], place: Place | null }[]} samples rows that were read whole
 * @returns {Layout} what most of them bear out
 */
export function learnedLayout(samples) {
  const layouts = samples.map(layoutOfRow).filter((layout) => 'street' in layout);
  return layoutBy((part) => {
    const votes = layouts.map((layout) => layout[part]);
    return votes.find((at) => votes.filter((other) => other === at).length * 2 > votes.length);
  });
}

/** A row's address as on an envelope, or null if the row does not keep to the `layout`. */
export function addressLine(cells, layout) {
  // One cell may hold several parts, and is taken once.
  const [street, unit, town, state, zip] = PARTS.map((part) => layout[part]).map(
    (at, nth, all) => (all.indexOf(at) === nth && cells[at]) || '',
  );
  if (!mayHoldHouse(street) || (zip && !/\d{3}/.test(zip))) return null;
  const unitWords = unit
    ? [unit.replace(/^(?=\w{1,2}$|[a-z]?\d[\w-]*$)/i, 'Unit ')]
    : cells.filter((cell) => WORDED_UNIT.test(cell));
  const parts = [street, ...unitWords, town, state, zipAsTyped(zip)];
  return parts.filter(Boolean).join(', ').slice(0, MAX_QUERY_LENGTH);
}

import { byNewest, byRank } from '../history/ranking.js';
import { nameOf } from '../search/address.js';
import { plainSpelling } from '../search/searchText.js';

const HOUSE_AND_STREET = /^((?:\S*\d\S* )?(?:1 2 )?)((?:[nsew]|[ns][ew]) (?=\S+ ))?(.*)$/;
const DIGITS = 6;

/** "N Oak St" goes under Oak, 9th before 10th, and a street's houses in the order of their numbers. */
function streetKeyOf({ place, unit }) {
  const { title, subtitle } = nameOf({ place });
  const [, house, direction, street] = HOUSE_AND_STREET.exec(plainSpelling(title));
  return [street, direction, subtitle.split(',')[0], house, unit]
    .join('\t')
    .replace(/\d+/g, (number) => number.padStart(DIGITS, '0'));
}

/** Unseen hail is on the row too, and can be newer than the answer to its question. */
const newestOf = ({ summary, newHail }) => (byNewest(newHail, summary) < 0 ? newHail : summary);

export const ORDERS = {
  hardest: { title: 'Hardest hit', keyOf: ({ summary }) => summary, compare: byRank },
  newest: { title: 'Newest', keyOf: newestOf, compare: (a, b) => byNewest(a, b) || byRank(a, b) },
  street: { title: 'Street', keyOf: streetKeyOf, compare: (a, b) => (a > b) - (a < b) },
};

/** SavedAddresses in one of the ORDERS. Equals run north to south, so opening one moves none. */
export const inOrder = (addresses, { keyOf, compare }) =>
  addresses
    .map((address) => ({ address, key: keyOf(address) }))
    .sort((a, b) => compare(a.key, b.key) || b.address.place.lat - a.address.place.lat)
    .map(({ address }) => address);

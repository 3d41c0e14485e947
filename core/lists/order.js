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

const bySummary = (compare) => (a, b) => compare(a.summary, b.summary);

/** Unseen hail is on the row too, and can be newer than the answer to its question. */
const newestOf = ({ summary, newHail }) => (byNewest(newHail, summary) < 0 ? newHail : summary);

export const ORDERS = {
  hardest: { title: 'Hardest hit', compare: bySummary(byRank) },
  newest: {
    title: 'Newest',
    compare: (a, b) => byNewest(newestOf(a), newestOf(b)) || byRank(newestOf(a), newestOf(b)),
  },
  street: { title: 'Street', compare: () => 0 },
};

/** SavedAddresses in one of the ORDERS. Equals go by street. */
export const inOrder = (addresses, { compare }) =>
  addresses
    .map((address) => ({ address, key: streetKeyOf(address) }))
    .sort((a, b) => compare(a.address, b.address) || (a.key > b.key) - (a.key < b.key))
    .map(({ address }) => address);

import { addressOf, placeKey } from '../place.js';
import { addressFor, recentsOf } from './addresses.js';
import { plainSpelling, wordsOf } from './searchText.js';
import { isDirection, typingsOf } from './spellings.js';

const MOST_SAVED = { alone: 20, aboveResults: 3 };
const UNIT_WORDS = 'unit apt apartment suite ste';

// Every keystroke goes through every saved address.
const wordsByAddress = new WeakMap();

function findableWordsOf(address) {
  if (!wordsByAddress.has(address)) {
    const { place, unit, claim } = address;
    const texts = [addressOf(place), place.label, unit && `${UNIT_WORDS} ${unit}`];
    const words = wordsOf([...texts, claim.claimNumber, claim.insured].join(' '));
    wordsByAddress.set(address, words.flatMap(typingsOf));
  }
  return wordsByAddress.get(address);
}

function startsWordsOf(address, starts) {
  const words = findableWordsOf(address);
  return starts.length > 0 && starts.every((start) => words.some((word) => word.startsWith(start)));
}

/** Whether every typed word starts a word of the address or its claim, in some usual spelling. */
export const fitsTyped = (address, typed) => startsWordsOf(address, wordsOf(typed));

/** People put a direction before the name, after the suffix, or nowhere. */
const undirected = (text) =>
  plainSpelling(text)
    .split(' ')
    .filter((word) => !isDirection(word));

/** "29 5th" of "29 W 5th St, Saint Paul, MN". */
const numberAndName = (house) => undirected(house).slice(0, 2).join(' ');

function fitting(addresses, typed, isUnread) {
  const starts = wordsOf(typed);
  const text = ` ${undirected(typed).join(' ')} `;
  const isInText = (house) => house && text.includes(` ${numberAndName(house)} `);
  const fits = addresses.filter(
    (address) => startsWordsOf(address, starts) || (isUnread && isInText(addressOf(address.place))),
  );
  // The 1 of "1200 Oak St #1" starts the house number of every unit there.
  const isNamed = ({ unit }) => unit && wordsOf(unit).every((word) => starts.includes(word, 1));
  return fits.some(isNamed) ? fits.filter((address) => !address.unit || isNamed(address)) : fits;
}

/**
 * The search list: the saved addresses that fit what was `typed`, then the `places` not among them.
 * A text that no server has read, as its `status` says, also finds each house that it names.
 * @returns {{ key: string, address: SavedAddress, result?: Place }[]} `address` is as choosing the
 *   row would leave it, and has no id if it is not saved
 */
export function searchRows(addresses, { typed, places, status }) {
  const found = places.map((result) => {
    const address = addressFor(addresses, result);
    const key =
      address.id ?? `${addressOf(result)} ${result.label} ${result.unit} ${placeKey(result)}`;
    return { key, address, result };
  });
  const saved = (typed ? fitting(addresses, typed, status === 'failed') : recentsOf(addresses))
    .slice(0, places.length > 0 ? MOST_SAVED.aboveResults : MOST_SAVED.alone)
    .map((address) => found.find(({ key }) => key === address.id) ?? { key: address.id, address });
  const rows = [...saved, ...found];
  return rows.filter((row, at) => rows.findIndex(({ key }) => key === row.key) === at);
}

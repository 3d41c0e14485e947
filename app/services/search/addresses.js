// The one way to change the saved addresses, so that saved histories and lookups follow them.
import { questionOn } from '../../../core/history/question.js';
import { placeKey } from '../../../core/place.js';
import { addressFrom, asking, historyKeysOf } from '../../../core/search/address.js';
import {
  MOST_KEPT,
  addressFor,
  keptOf,
  withAllKept,
  withEach,
  withOne,
  withPin,
  withRecentsCut,
  withSearched,
  withUndone,
} from '../../../core/search/addresses.js';
import { withLookupMoved } from '../../../core/search/quota.js';
import { addressesRecord } from './addressesRecord';
import { quotaRecord } from './quota';
import { eraseHistories, loadHistory, storeHistory } from './savedHistories';

let histories = Promise.resolve();
let clearings = 0;

const newId = () => Math.random().toString(36).slice(2);

/** Work on saved histories goes in the order in which it was asked for. */
const inTurn = (work) => (histories = histories.then(work, work));

const keysOf = (addresses) => new Set(addresses.flatMap(historyKeysOf));

const storeIfSaved = async (key, history) =>
  keysOf(await addressesRecord.load()).has(key) && storeHistory(key, history);

/** Keeps the history of `place` for as long as an address has, or has had, its pin there. */
export const saveHistory = (place, history) => inTurn(() => storeIfSaved(placeKey(place), history));

/** Adds `parts` of SAVED_AREA to the saved history of `place`, with which they come and go. */
export const saveArea = (place, sample, parts) =>
  inTurn(async () => {
    const saved = await loadHistory(placeKey(place), sample);
    if (saved) await storeIfSaved(placeKey(place), { ...saved, area: { ...saved.area, ...parts } });
  });

const moveLookup = (from, to) =>
  quotaRecord.update((quota) => withLookupMoved(quota, from.origin ?? from, to.origin ?? to));

/**
 * Resolves, without waiting for the disk, to the list `before` and `after` the edit, and its `undo`.
 * That resolves to false if addresses were cleared meanwhile.
 */
async function change(edit) {
  await addressesRecord.load();
  const before = addressesRecord.snapshot().value;
  const after = edit(before);
  const written = addressesRecord.update(() => after);
  const pins = new Map(after.map(({ id, place }) => [id, place]));
  for (const { id, place } of before)
    if (pins.get(id) !== place) moveLookup(place, pins.get(id) ?? place);

  const erasing = inTurn(async () => {
    // If the addresses were not written, the next start has the old ones, and needs their histories.
    if (!(await written)) return [];
    const kept = keysOf(after);
    return eraseHistories(({ key }) => !kept.has(key));
  });
  const clearingsBefore = clearings;
  async function undo() {
    const erased = await erasing;
    if (clearings !== clearingsBefore) return false;
    await change((addresses) => withUndone(addresses, before, after));
    for (const { key, history } of erased) await inTurn(() => storeIfSaved(key, history));
    return true;
  }
  return { before, after, undo };
}

/** Puts first the address of a result that the user chose. */
export const addSearch = (result) =>
  change((addresses) =>
    withSearched(addresses, addressFor(addresses, result, newId()), Date.now()),
  );

const withOpened = (addresses, id, changes) => {
  const address = addresses.find((each) => each.id === id);
  return address ? withSearched(addresses, { ...address, ...changes }, Date.now()) : addresses;
};

export const reopen = (id) => change((addresses) => withOpened(addresses, id));

/** Gives each `address` of `moves` its new `place`, unless its pin has changed since. */
export function movePins(moves) {
  const withMove = (addresses, { address, place }) => {
    if (!addresses.some((each) => each.id === address.id && each.place === address.place))
      return addresses;
    // An address that joins its twin is gone from the list, and its lookup must not be.
    moveLookup(address.place, place);
    return withPin(addresses, address.id, place);
  };
  return change((addresses) => moves.reduce(withMove, addresses));
}

export const removeAddress = (id) =>
  change((addresses) => addresses.filter((each) => each.id !== id));

/** Resolves to the undo of `edit`, or to null if it would keep too many and was not made. */
async function keeping(edit) {
  const { before, after, undo } = await change((addresses) => {
    const edited = edit(addresses);
    return keptOf(edited).length > MOST_KEPT ? addresses : edited;
  });
  return after === before ? null : undo;
}

export const keep = (id) =>
  keeping((addresses) => withOne(addresses, id, (address) => ({ ...address, isKept: true })));

/** Keeps search results. A date or claim number of theirs replaces the saved one. */
export function keepAll(results) {
  const found = results.map((result) => addressFrom(result, newId()));
  return keeping((addresses) => withAllKept(addresses, found));
}

/** It becomes the latest search, so that a slip of the thumb erases nothing. */
export const stopKeeping = (id) =>
  change((addresses) => withOpened(addresses, id, { isKept: false }));

function clear(edit) {
  clearings += 1;
  return change(edit);
}

export const clearRecents = () => clear((addresses) => withRecentsCut(addresses, 0));

export const removeAllKept = () => clear((addresses) => addresses.filter(({ isKept }) => !isKept));

const changeOne = (id, edit) => addressesRecord.update((addresses) => withOne(addresses, id, edit));

export const setQuestion = (id, question) => changeOne(id, (address) => asking(address, question));

export const setClaim = (id, fields) =>
  changeOne(id, (address) => ({ ...address, claim: { ...address.claim, ...fields } }));

/** A question such as "Last 12 months" runs on with the date. */
export const bringQuestionsTo = (today) =>
  addressesRecord.update((addresses) =>
    withEach(addresses, (address) => asking(address, questionOn(address.question, today))),
  );

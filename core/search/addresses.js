// The saved addresses, recent and kept, as one list with the latest search first.
import { addressFrom, asking, joined, movedTo, overwritten } from './address.js';
import { isSameAddress, twinFinder } from './sameAddress.js';

const MOST_RECENTS = 20;
export const MOST_KEPT = 500;

export const recentsOf = (addresses) => addresses.filter(({ searchedAt }) => searchedAt);

export const keptOf = (addresses) => addresses.filter(({ isKept }) => isKept);

const isSaved = ({ isKept, searchedAt }) => isKept || searchedAt;

/** Keeps the latest `count` searches. An older one stays only if it is kept. */
export function withRecentsCut(addresses, count = MOST_RECENTS) {
  const older = new Set(recentsOf(addresses).slice(count));
  return addresses
    .map((address) => (older.has(address) ? { ...address, searchedAt: null } : address))
    .filter(isSaved);
}

/** The same list if `change` changes nothing, so that nothing is written or drawn again. */
export function withEach(addresses, change) {
  const changed = addresses.map(change);
  return changed.some((address, at) => address !== addresses[at]) ? changed : addresses;
}

export const withOne = (addresses, id, change) =>
  withEach(addresses, (address) => (address.id === id ? change(address) : address));

/** Makes `address` the latest search. */
export const withSearched = (addresses, address, now) =>
  withRecentsCut([
    { ...address, searchedAt: new Date(now).toISOString() },
    ...addresses.filter(({ id }) => id !== address.id),
  ]);

/** The address that choosing `result` opens: its saved twin, brought up to date, or a new one. */
export function addressFor(addresses, result, newId) {
  const found = addressFrom(result, newId);
  const twin = addresses.find((saved) => isSameAddress(saved, found));
  return twin ? joined(twin, found) : found;
}

/** Keeps each of the unsaved `found`, within its twin if it has one. */
export function withAllKept(addresses, found) {
  const twinOf = twinFinder([...addresses, ...found]);
  const byId = new Map(addresses.map((address) => [address.id, address]));
  for (const each of found) {
    const twin = byId.get(twinOf(each)?.id);
    const kept = { ...(twin ? joined(twin, each) : each), isKept: true };
    byId.set(kept.id, kept);
  }
  return [...byId.values()];
}

/**
 * Makes one of an address and its twin, under the id of the later search, which may be open. If
 * their dates or claims differ both stay, for the user to choose between.
 */
function withTwinJoined(addresses, id) {
  const address = addresses.find((each) => each.id === id);
  const [later, earlier] = addresses.filter((each) => address && isSameAddress(each, address));
  if (!earlier || overwritten(earlier, later).length > 0) return addresses;
  const searchedAt = later.searchedAt ?? earlier.searchedAt;
  const one = { ...joined(earlier, later), id: later.id, searchedAt };
  return addresses.filter((each) => each !== earlier).map((each) => (each === later ? one : each));
}

export const withPin = (addresses, id, place) =>
  withTwinJoined(
    withOne(addresses, id, (address) => movedTo(address, place)),
    id,
  );

/** Takes back each part that went from `before` to `after`, unless it has changed again. */
function reverted(address, before, after) {
  const part = (name) => (address[name] === after[name] ? before : address)[name];
  return {
    ...asking(movedTo(address, part('place')), part('question')),
    claim: part('claim'),
    isKept: part('isKept'),
    searchedAt: part('searchedAt'),
  };
}

/** Undoes the change from the list `before` to the list `after`, and nothing done since. */
export function withUndone(addresses, before, after) {
  const [was, became] = [before, after].map((list) => new Map(list.map((each) => [each.id, each])));
  const undone = addresses.map((address) => {
    const made = became.get(address.id);
    if (!made || made === was.get(address.id)) return address;
    const unsaved = { ...made, isKept: false, searchedAt: null };
    return reverted(address, was.get(address.id) ?? unsaved, made);
  });
  const gone = before.filter(({ id }) => !became.has(id));
  const restored = undone.filter(isSaved);
  const searchedSince = recentsOf(addresses).filter(
    ({ id, searchedAt }) => searchedAt !== became.get(id)?.searchedAt,
  );
  for (const address of gone) {
    restored.splice(searchedSince.length + before.indexOf(address), 0, address);
  }
  return withRecentsCut(gone.map(({ id }) => id).reduce(withTwinJoined, restored));
}

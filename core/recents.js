import { placeKey } from './place.js';
import { matchesTyped } from './searchText.js';

export const MAX_RECENTS = 20;

/** @typedef {import('./place.js').Place & { id: string, searchedAt: string }} SearchEntry */

export const withoutRecent = (recents, id) => recents.filter((entry) => entry.id !== id);

/** Puts `place` first, in place of any entry at the same spot. */
export function withRecent(recents, place, now) {
  const entry = { ...place, id: placeKey(place), searchedAt: new Date(now).toISOString() };
  return [entry, ...withoutRecent(recents, entry.id)].slice(0, MAX_RECENTS);
}

/** Undoes a removal, unless the place has been searched again since. */
export function withRestored(recents, entry, index) {
  if (recents.some(({ id }) => id === entry.id)) return recents;
  return [...recents.slice(0, index), entry, ...recents.slice(index)].slice(0, MAX_RECENTS);
}

export const matchingRecents = (recents, typed) =>
  recents.filter((entry) => matchesTyped(`${entry.label} ${entry.typed ?? ''}`, typed));

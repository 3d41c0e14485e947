import { placeKey } from './place.js';
import { matchesTyped } from './searchText.js';

export const MAX_RECENTS = 20;
const MOST_ABOVE_RESULTS = 3;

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

const isSame = (entry, place) =>
  entry.id === placeKey(place) && entry.label === place.label && entry.typed === place.typed;

/**
 * The search list: the recents that fit what was `typed`, then the `places` not among them.
 * @returns {{ key: string, place: Place, isRecent: boolean }[]}
 */
export function searchRows(recents, typed, places) {
  const fitting = recents
    .filter((entry) => !typed || matchesTyped(`${entry.label} ${entry.typed ?? ''}`, typed))
    .slice(0, places.length > 0 ? MOST_ABOVE_RESULTS : MAX_RECENTS);
  const others = places.filter((place) => !fitting.some((entry) => isSame(entry, place)));
  return [
    ...fitting.map((place) => ({ key: place.id, place, isRecent: true })),
    ...others.map((place) => ({
      key: `${placeKey(place)} ${place.label}`,
      place,
      isRecent: false,
    })),
  ];
}

import { addressIdOf, addressOf, placeKey } from '../place.js';
import { isFinerThan } from './pins.js';
import { matchesTyped } from './searchText.js';

const MAX_RECENTS = 20;
const MOST_ABOVE_RESULTS = 3;

/**
 * `formerKeys` are the placeKeys that its pin has had before, whose saved histories stay with it.
 * @typedef {Place & { id: string, searchedAt: string, formerKeys: string[] }} SearchEntry
 */

/** A recent is the address that was asked for. Only a place with none is known by its point. */
export const recentIdOf = (place) => addressIdOf(place) ?? `${placeKey(place)} ${place.label}`;

export const historyKeysOf = (entry) => [placeKey(entry), ...entry.formerKeys];

function withHistoriesOf(entry, others) {
  const keys = new Set([...entry.formerKeys, ...others.flatMap(historyKeysOf)]);
  keys.delete(placeKey(entry));
  return { ...entry, formerKeys: [...keys] };
}

/** In Utah, 100 E 200 S and 200 E 100 S are two houses. */
const hasInOrder = (words, [first, ...rest]) =>
  !first || (words.includes(first) && hasInOrder(words.slice(words.indexOf(first) + 1), rest));

/** Whether `place` is for the house that `standIn` stood in for, named perhaps more fully. */
function isHouseOf(standIn, place) {
  if (!standIn.address) return false;
  const [asked, found] = [standIn, place].map((each) => addressIdOf(each) ?? '');
  if (place.standIn) return found.replace(/ \d{5}$/, '') === asked;
  return isFinerThan(standIn, place) && hasInOrder(found.split(' '), asked.split(' '));
}

/** Whether a recent is for the same address as `place`. */
export function isRecentOf(entry, place) {
  const [kept, asked] = [entry.origin ?? entry, place.origin ?? place];
  return entry.id === recentIdOf(place) || isHouseOf(kept, asked) || isHouseOf(asked, kept);
}

/** A demo's made-up point gives way to what a real server finds for that address. */
const isMadeUp = (entry, result) => entry.sample && !result.sample;

/** A search result or, where the user has moved it or it was once found better, that recent. */
export const pinFor = (recents, result) =>
  recents.find(
    (entry) =>
      isRecentOf(entry, result) &&
      !isMadeUp(entry, result) &&
      (entry.placedBy === 'hand' || isFinerThan(result, entry)),
  ) ?? result;

/** Puts `place` first, in place of its address's entry and that of the place that it is `replacing`. */
export function withRecent(recents, place, now, replacing) {
  const isReplaced = (entry) =>
    isRecentOf(entry, place) || (replacing && entry.id === recentIdOf(replacing));
  const searched = {
    ...place,
    id: recentIdOf(place),
    searchedAt: new Date(now).toISOString(),
    formerKeys: [],
  };
  const entry = withHistoriesOf(searched, recents.filter(isReplaced));
  return [entry, ...recents.filter((each) => !isReplaced(each))].slice(0, MAX_RECENTS);
}

/** Undoes the change from `before` to `after`. What has been searched again since keeps its new pin. */
export function withUndone(recents, before, after) {
  const added = recents.filter((entry) => after.includes(entry) && !before.includes(entry));
  const undone = recents.filter((entry) => !added.includes(entry));
  for (const gone of before.filter((entry) => !after.includes(entry))) {
    const at = undone.findIndex((entry) => isRecentOf(entry, gone));
    const takenBack = added.filter((entry) => entry.formerKeys.includes(placeKey(gone)));
    if (at >= 0) undone[at] = withHistoriesOf(undone[at], [gone]);
    else undone.splice(before.indexOf(gone), 0, withHistoriesOf(gone, takenBack));
  }
  return undone.slice(0, MAX_RECENTS);
}

/**
 * The search list: the recents that fit what was `typed`, then the `results` not among them.
 * @returns {{ key: string, place: Place, isRecent: boolean }[]}
 */
export function searchRows(recents, typed, results) {
  const found = results.map((result) => pinFor(recents, result));
  const isOutdated = (entry) =>
    found.some(
      (place) =>
        place !== entry && isRecentOf(entry, place) && (entry.standIn || isMadeUp(entry, place)),
    );
  const fitting = recents
    .filter((entry) => !typed || matchesTyped(`${entry.label} ${addressOf(entry) ?? ''}`, typed))
    .filter((entry) => !isOutdated(entry))
    .slice(0, results.length > 0 ? MOST_ABOVE_RESULTS : MAX_RECENTS);
  const others = found.filter((place) => !fitting.some((entry) => isRecentOf(entry, place)));
  return [...new Set([...fitting, ...others])].map((place) => ({
    key: `${recentIdOf(place)} ${placeKey(place)} ${place.precision}`,
    place,
    isRecent: recents.includes(place),
  }));
}

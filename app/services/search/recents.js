// The one way to change the recents, so that saved histories and lookups follow them.
import { placeKey } from '../../../core/place.js';
import { withLookupMoved } from '../../../core/search/quota.js';
import {
  historyKeysOf,
  isRecentOf,
  pinFor,
  withRecent,
  withUndone,
} from '../../../core/search/recents.js';
import { quotaRecord } from './quota';
import { recentsRecord } from './recentsRecord';
import { eraseHistories, storeHistory } from './savedHistories';

let histories = Promise.resolve();
let clearings = 0;

/** Work on saved histories goes in the order in which it was asked for. */
const inTurn = (work) => (histories = histories.then(work, work));

const keysOf = (recents) => new Set(recents.flatMap(historyKeysOf));

/** Resolves to the recents before and after `edit`, and the histories that went with it. */
function change(edit) {
  const seen = {};
  const written = recentsRecord.update((before) => {
    Object.assign(seen, { before, after: edit(before) });
    return seen.after;
  });
  return inTurn(async () => {
    // If the recents were not written, the next start has the old ones, and needs their histories.
    if (!(await written)) return { ...seen, erased: [] };
    const kept = keysOf(seen.after);
    return { ...seen, erased: await eraseHistories(({ key }) => !kept.has(key)) };
  });
}

const storeIfRecent = async (key, history) =>
  keysOf(await recentsRecord.load()).has(key) && storeHistory(key, history);

/** Makes a change, and returns its undo. That resolves to false if all were cleared meanwhile. */
function undoable(edit) {
  const changed = change(edit);
  const clearingsBefore = clearings;
  return async function undo() {
    const { before, after, erased } = await changed;
    if (clearings !== clearingsBefore) return false;
    await change((recents) => withUndone(recents, before, after));
    for (const { key, history } of erased) await inTurn(() => storeIfRecent(key, history));
    return true;
  };
}

function withPlace(recents, place, replacing) {
  const former = [replacing, ...recents.filter((entry) => isRecentOf(entry, place))];
  for (const pin of former.filter(Boolean)) {
    quotaRecord.update((quota) => withLookupMoved(quota, pin.origin ?? pin, place.origin ?? place));
  }
  return withRecent(recents, place, Date.now(), replacing);
}

/** Puts a place that the user chose first. */
export const addRecent = (place) =>
  undoable((recents) => withPlace(recents, pinFor(recents, place)));

/** Gives the recent of `from` another pin. */
export const replaceRecent = (from, to) => undoable((recents) => withPlace(recents, to, from));

export const removeRecent = ({ id }) =>
  undoable((recents) => recents.filter((entry) => entry.id !== id));

export function clearRecents() {
  clearings += 1;
  return change(() => []);
}

/** Keeps the history of `place` for as long as a recent has, or has had, its pin there. */
export const saveHistory = (place, history) =>
  inTurn(() => storeIfRecent(placeKey(place), history));

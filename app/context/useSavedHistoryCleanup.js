import { useEffect, useRef } from 'react';
import { MAX_RECENTS } from '../../core/recents.js';
import { recentsRecord } from '../services/recents';
import { removeSavedHistories, saveHistory } from '../services/savedHistories';
import { useRecord } from './useRecord';

// The entry that an undo puts back is the same search; a new search of that place is not.
const isSameSearch = (a, b) => a.id === b.id && a.searchedAt === b.searchedAt;

/** Brings the saved histories in line with a change of recents. Resolves to those now undoable. */
async function follow(before, after, undoable) {
  const isBack = ({ recent }) => after.some((entry) => isSameSearch(entry, recent));
  for (const { recent, history } of undoable.filter(isBack)) await saveHistory(recent.id, history);

  const isGone = (key) => !after.some(({ id }) => id === key);
  const gone = before.filter(({ id }) => isGone(id));
  // Recents that could not be read look like none, so only a removal that was seen counts.
  const removed = gone.length > 0 ? await removeSavedHistories(({ key }) => isGone(key)) : [];
  const held = gone.flatMap((recent) =>
    removed.filter(({ key }) => key === recent.id).map(({ history }) => ({ recent, history })),
  );
  return [...held, ...undoable.filter((each) => !isBack(each))].slice(0, MAX_RECENTS);
}

/** Erases a saved history as soon as its recent search goes, holding it in memory for an undo. */
export function useSavedHistoryCleanup() {
  const { value: recents } = useRecord(recentsRecord);
  const seen = useRef({ recents: [], undoable: [] });
  useEffect(() => {
    const before = seen.current;
    const undoable = Promise.resolve(before.undoable).then((held) =>
      follow(before.recents, recents, held),
    );
    seen.current = { recents, undoable };
  }, [recents]);
}

import { addressOf } from '../../../core/place.js';
import { splitLabel } from '../../../core/searchText.js';
import { useSend } from '../../context/BrowsingContext';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../context/useRecord';
import { clearRecents, removeRecent } from '../../services/recents';
import { recentsRecord } from '../../services/recentsRecord';

/** `remove(entry)` offers an undo. `clear` also drops the pin, and any such offer. */
export function useRecents() {
  const { value: recents, isLoaded } = useRecord(recentsRecord);
  const send = useSend();
  const showToast = useToast();

  function remove(entry) {
    const { title } = splitLabel({ ...entry, label: addressOf(entry) ?? entry.label });
    showToast({
      message: `Removed ${title}`,
      action: { title: 'Undo', onPress: removeRecent(entry) },
    });
  }

  function clear() {
    send('placeClosed');
    showToast(null);
    clearRecents();
  }

  return { recents, isLoaded, remove, clear };
}

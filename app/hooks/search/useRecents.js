import { withRestored, withoutRecent } from '../../../core/recents.js';
import { splitLabel } from '../../../core/searchText.js';
import { usePlace } from '../../context/PlaceContext';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../context/useRecord';
import { recentsRecord } from '../../services/recents';

/** `remove(entry)` offers an undo. `clear` also drops the pin, and resolves to whether it saved. */
export function useRecents() {
  const { value: recents, isLoaded } = useRecord(recentsRecord);
  const { showPlace } = usePlace();
  const showToast = useToast();

  function remove(entry) {
    const index = recents.findIndex(({ id }) => id === entry.id);
    const undo = () => recentsRecord.update((current) => withRestored(current, entry, index));
    recentsRecord.update((current) => withoutRecent(current, entry.id));
    showToast({
      message: `Removed ${splitLabel(entry).title}`,
      action: { title: 'Undo', onPress: undo },
    });
  }

  function clear() {
    showPlace(null);
    return recentsRecord.update(() => []);
  }

  return { recents, isLoaded, remove, clear };
}

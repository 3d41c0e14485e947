import { addressOf } from '../../../core/place.js';
import { splitLabel } from '../../../core/search/searchText.js';
import { useSend } from '../../context/BrowsingContext';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../context/useRecord';
import { eraseSharedPdfs } from '../../services/pdf/pdf';
import { forgetClaims } from '../../services/pdf/pdfClaims';
import { clearRecents, removeRecent } from '../../services/search/recents';
import { recentsRecord } from '../../services/search/recentsRecord';

/** `remove(entry)` offers an undo. `clear` drops any such offer, and what PDFs have left behind. */
export function useRecents() {
  const { value: recents, isLoaded } = useRecord(recentsRecord);
  const send = useSend();
  const showToast = useToast();

  function remove(entry) {
    const { title } = splitLabel({ ...entry, label: addressOf(entry) ?? entry.label });
    send('recentRemoved', { entry });
    showToast({
      message: `Removed ${title}`,
      action: { title: 'Undo', onPress: removeRecent(entry) },
    });
  }

  function clear() {
    send('placeClosed');
    showToast(null);
    clearRecents();
    forgetClaims();
    eraseSharedPdfs();
  }

  return { recents, isLoaded, remove, clear };
}

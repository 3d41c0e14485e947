import { shownItems } from '../../../core/alerts/inbox.js';
import { useToast } from '../../context/ToastContext';
import { useNow } from '../../context/useClock';
import { useIsSample } from '../../context/useIsSample';
import { useRecord } from '../../context/useRecord';
import { changeItem, inboxRecord } from '../../services/alerts/inbox';
import { useAreas } from './useAreas';

/** The Inbox, newest first. */
export function useInbox() {
  const { value, isLoaded } = useRecord(inboxRecord);
  const areas = useAreas();
  const now = useNow();
  const items = shownItems(value, { areas, now, isSample: useIsSample() });
  return { items, isLoaded };
}

export const useUnreadCount = () => useInbox().items.filter((item) => !item.read).length;

export function useDeleteMessage() {
  const showToast = useToast();
  return ({ id }) => {
    changeItem(id, { deleted: true });
    const undo = () => changeItem(id, { deleted: false });
    showToast({ message: 'Message deleted.', action: { title: 'Undo', onPress: undo } });
  };
}

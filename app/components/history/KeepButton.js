import { MOST_KEPT } from '../../../core/search/addresses.js';
import { useToast } from '../../context/ToastContext';
import { keep, stopKeeping } from '../../services/search/addresses';
import { BookmarkIcon } from '../../styles/icons';
import { IconButton } from '../shared/IconButton';

const FULL = `You have ${MOST_KEPT} kept addresses, which is the most. Remove one first.`;

const FilledBookmarkIcon = (props) => <BookmarkIcon {...props} fill={props.color} />;

/** Keeps an address, or stops keeping it. In a list, `name` says which. */
export function KeepButton({ address: { id, isKept }, name = 'this address' }) {
  const showToast = useToast();

  async function toggle() {
    if (isKept) await stopKeeping(id);
    else if (!(await keep(id))) showToast({ message: FULL });
  }

  return (
    <IconButton
      haptic
      icon={isKept ? FilledBookmarkIcon : BookmarkIcon}
      label={`${isKept ? 'Stop keeping' : 'Keep'} ${name}`}
      tone={isKept ? 'accent' : 'muted'}
      onPress={toggle}
    />
  );
}

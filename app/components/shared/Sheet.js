import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { ShownSheet } from './gestures';

/** For a Field inside a sheet. */
export { SheetInput } from './gestures';

/**
 * Shown while mounted, and as tall as its content or, with `half`, half the window. It steps aside
 * while another screen, such as the Paywall, is on top. Its children see only app-wide contexts.
 * Under another sheet it must be told that it `isCovered`.
 */
export function Sheet(props) {
  // The portal lists its sheets with no keys, so a new one would take over one that has slid away.
  const key = useId();
  // Not the library's modal, which stays on screen for good if it is unmounted while it opens.
  return useIsFocused() ? (
    <Portal>
      <ShownSheet key={key} {...props} />
    </Portal>
  ) : null;
}

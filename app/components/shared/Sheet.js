import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastRoom } from '../../context/ToastContext';
import { ShownSheet } from './gestures';
import { useTopRoom } from './Toast';

/** For a Field inside a sheet. */
export { SheetInput } from './gestures';

/**
 * Shown while mounted, and as tall as its content or, with `half`, half the window. It waits out of
 * sight, just as it was, while another screen is on top. Its children see only app-wide contexts.
 * Under another sheet it must be told that it `isCovered`.
 */
export function Sheet({ isCovered = false, ...props }) {
  // The portal lists its sheets with no keys, so a new one would take over one that has slid away.
  const key = useId();
  const isFocused = useIsFocused();
  useToastRoom(isFocused, { ...useTopRoom(), isOnTop: true });
  // Not the library's modal, which stays on screen for good if it is unmounted while it opens.
  return (
    <Portal>
      <View
        key={key}
        collapsable={false}
        aria-hidden={!isFocused}
        inert={!isFocused}
        style={[StyleSheet.absoluteFill, isFocused ? styles.shown : styles.waiting]}
      >
        <ShownSheet {...props} isCovered={isCovered || !isFocused} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  shown: { pointerEvents: 'box-none' },
  waiting: { opacity: 0, pointerEvents: 'none' },
});

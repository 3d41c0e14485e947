import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastRoom } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout';
import { ChevronLeftIcon } from '../../styles/icons';
import { TOUCH_TARGET } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { useTopRoom } from './Toast';

/** The strip under the status bar: a way back, a title in the middle, and one `action`. */
export function TopBar({ onBack, action, children }) {
  const { insets, isWide } = useLayout();
  const [actionWidth, setActionWidth] = useState(TOUCH_TARGET);
  const { top, left, right } = useTopRoom();
  // The title is the one part of a scrolling screen where no control can come.
  useToastRoom(useIsFocused() && !isWide, {
    top,
    left: left + (onBack ? TOUCH_TARGET : 0),
    right: right + (action ? actionWidth : 0),
  });
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 4 }]}>
      <View style={styles.end}>
        {onBack && <IconButton icon={ChevronLeftIcon} label="Back" onPress={onBack} />}
      </View>
      <View style={styles.middle}>{children}</View>
      <View
        onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
        style={styles.end}
      >
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingBottom: 4 },
  end: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  middle: { flex: 1, alignItems: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChevronLeftIcon } from '../../styles/icons';
import { TOUCH_TARGET } from '../../styles/metrics';
import { IconButton } from './IconButton';

/** The strip under the status bar: a way back, a title in the middle, and one `action`. */
export function TopBar({ onBack, action, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 4 }]}>
      <View style={styles.end}>
        {onBack && <IconButton icon={ChevronLeftIcon} label="Back" onPress={onBack} />}
      </View>
      <View style={styles.middle}>{children}</View>
      <View style={styles.end}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingBottom: 4 },
  end: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  middle: { flex: 1, alignItems: 'center' },
});

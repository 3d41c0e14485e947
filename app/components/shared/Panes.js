import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { PRODUCT_NAME } from '../../../core/notices.js';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { Mark } from './Mark';
import { Text } from './Text';

/**
 * In a wide window the children take the side pane, with `aside` beside them. A phone shows the
 * `aside` alone if there is one, and else the children. What shows in both stays mounted.
 */
export function Panes({ aside, children }) {
  const { colors } = useTheme();
  const { isWide, paneWidth } = useLayout();
  return (
    <View style={[styles.panes, { backgroundColor: colors.page }]}>
      {(isWide || !aside) && <View style={{ width: paneWidth }}>{children}</View>}
      {(isWide || aside) && <View style={styles.aside}>{aside ?? <Backdrop />}</View>}
    </View>
  );
}

function Backdrop() {
  const { colors } = useTheme();
  return (
    <LinearGradient aria-hidden colors={[colors.tint, colors.card]} style={styles.backdrop}>
      <Mark size={220} />
      <Text kind="title">{PRODUCT_NAME}</Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  aside: { flex: 1 },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 24 },
});

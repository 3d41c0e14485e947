import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS } from '../../../styles/metrics';
import { Text } from '../../shared/Text';

/** Why the map has no streets, if it has none. It lies over Leaflet's panes, which end at 700. */
export function StreetsNote({ top, children }) {
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.row, { top: top + 8 }]}>
      {children && (
        <Text kind="label" style={[styles.note, { backgroundColor: colors.raised }]}>
          {children}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 16,
    right: 16,
    zIndex: 800,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  note: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.group,
    textAlign: 'center',
  },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, RADIUS } from '../../styles/metrics';

/** A ground for words and controls that lie over the map. */
export function LayerCard({ style, ...props }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.raised }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...FLOATING_SHADOW, paddingHorizontal: 14, borderRadius: RADIUS.group },
});

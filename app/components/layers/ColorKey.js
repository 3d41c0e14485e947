import { StyleSheet, View } from 'react-native';
import { Text } from '../shared/Text';

/** A scale's `colors` as a bar, between the words for its two ends. */
export const ColorKey = ({ from, to, colors, kind = 'tiny', style }) => (
  <View style={[styles.key, style]}>
    <Text kind={kind} tone="muted">
      {from}
    </Text>
    <View style={styles.bar}>
      {colors.map((color) => (
        <View key={color} style={[styles.step, { backgroundColor: color }]} />
      ))}
    </View>
    <Text kind={kind} tone="muted">
      {to}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  bar: { flexDirection: 'row', flexShrink: 1, borderRadius: 3, overflow: 'hidden' },
  step: { flexShrink: 1, width: 10, height: 6 },
});

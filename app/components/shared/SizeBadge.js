import { StyleSheet, View } from 'react-native';
import { sizeStep } from '../../../core/hailSizes.js';
import { formatSize, sizeParts } from '../../../core/units.js';
import { useUnits } from '../../context/useSettings';
import { SIZE_COLORS } from '../../styles/colors';
import { Text } from './Text';

/** A hail size on its color. `bare` leaves out the unit, for a table whose heading gives it. */
export function SizeBadge({ inches, bare, children }) {
  const units = useUnits();
  const { ground, ink } = SIZE_COLORS[sizeStep(inches)];
  return (
    <View style={[styles.badge, bare && styles.bare, { backgroundColor: ground }]}>
      <Text kind="label" bold centered style={{ color: ink }}>
        {children ?? (bare ? sizeParts(inches, units).value : formatSize(inches, units))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: 8 },
  bare: { paddingHorizontal: 0 },
});

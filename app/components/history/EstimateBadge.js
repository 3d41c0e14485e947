import { StyleSheet } from 'react-native';
import { sizeStep } from '../../../core/hailSizes.js';
import { SIZE_COLORS } from '../../styles/colors';
import { Text } from '../shared/Text';

/** Radar's figure, outlined in the color of its size: not a report, and no weaker than one. */
export const EstimateBadge = ({ inches, bare, ...props }) => (
  <Text
    kind="label"
    bold
    centered
    style={[
      styles.badge,
      bare && styles.bare,
      { borderColor: SIZE_COLORS[sizeStep(inches)].ground },
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 2, borderRadius: 8 },
  bare: { paddingHorizontal: 0 },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { countOf, withCommas } from '../../../../core/units.js';
import { useTheme } from '../../../context/ThemeContext';
import { ListIcon } from '../../../styles/icons';
import { Text } from '../../shared/Text';
import { AgeScale } from './AgeScale';
import { Pill } from './Pill';

export function LoadingPill() {
  const { colors } = useTheme();
  return (
    <Pill accessible role="progressbar" aria-label="Loading reports" style={styles.pill}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text kind="caption">Loading reports</Text>
    </Pill>
  );
}

/** The count in view and the color scale. It opens the list of reports, with the full key. */
export function Legend({ count, range, isFolded, onPress }) {
  const { colors } = useTheme();
  const words = `${countOf(count, 'report')} in view`;
  return (
    <Pill
      aria-label={isFolded ? words : undefined}
      accessibilityHint="Opens the list and the legend"
      onPress={onPress}
      style={styles.pill}
    >
      <ListIcon size={20} color={colors.text} />
      <View style={styles.words}>
        <Text kind="caption">{isFolded ? withCommas(count) : words}</Text>
        {!isFolded && range.from !== range.to && <AgeScale range={range} />}
      </View>
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', flexShrink: 0, maxWidth: '100%', paddingRight: 18 },
  words: { flexShrink: 1, paddingVertical: 4 },
});

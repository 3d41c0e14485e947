import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../core/dates.js';
import { AGE_COLORS } from '../../../../core/map/reportPins.js';
import { Text } from '../../shared/Text';

/** The pins' colors between the first and last day of `range`. */
export function AgeScale({ range: { from, to }, kind = 'tiny' }) {
  const year = from.slice(0, 4) !== to.slice(0, 4);
  const end = (date) => (
    <Text kind={kind} tone="muted">
      {formatDate(date, { short: true, year })}
    </Text>
  );
  return (
    <View style={styles.scale}>
      {end(from)}
      <View style={styles.bar}>
        {AGE_COLORS.map(({ ground }) => (
          <View key={ground} style={[styles.step, { backgroundColor: ground }]} />
        ))}
      </View>
      {end(to)}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  bar: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  step: { width: 10, height: 6 },
});

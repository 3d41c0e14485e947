import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ChevronRightIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

/** The days next to a date, and the nearest storm days before and after. A tap asks about one. */
export function NearbyDates({ dates, onAsk }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {dates.map(({ title, text, isEmpty, question }, index) => (
        <Press
          key={title}
          haptic
          onPress={() => onAsk(question)}
          style={[styles.row, index > 0 && [styles.ruled, { borderColor: colors.divider }]]}
        >
          <View style={styles.words}>
            <Text kind="label" tone={isEmpty ? 'muted' : 'text'}>
              {title}
            </Text>
            <Text
              kind="label"
              tone={isEmpty ? 'muted' : 'text'}
              bold={!isEmpty}
              style={styles.found}
            >
              {text}
            </Text>
          </View>
          <ChevronRightIcon size={18} color={colors.muted} />
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, borderRadius: RADIUS.group },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 6 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  found: { flexShrink: 1 },
});

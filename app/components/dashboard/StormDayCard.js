import { StyleSheet, View } from 'react-native';
import { formatDate, shortDate } from '../../../core/dates.js';
import { countOf, sizeParts, spokenSize } from '../../../core/units.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import { RADIUS } from '../../styles/metrics';
import { Press } from '../shared/Press';
import { ProBadge } from '../shared/ProBadge';
import { Text } from '../shared/Text';

const STATES_NAMED = 3;
const NO_SIZE = 'None with a hail size';

function statesLine(states) {
  const others = states.length - STATES_NAMED;
  return states.slice(0, STATES_NAMED).join(', ') + (others > 0 ? ` +${others}` : '');
}

export function StormDayCard({ day: { date, reportCount, maxHailIn, states }, locked, onPress }) {
  const { colors } = useTheme();
  const units = useUnits();
  const reports = countOf(reportCount, 'report');
  const size = maxHailIn === null ? null : sizeParts(maxHailIn, units);
  const spokenHail = size ? `largest hail ${spokenSize(maxHailIn, units)}` : NO_SIZE;
  return (
    <Press
      aria-label={[
        formatDate(date),
        `${reports} in ${statesLine(states)}`,
        spokenHail,
        locked && 'Pro',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.words}>
        <View style={styles.title}>
          <Text kind="row">{shortDate(date)}</Text>
          {locked && <ProBadge />}
        </View>
        <Text kind="caption" tone="muted">{`${reports} · ${statesLine(states)}`}</Text>
      </View>
      {size ? (
        <Text kind="figure">
          {size.value}
          <Text kind="label" tone="accentText">{` ${size.unit}`}</Text>
        </Text>
      ) : (
        <Text kind="caption" tone="muted">
          {NO_SIZE}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 16,
    paddingVertical: 15,
    borderRadius: RADIUS.figure,
  },
  words: { gap: 2, maxWidth: '100%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});

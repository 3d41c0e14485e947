import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../core/units.js';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { Heading, Text } from '../shared/Text';

const TALLEST_BAR = 64;

function spoken({ year, rows, hasGap, isMissing }) {
  if (isMissing && rows.length === 0) return `${year}: no data`;
  return `${year}: ${countOf(rows.length, 'storm day')}${hasGap ? ', some days with no data' : ''}`;
}

// The figures repeat the chart's spoken label, and twelve columns leave them no room to grow.
const Figure = (props) => (
  <Text kind="tiny" allowFontScaling={false} style={styles.figure} {...props} />
);

function Column({ year, rows, hasGap, most }) {
  const { colors } = useTheme();
  const count = rows.length;
  const height = count > 0 ? Math.max(6, (count / most) * TALLEST_BAR) : 3;
  const look = hasGap
    ? [styles.incomplete, { borderColor: colors.caution, height: Math.max(height, 10) }]
    : { backgroundColor: count > 0 ? colors.accent : colors.divider, height };
  return (
    <View style={styles.column}>
      <Figure tone={hasGap ? 'caution' : 'text'}>
        {hasGap ? `${count > 0 ? `${count}+` : '?'}` : count}
      </Figure>
      <View style={[styles.bar, look]} />
      <Figure tone="muted">’{String(year).slice(2)}</Figure>
    </View>
  );
}

/** Storm days in each of `years`. A year with a gap is hollow, so that it never looks calm. */
export function YearChart({ years }) {
  const { colors } = useTheme();
  if (!years.some(({ rows, hasGap }) => rows.length > 0 || hasGap)) return null;
  const most = Math.max(4, ...years.map(({ rows }) => rows.length));
  return (
    <View style={styles.section}>
      <Heading>Storm days within 5 miles</Heading>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <View accessible role="img" aria-label={years.map(spoken).join('. ')} style={styles.chart}>
          {years.map((year) => (
            <Column key={year.year} {...year} most={most} />
          ))}
        </View>
        {years.some(({ hasGap }) => hasGap) && (
          <Text kind="caption" tone="caution" centered>
            A hollow bar is a year with missing data.
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  card: { gap: 10, paddingHorizontal: 12, paddingVertical: 18, borderRadius: RADIUS.card },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: '62%', maxWidth: 24, borderRadius: 4 },
  incomplete: { borderWidth: 1.5, borderStyle: 'dashed' },
  figure: { fontSize: 11, lineHeight: 15 },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { evidenceOf } from '../../../core/history/evidence.js';
import { yearQuestion } from '../../../core/history/question.js';
import { yearsOf } from '../../../core/history/years.js';
import { countOf } from '../../../core/units.js';
import { useTheme } from '../../context/ThemeContext';
import { useThisHour } from '../../context/useClock';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

const TALLEST_BAR = 24;

function spoken({ year, count, isPartial }) {
  if (isPartial && count === 0) return `${year}: incomplete data`;
  return `${year}: ${isPartial ? 'at least ' : ''}${countOf(count, 'hail day')}`;
}

// The figures repeat the spoken label, and thirteen columns leave them no room to grow.
const Figure = (props) => (
  <Text kind="tiny" allowFontScaling={false} style={styles.figure} {...props} />
);

function Column({ facts, most, isAsked, onAsk }) {
  const { colors } = useTheme();
  const { year, count, isPartial } = facts;
  const height = count > 0 ? Math.max(5, (count / most) * TALLEST_BAR) : 2;
  const look = isPartial
    ? [styles.incomplete, { borderColor: colors.caution, height: Math.max(height, 8) }]
    : { backgroundColor: count > 0 ? colors.accent : colors.divider, height };
  return (
    <Press
      haptic
      onPress={() => onAsk(isAsked ? null : yearQuestion(year))}
      style={[styles.column, isAsked && { backgroundColor: colors.tint }]}
    >
      <View role="img" aria-label={spoken(facts)} style={styles.year}>
        <Figure tone={isPartial ? 'caution' : 'text'}>
          {isPartial ? `${count > 0 ? `${count}+` : '?'}` : count}
        </Figure>
        <View style={[styles.bar, look]} />
        <Figure tone={isAsked ? 'accentText' : 'muted'}>’{String(year).slice(2)}</Figure>
      </View>
    </Press>
  );
}

/** Hail days in each year. A year with a gap is hollow, so that it never looks calm. */
export function YearChart({ history, question, onAsk }) {
  const now = useThisHour();
  const years = useMemo(() => yearsOf(evidenceOf(history, null, now)), [history, now]);
  if (!years.some(({ count, isPartial }) => count > 0 || isPartial)) return null;
  const most = Math.max(4, ...years.map(({ count }) => count));
  return (
    <View role="group" aria-label="Hail days in each year" style={styles.chart}>
      {years.map((facts) => (
        <Column
          key={facts.year}
          facts={facts}
          most={most}
          isAsked={question?.label === String(facts.year)}
          onAsk={onAsk}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-end', paddingVertical: 2, borderRadius: 8 },
  year: { alignItems: 'center', gap: 2 },
  bar: { width: '58%', maxWidth: 22, borderRadius: 3 },
  incomplete: { borderWidth: 1.5, borderStyle: 'dashed' },
  figure: { fontSize: 11, lineHeight: 14 },
});

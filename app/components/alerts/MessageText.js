import { StyleSheet, View } from 'react-native';
import { everydayName } from '../../../core/hailSizes.js';
import { formatSize } from '../../../core/units.js';
import { useToday } from '../../context/useClock';
import { useUnits } from '../../context/useSettings';
import { DetailCard } from '../shared/DetailCard';
import { Heading, Text } from '../shared/Text';
import { sourceLine } from './kinds';

const figuresOf = ({ kind, reportCount = null, maxHailIn }, units) =>
  [
    reportCount !== null && { label: 'Reports', value: String(reportCount) },
    maxHailIn !== null && {
      label: kind === 'warning' ? 'Hail up to' : 'Largest hail',
      value: formatSize(maxHailIn, units),
      note: everydayName(maxHailIn),
    },
  ].filter(Boolean);

/** The whole of a message or of a warning in force. */
export function MessageText({ item }) {
  const figures = figuresOf(item, useUnits());
  const today = useToday();
  return (
    <View style={styles.message}>
      <View>
        <Heading kind="value" bold>
          {item.title}
        </Heading>
        <Text kind="label" tone="muted">
          {sourceLine(item, today)}
        </Text>
      </View>
      {figures.length > 0 && <DetailCard details={figures} />}
      <Text selectable>{item.body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ message: { gap: 14, paddingBottom: 12 } });

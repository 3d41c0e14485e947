import { StyleSheet, View } from 'react-native';
import { figuresLine, openingOf } from '../../../core/alerts/inbox.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import { Press } from '../shared/Press';
import { RoundIcon } from '../shared/RoundIcon';
import { Text } from '../shared/Text';
import { KINDS, sourceLine } from './kinds';

/** A message, or a warning in force. */
export function MessageRow({ item, today, isUnread, ...props }) {
  const { colors } = useTheme();
  const lines = [figuresLine(item, useUnits()), item.kind === 'warning' && openingOf(item)].filter(
    Boolean,
  );
  const source = sourceLine(item, today);
  return (
    <Press
      aria-label={[isUnread && 'Unread', item.title, ...lines, source].filter(Boolean).join('. ')}
      style={[styles.row, { borderColor: colors.divider }]}
      {...props}
    >
      <RoundIcon icon={KINDS[item.kind].icon} />
      <View style={styles.words}>
        <Text kind="row" bold={isUnread}>
          {item.title}
        </Text>
        {lines.map((line) => (
          <Text key={line} kind="label">
            {line}
          </Text>
        ))}
        <Text kind="caption" tone="muted">
          {source}
        </Text>
      </View>
      <View style={[styles.dot, isUnread && { backgroundColor: colors.accent }]} />
    </Press>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 72,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});

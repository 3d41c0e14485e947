import { Platform, StyleSheet, View } from 'react-native';
import { formatDate, monthAndDay } from '../../../core/dates.js';
import { useTheme } from '../../context/ThemeContext';
import { LockIcon } from '../../styles/icons';
import { PAGE_PADDING } from '../../styles/metrics';
import { Press } from '../shared/Press';
import { Text } from '../shared/Text';

/** `isLocked` when the day's map needs Pro. */
export function DayDate({ stormDay, isLocked }) {
  const { colors } = useTheme();
  return (
    <View style={styles.date}>
      <Text kind="label" bold aria-label={`${formatDate(stormDay)}${isLocked ? ', Pro' : ''}`}>
        {monthAndDay(stormDay)}
        <Text kind="label" tone="muted">{` ${stormDay.slice(0, 4)}`}</Text>
      </Text>
      {isLocked && <LockIcon size={11} color={colors.muted} />}
    </View>
  );
}

/** A storm day in either list: its figures, and at most one short `line`. A tap opens its map. */
export function DayRow({ stormDay, line, onOpen, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Press
      onPress={() => onOpen(stormDay)}
      style={[styles.row, { borderColor: colors.divider }]}
      {...props}
    >
      {children}
      {line !== '' && (
        <Text kind="caption" tone="muted">
          {line}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  row: {
    justifyContent: 'center',
    marginHorizontal: PAGE_PADDING,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // A browser would otherwise paint every row again for each letter of a question.
    ...Platform.select({ web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 27px' } }),
  },
});

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { figuresLine } from '../../../core/alerts/inbox.js';
import { useTheme } from '../../context/ThemeContext';
import { useUnits } from '../../context/useSettings';
import { useDeleteMessage } from '../../hooks/alerts/useInbox';
import { TrashIcon } from '../../styles/icons';
import { Swipeable } from '../shared/gestures';
import { Press } from '../shared/Press';
import { RoundIcon } from '../shared/RoundIcon';
import { Text } from '../shared/Text';
import { KINDS, sourceLine } from './kinds';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function MessageRow({ item, today }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const deleteMessage = useDeleteMessage();
  const figures = figuresLine(item, useUnits());
  const source = sourceLine(item, today);
  // In a browser, the end of a drag is also a click.
  const isDragged = useRef(false);

  const behind = () => (
    <View aria-hidden style={[styles.behind, { backgroundColor: colors.danger }]}>
      <TrashIcon size={22} color={colors.page} />
    </View>
  );

  return (
    <Swipeable
      renderRightActions={behind}
      rightThreshold={70}
      onSwipeableOpenStartDrag={() => (isDragged.current = true)}
      onSwipeableClose={() => (isDragged.current = false)}
      onSwipeableOpen={() => deleteMessage(item)}
    >
      <View style={{ backgroundColor: colors.page }}>
        <Press
          aria-label={[!item.read && 'Unread', item.title, figures, source]
            .filter(Boolean)
            .join('. ')}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && deleteMessage(item)
          }
          onPress={() => isDragged.current || navigation.navigate('Message', { id: item.id })}
          style={[styles.row, { borderColor: colors.divider }]}
        >
          <RoundIcon icon={KINDS[item.kind].icon} />
          <View style={styles.words}>
            <Text kind="row" bold={!item.read}>
              {item.title}
            </Text>
            {figures ? <Text kind="label">{figures}</Text> : null}
            <Text kind="caption" tone="muted">
              {source}
            </Text>
          </View>
          <View style={[styles.dot, !item.read && { backgroundColor: colors.accent }]} />
        </Press>
      </View>
    </Swipeable>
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
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 24 },
});

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useDeleteMessage } from '../../hooks/alerts/useInbox';
import { TrashIcon } from '../../styles/icons';
import { Swipeable } from '../shared/gestures';
import { MessageRow } from './MessageRow';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A message's row, which a swipe deletes. */
export function InboxRow({ item, today }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const deleteMessage = useDeleteMessage();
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
        <MessageRow
          item={item}
          today={today}
          isUnread={!item.read}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && deleteMessage(item)
          }
          onPress={() => isDragged.current || navigation.navigate('Message', { id: item.id })}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 24 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useShownToast, useToast } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../styles/metrics';
import { Appear } from './Appear';
import { Press } from './Press';
import { Text } from './Text';

const MARGIN = 6;

/** The toast's room along the top of the screen, which in a wide window is beside the side pane. */
export function useTopRoom() {
  const { insets, isWide, paneWidth } = useLayout();
  return { top: insets.top + 4, left: (isWide ? paneWidth : 0) + MARGIN, right: MARGIN };
}

/** Floats in the room that the screen offers. That can be narrow, so its words are its close button. */
export function Toast() {
  const toast = useShownToast();
  const showToast = useToast();
  const topRoom = useTopRoom();
  const { colors } = useTheme();
  if (!toast) return null;
  const { message, mostLines, action, edges = topRoom } = toast;

  function act() {
    showToast(null);
    action.onPress();
  }

  return (
    <View style={[styles.room, edges]}>
      <Appear testID="toast" style={[styles.toast, { backgroundColor: colors.text }]}>
        <View style={styles.words}>
          <Text kind="caption" tone="page" role="alert" numberOfLines={mostLines}>
            {message}
          </Text>
          <Press
            aria-label="Dismiss message"
            onPress={() => showToast(null)}
            style={styles.close}
          />
        </View>
        {action && (
          <Press onPress={act} style={styles.action}>
            <Text kind="caption" tone="page" bold>
              {action.title}
            </Text>
          </Press>
        )}
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    ...FLOATING_SHADOW,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS.group,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  close: { position: 'absolute', inset: 0 },
  action: { justifyContent: 'center', paddingRight: 12 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useShownToast, useToast } from '../../context/ToastContext';
import { useLayout } from '../../context/useLayout';
import { XIcon } from '../../styles/icons';
import { FLOATING_SHADOW, PAGE_PADDING, RADIUS } from '../../styles/metrics';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Press } from './Press';
import { Text } from './Text';

/** At the top, since the keyboard, the search bar and the tabs all claim the bottom. */
export function Toast() {
  const toast = useShownToast();
  const showToast = useToast();
  const { colors } = useTheme();
  const { insets } = useLayout();
  if (!toast) return null;

  function act() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <View style={[styles.strip, { top: insets.top + 8 }]}>
      <Appear style={[styles.toast, FLOATING_SHADOW, { backgroundColor: colors.text }]}>
        <Text
          kind="label"
          tone="page"
          role="alert"
          numberOfLines={toast.mostLines}
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.action && (
          <Press onPress={act} style={styles.action}>
            <Text kind="label" tone="page" bold>
              {toast.action.title}
            </Text>
          </Press>
        )}
        <IconButton
          icon={XIcon}
          label="Dismiss message"
          tone="page"
          onPress={() => showToast(null)}
        />
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: 16,
    borderRadius: RADIUS.group,
  },
  message: { flex: 1, marginVertical: 12 },
  action: { justifyContent: 'center', paddingLeft: 12 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { XIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Press } from './Press';
import { Text } from './Text';

export function Toast({ toast }) {
  const showToast = useToast();
  const { colors } = useTheme();

  function act() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <View style={styles.strip}>
      <Appear style={[styles.toast, { backgroundColor: colors.text }]}>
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
  strip: { alignItems: 'center', padding: 6 },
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

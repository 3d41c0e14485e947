import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { useTheme } from '../../context/ThemeContext';
import { useShownToast } from '../../context/ToastContext';
import { useIsSample } from '../../context/useIsSample';
import { useFollowServerKind } from '../../hooks/shared/useFollowServerKind';
import { Text } from './Text';
import { Toast } from './Toast';

/** The mark of sample data and the toast. They take room above every screen, and so cover nothing. */
export function TopStrips({ children }) {
  useFollowServerKind();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSample = useIsSample();
  const toast = useShownToast();
  const hasStrip = isSample || toast;
  return (
    <View style={styles.frame}>
      {hasStrip && (
        <View
          style={{
            paddingTop: insets.top,
            backgroundColor: isSample ? colors.cautionGround : colors.page,
          }}
        >
          {isSample && (
            <Text kind="caption" tone="caution" bold centered style={styles.label}>
              {SAMPLE_LABEL}: these storms are made up
            </Text>
          )}
          {toast && <Toast toast={toast} />}
        </View>
      )}
      <SafeAreaInsetsContext value={hasStrip ? { ...insets, top: 0 } : insets}>
        <View style={styles.frame}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  label: { padding: 4 },
});

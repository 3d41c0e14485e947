import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { useTheme } from '../../context/ThemeContext';
import { useShownToast } from '../../context/ToastContext';
import { useIsSample } from '../../context/useIsSample';
import { TakenAboveContext } from '../../context/useLayout';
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
  const [stripHeight, setStripHeight] = useState(0);
  const hasStrip = isSample || toast;
  return (
    <View style={styles.frame}>
      {hasStrip && (
        <View
          testID="top-strips"
          onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}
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
        <TakenAboveContext value={hasStrip ? stripHeight : 0}>
          <View style={styles.frame}>{children}</View>
        </TakenAboveContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  label: { padding: 4 },
});

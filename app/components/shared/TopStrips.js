import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { useTheme } from '../../context/ThemeContext';
import { useIsSample } from '../../context/useIsSample';
import { TakenAboveContext } from '../../context/useLayout';
import { useFollowServerKind } from '../../hooks/shared/useFollowServerKind';
import { Text } from './Text';
import { Toast } from './Toast';

/** Around every screen: the mark of sample data takes room above it, and the toast floats over it. */
export function TopStrips({ children }) {
  useFollowServerKind();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSample = useIsSample();
  const [stripHeight, setStripHeight] = useState(0);
  return (
    <View style={styles.frame}>
      {isSample && (
        <View
          testID="top-strips"
          onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}
          style={{ paddingTop: insets.top, backgroundColor: colors.cautionGround }}
        >
          <Text kind="caption" tone="caution" bold centered style={styles.label}>
            {SAMPLE_LABEL}: these storms are made up
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isSample ? { ...insets, top: 0 } : insets}>
        <TakenAboveContext value={isSample ? stripHeight : 0}>
          <View style={styles.frame}>
            {children}
            <Toast />
          </View>
        </TakenAboveContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  label: { padding: 4 },
});

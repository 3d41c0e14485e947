import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLE_LABEL } from '../../../core/notices.js';
import { useTheme } from '../../context/ThemeContext';
import { useSampleMode } from '../../hooks/shared/useSampleMode';
import { Text } from './Text';

/** Puts a strip above every screen while the server's storms are generated ones. */
export function SampleFrame({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSample = useSampleMode();
  return (
    <View style={styles.frame}>
      {isSample && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors.cautionGround }}>
          <Text kind="caption" tone="caution" bold centered style={styles.label}>
            {SAMPLE_LABEL}: these storms are made up
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isSample ? { ...insets, top: 0 } : insets}>
        <View style={styles.frame}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  label: { padding: 4 },
});

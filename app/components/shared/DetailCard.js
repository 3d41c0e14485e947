import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { textWidth } from '../../styles/type';
import { Text } from './Text';

/** Facts side by side. @param {{ details: { label: string, value: string, note?: string }[] }} props */
export function DetailCard({ details, compact }) {
  const { colors } = useTheme();
  const fading = [`${colors.muted}00`, `${colors.muted}88`, `${colors.muted}00`];
  return (
    <View style={[styles.card, compact && styles.compact, { backgroundColor: colors.card }]}>
      <View style={styles.details}>
        {details.map(({ label, value, note }) => (
          <View key={label} accessible style={styles.detail}>
            <LinearGradient colors={fading} style={styles.divider} />
            <Text kind="label" tone="muted" centered>
              {label}
            </Text>
            <Text kind="value" centered>
              {value}
            </Text>
            {note && (
              <Text kind="caption" tone="muted" centered>
                {note}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, paddingVertical: 20, borderRadius: RADIUS.card },
  compact: { paddingVertical: 10 },
  // Large text wraps the facts, and the divider that starts a line is clipped.
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 20, overflow: 'hidden' },
  detail: { flexGrow: 1, flexBasis: textWidth(84), gap: 4, paddingHorizontal: 4 },
  divider: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 1 },
});

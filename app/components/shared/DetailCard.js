import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { Text } from './Text';

/** Facts side by side. @param {{ details: { label: string, value: string, note?: string }[] }} props */
export function DetailCard({ details }) {
  const { colors } = useTheme();
  const fading = [`${colors.muted}00`, `${colors.muted}88`, `${colors.muted}00`];
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {details.map(({ label, value, note }, index) => (
        <Fragment key={label}>
          {index > 0 && <LinearGradient colors={fading} style={styles.divider} />}
          <View accessible style={styles.detail}>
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
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    paddingVertical: 20,
    borderRadius: RADIUS.card,
  },
  detail: { flex: 1, gap: 4, paddingHorizontal: 4 },
  divider: { width: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { Press } from './Press';
import { ProBadge } from './ProBadge';
import { Text } from './Text';

/** One choice among several: `role` is "radio" for one of them, "checkbox" for any. */
export function Chip({ title, selected = false, locked, role = 'radio', style, ...props }) {
  const { colors } = useTheme();
  return (
    <Press
      role={role}
      aria-checked={selected}
      haptic
      style={[styles.chip, { backgroundColor: selected ? colors.accentText : colors.card }, style]}
      {...props}
    >
      <Text
        kind="label"
        tone={selected ? 'onAccent' : 'text'}
        bold={selected}
        centered
        style={styles.title}
      >
        {title}
      </Text>
      {locked && <ProBadge />}
    </Press>
  );
}

export const Chips = ({ label, role = 'radiogroup', children }) => (
  <View role={role} aria-label={label} style={styles.chips}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  title: { flexShrink: 1 },
});

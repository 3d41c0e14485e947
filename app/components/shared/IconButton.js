import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FLOATING_SHADOW, RADIUS } from '../../styles/metrics';
import { Press } from './Press';

/** `floating` gives it a ground of its own, for use over the map. */
export function IconButton({ icon: Icon, label, tone = 'text', floating, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Press
      aria-label={label}
      style={[
        styles.button,
        floating && [FLOATING_SHADOW, { backgroundColor: colors.raised }],
        style,
      ]}
      {...props}
    >
      <Icon size={22} color={colors[tone]} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

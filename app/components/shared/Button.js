import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../styles/metrics';
import { Press } from './Press';
import { ProBadge } from './ProBadge';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: 'accentText', ink: 'onAccent' },
  secondary: { ground: 'tint', ink: 'accentText' },
  plain: { ink: 'accentText' },
  danger: { ground: 'card', ink: 'danger' },
};

/** `note` is a second, smaller line. `locked` adds the Pro badge. */
export function Button({
  title,
  note,
  icon: Icon,
  look = 'primary',
  small,
  busy,
  locked,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[look];
  return (
    <Press
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, { backgroundColor: colors[ground] }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={small ? 17 : 20} color={colors[ink]} />
      )}
      <View style={styles.words}>
        <Text kind={small ? 'label' : 'body'} tone={ink} bold centered>
          {title}
        </Text>
        {note && (
          <Text kind="caption" tone={ink} centered>
            {note}
          </Text>
        )}
      </View>
      {locked && <ProBadge />}
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  small: { gap: 6, minHeight: 44, paddingHorizontal: 14 },
  words: { flexShrink: 1 },
});

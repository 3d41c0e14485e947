import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ChevronRightIcon } from '../../styles/icons';
import { Press } from './Press';
import { ProBadge } from './ProBadge';
import { Text } from './Text';

/** A row of a Group. With `onPress` it ends in a chevron, unless `trailing` (or null) is given. */
export function Row({
  icon: Icon,
  title,
  detail,
  tone = 'text',
  locked,
  trailing,
  onPress,
  ...props
}) {
  const { colors } = useTheme();
  const Frame = onPress ? Press : View;
  const chevron = onPress && <ChevronRightIcon size={20} color={colors.muted} />;
  return (
    <Frame style={styles.row} {...(onPress && { onPress })} {...props}>
      {Icon && <Icon size={22} color={colors[tone]} />}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {detail && (
          <Text kind="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {locked && <ProBadge />}
      {trailing === undefined ? chevron : trailing}
    </Frame>
  );
}

/** The whole row is the switch: the control alone is too small a target. */
export function SwitchRow({ value, onChange, ...props }) {
  const { colors } = useTheme();
  const control = (
    <View style={[styles.track, { backgroundColor: value ? colors.accentText : colors.muted }]}>
      <View style={[styles.thumb, value && styles.thumbOn, { backgroundColor: colors.page }]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      haptic
      onPress={() => onChange(!value)}
      trailing={control}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  thumbOn: { alignSelf: 'flex-end' },
});

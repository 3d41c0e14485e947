import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { CircleAlertIcon, InfoIcon } from '../../styles/icons';
import { RADIUS } from '../../styles/metrics';
import { Button } from './Button';
import { Text } from './Text';

/** A line of explanation or, with `caution`, of trouble. `action` is `{ title, onPress, busy }`. */
export function Notice({ children, caution, icon, action, style }) {
  const { colors } = useTheme();
  const Icon = icon ?? (caution ? CircleAlertIcon : InfoIcon);
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: caution ? colors.cautionGround : colors.card },
        style,
      ]}
    >
      <Icon size={18} color={caution ? colors.caution : colors.muted} />
      <Text
        kind="label"
        tone={caution ? 'caution' : 'text'}
        role={caution ? 'alert' : undefined}
        style={styles.words}
      >
        {children}
      </Text>
      {action && <Button look="plain" small style={styles.action} {...action} />}
    </View>
  );
}

/** The `action` that asks a failed query again. */
export const retryAction = (query) => ({
  title: 'Retry',
  busy: query.isFetching,
  onPress: () => query.refetch(),
});

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.group,
  },
  words: { flex: 1, paddingVertical: 12 },
  action: { marginRight: -12, maxWidth: '45%' },
});

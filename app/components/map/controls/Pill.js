import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../../styles/metrics';
import { Press } from '../../shared/Press';
import { Text } from '../../shared/Text';

/** A rounded ground over the map. With `onPress` it is a button. */
export function Pill({ style, ...props }) {
  const { colors } = useTheme();
  const Frame = props.onPress ? Press : View;
  return <Frame style={[styles.pill, { backgroundColor: colors.raised }, style]} {...props} />;
}

export const PillWords = ({ title, detail }) => (
  <View style={styles.words}>
    <Text kind="label" bold>
      {title}
    </Text>
    <Text kind="tiny" tone="muted">
      {detail}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    ...FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET / 2,
  },
  words: { flexShrink: 1, paddingVertical: 4 },
});

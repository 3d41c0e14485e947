import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from './Text';

/** `ground` and `ink` name entries of the palette. */
export function Badge({ title, ground = 'cautionGround', ink = 'caution' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text kind="tiny" tone={ink} bold>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
});

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';
import { useFollow } from './useFollow';

/** Says why there is no map, and reports views as one would, so that what is around it works. */
export function NoMap(props) {
  const { view, frame, onViewChange, action, children } = props;
  const { colors } = useTheme();
  useFollow(props, true, () => onViewChange(view));
  const ground = {
    paddingTop: frame.top,
    paddingBottom: frame.bottom,
    backgroundColor: colors.card,
  };
  return (
    <View style={[styles.ground, ground]}>
      <Text centered>No map</Text>
      <Text kind="label" tone="muted" centered>
        {children}
      </Text>
      {action && <Button look="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'center', gap: 4, paddingHorizontal: 32 },
});

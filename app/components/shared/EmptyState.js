import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { RoundIcon } from './RoundIcon';
import { Heading, Text } from './Text';

/** Says why there is nothing here, and what to do next. `action` holds a Button's props. */
export function EmptyState({ icon, title, children, action }) {
  return (
    <View style={styles.state}>
      <RoundIcon icon={icon} size={72} />
      <Heading kind="value" centered>
        {title}
      </Heading>
      <Text kind="label" tone="muted" centered>
        {children}
      </Text>
      {action && <Button look="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 32 },
});

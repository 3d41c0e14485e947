import { StyleSheet, View } from 'react-native';
import { Heading } from '../../shared/Text';

export const Choice = ({ title, children }) => (
  <View style={styles.choice}>
    <Heading kind="label" tone="muted" level={3}>
      {title}
    </Heading>
    {children}
  </View>
);

const styles = StyleSheet.create({
  choice: { gap: 8 },
});

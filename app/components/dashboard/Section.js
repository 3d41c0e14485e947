import { StyleSheet, View } from 'react-native';
import { Heading } from '../shared/Text';

export const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Heading>{title}</Heading>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: 10 } });

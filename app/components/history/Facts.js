import { StyleSheet, View } from 'react-native';
import { Text } from '../shared/Text';

/** Wraps clause by clause, so that a figure stays with its unit and a time with its zone. */
const Clauses = ({ children, ...props }) => (
  <View style={styles.clauses}>
    {children.split(/(?<=, )|(?=\()/).map((clause, index) => (
      <Text key={index} style={styles.clause} {...props}>
        {clause}
      </Text>
    ))}
  </View>
);

export const Facts = ({ facts }) =>
  facts.map(({ label, text }, index) => (
    <View key={index} accessible>
      <Clauses kind="caption" tone="muted">
        {label}
      </Clauses>
      <Clauses kind="label" bold>
        {text}
      </Clauses>
    </View>
  ));

const styles = StyleSheet.create({
  clauses: { flexDirection: 'row', flexWrap: 'wrap' },
  clause: { flexShrink: 1 },
});

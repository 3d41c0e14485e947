import { StyleSheet, View } from 'react-native';
import { Heading, Text } from '../shared/Text';
import { GaugeArc } from './GaugeArc';

/** An empty gauge, with why it is so and buttons for what to do. */
export function NoFigure({ icon, title, reason, children }) {
  return (
    <View style={styles.noFigure}>
      <GaugeArc icon={icon} />
      <Heading kind="value" centered>
        {title}
      </Heading>
      <Text kind="label" tone="muted" centered>
        {reason}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  noFigure: { gap: 10, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});

import { View } from 'react-native';
import { Text } from '../shared/Text';

export const Facts = ({ facts }) =>
  facts.map(({ label, text }) => (
    <View key={label + text} accessible>
      <Text kind="caption" tone="muted">
        {label}
      </Text>
      <Text kind="label" bold>
        {text}
      </Text>
    </View>
  ));
